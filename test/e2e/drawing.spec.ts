import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/shared/utils/geometry';

import { getButton, getCenter, openApp, submitQuickAdd, test } from './previewApp';

const PORTRAIT = { width: 800, height: 1200 };
const LANDSCAPE = { width: 1200, height: 800 };

async function beginLine(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
}

async function drawLine(page: Page, from: Point, to: Point) {
  await beginLine(page, from, to);
  await page.mouse.up();
}

/** Returns the left, top, right and bottom of each path, rounded to whole points. */
function getPathBounds(paths: Locator) {
  return paths.evaluateAll((elements: SVGPathElement[]) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBBox();
      return [x, y, x + width, y + height].map(Math.round);
    }),
  );
}

test.use({ viewport: PORTRAIT });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await submitQuickAdd(page, ':10 sketch');
  await page.getByLabel('Drawing canvas').waitFor();
});

test('after three strokes, a rotation and Undo, two scaled strokes remain', async ({ page }) => {
  const endTime = await page.getByText(/^Ends /).innerText();
  await drawLine(page, { x: 100, y: 150 }, { x: 300, y: 300 });
  await drawLine(page, { x: 400, y: 900 }, { x: 700, y: 600 });
  await drawLine(page, { x: 50, y: 500 }, { x: 60, y: 700 });

  await page.setViewportSize(LANDSCAPE);
  await getButton(page, 'Undo stroke').click();

  await expect
    .poll(() => getPathBounds(page.getByTestId('stroke')))
    .toEqual([
      [150, 100, 450, 200],
      [600, 400, 1050, 600],
    ]);
  await expect(page.getByText(endTime)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^09:/);
});

test('a stroke is visible from its first point while it is drawn', async ({ page }) => {
  await beginLine(page, { x: 100, y: 150 }, { x: 300, y: 300 });

  await expect
    .poll(() => getPathBounds(page.getByTestId('active-stroke')))
    .toEqual([[100, 150, 300, 300]]);
});

test('a committed stroke leaves the active layer', async ({ page }) => {
  await drawLine(page, { x: 100, y: 150 }, { x: 300, y: 300 });
  await expect(page.getByTestId('stroke')).toHaveCount(1);

  await expect(page.getByTestId('active-stroke')).toHaveAttribute('d', 'M0 0');
});

test('a stroke can start on the digits', async ({ page }) => {
  await drawLine(page, await getCenter(page.getByRole('timer')), { x: 100, y: 150 });

  await expect(page.getByTestId('stroke')).toHaveCount(1);
});

test('pressing a control draws nothing', async ({ page }) => {
  await getButton(page, 'Pause').click();

  await expect(getButton(page, 'Resume')).toBeVisible();
  await expect(page.getByTestId('stroke')).toHaveCount(0);
});

test('a drawing survives a reload', async ({ page }) => {
  await drawLine(page, { x: 100, y: 150 }, { x: 300, y: 300 });
  await expect(page.getByTestId('stroke')).toHaveCount(1);

  await page.reload();

  await expect
    .poll(() => getPathBounds(page.getByTestId('stroke')))
    .toEqual([[100, 150, 300, 300]]);
});
