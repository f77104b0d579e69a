import { EventEmitter } from 'node:events';

import { ClipController, type ClipSettings, type ControlledPlayer } from '@/lib/playback/clipController';
import type { SeekRounding } from '@/lib/playback/frames';

/** Models which frame each platform's player displays, for tests that run without React Native. */
export class SimulatedPlayer {
  status: ControlledPlayer['status'] = 'loading';
  currentTime = 0;
  isPlaying = false;
  muted = false;
  scrubbingModeOptions = {};
  timeUpdateEventInterval = 0;
  private rate = 1;
  private readonly events = new EventEmitter();

  constructor(
    private readonly frameTimesMs: readonly number[],
    private readonly seekRounding: SeekRounding,
  ) {}

  get playbackRate(): number {
    return this.rate;
  }

  /** AVPlayer starts playing when its rate is assigned. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.play();
  }

  /** ExoPlayer truncates to milliseconds and shows the next frame. AVPlayer shows the containing frame. */
  get displayedFrameIndex(): number {
    const positionMs = this.currentTime * 1000;
    return this.seekRounding === 'nextFrame'
      ? this.frameTimesMs.findIndex((timeMs) => timeMs >= Math.trunc(positionMs))
      : this.frameTimesMs.findLastIndex((timeMs) => timeMs <= positionMs);
  }

  play(): void {
    this.changePlaying(true);
  }

  pause(): void {
    this.changePlaying(false);
  }

  addListener(eventName: string, listener: (...payload: never[]) => void): { remove: () => void } {
    const handler = listener as (...payload: unknown[]) => void;
    this.events.on(eventName, handler);
    return { remove: () => this.events.off(eventName, handler) };
  }

  changeStatus(status: ControlledPlayer['status']): void {
    this.status = status;
    this.events.emit('statusChange', { status });
  }

  advanceTo(timeMs: number): void {
    this.currentTime = timeMs / 1000;
    this.events.emit('timeUpdate', { currentTime: this.currentTime });
  }

  reachEnd(): void {
    this.pause();
    this.events.emit('playToEnd');
  }

  private changePlaying(isPlaying: boolean): void {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}

const DURATION_MS = 10_000;

export function listConstantFrameTimesMs(frameRate: number): number[] {
  return Array.from({ length: (DURATION_MS * frameRate) / 1000 }, (_, index) => (index * 1000) / frameRate);
}

interface SimulatedClipOptions extends Partial<Omit<ClipSettings, 'timing'>> {
  frameRate?: number;
  /** The frames of a variable-rate video, which the controller is given too. */
  frameTimesMs?: readonly number[];
  seekRounding?: SeekRounding;
  isLoaded?: boolean;
}

/** Returns a controller attached to a simulated 10-second video. */
export function createSimulatedClip({
  frameRate = 30,
  frameTimesMs,
  seekRounding = 'containingFrame',
  isLoaded = true,
  ...settings
}: SimulatedClipOptions = {}): { controller: ClipController; player: SimulatedPlayer } {
  const timing = { durationMs: DURATION_MS, frameRate, frameTimesMs };
  const range = { startMs: 0, endMs: timing.durationMs };
  const controller = new ClipController({ timing, range, isLooping: false, isMuted: false, ...settings }, seekRounding);
  const player = new SimulatedPlayer(frameTimesMs ?? listConstantFrameTimesMs(frameRate), seekRounding);
  controller.attach(player);
  if (isLoaded) player.changeStatus('readyToPlay');
  return { controller, player };
}
