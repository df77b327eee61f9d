import type { Drawing, Stroke } from '@/shared/model/drawing';
import type { Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

import type { Chunk } from './chunks';

export interface SavedCollection<Item> {
  /** The keys that a save removes once nothing refers to them. An invalid chunk is not listed. */
  keys: string[];
  /** The chunks whose records are in memory, which a save reuses if they are unchanged. */
  chunks: Chunk<Item>[];
}

/** What the last load or save left in storage, apart from the root. */
export interface ChunkIndex {
  tasks: SavedCollection<Task>;
  sessions: SavedCollection<Session>;
  drawings: SavedCollection<Drawing>;
  strokesByDrawingId: Map<string, SavedCollection<Stroke>>;
}

export const EMPTY_COLLECTION: SavedCollection<never> = { keys: [], chunks: [] };

export function createSavedCollection<Item>(chunks: Chunk<Item>[]): SavedCollection<Item> {
  return { keys: chunks.map((chunk) => chunk.key), chunks };
}

export function createEmptyChunkIndex(): ChunkIndex {
  return {
    tasks: EMPTY_COLLECTION,
    sessions: EMPTY_COLLECTION,
    drawings: EMPTY_COLLECTION,
    strokesByDrawingId: new Map(),
  };
}
