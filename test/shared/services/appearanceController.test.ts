import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceAppearanceController } from '@/shared/services/device/appearanceController';

jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the theme %j sets the color scheme %j', (theme, colorScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  deviceAppearanceController.setTheme(theme);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(colorScheme);
});

test('sets the window background', () => {
  deviceAppearanceController.setWindowBackground('#09090B');

  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#09090B');
});

test('hides the splash screen', () => {
  deviceAppearanceController.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledWith();
});
