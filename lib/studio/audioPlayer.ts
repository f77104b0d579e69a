export interface AudioPlayer {
  /** Plays from `startMs`, and continues from the beginning at the end of the track. */
  play(startMs: number): void;
  pause(): void;
  /** Stops the sound and the events. The player must not be used afterwards. */
  release(): void;
}

export interface AudioPlayerListener {
  onLoad(durationMs: number): void;
  onError(): void;
}

/** Returns a player that starts loading `url`. */
export type CreateAudioPlayer = (url: string, listener: AudioPlayerListener) => AudioPlayer;
