import { act, cleanup, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import type { AppStatus } from '@/shared/services/services';
import { createStateRepository } from '@/shared/storage/stateRepository';
import type { Size } from '@/shared/utils/geometry';
import { createFakeServices } from '@/test/fakes/fakeServices';

import { routeContext } from './routeContext';
import { buildState, NOW, type StateFields } from './stateFactories';
import { loadStoredState } from './storedState';

export const PHONE_PORTRAIT = { width: 400, height: 800 };
export const PHONE_LANDSCAPE = { width: 800, height: 400 };
export const TABLET_LANDSCAPE = { width: 1200, height: 800 };

/** The fake services of the current test. Like a real device, they outlive a relaunch. */
export const device = createFakeServices();

function applyWindowSize(size: Size, fontScale = 1) {
  const metrics = { ...size, scale: 2, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(device, createFakeServices());
  applyWindowSize(PHONE_PORTRAIT);
});

afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});

/** Runs `action`, then lets the promises and renders that it causes finish. No fake time passes. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    // A handler's promise is not awaited, because it can wait for the answer to a dialog.
    action();
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function advanceTime({ minutes = 0, seconds = 0, milliseconds = 0 }) {
  await act(() => jest.advanceTimersByTimeAsync(minutes * 60_000 + seconds * 1000 + milliseconds));
  await runAndSettle(noop);
}

export async function setAppStatus(status: AppStatus) {
  await runAndSettle(() => device.appLifecycle.setStatus(status));
}

export async function setWindowSize(size: Size, fontScale?: number) {
  await runAndSettle(() => applyWindowSize(size, fontScale));
}

export async function storeState(fields: StateFields) {
  await createStateRepository(device).saveState(buildState(fields));
  device.storage.calls = [];
}

/** Renders the real routes. If `storedFields` is given, it replaces the stored state first. */
export async function launchApp(storedFields?: StateFields) {
  if (storedFields) await storeState(storedFields);
  device.appLifecycle.setStatus('active');
  render(<App services={device} routeContext={routeContext} />);
  await advanceTime({});
}

/** Force-quits the app. On both platforms an app leaves the foreground before that is possible. */
export async function quitApp() {
  await setAppStatus('background');
  screen.unmount();
}

export async function relaunchApp() {
  await quitApp();
  await launchApp();
}

/** Waits for the debounced save, and returns the state that is then in storage. */
export async function readSavedState() {
  await advanceTime({ milliseconds: 300 });
  return loadStoredState(device);
}
