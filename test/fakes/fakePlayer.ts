import type { SoundId } from '@/shared/model/settings';
import type { Player } from '@/shared/services/services';

export class FakePlayer implements Player {
  isFailing = false;
  preloadedSoundId?: SoundId;
  readonly playedSounds: { soundId: SoundId; volume: number }[] = [];

  preloadSound(soundId: SoundId) {
    this.preloadedSoundId = soundId;
  }

  playSound(soundId: SoundId, volume: number, onError: () => void) {
    if (this.isFailing) onError();
    else this.playedSounds.push({ soundId, volume });
  }
}
