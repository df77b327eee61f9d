import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DrawingViewer } from '@/features/drawing/components/DrawingViewer';
import { useDrawing } from '@/features/drawing/hooks/useDrawing';
import { useScreenRecord } from '@/shared/hooks/useScreenRecord';

export default function DrawingRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const drawing = useScreenRecord(useDrawing(sessionId));
  return drawing && <DrawingViewer drawing={drawing} />;
}
