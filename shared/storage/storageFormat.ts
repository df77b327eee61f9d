import * as v from 'valibot';

import type { Session } from '@/shared/model/session';
import type { Settings } from '@/shared/model/settings';
import type { Task } from '@/shared/model/task';

export const SCHEMA_VERSION = 1;

export const ROOT_KEY = 'do-list-timer/root';
export const CHUNK_KEY_PREFIX = 'do-list-timer/chunk/';
export const BACKUP_KEY_PREFIX = 'do-list-timer/backup/';

/** Records per chunk. Android cannot read a value above about 2 MB, and no chunk reaches that. */
export const CHUNK_SIZES = { tasks: 200, sessions: 500, drawings: 200, strokes: 20 };

export const storedDrawingSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  aspectRatio: v.pipe(v.number(), v.gtValue(0)),
  strokeChunkKeys: v.array(v.string()),
});

export type StoredDrawing = v.InferOutput<typeof storedDrawingSchema>;

export type CollectionName = 'tasks' | 'sessions' | 'drawings';

/** The value under `ROOT_KEY`. A collection is its chunks in order, then the root's own records. */
export interface StoredRoot {
  schemaVersion: typeof SCHEMA_VERSION;
  tasks: Task[];
  sessions: Session[];
  drawings: StoredDrawing[];
  settings: Settings;
  currentSessionId: string | null;
  hasRequestedNotificationPermission: boolean;
  chunkKeys: Record<CollectionName, string[]>;
}
