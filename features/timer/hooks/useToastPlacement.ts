import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { useRootSelector } from '@/shared/store/storeHooks';

const TIMER_CONTROLS_HEIGHT = 104;
const TIMER_BAR_HEIGHT = 72;

/** Keeps toasts above Timer's controls and the timer bar. */
export function useToastPlacement(): void {
  const { toastQueue } = useRuntime();
  const { isCompactHeight } = useWindowLayout();
  const hasSession = useRootSelector((state) => state.currentSessionId !== null);
  const pathname = usePathname();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.lg);

  let offset = 0;
  if (pathname === '/timer' && !isCompactHeight) offset = bottomInset + TIMER_CONTROLS_HEIGHT;
  if (pathname === '/' && hasSession) offset = bottomInset + TIMER_BAR_HEIGHT;

  useEffect(() => toastQueue.setBottomOffset(offset), [offset, toastQueue]);
}
