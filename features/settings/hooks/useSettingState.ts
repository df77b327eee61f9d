import type { Settings } from '@/shared/model/settings';
import { updateSettings } from '@/shared/store/settingsReducers';
import { useRootStore, useSetting } from '@/shared/store/storeHooks';

/** Returns a setting and its setter, in the shape of `useState`. */
export function useSettingState<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const rootStore = useRootStore();
  return [useSetting(name), (value) => rootStore.dispatch(updateSettings, { [name]: value })];
}
