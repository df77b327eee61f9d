import './preview.css';

import { deviceAppLifecycle } from '@/shared/services/device/appLifecycle';
import { deviceIdGenerator } from '@/shared/services/device/idGenerator';
import { deviceLocale } from '@/shared/services/device/locale';
import { createDevicePlayer } from '@/shared/services/device/player';
import { deviceWakeLock } from '@/shared/services/device/wakeLock';
import type { Services } from '@/shared/services/services';
import { createStateRepository } from '@/shared/storage/stateRepository';
import { ROOT_KEY } from '@/shared/storage/storageFormat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';

import { emulateNativeLayout } from './emulateNativeLayout';
import { emulateNativeSubmit } from './emulateNativeSubmit';
import { emulateNativeTouches } from './emulateNativeTouches';
import { fakeAppearanceController } from './fakeAppearanceController';
import { fakeDialogPresenter } from './fakeDialogPresenter';
import { fakeMotionSensor } from './fakeMotionSensor';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeToastPresenter } from './fakeToastPresenter';
import { createSampleState } from '../sampleData/sampleState';

/** In a browser, expo-localization does not report the clock format. */
function uses24HourClock(): boolean {
  return !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** Returns the device services that work in a browser, and fakes for the others. */
export async function setUpPreview(): Promise<Services> {
  const query = new URLSearchParams(location.search);
  const services: Services = {
    appLifecycle: deviceAppLifecycle,
    idGenerator: deviceIdGenerator,
    locale: { ...deviceLocale, uses24HourClock },
    player: createDevicePlayer(),
    storage: AsyncStorage,
    wakeLock: deviceWakeLock,
    appearanceController: fakeAppearanceController,
    dialogPresenter: fakeDialogPresenter,
    hapticFeedback: { playHaptic: noop },
    motionSensor: fakeMotionSensor,
    notifier: createFakeNotifier({ isPermissionGranted: !query.has('denyNotifications') }),
    toastPresenter: createFakeToastPresenter(),
  };

  emulateNativeLayout();
  emulateNativeSubmit();
  emulateNativeTouches();
  if (query.has('sampleData') && (await services.storage.getItem(ROOT_KEY)) === null) {
    await createStateRepository(services).saveState(createSampleState(new Date()));
  }
  return services;
}
