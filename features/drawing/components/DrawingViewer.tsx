import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import type { Drawing } from '@/shared/model/drawing';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import { ScaledDrawing } from './ScaledDrawing';
import { useDrawingDate } from '../hooks/useDrawingDate';
import { deleteDrawing } from '../store/drawingReducers';


export function DrawingViewer({ drawing }: { drawing: Drawing }): ReactNode {
  const { rootStore, services } = useRuntime();
  const requestConfirmation = useConfirmation();
  const date = useDrawingDate(drawing.sessionId);
  const [size, handleLayout] = useLayoutSize();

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
        <ScaledDrawing drawing={drawing} maxSize={size} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
