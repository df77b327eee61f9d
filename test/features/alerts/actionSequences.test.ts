import { sumBy, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { startAlerts } from '@/features/alerts/effects/startAlerts';
import { getExpectedNotifications } from '@/features/alerts/store/expectedNotifications';
import type { RootState } from '@/shared/model/rootState';
import { loadRuntime } from '@/shared/runtime/runtime';
import { getActiveSession, getSession, getTask } from '@/shared/store/selectors';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import { NOW } from '@/test/support/stateFactories';

import { USER_ACTIONS } from './userActionReducers';

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(USER_ACTIONS), 'start', 'relaunch', 'suspend'),
  choice: fc.nat(1000),
  /** The short waits end while the notifier is still busy. */
  waitMilliseconds: fc.constantFrom(0, 0, 30, 250, 2000, 45_000, 61_000, 200_000),
});

const scenarioArbitrary = fc.record({
  latencyMilliseconds: fc.integer({ min: 20, max: 200 }),
  steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function launchRuntime(services: FakeServices, finishedSessionIds: Set<string>) {
  services.appLifecycle.setStatus('active');
  const runtime = await loadRuntime(services);
  // A finished session can be deleted later, so each is recorded when it appears.
  runtime.rootStore.subscribe(({ sessions }) =>
    sessions
      .filter(({ state }) => state === 'finished')
      .forEach(({ id }) => finishedSessionIds.add(id)),
  );
  const subscriptions = [runtime.persistence.startAutosave(), startAlerts(runtime)];
  return { ...runtime, terminate: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}

/** Runs the steps, and returns the state and the services once every notifier call has ended. */
async function runScenario({ latencyMilliseconds, steps }: Scenario) {
  jest.useFakeTimers({ now: NOW });
  const services = createFakeServices();
  services.notifier.latencyMilliseconds = latencyMilliseconds;
  const finishedSessionIds = new Set<string>();
  let runtime = await launchRuntime(services, finishedSessionIds);

  for (const [index, { name, choice, waitMilliseconds }] of steps.entries()) {
    const userAction = USER_ACTIONS[name];
    if (userAction) {
      runtime.rootStore.dispatch(userAction, { choice, newId: `step-${index}`, now: new Date() });
    } else services.appLifecycle.setStatus('background');
    if (name === 'relaunch') runtime.terminate();
    await jest.advanceTimersByTimeAsync(
      name === 'relaunch' ? waitMilliseconds + 2000 : waitMilliseconds,
    );
    if (name === 'relaunch') runtime = await launchRuntime(services, finishedSessionIds);
    if (name === 'suspend') services.appLifecycle.setStatus('active');
  }

  // An expiry during the wait starts further notifier calls.
  let state: RootState;
  do {
    state = runtime.rootStore.getState();
    await jest.advanceTimersByTimeAsync(3000);
  } while (state !== runtime.rootStore.getState());
  return { state, ...services, finishedSessionIds };
}

async function assertAfterAnyScenario(
  check: (outcome: Awaited<ReturnType<typeof runScenario>>) => void,
) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    check(await runScenario(scenario));
  });
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
}

beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

test('exactly the expected notifications are scheduled', () =>
  assertAfterAnyScenario(({ state, notifier }) => {
    const expected = getExpectedNotifications(state).filter(
      ({ triggerAt }) => triggerAt > Date.now(),
    );

    expect(new Set(notifier.listScheduled())).toEqual(new Set(expected));
  }));

test('a reminder is scheduled only for the last session of a To-Do task', () =>
  assertAfterAnyScenario(({ state, notifier }) => {
    for (const reminder of notifier.listScheduled().filter(({ kind }) => kind === 'reminder')) {
      const { taskId } = getSession(state, reminder.sessionId!)!;
      const lastSession = state.sessions.findLast(
        (session) => session.taskId === taskId && session.kind === 'focus',
      );

      expect(getTask(state, taskId)?.status).toBe('todo');
      expect(lastSession).toMatchObject({
        id: reminder.sessionId,
        state: expect.stringMatching(/running|finished/),
      });
    }
  }));

test('no status notification outlives its running session', () =>
  assertAfterAnyScenario(({ state, notifier }) => {
    const runningId = getActiveSession(state)?.notificationId;

    expect(
      [...notifier.presented.values()].filter(
        ({ kind, id }) => kind === 'status' && id !== runningId,
      ),
    ).toEqual([]);
  }));

test('no notification is delivered twice', () =>
  assertAfterAnyScenario(({ notifier }) => {
    const deliveredIds = notifier.audibleDeliveries.map(({ id }) => id);

    expect(deliveredIds).toEqual(uniq(deliveredIds));
  }));

test('the end of each finished session is heard exactly once', () =>
  assertAfterAnyScenario(({ notifier, player, finishedSessionIds }) => {
    const endAlerts = notifier.audibleDeliveries.filter(({ kind }) => kind !== 'reminder');

    expect(endAlerts.length + player.playedSounds.length).toBe(finishedSessionIds.size);
  }));

test('focusedSeconds equals the sum over ended focus sessions', () =>
  assertAfterAnyScenario(({ state: { tasks, sessions } }) => {
    for (const task of tasks) {
      const ended = sessions.filter(
        ({ taskId, kind, endedAt }) => taskId === task.id && kind === 'focus' && endedAt,
      );

      expect(task.focusedSeconds).toBe(sumBy(ended, ({ elapsedSeconds }) => elapsedSeconds));
    }
  }));
