import { attemptAsync, debounce, Mutex } from 'es-toolkit';

import type { Drawing, Stroke } from '@/shared/model/drawing';
import { createEmptyState, type RootState } from '@/shared/model/rootState';
import { createDefaultSettings } from '@/shared/model/settings';
import type { Toast, ToastQueue } from '@/shared/runtime/toastQueue';
import type { Services, Unsubscribe } from '@/shared/services/services';
import { createRootStore, type RootStore } from '@/shared/store/rootStore';
import type { TransientStore } from '@/shared/store/transientStore';

import { createStateRepository } from './stateRepository';

const SAVE_DEBOUNCE_MILLISECONDS = 300;
const MAX_SAVE_DELAY_MILLISECONDS = 2000;
const READ_FAILURE_TOAST: Toast = { message: 'Saved data could not be read', priority: 'failure' };
const WRITE_FAILURE_TOAST: Toast = {
  message: 'Changes are not saved yet. Check that the device has free space.',
  priority: 'failure',
};

export interface Persistence {
  /** Saves after each change, and whenever the app stops being active. */
  startAutosave(): Unsubscribe;
  /** Reads a drawing's strokes into the store, unless they are there already. */
  loadStrokes(drawingId: string): Promise<void>;
  /** Ends read-only mode, replacing the unreadable stored state with the one in memory. */
  overwriteUnreadableState(): Promise<void>;
}

/** The drawing may have been deleted while its strokes were read, and Undo may restore it. */
function setLoadedStrokes(state: RootState, drawingId: string, strokes: Stroke[]): RootState {
  const updateDrawings = (drawings: Drawing[]): Drawing[] =>
    drawings.map((drawing) => (drawing.id === drawingId ? { ...drawing, strokes } : drawing));
  return {
    ...state,
    drawings: updateDrawings(state.drawings),
    undoableDeletions: state.undoableDeletions.map((deletion) => ({
      ...deletion,
      drawings: updateDrawings(deletion.drawings),
    })),
  };
}

/** Loads the stored state into a new store. Every storage failure is reported with a toast. */
export async function loadPersistedStore(
  services: Services,
  transientStore: TransientStore,
  toastQueue: ToastQueue,
): Promise<{ rootStore: RootStore; persistence: Persistence }> {
  const repository = createStateRepository(services);
  const defaultSettings = createDefaultSettings({ clock24h: services.locale.uses24HourClock() });
  const [, loadResult] = await attemptAsync(() => repository.loadState(defaultSettings));
  const rootStore = createRootStore(loadResult?.state ?? createEmptyState(defaultSettings));
  const hasReadFailure = loadResult === null || loadResult.hasInvalidData;

  // A value that `getItem` rejects cannot be backed up, and it may be readable at the next launch.
  transientStore.setState({ isStorageReadOnly: loadResult === null });

  const repositoryMutex = new Mutex();
  let savedState = hasReadFailure ? null : rootStore.getState();
  let hasReportedWriteFailure = false;

  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    await repositoryMutex.acquire();
    await operation().finally(() => repositoryMutex.release());
  }

  async function saveChanges(): Promise<void> {
    const state = rootStore.getState();
    if (state === savedState || transientStore.getState().isStorageReadOnly) return;
    try {
      await repository.saveState(state);
      savedState = state;
      hasReportedWriteFailure = false;
    } catch {
      if (!hasReportedWriteFailure) toastQueue.showToast(WRITE_FAILURE_TOAST);
      hasReportedWriteFailure = true;
    }
  }

  async function loadStrokes(drawingId: string): Promise<void> {
    const drawing = rootStore.getState().drawings.find(({ id }) => id === drawingId);
    if (drawing?.strokes !== null) return;
    const [, result] = await attemptAsync(() => repository.loadStrokes(drawingId));
    if (result) rootStore.dispatch(setLoadedStrokes, drawingId, result.strokes);
    if (!result || result.hasInvalidData) toastQueue.showToast(READ_FAILURE_TOAST);
  }

  function startAutosave(): Unsubscribe {
    // The debounce option `maxWait` reads the wall clock, and stalls when the clock is set back.
    let maxDelayTimeout: ReturnType<typeof setTimeout> | undefined;
    const saveAfterDebounce = debounce(saveNow, SAVE_DEBOUNCE_MILLISECONDS);

    function cancelTimeouts(): void {
      saveAfterDebounce.cancel();
      clearTimeout(maxDelayTimeout);
      maxDelayTimeout = undefined;
    }

    function saveNow(): void {
      cancelTimeouts();
      void runExclusively(saveChanges);
    }

    function scheduleSave(): void {
      // Timeouts may never run in an app that is not active.
      if (services.appLifecycle.getStatus() !== 'active') return saveNow();
      saveAfterDebounce();
      maxDelayTimeout ??= setTimeout(saveNow, MAX_SAVE_DELAY_MILLISECONDS);
    }

    if (hasReadFailure) toastQueue.showToast(READ_FAILURE_TOAST);
    // This writes the backup of invalid data, and any change made since loading.
    saveNow();
    const unsubscribeFromStore = rootStore.subscribe(scheduleSave);
    const unsubscribeFromLifecycle = services.appLifecycle.subscribe(scheduleSave);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      cancelTimeouts();
    };
  }

  return {
    rootStore,
    persistence: {
      startAutosave,
      loadStrokes: (drawingId) => runExclusively(() => loadStrokes(drawingId)),
      overwriteUnreadableState() {
        transientStore.setState({ isStorageReadOnly: false });
        return runExclusively(saveChanges);
      },
    },
  };
}
