import { AppState } from 'react-native';

import type { AppLifecycle } from '../services';

export const deviceAppLifecycle: AppLifecycle = {
  getStatus() {
    // `currentState` is "unknown" or null until the first event of a launch.
    const status = AppState.currentState;
    return status === 'background' || status === 'inactive' ? status : 'active';
  },

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
