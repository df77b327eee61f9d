import {
  PHONE_PORTRAIT,
  advanceTime,
  device,
  launchApp,
  quitApp,
  setWindowSize,
  TABLET_LANDSCAPE,
} from '@/test/support/app';
import { drawLine, sendTouch } from '@/test/support/drawingGestures';
import { liftColumnRow, moveColumnRow } from '@/test/support/listGestures';
import { getTitles } from '@/test/support/queries';
import { recordRenders } from '@/test/support/renderCounter';
import {
  buildDoneTask,
  buildRunningState,
  buildStrokes,
  buildTodoTasks,
  createTitles,
} from '@/test/support/stateFactories';
import { openEditor, pressButton, typeText } from '@/test/support/userActions';

const countName = (names: string[], name: string) => names.filter((item) => item === name).length;

async function openTimerWithStrokes(strokeCount: number) {
  await launchApp(buildRunningState(buildStrokes(strokeCount)));
  await pressButton('Open timer');
  await advanceTime({ seconds: 1 });
}

describe('on Timer', () => {
  test('a tick renders the countdown but no task row and no stroke', async () => {
    await openTimerWithStrokes(3);

    const renders = await recordRenders(() => advanceTime({ seconds: 1 }));

    expect(renders).toContain('Countdown');
    expect(renders.filter((name) => /Task|Stroke/.test(name))).toEqual([]);
  });

  test('ticks write nothing', async () => {
    await openTimerWithStrokes(3);
    device.storage.calls = [];

    await advanceTime({ seconds: 10 });

    expect(device.storage.calls).toEqual([]);
  });

  test('a pointer move renders nothing', async () => {
    await openTimerWithStrokes(3);
    await sendTouch('Down', [10, 10]);

    expect(await recordRenders(() => sendTouch('Move', [50, 50]))).toEqual([]);
  });

  test.each([499, 500])(
    'a stroke added to %i others builds only its own path',
    async (strokeCount) => {
      await openTimerWithStrokes(strokeCount);

      expect(countName(await recordRenders(drawLine), 'StrokePath')).toBe(1);
    },
  );
});

describe.each([
  ['the stacked layout', PHONE_PORTRAIT],
  ['two columns', TABLET_LANDSCAPE],
])('in %s', (_layout, windowSize) => {
  beforeEach(() => setWindowSize(windowSize));

  test('editing one task renders one row', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B', 'C') });
    await openEditor('B');
    await typeText('Title', 'renamed');

    expect(countName(await recordRenders(() => pressButton('Save')), 'TaskItem')).toBe(1);
  });

  test('typing a new task renders no row', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B', 'C') });

    expect(countName(await recordRenders(() => typeText('New task', 'x')), 'TaskItem')).toBe(0);
  });

  test('10,000 tasks mount no more rows than 1,000', async () => {
    async function countMountedRows(taskCount: number) {
      const titles = createTitles(taskCount);
      const todoTasks = buildTodoTasks(...titles.splice(0, taskCount / 20));
      await launchApp({ tasks: [...todoTasks, ...titles.map((title) => buildDoneTask(title))] });
      await advanceTime({ seconds: 1 });
      const rowCount = getTitles('todo').length + getTitles('done').length;
      await quitApp();
      return rowCount;
    }

    expect(await countMountedRows(10_000)).toBe(await countMountedRows(1000));
  });
});

test('a pointer move during a drag renders nothing', async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await launchApp({ tasks: buildTodoTasks('A', 'B', 'C') });
  await liftColumnRow('todo', 0);

  expect(await recordRenders(() => moveColumnRow('todo', 2))).toEqual([]);
});
