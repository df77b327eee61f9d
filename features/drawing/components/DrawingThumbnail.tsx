import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/tokens';
import { openScreen } from '@/shared/utils/navigation';

import { StrokeLayer } from './StrokeLayer';
import { useDrawing } from '../hooks/useDrawing';
import { useDrawingDate } from '../hooks/useDrawingDate';
import { createCroppedViewport } from '../utils/viewport';

const THUMBNAIL_SIZE = { width: 124, height: 88 };
const THUMBNAIL_WIDTH_SCALE = 0.4;

export function DrawingThumbnail({ sessionId }: { sessionId: string }): ReactNode {
  const drawing = useDrawing(sessionId);
  const date = useDrawingDate(sessionId);
  return (
    <AppPressable
      aria-label={`Open drawing from ${date}`}
      onPress={() => openScreen(`/drawing/${sessionId}`)}
      style={styles.thumbnail}
    >
      <Card style={THUMBNAIL_SIZE}>
        {drawing?.strokes && (
          <StrokeLayer
            strokes={drawing.strokes}
            viewport={createCroppedViewport(drawing.strokes, drawing.aspectRatio, THUMBNAIL_SIZE)}
            background="surface"
            widthScale={THUMBNAIL_WIDTH_SCALE}
          />
        )}
      </Card>
      <AppText size="caption" color="secondaryText" style={styles.date}>
        {date}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE.width },
  date: { padding: SPACING.xs },
});
