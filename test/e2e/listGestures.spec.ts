import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/shared/utils/geometry';
import {
  buildDoneTask,
  buildState,
  buildTodoTasks,
  createTitles,
} from '@/test/support/stateFactories';

import {
  getButton,
  getCenter,
  getRow,
  getTitles,
  openApp,
  PHONE,
  submitQuickAdd,
  TABLET_LANDSCAPE,
  test,
} from './previewApp';

const ROW_HEIGHT = 64;

async function pressRow(page: Page, title: string) {
  const center = await getCenter(getRow(page, title));
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}

async function liftRow(page: Page, title: string) {
  const center = await pressRow(page, title);
  await page.getByTestId('dragged-row').waitFor();
  return center;
}

async function movePointer(page: Page, { x, y }: Point) {
  await page.mouse.move(x, y, { steps: 30 });
}

async function dropRow(page: Page) {
  await page.mouse.up();
  await page.getByTestId('dragged-row').waitFor({ state: 'detached' });
}

async function dragRow(page: Page, title: string, target: Locator) {
  const targetCenter = await getCenter(target);
  await liftRow(page, title);
  await movePointer(page, targetCenter);
  await dropRow(page);
}

/** Scrolls To-Do until a row that starts out unmounted is fully visible and at rest. */
async function scrollToRow(page: Page, title: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getRow(page, title)).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await getRow(page, title).hover();
  // react-native-web sends a last scroll event after 100 ms, and each one blurs a focused field.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 300)));
}

for (const [layout, viewport] of Object.entries({
  stacked: PHONE,
  'two columns': TABLET_LANDSCAPE,
})) {
  test.describe(layout, () => {
    test.use({ viewport });

    test.describe('with three tasks', () => {
      test.beforeEach(({ page }) =>
        openApp(page, buildState({ tasks: buildTodoTasks('A', 'B', 'C') })),
      );

      test('a reorder survives a reload', async ({ page }) => {
        await dragRow(page, 'C', getRow(page, 'A'));

        await page.reload();

        await expect(getTitles(page, 'todo')).toHaveText(['C', 'A', 'B']);
      });

      test('a row moves into an empty History and back', async ({ page }) => {
        await dragRow(page, 'A', page.getByText('Completed tasks appear here'));
        await expect(getTitles(page, 'done')).toHaveText(['A']);

        await dragRow(page, 'A', getRow(page, 'C'));
        await expect(getTitles(page, 'todo')).toHaveText(['B', 'A', 'C']);
      });

      test('the lifted row follows the pointer', async ({ page }) => {
        const start = await liftRow(page, 'A');

        await movePointer(page, { x: start.x, y: start.y + 90 });

        const getLag = async () =>
          Math.abs((await getCenter(page.getByTestId('dragged-row'))).y - start.y - 90);
        await expect.poll(getLag).toBeLessThan(8);
      });

      test('a gap opens at the drop index before the release', async ({ page }) => {
        const top = await getCenter(getRow(page, 'A'));
        await liftRow(page, 'C');

        await movePointer(page, top);

        await expect
          .poll(async () => (await getCenter(getRow(page, 'A'))).y)
          .toBeCloseTo(top.y + ROW_HEIGHT, 0);
      });

      test('a row that is lifted and released stays where it was', async ({ page }) => {
        await liftRow(page, 'B');

        await dropRow(page);

        await expect(getTitles(page, 'todo')).toHaveText(['A', 'B', 'C']);
        await expect(page.getByTestId('task-editor')).toBeHidden();
      });

      test('a swipe deletes a row, and Undo restores it', async ({ page }) => {
        const start = await pressRow(page, 'B');
        await page.mouse.move(start.x - 190, start.y, { steps: 12 });
        await page.mouse.up();
        await expect(getTitles(page, 'todo')).toHaveText(['A', 'C']);

        await getButton(page, 'Undo').click();
        await expect(getTitles(page, 'todo')).toHaveText(['A', 'B', 'C']);
      });

      for (const [movement, offset] of Object.entries({
        scroll: { x: 0, y: 150 },
        swipe: { x: -120, y: 0 },
      })) {
        test(`a ${movement} that pauses does not become a drag`, async ({ page }) => {
          // The page's clock is paused so that a slow machine cannot turn the press into a long one.
          await page.clock.pauseAt(Date.now() + 60_000);
          const start = await pressRow(page, 'A');
          await page.clock.runFor(100);

          await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 10 });
          await page.clock.runFor(600);

          await expect(page.getByTestId('dragged-row')).toBeHidden();
        });
      }
    });

    test.describe('with 60 tasks', () => {
      const tasks = [...buildTodoTasks(...createTitles(60)), buildDoneTask('Reopened')];
      test.beforeEach(({ page }) => openApp(page, buildState({ tasks })));

      test('row 60 reaches the top in one gesture', async ({ page }) => {
        await scrollToRow(page, 'Task 60');
        const start = await liftRow(page, 'Task 60');

        await movePointer(page, { x: start.x, y: 120 });
        await expect(getRow(page, 'Task 1')).toBeInViewport({ timeout: 20_000 });
        await expect
          .poll(() => page.getByTestId(/^(stacked|todo)-list$/).evaluate((list) => list.scrollTop))
          .toBe(0);
        await dropRow(page);

        await expect(getTitles(page, 'todo').first()).toHaveText('Task 60');
      });

      test('lifting and releasing a row in a scrolled list moves nothing', async ({ page }) => {
        await scrollToRow(page, 'Task 14');
        const start = await liftRow(page, 'Task 11');

        await dropRow(page);

        expect(await getCenter(getRow(page, 'Task 11'))).toEqual(start);
      });

      test('a drop that changed nothing does not affect the next drag', async ({ page }) => {
        await liftRow(page, 'Task 6');
        await dropRow(page);
        await scrollToRow(page, 'Task 14');

        await dragRow(page, 'Task 11', getRow(page, 'Task 12'));

        await expect(getTitles(page, 'todo')).toContainText(['Task 12', 'Task 11', 'Task 13']);
      });

      test('adding a task scrolls it into view', async ({ page }) => {
        await scrollToRow(page, 'Task 40');

        await submitQuickAdd(page, 'Newest');

        await expect(getRow(page, 'Newest')).toBeInViewport();
      });

      test('a History row drops at its index in a scrolled To-Do', async ({ page }) => {
        await scrollToRow(page, 'Task 60');
        await scrollToRow(page, 'Reopened');

        await dragRow(page, 'Reopened', getRow(page, 'Task 57'));

        await expect(getTitles(page, 'todo')).toContainText(['Task 56', 'Reopened', 'Task 57']);
      });
    });
  });
}

test('a collapsed History accepts a drop', async ({ page }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, buildState({ tasks: [...buildTodoTasks('A', 'B'), buildDoneTask('C')] }));
  await getButton(page, 'History · 1').click();

  await dragRow(page, 'A', getButton(page, 'History · 1'));

  await expect(getButton(page, 'History · 2')).toBeVisible();
});
