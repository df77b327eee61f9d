import type { Drawing } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';
import type { Session } from '@/shared/model/session';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

const NO_SESSIONS: Session[] = [];

const indexSessionsWithDrawing = memoizeByIdentity((sessions: Session[]) =>
  memoizeByIdentity((drawings: Drawing[]) => {
    const sessionIds = new Set(drawings.map((drawing) => drawing.sessionId));
    const sessionsByTaskId = new Map<string, Session[]>();
    for (const session of sessions.filter(({ id }) => sessionIds.has(id))) {
      const olderSessions = sessionsByTaskId.get(session.taskId) ?? [];
      sessionsByTaskId.set(session.taskId, [session, ...olderSessions]);
    }
    return sessionsByTaskId;
  }),
);

/** Returns the task's sessions that have a drawing, newest first. */
export function getSessionsWithDrawing(state: RootState, taskId: string): Session[] {
  return indexSessionsWithDrawing(state.sessions)(state.drawings).get(taskId) ?? NO_SESSIONS;
}
