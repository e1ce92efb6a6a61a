// Synthesizes assets/new-order.wav. Run `npx tsx dev/artwork/renderChime.ts` after editing the notes.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
const DURATION_SECONDS = 3;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;

// A rising major triad, played twice, in the range where phone speakers are loudest.
const NOTES = [0, 0.9].flatMap((startSeconds) =>
  [1047, 1319, 1568].map((frequencyHz, index) => ({
    frequencyHz,
    startSeconds: startSeconds + index * 0.18,
  })),
);

function getAmplitude(seconds: number): number {
  return NOTES.reduce((sum, { frequencyHz, startSeconds }) => {
    const age = Math.max(seconds - startSeconds, 0);
    const envelope = Math.min(age * 200, 1) * Math.exp(-age * 5);
    return sum + envelope * Math.sin(2 * Math.PI * frequencyHz * age);
  }, 0);
}

function encodeMonoWave(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wave = Buffer.alloc(HEADER_BYTES + dataBytes);
  wave.write('RIFF', 0);
  wave.writeUInt32LE(wave.length - 8, 4);
  wave.write('WAVEfmt ', 8);
  wave.writeUInt32LE(16, 16); // Size of the format chunk
  wave.writeUInt16LE(1, 20); // PCM
  wave.writeUInt16LE(1, 22); // Channel count
  wave.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wave.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wave.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wave.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wave.write('data', 36);
  wave.writeUInt32LE(dataBytes, 40);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  samples.forEach((sample, index) =>
    wave.writeInt16LE(
      Math.round((sample / peak) * 0x7fff),
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
    ),
  );
  return wave;
}

const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
  getAmplitude(index / SAMPLE_RATE_HZ),
);
writeFileSync('assets/new-order.wav', encodeMonoWave(samples));
