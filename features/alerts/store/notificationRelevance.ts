import type { RootState } from '@/shared/model/rootState';
import type { Session } from '@/shared/model/session';
import type { LocalNotification } from '@/shared/services/notifier';
import { getSession, getTask } from '@/shared/store/selectors';

/** True if `session` finished and its task has not been completed, deleted or timed again since. */
export function isAwaitingCompletion(state: RootState, session: Session): boolean {
  const latestSession = state.sessions.findLast(
    ({ taskId, kind }) => taskId === session.taskId && kind === 'focus',
  );
  return (
    session.state === 'finished' &&
    session === latestSession &&
    getTask(state, session.taskId)?.status === 'todo'
  );
}

/** True if a delivered notification no longer describes `state`. */
export function isNotificationStale(state: RootState, notification: LocalNotification): boolean {
  if (notification.sessionId === null) return false;
  const session = getSession(state, notification.sessionId);
  if (!session) return true;
  // A session stays "running" past its end for as long as the app is in the background.
  if (session.state === 'running') return false;
  if (notification.kind === 'status') return true;
  if (notification.kind === 'reminder') return !isAwaitingCompletion(state, session);
  return session.id !== state.currentSessionId;
}
