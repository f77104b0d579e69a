import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import type { SkaterTap } from '@/domain/api/segmentation';
import type { TimeRange } from '@/domain/segments';
import type { TrackingSample } from '@/domain/tracking/trackingPath';

import type { VideoSource } from './frames/readFrames';
import type { FrameObservation } from './pose';

/** The build writes the worker beside the main bundle. */
const WORKER_PATH = join(__dirname, 'poseWorker.js');

export interface PoseJob {
  video: VideoSource;
  range: TimeRange;
  tap: SkaterTap | null;
  guidePath: TrackingSample[];
}

export type PoseJobResult = { status: 'observed'; observations: FrameObservation[] } | { status: 'nobodyAtTap' };

/** Runs `job` in a new worker thread. On abort, it rejects once the worker has killed its ffmpeg process. */
export async function runPoseJob(job: PoseJob, signal: AbortSignal): Promise<PoseJobResult> {
  signal.throwIfAborted();
  // LiteRT prints dozens of lines while it loads. Failures arrive as the worker's `error` event instead.
  const worker = new Worker(WORKER_PATH, { workerData: job, stdout: true, stderr: true });
  const requestAbort = (): void => worker.postMessage('abort');
  signal.addEventListener('abort', requestAbort);
  try {
    const [result] = await once(worker, 'message');
    return result as PoseJobResult;
  } finally {
    signal.removeEventListener('abort', requestAbort);
    await worker.terminate();
  }
}
