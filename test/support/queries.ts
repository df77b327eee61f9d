import { screen, within } from '@testing-library/react-native';

import type { TaskStatus } from '@/shared/model/task';

import { device } from './app';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getCountdown(): string {
  return screen.getByRole('timer').props.children;
}

/** Returns the titles of a list's mounted rows, from top to bottom. */
export function getTitles(status: TaskStatus): string[] {
  return screen
    .queryAllByTestId(`${status}-row`)
    .map((row) => within(row).getByTestId('task-title').props.children);
}

export function getRow(title: string) {
  const row = screen
    .getAllByTestId(/^(todo|done)-row$/)
    .find((candidate) => within(candidate).queryByText(title));
  if (!row) throw new Error(`No row has the title "${title}"`);
  return row;
}

/** Returns the part of a row that opens the editor. */
export function getTaskButton(title: string) {
  return within(getRow(title)).getByHintText('Opens the task for editing');
}

export function getToastMessage() {
  return device.toastPresenter.visibleToast?.message;
}

export function getDialogTitles() {
  return device.dialogPresenter.openDialogs.map(({ title }) => title);
}
