import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { readFrameTimesMs } from './frameTimes';

const SOURCE = 'testsrc=size=64x36:duration=1:rate=10';
const H264_WITH_B_FRAMES = ['-c:v', 'libx264', '-pix_fmt', 'yuv420p', '-bf', '2', '-b_strategy', '0'];

const directory = createTestDirectory();

function encodeVideo(fileName: string, outputArguments: string[] = []): Promise<string> {
  return generateMedia(join(directory, fileName), [SOURCE], [...H264_WITH_B_FRAMES, ...outputArguments]);
}

async function remuxVideo(fileName: string, inputArguments: string[]): Promise<string> {
  const path = join(directory, fileName);
  await runFfmpeg([...inputArguments, '-i', await encodeVideo(`source-${fileName}`), '-c', 'copy', path]);
  return path;
}

async function readRoundedTimesMs(content: Buffer): Promise<number[] | undefined> {
  const fileReader = {
    getSizeBytesAtUri: async () => content.length,
    readRangeAtUri: async (_: string, offset: number, bytes: number) => content.subarray(offset, offset + bytes),
  };
  return (await readFrameTimesMs(fileReader, 'file:///clip.mp4'))?.map(Math.round);
}

test('lists the frames of a variable-rate video in presentation order', async () => {
  const path = await encodeVideo('variable.mp4', ['-vf', "select='mod(n+1,3)'", '-fps_mode', 'vfr']);

  expect(await readRoundedTimesMs(await readFile(path))).toEqual([0, 100, 300, 400, 600, 700, 900]);
});

test('omits the frames that a trim hides', async () => {
  const path = await remuxVideo('trimmed.mov', ['-ss', '0.7']);

  expect(await readRoundedTimesMs(await readFile(path))).toEqual([0, 100, 200]);
});

test('adds the delay of a video track that starts late', async () => {
  const path = await remuxVideo('delayed.mp4', ['-itsoffset', '0.5']);

  expect((await readRoundedTimesMs(await readFile(path))).slice(0, 2)).toEqual([500, 600]);
});

test('has no times for a fragmented file', async () => {
  const path = await encodeVideo('fragmented.mp4', ['-g', '5', '-movflags', 'frag_keyframe']);

  expect(await readRoundedTimesMs(await readFile(path))).toBeUndefined();
});

test('rejects a table that claims billions of frames', async () => {
  const content = await readFile(await encodeVideo('damaged.mp4'));
  content.writeUInt32BE(0xffffffff, content.lastIndexOf('stts') + 12);

  await expect(readRoundedTimesMs(content)).rejects.toThrow('frame count 4294967295 exceeds');
});
