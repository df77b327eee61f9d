import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../services';

const WAKE_LOCK_TAG = 'running-timer';

export const deviceWakeLock: WakeLock = {
  // Android rejects both calls when it has no current activity, and then no screen is showing.
  acquire() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(noop);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(noop);
  },
};
