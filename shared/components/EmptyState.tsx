import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconProps } from './Icon';

interface EmptyStateProps {
  icon: IconProps['icon'];
  title: string;
  /** Says what to do next. */
  hint: string;
}

export function EmptyState({ icon, title, hint }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size="large" color="secondaryText" />
      <AppText font="semiBold" numberOfLines={3} style={styles.text}>
        {title}
      </AppText>
      <AppText size="caption" color="secondaryText" style={styles.text}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
