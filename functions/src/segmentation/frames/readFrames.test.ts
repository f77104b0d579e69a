import { join } from 'node:path';

import { copyWithRotation, createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import type { TimeRange } from '@/domain/segments';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';

import { cropFrame } from './cropFrame';
import { computeFrameSize, readFrames, type VideoFrame } from './readFrames';

const directory = createTestDirectory();

async function collectFrames(location: string, range: TimeRange): Promise<VideoFrame[]> {
  const frames: VideoFrame[] = [];
  for await (const frame of readFrames({ location, stream: (await probeMedia(location)).video! }, range))
    frames.push(frame);
  return frames;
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

test('yields a rotated video upright', async () => {
  const source = 'color=blue:size=64x32:duration=0.2,drawbox=x=32:w=32:color=red:thickness=fill';
  const landscapePath = await generateMedia(join(directory, 'landscape.mp4'), [source]);
  const location = await copyWithRotation(landscapePath, join(directory, 'portrait.mp4'));

  const [frame] = await collectFrames(location, { startMs: 0, endMs: 100 });
  const [red, , blue] = cropFrame(frame!, { center: { x: 16, y: 16 }, side: 4, angle: 0 }, 1);

  expect(frame).toMatchObject({ width: 32, height: 64 });
  expect(red).toBeGreaterThan(blue! + 200);
});

test('reduces 4K to 1080p', () => {
  expect(computeFrameSize({ width: 2160, height: 3840 })).toEqual({ width: 1080, height: 1920 });
});
