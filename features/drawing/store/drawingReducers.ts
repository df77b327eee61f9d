import { type Drawing, MAX_STROKE_COUNT, type Stroke } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';
import { getDrawing } from '@/shared/store/selectors';
import { replaceItem } from '@/shared/utils/arrays';

interface StrokesChange {
  sessionId: string;
  strokes: Stroke[];
  aspectRatio: number;
  /** The id that the drawing gets if it has to be created. */
  newDrawingId: string;
}

/** Beyond `MAX_STROKE_COUNT`, the oldest stroke is dropped. */
export function appendStroke(strokes: Stroke[], stroke: Stroke): Stroke[] {
  return [...strokes, stroke].slice(-MAX_STROKE_COUNT);
}

export function deleteDrawing(state: RootState, sessionId: string): RootState {
  return {
    ...state,
    drawings: state.drawings.filter((drawing) => drawing.sessionId !== sessionId),
  };
}

/** Replaces the strokes of the current session. A drawing without strokes is not kept. */
export function setStrokes(
  state: RootState,
  { sessionId, strokes, aspectRatio, newDrawingId }: StrokesChange,
): RootState {
  const drawing = getDrawing(state, sessionId);
  if (sessionId !== state.currentSessionId || drawing?.strokes === null) return state;
  if (strokes.length === 0) return deleteDrawing(state, sessionId);

  const newDrawing: Drawing = { id: drawing?.id ?? newDrawingId, sessionId, aspectRatio, strokes };
  return {
    ...state,
    drawings: drawing
      ? replaceItem(state.drawings, drawing, newDrawing)
      : state.drawings.concat(newDrawing),
  };
}
