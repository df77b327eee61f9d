import type { RootState } from '@/shared/model/rootState';
import type { Settings } from '@/shared/model/settings';

export function updateSettings(state: RootState, changes: Partial<Settings>): RootState {
  return { ...state, settings: { ...state.settings, ...changes } };
}
