import { TEST_SKATER_ID } from '@/dev/testing/factories';
import { RECORDED_VIDEO_DURATION_MS } from '@/dev/testing/recordedVideo';
import { advanceTime, openRecorder } from '@/dev/testing/testRecorder';

import { STOP_TIMEOUT_MS } from './clipCapture';
import { MAX_CLIP_DURATION_MS } from './recordingProfiles';

const UNPLAYABLE_BYTES = new Uint8Array(100);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

test('saves the recording that a crash left in the cache', async () => {
  const { camera, startTake, restartAndRecover } = await openRecorder();
  await startTake();
  camera.writeCachedRecording();

  const { recoveredMedia } = await restartAndRecover();

  expect(recoveredMedia).toMatchObject([{ durationMs: RECORDED_VIDEO_DURATION_MS }]);
});

test('adds the recording to the activity of the takes before the crash', async () => {
  const { camera, listMedia, recordTake, startTake, restartAndRecover } = await openRecorder();
  await recordTake();
  await startTake();
  camera.writeCachedRecording();

  const { recoveredMedia } = await restartAndRecover();

  expect(recoveredMedia).toMatchObject([{ activityId: listMedia()[0].activityId }]);
});

test('adds the recording to the activity that the same take created before a rollover', async () => {
  const { camera, listMedia, startTake, restartAndRecover } = await openRecorder();
  await startTake();
  await advanceTime(MAX_CLIP_DURATION_MS);
  camera.writeCachedRecording();

  const { recoveredMedia } = await restartAndRecover();

  expect(recoveredMedia).toMatchObject([{ activityId: listMedia()[0].activityId }]);
});

test('reads a journal entry that has no activityId', async () => {
  const { camera, session, restartAndRecover } = await openRecorder();
  await session.drafts.save('unsavedTakes', [{ startedAtMs: Date.now(), skaterId: TEST_SKATER_ID }]);
  camera.writeCachedRecording();

  expect((await restartAndRecover()).recoveredMedia).toHaveLength(1);
});

test('saves a recording that the camera finished after the stop timeout', async () => {
  const { camera, recorder, startTake, restartAndRecover } = await openRecorder();
  jest.spyOn(camera.handle, 'stopRecording').mockImplementation(() => {});
  await startTake();
  void recorder.stop();
  await advanceTime(STOP_TIMEOUT_MS);

  camera.endRecording();

  expect((await restartAndRecover()).recoveredMedia).toHaveLength(1);
});

test('saves a recording that became playable after the camera reported an error', async () => {
  const { camera, fileStore, recorder, startTake, restartAndRecover } = await openRecorder();
  await startTake();
  const { uri } = camera.writeCachedRecording();
  fileStore.contentsByUri.set(uri, UNPLAYABLE_BYTES);
  camera.failRecording();
  await recorder.stop();
  expect(fileStore.contentsByUri.has(uri)).toBe(true);

  fileStore.contentsByUri.set(uri, camera.videoBytes);

  expect((await restartAndRecover()).recoveredMedia).toHaveLength(1);
});

test('deletes and counts an unplayable recording', async () => {
  const { camera, startTake, restartAndRecover } = await openRecorder();
  await startTake();
  camera.videoBytes = UNPLAYABLE_BYTES;
  camera.writeCachedRecording();

  expect(await restartAndRecover()).toEqual({ recoveredMedia: [], unplayableCount: 1 });
  expect(await camera.listCachedRecordings()).toEqual([]);
});

test("keeps a recording that is not from one of the account's unsaved takes", async () => {
  const { camera, recordTake, restartAndRecover } = await openRecorder();
  await recordTake();
  camera.writeCachedRecording();

  await restartAndRecover();

  expect(await camera.listCachedRecordings()).toHaveLength(1);
});
