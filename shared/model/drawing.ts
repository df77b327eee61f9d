import * as v from 'valibot';

export const MAX_STROKE_COUNT = 500;
export const MAX_STROKE_POINT_COUNT = 2000;
export const PEN_COLORS = ['neutral', 'red', 'amber', 'green', 'blue', 'purple'] as const;

function isPointList(input: unknown): boolean {
  return (
    Array.isArray(input) &&
    input.length >= 2 &&
    input.length % 2 === 0 &&
    input.every((value) => typeof value === 'number' && value >= 0 && value <= 1)
  );
}

export const strokeSchema = v.object({
  /** A swatch name. Each theme maps it to its own color value. */
  color: v.picklist(PEN_COLORS),
  /** In layout points, independent of the canvas size. */
  width: v.pipe(v.number(), v.gtValue(0)),
  /** Flat x, y pairs, as fractions of the canvas width and height. */
  points: v.custom<number[]>(isPointList),
  erase: v.boolean(),
  /** The canvas width divided by its height when the stroke was drawn. */
  aspectRatio: v.pipe(v.number(), v.gtValue(0)),
});

export type Stroke = v.InferOutput<typeof strokeSchema>;
export type PenColor = Stroke['color'];

export interface Drawing {
  /** Stays the same when the drawing moves to another session. */
  id: string;
  sessionId: string;
  /** The aspect ratio in which most of the drawing was made. */
  aspectRatio: number;
  /** Null until the strokes have been read from storage. */
  strokes: Stroke[] | null;
}

/** Earlier and undone versions of a session's strokes. In each stack the nearest version is last. */
export interface DrawingHistory {
  sessionId: string;
  undoStack: Stroke[][];
  redoStack: Stroke[][];
  hasReportedLimit: boolean;
}
