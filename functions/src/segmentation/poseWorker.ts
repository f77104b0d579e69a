import { parentPort, workerData } from 'node:worker_threads';

import type { SkaterTap } from '@/domain/api/segmentation';

import { observeFrames } from './following/observeFrames';
import { findPersonAtPoint } from './following/personSearch';
import { SkaterFollower } from './following/skaterFollower';
import { startTrack, type Track } from './following/track';
import { readFrames, type VideoSource } from './frames/readFrames';
import { loadRuntime } from './inference/liteRt';
import { loadPersonDetector } from './inference/personDetector';
import { loadPoseEstimator } from './inference/poseEstimator';
import type { PoseModels } from './inference/poseModels';
import type { PoseJob, PoseJobResult } from './poseJob';

/** The models can miss a person in one blurred frame, so the frames of this time after a tap are tried in turn. */
const TAP_SEARCH_DURATION_MS = 300;

async function findTappedTrack(
  models: PoseModels,
  video: VideoSource,
  tap: SkaterTap,
  signal: AbortSignal,
): Promise<Track | null> {
  const range = { startMs: tap.timeMs, endMs: tap.timeMs + TAP_SEARCH_DURATION_MS };
  for await (const frame of readFrames(video, range, signal)) {
    const person = await findPersonAtPoint(models, frame, { x: tap.x * frame.width, y: tap.y * frame.height });
    if (person) return startTrack(frame, person);
  }
  return null;
}

async function executeJob({ video, range, tap, guidePath }: PoseJob, signal: AbortSignal): Promise<PoseJobResult> {
  await loadRuntime();
  const models: PoseModels = { detectPeople: await loadPersonDetector(), estimatePose: await loadPoseEstimator() };
  const tappedTrack = tap && (await findTappedTrack(models, video, tap, signal));
  if (tap && !tappedTrack) return { status: 'nobodyAtTap' };

  const follower = new SkaterFollower(models, guidePath, tappedTrack);
  return { status: 'observed', observations: await observeFrames(models, follower, readFrames(video, range, signal)) };
}

const abortController = new AbortController();
parentPort?.once('message', () => abortController.abort());
// A rejection is left unhandled, which ends the thread and raises the `error` event of its Worker.
void executeJob(workerData as PoseJob, abortController.signal).then((result) => parentPort?.postMessage(result));
