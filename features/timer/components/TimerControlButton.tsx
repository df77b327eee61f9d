import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconProps } from '@/shared/components/Icon';
import type { ColorName } from '@/shared/constants/colors';
import { RADIUS, SPACING } from '@/shared/constants/tokens';
import { MAX_FONT_SCALE } from '@/shared/constants/typography';
import { useColors } from '@/shared/hooks/useColors';

interface TimerControlButtonProps {
  label: string;
  icon: IconProps['icon'];
  onPress: () => void;
  /** Makes this the large, filled button. */
  primaryColor?: ColorName;
  isRepeatable?: boolean;
}

export function TimerControlButton({
  label,
  icon,
  onPress,
  primaryColor,
  isRepeatable,
}: TimerControlButtonProps): ReactNode {
  const backgroundColor = useColors()[primaryColor ?? 'surface'];
  const isPrimary = primaryColor !== undefined;
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={styles.button}
    >
      <View style={[styles.circle, isPrimary && styles.primaryCircle, { backgroundColor }]}>
        <Icon
          icon={icon}
          size="large"
          color={isPrimary ? 'accentForeground' : 'text'}
          isFilled={isPrimary}
        />
      </View>
      <AppText size="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a touch through a view without a background to the canvas.
  button: { alignItems: 'center', gap: SPACING.xs, backgroundColor: '#00000001' },
  circle: {
    width: 56,
    height: 56,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primaryCircle: { width: 72, height: 72, marginVertical: 0 },
});
