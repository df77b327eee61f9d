import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { formatDuration } from '@/shared/utils/timeFormat';

import { formatBarDuration, formatFullDay } from '../utils/statisticsFormat';
import type { DayTotal } from '../utils/weekStatistics';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 120;

interface DayBarProps extends DayTotal {
  /** The total that fills the chart's height. It must be positive. */
  maxSeconds: number;
  isToday: boolean;
}

/** The labels do not scale, because seven must fit across a phone. */
export function DayBar({ day, seconds, maxSeconds, isToday }: DayBarProps): ReactNode {
  const colors = useColors();
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, (seconds / maxSeconds) * MAX_BAR_HEIGHT),
    backgroundColor: seconds > 0 ? colors.accent : colors.separator,
    opacity: isToday ? 1 : 0.7,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatFullDay(day)}: ${formatDuration(seconds)}`}
      style={styles.column}
    >
      {seconds > 0 && (
        <AppText size="caption" color="secondaryText" allowFontScaling={false}>
          {formatBarDuration(seconds)}
        </AppText>
      )}
      <View style={[styles.bar, barStyle]} />
      <AppText
        size="caption"
        font={isToday ? 'bold' : 'regular'}
        color={isToday ? 'text' : 'secondaryText'}
        allowFontScaling={false}
      >
        {format(day, 'EEEEE')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + 48,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '60%', maxWidth: 40, borderRadius: SPACING.sm },
});
