import { router } from 'expo-router';
import { Keyboard } from 'react-native';

type ScreenPath =
  '/settings' | '/statistics' | '/quick-add' | `/task/${string}` | `/drawing/${string}`;

/** Opening the screen that is already on top does nothing, so a double tap opens one. */
export function openScreen(path: ScreenPath): void {
  Keyboard.dismiss();
  router.navigate(path);
}

/** Returns to Timer if it is already open. Otherwise Timer replaces the screen above Home. */
export function openTimer(): void {
  Keyboard.dismiss();
  if (router.canDismiss()) router.dismissTo('/timer');
  else router.navigate('/timer');
}
