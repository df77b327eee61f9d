import { usePathname } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useIsMotionSensorAvailable } from '@/shared/hooks/useIsMotionSensorAvailable';
import { useServices } from '@/shared/runtime/runtimeContext';
import { useSetting, useTransientSelector } from '@/shared/store/storeHooks';
import { openScreen } from '@/shared/utils/navigation';

import { createShakeDetector } from '../utils/shakeDetector';

const SHAKE_PATHNAMES = ['/', '/timer'];

/** Opens the quick-add sheet on a shake. The sensor runs only while a shake could open it. */
export function useShakeToAdd(): void {
  const { motionSensor, appLifecycle } = useServices();
  const [detectShake] = useState(createShakeDetector);
  const sensitivity = useSetting('shakeSensitivity');
  const isEnabled = useSetting('shakeEnabled');
  const isSensorAvailable = useIsMotionSensorAvailable();
  const appStatus = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.getStatus);
  const pathname = usePathname();
  const isInputInProgress = useTransientSelector(
    (state) => state.isDialogOpen || state.focusedFieldId !== null,
  );
  const canOpenSheet =
    isEnabled &&
    isSensorAvailable === true &&
    appStatus === 'active' &&
    SHAKE_PATHNAMES.includes(pathname) &&
    !isInputInProgress;

  useEffect(() => {
    if (!canOpenSheet) return;
    return motionSensor.subscribe((sample) => {
      if (detectShake(sample, performance.now(), sensitivity)) openScreen('/quick-add');
    });
  }, [canOpenSheet, detectShake, motionSensor, sensitivity]);
}
