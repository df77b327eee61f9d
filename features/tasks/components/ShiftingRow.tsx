import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useListMetrics } from '../hooks/useListMetrics';
import { getPreviewIndex, type RowMove } from '../utils/columnGeometry';
import { ROW_ANIMATION } from '../utils/gestureConstants';

interface ShiftingRowProps {
  index: number;
  /** Undefined unless a drag is in progress. */
  move: SharedValue<RowMove | null> | undefined;
}

/** Slides a To-Do row to the index that it would have after the drop. */
export function ShiftingRow({
  index,
  move,
  children,
}: PropsWithChildren<ShiftingRowProps>): ReactNode {
  const { rowHeight } = useListMetrics();
  const style = useAnimatedStyle(() => {
    const currentMove = move?.get();
    if (!currentMove) return { transform: [{ translateY: 0 }] };
    const distance = (getPreviewIndex(currentMove, index) - index) * rowHeight;
    return { transform: [{ translateY: withTiming(distance, ROW_ANIMATION) }] };
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}
