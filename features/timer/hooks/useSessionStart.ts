import { useConfirmation } from '@/shared/hooks/useConfirmation';
import type { RootState } from '@/shared/model/rootState';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getActiveSession } from '@/shared/store/selectors';

import type { SessionStart } from '../store/startSessionReducers';
import { describeStopResult } from '../utils/describeStopResult';

type StartReducer = (state: RootState, start: SessionStart) => RootState;

/**
 * Returns a function that dispatches a reducer which starts a session. If a session is active, it
 * asks first. It resolves to false, with nothing changed, if the user cancels.
 */
export function useSessionStart(): (startReducer: StartReducer) => Promise<boolean> {
  const { rootStore, services } = useRuntime();
  const requestConfirmation = useConfirmation();

  return async (startReducer) => {
    if (getActiveSession(rootStore.getState())) {
      const isConfirmed = await requestConfirmation({
        title: 'Stop current timer?',
        message: describeStopResult(rootStore.getState()),
        confirmLabel: 'Stop and start',
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return false;
    }
    rootStore.dispatch(startReducer, {
      sessionId: services.idGenerator.generateId(),
      now: new Date(),
    });
    services.hapticFeedback.playHaptic('start');
    return true;
  };
}
