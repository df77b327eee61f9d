import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/shared/constants/colors';
import type { Stroke } from '@/shared/model/drawing';
import type { Size } from '@/shared/utils/geometry';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

import { useStrokePaint } from '../hooks/useStrokePaint';
import { createStrokePath } from '../utils/strokePath';

const MIN_VISIBLE_WIDTH = 0.75;

let strokeKeyCount = 0;

/** An index would not do as a key: dropping the oldest stroke shifts every other one. */
const getStrokeKey = memoizeByIdentity<Stroke, string>(() => {
  strokeKeyCount += 1;
  return String(strokeKeyCount);
});

interface LayerProps extends Size {
  background: ColorName;
  /** Multiplies each stroke's width. */
  widthScale: number;
}

const StrokePath = memo(function StrokePath({
  stroke,
  width,
  height,
  background,
  widthScale,
}: LayerProps & { stroke: Stroke }): ReactNode {
  const strokeWidth = Math.max(stroke.width * widthScale, MIN_VISIBLE_WIDTH);
  const paint = useStrokePaint({ ...stroke, width: strokeWidth }, background);
  return <Path testID="stroke" d={createStrokePath(stroke.points, { width, height })} {...paint} />;
});

/** Committed strokes. They have their own `Svg`, because Android redraws one whole for any change. */
export function StrokeLayer({
  strokes,
  ...layerProps
}: LayerProps & { strokes: Stroke[] }): ReactNode {
  return (
    <View style={styles.layer}>
      <Svg width={layerProps.width} height={layerProps.height}>
        {strokes.map((stroke) => (
          <StrokePath key={getStrokeKey(stroke)} stroke={stroke} {...layerProps} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
