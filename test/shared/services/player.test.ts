import { noop } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { setImmediate as waitForPromises } from 'node:timers/promises';

import { createDevicePlayer } from '@/shared/services/device/player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const audioPlayer = {
  volume: 1,
  addListener: jest.fn(),
  seekTo: jest.fn(),
  play: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

function emitStatus(status: { error?: string; didJustFinish?: boolean }) {
  const [eventName, listener] = audioPlayer.addListener.mock.lastCall;
  if (eventName === 'playbackStatusUpdate') listener(status);
}

async function playBell(player = createDevicePlayer()) {
  const onError = jest.fn();
  player.playSound('bell', 0.4, onError);
  await waitForPromises();
  return onError;
}

beforeEach(() => {
  jest.clearAllMocks();
  (createAudioPlayer as jest.Mock).mockReturnValue(audioPlayer);
});

test('respects silent mode and lets music continue', async () => {
  await playBell();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('plays from the start at the given volume', async () => {
  await playBell();

  expect(audioPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(audioPlayer.volume).toBe(0.4);
  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

test.each([
  ['the audio mode is set', setAudioModeAsync as jest.Mock],
  ['the seek has finished', audioPlayer.seekTo],
])('does not play until %s', async (_condition, pendingCall) => {
  pendingCall.mockReturnValueOnce(new Promise(noop));

  await playBell();

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test('reuses the preloaded player', async () => {
  const player = createDevicePlayer();
  player.preloadSound('bell');

  await playBell(player);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('releases the previous sound when another is loaded', () => {
  const player = createDevicePlayer();

  player.preloadSound('bell');
  player.preloadSound('beep');

  expect(audioPlayer.release).toHaveBeenCalledTimes(1);
});

test('reports a rejected call', async () => {
  audioPlayer.seekTo.mockRejectedValueOnce(new Error('Simulated seek failure'));

  expect(await playBell()).toHaveBeenCalledTimes(1);
});

test('reports an error status once', async () => {
  const onError = await playBell();

  emitStatus({ error: 'Source error' });
  emitStatus({ error: 'Source error' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('loads a sound again after its preload failed', async () => {
  const player = createDevicePlayer();
  player.preloadSound('bell');
  emitStatus({ error: 'Source error' });

  await playBell(player);

  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
});
