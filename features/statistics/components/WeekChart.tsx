import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { SPACING } from '@/shared/constants/tokens';
import { formatDuration } from '@/shared/utils/timeFormat';

import { DayBar } from './DayBar';
import type { WeekStatistics } from '../utils/weekStatistics';

interface WeekChartProps {
  title: string;
  statistics: WeekStatistics;
  today: number;
  weeksAgo: number;
  onChangeWeeksAgo: (weeksAgo: number) => void;
}

export function WeekChart({
  title,
  statistics,
  today,
  weeksAgo,
  onChangeWeeksAgo,
}: WeekChartProps): ReactNode {
  const { dayTotals, totalSeconds, hasEarlierFocusTime } = statistics;
  const maxSeconds = Math.max(1, ...dayTotals.map(({ seconds }) => seconds));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          label="Previous week"
          icon={ChevronLeft}
          isRepeatable
          disabled={!hasEarlierFocusTime}
          onPress={() => onChangeWeeksAgo(weeksAgo + 1)}
        />
        <View style={styles.title}>
          <AppText role="heading" font="semiBold" aria-live="polite" style={styles.centered}>
            {title}
          </AppText>
          <AppText size="caption" color="secondaryText" style={styles.centered}>
            {`${formatDuration(totalSeconds)} in total`}
          </AppText>
        </View>
        <IconButton
          label="Next week"
          icon={ChevronRight}
          isRepeatable
          disabled={weeksAgo === 0}
          onPress={() => onChangeWeeksAgo(weeksAgo - 1)}
        />
      </View>
      <View style={styles.bars}>
        {dayTotals.map((total) => (
          <DayBar
            key={total.day}
            {...total}
            maxSeconds={maxSeconds}
            isToday={total.day === today}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingVertical: SPACING.md, gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  centered: { textAlign: 'center' },
  bars: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
});
