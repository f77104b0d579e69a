import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { createTestAccount, putRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { uploadObject } from '@/dev/testing/emulator/testUploads';
import { buildPhoto, buildVideo } from '@/dev/testing/factories';
import { createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import {
  AUTO_SEGMENT_TIMEOUT_MS,
  autoSegmentContract,
  getAutoSegmentDeadlineContract,
} from '@/domain/api/segmentation';
import { buildObjectKey } from '@/domain/objectKeys';
import type { Media } from '@/domain/records/log';
import { containsPoint, getBoxCenter } from '@/domain/tracking/geometry';
import { decodeTrackingPath, getBoxAt } from '@/domain/tracking/trackingPath';
import { requireRecord } from '@/functions/src/database/records';
import { getAccountCollection } from '@/functions/src/database/references';

const directory = createTestDirectory();
let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
});

async function addPendingVideo(overrides: Partial<Media> = {}): Promise<string> {
  const pendingFields = {
    uploadState: 'pending',
    objectKey: null,
    thumbKey: null,
    trackingPathRevision: null,
  } as const;
  return (await putRecord(account, 'media', buildVideo({ id: randomUUID(), ...pendingFields, ...overrides }))).id;
}

async function uploadVideo(content: Buffer): Promise<string> {
  const mediaId = await addPendingVideo({ bytes: content.length });
  await uploadObject(account, buildObjectKey('original', mediaId), content);
  return mediaId;
}

async function uploadEmptyRink(): Promise<string> {
  const videoPath = await generateMedia(join(directory, 'empty.mp4'), ['color=white:size=320x180:duration=1']);
  return uploadVideo(await readFile(videoPath));
}

test('finds the jump of a drawn skater with the real models', async () => {
  const clip = await createSampleClip('axel');
  const { takeoffMs, landingMs } = clip.labels[0]!;

  const { segmentIds } = await account.call(autoSegmentContract, {
    mediaId: await uploadVideo(await readFile(clip.file)),
  });

  expect(segmentIds).toHaveLength(1);
  const segment = await requireRecord(account.id, 'segments', segmentIds[0]!);
  expect(segment.detectedKind).toBe('jump');
  expect(segment.startMs).toBeLessThan(takeoffMs!);
  expect(segment.endMs).toBeGreaterThan(landingMs!);
});

test('saves the path of the skater whom the user taps', async () => {
  const clip = await createSampleClip('axel');
  const mediaId = await uploadVideo(await readFile(clip.file));
  const getTrueCenter = (timeMs: number) => getBoxCenter(getBoxAt(clip.trackingSamples, timeMs)!);

  await account.call(autoSegmentContract, { mediaId, tap: { timeMs: 500, ...getTrueCenter(500) } });

  const { source, encodedSamples } = await requireRecord(account.id, 'trackingPaths', mediaId);
  expect(source).toBe('tap');
  expect(containsPoint(getBoxAt(decodeTrackingPath(encodedSamples)!, 3000)!, getTrueCenter(3000))).toBe(true);
});

test('finds nothing in a clip with nobody in it', async () => {
  const result = await account.call(autoSegmentContract, { mediaId: await uploadEmptyRink() });

  expect(result).toEqual({ segmentIds: [], detectedCount: 0 });
});

test('says so when nobody is at the tap', async () => {
  const request = { mediaId: await uploadEmptyRink(), tap: { timeMs: 0, x: 0.5, y: 0.5 } };

  await expect(account.call(autoSegmentContract, request)).rejects.toMatchObject({
    userMessage: expect.stringContaining("Couldn't see a skater there"),
  });
});

test.each([
  ['text', 'Not a video\n'],
  ['a playlist', "ffconcat version 1.0\nfile 'neighbor.mp4'\n"],
])('fails without writing a segment when the file is %s', async (_, content) => {
  const mediaId = await uploadVideo(Buffer.from(content));

  await expect(account.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({
    userMessage: "Couldn't split automatically. Add segments by hand.",
  });
  expect((await getAccountCollection(account.id, 'segments').get()).size).toBe(0);
});

test("issues a deadline that is earlier than the app's timeout", async () => {
  const { deadline } = await account.call(getAutoSegmentDeadlineContract, {});

  expect(Date.parse(deadline)).toBeLessThan(Date.now() + AUTO_SEGMENT_TIMEOUT_MS);
});

test('accepts a request with a newly issued deadline', async () => {
  const mediaId = await uploadEmptyRink();
  const { deadline } = await account.call(getAutoSegmentDeadlineContract, {});

  await expect(account.call(autoSegmentContract, { mediaId, deadline })).resolves.toMatchObject({ detectedCount: 0 });
});

test('fails without writing a segment when the request starts after its deadline', async () => {
  const mediaId = await uploadVideo(await readFile((await createSampleClip('axel')).file));
  const deadline = new Date(Date.now() - 1000).toISOString();

  await expect(account.call(autoSegmentContract, { mediaId, deadline })).rejects.toMatchObject({
    code: 'autoSegmentFailed',
  });
  expect((await getAccountCollection(account.id, 'segments').get()).size).toBe(0);
});

test('refuses a clip that is not uploaded', async () => {
  const mediaId = await addPendingVideo();

  await expect(account.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({ code: 'mediaNotUploaded' });
});

test('refuses a clip whose record is longer than 6 minutes', async () => {
  const mediaId = await addPendingVideo({ durationMs: 400_000 });

  await expect(account.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({ code: 'limitExceeded' });
});

test('refuses a file that is longer than 6 minutes, whatever its record says', async () => {
  const videoPath = await generateMedia(join(directory, 'long.mp4'), ['color=size=16x16:rate=1:duration=400']);
  const mediaId = await uploadVideo(await readFile(videoPath));

  await expect(account.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({ code: 'limitExceeded' });
});

test('refuses a photo', async () => {
  const { id: mediaId } = await putRecord(account, 'media', buildPhoto({ id: randomUUID() }));

  await expect(account.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({ code: 'invalidRequest' });
});

test("does not find another account's clip", async () => {
  const mediaId = await addPendingVideo();
  const otherAccount = await createTestAccount();

  await expect(otherAccount.call(autoSegmentContract, { mediaId })).rejects.toMatchObject({ code: 'notFound' });
});
