import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { SPACING } from '@/shared/constants/tokens';
import { openScreen } from '@/shared/utils/navigation';

import { ScaledDrawing } from './ScaledDrawing';
import { useDrawing } from '../hooks/useDrawing';
import { useDrawingDate } from '../hooks/useDrawingDate';


const THUMBNAIL_SIZE = { width: 124, height: 104 };

export function DrawingThumbnail({ sessionId }: { sessionId: string }): ReactNode {
  const drawing = useDrawing(sessionId);
  const date = useDrawingDate(sessionId);
  return (
    <AppPressable
      aria-label={`Open drawing from ${date}`}
      onPress={() => openScreen(`/drawing/${sessionId}`)}
      style={styles.thumbnail}
    >
      <Card style={styles.frame}>
        {drawing && <ScaledDrawing drawing={drawing} maxSize={THUMBNAIL_SIZE} />}
      </Card>
      <AppText size="caption" color="secondaryText" style={styles.date}>
        {date}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE.width },
  frame: { ...THUMBNAIL_SIZE, alignItems: 'center', justifyContent: 'center' },
  date: { padding: SPACING.xs },
});
