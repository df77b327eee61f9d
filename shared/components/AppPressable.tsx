import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY, PRESSED_SCALE } from '@/shared/constants/tokens';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A full-width row only fades when pressed, because scaling would move its edges too far. */
  isRow?: boolean;
}

export function AppPressable({ style, isRow = false, ...props }: AppPressableProps): ReactNode {
  const shouldScale = !useReducedMotion() && !isRow;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        props.disabled && styles.disabled,
        pressed && styles.faded,
        pressed && shouldScale && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  faded: { opacity: 0.7 },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
