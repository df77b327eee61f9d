import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/shared/hooks/useColors';

/** The distance from a row's left edge to its text, which clears the row's icon or checkbox. */
export const ROW_TEXT_INSET = 52;

/** A hairline along the top edge of its parent, starting where the row's text does. */
export function RowSeparator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  separator: {
    position: 'absolute',
    top: 0,
    left: ROW_TEXT_INSET,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
});
