import type { RootState } from '@/shared/model/rootState';

export function markPermissionRequested(state: RootState): RootState {
  return { ...state, hasRequestedNotificationPermission: true };
}
