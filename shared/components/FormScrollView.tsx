import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import { useKeyboardOverlap } from '@/shared/hooks/useKeyboardOverlap';

/** A scroll view at the bottom of a `Screen` that keeps its focused field above the keyboard. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const keyboardOverlap = useKeyboardOverlap();
  return (
    <ScrollView
      // iOS computes the overlap itself, which also holds in a sheet that floats on an iPad.
      automaticallyAdjustKeyboardInsets
      style={Platform.OS === 'android' && { marginBottom: keyboardOverlap }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      testID="form-scroll-view"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.sm },
});
