import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/shared/constants/colors';
import type { Stroke } from '@/shared/model/drawing';
import type { Size } from '@/shared/utils/geometry';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

import { useStrokePaint } from '../hooks/useStrokePaint';
import { createStrokePath } from '../utils/strokePath';
import type { Viewport } from '../utils/viewport';

let strokeKeyCount = 0;

/** An index would not do as a key: dropping the oldest stroke shifts every other one. */
const getStrokeKey = memoizeByIdentity<Stroke, string>(() => {
  strokeKeyCount += 1;
  return String(strokeKeyCount);
});

interface PaintProps {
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
}: PaintProps & Size & { stroke: Stroke }): ReactNode {
  const paint = useStrokePaint({ ...stroke, width: stroke.width * widthScale }, background);
  return <Path testID="stroke" d={createStrokePath(stroke.points, { width, height })} {...paint} />;
});

interface StrokeLayerProps extends PaintProps {
  strokes: Stroke[];
  viewport: Viewport;
}

/** Committed strokes. They have their own `Svg`, because Android redraws all of it on any change. */
export function StrokeLayer({
  strokes,
  viewport,
  background,
  widthScale,
}: StrokeLayerProps): ReactNode {
  const { canvasSize, origin, size } = viewport;
  const viewBox = `${origin.x} ${origin.y} ${size.width} ${size.height}`;
  return (
    <View style={styles.layer}>
      <Svg testID="stroke-layer" width={size.width} height={size.height} viewBox={viewBox}>
        {strokes.map((stroke) => (
          <StrokePath
            key={getStrokeKey(stroke)}
            stroke={stroke}
            width={canvasSize.width}
            height={canvasSize.height}
            background={background}
            widthScale={widthScale}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
