import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconProps } from './Icon';

interface NoticeProps {
  icon: IconProps['icon'];
  message: string;
  buttonLabel: string;
  onPress: () => void;
}

/** A lasting problem, with the button that resolves it. */
export function Notice({ icon, message, buttonLabel, onPress }: NoticeProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.problem}>
        <Icon icon={icon} color="destructive" />
        <AppText role="alert" font="semiBold" style={styles.message}>
          {message}
        </AppText>
      </View>
      <Button variant="secondary" label={buttonLabel} onPress={onPress} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  problem: {
    flexGrow: 9,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  message: { flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
