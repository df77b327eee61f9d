import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/shared/components/Card';
import type { Drawing } from '@/shared/model/drawing';
import type { Size } from '@/shared/utils/geometry';

import { StrokeLayer } from './StrokeLayer';

interface ScaledDrawingProps {
  drawing: Drawing;
  maxSize: Size;
}

/** A drawing at the largest size within `maxSize` that keeps its aspect ratio. */
export function ScaledDrawing({ drawing, maxSize }: ScaledDrawingProps): ReactNode {
  const windowSize = useWindowDimensions();
  const width = Math.min(maxSize.width, maxSize.height * drawing.aspectRatio);
  const height = width / drawing.aspectRatio;
  // The drawing filled the window when it was made, in one orientation or the other.
  const widthScale = Math.max(width, height) / Math.max(windowSize.width, windowSize.height);
  return (
    <Card testID="scaled-drawing" style={{ position: 'absolute', width, height }}>
      {drawing.strokes && (
        <StrokeLayer
          strokes={drawing.strokes}
          width={width}
          height={height}
          background="surface"
          widthScale={widthScale}
        />
      )}
    </Card>
  );
}
