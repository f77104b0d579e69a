import { TEST_SKATER_ID } from '@/dev/testing/factories';
import { RECORDED_VIDEO_DURATION_MS } from '@/dev/testing/recordedVideo';
import { advanceTime, openRecorder, OTHER_SKATER_ID, type TestRecorder } from '@/dev/testing/testRecorder';
import { FULL_FRAME } from '@/domain/tracking/geometry';
import { decodeTrackingPath } from '@/domain/tracking/trackingPath';

import { MIN_CLIP_DURATION_MS, STOP_TIMEOUT_MS } from './clipCapture';
import { DISK_CHECK_INTERVAL_MS, MIN_FREE_DISK_BYTES, READY_TIMEOUT_MS } from './recorder';
import { getRecordingProfile, MAX_CLIP_DURATION_MS } from './recordingProfiles';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  test('fails when the camera is not ready in time, with the texture or without', async () => {
    const { getState } = await openRecorder({ isReady: false });

    await advanceTime(2 * READY_TIMEOUT_MS);

    expect(getState().phase.status).toBe('startFailed');
  });

  test('does not time out once the camera is ready', async () => {
    const { getState } = await openRecorder();

    await advanceTime(READY_TIMEOUT_MS);

    expect(getState().phase.status).toBe('ready');
  });

  test('refuses to record on a nearly full disk', async () => {
    const { camera, fileStore, getState, startTake } = await openRecorder();
    fileStore.availableBytes = MIN_FREE_DISK_BYTES - 1;

    await startTake();

    expect(camera.recordingCount).toBe(0);
    expect(getState().notice).toBe('lowDisk');
  });
});

describe('a take', () => {
  test('is saved as a pending video with its time of filming', async () => {
    const { listMedia, recordTake } = await openRecorder();
    const capturedAt = new Date().toISOString();

    await recordTake();

    expect(listMedia()).toMatchObject([{ uploadState: 'pending', durationMs: RECORDED_VIDEO_DURATION_MS, capturedAt }]);
  });

  test('continues after a double tap on the shutter', async () => {
    const { camera, recorder } = await openRecorder();

    await Promise.all([recorder.pressShutter(TEST_SKATER_ID), recorder.pressShutter(TEST_SKATER_ID)]);
    await advanceTime(2 * MIN_CLIP_DURATION_MS);

    expect(camera).toMatchObject({ isRecording: true, recordingCount: 1 });
  });

  test('does not restart after a double tap on Stop', async () => {
    const { camera, recorder, startTake } = await openRecorder();
    await startTake();

    await recorder.pressShutter(TEST_SKATER_ID);
    await recorder.pressShutter(TEST_SKATER_ID);

    expect(camera.isRecording).toBe(false);
  });

  test('is not stopped before the camera has written a frame', async () => {
    const { camera, recorder } = await openRecorder();
    await recorder.pressShutter(TEST_SKATER_ID);

    void recorder.stop();
    expect(camera.isRecording).toBe(true);
    await advanceTime(MIN_CLIP_DURATION_MS);

    expect(camera.isRecording).toBe(false);
  });

  test('continues in a new clip after five minutes', async () => {
    const { camera, getState, listMedia, startTake } = await openRecorder();
    await startTake();

    await advanceTime(MAX_CLIP_DURATION_MS);

    expect(listMedia()).toHaveLength(1);
    expect(camera).toMatchObject({ isRecording: true, recordingCount: 2 });
    expect(getState().phase.status).toBe('recording');
  });

  test('turns a double tap on Mark into one segment', async () => {
    const { recorder, session, startTake } = await openRecorder();
    await startTake();

    recorder.pressMark();
    recorder.pressMark();
    await recorder.stop();

    expect([...session.log.getState().segments.values()]).toMatchObject([{ startMs: 4000, endMs: 10_000 }]);
  });

  test('marks the end of the previous clip too when Mark follows a rollover', async () => {
    const { recorder, session, listMedia } = await openRecorder();
    await recorder.pressShutter(TEST_SKATER_ID);
    await advanceTime(MAX_CLIP_DURATION_MS + 2000);

    recorder.pressMark();
    await recorder.stop();

    const markedMediaIds = [...session.log.getState().segments.values()].map(({ mediaId }) => mediaId);
    expect(new Set(markedMediaIds)).toEqual(new Set([listMedia()[0].id, listMedia()[1].id]));
  });

  test('does not rotate the tracking path to a reported orientation that the file contradicts', async () => {
    const { camera, recorder, session, listMedia, startTake } = await openRecorder();
    recorder.configure({ orientation: 'landscapeLeft', profile: getRecordingProfile(false) });
    recorder.handleCameraReady();
    camera.orientation = 'portrait';
    await startTake();

    recorder.addSample({ x: 0, y: 0, width: 0.2, height: 1 });
    await recorder.stop();

    const encodedPath = await session.mediaFiles.loadTrackingPath(listMedia()[0].id);
    expect(decodeTrackingPath(encodedPath!)).toMatchObject([{ box: { width: 0.2, height: 1 } }]);
  });

  test('stores the tracking path with the clip', async () => {
    const { recorder, session, listMedia, startTake } = await openRecorder();
    await startTake();

    recorder.addSample(FULL_FRAME);
    await recorder.stop();

    const encodedPath = await session.mediaFiles.loadTrackingPath(listMedia()[0].id);
    expect(decodeTrackingPath(encodedPath!)).toEqual([{ timeMs: 10_000, box: FULL_FRAME }]);
  });

  test.each([
    ['joins the activity of the previous take', TEST_SKATER_ID, 1],
    ['starts a new activity for another skater', OTHER_SKATER_ID, 2],
  ])('%s', async (_, secondSkaterId, activityCount) => {
    const { session, recordTake } = await openRecorder();

    await recordTake();
    await recordTake(secondSkaterId);

    expect(session.log.getState().media.size).toBe(2);
    expect(session.log.getState().activities.size).toBe(activityCount);
  });
});

