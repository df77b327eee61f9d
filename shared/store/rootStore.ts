import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RootState } from '@/shared/model/rootState';

/**
 * A pure function that keeps the identity of unchanged records, and returns `state` itself when
 * nothing changes. Saving and rendering both detect changes by identity.
 */
type Reducer<Arguments extends unknown[]> = (state: RootState, ...args: Arguments) => RootState;

export interface RootStore extends Omit<StoreApi<RootState>, 'setState'> {
  dispatch: <Arguments extends unknown[]>(reducer: Reducer<Arguments>, ...args: Arguments) => void;
}

export function createRootStore(initialState: RootState): RootStore {
  const { setState, ...readOnlyStore } = createStore(() => initialState);
  return {
    ...readOnlyStore,
    dispatch: (reducer, ...args) => setState((state) => reducer(state, ...args), true),
  };
}
