import { range } from 'es-toolkit';

import { createStroke } from '@/features/drawing/utils/createStroke';
import { DEFAULT_PEN, getStrokeStyle } from '@/features/drawing/utils/pen';
import { deleteTask, discardUndoableDeletions } from '@/features/tasks/store/deletionReducers';
import { createTask, markTaskDone } from '@/features/tasks/store/taskReducers';
import type { RootState } from '@/shared/model/rootState';
import { createStateRepository } from '@/shared/storage/stateRepository';
import { CHUNK_KEY_PREFIX, ROOT_KEY } from '@/shared/storage/storageFormat';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { ANDROID_READ_LIMIT_BYTES } from '@/test/fakes/fakeStorage';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import { createNoisySamples, createRandom, RANDOM_CANVAS_SIZE } from '@/test/support/randomData';
import {
  buildDrawing,
  buildSession,
  buildState,
  buildStrokes,
  buildTask,
  buildTaskWithDrawing,
  buildTodoTasks,
  createTitles,
  DEFAULT_SETTINGS,
  getTimeAfter,
  NOW,
} from '@/test/support/stateFactories';
import { loadStoredState } from '@/test/support/storedState';

/** Stores `storedState`, then loads it in a new repository, as a later launch does. */
async function openRepository(storedState: RootState) {
  const services = createFakeServices();
  await createStateRepository(services).saveState(storedState);
  services.storage.calls = [];
  const repository = createStateRepository(services);
  const { state } = await repository.loadState(DEFAULT_SETTINGS);
  return { services, storage: services.storage, repository, state };
}

const thousandTasks = buildTodoTasks(...createTitles(1000));

test('stores a small data set as one JSON value', async () => {
  const tasks = buildTodoTasks('A', 'B');

  const { storage } = await openRepository(buildState({ tasks }));

  expect([...storage.values.keys()]).toEqual([ROOT_KEY]);
  expect(JSON.parse(storage.values.get(ROOT_KEY)!)).toMatchObject({
    schemaVersion: 1,
    tasks,
    sessions: [],
    drawings: [],
    settings: DEFAULT_SETTINGS,
  });
});

describe('stays within Android’s read limit and loses nothing with', () => {
  async function expectRoundTrip(state: RootState) {
    const { services } = await openRepository(state);
    // Comparing the JSON is far quicker than a deep comparison of a million numbers.
    expect(JSON.stringify(await loadStoredState(services)) === JSON.stringify(state)).toBe(true);
  }

  test('20,000 sessions', async () => {
    const sessions = range(20_000).map((index) =>
      buildSession('A', getTimeAfter(index * 3600).toISOString(), 25),
    );

    await expectRoundTrip(buildState({ sessions }));
  });

  test('tasks whose every character needs a JSON escape', async () => {
    const text = '\u0001'.repeat(1000);
    const tasks = createTitles(400).map((id) => buildTask(text.slice(0, 200), { id, note: text }));

    await expectRoundTrip(buildState({ tasks }));
  });

  test('500 strokes of 1,000 noisy points each', async () => {
    const random = createRandom(PROPERTY_SEED);
    const strokes = range(500).map(() =>
      createStroke(
        createNoisySamples(random, 1000),
        RANDOM_CANVAS_SIZE,
        getStrokeStyle(DEFAULT_PEN),
      ),
    );
    expect(JSON.stringify(strokes).length).toBeGreaterThan(ANDROID_READ_LIMIT_BYTES);

    await expectRoundTrip(buildState({ drawings: [buildDrawing('S', strokes)] }));
  });

  test('more drawings than one chunk holds', async () => {
    await expectRoundTrip(
      buildState({ drawings: createTitles(450).map((id) => buildDrawing(id)) }),
    );
  });
});

test('reads no strokes at launch', async () => {
  const { storage } = await openRepository(buildState(buildTaskWithDrawing('A')));

  expect(storage.getCalledKeys('getItem')).toEqual([ROOT_KEY]);
});

test('writes only the root for a new task', async () => {
  const { repository, storage, state } = await openRepository(
    buildState({ tasks: thousandTasks.slice(10) }),
  );

  await repository.saveState(createTask(state, { taskId: 'new', title: 'new', now: NOW }));

  expect(storage.getCalledKeys('setItem')).toEqual([ROOT_KEY]);
});

test.each([
  ['completing', markTaskDone],
  ['deleting', deleteTask],
])(
  '%s an old task writes one chunk, then the root, then removes the replaced chunk',
  async (_action, reducer) => {
    const { repository, storage, state } = await openRepository(
      buildState({ tasks: thousandTasks }),
    );
    const [replacedKey] = storage.getCalledKeys('getItem').filter((key) => key !== ROOT_KEY);
    storage.calls = [];

    await repository.saveState(reducer(state, { taskId: 'Task 1', now: NOW }));

    expect(storage.calls).toEqual([
      { method: 'setItem', key: expect.stringContaining(CHUNK_KEY_PREFIX) },
      { method: 'setItem', key: ROOT_KEY },
      { method: 'removeItem', key: replacedKey },
    ]);
  },
);

test('fills each stroke chunk when a save follows every stroke', async () => {
  const { repository, storage, state } = await openRepository(buildState());
  const strokes = buildStrokes(45);

  for (const count of range(1, 46)) {
    await repository.saveState({
      ...state,
      drawings: [buildDrawing('S', strokes.slice(0, count))],
    });
  }

  const chunkLengths = storage
    .getValuesWithPrefix(CHUNK_KEY_PREFIX)
    .map((json) => JSON.parse(json).length);
  expect(chunkLengths).toEqual([20, 20, 5]);
});

test('keeps the strokes of a deleted task until its Undo has expired', async () => {
  const { repository, storage, state } = await openRepository(
    buildState(buildTaskWithDrawing('A')),
  );
  const undoableState = deleteTask(state, { taskId: 'A', now: NOW });

  await repository.saveState(undoableState);
  expect(storage.getValuesWithPrefix(CHUNK_KEY_PREFIX)).toHaveLength(1);

  await repository.saveState(discardUndoableDeletions(undoableState));
  expect(storage.getValuesWithPrefix(CHUNK_KEY_PREFIX)).toHaveLength(0);
});

test('never removes a key that the root did not list', async () => {
  const { repository, storage } = await openRepository(buildState({ tasks: thousandTasks }));
  storage.values.set(`${CHUNK_KEY_PREFIX}unlisted`, '[]');

  await repository.saveState(buildState());

  expect([...storage.values.keys()]).toEqual([ROOT_KEY, `${CHUNK_KEY_PREFIX}unlisted`]);
});

test('removes the new chunks of a save that failed before its root write', async () => {
  const { repository, storage, state } = await openRepository(buildState());
  storage.shouldFail = ({ method }) => method === 'setItem' && storage.values.size === 3;

  await expect(repository.saveState({ ...state, tasks: thousandTasks })).rejects.toThrow();

  expect([...storage.values.keys()]).toEqual([ROOT_KEY]);
});
