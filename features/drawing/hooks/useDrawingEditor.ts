import { type DrawingHistory, MAX_STROKE_COUNT, type Stroke } from '@/shared/model/drawing';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getDrawing } from '@/shared/store/selectors';
import { useTransientSelector } from '@/shared/store/storeHooks';
import type { TransientState } from '@/shared/store/transientStore';

import { useDrawing } from './useDrawing';
import { appendStroke, setStrokes } from '../store/drawingReducers';

const NO_STROKES: Stroke[] = [];
const EMPTY_HISTORY: DrawingHistory = {
  sessionId: '',
  undoStack: [],
  redoStack: [],
  hasReportedLimit: false,
};

export interface DrawingEditor {
  /** Null while the strokes are being read from storage. */
  strokes: Stroke[] | null;
  addStroke: (stroke: Stroke) => void;
  /** Each of these is undefined while it would have no effect. */
  undoEdit: (() => void) | undefined;
  redoEdit: (() => void) | undefined;
  clearStrokes: (() => void) | undefined;
}

function getHistory({ drawingHistory }: TransientState, sessionId: string): DrawingHistory {
  return drawingHistory?.sessionId === sessionId ? drawingHistory : EMPTY_HISTORY;
}

export function useDrawingEditor(sessionId: string): DrawingEditor {
  const { rootStore, transientStore, toastQueue, services } = useRuntime();
  const drawing = useDrawing(sessionId);
  const history = useTransientSelector((state) => getHistory(state, sessionId));

  /** Reads the stores, because two edits can arrive between two renders. */
  function readEditorState(): DrawingHistory & { strokes: Stroke[] } {
    const strokes = getDrawing(rootStore.getState(), sessionId)?.strokes ?? NO_STROKES;
    return { ...getHistory(transientStore.getState(), sessionId), strokes };
  }

  function updateHistory(changes: Partial<DrawingHistory>): void {
    transientStore.setState((state) => ({
      drawingHistory: { ...getHistory(state, sessionId), ...changes, sessionId },
    }));
  }

  function storeStrokes(strokes: Stroke[]): void {
    rootStore.dispatch(setStrokes, {
      sessionId,
      strokes,
      newDrawingId: services.idGenerator.generateId(),
    });
  }

  function applyEdit(newStrokes: Stroke[]): void {
    const { strokes, undoStack } = readEditorState();
    storeStrokes(newStrokes);
    updateHistory({ undoStack: [...undoStack, strokes].slice(-MAX_STROKE_COUNT), redoStack: [] });
  }

  function addStroke(stroke: Stroke): void {
    const { strokes, hasReportedLimit } = readEditorState();
    applyEdit(appendStroke(strokes, stroke));
    if (strokes.length < MAX_STROKE_COUNT || hasReportedLimit) return;
    updateHistory({ hasReportedLimit: true });
    toastQueue.showToast({
      message: `A drawing holds ${MAX_STROKE_COUNT} strokes. New ones now replace the oldest.`,
    });
  }

  function undoEdit(): void {
    const { strokes, undoStack, redoStack } = readEditorState();
    // Strokes from an earlier launch or session have no history, and are undone one at a time.
    storeStrokes(undoStack.at(-1) ?? strokes.slice(0, -1));
    updateHistory({ undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, strokes] });
  }

  function redoEdit(): void {
    const { strokes, undoStack, redoStack } = readEditorState();
    storeStrokes(redoStack.at(-1) ?? strokes);
    updateHistory({ undoStack: [...undoStack, strokes], redoStack: redoStack.slice(0, -1) });
  }

  const hasStrokes = drawing !== undefined && drawing.strokes !== null;
  return {
    strokes: drawing ? drawing.strokes : NO_STROKES,
    addStroke,
    undoEdit: hasStrokes || history.undoStack.length > 0 ? undoEdit : undefined,
    redoEdit: history.redoStack.length > 0 ? redoEdit : undefined,
    clearStrokes: hasStrokes ? () => applyEdit(NO_STROKES) : undefined,
  };
}
