import type { TimeRange } from '@/domain/segments';
import type { Size } from '@/domain/tracking/geometry';
import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';
import { streamFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

/** The shortest flight of interest, 0.3 s, then has three frames. */
const FRAME_RATE = 10;
const FRAME_INTERVAL_MS = 1000 / FRAME_RATE;
/** From this source frame rate on, the reference frames alone are dense enough, so the others are not decoded. */
const HIGH_FRAME_RATE = 48;
/** A skater across the rink is about 80 px tall at 1080p, so a smaller frame would lose the limbs. */
const MAX_FRAME_SIDE = 1920;
/** ffmpeg runs for as long as the consumer works, which takes minutes on few cores. `signal` carries the deadline. */
const PROCESS_TIMEOUT_MS = 1_800_000;

export interface VideoSource {
  /** A local path or a signed URL. */
  location: string;
  stream: VideoStreamInfo;
}

/** A decoded frame in planar YUV 4:2:0. Only the crops are converted to RGB, which is cheaper than whole frames. */
export interface VideoFrame extends Size {
  timeMs: number;
  planes: Uint8Array;
}

/** Returns the size of the frames that `readFrames` yields for a video of `displayedSize`. */
export function computeFrameSize(displayedSize: Size): Size {
  const scale = Math.min(1, MAX_FRAME_SIDE / Math.max(displayedSize.width, displayedSize.height));
  const scaleToEven = (length: number): number => 2 * Math.max(1, Math.round((length * scale) / 2));
  return { width: scaleToEven(displayedSize.width), height: scaleToEven(displayedSize.height) };
}

/** Yields the upright frames of `range` at FRAME_RATE. ffmpeg waits for the consumer, so memory use is constant. */
export async function* readFrames(
  video: VideoSource,
  { startMs, endMs }: TimeRange,
  signal?: AbortSignal,
): AsyncGenerator<VideoFrame> {
  const { width, height } = computeFrameSize(video.stream);
  const ffmpegArguments = [
    // The worker threads already occupy every core. Skipping the deblocking filter saves a quarter of the decoding.
    ...['-threads', '1', '-filter_threads', '1', '-skip_loop_filter', 'all'],
    ...((video.stream.frameRate ?? 0) >= HIGH_FRAME_RATE ? ['-skip_frame', 'noref'] : []),
    ...buildInputArguments(video.location, { startMs, durationMs: endMs - startMs }),
    ...['-map', `0:${video.stream.streamIndex}`],
    // `round=up` selects the last source frame at or before each output time, whatever the source's frame rate.
    ...['-vf', `fps=${FRAME_RATE}:round=up:start_time=0,scale=${width}:${height}:flags=fast_bilinear`],
    ...['-pix_fmt', 'yuv420p', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
  ];

  const frameByteCount = (width * height * 3) / 2;
  let planes = Buffer.allocUnsafe(frameByteCount);
  let filledByteCount = 0;
  let frameIndex = 0;
  for await (const chunk of streamFfmpeg(ffmpegArguments, { signal, timeoutMs: PROCESS_TIMEOUT_MS })) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(planes, filledByteCount, chunkOffset);
      chunkOffset += copiedByteCount;
      filledByteCount += copiedByteCount;
      if (filledByteCount < frameByteCount) continue;
      const timeMs = startMs + frameIndex * FRAME_INTERVAL_MS;
      if (timeMs >= endMs) return;
      yield { timeMs, width, height, planes };
      planes = Buffer.allocUnsafe(frameByteCount);
      filledByteCount = 0;
      frameIndex += 1;
    }
  }
}
