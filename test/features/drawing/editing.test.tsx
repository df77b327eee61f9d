import { screen } from '@testing-library/react-native';

import { advanceTime, device, launchApp, readSavedState, relaunchApp } from '@/test/support/app';
import { drawLine, getStrokePaths } from '@/test/support/drawingGestures';
import { getButton, getToastMessage } from '@/test/support/queries';
import { buildRunningState, buildStrokes } from '@/test/support/stateFactories';
import { pressButton } from '@/test/support/userActions';

async function openTimerWithStrokes(strokeCount: number) {
  await launchApp(buildRunningState(buildStrokes(strokeCount)));
  await pressButton('Open timer');
}

test('Undo removes strokes from an earlier launch one at a time', async () => {
  await openTimerWithStrokes(3);
  const [firstPath] = getStrokePaths();

  await pressButton('Undo stroke');
  await pressButton('Undo stroke');

  expect(getStrokePaths()).toEqual([firstPath]);
});

test('Redo restores the undone stroke', async () => {
  await openTimerWithStrokes(2);
  const paths = getStrokePaths();
  await pressButton('Undo stroke');

  await pressButton('Redo stroke');

  expect(getStrokePaths()).toEqual(paths);
});

test('a new stroke ends Redo', async () => {
  await openTimerWithStrokes(2);
  await pressButton('Undo stroke');

  await drawLine();

  expect(getButton('Redo stroke')).toBeDisabled();
});

test('Clear removes the drawing', async () => {
  await openTimerWithStrokes(2);

  await pressButton('Clear drawing');

  expect((await readSavedState()).drawings).toEqual([]);
});

test('Undo restores a drawing after Clear was saved', async () => {
  await openTimerWithStrokes(2);
  await pressButton('Clear drawing');
  await advanceTime({ seconds: 1 });

  await pressButton('Undo stroke');

  expect((await readSavedState()).drawings).toMatchObject([{ strokes: buildStrokes(2) }]);
});

test('Undo restores a cleared drawing after Timer was left and reopened', async () => {
  await openTimerWithStrokes(2);
  await pressButton('Clear drawing');
  await pressButton('Go back');
  await pressButton('Open timer');

  await pressButton('Undo stroke');

  expect(getStrokePaths()).toHaveLength(2);
});

test('erasing a blank canvas keeps no drawing', async () => {
  await openTimerWithStrokes(1);
  await pressButton('Clear drawing');
  await pressButton('Eraser');

  await drawLine();

  expect((await readSavedState()).drawings).toEqual([]);
});

test.each([
  ['leaving the screen', () => pressButton('Go back')],
  ['a relaunch', relaunchApp],
])('strokes survive %s', async (_event, leaveTimer) => {
  await openTimerWithStrokes(1);
  await drawLine();
  const paths = getStrokePaths();

  await leaveTimer();
  await pressButton('Open timer');

  expect(paths).toHaveLength(2);
  expect(getStrokePaths()).toEqual(paths);
});

describe('stroke 501', () => {
  beforeEach(async () => {
    await openTimerWithStrokes(500);
    await drawLine();
  });

  test('replaces the oldest', async () => {
    expect((await readSavedState()).drawings[0]?.strokes).toMatchObject([
      ...buildStrokes(500).slice(1),
      { color: 'blue' },
    ]);
  });

  test('shows a toast that later strokes do not repeat', async () => {
    await drawLine();

    expect(device.toastPresenter.shownMessages).toEqual([
      'A drawing holds 500 strokes. New ones now replace the oldest.',
    ]);
  });
});

describe('stored strokes', () => {
  beforeEach(() => launchApp(buildRunningState(buildStrokes(2))));

  test('are loaded before the canvas takes input', async () => {
    device.storage.latencyMilliseconds = 100;

    await pressButton('Open timer');
    expect(screen.queryByLabelText('Drawing canvas')).toBeNull();

    await advanceTime({ milliseconds: 100 });
    expect(screen.getByLabelText('Drawing canvas')).toBeOnTheScreen();
  });

  test('that cannot be read are reported, and stay stored', async () => {
    device.storage.shouldFail = ({ method }) => method === 'getItem';

    await pressButton('Open timer');
    await pressButton('+1 min');

    expect(getToastMessage()).toBe('Saved data could not be read');
    expect((await readSavedState()).drawings).toMatchObject([{ strokes: buildStrokes(2) }]);
  });
});
