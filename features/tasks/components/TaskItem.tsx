import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { PlayButton } from '@/shared/components/PlayButton';
import { SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import type { Task } from '@/shared/model/task';
import { openScreen } from '@/shared/utils/navigation';

import { TaskCheckbox } from './TaskCheckbox';
import { TaskDetails } from './TaskDetails';
import { TaskListContext } from './TaskListContext';
import { useListMetrics } from '../hooks/useListMetrics';
import { useTaskAccessibilityActions } from '../hooks/useTaskAccessibilityActions';
import { useTaskActions } from '../hooks/useTaskActions';
import { LONG_PRESS_MILLISECONDS } from '../utils/gestureConstants';

export interface TaskItemProps {
  task: Task;
  onLongPress?: () => void;
}

export function TaskItem({ task, onLongPress }: TaskItemProps): ReactNode {
  const colors = useColors();
  const { rowHeight } = useListMetrics();
  const { isFiltered } = use(TaskListContext);
  const { completeTask, moveTaskToTodo, startTaskTimer } = useTaskActions();
  const accessibilityProps = useTaskAccessibilityActions(task, !isFiltered);
  const isDone = task.status === 'done';

  return (
    <View style={[styles.item, { height: rowHeight, backgroundColor: colors.surface }]}>
      <TaskCheckbox
        task={task}
        onPress={() => (isDone ? moveTaskToTodo(task.id) : completeTask(task.id))}
      />
      <AppPressable
        isRow
        accessibilityHint="Opens the task for editing"
        onPress={() => openScreen(`/task/${task.id}`)}
        onLongPress={onLongPress}
        delayLongPress={LONG_PRESS_MILLISECONDS}
        style={styles.body}
        {...accessibilityProps}
      >
        <AppText
          testID="task-title"
          font={isDone ? 'regular' : 'semiBold'}
          color={isDone ? 'secondaryText' : 'text'}
          numberOfLines={1}
        >
          {task.title}
        </AppText>
        <TaskDetails task={task} />
      </AppPressable>
      <PlayButton
        label={`Start timer for ${task.title}`}
        isSecondary={isDone}
        onPress={() => startTaskTimer(task.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', paddingRight: SPACING.sm },
  body: { flex: 1, justifyContent: 'center', paddingRight: SPACING.xs },
});
