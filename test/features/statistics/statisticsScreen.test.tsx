import { screen } from '@testing-library/react-native';

import { device, launchApp } from '@/test/support/app';
import { getButton } from '@/test/support/queries';
import { buildSession, buildTodoTasks } from '@/test/support/stateFactories';
import { finishTimer, pressButton } from '@/test/support/userActions';

const records = {
  tasks: buildTodoTasks('Report', 'Thesis'),
  sessions: [
    buildSession('Thesis', '2026-12-29T10:00Z', 45),
    buildSession('Report', '2027-01-03T10:00Z', 20),
    buildSession('Thesis', '2027-01-04T10:00Z', 130),
    buildSession('Report', '2027-01-07T10:00Z', 30),
    buildSession('Thesis', '2027-01-08T09:00Z', 95),
    buildSession('Thesis', '2027-01-08T11:00Z', 5, { kind: 'break' }),
  ],
};

async function openStatistics() {
  await launchApp(records);
  await pressButton('Statistics');
}

const getLabels = (role: string) =>
  screen.getAllByRole(role).map((element) => element.props['aria-label']);

test('Home shows today’s total, including a session that has just ended', async () => {
  await launchApp(records);

  await finishTimer('tea');
  await pressButton('Back');

  expect(screen.getByText('Friday 8 January · 1 h 36 min today')).toBeOnTheScreen();
});

test('summarizes today, this week and the streak, without breaks', async () => {
  await openStatistics();

  expect(getLabels('summary')).toEqual(['Today: 1 h 35', 'This week: 4 h 15', 'Streak: 2 days']);
});

test('labels a bar for each day of the week', async () => {
  await openStatistics();

  expect(getLabels('img')).toEqual([
    'Monday 4 January: 2 h 10 min',
    'Tuesday 5 January: 0 min',
    'Wednesday 6 January: 0 min',
    'Thursday 7 January: 30 min',
    'Friday 8 January: 1 h 35 min',
    'Saturday 9 January: 0 min',
    'Sunday 10 January: 0 min',
  ]);
});

test('lists the week’s time by task, longest first', async () => {
  await openStatistics();

  const [first, second] = screen.getAllByTestId('task-total');
  expect(first).toHaveTextContent('Thesis3 h 45 min');
  expect(second).toHaveTextContent('Report30 min');
});

test.each([
  [0, '3 – 9 January'],
  [1, '4 – 10 January'],
  [6, '2 – 8 January'],
])('with first weekday %i, the week is %s', async (firstWeekday, title) => {
  device.locale.getFirstWeekday = () => firstWeekday;

  await openStatistics();

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('shows an earlier week', async () => {
  await openStatistics();

  await pressButton('Previous week');

  expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(screen.getByText('1 h 5 min in total')).toBeOnTheScreen();
});

test('goes no further than the current week and the first week with focus time', async () => {
  await openStatistics();
  expect(getButton('Next week')).toBeDisabled();

  await pressButton('Previous week');

  expect(getButton('Previous week')).toBeDisabled();
});

test('says how to start when there is no focus time', async () => {
  await launchApp();

  await pressButton('Statistics');

  expect(screen.getByText('No focus time this week')).toBeOnTheScreen();
});
