import { useEffect } from 'react';

import type { Drawing } from '@/shared/model/drawing';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getDrawing } from '@/shared/store/selectors';
import { useRootSelector } from '@/shared/store/storeHooks';

/** Returns the session's drawing, and reads its strokes from storage if they are not in memory. */
export function useDrawing(sessionId: string): Drawing | undefined {
  const { persistence } = useRuntime();
  const drawing = useRootSelector((state) => getDrawing(state, sessionId));

  useEffect(() => {
    if (drawing?.strokes === null) void persistence.loadStrokes(drawing.id);
  }, [drawing, persistence]);

  return drawing;
}
