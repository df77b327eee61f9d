import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { Icon } from '@/shared/components/Icon';
import { ROW_TEXT_INSET } from '@/shared/components/RowSeparator';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import type { Task } from '@/shared/model/task';

interface TaskCheckboxProps {
  task: Task;
  onPress: () => void;
}

export function TaskCheckbox({ task, onPress }: TaskCheckboxProps): ReactNode {
  const colors = useColors();
  const isDone = task.status === 'done';
  const circleColors = isDone
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.controlBorder };
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={isDone ? `Move ${task.title} to To-Do` : `Mark ${task.title} done`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, circleColors]}>
        {isDone && <Icon icon={Check} size="small" color="accentForeground" />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { width: ROW_TEXT_INSET, paddingLeft: SPACING.lg, justifyContent: 'center' },
  circle: {
    width: 24,
    height: 24,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
