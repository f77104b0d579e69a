import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';

import {
  type ClipTiming,
  getFrameIndex,
  getFrameTimeMs,
  getSeekTimeMs,
  type SeekRounding,
  snapToFrame,
} from './frames';

export const POSITION_UPDATE_INTERVAL_MS = 33;
export const PLAYBACK_SPEEDS = [0.1, 0.25, 0.5, 1, 1.5, 2] as const;
const STALE_POSITION_TOLERANCE_MS = 4 * POSITION_UPDATE_INTERVAL_MS;
/** Players also stop for a moment at a seek and at the end of the file. A longer stop is a pause by the system. */
const SYSTEM_PAUSE_DELAY_MS = 300;

/** The part of expo-video's player that the controller drives. */
export type ControlledPlayer = Pick<
  VideoPlayer,
  | 'addListener'
  | 'currentTime'
  | 'muted'
  | 'pause'
  | 'play'
  | 'playbackRate'
  | 'scrubbingModeOptions'
  | 'status'
  | 'timeUpdateEventInterval'
>;

export interface ClipState {
  /** Stays `ready` after the first frame has loaded; later waits set `isBuffering`. */
  status: 'loading' | 'ready' | 'error';
  isBuffering: boolean;
  isPlaying: boolean;
  /** While paused, the exact and possibly fractional time of the frame on screen. */
  positionMs: number;
  speed: number;
}

export interface ClipSettings {
  timing: ClipTiming;
  /** The span that `play` covers. Seeking and stepping can leave it. */
  range: TimeRange;
  isLooping: boolean;
  isMuted: boolean;
  /** Called when playback stops at the end of `range`. */
  onEnd?: () => void;
  /** Called when the system has paused playback, for example for a call or for unplugged headphones. */
  onSystemPause?: () => void;
}

/** `range.endMs` is exclusive. */
function getLastFrameIndex(range: TimeRange, timing: ClipTiming): number {
  return getFrameIndex(range.endMs - 1, timing);
}

/**
 * Frame-exact transport for one video. The position is kept here and never read back from a paused player,
 * because players report the requested time instead of the displayed frame's.
 */
