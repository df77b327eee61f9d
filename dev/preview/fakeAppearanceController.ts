import type { AppearanceController } from '@/shared/services/services';
import { noop } from 'es-toolkit';

export const fakeAppearanceController: AppearanceController = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  setWindowBackground(color) {
    document.body.style.backgroundColor = color;
  },
  hideSplashScreen: noop,
};
