import { z } from 'zod';

import type { Point } from '@/domain/tracking/geometry';

import { buildInputArguments } from './inputArguments';
import { FfmpegError, type FfmpegOptions, runFfprobe } from './runFfmpeg';

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];

/** The directions of the displayed picture's axes in the stored picture. They express rotation and mirroring. */
export interface DisplayAxes {
  right: Point;
  down: Point;
}

export const UPRIGHT_AXES: DisplayAxes = { right: { x: 1, y: 0 }, down: { x: 0, y: 1 } };

export interface VideoStreamInfo {
  /** For `-map 0:{streamIndex}`. Cover art is never the video stream. */
  streamIndex: number;
  codec: string;
  /** The displayed size: after rotation, which ffmpeg applies when it decodes, and with square pixels. */
  width: number;
  height: number;
  displayAxes: DisplayAxes;
  /** The average, so it also describes variable frame rate video. Null when the container does not state it. */
  frameRate: number | null;
  /** The stream's own duration, which can be shorter than the container's. */
  durationMs: number | null;
  pixelFormat: string | null;
  /** The YUV matrix in ffmpeg's naming, such as `bt709`. */
  colorSpace: string | null;
  colorTransfer: string | null;
  isHdr: boolean;
}

export interface AudioStreamInfo {
  streamIndex: number;
  codec: string;
  sampleRate: number;
  channelCount: number;
}

export interface MediaInfo {
  /** Null when the container does not state it, as in a WebM file that was written as a stream. */
  durationMs: number | null;
  video: VideoStreamInfo | null;
  audio: AudioStreamInfo | null;
}

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: z.string().optional(),
  avg_frame_rate: z.string().optional(),
  duration: z.coerce.number().optional(),
  pix_fmt: z.string().optional(),
  color_space: z.string().optional(),
  color_transfer: z.string().optional(),
  sample_rate: z.coerce.number().default(0),
  channels: z.number().default(0),
  disposition: z.object({ attached_pic: z.number() }).optional(),
  side_data_list: z.array(z.object({ displaymatrix: z.string().optional() })).default([]),
});
const probeOutputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().optional() }),
});
type Stream = z.infer<typeof streamSchema>;

/** Parses `30000/1001` or `4:3`. Returns null for ffprobe's unknown values, `0/0` and `0:1`. */
function parseRatio(text: string | undefined): number | null {
  const [numerator, denominator] = (text ?? '').split(/[/:]/).map(Number);
  return numerator && denominator ? numerator / denominator : null;
}

function convertToMs(seconds: number | undefined): number | null {
  return seconds ? Math.round(seconds * 1000) : null;
}

/** Parses ffprobe's text of a display matrix, in which each row is an index, a colon and three integers. */
function parseDisplayAxes(matrixText = ''): DisplayAxes {
  const [firstRow, secondRow] = matrixText.matchAll(/:\s+(-?\d+)\s+(-?\d+)/g);
  if (!firstRow || !secondRow) return UPRIGHT_AXES;
  // The nearest horizontal or vertical direction, because a matrix can also scale.
  const readDirection = (column: number): Point => {
    const [x, y] = [Number(firstRow[column]), Number(secondRow[column])];
    return Math.abs(x) >= Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: Math.sign(y) };
  };
  return { right: readDirection(1), down: readDirection(2) };
}

function describeVideoStream(stream: Stream): VideoStreamInfo {
  const displayAxes = parseDisplayAxes(stream.side_data_list.find(({ displaymatrix }) => displaymatrix)?.displaymatrix);
  const unrotatedWidth = Math.round(stream.width * (parseRatio(stream.sample_aspect_ratio) ?? 1));
  const isTransposed = displayAxes.right.y !== 0;
  return {
    streamIndex: stream.index,
    codec: stream.codec_name ?? '',
    width: isTransposed ? stream.height : unrotatedWidth,
    height: isTransposed ? unrotatedWidth : stream.height,
    displayAxes,
    frameRate: parseRatio(stream.avg_frame_rate),
    durationMs: convertToMs(stream.duration),
    pixelFormat: stream.pix_fmt ?? null,
    colorSpace: stream.color_space ?? null,
    colorTransfer: stream.color_transfer ?? null,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
  };
}

function describeAudioStream(stream: Stream): AudioStreamInfo {
  return {
    streamIndex: stream.index,
    codec: stream.codec_name ?? '',
    sampleRate: stream.sample_rate,
    channelCount: stream.channels,
  };
}

/**
 * Describes the first usable video and audio stream of `source`, a local path or a signed URL.
 * Rejects with `FfmpegError` when `source` is not readable media in an allowed format.
 */
export async function probeMedia(source: string, options: FfmpegOptions = {}): Promise<MediaInfo> {
  const stdout = await runFfprobe(
    ['-of', 'json', '-show_format', '-show_streams', ...buildInputArguments(source)],
    options,
  );
  const { streams, format } = probeOutputSchema.parse(JSON.parse(stdout.toString()));
  // A stream without a codec name has no decoder, such as the spatial audio track of some phones.
  const knownStreams = streams.filter((stream) => stream.codec_name && stream.codec_name !== 'unknown');
  const videoStream = knownStreams.find((stream) => stream.width > 0 && !stream.disposition?.attached_pic);
  const audioStream = knownStreams.find((stream) => stream.codec_type === 'audio' && stream.channels > 0);
  if (!videoStream && !audioStream) throw new FfmpegError('The source has no video or audio stream');
  return {
    durationMs: convertToMs(format.duration),
    video: videoStream ? describeVideoStream(videoStream) : null,
    audio: audioStream ? describeAudioStream(audioStream) : null,
  };
}
