import { createFakeServices } from '@/test/fakes/fakeServices';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import version1Values from '@/test/fixtures/schemaVersion1.json';
import { loadStoredState } from '@/test/support/storedState';

// A fixture stands for data on users' devices. Never edit one: migrate it, and add another.

/** Returns the fixture's records under `keys`, read without any of the app's code. */
function readChunks(keys: string[]) {
  return keys.flatMap((key) => Reflect.get(version1Values, key));
}

test('data stored at schemaVersion 1 loads without loss', async () => {
  const storage = new FakeStorage(
    Object.entries(version1Values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const root = version1Values['do-list-timer/root'];

  const state = await loadStoredState({ ...createFakeServices(), storage });

  expect(state).toMatchObject({
    tasks: [...readChunks(root.chunkKeys.tasks), ...root.tasks],
    sessions: [...readChunks(root.chunkKeys.sessions), ...root.sessions],
    drawings: [...readChunks(root.chunkKeys.drawings), ...root.drawings].map(
      ({ strokeChunkKeys, ...fields }) => ({
        ...fields,
        strokes: readChunks(strokeChunkKeys),
      }),
    ),
    settings: root.settings,
    currentSessionId: 'session-4',
    hasRequestedNotificationPermission: true,
  });
  expect(state.drawings.map(({ strokes }) => strokes?.length)).toEqual([21, 1]);
});
