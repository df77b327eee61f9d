import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  count?: number;
}

export function SectionTitle({ title, count = 0 }: SectionTitleProps): ReactNode {
  return (
    <AppText
      role="heading"
      size="caption"
      font="semiBold"
      color="secondaryText"
      style={styles.title}
    >
      {count > 0 ? `${title} · ${count}` : title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    textTransform: 'uppercase',
    letterSpacing: 0.3,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
