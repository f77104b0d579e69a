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
    private readonly frameRate: number,
    private readonly seekRounding: SeekRounding,
  ) {}

  get playbackRate(): number {
    return this.rate;
  }

  /** AVPlayer starts playing when its rate is assigned. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.isPlaying = true;
  }

  /** ExoPlayer truncates to milliseconds and shows the next frame. AVPlayer shows the containing frame. */
  get displayedFrameIndex(): number {
    return this.seekRounding === 'nextFrame'
      ? Math.ceil((Math.trunc(this.currentTime * 1000) * this.frameRate) / 1000)
      : Math.floor(this.currentTime * this.frameRate);
  }

  play(): void {
    this.isPlaying = true;
  }

  pause(): void {
    this.isPlaying = false;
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
    this.isPlaying = false;
    this.events.emit('playToEnd');
  }
}

interface SimulatedClipOptions extends Partial<Omit<ClipSettings, 'timing'>> {
  frameRate?: number;
  seekRounding?: SeekRounding;
  isLoaded?: boolean;
}

/** Returns a controller attached to a simulated 10-second video. */
export function createSimulatedClip({
  frameRate = 30,
  seekRounding = 'containingFrame',
  isLoaded = true,
  ...settings
}: SimulatedClipOptions = {}): { controller: ClipController; player: SimulatedPlayer } {
  const timing = { durationMs: 10_000, frameRate };
  const range = { startMs: 0, endMs: timing.durationMs };
  const controller = new ClipController({ timing, range, isLooping: false, isMuted: false, ...settings }, seekRounding);
  const player = new SimulatedPlayer(frameRate, seekRounding);
  controller.attach(player);
  if (isLoaded) player.changeStatus('readyToPlay');
  return { controller, player };
}
