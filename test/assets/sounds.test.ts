import { meanBy, windowed } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SOUND_IDS = ['bell', 'chime', 'beep'];
const SAMPLE_RATE = 44_100;
const HEADER_LENGTH = 44;

function readSoundFile(soundId: string) {
  return readFileSync(path.join(__dirname, `../../assets/sounds/${soundId}.wav`));
}

function readSamples(soundId: string) {
  const data = readSoundFile(soundId).subarray(HEADER_LENGTH);
  return Array.from(
    { length: data.length / 2 },
    (_, index) => data.readInt16LE(index * 2) / 32_768,
  );
}

function getPeak(samples: number[]) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getRms(samples: number[]) {
  return Math.sqrt(meanBy(samples, (sample) => sample ** 2));
}

function getDifferences(samples: number[]) {
  return samples.slice(1).map((sample, index) => sample - samples[index]!);
}

function convertToDecibels(amplitude: number) {
  return 20 * Math.log10(amplitude);
}

/** Returns the RMS level, in dBFS, of the loudest 400 ms of `samples`. */
function getLoudness(samples: number[]) {
  const rmsValues = windowed(samples, 0.4 * SAMPLE_RATE, 0.02 * SAMPLE_RATE).map(getRms);
  return convertToDecibels(Math.max(...rmsValues));
}

describe.each(SOUND_IDS)('%s.wav', (soundId) => {
  const samples = readSamples(soundId);

  test('is 16-bit PCM mono', () => {
    const file = readSoundFile(soundId);

    expect({
      container: file.toString('ascii', 0, 4),
      format: file.toString('ascii', 8, 12),
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRate: file.readUInt32LE(24),
      bitsPerSample: file.readUInt16LE(34),
      dataLength: file.readUInt32LE(40),
    }).toEqual({
      container: 'RIFF',
      format: 'WAVE',
      formatTag: 1,
      channelCount: 1,
      sampleRate: SAMPLE_RATE,
      bitsPerSample: 16,
      dataLength: file.length - HEADER_LENGTH,
    });
  });

  test('lasts 2 to 4 s, under the 30 s limit of an iOS notification sound', () => {
    const durationSeconds = samples.length / SAMPLE_RATE;

    expect(durationSeconds).toBeGreaterThanOrEqual(2);
    expect(durationSeconds).toBeLessThanOrEqual(4);
  });

  test('peaks below -1 dBFS', () => {
    expect(convertToDecibels(getPeak(samples))).toBeLessThan(-1);
  });

  test('is louder than -12 dBFS', () => {
    expect(getLoudness(samples)).toBeGreaterThan(-12);
  });

  test('has no discontinuity, including at its start and end', () => {
    const silence = [0, 0, 0, 0];
    const playback = [...silence, ...samples, ...silence];

    // The fourth difference is a high-pass filter: it attenuates the tones and triples a step.
    const residual = getDifferences(getDifferences(getDifferences(getDifferences(playback))));

    expect(getPeak(residual)).toBeLessThan(0.03);
  });
});

test('the sounds are equally loud to within 0.5 dB', () => {
  const levels = SOUND_IDS.map((soundId) => getLoudness(readSamples(soundId)));

  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.5);
});
