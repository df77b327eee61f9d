import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getCurrentSession } from '@/shared/store/selectors';
import { useTransientSelector } from '@/shared/store/storeHooks';
import { openTimer } from '@/shared/utils/navigation';

import { EXPIRY_MESSAGES } from '../utils/sessionAppearance';

/** Tells the user that the timer expired, without interrupting what they are doing. */
export function useExpiryAnnouncement(): void {
  const { rootStore, transientStore, toastQueue } = useRuntime();
  const expiry = useTransientSelector((state) => state.unannouncedExpiry);
  const pathname = usePathname();

  useEffect(() => {
    // A notification response may have handled the expiry since this render.
    if (expiry === null || transientStore.getState().unannouncedExpiry === null) return;
    transientStore.setState({ unannouncedExpiry: null });
    const session = getCurrentSession(rootStore.getState());
    if (session?.state !== 'finished') return;

    const message = EXPIRY_MESSAGES[session.kind];
    if (pathname === '/timer') AccessibilityInfo.announceForAccessibility(message);
    else if (pathname === '/' && expiry === 'background') openTimer();
    else toastQueue.showToast({ message });
  }, [expiry, pathname, rootStore, toastQueue, transientStore]);
}