export class ClipController {
  readonly store;
  private player: ControlledPlayer | null = null;
  /** Replaces the configured range during `playOnce`, until the next seek or pause. */
  private oneTimeRange: TimeRange | null = null;
  /** Time updates arrive asynchronously, so the first ones after a seek can still report this position. */
  private positionBeforeSeekMs: number | null = null;
  /** The time of the last seek, before it was snapped to a frame. */
  private requestedTimeMs: number;
  private systemPauseTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private settings: ClipSettings,
    private readonly seekRounding: SeekRounding,
  ) {
    this.requestedTimeMs = settings.range.startMs;
    this.store = createStore<ClipState>(() => ({
      status: 'loading',
      isBuffering: false,
      isPlaying: false,
      positionMs: snapToFrame(settings.range.startMs, settings.timing),
      speed: 1,
    }));
  }

  configure(settings: ClipSettings): void {
    const hasNewTiming = settings.timing !== this.settings.timing;
    this.settings = settings;
    this.applyMuting();
    if (hasNewTiming && !this.store.getState().isPlaying) this.showFrameAt(this.requestedTimeMs);
  }

  /** Drives `player` until the returned function is called. A new player resumes at the current position. */
  attach(player: ControlledPlayer): () => void {
    this.player = player;
    this.applyMuting();
    this.store.setState({ status: 'loading', isBuffering: false });
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleProgress(currentTime * 1000)),
      player.addListener('playToEnd', () => this.handleProgress(Infinity)),
    ];
    this.handleStatus(player.status);

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      this.stopPlayer();
      this.player = null;
    };
  }

  getPositionMs = (): number => this.store.getState().positionMs;

  getTiming = (): ClipTiming => this.settings.timing;

  /** True while the player has stopped by itself and may still resume. Setting the speed would restart it. */
  isSuspended = (): boolean => this.systemPauseTimeout !== undefined;

  play = (): void => {
    const { range, timing } = this.settings;
    const frameIndex = getFrameIndex(this.getPositionMs(), timing);
    const isInsideRange =
      frameIndex >= getFrameIndex(range.startMs, timing) && frameIndex < getLastFrameIndex(range, timing);
    if (!isInsideRange) this.seekTo(range.startMs);
    this.store.setState({ isPlaying: true });
    this.startPlayer();
  };

  /** Plays `range` and pauses at its end, from where `play` continues through the configured range. */
  playOnce = (range: TimeRange): void => {
    this.seekTo(range.startMs);
    this.oneTimeRange = range;
    this.store.setState({ isPlaying: true });
    this.startPlayer();
  };

  pause = (): void => {
    if (!this.store.getState().isPlaying) return;
    const player = this.getReadyPlayer();
    const playerTimeMs = player && player.currentTime * 1000;
    this.pauseAt(playerTimeMs === null || this.isStalePosition(playerTimeMs) ? this.getPositionMs() : playerTimeMs);
  };

  togglePlayback = (): void => (this.store.getState().isPlaying ? this.pause() : this.play());

  /** Shows the frame that contains `timeMs`. Playback continues if it was running. */
  seekTo = (timeMs: number): void => {
    const positionMs = this.getPositionMs();
    const isDistant = Math.abs(timeMs - positionMs) > 2 * STALE_POSITION_TOLERANCE_MS;
    this.positionBeforeSeekMs = isDistant ? positionMs : null;
    this.oneTimeRange = null;
    this.showFrameAt(timeMs);
  };

  pauseAt = (timeMs: number): void => {
    if (this.store.getState().isPlaying) this.stopPlayer();
    this.store.setState({ isPlaying: false });
    this.seekTo(timeMs);
  };

  /** Pauses and moves by `frameCount` frames, backward when it is negative. */
  stepFrames = (frameCount: number): void => {
    this.pause();
    const { timing } = this.settings;
    this.seekTo(getFrameTimeMs(getFrameIndex(this.getPositionMs(), timing) + frameCount, timing));
  };

  /** While scrubbing, the player finishes one seek before it takes the latest, so the picture keeps up with a drag. */
  setScrubbing = (isScrubbing: boolean): void => {
    if (isScrubbing) this.pause();
    if (this.player) this.player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
  };

  setSpeed = (speed: number): void => {
    this.store.setState({ speed });
    this.startPlayer();
  };

  private getReadyPlayer(): ControlledPlayer | null {
    return this.store.getState().status === 'ready' ? this.player : null;
  }

  /**
   * On iOS every assignment of `muted` switches the audio session to playback, which takes the microphone from a camera
   * that is recording above this player's screen.
   */
  private applyMuting(): void {
    const { isMuted } = this.settings;
    if (this.player && this.player.muted !== isMuted) this.player.muted = isMuted;
  }

  private showFrameAt(timeMs: number): void {
    const { timing } = this.settings;
    const frameIndex = getFrameIndex(timeMs, timing);
    this.requestedTimeMs = timeMs;
    this.store.setState({ positionMs: getFrameTimeMs(frameIndex, timing) });
    const player = this.getReadyPlayer();
    if (player) player.currentTime = getSeekTimeMs(frameIndex, timing, this.seekRounding) / 1000;
  }

  private startPlayer(): void {
    const player = this.getReadyPlayer();
    if (!player || !this.store.getState().isPlaying) return;
    // The rate is applied only here, because assigning it starts a paused AVPlayer.
    player.playbackRate = this.store.getState().speed;
    player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_MS / 1000;
    player.play();
  }

  private stopPlayer(): void {
    if (!this.player) return;
    this.player.timeUpdateEventInterval = 0;
    this.player.pause();
    this.cancelSystemPause();
  }

  private cancelSystemPause(): void {
    clearTimeout(this.systemPauseTimeout);
    this.systemPauseTimeout = undefined;
  }

  /** Both native players report buffering before the stop that it causes. */
  private handlePlayingChange(isPlayerRunning: boolean): void {
    this.cancelSystemPause();
    const { isPlaying, isBuffering } = this.store.getState();
    if (isPlayerRunning || !isPlaying || isBuffering) return;
    this.systemPauseTimeout = setTimeout(() => {
      this.pause();
      this.settings.onSystemPause?.();
    }, SYSTEM_PAUSE_DELAY_MS);
  }

  private handleStatus(playerStatus: ControlledPlayer['status']): void {
    const { status, isPlaying, positionMs } = this.store.getState();
    if (playerStatus === 'error') {
      this.stopPlayer();
      this.requestedTimeMs = positionMs;
      this.store.setState({ status: 'error', isPlaying: false, isBuffering: false });
    } else if (status === 'ready') {
      if (playerStatus === 'loading') this.cancelSystemPause();
      this.store.setState({ isBuffering: playerStatus === 'loading' });
    } else if (playerStatus === 'readyToPlay') {
      this.store.setState({ status: 'ready' });
      this.showFrameAt(isPlaying ? positionMs : this.requestedTimeMs);
      this.startPlayer();
    }
  }

  private isStalePosition(timeMs: number): boolean {
    return (
      this.positionBeforeSeekMs !== null && Math.abs(timeMs - this.positionBeforeSeekMs) < STALE_POSITION_TOLERANCE_MS
    );
  }

  private handleProgress(timeMs: number): void {
    if (!this.store.getState().isPlaying || this.isStalePosition(timeMs)) return;
    this.positionBeforeSeekMs = null;
    const { timing, isLooping, onEnd } = this.settings;
    const range = this.oneTimeRange ?? this.settings.range;
    if (timeMs < range.endMs) {
      this.store.setState({ positionMs: clamp(timeMs, 0, timing.durationMs) });
    } else if (isLooping && !this.oneTimeRange) {
      this.seekTo(range.startMs);
      this.getReadyPlayer()?.play();
    } else {
      this.pauseAt(getFrameTimeMs(getLastFrameIndex(range, timing), timing));
      onEnd?.();
    }
  }
}
