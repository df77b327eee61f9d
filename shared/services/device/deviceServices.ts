import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { deviceAppearanceController } from './appearanceController';
import { deviceAppLifecycle } from './appLifecycle';
import { deviceDialogPresenter } from './dialogPresenter';
import { deviceHapticFeedback } from './hapticFeedback';
import { deviceIdGenerator } from './idGenerator';
import { deviceLocale } from './locale';
import { deviceMotionSensor } from './motionSensor';
import { createDeviceNotifier } from './notifier';
import { createDevicePlayer } from './player';
import { deviceToastPresenter } from './toastPresenter';
import { deviceWakeLock } from './wakeLock';

export function createDeviceServices(): Services {
  return {
    appearanceController: deviceAppearanceController,
    appLifecycle: deviceAppLifecycle,
    dialogPresenter: deviceDialogPresenter,
    hapticFeedback: deviceHapticFeedback,
    idGenerator: deviceIdGenerator,
    locale: deviceLocale,
    motionSensor: deviceMotionSensor,
    notifier: createDeviceNotifier(),
    player: createDevicePlayer(),
    storage: AsyncStorage,
    toastPresenter: deviceToastPresenter,
    wakeLock: deviceWakeLock,
  };
}
