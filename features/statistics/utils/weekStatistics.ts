import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { orderBy, range, sumBy } from 'es-toolkit';

import type { Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

import {
  getDayPeriod,
  getFocusedSeconds,
  getSecondsInPeriod,
  getSessionsInPeriod,
  isCreditedSession,
} from './focusTime';

export const DAYS_PER_WEEK = 7;

export interface DayTotal {
  /** The start of the local day, in epoch milliseconds. */
  day: number;
  seconds: number;
}

export interface TaskTotal {
  task: Task;
  seconds: number;
}

export interface WeekStatistics {
  dayTotals: DayTotal[];
  /** Longest first. */
  taskTotals: TaskTotal[];
  totalSeconds: number;
  hasEarlierFocusTime: boolean;
}

/** Returns the first day of the week `weeksAgo` before that of `today`. Sunday is weekday 0. */
export function getWeekStart(today: number, firstWeekday: number, weeksAgo = 0): number {
  const dayIndex = (new Date(today).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return startOfDay(addDays(today, -dayIndex - weeksAgo * DAYS_PER_WEEK)).getTime();
}

export function getWeekStatistics(
  tasks: Task[],
  sessions: Session[],
  weekStart: number,
): WeekStatistics {
  const week = getDayPeriod(weekStart, DAYS_PER_WEEK);
  const weekSessions = getSessionsInPeriod(sessions, week);

  const dayTotals = range(DAYS_PER_WEEK).map((dayIndex) => {
    const day = startOfDay(addDays(weekStart, dayIndex)).getTime();
    return { day, seconds: getFocusedSeconds(weekSessions, getDayPeriod(day)) };
  });

  const secondsByTaskId = new Map<string, number>();
  for (const session of weekSessions) {
    const earlierSeconds = secondsByTaskId.get(session.taskId) ?? 0;
    secondsByTaskId.set(session.taskId, earlierSeconds + getSecondsInPeriod(session, week));
  }
  const taskTotals = tasks
    .filter((task) => secondsByTaskId.has(task.id))
    .map((task) => ({ task, seconds: secondsByTaskId.get(task.id) ?? 0 }));

  return {
    dayTotals,
    taskTotals: orderBy(taskTotals, ['seconds'], ['desc']),
    totalSeconds: sumBy(dayTotals, ({ seconds }) => seconds),
    hasEarlierFocusTime: sessions.some(
      (session) => session.startedAt < week.start && isCreditedSession(session),
    ),
  };
}
