import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/shared/runtime/runtimeContext';
import { useRootSelector, useTransientSelector } from '@/shared/store/storeHooks';

/** Shown while notifications are off after the user has been asked for them. */
export function PermissionNotice(): ReactNode {
  const { notifier } = useServices();
  const hasRequested = useRootSelector((state) => state.hasRequestedNotificationPermission);
  const isGranted = useTransientSelector((state) => state.isNotificationPermissionGranted);
  if (!hasRequested || isGranted !== false) return null;
  return (
    <Notice
      icon={BellOff}
      message="Alerts only while the app is open"
      buttonLabel="Open system settings"
      onPress={() => notifier.openSystemSettings()}
    />
  );
}
