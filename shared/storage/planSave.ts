import { difference } from 'es-toolkit';

import type { Drawing, Stroke } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';

import {
  type ChunkIndex,
  createSavedCollection,
  EMPTY_COLLECTION,
  type SavedCollection,
} from './chunkIndex';
import { type PlannedChunk, splitIntoChunks } from './chunks';
import { CHUNK_SIZES, SCHEMA_VERSION, type StoredDrawing, type StoredRoot } from './storageFormat';

/** The storage calls of one save, in the order in which they must run. */
export interface SavePlan {
  newChunks: { key: string; json: string }[];
  rootJson: string;
  obsoleteKeys: string[];
  /** Describes storage once `rootJson` has been written. */
  chunkIndex: ChunkIndex;
}

/** Returns the chunks of `saved` that a drawing with `strokes` may keep. */
function getReusableStrokeChunks(
  saved: SavedCollection<Stroke>,
  strokes: Stroke[],
): SavedCollection<Stroke>['chunks'] {
  // The last chunk is rewritten when strokes follow it, or every stroke would get its own key.
  const lastChunk = saved.chunks.at(-1);
  const isLastChunkReusable =
    lastChunk?.records.length === CHUNK_SIZES.strokes ||
    lastChunk?.records.at(-1) === strokes.at(-1);
  return isLastChunkReusable ? saved.chunks : saved.chunks.slice(0, -1);
}

/** Compares `state` with `savedIndex` and serializes only the chunks that changed. */
export function planSave(
  state: RootState,
  savedIndex: ChunkIndex,
  createChunkKey: () => string,
): SavePlan {
  const newChunks: SavePlan['newChunks'] = [];
  const obsoleteKeys: string[] = [];

  function planChunkWrites<Item>(
    chunks: PlannedChunk<Item>[],
    saved: SavedCollection<Item>,
    serializeRecords: (records: Item[]) => string = JSON.stringify,
  ): SavedCollection<Item> {
    const collection = createSavedCollection(
      chunks.map((chunk) => {
        if (chunk.key !== null) return chunk;
        const key = createChunkKey();
        newChunks.push({ key, json: serializeRecords(chunk.records) });
        return { key, records: chunk.records };
      }),
    );
    obsoleteKeys.push(...difference(saved.keys, collection.keys));
    return collection;
  }

  function planCollection<Item>(
    records: Item[],
    chunkSize: number,
    saved: SavedCollection<Item>,
    serializeRecords?: (records: Item[]) => string,
  ): { saved: SavedCollection<Item>; inlineRecords: Item[] } {
    const chunks = splitIntoChunks(records, chunkSize, saved.chunks);
    return {
      saved: planChunkWrites(chunks.slice(0, -1), saved, serializeRecords),
      inlineRecords: chunks.at(-1)?.records ?? [],
    };
  }

  function planStrokes({ id, strokes }: Drawing): SavedCollection<Stroke> {
    const saved = savedIndex.strokesByDrawingId.get(id) ?? EMPTY_COLLECTION;
    if (strokes === null) return saved;
    const reusableChunks = getReusableStrokeChunks(saved, strokes);
    return planChunkWrites(splitIntoChunks(strokes, CHUNK_SIZES.strokes, reusableChunks), saved);
  }

  // A deleted drawing keeps its stroke chunks for as long as Undo can restore it.
  const retainedDrawings = state.drawings.concat(
    state.undoableDeletions.flatMap((deletion) => deletion.drawings),
  );
  const strokesByDrawingId: ChunkIndex['strokesByDrawingId'] = new Map();
  retainedDrawings.forEach((drawing) => strokesByDrawingId.set(drawing.id, planStrokes(drawing)));
  savedIndex.strokesByDrawingId.forEach((saved, drawingId) => {
    if (!strokesByDrawingId.has(drawingId)) obsoleteKeys.push(...saved.keys);
  });

  function createStoredDrawing({ id, sessionId, aspectRatio }: Drawing): StoredDrawing {
    return { id, sessionId, aspectRatio, strokeChunkKeys: strokesByDrawingId.get(id)?.keys ?? [] };
  }

  const tasks = planCollection(state.tasks, CHUNK_SIZES.tasks, savedIndex.tasks);
  const sessions = planCollection(state.sessions, CHUNK_SIZES.sessions, savedIndex.sessions);
  const drawings = planCollection(
    state.drawings,
    CHUNK_SIZES.drawings,
    savedIndex.drawings,
    (records) => JSON.stringify(records.map(createStoredDrawing)),
  );

  const root: StoredRoot = {
    schemaVersion: SCHEMA_VERSION,
    tasks: tasks.inlineRecords,
    sessions: sessions.inlineRecords,
    drawings: drawings.inlineRecords.map(createStoredDrawing),
    settings: state.settings,
    currentSessionId: state.currentSessionId,
    hasRequestedNotificationPermission: state.hasRequestedNotificationPermission,
    chunkKeys: {
      tasks: tasks.saved.keys,
      sessions: sessions.saved.keys,
      drawings: drawings.saved.keys,
    },
  };
  return {
    newChunks,
    rootJson: JSON.stringify(root),
    obsoleteKeys,
    chunkIndex: {
      tasks: tasks.saved,
      sessions: sessions.saved,
      drawings: drawings.saved,
      strokesByDrawingId,
    },
  };
}
