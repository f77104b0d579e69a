import type { ClipController, ClipState } from './clipController';

/** A running follower is seeked only beyond this drift, because each seek interrupts its playback. */
const MAX_DRIFT_MS = 150;

/**
 * Keeps `follower` at `leader`'s position plus `offsetMs`, with the same speed and play state, until the returned
 * function is called.
 */
export function followLeader(leader: ClipController, follower: ClipController, offsetMs: number): () => void {
  function synchronize(state: ClipState, previousState: ClipState): void {
    const followerState = follower.store.getState();
    const targetMs = state.positionMs + offsetMs;
    if (followerState.speed !== state.speed) follower.setSpeed(state.speed);

    if (!state.isPlaying) {
      follower.pauseAt(targetMs);
      return;
    }
    const hasLooped = state.positionMs < previousState.positionMs - MAX_DRIFT_MS;
    const hasDrifted = !followerState.isBuffering && Math.abs(followerState.positionMs - targetMs) > MAX_DRIFT_MS;
    if (hasLooped || hasDrifted) follower.seekTo(targetMs);
    // A follower that stopped at the end of its own clip waits there for the loop.
    if (!followerState.isPlaying && (hasLooped || !previousState.isPlaying)) follower.play();
  }

  const initialState = leader.store.getState();
  synchronize(initialState, { ...initialState, isPlaying: false });
  return leader.store.subscribe(synchronize);
}
