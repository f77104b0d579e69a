import type { ImageProps } from 'expo-image';

/** One decoded video frame, upright, in a form that expo-image displays. */
export type FrameImage = NonNullable<ImageProps['source']>;

export interface FrameRequest {
  /** A local file URI or a signed URL. */
  uri: string;
  /** Each time lies inside the frame to return, and before the end of the video. */
  timesMs: readonly number[];
  /** Upper bound in pixels for the width and the height of each image. */
  maxSize: number;
}

export interface FrameExtractor {
  /** Decodes the exact frame at each of `timesMs`, in that order. Rejects when the video cannot be read. */
  extractFrames(request: FrameRequest): Promise<FrameImage[]>;
}
