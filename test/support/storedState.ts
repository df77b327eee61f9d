import type { RootState } from '@/shared/model/rootState';
import { createStateRepository } from '@/shared/storage/stateRepository';
import type { FakeServices } from '@/test/fakes/fakeServices';
import { FakeStorage } from '@/test/fakes/fakeStorage';

import { DEFAULT_SETTINGS } from './stateFactories';

/** Returns what a launch would load, strokes included, without recording any storage call. */
export async function loadStoredState({ storage, idGenerator }: FakeServices): Promise<RootState> {
  const repository = createStateRepository({
    storage: new FakeStorage(storage.values),
    idGenerator,
  });
  const { state } = await repository.loadState(DEFAULT_SETTINGS);
  const drawings = await Promise.all(
    state.drawings.map(async (drawing) => {
      const { strokes } = await repository.loadStrokes(drawing.id);
      return { ...drawing, strokes };
    }),
  );
  return { ...state, drawings };
}
