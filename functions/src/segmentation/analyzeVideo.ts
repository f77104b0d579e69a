import { availableParallelism } from 'node:os';

import { findAutoSegmentLimitError, type SkaterTap } from '@/domain/api/segmentation';
import { AppError } from '@/domain/errors';
import { clamp, normalizeBox, type Size } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';

import { type Chunk, planChunks } from './chunks';
import { computeFrameSize } from './frames/readFrames';
import { computePoseBox, type FrameObservation } from './pose';
import { type PoseJob, runPoseJob } from './poseJob';
import { type DetectedSegment, detectSegments } from './rules/detectSegments';
import { computeDecoderThreadCount, CPU_COUNT, findWorkloadError } from './workload';

/** A tap on the last frame is moved back by this much, so that there are frames to search. */
const TAP_END_MARGIN_MS = 150;

export interface AnalysisOptions {
  tap?: SkaterTap | null;
  /** The path that was tracked during recording. */
  guidePath?: TrackingSample[];
  /** Segments end at or before this time, even when the file is longer. */
  maxEndMs?: number;
  signal?: AbortSignal;
}

export interface VideoAnalysis {
  segments: DetectedSegment[];
  /** The followed skater. It is empty when nobody was found. */
  path: TrackingSample[];
}

/** Runs one worker for each chunk. The first failure stops the others, and is thrown once all of them have stopped. */
async function observeChunks(
  chunks: readonly Chunk[],
  job: Omit<PoseJob, 'range'>,
  signal: AbortSignal | undefined,
): Promise<FrameObservation[]> {
  const failureController = new AbortController();
  const jobSignal = AbortSignal.any([failureController.signal, ...(signal ? [signal] : [])]);

  async function observeChunk({ readRange, ownStartMs }: Chunk): Promise<FrameObservation[]> {
    const result = await runPoseJob({ ...job, range: readRange }, jobSignal);
    if (result.status === 'nobodyAtTap') {
      throw new AppError('invalidRequest', 'No person was detected at the position of tap', {
        userMessage: "Couldn't see a skater there. Pick a moment where they're in full view, and tap them again.",
      });
    }
    return result.observations.filter(({ timeMs }) => timeMs >= ownStartMs);
  }

  const observationLists = await Promise.all(
    chunks.map((chunk) => observeChunk(chunk).catch((error: unknown) => failureController.abort(error))),
  );
  jobSignal.throwIfAborted();
  return observationLists.flatMap((observations) => observations ?? []);
}

function buildPath(observations: readonly FrameObservation[], frameSize: Size): TrackingSample[] {
  return observations.flatMap(({ timeMs, pose }) => {
    if (!pose) return [];
    const { x, y, width, height } = normalizeBox(computePoseBox(pose), frameSize);
    const [left, top] = [clamp(x, 0, 1), clamp(y, 0, 1)];
    const box = { x: left, y: top, width: clamp(x + width, 0, 1) - left, height: clamp(y + height, 0, 1) - top };
    return [{ timeMs, box }];
  });
}

/** Finds the jumps and spins of one skater in the video at `location`, a local path or a signed URL. */
export async function analyzeVideo(
  location: string,
  { tap = null, guidePath = [], maxEndMs = Infinity, signal }: AnalysisOptions = {},
): Promise<VideoAnalysis> {
  const { video: stream, durationMs } = await probeMedia(location, { signal });
  if (!stream || durationMs === null) throw new Error('The source has no video stream with a duration');
  const limitError = findAutoSegmentLimitError({ ...stream, durationMs }) ?? findWorkloadError(stream, durationMs);
  if (limitError) throw limitError;

  const cpuCount = Math.min(CPU_COUNT, availableParallelism());
  const chunks = planChunks(durationMs, cpuCount);
  const video = { location, stream, decoderThreadCount: computeDecoderThreadCount(stream, cpuCount / chunks.length) };
  const clampedTap = tap && { ...tap, timeMs: Math.max(0, Math.min(tap.timeMs, durationMs - TAP_END_MARGIN_MS)) };
  const observations = await observeChunks(chunks, { video, tap: clampedTap, guidePath }, signal);
  return {
    segments: detectSegments(observations, Math.min(durationMs, maxEndMs)),
    path: buildPath(observations, computeFrameSize(stream)),
  };
}
