import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Box, Point } from '@/domain/tracking/geometry';
import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import { FfmpegError, runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

export type ColorName = 'black' | 'white' | 'red' | 'green' | 'blue' | 'other';

const PRIMARY_NAMES: Record<string, ColorName> = {
  '000': 'black',
  '111': 'white',
  '100': 'red',
  '010': 'green',
  '001': 'blue',
};

/** Returns a directory that is removed after the tests of the calling file. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'generated-media-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Encodes the lavfi `sources`, such as `color=red:size=64x36:duration=1`, to `path` and resolves to `path`. */
export async function generateMedia(path: string, sources: string[], outputArguments: string[] = []): Promise<string> {
  await runFfmpeg([...sources.flatMap((source) => ['-f', 'lavfi', '-i', source]), ...outputArguments, path]);
  return path;
}

type HdrTransfer = 'arib-std-b67' | 'smpte2084';

/** Returns output arguments that tag video as 10-bit HDR. ffmpeg 5 takes tags from options, and ffmpeg 9 from frames. */
export function buildHdrArguments(colorTransfer: HdrTransfer): string[] {
  return [
    ...[
      '-pix_fmt',
      'yuv420p10le',
      '-color_primaries',
      'bt2020',
      '-color_trc',
      colorTransfer,
      '-colorspace',
      'bt2020nc',
    ],
    ...['-vf', `setparams=color_primaries=bt2020:color_trc=${colorTransfer}:colorspace=bt2020nc`],
  ];
}

/** Encodes one second of HDR video in which every pixel has the given Y, Cb and Cr code values. */
export function generateHdrVideo(
  path: string,
  colorTransfer: HdrTransfer,
  [y, cb, cr]: readonly number[],
): Promise<string> {
  const source = `color=size=128x72:duration=1,format=yuv420p10le,lutyuv=y=${y}:u=${cb}:v=${cr}`;
  return generateMedia(path, [source], ['-crf', '1', ...buildHdrArguments(colorTransfer)]);
}

/** Copies a video with a matrix that displays it turned 90° counterclockwise. ffmpeg 6 renamed the option. */
export async function copyWithRotation(sourcePath: string, path: string): Promise<string> {
  await runFfmpeg(['-display_rotation', '90', '-i', sourcePath, '-c', 'copy', path]).catch((error: unknown) => {
    if (!(error instanceof FfmpegError)) throw error;
    return runFfmpeg(['-i', sourcePath, '-c', 'copy', '-metadata:s:v', 'rotate=90', path]);
  });
  return path;
}

/** Decodes `region` of the frame at `timeMs` to RGB. */
export function readRegion(videoPath: string, timeMs: number, { x, y, width, height }: Box): Promise<Buffer> {
  const filters = `format=rgb24,crop=${width}:${height}:${x}:${y}`;
  const input = buildInputArguments(videoPath, { startMs: timeMs });
  return runFfmpeg([...input, '-frames:v', '1', '-vf', filters, '-f', 'rawvideo', 'pipe:1']);
}

export async function readPixel(videoPath: string, timeMs: number, point: Point): Promise<number[]> {
  return [...(await readRegion(videoPath, timeMs, { ...point, width: 1, height: 1 }))];
}

export async function readColorName(videoPath: string, timeMs: number, point: Point): Promise<ColorName> {
  const levels = (await readPixel(videoPath, timeMs, point)).map((value) => (value > 200 ? 1 : value < 55 ? 0 : '?'));
  return PRIMARY_NAMES[levels.join('')] ?? 'other';
}

/** Returns whether each pixel is nearly white. `pixels` has `channelCount` bytes per pixel, the first three RGB. */
export function findWhitePixels(pixels: Uint8Array | Uint8ClampedArray, channelCount: number): boolean[] {
  return Array.from({ length: pixels.length / channelCount }, (_, index) =>
    [0, 1, 2].every((channel) => pixels[index * channelCount + channel]! > 200),
  );
}

/** Returns the peak amplitude of the sound from `startMs` to `endMs`, between 0 and 1. */
export async function measurePeakAmplitude(videoPath: string, startMs: number, endMs: number): Promise<number> {
  const input = buildInputArguments(videoPath, { startMs, durationMs: endMs - startMs });
  const bytes = await runFfmpeg([...input, '-vn', '-ac', '1', '-f', 's16le', 'pipe:1']);
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 2 ** 15;
}
