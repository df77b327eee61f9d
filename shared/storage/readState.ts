import { isPlainObject } from 'es-toolkit';
import * as v from 'valibot';

import type { Drawing } from '@/shared/model/drawing';
import { createEmptyState, type RootState } from '@/shared/model/rootState';
import { sessionSchemas } from '@/shared/model/session';
import { type Settings, settingsSchema } from '@/shared/model/settings';
import { taskSchema } from '@/shared/model/task';
import type { KeyValueStorage } from '@/shared/services/services';
import { getCurrentTask } from '@/shared/store/selectors';

import { type ChunkIndex, createEmptyChunkIndex, createSavedCollection } from './chunkIndex';
import { createRecordParser, parseJson, readRecords } from './recordReader';
import { SCHEMA_VERSION, storedDrawingSchema } from './storageFormat';

interface ReadStateResult {
  state: RootState;
  chunkIndex: ChunkIndex;
  hasInvalidData: boolean;
}

const rootFieldsSchema = v.object({
  currentSessionId: v.nullable(v.string()),
  hasRequestedNotificationPermission: v.boolean(),
});

const chunkKeysSchema = v.object({
  tasks: v.array(v.string()),
  sessions: v.array(v.string()),
  drawings: v.array(v.string()),
});

/** Parses an object, taking from `defaults` each field that is missing or invalid. */
function parseFields<Fields extends object>(
  schema: v.GenericSchema<unknown, Fields>,
  input: unknown,
  defaults: Fields,
): { fields: Fields; hasInvalidData: boolean } {
  const validEntries = Object.entries(isPlainObject(input) ? input : {}).filter(([name, value]) =>
    v.is(schema, { ...defaults, [name]: value }),
  );
  return {
    fields: v.parse(schema, { ...defaults, ...Object.fromEntries(validEntries) }),
    hasInvalidData: !v.is(schema, input),
  };
}

/**
 * Builds the state from `rootJson` and the chunks that it lists, keeping everything that is valid.
 * Strokes are not read. Rejects only if `storage` does.
 */
export async function readState(
  storage: KeyValueStorage,
  rootJson: string | null,
  defaultSettings: Settings,
): Promise<ReadStateResult> {
  const emptyState = createEmptyState(defaultSettings);
  const root = parseJson(rootJson);
  if (!isPlainObject(root) || root.schemaVersion !== SCHEMA_VERSION) {
    const hasInvalidData = rootJson !== null;
    return { state: emptyState, chunkIndex: createEmptyChunkIndex(), hasInvalidData };
  }

  const strokesByDrawingId: ChunkIndex['strokesByDrawingId'] = new Map();
  function parseDrawing(input: unknown): Drawing | undefined {
    if (!v.is(storedDrawingSchema, input)) return undefined;
    const { id, sessionId, aspectRatio, strokeChunkKeys } = input;
    strokesByDrawingId.set(id, { keys: strokeChunkKeys, chunks: [] });
    return { id, sessionId, aspectRatio, strokes: null };
  }

  const settings = parseFields(settingsSchema, root.settings, defaultSettings);
  const rootFields = parseFields(rootFieldsSchema, root, emptyState);
  const chunkKeys = parseFields(chunkKeysSchema, root.chunkKeys, {
    tasks: [],
    sessions: [],
    drawings: [],
  });
  const [tasks, sessions, drawings] = await Promise.all([
    readRecords(storage, chunkKeys.fields.tasks, root.tasks, createRecordParser(taskSchema)),
    readRecords(
      storage,
      chunkKeys.fields.sessions,
      root.sessions,
      createRecordParser(...sessionSchemas),
    ),
    readRecords(storage, chunkKeys.fields.drawings, root.drawings, parseDrawing),
  ]);

  const state: RootState = {
    ...emptyState,
    ...rootFields.fields,
    tasks: tasks.records,
    sessions: sessions.records,
    drawings: drawings.records,
    settings: settings.fields,
  };
  return {
    // The current session or its task may be among the records that were invalid.
    state: getCurrentTask(state) ? state : { ...state, currentSessionId: null },
    chunkIndex: {
      tasks: createSavedCollection(tasks.validChunks),
      sessions: createSavedCollection(sessions.validChunks),
      drawings: createSavedCollection(drawings.validChunks),
      strokesByDrawingId,
    },
    hasInvalidData: [settings, rootFields, chunkKeys, tasks, sessions, drawings].some(
      (part) => part.hasInvalidData,
    ),
  };
}
