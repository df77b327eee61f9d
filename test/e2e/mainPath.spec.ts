import { expect } from '@playwright/test';

import { getButton, getRow, getTitles, openApp, PHONE, submitQuickAdd, test } from './previewApp';

test.use({ viewport: PHONE });

test('":1 tea" counts down, sounds, credits a minute and survives a reload', async ({ page }) => {
  const playedSources: string[] = [];
  await page.exposeFunction('recordPlayback', (source: string) => playedSources.push(source));
  await page.addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => recordPlayback(this.src));
    };
  }`);
  await page.clock.install();
  await openApp(page);

  await submitQuickAdd(page, ':1 tea');
  await expect(page.getByRole('timer')).toHaveText(/00:5\d/);
  await page.clock.fastForward('01:00');
  await expect(page.getByText('1 min focused on tea')).toBeVisible();
  await expect.poll(() => playedSources).toEqual([expect.stringMatching(/bell.*\.wav$/)]);

  await page.reload();
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'tea')).toContainText('1 min focused');
});

test('the field keeps focus, so tasks can be typed one after another', async ({ page }) => {
  await openApp(page);

  await submitQuickAdd(page, 'first');
  await page.keyboard.type('second\n');

  await expect(getTitles(page, 'todo')).toHaveText(['second', 'first']);
});

test('a task survives a reload that comes before the debounced save', async ({ page }) => {
  await openApp(page);
  await submitQuickAdd(page, 'write report');

  await page.reload();

  await expect(getTitles(page, 'todo')).toHaveText(['write report']);
});

test('a double click on a checkbox completes one task', async ({ page }) => {
  await openApp(page);
  await submitQuickAdd(page, 'first');
  await submitQuickAdd(page, 'second');
  // The page's clock is paused so that a slow machine cannot separate the two clicks.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.getByLabel('Mark second done').dblclick();

  await expect(getTitles(page, 'done')).toHaveText(['second']);
});

test('a shake opens the sheet with its field focused', async ({ page }) => {
  await openApp(page);

  await expect(async () => {
    await page.keyboard.press('F2');
    await expect(page.getByTestId('add-task-sheet').getByLabel('New task')).toBeFocused({
      timeout: 1000,
    });
  }).toPass();
});

test('no screen requests anything but the app’s own files', async ({ page, baseURL }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await openApp(page);

  await submitQuickAdd(page, ':5 read');
  for (const name of ['Go back', 'Statistics', 'Go back', 'Settings', 'Go back']) {
    await getButton(page, name).click();
  }

  const ownFilePattern = new RegExp(`^${baseURL}/($|_expo/|assets/|favicon)`);
  expect(urls.filter((url) => !ownFilePattern.test(url))).toEqual([]);
});

test('the System theme follows the system while the app is open', async ({ page }) => {
  await openApp(page);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByTestId('home-screen')).toHaveCSS('background-color', 'rgb(9, 9, 11)');
});
