import type { StudioFormat } from '@/domain/records/studio';
import type { TrackingSample } from '@/domain/tracking/trackingPath';
import type { FfmpegOptions } from '@/functions/src/ffmpeg/runFfmpeg';
import type { CaptionContent } from '@/functions/src/studio/artwork/caption';
import type { TitleCardContent } from '@/functions/src/studio/artwork/titleCard';

export interface SourceFile {
  /** A local path or a signed URL. */
  source: string;
  /** Identifies the file in a message to the user. */
  displayName: string;
}

export interface HighlightClip extends SourceFile {
  startMs: number;
  /** Clamped to the end of the video, so `Infinity` selects the rest of the file. */
  endMs: number;
  caption: CaptionContent;
  /** The skater's path through the whole source; empty without one. */
  trackingSamples: readonly TrackingSample[];
}

export interface HighlightMusic extends SourceFile {
  startMs: number;
}

/** Everything that determines a rendered video. */
export interface HighlightVideo {
  format: StudioFormat;
  titleCard: TitleCardContent;
  clips: readonly HighlightClip[];
  /** Null keeps the sound of the clips. */
  music: HighlightMusic | null;
}

/** The options of every process of one render. Its intermediate files are in `workingDirectory`. */
export type RenderContext = Required<FfmpegOptions>;

/** An encoded part of the video, in the render's directory. */
export interface Scene {
  fileName: string;
  frameCount: number;
}
