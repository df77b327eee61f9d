import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/shared/constants/tokens';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useRuntime } from '@/shared/runtime/runtimeContext';

/** The height of Timer's controls, which also clears the timer bar on Home. */
const CONTROLS_HEIGHT = 104;
const COMPACT_TIMER_BAR_HEIGHT = 52;

/** Keeps toasts above the timer bar and Timer's controls while there is a current session. */
export function useToastOffset(): void {
  const { rootStore, services } = useRuntime();
  const { isCompactHeight } = useWindowLayout();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  const offset = bottomInset + (isCompactHeight ? COMPACT_TIMER_BAR_HEIGHT : CONTROLS_HEIGHT);

  // A toast often follows a state change before the next render, so this subscribes to the store.
  useEffect(() => {
    function updateOffset(): void {
      const hasSession = rootStore.getState().currentSessionId !== null;
      services.toastPresenter.setBottomOffset(hasSession ? offset : 0);
    }
    updateOffset();
    return rootStore.subscribe(updateOffset);
  }, [offset, rootStore, services]);
}
