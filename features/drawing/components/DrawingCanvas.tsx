import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import type { Stroke } from '@/shared/model/drawing';

import { StrokeInput } from './StrokeInput';
import { StrokeLayer } from './StrokeLayer';
import { getStrokeStyle, type Pen } from '../utils/pen';
import { createFullViewport } from '../utils/viewport';

interface DrawingCanvasProps {
  /** The canvas takes no input while this is null. */
  strokes: Stroke[] | null;
  pen: Pen;
  onAddStroke: (stroke: Stroke) => void;
}

export function DrawingCanvas({ strokes, pen, onAddStroke }: DrawingCanvasProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {strokes && (
        <>
          <StrokeLayer
            strokes={strokes}
            viewport={createFullViewport(size)}
            background="background"
            widthScale={1}
          />
          <StrokeInput size={size} strokeStyle={getStrokeStyle(pen)} onAddStroke={onAddStroke} />
        </>
      )}
    </View>
  );
}
