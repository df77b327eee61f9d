import type { SoundId, ThemeSetting } from '@/shared/model/settings';

import type { Notifier } from './notifier';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Player {
  /** Loads a sound ahead of time, so that `playSound` starts without a delay. */
  preloadSound(soundId: SoundId): void;
  /** Plays a sound from its start at a `volume` of 0–1. Calls `onError` at most once. */
  playSound(soundId: SoundId, volume: number, onError: () => void): void;
}

/** In g, with gravity included. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  subscribe(listener: (acceleration: Acceleration) => void): Unsubscribe;
}

export type HapticEvent = 'lift' | 'drop' | 'complete' | 'delete' | 'start' | 'expiry';

export interface HapticFeedback {
  playHaptic(event: HapticEvent): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface PresentedToast {
  message: string;
  action?: ToastAction;
  /** The height of the controls at the bottom of the window that the toast must clear. */
  bottomOffset: number;
}

export interface ToastPresenter {
  /** Replaces the visible toast. The toast stays until `dismissToast` or a press on its action. */
  showToast(toast: PresentedToast): void;
  dismissToast(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DialogPresenter {
  /** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export interface AppearanceController {
  /** Applies `theme` to native dialogs, pickers and keyboards. */
  setTheme(theme: ThemeSetting): void;
  setWindowBackground(color: string): void;
  hideSplashScreen(): void;
}

/** `inactive` is iOS only: the app is visible but covered by system UI. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  uses24HourClock(): boolean;
  /** Returns 0 for Sunday to 6 for Saturday. */
  getFirstWeekday(): number;
}

export interface IdGenerator {
  generateId(): string;
}

/** Every native capability that the features use. An entry point supplies the implementations. */
export interface Services {
  appearanceController: AppearanceController;
  appLifecycle: AppLifecycle;
  dialogPresenter: DialogPresenter;
  hapticFeedback: HapticFeedback;
  idGenerator: IdGenerator;
  locale: DeviceLocale;
  motionSensor: MotionSensor;
  notifier: Notifier;
  player: Player;
  storage: KeyValueStorage;
  toastPresenter: ToastPresenter;
  wakeLock: WakeLock;
}
