import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { SAMPLE_RATE_HZ } from './spectrogram';

/** About -70 dB relative to full scale, which is below the noise floor of a phone's microphone. */
const SILENCE_AMPLITUDE = 0.0003;
const MIN_AUDIBLE_SAMPLE_COUNT = SAMPLE_RATE_HZ / 2;

export type DecodedAudio = { status: 'audible'; samples: Float32Array } | { status: 'noAudioTrack' | 'silence' };

function isAudible(samples: Float32Array): boolean {
  let audibleSampleCount = 0;
  for (const sample of samples) {
    if (Math.abs(sample) > SILENCE_AMPLITUDE) audibleSampleCount += 1;
    if (audibleSampleCount >= MIN_AUDIBLE_SAMPLE_COUNT) return true;
  }
  return false;
}

/**
 * Decodes up to `maxDurationMs` of the audio at `source` to mono at SAMPLE_RATE_HZ. Sample 0 is at time 0 of the
 * video, also when the audio track starts later. Rejects with `FfmpegError` for an unreadable file.
 */
export async function decodeAudio(source: string, maxDurationMs: number): Promise<DecodedAudio> {
  const { audio } = await probeMedia(source);
  if (!audio) return { status: 'noAudioTrack' };

  const output = await runFfmpeg([
    ...buildInputArguments(source, { durationMs: maxDurationMs }),
    ...['-map', `0:${audio.streamIndex}`, '-af', `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`],
    ...['-ac', '1', '-f', 'f32le', 'pipe:1'],
  ]);
  // The copy aligns the bytes for the Float32Array view.
  const samples = new Float32Array(new Uint8Array(output).buffer);
  return isAudible(samples) ? { status: 'audible', samples } : { status: 'silence' };
}
