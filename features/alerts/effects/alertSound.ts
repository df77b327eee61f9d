import type { Runtime } from '@/shared/runtime/runtime';
import type { Unsubscribe } from '@/shared/services/services';
import { getActiveSession } from '@/shared/store/selectors';

/** Plays the chosen sound at the set volume. If audio fails, vibrates and shows a toast instead. */
export function playAlertSound({ rootStore, services, toastQueue }: Runtime): void {
  const { soundId, volume } = rootStore.getState().settings;
  services.player.playSound(soundId, volume, () => {
    services.hapticFeedback.playHaptic('expiry');
    toastQueue.showToast({ message: 'The alert sound could not be played', priority: 'failure' });
  });
}

/** Keeps the chosen sound loaded while a session is active. */
export function startSoundPreloading({ rootStore, services }: Runtime): Unsubscribe {
  function preloadSound(): void {
    const state = rootStore.getState();
    if (getActiveSession(state)) services.player.preloadSound(state.settings.soundId);
  }
  preloadSound();
  return rootStore.subscribe(preloadSound);
}
