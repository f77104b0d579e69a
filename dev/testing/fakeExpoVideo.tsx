import { EventEmitter } from 'expo';
import type { VideoPlayerEvents, VideoPlayerStatus, VideoSource, VideoViewProps } from 'expo-video';
import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

const DEFAULT_DURATION_SECONDS = 60;

let videoPlayers: FakeVideoPlayer[] = [];

/**
 * Replaces expo-video's player in screen tests. It decodes nothing, so time passes only through `emitTimeUpdate`. A
 * source stays in the `loading` status until the test calls `finishLoading` or `failLoading`, inside `act`.
 */
export class FakeVideoPlayer extends EventEmitter<VideoPlayerEvents> {
  source: VideoSource = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  loop = false;
  muted = false;
  volume = 1;
  playbackRate = 1;
  duration = 0;
  videoTrack = null;
  timeUpdateEventInterval = 0;
  isReleased = false;
  /** Every value assigned to `currentTime`, in seconds. */
  readonly seekTimes: number[] = [];
  private positionSeconds = 0;

  constructor(source: VideoSource) {
    super();
    this.replace(source);
    videoPlayers.push(this);
  }

  get currentTime(): number {
    return this.positionSeconds;
  }

  set currentTime(seconds: number) {
    this.assertNotReleased();
    this.positionSeconds = seconds;
    this.seekTimes.push(seconds);
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  seekBy(seconds: number): void {
    this.currentTime += seconds;
  }

  replay(): void {
    this.currentTime = 0;
  }

  replace(source: VideoSource): void {
    this.assertNotReleased();
    this.source = source;
    this.positionSeconds = 0;
    this.setStatus(source === null ? 'idle' : 'loading');
  }

  async replaceAsync(source: VideoSource): Promise<void> {
    this.replace(source);
  }

  release(): void {
    this.isReleased = true;
  }

  /** Like the iOS player, this returns no frames before the video has loaded. */
  async generateThumbnailsAsync(times: number[]): Promise<{ requestedTime: number }[]> {
    this.assertNotReleased();
    return this.status === 'readyToPlay' ? times.map((requestedTime) => ({ requestedTime })) : [];
  }

  finishLoading(durationSeconds = DEFAULT_DURATION_SECONDS): void {
    this.duration = durationSeconds;
    this.emit('sourceLoad', {
      videoSource: this.source,
      duration: durationSeconds,
      availableVideoTracks: [],
      availableSubtitleTracks: [],
      availableAudioTracks: [],
    });
    this.setStatus('readyToPlay');
  }

  failLoading(message: string): void {
    this.setStatus('error', { message });
  }

  emitTimeUpdate(seconds: number): void {
    this.positionSeconds = seconds;
    this.emit('timeUpdate', {
      currentTime: seconds,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
      bufferedPosition: this.duration,
    });
  }

  private setStatus(status: VideoPlayerStatus, error?: { message: string }): void {
    const oldStatus = this.status;
    this.status = status;
    if (status !== oldStatus) this.emit('statusChange', { status, oldStatus, error });
  }

  private setPlaying(isPlaying: boolean): void {
    this.assertNotReleased();
    const oldIsPlaying = this.playing;
    this.playing = isPlaying;
    if (isPlaying !== oldIsPlaying) this.emit('playingChange', { isPlaying, oldIsPlaying });
  }

  /** The native player throws on any use after `release`. */
  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('The video player was used after its release');
  }
}

/** Returns the players that are not released, oldest first. */
export function getVideoPlayers(): FakeVideoPlayer[] {
  return videoPlayers.filter((player) => !player.isReleased);
}

export function getNewestVideoPlayer(): FakeVideoPlayer {
  const player = getVideoPlayers().at(-1);
  if (!player) throw new Error('No video player exists');
  return player;
}

export function resetVideoPlayers(): void {
  videoPlayers = [];
}

export function createVideoPlayer(source: VideoSource): FakeVideoPlayer {
  return new FakeVideoPlayer(source);
}

/** Like expo-video's hook, this creates a player for each distinct `source` and releases the previous one. */
export function useVideoPlayer(source: VideoSource, setUp?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const serializedSource = JSON.stringify(source);
  const player = useMemo(() => {
    const createdPlayer = createVideoPlayer(JSON.parse(serializedSource));
    setUp?.(createdPlayer);
    return createdPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video ignores a changed `setUp` too.
  }, [serializedSource]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function VideoView({ player: _player, ...viewProps }: VideoViewProps): ReactElement {
  return <View testID="video-view" {...viewProps} />;
}
