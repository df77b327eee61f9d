import type { RootState } from '@/shared/model/rootState';
import { getCurrentSession, getCurrentTask } from '@/shared/store/selectors';

/** Returns the sentence that tells the user what stopping the current session does. */
export function describeStopResult(state: RootState): string {
  const task = getCurrentTask(state);
  return task && getCurrentSession(state)?.kind === 'focus'
    ? `The time so far is added to “${task.title}”.`
    : 'Your break ends now.';
}
