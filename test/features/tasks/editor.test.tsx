import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { launchApp, readSavedState, runAndSettle } from '@/test/support/app';
import { getCountdown, getDialogTitles, getTitles, getToastMessage } from '@/test/support/queries';
import { buildTodoTasks } from '@/test/support/stateFactories';
import {
  cancelDialog,
  confirmDialog,
  openEditor,
  pressButton,
  typeText,
} from '@/test/support/userActions';

const tasks = buildTodoTasks('read');

beforeEach(async () => {
  await launchApp({ tasks });
  await openEditor('read');
});

describe('Save', () => {
  test('stores the title, note and duration', async () => {
    await typeText('Title', '  read\nchapter 4 ');
    await typeText('Note', 'pages\n10–20');
    await typeText('Duration in minutes', ' ４５');

    await pressButton('Save');

    expect((await readSavedState()).tasks).toMatchObject([
      { title: 'read chapter 4', note: 'pages\n10–20', defaultMinutes: 45 },
    ]);
  });

  test('returns to the list, which shows the change', async () => {
    await typeText('Title', 'write');

    await pressButton('Save');

    expect(getTitles('todo')).toEqual(['write']);
  });

  test('repeats an error in a toast, because its field may be out of view', async () => {
    await typeText('Title', '');

    await pressButton('Save');

    expect(getToastMessage()).toBe('Not saved. Enter a title.');
  });

  test.each([
    ['Title', 'Enter a title', '  '],
    ['Title', 'Titles can have up to 200 characters', 'x'.repeat(201)],
    ['Note', 'Notes can have up to 1000 characters', 'x'.repeat(1001)],
    ['Duration in minutes', 'Minutes must be 1–999', '0'],
    ['Duration in minutes', 'Minutes must be 1–999', '1000'],
    ['Duration in minutes', 'Minutes must be 1–999', '2.5'],
  ])('rejects the %s with %j (case %#)', async (label, message, text) => {
    await typeText(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect((await readSavedState()).tasks).toEqual(tasks);
  });
});

test('the stepper changes the duration by one minute', async () => {
  await pressButton('Increase Duration');

  expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('26');
});

test('the character counter appears only near the limit', async () => {
  await typeText('Title', 'x'.repeat(159));
  expect(screen.queryByText('159/200')).toBeNull();

  await typeText('Title', 'x'.repeat(160));
  expect(screen.getByText('160/200')).toBeOnTheScreen();
});

test('the form ends above the keyboard', async () => {
  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 200 } }),
  );

  expect(screen.getByTestId('form-scroll-view').props).toMatchObject(
    Platform.OS === 'ios'
      ? { automaticallyAdjustKeyboardInsets: true }
      : { style: { marginBottom: 200 } },
  );
});

describe('Start timer', () => {
  test('saves the edits first', async () => {
    await typeText('Duration in minutes', '40');

    await pressButton('Start timer');

    expect(getCountdown()).toBe('40:00');
    expect((await readSavedState()).tasks).toMatchObject([{ defaultMinutes: 40 }]);
  });

  test('replaces the editor, so that Go back returns Home', async () => {
    await pressButton('Start timer');

    await pressButton('Go back');

    expect(getTitles('todo')).toEqual(['read']);
  });
});

describe('closing', () => {
  test('does not ask when nothing was edited', async () => {
    await pressButton('Close');

    expect(screen.queryByTestId('task-editor')).toBeNull();
  });

  test.each([
    ['the Close button', () => pressButton('Close')],
    ['the system’s back action', () => runAndSettle(() => router.back())],
  ])('with %s asks before discarding edits', async (_method, closeEditor) => {
    await typeText('Note', 'draft');

    await closeEditor();

    expect(getDialogTitles()).toEqual(['Discard changes?']);
  });

  test('keeps the edits when the question is cancelled', async () => {
    await typeText('Note', 'draft');
    await pressButton('Close');

    await cancelDialog();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('draft');
  });

  test('discards the edits when the question is confirmed', async () => {
    await typeText('Title', 'draft');
    await pressButton('Close');

    await confirmDialog();

    expect(getTitles('todo')).toEqual(['read']);
  });
});

describe('Delete', () => {
  test('deletes the task and closes after one confirmation, even with edits', async () => {
    await typeText('Note', 'draft');
    await pressButton('Delete');

    await confirmDialog();

    expect(screen.getByText('No tasks yet — type one above or shake to add')).toBeOnTheScreen();
  });

  test('keeps the task when it is cancelled', async () => {
    await pressButton('Delete');

    await cancelDialog();

    expect((await readSavedState()).tasks).toEqual(tasks);
  });
});
