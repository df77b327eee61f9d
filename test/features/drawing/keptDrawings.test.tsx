import { screen, within } from '@testing-library/react-native';

import { advanceTime, launchApp, readSavedState } from '@/test/support/app';
import { drawLine, getStrokePaths } from '@/test/support/drawingGestures';
import { getButton, getRow } from '@/test/support/queries';
import { buildTaskWithDrawing } from '@/test/support/stateFactories';
import {
  cancelDialog,
  confirmDialog,
  finishTimer,
  openEditor,
  pressButton,
  stopTimer,
  submitQuickAdd,
} from '@/test/support/userActions';

const records = buildTaskWithDrawing('sketch');
const THUMBNAIL_NAME = 'Open drawing from Today 11:20';

test('only the row of a task with a drawing has the icon', async () => {
  await launchApp(records);

  await submitQuickAdd('plain');

  expect(within(getRow('sketch')).getByLabelText('Has a drawing')).toBeOnTheScreen();
  expect(within(getRow('plain')).queryByLabelText('Has a drawing')).toBeNull();
});

test('the editor shows a thumbnail of each drawing, newest first', async () => {
  await launchApp(records);
  await pressButton('Start timer for sketch');
  await drawLine();
  await stopTimer();

  await openEditor('sketch');

  const thumbnails = screen.getAllByRole('button', { name: /^Open drawing/ });
  expect(thumbnails.map((thumbnail) => within(thumbnail).getAllByTestId('stroke').length)).toEqual([
    1, 2,
  ]);
});

describe('the viewer', () => {
  beforeEach(async () => {
    await launchApp(records);
    await openEditor('sketch');
    await pressButton(THUMBNAIL_NAME);
  });

  test('shows the drawing in its own aspect ratio', () => {
    expect(screen.getByTestId('stroke-layer').props).toMatchObject({ width: 400, height: 200 });
  });

  test('deletes only the drawing after a confirmation, and returns to the editor', async () => {
    await pressButton('Delete drawing');

    await confirmDialog();

    expect(screen.getByTestId('task-editor')).toBeOnTheScreen();
    expect(await readSavedState()).toMatchObject({ ...records, drawings: [] });
  });

  test('keeps the drawing when the deletion is cancelled', async () => {
    await pressButton('Delete drawing');

    await cancelDialog();
    await pressButton('Close');

    expect(getButton(THUMBNAIL_NAME)).toBeOnTheScreen();
  });
});

describe('with "Keep drawing after session" off', () => {
  beforeEach(() => launchApp({ ...records, settings: { keepDrawing: false } }));

  test.each([
    ['Stop', stopTimer],
    ['Done', () => pressButton('Done')],
  ])('%s deletes the drawing of that session only', async (_control, endSession) => {
    await submitQuickAdd(':1 sketch');
    await drawLine();

    await endSession();

    expect((await readSavedState()).drawings).toEqual(records.drawings);
  });

  test('the drawing stays until the banner closes', async () => {
    await submitQuickAdd(':1 sketch');
    await drawLine();
    await advanceTime({ minutes: 1 });
    await advanceTime({ seconds: 1 });
    expect(getStrokePaths()).toHaveLength(1);

    await pressButton('Back');

    expect((await readSavedState()).drawings).toEqual(records.drawings);
  });

  test('+5 min moves the drawing to the new session', async () => {
    await finishTimer('sketch');
    await drawLine();

    await pressButton('+5 min');

    const { drawings, currentSessionId } = await readSavedState();
    expect(drawings).toMatchObject([
      ...records.drawings,
      { sessionId: currentSessionId, strokes: [{ color: 'blue' }] },
    ]);
  });
});
