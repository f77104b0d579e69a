import { INITIAL_RECORDER_STATE, reduceRecorderState, type RecorderEvent, type RecorderState } from './recorderState';
import { getRecordingProfile } from './recordingProfiles';

const PORTRAIT = { orientation: 'portrait', profile: getRecordingProfile(false) } as const;

function changeEnvironment(changes: Partial<RecorderState['environment']>): RecorderEvent {
  return { type: 'environmentChanged', changes };
}

function applyEvents(state: RecorderState, ...events: RecorderEvent[]): RecorderState {
  return events.reduce(reduceRecorderState, state);
}

const ROTATE = changeEnvironment({ configuration: { ...PORTRAIT, orientation: 'landscapeLeft' } });
const SAVE: RecorderEvent[] = [{ type: 'takeEnded' }, { type: 'takeSaved', shouldRemount: false }];
const STARTING = applyEvents(
  INITIAL_RECORDER_STATE,
  changeEnvironment({ isActive: true, permission: 'granted', configuration: PORTRAIT }),
);
const READY = applyEvents(STARTING, { type: 'cameraReady' });
const RECORDING = applyEvents(READY, { type: 'takeStarted', startedAtMs: 0 });

test.each(['undetermined', 'denied', 'blocked'] as const)('has no camera while the permission is %s', (permission) => {
  expect(applyEvents(READY, changeEnvironment({ permission }))).toMatchObject({
    phase: { status: 'needsPermission', permission },
    mount: null,
  });
});

test('mounts no camera before the orientation is known', () => {
  expect(
    applyEvents(INITIAL_RECORDER_STATE, changeEnvironment({ isActive: true, permission: 'granted' })).mount,
  ).toBeNull();
});

test('does not start a take before the camera is ready', () => {
  expect(applyEvents(STARTING, { type: 'takeStarted', startedAtMs: 0 })).toBe(STARTING);
});

test('keeps the camera when the same configuration is reported again', () => {
  expect(applyEvents(READY, changeEnvironment({ configuration: { ...PORTRAIT } })).mount).toBe(READY.mount);
});

test('stays failed when the same configuration is reported again', () => {
  const state = applyEvents(READY, { type: 'cameraFailed' }, changeEnvironment({ configuration: { ...PORTRAIT } }));

  expect(state.phase.status).toBe('startFailed');
});

test('mounts a new camera on rotation while idle', () => {
  expect(applyEvents(READY, ROTATE)).toMatchObject({
    phase: { status: 'starting' },
    mount: { index: 1, orientation: 'landscapeLeft' },
  });
});

test('defers a rotation until the take is saved', () => {
  const rotated = applyEvents(RECORDING, ROTATE);

  expect(rotated.mount).toBe(RECORDING.mount);
  expect(applyEvents(rotated, ...SAVE).mount?.orientation).toBe('landscapeLeft');
});

test('keeps the camera open between takes', () => {
  expect(applyEvents(RECORDING, ...SAVE)).toMatchObject({ phase: { status: 'ready' }, mount: READY.mount });
});

test('keeps the camera in the background only until the take is saved', () => {
  const inBackground = applyEvents(RECORDING, changeEnvironment({ isActive: false }));

  expect(inBackground.mount).toBe(RECORDING.mount);
  expect(applyEvents(inBackground, ...SAVE).mount).toBeNull();
});

test.each(['framesUnavailable', 'cameraFailed'] as const)('falls back to the native preview after %s', (type) => {
  expect(applyEvents(STARTING, { type }).mount?.previewMode).toBe('native');
});

test('continues a take when the frames stop', () => {
  expect(applyEvents(RECORDING, { type: 'framesUnavailable' })).toEqual({ ...RECORDING, isTrackingAvailable: false });
});

test('tries the texture again on a restart', () => {
  const state = applyEvents(
    STARTING,
    { type: 'framesUnavailable' },
    { type: 'cameraReady' },
    { type: 'restartRequested' },
  );

  expect(state.mount?.previewMode).toBe('texture');
});
