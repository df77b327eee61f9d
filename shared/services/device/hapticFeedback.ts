import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticEvent, HapticFeedback } from '../services';

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  lift: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  complete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  delete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  expiry() {
    // A haptic is too faint to notice on a desk, and in silent mode this is the only alert.
    Vibration.vibrate();
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  },
};

export const deviceHapticFeedback: HapticFeedback = {
  // A device without a vibration motor may reject, and there is nothing to do about it.
  playHaptic: (event) => void HAPTIC_EFFECTS[event]().catch(noop),
};
