import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

interface DotButtonProps {
  label: string;
  color: string;
  diameter: number;
  /** Makes the button one of a set of options. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A pen color or a pen width, shown as a dot. */
export function DotButton({
  label,
  color,
  diameter,
  isSelected,
  onPress,
}: DotButtonProps): ReactNode {
  const colors = useColors();
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
        <View style={[styles.dot, { width: diameter, height: diameter, backgroundColor: color }]} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: OUTLINE_WIDTH, borderWidth: OUTLINE_WIDTH, borderRadius: RADIUS.pill },
  dot: { borderRadius: RADIUS.pill },
});
