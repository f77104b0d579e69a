import { execFileSync } from 'node:child_process';

export const RECORDED_VIDEO_DURATION_MS = 10_000;

/** Returns a tiny playable MP4 for `MemoryCamera.videoBytes`. */
export function createRecordedVideo(): Uint8Array {
  const source = `color=white:size=64x36:rate=5:duration=${RECORDED_VIDEO_DURATION_MS / 1000}`;
  const output = ['-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', 'pipe:1'];
  return new Uint8Array(execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', source, ...output]));
}
