import { attemptAsync, Mutex } from 'es-toolkit';

import type { Drawing, Stroke } from '@/shared/model/drawing';
import { createEmptyState, type RootState } from '@/shared/model/rootState';
import { createDefaultSettings } from '@/shared/model/settings';
import type { Toast, ToastQueue } from '@/shared/runtime/toastQueue';
import type { Services, Unsubscribe } from '@/shared/services/services';
import { createRootStore, type RootStore } from '@/shared/store/rootStore';
import type { TransientStore } from '@/shared/store/transientStore';

import { scheduleSaves } from './autosave';
import { createStateRepository } from './stateRepository';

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
  // After a read failure the first save must run, because it writes the backup.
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
    if (hasReadFailure) toastQueue.showToast(READ_FAILURE_TOAST);
    return scheduleSaves(rootStore, services.appLifecycle, () => void runExclusively(saveChanges));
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
