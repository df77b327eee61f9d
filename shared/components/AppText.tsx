import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/shared/constants/colors';
import { FONTS, MAX_FONT_SCALE, TEXT_SIZES } from '@/shared/constants/typography';
import { useColors } from '@/shared/hooks/useColors';

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZES;
  font?: keyof typeof FONTS;
  color?: ColorName;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function AppText({
  size = 'body',
  font = 'regular',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const isLarge = TEXT_SIZES[size].fontSize > TEXT_SIZES.body.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.large : MAX_FONT_SCALE.default}
      style={[
        TEXT_SIZES[size],
        { fontFamily: FONTS[font], color: colors[color] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
