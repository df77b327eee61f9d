import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  device,
  launchApp,
  runAndSettle,
  setWindowSize,
  TABLET_LANDSCAPE,
} from '@/test/support/app';
import { liftStackedRow } from '@/test/support/listGestures';
import { getTaskButton, getTitles } from '@/test/support/queries';
import { buildDoneTask, buildTask } from '@/test/support/stateFactories';
import { pressButton, typeText } from '@/test/support/userActions';

async function searchFor(query: string) {
  await pressButton('Search');
  await typeText('Search tasks', query);
}

beforeEach(() =>
  launchApp({
    tasks: [
      buildTask('Write Résumé', { position: 0 }),
      buildTask('Call Sam', { position: 1, note: 'about the resume' }),
      buildTask('Buy milk', { position: 2 }),
      buildDoneTask('Print RESUME'),
    ],
  }),
);

test('filters both lists by title and note, ignoring case and accents', async () => {
  await searchFor('resumé');

  expect(getTitles('todo')).toEqual(['Write Résumé', 'Call Sam']);
  expect(getTitles('done')).toEqual(['Print RESUME']);
});

test('shows matches in a collapsed History', async () => {
  await pressButton('History · 1');

  await searchFor('print');

  expect(getTitles('done')).toEqual(['Print RESUME']);
});

test('says when nothing matches', async () => {
  await searchFor(' zebra ');

  expect(screen.getByText('No results for “zebra”')).toBeOnTheScreen();
});

test('shows every task again when it is closed', async () => {
  await searchFor('milk');

  await pressButton('Close search');

  expect(getTitles('todo')).toHaveLength(3);
});

test('is closed by the back button, which only Android has', async () => {
  await searchFor('milk');

  await runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(getTitles('todo')).toHaveLength(Platform.OS === 'android' ? 3 : 1);
});

test('keeps the text of the quick-add field', async () => {
  await typeText('New task', 'half a tho');

  await searchFor('milk');
  await pressButton('Close search');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('half a tho');
});

describe('while it filters the lists', () => {
  beforeEach(() => searchFor('resume'));

  test('a long press lifts no row in the stacked layout', async () => {
    await liftStackedRow('Call Sam');

    expect(device.hapticFeedback.events).toEqual([]);
  });

  test('the drag gesture of the two columns is off', async () => {
    await setWindowSize(TABLET_LANDSCAPE);

    expect(getByGestureTestId('column-drag')).toMatchObject({ config: { enabled: false } });
  });

  test('rows have no accessibility action that reorders', () => {
    expect(getTaskButton('Call Sam').props.accessibilityActions).toMatchObject([
      { label: 'Move to History' },
      { label: 'Delete' },
    ]);
  });
});
