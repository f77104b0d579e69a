import { AppError } from '@/domain/errors';
import { formatCount } from '@/domain/formatting';
import { clamp } from '@/domain/tracking/geometry';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';

/** The most vCPUs that a Cloud Function can have. */
export const CPU_COUNT = 8;
/** The rest of the handler's timeout is for probing, loading the models and the overlap of the chunks. */
const CPU_BUDGET_SECONDS = CPU_COUNT * 45;

// Costs are in CPU seconds per video second, measured with every vCPU busy.
const POSE_COST = 0.35;
/** The decoding costs are those of REFERENCE_PIXEL_RATE. Other codecs are assumed to cost as much as 10-bit HEVC. */
const H264_DECODING_COST = 0.3;
const HEVC_DECODING_COST = 0.45;
const REFERENCE_FRAME_RATE = 30;
const REFERENCE_PIXEL_RATE = 1920 * 1080 * REFERENCE_FRAME_RATE;

export type VideoFormat = Pick<VideoStreamInfo, 'codec' | 'width' | 'height' | 'frameRate'>;

function estimateDecodingCost({ codec, width, height, frameRate }: VideoFormat): number {
  const pixelRate = width * height * (frameRate ?? REFERENCE_FRAME_RATE);
  return ((codec === 'h264' ? H264_DECODING_COST : HEVC_DECODING_COST) * pixelRate) / REFERENCE_PIXEL_RATE;
}

/** Returns the number of threads with which the decoder keeps up with one pose worker. */
export function computeDecoderThreadCount(format: VideoFormat, cpuCountPerWorker: number): number {
  return Math.ceil(clamp(estimateDecodingCost(format) / POSE_COST, 1, cpuCountPerWorker));
}

/** Returns the error that names the longest clip in `format` that can finish in time, or null when `durationMs` can. */
export function findWorkloadError(format: VideoFormat, durationMs: number): AppError | null {
  const maxDurationSeconds = CPU_BUDGET_SECONDS / (POSE_COST + estimateDecodingCost(format));
  if (durationMs <= 1000 * maxDurationSeconds) return null;

  const limitText =
    maxDurationSeconds >= 60
      ? formatCount(Math.floor(maxDurationSeconds / 60), 'minute')
      : formatCount(Math.floor(maxDurationSeconds), 'second');
  const { codec, width, height, frameRate } = format;
  return new AppError(
    'limitExceeded',
    `durationMs ${durationMs} exceeds the CPU budget for ${codec} ${width}x${height} at ${frameRate} fps`,
    {
      userMessage: `At this resolution and frame rate, auto-segment works on clips up to ${limitText} long. Add segments by hand.`,
    },
  );
}
