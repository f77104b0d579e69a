import type { ClipController, ClipState } from './clipController';
import { getJitterToleranceMs } from './frames';

/** The two players report their positions at different moments, so a smaller difference is noise. */
const DRIFT_TOLERANCE_MS = 60;
/** A seek stalls the follower and so causes new drift. Below this drift, a change of speed corrects it instead. */
const MIN_SEEK_DRIFT_MS = 1000;
const SPEED_CORRECTION_FRACTION = 0.3;

/**
 * Keeps `follower` at `leader`'s position plus `offsetMs`, with the same speed and play state, until the returned
 * function is called.
 */
export function followLeader(leader: ClipController, follower: ClipController, offsetMs: number): () => void {
  function synchronizeFollower(state: ClipState, previousState: ClipState): void {
    const targetMs = state.positionMs + offsetMs;
    if (!state.isPlaying) return follower.pauseAt(targetMs + getJitterToleranceMs(leader.getTiming()));

    const hasJumpedBack = state.positionMs < previousState.positionMs - DRIFT_TOLERANCE_MS;
    const isRestarting = hasJumpedBack || !previousState.isPlaying;
    const getLagMs = (): number => targetMs - follower.getPositionMs();
    if (isRestarting || Math.abs(getLagMs()) >= MIN_SEEK_DRIFT_MS) follower.seekTo(targetMs);

    const correction = Math.abs(getLagMs()) > DRIFT_TOLERANCE_MS ? Math.sign(getLagMs()) : 0;
    const speed = state.speed * (1 + correction * SPEED_CORRECTION_FRACTION);
    if (follower.store.getState().speed !== speed && !follower.isSuspended()) follower.setSpeed(speed);
    // A follower that stopped at the end of its own clip waits there for the restart.
    if (isRestarting) follower.play();
  }

  const initialState = leader.store.getState();
  synchronizeFollower(initialState, { ...initialState, isPlaying: false });
  return leader.store.subscribe(synchronizeFollower);
}
