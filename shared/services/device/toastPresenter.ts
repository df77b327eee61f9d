import { AccessibilityInfo, Keyboard, Platform, TextInput } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { TOAST_COLORS } from '@/shared/constants/colors';

import type { ToastPresenter } from '../services';

/** A keyboard that is closing still has metrics, but no field has focus by then. */
function getKeyboardHeight(): number {
  return TextInput.State.currentlyFocusedInput() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

export const deviceToastPresenter: ToastPresenter = {
  showToast({ message, action, bottomOffset }) {
    Snackbar.show({
      text: message,
      duration: Snackbar.LENGTH_INDEFINITE,
      numberOfLines: 3,
      // The snackbar is pinned to the bottom of the window, which the keyboard covers.
      marginBottom: Math.ceil(Math.max(bottomOffset, getKeyboardHeight())),
      backgroundColor: TOAST_COLORS.background,
      textColor: TOAST_COLORS.text,
      action: action && {
        text: action.label,
        textColor: TOAST_COLORS.action,
        onPress: action.onPress,
      },
    });
    // TalkBack announces a snackbar, but VoiceOver does not.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },

  dismissToast: () => Snackbar.dismiss(),
};
