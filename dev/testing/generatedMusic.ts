import { writeFileSync } from 'node:fs';

import { SAMPLE_RATE_HZ } from '@/functions/src/alignment/spectrogram';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

const NOTE_DURATION_SECONDS = 0.25;
const HARMONIC_NUMBERS = [1, 2, 3, 4];

export interface MelodyOptions {
  /** Melodies with different seeds are unrelated. */
  seed?: number;
  /** The position in the melody at the first sample. A negative value gives a silent lead-in. */
  startSeconds?: number;
  durationSeconds: number;
  speedRatio?: number;
  /** The melody repeats exactly after this time. */
  loopSeconds?: number;
  /** The amplitude of added white noise. The melody's peak is about 0.4. */
  noiseAmplitude?: number;
}

/** Maps two integers to a reproducible fraction from 0 to 1. */
function hashToFraction(seed: number, index: number): number {
  return Math.abs((Math.sin(seed * 78.233 + index * 12.9898) * 43_758.5453) % 1);
}

/** Returns a pseudo-random melody of decaying notes, mono at SAMPLE_RATE_HZ. */
export function generateMelody(options: MelodyOptions): Float32Array {
  const { seed = 1, startSeconds = 0, durationSeconds, speedRatio = 1, loopSeconds = Infinity } = options;
  return Float32Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const noise = (options.noiseAmplitude ?? 0.01) * (2 * hashToFraction(startSeconds + 100, sampleIndex) - 1);
    const positionSeconds = (startSeconds + (speedRatio * sampleIndex) / SAMPLE_RATE_HZ) % loopSeconds;
    if (positionSeconds < 0) return noise;

    const semitone = Math.floor(24 * hashToFraction(seed, Math.floor(positionSeconds / NOTE_DURATION_SECONDS)));
    const noteSeconds = positionSeconds % NOTE_DURATION_SECONDS;
    const phase = 2 * Math.PI * 220 * 2 ** (semitone / 12) * noteSeconds;
    const tone = HARMONIC_NUMBERS.reduce((sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic, 0);
    return noise + 0.25 * Math.exp(-6 * noteSeconds) * tone;
  });
}

/** Writes a small MP4 whose sound is `samples`, starting `audioDelaySeconds` into the video. Resolves to `path`. */
export async function writeVideoWithSound(path: string, samples: Float32Array, audioDelaySeconds = 0): Promise<string> {
  const samplesPath = `${path}.f32`;
  writeFileSync(samplesPath, samples);
  const durationSeconds = audioDelaySeconds + samples.length / SAMPLE_RATE_HZ;
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', `testsrc=size=96x54:rate=5:duration=${durationSeconds}`],
    ...['-itsoffset', `${audioDelaySeconds}`, '-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-i', samplesPath],
    ...['-pix_fmt', 'yuv420p', '-ar', '22050', path],
  ]);
  return path;
}
