import type { Orientation } from '@/lib/tracking/orientation';

import type { CameraPermission } from './cameraService';
import type { RecordingProfile } from './recordingProfiles';

export interface CameraConfiguration {
  orientation: Orientation;
  profile: RecordingProfile;
}

/** Why the last take ended without the user's request. */
export type RecorderNotice = 'lowDisk' | 'interrupted' | 'clipLost';

export type RecorderPhase =
  | { status: 'inactive' }
  | { status: 'needsPermission'; permission: Exclude<CameraPermission, 'granted'> }
  | { status: 'starting' }
  | { status: 'startFailed' }
  | { status: 'ready' }
  | { status: 'recording'; startedAtMs: number; markCount: number }
  | { status: 'saving' }
  | { status: 'saveFailed'; error: unknown };

/** One lifetime of the native camera view. Its properties never change, because Android would rebind the camera. */
export interface CameraMount extends CameraConfiguration {
  index: number;
  previewMode: 'texture' | 'native';
}

export interface RecorderState {
  phase: RecorderPhase;
  mount: CameraMount | null;
  /** False once the camera has failed to supply frames. Recording works regardless. */
  isTrackingAvailable: boolean;
  notice: RecorderNotice | null;
  /** What the next mount needs. */
  environment: { isActive: boolean; permission: CameraPermission | null; configuration: CameraConfiguration | null };
  mountCount: number;
}

export type RecorderEvent =
  | { type: 'environmentChanged'; changes: Partial<RecorderState['environment']> }
  | { type: 'cameraReady' | 'cameraFailed' | 'framesUnavailable' | 'restartRequested' }
  | { type: 'takeStarted'; startedAtMs: number }
  | { type: 'markAdded' | 'takeEnded' }
  | { type: 'noticeRaised'; notice: RecorderNotice }
  | { type: 'takeSaved'; shouldRemount: boolean }
  | { type: 'saveFailed'; error: unknown };

export const INITIAL_RECORDER_STATE: RecorderState = {
  phase: { status: 'inactive' },
  mount: null,
  isTrackingAvailable: true,
  notice: null,
  environment: { isActive: false, permission: null, configuration: null },
  mountCount: 0,
};

/** True while leaving the screen or changing the camera would lose a clip. */
export function isTakeInProgress({ status }: RecorderPhase): boolean {
  return status === 'recording' || status === 'saving';
}

/** Mounts, keeps or unmounts the camera as the environment requires. It waits until the current take is saved. */
function reconcileCamera(state: RecorderState): RecorderState {
  if (isTakeInProgress(state.phase) || state.phase.status === 'saveFailed') return state;
  const { isActive, permission, configuration } = state.environment;
  if (permission && permission !== 'granted') {
    return { ...state, mount: null, phase: { status: 'needsPermission', permission } };
  }
  if (!isActive || !permission || !configuration) return { ...state, mount: null, phase: { status: 'inactive' } };
  if (state.phase.status === 'startFailed') return state;

  const { mount } = state;
  const previewMode = state.isTrackingAvailable ? 'texture' : 'native';
  const isMountCurrent =
    mount?.previewMode === previewMode &&
    mount.orientation === configuration.orientation &&
    mount.profile === configuration.profile;
  if (isMountCurrent) return state;
  return {
    ...state,
    phase: { status: 'starting' },
    mount: { ...configuration, previewMode, index: state.mountCount },
    mountCount: state.mountCount + 1,
  };
}

/** Returns `state` itself for an event that does not apply in its phase. */
export function reduceRecorderState(state: RecorderState, event: RecorderEvent): RecorderState {
  const { phase } = state;
  switch (event.type) {
    case 'environmentChanged':
      return reconcileCamera({ ...state, environment: { ...state.environment, ...event.changes } });
    case 'cameraReady':
      return phase.status === 'starting' ? { ...state, phase: { status: 'ready' } } : state;
    case 'cameraFailed':
      if (phase.status !== 'starting' && phase.status !== 'ready') return state;
      // The texture may be the cause, and recording must not depend on it.
      if (phase.status === 'starting' && state.isTrackingAvailable) {
        return reconcileCamera({ ...state, isTrackingAvailable: false });
      }
      return { ...state, mount: null, phase: { status: 'startFailed' } };
    case 'framesUnavailable':
      return reconcileCamera({ ...state, isTrackingAvailable: false });
    case 'restartRequested':
      if (phase.status !== 'startFailed' && phase.status !== 'ready') return state;
      return reconcileCamera({ ...state, phase: { status: 'inactive' }, mount: null, isTrackingAvailable: true });
    case 'takeStarted':
      if (phase.status !== 'ready') return state;
      return { ...state, notice: null, phase: { status: 'recording', startedAtMs: event.startedAtMs, markCount: 0 } };
    case 'markAdded':
      return phase.status === 'recording' ? { ...state, phase: { ...phase, markCount: phase.markCount + 1 } } : state;
    case 'takeEnded':
      if (phase.status !== 'recording' && phase.status !== 'saveFailed') return state;
      return { ...state, phase: { status: 'saving' } };
    case 'noticeRaised':
      return { ...state, notice: event.notice };
    case 'takeSaved':
      return reconcileCamera({ ...state, phase: { status: 'ready' }, mount: event.shouldRemount ? null : state.mount });
    case 'saveFailed':
      return { ...state, mount: null, phase: { status: 'saveFailed', error: event.error } };
  }
}
