// Writes assets/sounds/<tone>.wav. Run with `npx tsx scripts/generateTones.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { TONES, type Tone } from '../src/services/types';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE = 32_767;
/** Long enough to prevent a click at either end of a note. */
const FADE_MS = 6;

interface ToneDefinition {
  /** Each note is followed by `gapMs` of silence. */
  notes: { frequencyHz: number; durationMs: number; gapMs: number }[];
  /** Relative amplitudes, starting with the fundamental. */
  harmonics: number[];
  peakAmplitude: number;
}

// A phone speaker reproduces little below 700 Hz, so the low tones get their loudness from
// harmonics. The tones also differ in rhythm, which carries through noise better than pitch does.
const TONE_DEFINITIONS: Record<Tone, ToneDefinition> = {
  new_order: {
    notes: [{ frequencyHz: 2093, durationMs: 140, gapMs: 40 }],
    harmonics: [1, 0.15],
    peakAmplitude: 0.9,
  },
  duplicate: {
    notes: [
      { frequencyHz: 392, durationMs: 210, gapMs: 100 },
      { frequencyHz: 392, durationMs: 210, gapMs: 40 },
    ],
    harmonics: [1, 0.8, 0.9, 0.4, 0.5],
    peakAmplitude: 0.95,
  },
  error: {
    notes: [
      { frequencyHz: 1175, durationMs: 150, gapMs: 20 },
      { frequencyHz: 831, durationMs: 150, gapMs: 20 },
      { frequencyHz: 587, durationMs: 480, gapMs: 40 },
    ],
    harmonics: [1, 0, 0.6, 0, 0.4, 0, 0.25],
    peakAmplitude: 0.95,
  },
  queued: {
    notes: [{ frequencyHz: 880, durationMs: 80, gapMs: 40 }],
    harmonics: [1, 0.3],
    peakAmplitude: 0.7,
  },
};

function countSamples(durationMs: number): number {
  return Math.round((durationMs / 1000) * SAMPLE_RATE_HZ);
}

function synthesizeNote(frequencyHz: number, durationMs: number, harmonics: number[]): number[] {
  const sampleCount = countSamples(durationMs);
  const fadeSampleCount = countSamples(FADE_MS);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, Math.min(sampleIndex, sampleCount - sampleIndex) / fadeSampleCount);
    const partials = harmonics.map((amplitude, index) => amplitude * Math.sin((index + 1) * phase));
    return gain * partials.reduce((sum, partial) => sum + partial);
  });
}

function synthesizeTone({ notes, harmonics, peakAmplitude }: ToneDefinition): number[] {
  const samples = notes.flatMap(({ frequencyHz, durationMs, gapMs }) => [
    ...synthesizeNote(frequencyHz, durationMs, harmonics),
    ...Array<number>(countSamples(gapMs)).fill(0),
  ]);
  const gain = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample * gain);
}

/** Encodes mono 16-bit PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const tone of TONES) {
  const wav = encodeWav(synthesizeTone(TONE_DEFINITIONS[tone]));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${tone}.wav`), wav);
}
