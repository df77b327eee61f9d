import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { device, launchApp, readSavedState, runAndSettle } from '@/test/support/app';
import { getButton, getToastMessage } from '@/test/support/queries';
import {
  fireFieldEvent,
  pressButton,
  selectOption,
  submitQuickAdd,
  toggleSwitch,
  typeText,
} from '@/test/support/userActions';

async function openSettings() {
  await launchApp();
  await pressButton('Settings');
}

async function setVolume(volume: number) {
  await runAndSettle(() => fireEvent(screen.getByLabelText('Volume'), 'valueChange', volume));
}

test('a fresh install has the default settings', async () => {
  await launchApp();

  await submitQuickAdd('A');

  expect((await readSavedState()).settings).toEqual({
    theme: 'system',
    soundId: 'bell',
    volume: 0.8,
    defaultMinutes: 25,
    breakMinutes: 5,
    shakeEnabled: true,
    shakeSensitivity: 'medium',
    reminderEnabled: true,
    reminderDelayMinutes: 5,
    clock24h: true,
    keepDrawing: true,
    stylusOnly: false,
  });
});

test.each([
  [{ theme: 'light' }, () => selectOption('Theme', 'light')],
  [{ soundId: 'beep' }, () => selectOption('Alert sound', 'beep')],
  [{ shakeSensitivity: 'high' }, () => selectOption('Sensitivity', 'high')],
  [{ clock24h: false }, () => toggleSwitch('24-hour clock')],
  [{ keepDrawing: false }, () => toggleSwitch('Keep drawing after session')],
  [{ reminderEnabled: false }, () => toggleSwitch('Completion reminder')],
  [{ shakeEnabled: false }, () => toggleSwitch('Shake to add')],
  [{ defaultMinutes: 24 }, () => pressButton('Decrease Default timer')],
  [{ breakMinutes: 60 }, () => typeText('Break in minutes', '60')],
  [{ reminderDelayMinutes: 6 }, () => pressButton('Increase Remind after')],
  [{ volume: 0.35 }, () => setVolume(0.3499999940395355)],
])('stores %j as soon as its control changes', async (expectedSettings, changeControl) => {
  await openSettings();

  await changeControl();

  expect((await readSavedState()).settings).toMatchObject(expectedSettings);
});

describe('a number outside its range', () => {
  beforeEach(async () => {
    await openSettings();
    await fireFieldEvent('Remind after in minutes', 'focus');
    await typeText('Remind after in minutes', '4');
    await typeText('Remind after in minutes', '45');
  });

  test('shows the range', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Minutes must be 1–30');
  });

  test('leaves the setting as it was before the typing began', async () => {
    expect((await readSavedState()).settings.reminderDelayMinutes).toBe(5);
  });

  test('is replaced by the setting when the field loses focus', async () => {
    await fireFieldEvent('Remind after in minutes', 'blur');

    expect(screen.getByLabelText('Remind after in minutes')).toHaveDisplayValue('5');
  });
});

test('a stepper stops at the end of its range', async () => {
  await openSettings();

  await typeText('Break in minutes', '60');

  expect(getButton('Increase Break')).toBeDisabled();
});

describe('the sound preview', () => {
  test('plays at the set volume', async () => {
    await openSettings();
    await setVolume(0.5);

    await pressButton('Preview sound');

    expect(device.player.playedSounds).toEqual([{ soundId: 'bell', volume: 0.5 }]);
  });

  test('plays a sound when it is chosen', async () => {
    await openSettings();

    await selectOption('Alert sound', 'chime');

    expect(device.player.playedSounds).toMatchObject([{ soundId: 'chime' }]);
  });

  test('vibrates and shows a toast if audio fails', async () => {
    device.player.isFailing = true;
    await openSettings();

    await pressButton('Preview sound');

    expect(device.hapticFeedback.events).toEqual(['expiry']);
    expect(getToastMessage()).toBe('The alert sound could not be played');
  });
});

describe('the dark theme', () => {
  test('reaches the system UI', async () => {
    await openSettings();

    await selectOption('Theme', 'dark');

    expect(device.appearanceController).toMatchObject({
      theme: 'dark',
      windowBackground: '#09090B',
    });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('is applied before the splash screen ends', async () => {
    await launchApp({ settings: { theme: 'dark' } });

    expect(device.appearanceController.backgroundAtSplashEnd).toBe('#09090B');
  });
});

test('shake is shown as unavailable on a device without a motion sensor', async () => {
  device.motionSensor.hasHardware = false;

  await openSettings();

  expect(screen.getByRole('switch', { name: 'Shake to add', checked: false })).toBeDisabled();
});

test('says that data stays on the device', async () => {
  await openSettings();

  expect(screen.getByText(/stored only on this device/)).toBeOnTheScreen();
});
