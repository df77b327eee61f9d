import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceController } from '../services';

export const deviceAppearanceController: AppearanceController = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setWindowBackground: (color) => void SystemUI.setBackgroundColorAsync(color),
  hideSplashScreen: () => SplashScreen.hide(),
};
