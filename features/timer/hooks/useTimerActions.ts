import { useConfirmation } from '@/shared/hooks/useConfirmation';
import type { Session } from '@/shared/model/session';
import { useRootStore } from '@/shared/store/storeHooks';

import { useSessionStart } from './useSessionStart';
import { addSessionTime, pauseSession, resumeSession } from '../store/activeSessionReducers';
import { closeCurrentSession } from '../store/endSessionReducers';
import { startBreakSession, startExtensionSession } from '../store/startSessionReducers';
import { describeStopResult } from '../utils/describeStopResult';

interface TimerActions {
  pauseTimer: () => void;
  resumeTimer: () => void;
  addMinute: () => void;
  /** Closes the timer after a confirmation. */
  stopTimer: () => Promise<void>;
  closeTimer: () => void;
  startExtension: () => Promise<void>;
  startBreak: () => Promise<void>;
}

/** Returns the actions on `session`. A late or repeated press cannot close or replace a newer one. */
export function useTimerActions(session: Session): TimerActions {
  const rootStore = useRootStore();
  const requestConfirmation = useConfirmation();
  const requestSessionStart = useSessionStart();
  const isCurrent = (): boolean => rootStore.getState().currentSessionId === session.id;

  function closeTimer(): void {
    if (isCurrent()) rootStore.dispatch(closeCurrentSession, new Date());
  }

  return {
    pauseTimer: () => rootStore.dispatch(pauseSession, new Date()),
    resumeTimer: () => rootStore.dispatch(resumeSession, new Date()),
    addMinute: () => rootStore.dispatch(addSessionTime, 60),
    closeTimer,

    stopTimer: async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Stop timer?',
        message: describeStopResult(rootStore.getState()),
        confirmLabel: 'Stop',
        cancelLabel: 'Cancel',
      });
      if (isConfirmed) closeTimer();
    },

    startExtension: async () => {
      if (!isCurrent()) return;
      await requestSessionStart((state, start) =>
        startExtensionSession(state, { ...start, finishedSession: session }),
      );
    },

    startBreak: async () => {
      if (!isCurrent()) return;
      await requestSessionStart((state, start) =>
        startBreakSession(state, { ...start, taskId: session.taskId }),
      );
    },
  };
}
