import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DrawingHistory } from '@/shared/model/drawing';

/** Facts about the running process that no single component owns. None is persisted. */
export interface TransientState {
  isDialogOpen: boolean;
  /** The id of the text field that has keyboard focus. */
  focusedFieldId: string | null;
  /** Null until the system has reported the permission. */
  isNotificationPermissionGranted: boolean | null;
  /** True from "Send a test alert" until that notification has been scheduled. */
  isTestAlertRequested: boolean;
  /** True while saving would overwrite stored data that could not be read. */
  isStorageReadOnly: boolean;
  /** Set from the expiry of a timer until the interface has shown it. */
  unannouncedExpiry: 'foreground' | 'background' | null;
  lastAddedTaskId: string | null;
  drawingHistory: DrawingHistory | null;
}

export type TransientStore = StoreApi<TransientState>;

export function createTransientStore(): TransientStore {
  return createStore<TransientState>(() => ({
    isDialogOpen: false,
    focusedFieldId: null,
    isNotificationPermissionGranted: null,
    isTestAlertRequested: false,
    isStorageReadOnly: false,
    unannouncedExpiry: null,
    lastAddedTaskId: null,
    drawingHistory: null,
  }));
}
