import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/shared/components/Icon';
import { RowSeparator } from '@/shared/components/RowSeparator';
import { SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

import { TaskItem, type TaskItemProps } from './TaskItem';
import { useTaskActions } from '../hooks/useTaskActions';
import { createSwipeGesture } from '../utils/swipeGesture';

interface SwipeableTaskRowProps extends TaskItemProps {
  hasSeparator: boolean;
  isDragged: boolean;
}

/** A task in a list. It is memoized because a list renders every row again for any data change. */
export const SwipeableTaskRow = memo(function SwipeableTaskRow({
  task,
  hasSeparator,
  isDragged,
  onLongPress,
}: SwipeableTaskRowProps): ReactNode {
  const colors = useColors();
  const { width } = useWindowLayout();
  const { deleteTaskWithUndo } = useTaskActions();
  const translateX = useSharedValue(0);
  const itemStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  // At rest the underlay is hidden, or it would show at the antialiased edge of a rounded corner.
  const underlayStyle = useAnimatedStyle(() => ({ opacity: translateX.get() < 0 ? 1 : 0 }));

  const swipeGesture = createSwipeGesture({
    translateX,
    exitDistance: width,
    onDelete: () => deleteTaskWithUndo(task.id),
  })
    .enabled(!isDragged)
    .withTestId(`swipe-${task.title}`);

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID={`${task.status}-row`} collapsable={false}>
        <Animated.View
          style={[styles.underlay, { backgroundColor: colors.destructive }, underlayStyle]}
        >
          <Icon icon={Trash} color="surface" />
        </Animated.View>
        <Animated.View style={itemStyle}>
          <TaskItem task={task} onLongPress={onLongPress} />
          {hasSeparator && <RowSeparator />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
  },
});
