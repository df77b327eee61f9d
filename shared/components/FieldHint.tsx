import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';

import { AppText, type AppTextProps } from './AppText';

const NO_BREAK_SPACE = '\u00A0';

/** One line under a field. It keeps its height when empty, so that the content below stays still. */
export function FieldHint({ children, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      size="caption"
      numberOfLines={1}
      ellipsizeMode="middle"
      aria-hidden={!children}
      style={styles.hint}
      {...textProps}
    >
      {children ?? NO_BREAK_SPACE}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs },
});
