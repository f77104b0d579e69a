import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { getToday } from '@/domain/calendarDates';
import { AppError } from '@/domain/errors';
import { BYTES_PER_MB } from '@/domain/limits';

import { inspectPickedMedia } from './inspectPickedMedia';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, 0, 0, 0]);
const FRAGMENTED = ['-g', '15', '-movflags', 'frag_keyframe'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'import-test-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runFfmpeg(ffmpegArguments, fileName = 'clip.mp4') {
  const outputPath = path.join(outputDirectory, fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments, outputPath]);
  return readFileSync(outputPath);
}

function encodeVideo({ rate = '30', outputArguments = [], fileName = 'clip.mp4' } = {}) {
  return runFfmpeg(['-f', 'lavfi', '-i', `testsrc=size=64x36:duration=2:rate=${rate}`, ...outputArguments], fileName);
}

/** Writes the matrix of a quarter turn into the track header, as a phone does for portrait video. */
function setQuarterTurn(content) {
  const matrixOffset = content.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => content.writeInt32BE(value, matrixOffset + index * 4));
  return content;
}

function inspectContent(content, picked = {}, bytes = content.length) {
  const fileReader = {
    getSizeBytesAtUri: async () => bytes,
    readRangeAtUri: async (uri, offset, byteCount) => content.subarray(offset, offset + byteCount),
  };
  return inspectPickedMedia(fileReader, { uri: 'file:///picked', fileName: null, image: null, ...picked });
}

describe('videos', () => {
  test('reads the duration, size and frame rate', async () => {
    expect(await inspectContent(encodeVideo())).toMatchObject({
      kind: 'video',
      contentType: 'video/mp4',
      durationMs: 2000,
      width: 64,
      height: 36,
      frameRate: 30,
    });
  });

  test('identifies QuickTime by content, whatever the name', async () => {
    const media = await inspectContent(encodeVideo({ fileName: 'clip.mov' }), { fileName: 'clip.mp4' });

    expect(media.contentType).toBe('video/quicktime');
  });

  test('reports the displayed size of a rotated video', async () => {
    expect(await inspectContent(setQuarterTurn(encodeVideo()))).toMatchObject({ width: 36, height: 64 });
  });

  test('averages timestamps that are rounded to a coarse timescale', async () => {
    const content = encodeVideo({ rate: '240', outputArguments: ['-video_track_timescale', '600'] });

    expect((await inspectContent(content)).frameRate).toBeCloseTo(240, 0);
  });

  test('keeps the nominal frame rate when frames were dropped', async () => {
    const content = encodeVideo({ outputArguments: ['-vf', "select='mod(n,5)'", '-fps_mode', 'vfr'] });

    expect((await inspectContent(content)).frameRate).toBe(30);
  });

  test('adds up the fragments of a fragmented file', async () => {
    expect((await inspectContent(encodeVideo({ outputArguments: FRAGMENTED }))).durationMs).toBe(2000);
  });

  test('accepts a recording with unindexed samples after its media data, as CameraX leaves it after a crash', async () => {
    const content = encodeVideo({ outputArguments: ['-movflags', 'faststart'] });
    const unindexedSamples = content.subarray(content.indexOf('mdat') + 4);

    expect((await inspectContent(Buffer.concat([content, unindexedSamples]))).durationMs).toBe(2000);
  });

  test('accepts a fragmented recording that ends abruptly', async () => {
    const content = encodeVideo({ outputArguments: FRAGMENTED });

    expect((await inspectContent(content.subarray(0, content.lastIndexOf('moof') + 20))).durationMs).toBe(1500);
  });
});

describe('capture date', () => {
  test('comes from the movie header', async () => {
    const content = encodeVideo({ outputArguments: ['-metadata', 'creation_time=2025-11-01T23:30:00Z'] });

    expect((await inspectContent(content)).capturedAt).toBe('2025-11-01T23:30:00.000Z');
  });

  test("prefers Apple's creation date and keeps its local calendar date", async () => {
    const content = encodeVideo({
      outputArguments: [
        ...['-movflags', 'use_metadata_tags', '-metadata', 'creation_time=2025-12-24T10:00:00Z'],
        ...['-metadata', 'com.apple.quicktime.creationdate=2025-11-01T22:30:00-0800'],
      ],
    });

    expect(await inspectContent(content)).toMatchObject({ capturedAt: '2025-11-02T06:30:00.000Z', date: '2025-11-01' });
  });

  test('comes from the file name when the header has none', async () => {
    expect((await inspectContent(encodeVideo(), { fileName: 'VID-20251101-WA0003.mp4' })).date).toBe('2025-11-01');
  });

  test('is today when nothing states it', async () => {
    expect((await inspectContent(encodeVideo())).date).toBe(getToday());
  });

  test('comes from the EXIF data of a photo', async () => {
    const image = { width: 3024, height: 4032, exifDateTime: '2025:11:01 23:30:00' };

    expect((await inspectContent(JPEG_BYTES, { image })).date).toBe('2025-11-01');
  });
});

test.each(['heic', 'heix', 'mif1', 'msf1'])('accepts a HEIC photo of the brand %s', async (brand) => {
  const content = Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`, 'latin1');

  const media = await inspectContent(content, { image: { width: 3024, height: 4032, exifDateTime: null } });

  expect(media).toMatchObject({ kind: 'photo', contentType: 'image/heic', width: 3024, height: 4032 });
});

describe('refusals', () => {
  const truncateFile = (content) => content.subarray(0, content.length - 1500);

  test.each([
    ['an empty file', () => Buffer.alloc(0), 'empty'],
    ['text', () => Buffer.from('Not a video\n'), "isn't a video or photo"],
    ['a video without its index', () => truncateFile(encodeVideo()), 'cut off'],
    [
      'a video without its end',
      () => truncateFile(encodeVideo({ outputArguments: ['-movflags', 'faststart'] })),
      'cut off',
    ],
    ['audio', () => runFfmpeg(['-f', 'lavfi', '-i', 'sine=duration=1']), 'no picture'],
    ['an undecodable photo', () => JPEG_BYTES, 'damaged'],
  ])('names the cause for %s', async (description, createContent, expectedText) => {
    await expect(inspectContent(createContent())).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });

  test('gives the size of a file at the limit and suggests trimming it', async () => {
    await expect(inspectContent(JPEG_BYTES, {}, 500 * BYTES_PER_MB)).rejects.toMatchObject({
      userMessage: expect.stringContaining('This file is 500 MB. Trim it'),
    });
  });

  test('corrupted bytes give either usable metadata or an AppError', async () => {
    const original = encodeVideo({ outputArguments: FRAGMENTED });
    const corruptions = fc.array(fc.tuple(fc.nat(1000), fc.nat(255)), { minLength: 1, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(corruptions, async (changes) => {
        const content = Buffer.from(original);
        for (const [offset, value] of changes) content[offset] = value;

        const result = await inspectContent(content).catch((error) => error);

        return result instanceof AppError || (Number.isSafeInteger(result.durationMs) && result.frameRate > 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
