import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
