import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';

import { getDayPeriod, getFocusedSeconds } from '@/features/statistics/utils/focusTime';
import { getStreakDayCount } from '@/features/statistics/utils/streak';
import { getWeekStart, getWeekStatistics } from '@/features/statistics/utils/weekStatistics';
import {
  pauseSession,
  resumeSession,
  syncSessionWithClock,
} from '@/features/timer/store/activeSessionReducers';
import { endSession } from '@/features/timer/store/endSessionReducers';
import { startSession } from '@/features/timer/store/startSessionReducers';
import type { Session } from '@/shared/model/session';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import { buildSession, buildState, buildTodoTasks, NOW } from '@/test/support/stateFactories';

const DAY_MILLISECONDS = 86_400_000;

function getMinutesOnDays(sessions: Session[], ...localDates: string[]) {
  return localDates.map(
    (date) => getFocusedSeconds(sessions, getDayPeriod(new Date(`${date}T12:00`))) / 60,
  );
}

/** Runs for 10 minutes on 5 January and for 15 minutes on 7 January. */
const sessionPausedForADay = buildSession('A', '2027-01-05T23:30Z', 25, {
  pauseIntervals: [{ startedAt: '2027-01-05T23:40:00.000Z', endedAt: '2027-01-07T09:00:00.000Z' }],
  endedAt: '2027-01-07T09:15:00.000Z',
});

describe('day totals', () => {
  test.each(['UTC', 'America/New_York', 'Asia/Kolkata'])(
    'split 23:50–00:15 into 10 and 15 minutes in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      const sessions = [buildSession('A', '2027-01-05T23:50', 25)];

      expect(getMinutesOnDays(sessions, '2027-01-05', '2027-01-06')).toEqual([10, 15]);
    },
  );

  test('include no paused time', () => {
    expect(
      getMinutesOnDays([sessionPausedForADay], '2027-01-05', '2027-01-06', '2027-01-07'),
    ).toEqual([10, 0, 15]);
  });

  test('give nothing to the day that begins when a session ends', () => {
    const sessions = [buildSession('A', '2027-01-05T23:30Z', 30)];

    expect(getMinutesOnDays(sessions, '2027-01-05', '2027-01-06')).toEqual([30, 0]);
  });

  test('sum to elapsedSeconds for any pauses and clock changes', () => {
    const stepsArbitrary = fc.array(
      fc.integer({ min: -DAY_MILLISECONDS / 4, max: DAY_MILLISECONDS }),
      { maxLength: 6 },
    );
    const property = fc.property(
      fc.integer({ min: 1, max: 999 }),
      stepsArbitrary,
      (minutes, steps) => {
        let now = NOW;
        let state = buildState({ tasks: buildTodoTasks('A') });
        state = startSession(state, { sessionId: 'S', taskId: 'A', kind: 'focus', minutes, now });
        steps.forEach((milliseconds, index) => {
          now = new Date(now.getTime() + milliseconds);
          state = (index % 2 === 0 ? pauseSession : resumeSession)(
            syncSessionWithClock(state, now),
            now,
          );
        });
        const { sessions } = endSession(state, now);

        const parts = range(-3, 9).map((day) =>
          getFocusedSeconds(sessions, getDayPeriod(NOW.getTime() + day * DAY_MILLISECONDS)),
        );
        expect(sum(parts)).toBe(sessions[0]?.elapsedSeconds);
      },
    );

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });
});

// Santiago changes at midnight, so one of its days starts at 01:00.
describe.each([
  ['America/New_York', '2027-03-14', 23],
  ['America/New_York', '2027-11-07', 25],
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2024-09-08', 23],
  ['America/Santiago', '2024-04-06', 25],
])('in %s, where %s has %i hours', (timeZone, date, hourCount) => {
  /** Returns sessions that cover the four days on each side of `date` without a gap. */
  function buildContinuousSessions() {
    const noon = new Date(`${date}T12:00`).getTime();
    return range(-8, 8).map((index) =>
      buildSession('A', new Date(noon + (index * DAY_MILLISECONDS) / 2).toISOString(), 720),
    );
  }

  beforeEach(() => setTimeZone(timeZone));

  test('each day of the week gets exactly its own hours', () => {
    const day = new Date(`${date}T12:00`);
    const weekStart = getWeekStart(day.getTime(), (day.getDay() + 4) % 7);

    const { dayTotals } = getWeekStatistics([], buildContinuousSessions(), weekStart);

    expect(dayTotals.map(({ seconds }) => seconds / 3600)).toEqual([
      24,
      24,
      24,
      hourCount,
      24,
      24,
      24,
    ]);
  });

  test('the streak counts that day once', () => {
    const lastDay = new Date(`${date}T12:00`).getTime() + 4 * DAY_MILLISECONDS;

    expect(getStreakDayCount(buildContinuousSessions(), lastDay)).toBe(9);
  });
});

describe('the streak on 8 January', () => {
  const buildSessionsOn = (days: number[]) =>
    days.map((day) => buildSession('A', `2027-01-0${day}T10:00Z`, 25));

  test.each([
    [[], 0],
    [[8], 1],
    [[6, 7, 8], 3],
    [[6, 7], 2],
    [[5, 6], 0],
    [[4, 5, 7, 8], 2],
    [[8, 6, 7, 9], 3],
  ])('for focus time on days %j is %i', (days, expectedDayCount) => {
    expect(getStreakDayCount(buildSessionsOn(days), NOW.getTime())).toBe(expectedDayCount);
  });

  test('counts both days of a session across midnight', () => {
    expect(getStreakDayCount([buildSession('A', '2027-01-07T23:50Z', 25)], NOW.getTime())).toBe(2);
  });

  test('ends at a day that a session spent paused', () => {
    expect(getStreakDayCount([sessionPausedForADay], NOW.getTime())).toBe(1);
  });

  test.each([
    ['a break', buildSession('A', '2027-01-08T10:00Z', 5, { kind: 'break' })],
    ['a session stopped at once', buildSession('A', '2027-01-08T10:00Z', 0)],
  ])('does not count %s', (_description, session) => {
    expect(getStreakDayCount([session], NOW.getTime())).toBe(0);
  });
});
