import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { copyWithRotation, createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';

import { probeMedia } from './probeMedia';
import { FfmpegError } from './runFfmpeg';

const PICTURE = 'color=red:size=64x36:rate=25:duration=1';
const directory = createTestDirectory();
const videoPath = join(directory, 'video.mp4');

beforeAll(() => generateMedia(videoPath, [PICTURE, 'sine=duration=1:sample_rate=22050']));

test('describes the video and audio streams', async () => {
  expect(await probeMedia(videoPath)).toMatchObject({
    video: { width: 64, height: 36, frameRate: 25, durationMs: 1000, isHdr: false },
    audio: { sampleRate: 22_050, channelCount: 1 },
  });
});

test('reports the displayed size of a rotated video', async () => {
  const { video } = await probeMedia(await copyWithRotation(videoPath, join(directory, 'rotated.mp4')));

  expect(video).toMatchObject({ width: 36, height: 64 });
});

test('recognizes HLG as HDR', async () => {
  const path = await generateMedia(
    join(directory, 'hlg.mp4'),
    [`${PICTURE},setparams=color_trc=arib-std-b67`],
    ['-color_trc', 'arib-std-b67'],
  );

  expect((await probeMedia(path)).video?.isHdr).toBe(true);
});

test('does not take cover art for a video stream', async () => {
  const coverArguments = ['-map', '0', '-map', '1', '-c:v', 'mjpeg', '-disposition:v', 'attached_pic'];
  const cover = `${PICTURE},trim=end_frame=1`;
  const path = await generateMedia(join(directory, 'music.m4a'), ['sine=duration=1', cover], coverArguments);

  expect(await probeMedia(path)).toMatchObject({ video: null, audio: { codec: 'aac' } });
});

test('rejects a playlist that names a readable neighboring file', async () => {
  const path = join(directory, 'playlist.mp4');
  await writeFile(path, "ffconcat version 1.0\nfile 'video.mp4'\n");

  await expect(probeMedia(path)).rejects.toThrow(FfmpegError);
});

test('treats a protocol prefix as part of a file name', async () => {
  await expect(probeMedia(`concat:${videoPath}`)).rejects.toThrow('No such file');
});
