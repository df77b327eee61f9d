import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/tokens';
import type { Session } from '@/shared/model/session';
import { formatCount } from '@/shared/utils/text';

import { getDayPeriod, getFocusedSeconds } from '../utils/focusTime';
import { formatTileDuration } from '../utils/statisticsFormat';
import { getStreakDayCount } from '../utils/streak';
import { DAYS_PER_WEEK } from '../utils/weekStatistics';

interface SummaryTilesProps {
  sessions: Session[];
  today: number;
  currentWeekStart: number;
}

export function SummaryTiles({ sessions, today, currentWeekStart }: SummaryTilesProps): ReactNode {
  const todaySeconds = getFocusedSeconds(sessions, getDayPeriod(today));
  const weekSeconds = getFocusedSeconds(sessions, getDayPeriod(currentWeekStart, DAYS_PER_WEEK));
  return (
    <View style={styles.tiles}>
      <SummaryTile label="Today" value={formatTileDuration(todaySeconds)} />
      <SummaryTile label="This week" value={formatTileDuration(weekSeconds)} />
      <SummaryTile label="Streak" value={formatCount(getStreakDayCount(sessions, today), 'day')} />
    </View>
  );
}

function SummaryTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card accessible role="summary" aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText size="subheading" font="monospace" style={styles.value}>
        {value}
      </AppText>
      <AppText size="caption" color="secondaryText">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  value: { letterSpacing: -1.2 },
});
