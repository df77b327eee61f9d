import type { ColorName } from '@/shared/constants/colors';
import type { Session, SessionKind } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

export const SESSION_COLORS: Record<SessionKind, ColorName> = {
  focus: 'accent',
  break: 'breakAccent',
};

export const EXPIRY_MESSAGES: Record<SessionKind, string> = {
  focus: 'Time’s up',
  break: 'Break’s over',
};

export function getSessionTitle(session: Session, task: Task): string {
  return session.kind === 'break' ? `Break from ${task.title}` : task.title;
}
