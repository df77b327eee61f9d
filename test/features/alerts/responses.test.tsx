import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, quitApp, readSavedState, setAppStatus } from '@/test/support/app';
import { drawLine, getStrokePaths } from '@/test/support/drawingGestures';
import { swipeRow } from '@/test/support/listGestures';
import { getCountdown, getTitles, getToastMessage } from '@/test/support/queries';
import {
  openEditor,
  pressButton,
  submitQuickAdd,
  tapNotification,
  typeText,
} from '@/test/support/userActions';

beforeEach(async () => {
  await launchApp({ settings: { reminderDelayMinutes: 1 } });
  await submitQuickAdd(':1 tea');
  await drawLine();
  await pressButton('Go back');
});

describe.each([
  ['from a cold start', quitApp, () => launchApp()],
  ['from the background', () => setAppStatus('background'), () => setAppStatus('active')],
])('%s', (_origin, leaveApp, returnToApp) => {
  beforeEach(async () => {
    await leaveApp();
    await advanceTime({ minutes: 2 });
  });

  test('tapping the end alert opens the timer', async () => {
    await tapNotification('focusEnd');
    await returnToApp();

    expect(screen.getByTestId('completion-banner')).toBeOnTheScreen();
  });

  test('tapping the reminder opens the task', async () => {
    await tapNotification('reminder');
    await returnToApp();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('tea');
  });

  test.each(['focusEnd', 'reminder'] as const)(
    '"Mark done" on %s completes and credits the task',
    async (kind) => {
      await tapNotification(kind, 'markDone');
      await returnToApp();

      expect(getTitles('done')).toEqual(['tea']);
      expect((await readSavedState()).tasks).toMatchObject([{ focusedSeconds: 60 }]);
    },
  );

  test('"+5 min" opens a new session with the drawing', async () => {
    await tapNotification('focusEnd', 'extend');
    await returnToApp();

    expect(getCountdown()).toBe('05:00');
    expect(getStrokePaths()).toHaveLength(1);
  });
});

describe.each(['markDone', 'extend'] as const)('the %s action', (action) => {
  beforeEach(async () => {
    await quitApp();
    await advanceTime({ minutes: 2 });
    await launchApp();
    await pressButton('Back');
  });

  test.each([
    ['it has already been delivered', () => tapNotification('focusEnd', action)],
    ['the task has been deleted', () => swipeRow('tea')],
    ['the task is being timed again', () => pressButton('Start timer for tea')],
  ])('changes nothing when %s', async (_condition, enterCondition) => {
    await enterCondition();
    const stateBefore = await readSavedState();

    await tapNotification('focusEnd', action);

    expect(await readSavedState()).toEqual(stateBefore);
  });

  test('says that a deleted task is gone', async () => {
    await swipeRow('tea');
    await advanceTime({ seconds: 5 });

    await tapNotification('focusEnd', action);

    expect(getToastMessage()).toBe('That task has been deleted');
  });

  test('leaves the timer of another task running', async () => {
    await submitQuickAdd(':10 write');

    await tapNotification('focusEnd', action);
    await advanceTime({ seconds: 1 });

    expect(getCountdown()).toBe('09:59');
  });
});

describe('while another screen is open', () => {
  async function tapFromBackground(kind: 'focusEnd' | 'reminder') {
    await setAppStatus('background');
    await advanceTime({ minutes: 2 });
    await tapNotification(kind);
    await setAppStatus('active');
  }

  test('the end alert replaces both the drawing viewer and the editor with Timer', async () => {
    await openEditor('tea');
    await pressButton(/^Open drawing/);

    await tapFromBackground('focusEnd');
    await pressButton('Go back');

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });

  test('the reminder keeps the unsaved edits of another task', async () => {
    await submitQuickAdd('other');
    await openEditor('other');
    await typeText('Note', 'draft');

    await tapFromBackground('reminder');
    await pressButton('Close');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('draft');
  });
});
