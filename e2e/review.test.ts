import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestDirectory } from '@/dev/testing/generatedMedia';
import { waitUntil } from '@/dev/testing/waitUntil';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { decodeFrameIndex, FRAME_INDEX_VIDEO_SIZE, generateFrameIndexVideo } from '@/e2e/support/frameIndexVideo';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import { computeSheetLayout } from '@/lib/playback/sequenceLayout';
import { getAspectRatio } from '@/lib/playback/viewport';

const STEP_COUNT = 30;
const PICTURE_WIDTH_PX = 2160;

const directory = createTestDirectory();

/** Imports a frame index video, which gives the app its frame rate, and opens its session. */
async function openImportedVideo(frameRate: string, hasVariableRate = false): Promise<Phone> {
  const file = await generateFrameIndexVideo(
    join(directory, `${parseInt(frameRate, 10)}.mp4`),
    frameRate,
    hasVariableRate,
  );
  const phone = await openPhone({ account: await createSkaterAccount() });
  await importFiles(phone, [file]);
  await phone.waitForText('Uploaded');
  await phone.tapButton(/^Practice/);
  await phone.page.locator('video[src]').waitFor();
  await phone.page.getByLabel('Loading video').waitFor({ state: 'detached' });
  return phone;
}

async function readDisplayedFrameIndex(phone: Phone): Promise<number> {
  const pixelRow = await phone.page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    if (video.seeking) await new Promise((resolve) => video.addEventListener('seeked', resolve, { once: true }));
    const context = new OffscreenCanvas(video.videoWidth, 1).getContext('2d');
    context.drawImage(video, 0, 0);
    return [...context.getImageData(0, 0, video.videoWidth, 1).data];
  });
  return decodeFrameIndex(Uint8Array.from(pixelRow), 4);
}

async function stepFrames(phone: Phone, buttonName: string): Promise<number[]> {
  const frameIndexes = [];
  while (frameIndexes.length < STEP_COUNT) {
    const previousIndex = await readDisplayedFrameIndex(phone);
    await phone.tapButton(buttonName);
    // The new frame can follow the `seeked` event. A repeated frame fails here, by the timeout.
    await waitUntil(async () => (await readDisplayedFrameIndex(phone)) !== previousIndex);
    frameIndexes.push(await readDisplayedFrameIndex(phone));
  }
  return frameIndexes;
}

async function saveSequencePicture(phone: Phone): Promise<number[]> {
  await phone.tapButton('Sequence picture');
  const picturePath = join(directory, 'sequence.jpg');
  await writeFile(picturePath, await phone.readSavedFile(() => phone.tapButton('Save to Photos')));
  const pixels = await runFfmpeg(['-i', picturePath, '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1']);

  const { cellBoxes } = computeSheetLayout(6, getAspectRatio(FRAME_INDEX_VIDEO_SIZE), PICTURE_WIDTH_PX);
  return cellBoxes.map(({ x, y, width, height }) => {
    const pixelIndex = Math.round(y + height / 2) * PICTURE_WIDTH_PX + Math.round(x);
    return decodeFrameIndex(pixels.subarray(3 * pixelIndex, 3 * (pixelIndex + Math.round(width))), 3);
  });
}

test.each([
  ['24', 'constant'],
  ['30000/1001', 'constant'],
  ['240', 'constant'],
  ['60', 'variable'],
])('30 steps forward and back show every frame once at %s fps, %s', async (frameRate, rateKind) => {
  const phone = await openImportedVideo(frameRate, rateKind === 'variable');

  const forwardIndexes = await stepFrames(phone, 'Next frame');
  const backwardIndexes = await stepFrames(phone, 'Previous frame');

  expect(forwardIndexes).toEqual(Array.from({ length: STEP_COUNT }, (_, index) => index + 1));
  expect(backwardIndexes).toEqual(Array.from({ length: STEP_COUNT }, (_, index) => STEP_COUNT - 1 - index));
});

test('acceptance 11: a sequence picture of a streamed clip saves one image with its 6 frames', async () => {
  const account = await createSkaterAccount();
  const file = await generateFrameIndexVideo(join(directory, 'streamed.mp4'), '30');
  const activity = await account.writer.addActivity(account.skater, { date: '2026-10-05' });
  const video = await account.writer.addVideo(activity, { file, labels: [], trackingSamples: [] });
  const segment = await account.writer.addSegment(video, { startMs: 1000, endMs: 1500, elementId: '1A' });
  const params = { mediaId: video.id, segmentId: segment.id };
  const phone = await openPhone({ account, screen: { name: 'ClipPlayer', params } });
  await phone.waitForText('Single Axel');

  expect(await saveSequencePicture(phone)).toEqual([30, 33, 36, 39, 42, 45]);
});

test('saves a sequence picture of a clip on the phone while offline', async () => {
  const phone = await openImportedVideo('28');
  await phone.goOffline();

  await phone.tapButton('Open full screen');

  expect(await saveSequencePicture(phone)).toEqual([0, 11, 22, 33, 44, 55]);
});
