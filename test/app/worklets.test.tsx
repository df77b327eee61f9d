import { getAutoscrollOffset } from '@/features/tasks/utils/autoscroll';
import { getPreviewIndex } from '@/features/tasks/utils/columnGeometry';
import { launchApp, setWindowSize, TABLET_LANDSCAPE } from '@/test/support/app';
import { getGestureCallbacks } from '@/test/support/gestureCallbacks';
import { submitQuickAdd } from '@/test/support/userActions';

// Jest runs gesture callbacks on one thread, so a call that would throw on the UI thread succeeds.
// These tests inspect what the worklets Babel plugin produced instead.

interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__workletHash' in value;
}

/** Their Jest versions are plain functions. On a device they are worklets. */
const LIBRARY_WORKLET_NAMES = ['scheduleOnRN', 'withTiming'];

/** Returns the path to each plain function that `callback` is, or calls directly or indirectly. */
function findPlainFunctions(name: string, callback: unknown): string[] {
  if (typeof callback !== 'function' || LIBRARY_WORKLET_NAMES.includes(name)) return [];
  if (!isWorklet(callback)) return [name];
  // A function may stay on the JavaScript thread if it is only passed to `scheduleOnRN`.
  return Object.entries(callback.__closure)
    .filter(([capturedName]) => !callback.__initData.code.includes(`scheduleOnRN(${capturedName}`))
    .flatMap(([capturedName, value]) => findPlainFunctions(capturedName, value))
    .map((path) => `${name} > ${path}`);
}

test.each(['swipe-tea', 'column-drag', 'stroke'])(
  'the %s gesture calls only worklets',
  async (testId) => {
    await setWindowSize(TABLET_LANDSCAPE);
    await launchApp();
    await submitQuickAdd(':1 tea');

    const callbacks = Object.entries(getGestureCallbacks(testId));

    expect(callbacks.filter(([, callback]) => isWorklet(callback)).length).toBeGreaterThan(1);
    expect(callbacks.flatMap(([name, callback]) => findPlainFunctions(name, callback))).toEqual([]);
  },
);

test.each(Object.entries({ getAutoscrollOffset, getPreviewIndex }))(
  '%s, which animation callbacks call, is a worklet',
  (name, callback) => {
    expect(findPlainFunctions(name, callback)).toEqual([]);
  },
);
