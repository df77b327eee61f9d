import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { processColor } from 'react-native';
import { type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';

import {
  advanceTime,
  launchApp,
  PHONE_LANDSCAPE,
  PHONE_PORTRAIT,
  readSavedState,
  relaunchApp,
  runAndSettle,
  setWindowSize,
} from '@/test/support/app';
import { drawLine, getStrokePaths, sendTouch } from '@/test/support/drawingGestures';
import { getGestureCallbacks } from '@/test/support/gestureCallbacks';
import {
  pressButton,
  pressElement,
  selectOption,
  submitQuickAdd,
  toggleSwitch,
} from '@/test/support/userActions';

async function readSavedStrokes() {
  return (await readSavedState()).drawings[0]?.strokes;
}

beforeEach(async () => {
  await launchApp();
  await submitQuickAdd(':1 sketch');
});

describe('a stroke', () => {
  test('is stored from its first touch as fractions of the canvas', async () => {
    await drawLine([100, 200], [133, 401]);

    expect(await readSavedStrokes()).toEqual([
      {
        color: 'blue',
        width: 4,
        erase: false,
        aspectRatio: 0.5,
        points: [0.25, 0.25, 0.3325, 0.5013],
      },
    ]);
  });

  test('is a dot for a tap', async () => {
    await sendTouch('Down', [100, 200]);
    await sendTouch('Up', [100, 200]);

    expect(getStrokePaths()).toEqual(['M100 200l0.01 0']);
  });

  test('stays within 0–1 when it leaves the canvas', async () => {
    await drawLine([-50, -50], [900, 900]);

    expect(await readSavedStrokes()).toMatchObject([{ points: [0, 0, 1, 1] }]);
  });

  test('skips non-finite touches', async () => {
    await sendTouch('Down', [100, 200]);
    await sendTouch('Move', [NaN, Infinity]);
    await sendTouch('Up', [300, 200]);

    expect(getStrokePaths()).toEqual(['M100 200l0.01 0L300 200']);
  });

  test('follows only its first touch', async () => {
    await sendTouch('Down', [100, 200]);
    await sendTouch('Down', [10, 700], { id: 1 });
    await sendTouch('Move', [50, 750], { id: 1 });
    await sendTouch('Up', [50, 750], { id: 1 });
    await sendTouch('Up', [300, 200]);

    expect(getStrokePaths()).toEqual(['M100 200l0.01 0L300 200']);
  });

  test.each([
    ['is kept', 200, 1],
    ['is discarded as an edge swipe', 30, 0],
  ])('%s when the system cancels its touch after %i points', async (_result, x, strokeCount) => {
    await sendTouch('Down', [0, 200]);
    await sendTouch('Move', [x, 200]);
    await sendTouch('Cancelled', [x, 200]);

    expect(getStrokePaths()).toHaveLength(strokeCount);
  });

  test('continues as a new one, without a gap, after 2,000 samples', async () => {
    await sendTouch('Down', [100, 200]);
    const handleMove = getGestureCallbacks('stroke').onTouchesMove as (
      event: Partial<GestureTouchEvent>,
    ) => void;

    await runAndSettle(() => {
      for (const index of range(1, 2000)) {
        const x = 100 + (index % 2);
        handleMove({ changedTouches: [{ id: 0, x, y: 200, absoluteX: x, absoluteY: 200 }] });
      }
    });
    await sendTouch('Up', [300, 200]);

    expect(getStrokePaths()).toEqual([
      expect.stringMatching(/L101 200$/),
      'M101 200l0.01 0L300 200',
    ]);
  });

  test('completes through 00:00 while the banner stays', async () => {
    await sendTouch('Down', [100, 200]);
    await advanceTime({ minutes: 1 });
    await sendTouch('Up', [300, 200]);

    expect(getStrokePaths()).toEqual(['M100 200l0.01 0L300 200']);
    expect(screen.getByTestId('completion-banner')).toBeOnTheScreen();
  });

  test('has the color and width chosen in the toolbar', async () => {
    await pressButton('Pen color');
    await pressElement(screen.getByRole('radio', { name: 'Amber pen' }));
    await pressButton('Pen width');
    await pressElement(screen.getByRole('radio', { name: 'Thick line' }));

    await drawLine();

    expect(await readSavedStrokes()).toMatchObject([{ color: 'amber', width: 9 }]);
  });
});

describe('rotation', () => {
  beforeEach(() => drawLine([100, 200], [300, 400]));

  test('scales each axis and keeps the pen width', async () => {
    await setWindowSize(PHONE_LANDSCAPE);

    expect(screen.getByTestId('stroke').props).toMatchObject({
      d: 'M200 100l0.01 0L600 200',
      strokeWidth: 4,
    });
  });

  test('leaves the drawing in the aspect ratio in which most of it was made', async () => {
    await setWindowSize(PHONE_LANDSCAPE);

    await drawLine([50, 50], [50, 50]);

    expect((await readSavedState()).drawings).toMatchObject([{ aspectRatio: 0.5 }]);
  });

  test('and back restores the shape', async () => {
    await setWindowSize(PHONE_LANDSCAPE);
    await setWindowSize(PHONE_PORTRAIT);

    expect(getStrokePaths()).toEqual(['M100 200l0.01 0L300 400']);
  });
});

test('a theme change recolors pen strokes and keeps erased areas erased', async () => {
  await drawLine();
  await pressButton('Eraser');
  await drawLine();
  await pressButton('Go back');
  await pressButton('Settings');

  await selectOption('Theme', 'dark');
  await pressButton('Go back');
  await pressButton('Open timer');

  const strokeColors = screen.getAllByTestId('stroke').map((path) => path.props.stroke.payload);
  expect(strokeColors).toEqual([processColor('#60A5FA'), processColor('#09090B')]);
});

describe('with "Stylus only" on', () => {
  beforeEach(async () => {
    await pressButton('Pen width');
    await toggleSwitch('Stylus only');
  });

  test('a finger draws nothing', async () => {
    await drawLine();

    expect(getStrokePaths()).toEqual([]);
  });

  test('a stylus draws', async () => {
    await drawLine([10, 10], [90, 90], PointerType.STYLUS);

    expect(getStrokePaths()).toHaveLength(1);
  });

  test('the choice survives a relaunch', async () => {
    await relaunchApp();
    await pressButton('Open timer');
    await pressButton('Pen width');

    expect(screen.getByRole('switch', { name: 'Stylus only' })).toBeChecked();
  });
});
