import type { TimeRange } from '@/domain/segments';
import { computeDurationMs } from '@/domain/timeRanges';
import type { Size } from '@/domain/tracking/geometry';
import { buildInputArguments } from '@/functions/src/ffmpeg/inputArguments';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';
import { streamFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';

import { computeStoredSize, createVideoFrame, type VideoFrame } from './videoFrame';

/** The shortest flight of interest, 0.3 s, then has three frames. */
const FRAME_RATE = 10;
const FRAME_INTERVAL_MS = 1000 / FRAME_RATE;
/** Every second or third frame is usually a reference frame. From this rate on, no other is decoded. */
const MIN_SKIPPING_FRAME_RATE = 29;
/** A skater across the rink is about 80 px tall at 1080p, so a smaller frame would lose the limbs. */
const MAX_FRAME_SIDE = 1920;
/** ffmpeg runs for as long as the consumer works, which takes minutes on few cores. `signal` carries the deadline. */
const PROCESS_TIMEOUT_MS = 1_800_000;

export interface VideoSource {
  /** A local path or a signed URL. */
  location: string;
  stream: VideoStreamInfo;
  decoderThreadCount: number;
}

/** Returns the size of the frames that `readFrames` yields for a video of `displayedSize`. */
export function computeFrameSize(displayedSize: Size): Size {
  const scale = Math.min(1, MAX_FRAME_SIDE / Math.max(displayedSize.width, displayedSize.height));
  const scaleToEven = (length: number): number => 2 * Math.max(1, Math.round((length * scale) / 2));
  return { width: scaleToEven(displayedSize.width), height: scaleToEven(displayedSize.height) };
}

function buildDecodingArguments({ location, stream, decoderThreadCount }: VideoSource, range: TimeRange): string[] {
  const { width, height } = computeStoredSize(computeFrameSize(stream), stream.displayAxes);
  return [
    ...['-threads', `${decoderThreadCount}`, '-filter_threads', '1', '-noautorotate'],
    // Skipping the deblocking filter saves a quarter of the decoding.
    ...['-skip_loop_filter', 'all'],
    ...((stream.frameRate ?? 0) >= MIN_SKIPPING_FRAME_RATE ? ['-skip_frame', 'noref'] : []),
    ...buildInputArguments(location, { startMs: range.startMs, durationMs: computeDurationMs(range) }),
    ...['-map', `0:${stream.streamIndex}`],
    // `round=up` selects the last source frame at or before each output time, whatever the source's frame rate.
    ...['-vf', `fps=${FRAME_RATE}:round=up:start_time=0,scale=${width}:${height}:flags=fast_bilinear`],
    ...['-pix_fmt', 'yuv420p', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
  ];
}

/** Yields the frames of `range` at FRAME_RATE. ffmpeg waits for the consumer, so memory use is constant. */
export async function* readFrames(
  video: VideoSource,
  range: TimeRange,
  signal?: AbortSignal,
): AsyncGenerator<VideoFrame> {
  const size = computeFrameSize(video.stream);
  const frameByteCount = (size.width * size.height * 3) / 2;
  let planes = Buffer.allocUnsafe(frameByteCount);
  let filledByteCount = 0;
  let timeMs = range.startMs;
  const chunks = streamFfmpeg(buildDecodingArguments(video, range), { signal, timeoutMs: PROCESS_TIMEOUT_MS });
  for await (const chunk of chunks) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(planes, filledByteCount, chunkOffset);
      chunkOffset += copiedByteCount;
      filledByteCount += copiedByteCount;
      if (filledByteCount < frameByteCount) continue;
      if (timeMs >= range.endMs) return;
      yield createVideoFrame(timeMs, planes, size, video.stream.displayAxes);
      planes = Buffer.allocUnsafe(frameByteCount);
      filledByteCount = 0;
      timeMs += FRAME_INTERVAL_MS;
    }
  }
}
