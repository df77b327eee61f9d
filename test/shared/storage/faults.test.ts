import { isEqual, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { deleteTask, discardUndoableDeletions } from '@/features/tasks/store/deletionReducers';
import {
  createTask,
  markTaskDone,
  reorderTask,
  startTaskSession,
} from '@/features/tasks/store/taskReducers';
import type { RootState } from '@/shared/model/rootState';
import { createStateRepository } from '@/shared/storage/stateRepository';
import { BACKUP_KEY_PREFIX, ROOT_KEY } from '@/shared/storage/storageFormat';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import {
  buildDrawing,
  buildState,
  buildStrokes,
  buildTaskWithDrawing,
  buildTodoTasks,
  createTitles,
  DEFAULT_SETTINGS,
  NOW,
} from '@/test/support/stateFactories';
import { loadStoredState } from '@/test/support/storedState';

const TASK_COUNT = 450;

const oldState = buildState({
  ...buildTaskWithDrawing('Task 1'),
  tasks: buildTodoTasks(...createTitles(TASK_COUNT)),
});

async function createServicesWithOldState() {
  const services = createFakeServices();
  await createStateRepository(services).saveState(oldState);
  return services;
}

describe('a save that is interrupted', () => {
  type Edit = (state: RootState, taskId: string, newId: string) => RootState;
  const EDITS: Record<string, Edit> = {
    add: (state, _taskId, newId) => createTask(state, { taskId: newId, title: newId, now: NOW }),
    complete: (state, taskId) => markTaskDone(state, { taskId, now: NOW }),
    reorder: (state, taskId) => reorderTask(state, { taskId, index: 0 }),
    delete: (state, taskId) => discardUndoableDeletions(deleteTask(state, { taskId, now: NOW })),
    start: (state, taskId, newId) =>
      startTaskSession(state, { taskId, sessionId: newId, now: NOW }),
    replaceDrawing: (state, _taskId, newId) => ({
      ...state,
      drawings: [buildDrawing(newId, buildStrokes(30))],
    }),
  };
  const editsArbitrary = fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(EDITS)),
      taskNumber: fc.integer({ min: 1, max: TASK_COUNT }),
    }),
    { minLength: 1, maxLength: 5 },
  );

  /** Runs one save on a copy of the storage, where only the first `callLimit` calls take effect. */
  async function runSave(
    original: FakeServices,
    editState: (state: RootState) => RootState,
    callLimit: number,
  ) {
    const services = { ...original, storage: new FakeStorage(original.storage.values) };
    const repository = createStateRepository(services);
    const { state } = await repository.loadState(DEFAULT_SETTINGS);
    services.storage.calls = [];
    services.storage.shouldFail = () => services.storage.calls.length > callLimit;
    await Promise.allSettled([repository.saveState(editState(state))]);
    return {
      callCount: services.storage.calls.length,
      nextLaunchState: await loadStoredState(services),
    };
  }

  test('at any call leaves the complete old or the complete new state', async () => {
    const services = await createServicesWithOldState();
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      const editState = (initialState: RootState) =>
        edits.reduce(
          (state, { name, taskNumber }, index) =>
            EDITS[name]!(state, `Task ${taskNumber}`, `new-${index}`),
          initialState,
        );
      const newState = editState(oldState);
      const completeSave = await runSave(services, editState, Infinity);
      expect(completeSave.nextLaunchState).toEqual(newState);

      for (const callLimit of range(completeSave.callCount)) {
        const { nextLaunchState } = await runSave(services, editState, callLimit);
        expect([oldState, newState].some((state) => isEqual(state, nextLaunchState))).toBe(true);
      }
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 });
  });
});

describe('a malformed root', () => {
  let validServices: FakeServices;
  let rootJsonArbitrary: fc.Arbitrary<string>;

  beforeAll(async () => {
    validServices = await createServicesWithOldState();
    const json = validServices.storage.values.get(ROOT_KEY)!;
    const root = JSON.parse(json);
    const replaceField = (record: object) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
        .map(([name, value]) => ({ ...record, [name]: value }));
    rootJsonArbitrary = fc.oneof(
      fc.string(),
      fc.json(),
      fc.nat(json.length - 1).map((length) => json.slice(0, length)),
      replaceField(root).map((value) => JSON.stringify(value)),
      replaceField(root.settings).map((settings) => JSON.stringify({ ...root, settings })),
      replaceField(root.chunkKeys).map((chunkKeys) => JSON.stringify({ ...root, chunkKeys })),
      ...['tasks', 'sessions', 'drawings'].map((name) =>
        replaceField(root[name][0]).map((record) => JSON.stringify({ ...root, [name]: [record] })),
      ),
    );
  });

  async function loadAndSave(rootJson: string) {
    const services = {
      ...validServices,
      storage: new FakeStorage([...validServices.storage.values, [ROOT_KEY, rootJson]]),
    };
    const repository = createStateRepository(services);
    const result = await repository.loadState(DEFAULT_SETTINGS);
    await repository.saveState(result.state);
    return { services, ...result };
  }

  test('loads as a state that is itself valid', async () => {
    const property = fc.asyncProperty(rootJsonArbitrary, async (rootJson) => {
      const { services, state } = await loadAndSave(rootJson);

      const reloaded = await createStateRepository(services).loadState(DEFAULT_SETTINGS);

      expect(reloaded.hasInvalidData).toBe(false);
      expect(reloaded.state.tasks).toHaveLength(state.tasks.length);
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
  });

  test('is backed up whenever it is reported', async () => {
    const property = fc.asyncProperty(rootJsonArbitrary, async (rootJson) => {
      const { services, hasInvalidData } = await loadAndSave(rootJson);

      expect(services.storage.getValuesWithPrefix(BACKUP_KEY_PREFIX)).toEqual(
        hasInvalidData ? [rootJson] : [],
      );
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
  });
});

describe('an invalid chunk', () => {
  test('of tasks is skipped and never removed', async () => {
    const services = await createServicesWithOldState();
    const [chunkKey] = JSON.parse(services.storage.values.get(ROOT_KEY)!).chunkKeys.tasks;
    services.storage.values.set(chunkKey, '[{"id"');
    const repository = createStateRepository(services);

    const { state, hasInvalidData } = await repository.loadState(DEFAULT_SETTINGS);
    await repository.saveState(state);

    expect({ tasks: state.tasks, hasInvalidData }).toEqual({
      tasks: oldState.tasks.slice(200),
      hasInvalidData: true,
    });
    expect(services.storage.values.get(chunkKey)).toBe('[{"id"');
  });

  test('of strokes keeps its valid strokes and is never removed', async () => {
    const services = await createServicesWithOldState();
    const [{ id, strokeChunkKeys }] = JSON.parse(services.storage.values.get(ROOT_KEY)!).drawings;
    const [validStroke] = buildStrokes(1);
    services.storage.values.set(
      strokeChunkKeys[0],
      JSON.stringify([validStroke, { ...validStroke, points: [null, 2] }]),
    );
    const repository = createStateRepository(services);
    const { state } = await repository.loadState(DEFAULT_SETTINGS);

    const result = await repository.loadStrokes(id);
    await repository.saveState({ ...state, drawings: [] });

    expect(result).toEqual({ strokes: [validStroke], hasInvalidData: true });
    expect(services.storage.values.has(strokeChunkKeys[0])).toBe(true);
  });
});
