import { type Drawing, MAX_STROKE_COUNT, type Stroke } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';
import { getDrawing } from '@/shared/store/selectors';
import { replaceItem } from '@/shared/utils/arrays';

interface StrokesChange {
  sessionId: string;
  strokes: Stroke[];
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

/** Returns the aspect ratio in which the most points were drawn. */
function getDominantAspectRatio(strokes: Stroke[]): number {
  const pointCounts = new Map<number, number>();
  for (const { aspectRatio, points } of strokes) {
    pointCounts.set(aspectRatio, (pointCounts.get(aspectRatio) ?? 0) + points.length);
  }
  const [aspectRatio] = [...pointCounts].reduce((most, entry) =>
    entry[1] > most[1] ? entry : most,
  );
  return aspectRatio;
}

/** Replaces the strokes of the current session. A drawing without a pen stroke is not kept. */
export function setStrokes(
  state: RootState,
  { sessionId, strokes, newDrawingId }: StrokesChange,
): RootState {
  const drawing = getDrawing(state, sessionId);
  if (sessionId !== state.currentSessionId || drawing?.strokes === null) return state;
  if (strokes.every((stroke) => stroke.erase)) return deleteDrawing(state, sessionId);

  const aspectRatio = getDominantAspectRatio(strokes);
  const newDrawing: Drawing = { id: drawing?.id ?? newDrawingId, sessionId, aspectRatio, strokes };
  return {
    ...state,
    drawings: drawing
      ? replaceItem(state.drawings, drawing, newDrawing)
      : state.drawings.concat(newDrawing),
  };
}
