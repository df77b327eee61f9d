import { attempt, once } from 'es-toolkit';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundId } from '@/shared/model/settings';

import type { Player } from '../services';

const SOUND_ASSETS: Record<SoundId, number> = {
  bell: require('@/assets/sounds/bell.wav'),
  chime: require('@/assets/sounds/chime.wav'),
  beep: require('@/assets/sounds/beep.wav'),
};

export function createDevicePlayer(): Player {
  let loadedSound: { soundId: SoundId; audioPlayer: AudioPlayer } | undefined;
  /** The `onError` of the playback in progress. */
  let reportPlaybackError: (() => void) | undefined;

  function unloadSound(): void {
    const audioPlayer = loadedSound?.audioPlayer;
    loadedSound = undefined;
    audioPlayer?.remove();
    audioPlayer?.release();
  }

  /** Unloads the failed sound, so that the next playback loads it again. */
  function handleError(): void {
    reportPlaybackError?.();
    unloadSound();
  }

  function loadSound(soundId: SoundId): AudioPlayer {
    if (loadedSound?.soundId === soundId) return loadedSound.audioPlayer;
    unloadSound();
    const audioPlayer = createAudioPlayer(SOUND_ASSETS[soundId]);
    // A load failure does not throw; it arrives only in this event.
    audioPlayer.addListener('playbackStatusUpdate', (status) => {
      if (loadedSound?.audioPlayer !== audioPlayer) return;
      if (status.error) handleError();
      if (status.didJustFinish) reportPlaybackError = undefined;
    });
    loadedSound = { soundId, audioPlayer };
    return audioPlayer;
  }

  async function startPlayback(soundId: SoundId, volume: number): Promise<void> {
    // Without `mixWithOthers`, Android pauses the user's music and does not resume it.
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
    const audioPlayer = loadSound(soundId);
    audioPlayer.volume = volume;
    // A player stays at the end of its sound after playing it.
    await audioPlayer.seekTo(0);
    if (loadedSound?.audioPlayer === audioPlayer) audioPlayer.play();
  }

  return {
    // A failure here is reported when the sound is played and fails to load again.
    preloadSound: (soundId) => void attempt(() => loadSound(soundId)),

    playSound(soundId, volume, onError) {
      reportPlaybackError = once(onError);
      startPlayback(soundId, volume).catch(handleError);
    },
  };
}
