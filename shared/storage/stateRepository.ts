import { type Stroke, strokeSchema } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';
import type { Settings } from '@/shared/model/settings';
import type { Services } from '@/shared/services/services';

import { createEmptyChunkIndex, createSavedCollection } from './chunkIndex';
import { planSave } from './planSave';
import { readState } from './readState';
import { createRecordParser, readRecords } from './recordReader';
import { BACKUP_KEY_PREFIX, CHUNK_KEY_PREFIX, ROOT_KEY } from './storageFormat';

/** Each method rejects if storage does. The caller must not let two calls overlap. */
export interface StateRepository {
  /** Returns the valid part of the stored state, with `strokes: null` in each drawing. */
  loadState(defaultSettings: Settings): Promise<{ state: RootState; hasInvalidData: boolean }>;
  /** Returns the valid strokes of a drawing. They must be in the state before the next save. */
  loadStrokes(drawingId: string): Promise<{ strokes: Stroke[]; hasInvalidData: boolean }>;
  /** Replaces the stored state. If it is interrupted, the previous state stays complete. */
  saveState(state: RootState): Promise<void>;
}

export function createStateRepository({
  storage,
  idGenerator,
}: Pick<Services, 'storage' | 'idGenerator'>): StateRepository {
  let chunkIndex = createEmptyChunkIndex();
  /** Values that refer to invalid data. A save writes them before it replaces anything. */
  const unwrittenBackups = new Set<string>();

  async function writeBackups(): Promise<void> {
    for (const backup of unwrittenBackups) {
      await storage.setItem(BACKUP_KEY_PREFIX + idGenerator.generateId(), backup);
      unwrittenBackups.delete(backup);
    }
  }

  /** A key that cannot be removed only wastes space, so rejections are ignored. */
  async function removeKeys(keys: string[]): Promise<void> {
    await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
  }

  return {
    async loadState(defaultSettings) {
      const rootJson = await storage.getItem(ROOT_KEY);
      const result = await readState(storage, rootJson, defaultSettings);
      chunkIndex = result.chunkIndex;
      if (result.hasInvalidData && rootJson !== null) unwrittenBackups.add(rootJson);
      return { state: result.state, hasInvalidData: result.hasInvalidData };
    },

    async loadStrokes(drawingId) {
      const strokeChunkKeys = chunkIndex.strokesByDrawingId.get(drawingId)?.keys ?? [];
      const { records, validChunks, hasInvalidData } = await readRecords(
        storage,
        strokeChunkKeys,
        [],
        createRecordParser(strokeSchema),
      );
      chunkIndex.strokesByDrawingId.set(drawingId, createSavedCollection(validChunks));
      if (hasInvalidData) unwrittenBackups.add(JSON.stringify({ drawingId, strokeChunkKeys }));
      return { strokes: records, hasInvalidData };
    },

    async saveState(state) {
      await writeBackups();
      const plan = planSave(state, chunkIndex, () => CHUNK_KEY_PREFIX + idGenerator.generateId());
      try {
        for (const { key, json } of plan.newChunks) await storage.setItem(key, json);
      } catch (error) {
        // Each retry writes under new keys, which would use up the rest of a nearly full disk.
        await removeKeys(plan.newChunks.map(({ key }) => key));
        throw error;
      }
      // iOS has no multi-key transaction, so this single write is the commit point.
      await storage.setItem(ROOT_KEY, plan.rootJson);
      chunkIndex = plan.chunkIndex;
      await removeKeys(plan.obsoleteKeys);
    },
  };
}
