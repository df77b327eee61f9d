import { useStore } from 'zustand';

import type { RootState } from '@/shared/model/rootState';
import type { Settings } from '@/shared/model/settings';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import type { RootStore } from './rootStore';
import type { TransientState } from './transientStore';

export function useRootStore(): RootStore {
  return useRuntime().rootStore;
}

/** `selector` must return the same reference for the same state. */
export function useRootSelector<Value>(selector: (state: RootState) => Value): Value {
  return useStore(useRootStore(), selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useRootSelector((state) => state.settings[name]);
}

export function useTransientSelector<Value>(selector: (state: TransientState) => Value): Value {
  return useStore(useRuntime().transientStore, selector);
}
