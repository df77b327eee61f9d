import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { formatDuration } from '@/shared/utils/timeFormat';

import type { TaskTotal } from '../utils/weekStatistics';

const BAR_HEIGHT = 6;

/** `totals` must be sorted longest first. */
export function TaskTotals({ totals }: { totals: TaskTotal[] }): ReactNode {
  const colors = useColors();
  const maxSeconds = totals[0]?.seconds ?? 0;
  return (
    <View>
      <SectionTitle title="By task" />
      <Card style={styles.card}>
        {totals.length === 0 && (
          <EmptyState
            icon={Timer}
            title="No focus time this week"
            hint="Time appears here when a timer ends. To start one, type :25 and a task."
          />
        )}
        {totals.map(({ task, seconds }) => (
          <View key={task.id} accessible testID="task-total" style={styles.row}>
            <View style={styles.labels}>
              <AppText numberOfLines={1} style={styles.title}>
                {task.title}
              </AppText>
              <AppText size="caption" color="secondaryText">
                {formatDuration(seconds)}
              </AppText>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.controlBackground }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${(seconds / maxSeconds) * 100}%`, backgroundColor: colors.accent },
                ]}
              />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.lg },
  row: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