describe('interruptions', () => {
  test.each<[string, (setup: TestRecorder) => void]>([
    ['the app goes to the background', ({ recorder }) => recorder.deactivate()],
    ['a call ends the recording', ({ camera }) => camera.endRecording()],
    ['the disk fills up', ({ fileStore }) => (fileStore.availableBytes = MIN_FREE_DISK_BYTES - 1)],
    ['the camera reports an error', ({ recorder }) => recorder.handleCameraError()],
    [
      'the recording fails after writing a playable file',
      ({ camera }) => {
        camera.writeCachedRecording();
        camera.failRecording();
      },
    ],
  ])('stops and keeps the clip when %s', async (_, interrupt) => {
    const setup = await openRecorder();
    await setup.startTake();

    interrupt(setup);
    await advanceTime(DISK_CHECK_INTERVAL_MS);

    expect(setup.camera.isRecording).toBe(false);
    expect(setup.listMedia()).toHaveLength(1);
  });

  test('restarts the camera when it never answers a stop', async () => {
    const { camera, recorder, getState, startTake } = await openRecorder();
    jest.spyOn(camera.handle, 'stopRecording').mockImplementation(() => {});
    await startTake();

    void recorder.stop();
    await advanceTime(STOP_TIMEOUT_MS);

    expect(getState()).toMatchObject({ phase: { status: 'starting' }, notice: 'clipLost' });
  });

  test('reports an unplayable file as lost', async () => {
    const { camera, getState, listMedia, recordTake } = await openRecorder();
    camera.videoBytes = new Uint8Array(100);

    await recordTake();

    expect(getState().notice).toBe('clipLost');
    expect(listMedia()).toEqual([]);
  });

  test('saves the clip on a retry when the disk filled up after its file had moved', async () => {
    const { device, fileStore, recorder, listMedia, recordTake } = await openRecorder();
    const moveIn = fileStore.moveIn.bind(fileStore);
    jest.spyOn(fileStore, 'moveIn').mockImplementationOnce(async (sourceUri, path) => {
      await moveIn(sourceUri, path);
      device.keyValueStorage.isFull = true;
    });
    await recordTake();

    device.keyValueStorage.isFull = false;
    await recorder.retrySave();

    expect(listMedia()).toHaveLength(1);
  });

  test('saves the clip on a retry after a failed save', async () => {
    const { fileStore, recorder, getState, listMedia, recordTake } = await openRecorder();
    const moveIn = jest.spyOn(fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));
    await recordTake();
    expect(getState().phase.status).toBe('saveFailed');

    moveIn.mockRestore();
    await recorder.retrySave();

    expect(listMedia()).toHaveLength(1);
  });
});
