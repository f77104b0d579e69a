import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { findExecutable } from '@/dev/stack/prerequisites';
import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';

import { sumDurationMs } from './animation/motion';
import { createFrameRenderer, type Scene } from './animation/scene';
import { MUSIC_SAMPLE_RATE, synthesizeMusic } from './music';

export const CLIP_FRAME_RATE = 30;

export function countFrames({ phases }: Scene): number {
  return Math.floor((sumDurationMs(phases) * CLIP_FRAME_RATE) / 1000);
}

function* renderFrames(scene: Scene): Iterable<Buffer> {
  const renderFrame = createFrameRenderer(scene);
  for (let frameIndex = 0; frameIndex < countFrames(scene); frameIndex += 1) {
    yield renderFrame((frameIndex * 1000) / CLIP_FRAME_RATE);
  }
}

/** Writes `scene` as an H.264 MP4. The audio track is silent until `musicStartMs`, or throughout when that is null. */
export function renderClip(scene: Scene, musicStartMs: number | null, outputFile: string): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const durationMs = (countFrames(scene) * 1000) / CLIP_FRAME_RATE;
    const audioFile = path.join(directory, 'audio.raw');
    await writeFile(audioFile, synthesizeMusic(durationMs, musicStartMs ?? durationMs));

    const { width, height } = scene.size;
    const ffmpeg = spawn(
      findExecutable('ffmpeg') ?? 'ffmpeg',
      [
        ...`-v error -y -f rawvideo -pix_fmt rgba -s ${width}x${height} -r ${CLIP_FRAME_RATE} -i -`.split(' '),
        ...`-f f32le -ar ${MUSIC_SAMPLE_RATE} -ac 1 -i`.split(' '),
        audioFile,
        ...'-vf scale=out_color_matrix=bt709 -colorspace bt709 -pix_fmt yuv420p'.split(' '),
        ...'-c:v libx264 -preset superfast -crf 24 -g 15 -c:a aac -movflags +faststart -f mp4'.split(' '),
        outputFile,
      ],
      { stdio: ['pipe', 'ignore', 'inherit'] },
    );
    const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(renderFrames(scene), ffmpeg.stdin)]);
    if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while writing outputFile "${outputFile}"`);
  });
}
