import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { collectOutcomes, createFunctionCaller } from '@/dev/testing/emulator/callFunction';
import { createAccountWithActivity, uploadVideo } from '@/dev/testing/emulator/studioAccount';
import { createTestAccount, putRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { downloadObject, uploadObject } from '@/dev/testing/emulator/testUploads';
import { buildMusicFile, buildSegment, buildStudioExport, buildVideo, TEST_SKATER_ID } from '@/dev/testing/factories';
import {
  createTestDirectory,
  findWhitePixels,
  generateMedia,
  measurePeakAmplitude,
  readColorName,
  readRegion,
} from '@/dev/testing/generatedMedia';
import { waitUntil } from '@/dev/testing/waitUntil';
import type { RequestOf } from '@/domain/api/callables';
import { createStudioExportContract, renderStudioContract } from '@/domain/api/studio';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import type { Media } from '@/domain/records/log';
import type { StudioExport } from '@/domain/records/studio';
import { MAX_DAILY_RENDER_COUNT, MAX_TOTAL_CLIP_DURATION_MS } from '@/domain/studio/limits';
import { requireRecord } from '@/functions/src/database/records';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';

import { drawClosingCard } from './artwork/closingCard';
import type { Artwork } from './artwork/drawing';
import { drawTitleCard } from './artwork/titleCard';

type ExportRequest = RequestOf<typeof createStudioExportContract>;

const RENDER_TIMEOUT_MS = 180_000;
const TITLE_CARD = {
  title: `Zoë's "2A": 100% アクセル`,
  skaterName: 'Anna',
  dateFrom: '2026-10-01',
  dateTo: '2026-10-31',
};
const directory = createTestDirectory();
/** Two seconds: red, then blue. */
let videoBytes: Buffer;

jest.setTimeout(RENDER_TIMEOUT_MS);

beforeAll(async () => {
  const picture = "color=red:size=128x72:duration=2,drawbox=color=blue:thickness=fill:enable='gte(t,1)'";
  videoBytes = await readFile(await generateMedia(join(directory, 'source.mp4'), [picture]));
});

function buildRequest(segmentIds: string[], overrides: Partial<ExportRequest> = {}): ExportRequest {
  const { title, dateFrom, dateTo } = TITLE_CARD;
  const settings = { skaterId: TEST_SKATER_ID, musicKey: null, musicStartMs: 0, format: 'landscape' } as const;
  return { id: randomUUID(), segmentIds, title, dateFrom, dateTo, ...settings, ...overrides };
}

async function waitForResult(account: TestAccount, exportId: string): Promise<StudioExport> {
  const readExport = (): Promise<StudioExport> => requireRecord(account.id, 'studioExports', exportId);
  await waitUntil(async () => ['done', 'failed'].includes((await readExport()).state), RENDER_TIMEOUT_MS);
  return readExport();
}

/** Returns the white pixels that the frame at `timeMs` and `artwork` share, as a fraction of those in either. */
async function measureTextOverlap(videoPath: string, timeMs: number, artwork: Artwork): Promise<number> {
  const { width, height } = artwork;
  const actual = findWhitePixels(await readRegion(videoPath, timeMs, { x: 0, y: 0, width, height }), 3);
  const expected = findWhitePixels(artwork.pixels, 4);
  const sharedCount = expected.filter((isWhite, index) => isWhite && actual[index]).length;
  return sharedCount / expected.filter((isWhite, index) => isWhite || actual[index]).length;
}

describe('an export of a blue and a red segment, with music', () => {
  const outputPath = join(directory, 'output.mp4');
  let account: TestAccount;
  let studioExport: StudioExport;

  beforeAll(async () => {
    account = await createAccountWithActivity();
    const { id: mediaId } = await uploadVideo(account, videoBytes);
    const red = await putRecord(
      account,
      'segments',
      buildSegment({ mediaId, startMs: 0, endMs: 1000, elementId: '2A' }),
    );
    const blue = await putRecord(account, 'segments', buildSegment({ mediaId, startMs: 1000, endMs: 2000 }));
    const musicKey = buildObjectKey('music', randomUUID());
    const musicPath = await generateMedia(join(directory, 'music.wav'), ['sine=duration=1']);
    await uploadObject(account, musicKey, await readFile(musicPath), 'music.wav');

    const request = buildRequest([blue.id, red.id], { musicKey });
    await account.call(createStudioExportContract, request);
    studioExport = await waitForResult(account, request.id);
    await writeFile(outputPath, (await downloadObject(account, buildObjectKey('studioOutput', request.id))) ?? '');
  });

  test('ends as done, and expires in seven days', () => {
    expect(studioExport).toMatchObject({ state: 'done', progressFraction: 1, durationMs: 6000 });
    expect((Date.parse(studioExport.expiresAt ?? '') - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
  });

  test('is six seconds of 1080p H.264 with AAC', async () => {
    expect(await probeMedia(outputPath)).toMatchObject({
      video: { codec: 'h264', width: 1920, height: 1080, pixelFormat: 'yuv420p', durationMs: 6000 },
      audio: { codec: 'aac', channelCount: 2 },
    });
  });

  test('opens with its own title', async () => {
    const otherTitleCard = drawTitleCard({ ...TITLE_CARD, title: 'Another title' }, 'landscape');

    expect(await measureTextOverlap(outputPath, 500, drawTitleCard(TITLE_CARD, 'landscape'))).toBeGreaterThan(0.85);
    expect(await measureTextOverlap(outputPath, 500, otherTitleCard)).toBeLessThan(0.5);
  });

  test('plays the clips in the requested order', async () => {
    const colors = [2500, 3500].map((timeMs) => readColorName(outputPath, timeMs, { x: 960, y: 300 }));

    expect(await Promise.all(colors)).toEqual(['blue', 'red']);
  });

  test('ends with the closing card', async () => {
    expect(await measureTextOverlap(outputPath, 5500, drawClosingCard('landscape'))).toBeGreaterThan(0.85);
  });

  test('loops the music', async () => {
    expect(await measurePeakAmplitude(outputPath, 3000, 3500)).toBeGreaterThan(0.05);
  });

  test('is not rendered again by renderStudio', async () => {
    expect(await account.call(renderStudioContract, { exportId: studioExport.id })).toEqual({ studioExport });
  });

  test('is not found by another account', async () => {
    const call = (await createTestAccount()).call(renderStudioContract, { exportId: studioExport.id });

    await expect(call).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('requests', () => {
  let account: TestAccount;
  let damagedVideo: Media;

  beforeEach(async () => {
    account = await createAccountWithActivity();
    damagedVideo = await uploadVideo(account, Buffer.from('Not a video'), { fileName: 'IMG_0042.MOV' });
  });

  const expectRefusal = (request: ExportRequest, code: string): Promise<void> =>
    expect(account.call(createStudioExportContract, request)).rejects.toMatchObject({ code });

  test('a damaged clip fails the export with a message that names its file', async () => {
    const { studioExport } = await account.call(createStudioExportContract, buildRequest([damagedVideo.id]));

    expect(await waitForResult(account, studioExport.id)).toMatchObject({
      state: 'failed',
      outputKey: null,
      failureMessage: expect.stringContaining('IMG_0042.MOV'),
    });
  });

  test('concurrent repeats of a request queue one render', async () => {
    const request = buildRequest([damagedVideo.id]);

    const responses = await Promise.all([1, 2, 3].map(() => account.call(createStudioExportContract, request)));

    expect(new Set(responses.map(({ studioExport }) => studioExport.queuedAt)).size).toBe(1);
  });

  test('renderStudio queues a failed export again', async () => {
    const failedExport = buildStudioExport({
      segmentIds: [damagedVideo.id],
      state: 'failed',
      failureMessage: 'Earlier',
    });
    await putRecord(account, 'studioExports', failedExport);

    const { studioExport } = await account.call(renderStudioContract, { exportId: failedExport.id });

    expect(studioExport).toMatchObject({ state: 'queued', failureMessage: null });
  });

  test('renderStudio accepts a stored title that a new export could not have', async () => {
    const storedExport = buildStudioExport({ segmentIds: [damagedVideo.id], state: 'failed', title: 'முதல்' });
    await putRecord(account, 'studioExports', storedExport);

    const { studioExport } = await account.call(renderStudioContract, { exportId: storedExport.id });

    expect(studioExport.state).toBe('queued');
  });

  test('refuses one export more than the daily limit', async () => {
    for (let index = 0; index < MAX_DAILY_RENDER_COUNT; index++) {
      await account.call(createStudioExportContract, buildRequest([damagedVideo.id]));
    }

    await expectRefusal(buildRequest([damagedVideo.id]), 'rateLimited');
  });

  test('refuses a signed-out caller', async () => {
    const call = createFunctionCaller()(createStudioExportContract, buildRequest([damagedVideo.id]));

    expect(await collectOutcomes([call])).toEqual(['unauthenticated']);
  });

  test("refuses another account's clip", async () => {
    const otherVideo = await putRecord(await createAccountWithActivity(), 'media', buildVideo());

    await expectRefusal(buildRequest([otherVideo.id]), 'notFound');
  });

  test("refuses another account's music", async () => {
    const otherMusic = await putRecord(await createTestAccount(), 'musicFiles', buildMusicFile());

    await expectRefusal(buildRequest([damagedVideo.id], { musicKey: otherMusic.objectKey }), 'notFound');
  });

  test('refuses a clip that is not uploaded', async () => {
    const pendingVideo = await putRecord(account, 'media', buildVideo({ uploadState: 'pending' }));

    await expectRefusal(buildRequest([pendingVideo.id]), 'mediaNotUploaded');
  });

  test('refuses clips beyond the total duration', async () => {
    const longVideo = await putRecord(account, 'media', buildVideo({ durationMs: MAX_TOTAL_CLIP_DURATION_MS + 1 }));

    await expectRefusal(buildRequest([longVideo.id]), 'limitExceeded');
  });

  test('refuses a title that the fonts cannot draw, and names the character', async () => {
    const call = account.call(createStudioExportContract, buildRequest([damagedVideo.id], { title: 'முதல்' }));

    await expect(call).rejects.toMatchObject({ code: 'invalidRequest', userMessage: expect.stringContaining('“ம”') });
  });

  test('refuses an overlong title', () =>
    expectRefusal(buildRequest([damagedVideo.id], { title: 'a'.repeat(MAX_TITLE_LENGTH + 1) }), 'invalidRequest'));
});
