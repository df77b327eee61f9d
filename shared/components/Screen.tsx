import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';

interface ScreenProps {
  testID: string;
  maxWidth?: number;
  /** Fills the window behind the content, and receives the touches that no control takes. */
  background?: ReactNode;
}

/** Centers its content within the safe area and the window's margins. */
export function Screen({
  testID,
  maxWidth,
  background,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { horizontalMargin, isCompactHeight } = useWindowLayout();
  const verticalMargin = isCompactHeight ? SPACING.sm : Math.min(horizontalMargin, SPACING.xl);
  const padding = {
    paddingTop: Math.max(insets.top + SPACING.sm, verticalMargin),
    paddingBottom: Math.max(insets.bottom, verticalMargin),
    paddingLeft: Math.max(insets.left, horizontalMargin),
    paddingRight: Math.max(insets.right, horizontalMargin),
  };
  return (
    <View testID={testID} style={[styles.screen, { backgroundColor: colors.background }]}>
      {background}
      <View style={[styles.safeArea, padding]}>
        <View style={[styles.content, { maxWidth }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  safeArea: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  content: { flex: 1, width: '100%', pointerEvents: 'box-none' },
});
