import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';
import { useToday } from '@/shared/hooks/useToday';
import { useServices } from '@/shared/runtime/runtimeContext';
import { useRootSelector } from '@/shared/store/storeHooks';

import { SummaryTiles } from './SummaryTiles';
import { TaskTotals } from './TaskTotals';
import { WeekChart } from './WeekChart';
import { formatWeekRange } from '../utils/statisticsFormat';
import { getWeekStart, getWeekStatistics } from '../utils/weekStatistics';

export function StatisticsScreen(): ReactNode {
  const firstWeekday = useServices().locale.getFirstWeekday();
  const today = useToday();
  const tasks = useRootSelector((state) => state.tasks);
  const sessions = useRootSelector((state) => state.sessions);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekStart = getWeekStart(today, firstWeekday, weeksAgo);
  const statistics = getWeekStatistics(tasks, sessions, weekStart);
  return (
    <Screen testID="statistics-screen" maxWidth={MAX_WIDTH.column}>
      <TitleBar title="Statistics" />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <SummaryTiles
          sessions={sessions}
          today={today}
          currentWeekStart={getWeekStart(today, firstWeekday)}
        />
        <WeekChart
          title={formatWeekRange(weekStart, today)}
          statistics={statistics}
          today={today}
          weeksAgo={weeksAgo}
          onChangeWeeksAgo={setWeeksAgo}
        />
        <TaskTotals totals={statistics.taskTotals} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm },
});
