import type { ThemeSetting } from '@/shared/model/settings';
import type { HapticEvent, Services } from '@/shared/services/services';

import { FakeAppLifecycle } from './fakeAppLifecycle';
import { FakeDialogPresenter } from './fakeDialogPresenter';
import { FakeMotionSensor } from './fakeMotionSensor';
import { FakeNotifier } from './fakeNotifier';
import { FakePlayer } from './fakePlayer';
import { FakeStorage } from './fakeStorage';
import { FakeToastPresenter } from './fakeToastPresenter';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const appLifecycle = new FakeAppLifecycle();
  let idCount = 0;

  const appearanceController = {
    theme: undefined as ThemeSetting | undefined,
    windowBackground: undefined as string | undefined,
    /** Undefined while the splash screen is showing. */
    backgroundAtSplashEnd: undefined as string | undefined,
    setTheme(theme: ThemeSetting) {
      this.theme = theme;
    },
    setWindowBackground(color: string) {
      this.windowBackground = color;
    },
    hideSplashScreen() {
      this.backgroundAtSplashEnd = this.windowBackground ?? 'unset';
    },
  };

  const hapticFeedback = {
    events: [] as HapticEvent[],
    playHaptic(event: HapticEvent) {
      this.events.push(event);
    },
  };

  const wakeLock = {
    isHeld: false,
    acquire() {
      this.isHeld = true;
      return () => {
        this.isHeld = false;
      };
    },
  };

  return {
    appearanceController,
    appLifecycle,
    dialogPresenter: new FakeDialogPresenter(),
    hapticFeedback,
    idGenerator: { generateId: () => `id-${(idCount += 1)}` },
    locale: { uses24HourClock: (): boolean => true, getFirstWeekday: (): number => 1 },
    motionSensor: new FakeMotionSensor(),
    notifier: new FakeNotifier(appLifecycle),
    player: new FakePlayer(),
    storage: new FakeStorage(),
    toastPresenter: new FakeToastPresenter(),
    wakeLock,
  } satisfies Services;
}
