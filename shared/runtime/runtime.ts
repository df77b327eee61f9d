import type { Services } from '@/shared/services/services';
import { loadPersistedStore, type Persistence } from '@/shared/storage/persistence';
import type { RootStore } from '@/shared/store/rootStore';
import { createTransientStore, type TransientStore } from '@/shared/store/transientStore';

import { createDoubleTapDetector, type DoubleTapDetector } from './doubleTapDetector';
import { createToastQueue, type ToastQueue } from './toastQueue';

/** The objects that exist once per launch, outside React. */
export interface Runtime {
  services: Services;
  rootStore: RootStore;
  transientStore: TransientStore;
  persistence: Persistence;
  toastQueue: ToastQueue;
  detectDoubleTap: DoubleTapDetector;
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const transientStore = createTransientStore();
  const toastQueue = createToastQueue(services.toastPresenter);
  const { rootStore, persistence } = await loadPersistedStore(services, transientStore, toastQueue);
  return {
    services,
    rootStore,
    transientStore,
    persistence,
    toastQueue,
    detectDoubleTap: createDoubleTapDetector(),
  };
}
