import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_WIDTH, SPACING } from '@/shared/constants/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Screen } from './Screen';

/** Replaces the routes after a render error. The store, saving and alerts continue above it. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen testID="recovery-screen" maxWidth={MAX_WIDTH.form}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon icon={TriangleAlert} color="destructive" size="large" />
        <AppText role="heading" size="heading" font="bold" style={styles.text}>
          Something went wrong
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          This screen could not be shown. Your tasks are safe, and a running timer keeps going.
        </AppText>
        <Button label="Try again" onPress={retry} style={styles.button} />
        <AppText selectable size="caption" color="secondaryText" style={styles.text}>
          {error.message}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  text: { textAlign: 'center' },
  button: { paddingHorizontal: SPACING.xxl },
});
