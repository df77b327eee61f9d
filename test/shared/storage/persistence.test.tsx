import { screen } from '@testing-library/react-native';

import { BACKUP_KEY_PREFIX, CHUNK_KEY_PREFIX, ROOT_KEY } from '@/shared/storage/storageFormat';
import {
  advanceTime,
  device,
  launchApp,
  readSavedState,
  relaunchApp,
  setAppStatus,
  storeState,
} from '@/test/support/app';
import { getTitles, getToastMessage } from '@/test/support/queries';
import { buildTodoTasks, createTitles } from '@/test/support/stateFactories';
import { loadStoredState } from '@/test/support/storedState';
import {
  cancelDialog,
  confirmDialog,
  pressButton,
  submitQuickAdd,
} from '@/test/support/userActions';

const READ_FAILURE_MESSAGE = 'Saved data could not be read';

const getWrittenKeys = () => device.storage.getCalledKeys('setItem');
const getBackups = () => device.storage.getValuesWithPrefix(BACKUP_KEY_PREFIX);
const getStoredTitles = async () => (await loadStoredState(device)).tasks.map(({ title }) => title);

describe('saving', () => {
  beforeEach(() => launchApp());

  test('waits 300 ms after a change', async () => {
    await submitQuickAdd('A');

    await advanceTime({ milliseconds: 299 });
    expect(await getStoredTitles()).toEqual([]);

    await advanceTime({ milliseconds: 1 });
    expect(await getStoredTitles()).toEqual(['A']);
  });

  test.each(['inactive', 'background'] as const)(
    'happens at once when the app becomes %s',
    async (status) => {
      await submitQuickAdd('A');

      await setAppStatus(status);

      expect(await getStoredTitles()).toEqual(['A']);
    },
  );

  test('happens every 2 s while changes never pause', async () => {
    for (const title of createTitles(16)) {
      await submitQuickAdd(title);
      await advanceTime({ milliseconds: 250 });
    }

    expect(getWrittenKeys()).toEqual([ROOT_KEY, ROOT_KEY]);
  });

  test('does not start while an earlier save is in progress', async () => {
    device.storage.latencyMilliseconds = 1000;
    await submitQuickAdd('A');
    await advanceTime({ milliseconds: 400 });

    await submitQuickAdd('B');
    await advanceTime({ milliseconds: 400 });
    expect(getWrittenKeys()).toHaveLength(1);

    await advanceTime({ seconds: 2 });
    expect(await getStoredTitles()).toEqual(['A', 'B']);
  });
});

test('the splash screen stays and nothing is written until loading finishes', async () => {
  await storeState({ tasks: buildTodoTasks('A') });
  device.storage.latencyMilliseconds = 5000;

  await launchApp();
  await setAppStatus('background');
  await advanceTime({ seconds: 4 });

  expect(device.appearanceController.backgroundAtSplashEnd).toBeUndefined();
  expect(getWrittenKeys()).toEqual([]);
});

describe.each([
  ['fails to parse', '{"schemaVersion":1,"tasks":['],
  ['has a newer schemaVersion', '{"schemaVersion":2,"tasks":[]}'],
])('a root that %s', (_fault, rootJson) => {
  beforeEach(() => {
    device.storage.values.set(ROOT_KEY, rootJson);
  });

  test('loads the defaults with a toast', async () => {
    await launchApp();

    expect(screen.getByText('Completed tasks appear here')).toBeOnTheScreen();
    expect(getToastMessage()).toBe(READ_FAILURE_MESSAGE);
  });

  test('is backed up beside earlier backups and chunks', async () => {
    device.storage.values.set(`${BACKUP_KEY_PREFIX}earlier`, 'earlier backup');
    device.storage.values.set(`${CHUNK_KEY_PREFIX}earlier`, 'earlier chunk');

    await launchApp();

    expect(getBackups()).toEqual(['earlier backup', rootJson]);
    expect(device.storage.getValuesWithPrefix(CHUNK_KEY_PREFIX)).toEqual(['earlier chunk']);
  });

  test('is not replaced while its backup cannot be written', async () => {
    device.storage.shouldFail = ({ key }) => key.startsWith(BACKUP_KEY_PREFIX);
    await launchApp();

    await submitQuickAdd('A');
    await setAppStatus('background');

    expect(device.storage.values.get(ROOT_KEY)).toBe(rootJson);
  });
});

describe.each([
  ['record', '"title":"B"', '"title":7', { tasks: [{ title: 'A' }], settings: { volume: 0.3 } }],
  [
    'setting',
    '"volume":0.3',
    '"volume":9',
    { tasks: [{}, {}], settings: { volume: 0.8, theme: 'dark' } },
  ],
])('one invalid %s', (_part, validText, invalidText, expectedState) => {
  let rootJson: string;

  beforeEach(async () => {
    await storeState({ tasks: buildTodoTasks('A', 'B'), settings: { volume: 0.3, theme: 'dark' } });
    rootJson = device.storage.values.get(ROOT_KEY)!.replace(validText, invalidText);
    device.storage.values.set(ROOT_KEY, rootJson);
    await launchApp();
  });

  test('leaves everything else loaded', async () => {
    expect(await readSavedState()).toMatchObject(expectedState);
  });

  test('is reported and backed up', () => {
    expect(getToastMessage()).toBe(READ_FAILURE_MESSAGE);
    expect(getBackups()).toEqual([rootJson]);
  });
});

describe('when getItem rejects at launch', () => {
  beforeEach(async () => {
    await storeState({ tasks: buildTodoTasks('old') });
    device.storage.shouldFail = ({ method }) => method === 'getItem';
    await launchApp();
    device.storage.shouldFail = () => false;
    await submitQuickAdd('new');
  });

  test('Home says that changes are not being saved', () => {
    expect(getToastMessage()).toBe(READ_FAILURE_MESSAGE);
    expect(screen.getByText('Changes are not being saved')).toBeOnTheScreen();
  });

  test('the next launch still has the stored data', async () => {
    await relaunchApp();

    expect(getTitles('todo')).toEqual(['old']);
  });

  test('"Start over" saves the current state after a confirmation', async () => {
    await pressButton('Start over');

    await confirmDialog();

    expect(await getStoredTitles()).toEqual(['new']);
    expect(screen.queryByText('Changes are not being saved')).toBeNull();
  });

  test('"Start over" writes nothing when it is cancelled', async () => {
    await pressButton('Start over');

    await cancelDialog();
    await advanceTime({ seconds: 3 });

    expect(getWrittenKeys()).toEqual([]);
  });
});

describe('when writes fail', () => {
  beforeEach(async () => {
    await launchApp();
    device.storage.shouldFail = () => true;
    for (const title of ['A', 'B']) {
      await submitQuickAdd(title);
      await advanceTime({ seconds: 1 });
    }
    device.storage.shouldFail = () => false;
  });

  test('one toast says so', () => {
    expect(device.toastPresenter.shownMessages).toEqual([
      'Changes are not saved yet. Check that the device has free space.',
    ]);
  });

  test('the next change saves everything', async () => {
    await submitQuickAdd('C');
    await advanceTime({ seconds: 1 });

    expect(await getStoredTitles()).toEqual(['A', 'B', 'C']);
  });

  test('going to the background saves everything', async () => {
    await setAppStatus('background');

    expect(await getStoredTitles()).toEqual(['A', 'B']);
  });
});
