import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/shared/components/SectionTitle';
import { SPACING } from '@/shared/constants/tokens';
import { getSessionsWithDrawing } from '@/shared/store/drawingSelectors';
import { useRootSelector } from '@/shared/store/storeHooks';

import { DrawingThumbnail } from './DrawingThumbnail';

/** A task's drawings. Only the thumbnails near the visible ones read their strokes. */
export function DrawingGallery({ taskId }: { taskId: string }): ReactNode {
  const sessions = useRootSelector((state) => getSessionsWithDrawing(state, taskId));
  if (sessions.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Drawings" count={sessions.length} />
      <FlatList
        horizontal
        data={sessions}
        renderItem={({ item }) => <DrawingThumbnail sessionId={item.id} />}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
