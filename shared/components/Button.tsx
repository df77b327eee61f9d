import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'accentForeground' },
  secondary: { background: 'controlBackground', foreground: 'text' },
  destructive: { foreground: 'destructive' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconProps['icon'];
  isIconFilled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} color={foreground} size="small" isFilled={isIconFilled} />}
      <AppText font="semiBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: 76,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
