import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/shared/components/Card';
import { RADIUS } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import type { Task } from '@/shared/model/task';
import type { Point } from '@/shared/utils/geometry';

import { TaskItem } from './TaskItem';

interface DraggedTaskOverlayProps {
  task: Task;
  /** The top left corner, relative to the parent. */
  position: DerivedValue<Point>;
  width: DimensionValue;
}

/** The lifted row. It is drawn above the lists, which unmount a row that has scrolled far away. */
export function DraggedTaskOverlay({ task, position, width }: DraggedTaskOverlayProps): ReactNode {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  // The 1-point ring separates the row from the list in the dark theme, where a shadow cannot.
  const boxShadow = `0 0 0 1px ${colors.separator}, 0 10px 28px rgba(0, 0, 0, 0.22)`;
  return (
    <Animated.View
      testID="dragged-row"
      aria-hidden
      style={[styles.overlay, { width, boxShadow }, positionStyle]}
    >
      <Card>
        <TaskItem task={task} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
