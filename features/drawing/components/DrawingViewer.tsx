import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import type { Drawing } from '@/shared/model/drawing';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import { StrokeLayer } from './StrokeLayer';
import { useDrawingDate } from '../hooks/useDrawingDate';
import { deleteDrawing } from '../store/drawingReducers';
import { createFittedViewport } from '../utils/viewport';

export function DrawingViewer({ drawing }: { drawing: Drawing }): ReactNode {
  const { rootStore, services } = useRuntime();
  const requestConfirmation = useConfirmation();
  const date = useDrawingDate(drawing.sessionId);
  const windowSize = useWindowDimensions();
  const [areaSize, handleLayout] = useLayoutSize();
  const viewport = createFittedViewport(drawing.aspectRatio, areaSize);
  // The drawing filled the window when it was made, in one orientation or the other.
  const widthScale =
    Math.max(viewport.size.width, viewport.size.height) /
    Math.max(windowSize.width, windowSize.height);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete drawing?',
      message: 'This cannot be undone. The task and its focus time stay.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    rootStore.dispatch(deleteDrawing, drawing.sessionId);
    services.hapticFeedback.playHaptic('delete');
  }

  return (
    <Screen testID="drawing-viewer">
      <TitleBar title={date} isModal>
        <IconButton
          label="Delete drawing"
          icon={Trash}
          color="destructive"
          onPress={confirmDeletion}
        />
      </TitleBar>
      <View
        accessible
        role="img"
        aria-label={`Drawing from ${date}`}
        onLayout={handleLayout}
        style={styles.area}
      >
        <Card style={[styles.frame, viewport.size]}>
          {drawing.strokes && (
            <StrokeLayer
              strokes={drawing.strokes}
              viewport={viewport}
              background="surface"
              widthScale={widthScale}
            />
          )}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute' },
});
