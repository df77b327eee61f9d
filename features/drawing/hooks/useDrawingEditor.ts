import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_STROKE_COUNT, type Stroke } from '@/shared/model/drawing';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getDrawing } from '@/shared/store/selectors';

import { useDrawing } from './useDrawing';
import { appendStroke, setStrokes } from '../store/drawingReducers';

const NO_STROKES: Stroke[] = [];

/** Earlier and undone versions of the strokes of `sessionId`. The nearest version is the last. */
interface EditHistory {
  sessionId: string;
  undoStack: Stroke[][];
  redoStack: Stroke[][];
}

export interface DrawingEditor {
  /** Null while the strokes are being read from storage. */
  strokes: Stroke[] | null;
  addStroke: (stroke: Stroke) => void;
  /** Each of these is undefined while it would have no effect. */
  undoEdit: (() => void) | undefined;
  redoEdit: (() => void) | undefined;
  clearStrokes: (() => void) | undefined;
}

export function useDrawingEditor(sessionId: string): DrawingEditor {
  const { rootStore, toastQueue, services } = useRuntime();
  const { width, height } = useWindowDimensions();
  const drawing = useDrawing(sessionId);
  const strokes = drawing ? drawing.strokes : NO_STROKES;
  const limitToastSessionId = useRef<string>(undefined);

  const emptyHistory: EditHistory = { sessionId, undoStack: [], redoStack: [] };
  const [history, setHistory] = useState(emptyHistory);
  if (history.sessionId !== sessionId) setHistory(emptyHistory);
  const { undoStack, redoStack } = history;

  /** Reads the store, because two strokes can end between two renders. Returns the old strokes. */
  function updateStrokes(getNewStrokes: (oldStrokes: Stroke[]) => Stroke[]): Stroke[] {
    const oldStrokes = getDrawing(rootStore.getState(), sessionId)?.strokes ?? NO_STROKES;
    rootStore.dispatch(setStrokes, {
      sessionId,
      strokes: getNewStrokes(oldStrokes),
      // The canvas fills the window.
      aspectRatio: width / height,
      newDrawingId: services.idGenerator.generateId(),
    });
    return oldStrokes;
  }

  function recordEdit(oldStrokes: Stroke[]): void {
    setHistory((current) => ({
      sessionId,
      undoStack: [...current.undoStack, oldStrokes].slice(-MAX_STROKE_COUNT),
      redoStack: [],
    }));
  }

  function addStroke(stroke: Stroke): void {
    const oldStrokes = updateStrokes((current) => appendStroke(current, stroke));
    recordEdit(oldStrokes);
    if (oldStrokes.length < MAX_STROKE_COUNT || limitToastSessionId.current === sessionId) return;
    limitToastSessionId.current = sessionId;
    toastQueue.showToast({
      message: `A drawing holds ${MAX_STROKE_COUNT} strokes. New ones now replace the oldest.`,
    });
  }

  function undoEdit(): void {
    // Strokes from before the screen opened have no recorded versions, and are undone one by one.
    const oldStrokes = updateStrokes((current) => undoStack.at(-1) ?? current.slice(0, -1));
    setHistory({
      sessionId,
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, oldStrokes],
    });
  }

  function redoEdit(): void {
    const oldStrokes = updateStrokes((current) => redoStack.at(-1) ?? current);
    setHistory({
      sessionId,
      undoStack: [...undoStack, oldStrokes],
      redoStack: redoStack.slice(0, -1),
    });
  }

  const hasStrokes = strokes !== null && strokes.length > 0;
  return {
    strokes,
    addStroke,
    undoEdit: hasStrokes || undoStack.length > 0 ? undoEdit : undefined,
    redoEdit: redoStack.length > 0 ? redoEdit : undefined,
    clearStrokes: hasStrokes ? () => recordEdit(updateStrokes(() => NO_STROKES)) : undefined,
  };
}
