import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestDirectory, generateHdrVideo, generateMedia } from '@/dev/testing/generatedMedia';
import { createCropPath, getCropAt } from '@/domain/tracking/cropPath';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { buildCropCommands } from './cropCommands';
import { convertFramesToMs } from './encoding';
import { buildFollowFilters } from './framingFilters';
import { buildToneMappingTable } from './toneMapping';

const SIZE = { width: 128, height: 72 };
const FRAME_COUNT = 30;
const FRAME_BYTES = SIZE.width * SIZE.height * 3;
/** Pans right while it zooms out. */
const CROP_PATH = createCropPath(
  [
    { timeMs: 0, box: { x: 0.4, y: 0.45, width: 0.05, height: 0.1 } },
    { timeMs: 1000, box: { x: 0.55, y: 0.3, width: 0.05, height: 0.4 } },
  ],
  { frameAspectRatio: 16 / 9, outputAspectRatio: 16 / 9 },
);
const directory = createTestDirectory();

/** Follows CROP_PATH through the video at `path`, and returns the middle row of each frame as RGB. */
async function readFollowedRows(path: string): Promise<Buffer[]> {
  const options = { cropPath: CROP_PATH, startMs: 0, frameCount: FRAME_COUNT, sourceSize: SIZE, outputSize: SIZE };
  await writeFile(join(directory, 'commands'), buildCropCommands(options));
  const video = (await probeMedia(path)).video!;
  await writeFile(join(directory, 'table.cube'), buildToneMappingTable(video.colorTransfer));
  const source = { ...video, toneMappingFileName: video.isHdr ? 'table.cube' : null };
  const filters = `fps=30,${buildFollowFilters(source, SIZE, 'commands')}`;
  const frames = await runFfmpeg(['-i', path, '-vf', filters, '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'], {
    workingDirectory: directory,
  });
  return Array.from({ length: FRAME_COUNT }, (_, index) =>
    frames.subarray((index + 0.5) * FRAME_BYTES).subarray(0, SIZE.width * 3),
  );
}

test("every frame shows the crop path's region, to a pixel and a half", async () => {
  const leftHalfWhite = 'color=black:size=128x72:duration=1,drawbox=w=64:color=white:thickness=fill';

  const rows = await readFollowedRows(await generateMedia(join(directory, 'halves.mp4'), [leftHalfWhite]));

  rows.forEach((row, index) => {
    const crop = getCropAt(CROP_PATH, convertFramesToMs(index));
    const edgeX = row.findIndex((value) => value < 128) / 3;
    expect(Math.abs(edgeX - ((0.5 - crop.x) / crop.width) * SIZE.width)).toBeLessThan(1.5);
  });
});

// The code values are zimg's conversions of the expected SDR colors, so they are independent of the table.
test.each([
  ['HLG gray', 'arib-std-b67', [356, 512, 512], [0x80, 0x80, 0x80]],
  ['HLG blue', 'arib-std-b67', [255, 618, 495], [0x30, 0x50, 0xb0]],
  ['PQ gray', 'smpte2084', [373, 512, 512], [0x80, 0x80, 0x80]],
  ['PQ red', 'smpte2084', [315, 473, 581], [0xc0, 0x30, 0x30]],
] as const)(
  'a followed clip of %s keeps its color in every frame',
  async (_name, colorTransfer, codeValues, expectedColor) => {
    const rows = await readFollowedRows(await generateHdrVideo(join(directory, 'hdr.mp4'), colorTransfer, codeValues));

    const errors = rows.flatMap((row) => [...row]).map((value, index) => Math.abs(value - expectedColor[index % 3]!));
    expect(Math.max(...errors)).toBeLessThan(12);
  },
);

test('HDR ice above SDR white stays bright without clipping', async () => {
  const hlgReferenceWhite = [721, 512, 512];

  const [row] = await readFollowedRows(
    await generateHdrVideo(join(directory, 'ice.mp4'), 'arib-std-b67', hlgReferenceWhite),
  );

  expect(Math.min(...row!)).toBeGreaterThan(235);
  expect(Math.max(...row!)).toBeLessThan(252);
});
