import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY, PRESSED_SCALE } from '@/shared/constants/tokens';
import { useRuntime } from '@/shared/runtime/runtimeContext';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A full-width row only fades when pressed, because scaling would move its edges too far. */
  isRow?: boolean;
  /** Counts both taps of a double tap, as a stepper does. */
  isRepeatable?: boolean;
}

export function AppPressable({
  style,
  isRow = false,
  isRepeatable = false,
  onPress,
  ...props
}: AppPressableProps): ReactNode {
  const shouldScale = !useReducedMotion() && !isRow;
  const { detectDoubleTap } = useRuntime();

  // The first tap often puts another control under the finger: the next row, Resume, a new screen.
  function handlePress(event: GestureResponderEvent): void {
    const isSecondTap = detectDoubleTap({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
    if (!isSecondTap || isRepeatable) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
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
