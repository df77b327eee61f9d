import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { SPACING } from '@/shared/constants/tokens';
import type { Task } from '@/shared/model/task';
import { getSessionsWithDrawing } from '@/shared/store/drawingSelectors';
import { useRootSelector, useSetting } from '@/shared/store/storeHooks';
import { formatDayAndTime, formatDuration } from '@/shared/utils/timeFormat';

import { TaskListContext } from './TaskListContext';
import { getTimerState } from '../store/taskSelectors';

const TIMER_STATE_LABELS = { running: 'Running', paused: 'Paused' };

/** The line under a task's title. */
export function TaskDetails({ task }: { task: Task }): ReactNode {
  const { today } = use(TaskListContext);
  const clock24h = useSetting('clock24h');
  const timerState = useRootSelector((state) => getTimerState(state, task.id));
  const hasDrawing = useRootSelector((state) => getSessionsWithDrawing(state, task.id).length > 0);
  return (
    <View style={styles.details}>
      <AppText size="caption" color="secondaryText" numberOfLines={1} style={styles.text}>
        {timerState && (
          <AppText size="caption" color="accent">
            {TIMER_STATE_LABELS[timerState]}
          </AppText>
        )}
        {timerState && ' · '}
        {task.completedAt && `${formatDayAndTime(task.completedAt, today, clock24h)} · `}
        {`${formatDuration(task.focusedSeconds)} focused`}
      </AppText>
      {hasDrawing && (
        <View role="img" aria-label="Has a drawing">
          <Icon icon={PenLine} size="small" color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
