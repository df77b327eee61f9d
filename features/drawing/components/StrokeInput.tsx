import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createAnimatedComponent, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnUI } from 'react-native-worklets';

import type { Stroke } from '@/shared/model/drawing';
import { useSetting } from '@/shared/store/storeHooks';
import type { Point, Size } from '@/shared/utils/geometry';

import { useStrokePaint } from '../hooks/useStrokePaint';
import { createStroke } from '../utils/createStroke';
import type { StrokeStyle } from '../utils/pen';
import { type ActiveStroke, createStrokeGesture, getActivePath } from '../utils/strokeGesture';

const AnimatedPath = createAnimatedComponent(Path);

/** Draws nothing. iOS treats an empty `d` as unset. */
const EMPTY_PATH = 'M0 0';

interface StrokeInputProps {
  size: Size;
  strokeStyle: StrokeStyle;
  onAddStroke: (stroke: Stroke) => void;
}

/** Takes the touches, and draws each stroke on the UI thread until React has rendered it. */
export function StrokeInput({ size, strokeStyle, onAddStroke }: StrokeInputProps): ReactNode {
  const isStylusOnly = useSetting('stylusOnly');
  const paint = useStrokePaint(strokeStyle, 'background');
  const activeStroke = useSharedValue<ActiveStroke | null>(null);
  const finishedPaths = useSharedValue<string[]>([]);
  const [addedCount, setAddedCount] = useState(0);
  const renderedCount = useRef(0);

  // Removing a finished path before this effect would make its stroke flicker.
  useEffect(() => {
    const newlyRenderedCount = addedCount - renderedCount.current;
    renderedCount.current = addedCount;
    scheduleOnUI(() => {
      'worklet';
      finishedPaths.set(finishedPaths.get().slice(newlyRenderedCount));
    });
  }, [addedCount, finishedPaths]);

  const animatedProps = useAnimatedProps(() => {
    const stroke = activeStroke.get();
    return { d: finishedPaths.get().join('') + (stroke ? getActivePath(stroke) : EMPTY_PATH) };
  });

  function onStrokeEnd(samples: Point[]): void {
    onAddStroke(createStroke(samples, size, strokeStyle));
    setAddedCount((count) => count + 1);
  }

  return (
    <GestureDetector
      gesture={createStrokeGesture({ isStylusOnly, activeStroke, finishedPaths, onStrokeEnd })}
    >
      <View
        accessible
        role="img"
        aria-label="Drawing canvas"
        collapsable={false}
        style={styles.input}
      >
        <Svg width={size.width} height={size.height}>
          <AnimatedPath testID="active-stroke" animatedProps={animatedProps} {...paint} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
