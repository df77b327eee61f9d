import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { RootState } from '@/shared/model/rootState';
import type { TaskStatus } from '@/shared/model/task';
import { createStateRepository } from '@/shared/storage/stateRepository';
import { createFakeServices } from '@/test/fakes/fakeServices';

export const PHONE = { width: 390, height: 844 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };

/** Fails any test during which the page throws, or logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Returns the keys and values that saving `state` writes. */
export async function serializeState(state: RootState) {
  const services = createFakeServices();
  await createStateRepository(services).saveState(state);
  return [...services.storage.values];
}

export async function openApp(page: Page, storedState?: RootState) {
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    storedState ? await serializeState(storedState) : [],
  );
  await page.goto('/');
  await page.getByLabel('New task').waitFor();
}

export async function submitQuickAdd(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'New task' }).last().fill(text);
  await page.keyboard.press('Enter');
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTitles(page: Page, status: TaskStatus) {
  return page.getByTestId(`${status}-row`).getByTestId('task-title');
}

export function getRow(page: Page, title: string) {
  return page
    .getByTestId(/^(todo|done)-row$/)
    .filter({ has: page.getByText(title, { exact: true }) });
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
