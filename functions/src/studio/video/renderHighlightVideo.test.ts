import { once } from 'node:events';
import { readFile, stat, truncate, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { basename, join } from 'node:path';

import express from 'express';

import {
  buildHdrArguments,
  copyWithRotation,
  createTestDirectory,
  generateHdrVideo,
  generateMedia,
  measurePeakAmplitude,
  readColorName,
  readPixel,
} from '@/dev/testing/generatedMedia';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';

import type { HighlightClip, HighlightVideo } from './highlightVideo';
import { renderHighlightVideo } from './renderHighlightVideo';

const CENTER = { x: 960, y: 540 };
const TONE = 'aevalsrc=0.5*sin(2*PI*440*t)';
/** The SDR color #C03030, as zimg converts it to HLG. */
const HLG_RED = [282, 463, 613];
const directory = createTestDirectory();
const getPath = (fileName: string): string => join(directory, fileName);

function buildClip(source: string, overrides: Partial<HighlightClip> = {}): HighlightClip {
  const caption = { name: 'Double Axel', code: '2A', date: '2027-01-08' };
  return { source, displayName: basename(source), startMs: 0, endMs: 1000, caption, trackingSamples: [], ...overrides };
}

async function renderVideo(
  fileName: string,
  video: Pick<HighlightVideo, 'clips'> & Partial<HighlightVideo>,
): Promise<string> {
  const titleCard = { title: `It's 100%: "\\;[a]`, skaterName: 'Anna', dateFrom: '2027-01-02', dateTo: '2027-01-09' };
  await renderHighlightVideo({ format: 'landscape', titleCard, music: null, ...video }, getPath(fileName));
  return getPath(fileName);
}

describe('a mix of phone formats, one second each from 2 s', () => {
  const outputPath = getPath('mix.mp4');

  beforeAll(async () => {
    const leftRedRightBlue = 'color=blue:size=128x72:duration=1,drawbox=w=64:color=red:thickness=fill';
    const sources = await Promise.all([
      generateMedia(getPath('silent240.mp4'), ['color=lime:size=128x72:rate=240:duration=1']),
      generateMedia(getPath('upright.mp4'), [leftRedRightBlue]).then((path) =>
        copyWithRotation(path, getPath('rotated.mp4')),
      ),
      generateMedia(
        getPath('lateSound.mov'),
        ['color=red:size=128x72:duration=1', `${TONE}*gte(t\\,0.5):sample_rate=22050:duration=1`],
        ['-metadata', 'location=+10.0000+020.0000/', '-metadata', 'title=private-title'],
      ),
      generateHdrVideo(getPath('hlg.mp4'), 'arib-std-b67', HLG_RED),
    ]);
    await renderVideo('mix.mp4', { clips: sources.map((source) => buildClip(source)) });
  });

  test('lasts as long as the title, the clips and the closing card', async () => {
    expect((await probeMedia(outputPath)).video).toMatchObject({ durationMs: 8000, frameRate: 30 });
  });

  test('shows a rotated clip upright', async () => {
    const colors = [200, 800].map((y) => readColorName(outputPath, 3500, { x: CENTER.x, y }));

    expect(await Promise.all(colors)).toEqual(['blue', 'red']);
  });

  test('does not stretch a portrait clip across the frame', async () => {
    const colors = [680, 630].map((x) => readColorName(outputPath, 3500, { x, y: 100 }));

    expect(await Promise.all(colors)).toEqual(['blue', 'other']);
  });

  test('restores the colors of an HDR clip', async () => {
    const pixel = await readPixel(outputPath, 5400, CENTER);

    [0xc0, 0x30, 0x30].forEach((expected, channel) => expect(Math.abs(pixel[channel]! - expected)).toBeLessThan(12));
  });

  test('keeps the sound in sync after clips that have none', async () => {
    expect(await measurePeakAmplitude(outputPath, 0, 4460)).toBeLessThan(0.02);
    expect(await measurePeakAmplitude(outputPath, 4460, 4540)).toBeGreaterThan(0.2);
  });

  test('passes through white between clips', async () => {
    expect(await readColorName(outputPath, 3000, CENTER)).toBe('white');
  });

  test("drops the sources' metadata", async () => {
    expect((await readFile(outputPath)).toString('latin1')).not.toMatch(/private-title|\+10\.0000|\xA9xyz|loci/);
  });

  test('has its index before its data', async () => {
    const bytes = await readFile(outputPath);

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});

describe('music of 2 s whose first second is silent, started at 1 s', () => {
  const outputPath = getPath('music.mp4');

  beforeAll(async () => {
    const source = await generateMedia(getPath('short.wav'), [`${TONE}*gte(t\\,1):duration=2`]);
    const clipPath = await generateMedia(getPath('loud.mp4'), [
      'color=red:size=128x72:duration=1',
      `${TONE}:duration=1`,
    ]);
    await renderVideo('music.mp4', {
      clips: [buildClip(clipPath)],
      music: { source, displayName: 'short.wav', startMs: 1000 },
    });
  });

  test('starts at the start point and fades in', async () => {
    expect(await measurePeakAmplitude(outputPath, 0, 100)).toBeLessThan(0.1);
    expect(await measurePeakAmplitude(outputPath, 800, 950)).toBeGreaterThan(0.3);
  });

  test('loops from the beginning of the track', async () => {
    expect(await measurePeakAmplitude(outputPath, 1100, 1900)).toBeLessThan(0.02);
    expect(await measurePeakAmplitude(outputPath, 2100, 2900)).toBeGreaterThan(0.3);
  });

  test('fades out', async () => {
    expect(await measurePeakAmplitude(outputPath, 4800, 4950)).toBeLessThan(0.1);
  });
});

test.each([
  ['SDR', []],
  ['HDR', buildHdrArguments('arib-std-b67')],
])('keeps a tracked skater in the middle of a vertical video from %s', async (name, encoderArguments) => {
  const movingBox =
    'color=white:size=640x360:duration=2[ice];color=blue:size=60x90[box];[ice][box]overlay=100+100*t:140:shortest=1';
  const source = await generateMedia(getPath(`moving${name}.mp4`), [movingBox], encoderArguments);
  const trackingSamples = [0, 500, 1000, 1500, 2000].map((timeMs) => ({
    timeMs,
    box: { x: (100 + timeMs / 10) / 640, y: 140 / 360, width: 60 / 640, height: 90 / 360 },
  }));

  const clips = [buildClip(source, { startMs: 200, endMs: 1400, trackingSamples })];
  const outputPath = await renderVideo('tracked.mp4', { format: 'vertical', clips });

  const colors = [2350, 2850].map((timeMs) => readColorName(outputPath, timeMs, { x: 540, y: 800 }));
  expect(await Promise.all(colors)).toEqual(['blue', 'blue']);
});

test("requests a long source from the clip's position, and not the part before it", async () => {
  const noise = 'color=gray:size=128x72:duration=60,noise=alls=80:allf=t';
  const path = await generateMedia(getPath('long.mp4'), [noise], ['-preset', 'ultrafast', '-g', '25']);
  const { size } = await stat(path);
  const rangeStarts: number[] = [];
  const server = express()
    .use((request, response) => {
      rangeStarts.push(Number(/\d+/.exec(request.headers.range ?? '')?.[0]));
      response.sendFile(path, () => response.end());
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/long`;

  await renderVideo('range.mp4', { clips: [buildClip(url, { startMs: 45_500, endMs: 45_800 })] }).finally(() =>
    server.close(),
  );

  expect(rangeStarts.some((start) => Math.abs(start / size - 0.75) < 0.05)).toBe(true);
});

describe('refusals', () => {
  const expectUnreadable = (rendering: Promise<unknown>, fileName: string): Promise<void> =>
    expect(rendering).rejects.toMatchObject({
      code: 'unreadableMedia',
      userMessage: expect.stringContaining(fileName),
    });

  test('names a clip that is not a video', async () => {
    await writeFile(getPath('text.mp4'), 'Not a video');

    await expectUnreadable(renderVideo('unused.mp4', { clips: [buildClip(getPath('text.mp4'))] }), 'text.mp4');
  });

  test('names a clip whose data ends before its index does', async () => {
    const path = await generateMedia(
      getPath('cut.mp4'),
      ['testsrc2=size=128x72:duration=20'],
      ['-movflags', 'faststart'],
    );
    await truncate(path, Math.round((await stat(path)).size / 2));

    await expectUnreadable(
      renderVideo('unused.mp4', { clips: [buildClip(path, { startMs: 18_000, endMs: 19_000 })] }),
      'cut.mp4',
    );
  });

  test('names music that has no sound', async () => {
    const source = await generateMedia(getPath('mute.mp4'), ['color=size=128x72:duration=1']);
    const music = { source, displayName: 'song.m4a', startMs: 0 };

    await expectUnreadable(renderVideo('unused.mp4', { clips: [buildClip(source)], music }), 'song.m4a');
  });

  test('refuses clips beyond the total duration', async () => {
    const source = await generateMedia(getPath('slow.mp4'), ['color=size=16x16:rate=1:duration=200']);

    await expect(renderVideo('unused.mp4', { clips: [buildClip(source, { endMs: Infinity })] })).rejects.toMatchObject({
      code: 'limitExceeded',
    });
  });
});
