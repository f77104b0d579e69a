import { generateMelody, type MelodyOptions } from '@/dev/testing/generatedMusic';

import { alignAudio, type AudioAlignment } from './alignAudio';
import { createFingerprint } from './fingerprint';
import { SAMPLE_RATE_HZ } from './spectrogram';

const TOLERANCE_MS = 50;
const REFERENCE_SECONDS = 40;
const fingerprint = createFingerprint(generateMelody({ durationSeconds: REFERENCE_SECONDS }));

function expectMatch(alignment: AudioAlignment, expectedOffsetMs: number): void {
  expect(alignment.matchConfidence).toBeGreaterThanOrEqual(0.5);
  expect(Math.abs(alignment.offsetMs - expectedOffsetMs)).toBeLessThanOrEqual(TOLERANCE_MS);
}

test.each<[string, MelodyOptions & { startSeconds: number }]>([
  ['starts before the music', { startSeconds: -7.33, durationSeconds: 20 }],
  ['covers only the middle of the program', { startSeconds: 17.81, durationSeconds: 8 }],
  ['goes on after the reference has ended', { startSeconds: 30.4, durationSeconds: 30 }],
  ['is mostly waiting', { startSeconds: -50, durationSeconds: 58, noiseAmplitude: 0.1 }],
  ['is quieter than the noise', { startSeconds: 5.2, durationSeconds: 15, noiseAmplitude: 0.6 }],
])('finds the offset of a rehearsal that %s', (_description, options) => {
  expectMatch(alignAudio(fingerprint, generateMelody(options)), -1000 * options.startSeconds);
});

test('finds the offset through an echo', () => {
  const echo = generateMelody({ startSeconds: 9.82, durationSeconds: 12 });
  const samples = generateMelody({ startSeconds: 10, durationSeconds: 12 }).map(
    (sample, index) => sample + 0.5 * echo[index]!,
  );

  expectMatch(alignAudio(fingerprint, samples), -10_000);
});

test.each([0.99, 1.01])('measures the speed ratio %f and gives the offset at the anchor', (speedRatio) => {
  const alignment = alignAudio(fingerprint, generateMelody({ durationSeconds: 36, speedRatio }));

  expect(alignment.speedRatio).toBeCloseTo(speedRatio, 2);
  expectMatch(alignment, alignment.anchorMs / speedRatio - alignment.anchorMs);
});

test('matches one of the runs in a recording that holds two', () => {
  const run = generateMelody({ startSeconds: -4, durationSeconds: 20 });
  const alignment = alignAudio(fingerprint, Float32Array.from([...run, ...run]));

  expectMatch(alignment, alignment.offsetMs < 10_000 ? 4_000 : 24_000);
});

test('does not recognize other music', () => {
  const alignment = alignAudio(fingerprint, generateMelody({ seed: 2, durationSeconds: 20 }));

  expect(alignment.matchConfidence).toBeLessThan(0.5);
  expect(alignment.isMusicRecognized).toBe(false);
});

test('guesses the first of two exact repeats, without confidence', () => {
  const loopFingerprint = createFingerprint(generateMelody({ durationSeconds: 40, loopSeconds: 20 }));

  const alignment = alignAudio(loopFingerprint, generateMelody({ startSeconds: 5, durationSeconds: 10 }));

  expect(alignment).toMatchObject({ isMusicRecognized: true, offsetMs: -5_000 });
  expect(alignment.matchConfidence).toBeLessThan(0.5);
});

test.each([20, 20.025])('is not confident between repeats %f s apart when noise covers part of one', (loopSeconds) => {
  const options = { durationSeconds: 40, loopSeconds, noiseAmplitude: 0.05 };
  const reference = generateMelody(options);
  const [noiseStart, noiseEnd] = [8 * SAMPLE_RATE_HZ, 11 * SAMPLE_RATE_HZ];
  reference.set(generateMelody({ ...options, noiseAmplitude: 0.3 }).subarray(noiseStart, noiseEnd), noiseStart);

  const alignment = alignAudio(createFingerprint(reference), generateMelody({ startSeconds: 5, durationSeconds: 10 }));

  expect(alignment.matchConfidence).toBeLessThan(0.5);
});

test('locates a run-through that continues past an exact repeat', () => {
  const loopFingerprint = createFingerprint(generateMelody({ durationSeconds: 40, loopSeconds: 20 }));

  expectMatch(
    alignAudio(loopFingerprint, generateMelody({ startSeconds: -3, durationSeconds: 30, loopSeconds: 20 })),
    3000,
  );
});
