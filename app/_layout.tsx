import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useNotificationResponses } from '@/features/alerts/hooks/useNotificationResponses';
import { useShakeToAdd } from '@/features/quickAdd/hooks/useShakeToAdd';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { useExpiryAnnouncement } from '@/features/timer/hooks/useExpiryAnnouncement';
import { useToastPlacement } from '@/features/timer/hooks/useToastPlacement';
import { useWakeLock } from '@/features/timer/hooks/useWakeLock';
import { useColors } from '@/shared/hooks/useColors';

export { RecoveryScreen as ErrorBoundary } from '@/shared/components/RecoveryScreen';

/** Keeps Home under a screen that a link opens directly. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  useToastPlacement();
  useWakeLock();
  useShakeToAdd();
  useNotificationResponses(useTaskActions().completeTask);
  useExpiryAnnouncement();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="index" />
      {/* The swipe that goes back on iOS would take every stroke that is drawn to the right. */}
      <Stack.Screen name="timer" options={{ gestureEnabled: false }} />
      <Stack.Screen name="task/[taskId]" options={{ presentation: 'modal' }} />
      <Stack.Screen name="drawing/[sessionId]" options={{ presentation: 'fullScreenModal' }} />
      <Stack.Screen
        name="quick-add"
        options={{
          presentation: 'transparentModal',
          animation: 'fade',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
    </Stack>
  );
}
