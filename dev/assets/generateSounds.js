// Writes the alert sounds to assets/sounds. Usage: node dev/assets/generateSounds.js

const { clamp, meanBy, sumBy, windowed } = require('es-toolkit');
const { Buffer } = require('node:buffer');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const ATTACK_SECONDS = 0.008;
const LOUDNESS_WINDOW_SECONDS = 0.4;
const TARGET_RMS = 0.28;

// A partial's frequency is `ratio` times the note's, and its amplitude falls by a factor of e every
// `decaySeconds`. Every frequency is above 600 Hz, because phone speakers attenuate lower ones.
const SOUNDS = {
  // Two strikes with inharmonic partials. The detuned pair beats at about 3 Hz.
  bell: {
    durationSeconds: 3.6,
    releaseSeconds: 0.6,
    partials: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.8 },
      { ratio: 1.004, amplitude: 0.2, decaySeconds: 0.9 },
      { ratio: 2, amplitude: 0.35, decaySeconds: 0.55 },
      { ratio: 2.76, amplitude: 0.3, decaySeconds: 0.35 },
      { ratio: 5.4, amplitude: 0.1, decaySeconds: 0.12 },
    ],
    notes: [
      { frequency: 740, startSeconds: 0, endSeconds: 3.6 },
      { frequency: 740, startSeconds: 1.1, endSeconds: 3.6 },
    ],
  },
  // An ascending G major arpeggio.
  chime: {
    durationSeconds: 3,
    releaseSeconds: 0.5,
    partials: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.5 },
      { ratio: 2, amplitude: 0.12, decaySeconds: 0.25 },
      { ratio: 4, amplitude: 0.06, decaySeconds: 0.08 },
    ],
    notes: [783.99, 987.77, 1174.66, 1567.98].map((frequency, index) => ({
      frequency,
      startSeconds: index * 0.26,
      endSeconds: 3,
    })),
  },
  // Two groups of three pulses.
  beep: {
    durationSeconds: 2.2,
    releaseSeconds: 0.03,
    partials: [
      { ratio: 1, amplitude: 1, decaySeconds: Infinity },
      { ratio: 3, amplitude: 0.1, decaySeconds: Infinity },
    ],
    notes: [0, 0.24, 0.48, 1.2, 1.44, 1.68].map((startSeconds) => ({
      frequency: 1046.5,
      startSeconds,
      endSeconds: startSeconds + 0.15,
    })),
  },
};

/** Returns a raised-cosine gain that is 0 for `progress` <= 0 and 1 for `progress` >= 1. */
function getFadeGain(progress) {
  return (1 - Math.cos(Math.PI * clamp(progress, 0, 1))) / 2;
}

function getNoteSample({ partials, releaseSeconds }, note, timeSeconds) {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  const attackGain = getFadeGain(elapsedSeconds / ATTACK_SECONDS);
  const releaseGain = getFadeGain((note.endSeconds - timeSeconds) / releaseSeconds);
  const sample = sumBy(partials, ({ ratio, amplitude, decaySeconds }) => {
    const phase = 2 * Math.PI * note.frequency * ratio * elapsedSeconds;
    return amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase);
  });
  return attackGain * releaseGain * sample;
}

function synthesizeSound(sound) {
  return Array.from({ length: Math.round(sound.durationSeconds * SAMPLE_RATE) }, (_, index) =>
    sumBy(sound.notes, (note) => getNoteSample(sound, note, index / SAMPLE_RATE)),
  );
}

/** Scales `samples` so that the RMS of their loudest window is `TARGET_RMS`. */
function normalizeLoudness(samples) {
  const windowLength = LOUDNESS_WINDOW_SECONDS * SAMPLE_RATE;
  const rmsValues = windowed(samples, windowLength, windowLength / 40).map((windowSamples) =>
    Math.sqrt(meanBy(windowSamples, (sample) => sample ** 2)),
  );
  const gain = TARGET_RMS / Math.max(...rmsValues);
  return samples.map((sample) => sample * gain);
}

/** Encodes `samples` as 16-bit PCM mono. Throws a RangeError for a sample outside -1 to 1. */
function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [soundId, sound] of Object.entries(SOUNDS)) {
  const samples = normalizeLoudness(synthesizeSound(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${soundId}.wav`), encodeWav(samples));
}
