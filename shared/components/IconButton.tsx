import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconProps } from './Icon';

interface IconButtonProps extends IconProps, Omit<AppPressableProps, 'children' | 'style'> {
  /** The accessible name. */
  label: string;
  background?: ColorName | null;
  /** The diameter of the visible circle. The touch target is never below `MIN_TOUCH_SIZE`. */
  diameter?: number;
}

export function IconButton({
  label,
  background = 'surface',
  diameter = MIN_TOUCH_SIZE,
  icon,
  color,
  size,
  isFilled,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const backgroundColor = background ? colors[background] : 'transparent';
  return (
    <AppPressable aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon icon={icon} color={color} size={size} isFilled={isFilled} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
