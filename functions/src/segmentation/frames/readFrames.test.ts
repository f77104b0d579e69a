import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import type { TimeRange } from '@/domain/segments';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { createRgbImage, cropFrame } from './cropFrame';
import { computeFrameSize, readFrames } from './readFrames';
import { createThumbnail } from './thumbnail';
import type { VideoFrame } from './videoFrame';

const directory = createTestDirectory();

async function collectFrames(location: string, range: TimeRange): Promise<VideoFrame[]> {
  const frames: VideoFrame[] = [];
  const video = { location, stream: (await probeMedia(location)).video!, decoderThreadCount: 1 };
  for await (const frame of readFrames(video, range)) frames.push(frame);
  return frames;
}

async function readFirstFrame(location: string): Promise<VideoFrame> {
  return (await collectFrames(location, { startMs: 0, endMs: 100 }))[0]!;
}

/** Overwrites the first values of the matrix in an MP4's track header. ffmpeg 5 cannot write a mirroring one. */
async function writeDisplayMatrix(videoPath: string, values: number[]): Promise<void> {
  const bytes = await readFile(videoPath);
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  values.forEach((value, index) => bytes.writeInt32BE(value * 2 ** 16, matrixOffset + 4 * index));
  await writeFile(videoPath, bytes);
}

test.each([25, 30, 240])('yields the picture of each frame time from a video of %d fps', async (frameRate) => {
  // The luma is the time in hundredths of a second.
  const source = `color=size=32x32:rate=${frameRate}:duration=2,format=yuv420p,geq=lum='100*T':cb=128:cr=128`;
  const location = await generateMedia(join(directory, `clock-${frameRate}.mp4`), [source], ['-crf', '4']);

  const frames = await collectFrames(location, { startMs: 1000, endMs: 1500 });

  expect(frames.map(({ timeMs }) => timeMs)).toEqual([1000, 1100, 1200, 1300, 1400]);
  expect(frames.map(({ planes }) => planes[0])).toEqual(
    [100, 110, 120, 130, 140].map((luma) => expect.closeTo(luma, -1)),
  );
});

describe.each<[string, number[]]>([
  ['turned clockwise', [0, 1, 0, -1, 0]],
  ['turned counterclockwise', [0, -1, 0, 1, 0]],
  ['upside down', [-1, 0, 0, 0, -1]],
  ['mirrored', [-1, 0, 0, 0, 1]],
  ['turned and mirrored', [0, 1, 0, 1, 0]],
])('a video that is displayed %s', (name, matrixValues) => {
  let frame: VideoFrame;
  let expectedFrame: VideoFrame;

  beforeAll(async () => {
    const location = await generateMedia(join(directory, `${name}.mp4`), ['testsrc2=size=64x32:duration=0.2']);
    await writeDisplayMatrix(location, matrixValues);
    const uprightPath = join(directory, `${name}, upright.mp4`);
    await runFfmpeg(['-skip_loop_filter', 'all', '-i', location, '-qp', '0', uprightPath]);
    frame = await readFirstFrame(location);
    expectedFrame = await readFirstFrame(uprightPath);
  });

  test("has the crops of ffmpeg's upright copy", () => {
    const region = { center: { x: 20, y: 24 }, side: 64, angle: 0.3 };

    expect(cropFrame(frame, region, createRgbImage(16))).toEqual(cropFrame(expectedFrame, region, createRgbImage(16)));
  });

  test("has the thumbnail of ffmpeg's upright copy", () => {
    expect(createThumbnail(frame)).toEqual(createThumbnail(expectedFrame));
  });
});

test('reduces 4K to 1080p', () => {
  expect(computeFrameSize({ width: 2160, height: 3840 })).toEqual({ width: 1080, height: 1920 });
});
