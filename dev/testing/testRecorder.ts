import type { Media } from '@/domain/records/log';
import { ClipSaver } from '@/lib/recording/clipSaver';
import { Recorder } from '@/lib/recording/recorder';
import type { RecorderState } from '@/lib/recording/recorderState';
import { getRecordingProfile } from '@/lib/recording/recordingProfiles';
import { recoverRecordings, type RecoveryResult } from '@/lib/recording/recovery';
import type { AccountSession } from '@/lib/session/accountSession';

import { buildSkater, TEST_SKATER_ID } from './factories';
import { createSyncedDevice, type MemoryDevice } from './memory/memoryDevice';
import type { MemoryFileStore } from './memory/memoryFileStore';
import { flushAsyncWork, openTestSession, restartSession } from './memory/testSession';
import { MemoryCamera } from './memoryCamera';
import { createRecordedVideo, RECORDED_VIDEO_DURATION_MS } from './recordedVideo';

export const OTHER_SKATER_ID = 'skater-2';
const VIDEO_BYTES = createRecordedVideo();

export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushAsyncWork();
}

export interface TestRecorder {
  camera: MemoryCamera;
  device: MemoryDevice;
  fileStore: MemoryFileStore;
  session: AccountSession;
  recorder: Recorder;
  getState(): RecorderState;
  listMedia(): Media[];
  /** Presses the shutter and advances the time by RECORDED_VIDEO_DURATION_MS. */
  startTake(skaterId?: string): Promise<void>;
  recordTake(skaterId?: string): Promise<void>;
  restartAndRecover(): Promise<RecoveryResult>;
}

/** Opens an offline recorder over in-memory stand-ins. It needs Jest's fake timers. */
export async function openRecorder({ isReady = true } = {}): Promise<TestRecorder> {
  const skaterProfiles = [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ id: OTHER_SKATER_ID })];
  const device = await createSyncedDevice({ records: { skaterProfiles }, isOnline: false });
  const { fileStore } = device;
  const session = await openTestSession(device);
  const camera = new MemoryCamera(fileStore);
  camera.videoBytes = VIDEO_BYTES;
  const clipSaver = new ClipSaver({ session, fileStore, activityId: null, onSaved() {}, onSecondaryError() {} });
  const recorder = new Recorder({ camera, fileStore, clipSaver });
  recorder.attachCamera(camera.handle);
  recorder.configure({ orientation: 'portrait', profile: getRecordingProfile(false) });
  await recorder.activate();
  if (isReady) recorder.handleCameraReady();

  async function startTake(skaterId = TEST_SKATER_ID): Promise<void> {
    await recorder.pressShutter(skaterId);
    await advanceTime(RECORDED_VIDEO_DURATION_MS);
  }
  async function recordTake(skaterId = TEST_SKATER_ID): Promise<void> {
    await startTake(skaterId);
    await recorder.stop();
  }
  async function restartAndRecover(): Promise<RecoveryResult> {
    return recoverRecordings({ session: await restartSession(session, device), fileStore }, camera);
  }
  const getState = recorder.store.getState;
  const listMedia = (): Media[] => [...session.log.getState().media.values()];
  return {
    camera,
    device,
    fileStore,
    session,
    recorder,
    getState,
    listMedia,
    startTake,
    recordTake,
    restartAndRecover,
  };
}
