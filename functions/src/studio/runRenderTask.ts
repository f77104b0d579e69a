import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import { addDays } from 'date-fns/addDays';

import { AppError } from '@/domain/errors';
import { buildObjectKey } from '@/domain/objectKeys';
import { RENDER_FAILED_MESSAGE } from '@/domain/studio/exportStatus';
import { EXPORT_LIFETIME_DAYS, RENDER_DEADLINE_MS } from '@/domain/studio/limits';
import { requireRecord } from '@/functions/src/database/records';
import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';
import { logError } from '@/functions/src/logging';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import { describeHighlightVideo } from './describeHighlightVideo';
import { type RenderIdentity, updateRenderStatus } from './renderStatus';
import { renderHighlightVideo } from './video/renderHighlightVideo';

/** Encoding stops this long before the deadline, which leaves time to upload or to record the failure. */
const DEADLINE_MARGIN_MS = 2 * 60_000;
const PROGRESS_INTERVAL_MS = 1500;
/** The share of the progress bar that encoding takes. Joining and uploading take the rest. */
const ENCODING_PROGRESS_SHARE = 0.95;

/** Returns a callback that stores progress at intervals, and aborts once the export no longer expects this render. */
function createProgressWriter(render: RenderIdentity, abortController: AbortController): (fraction: number) => void {
  let nextWriteAtMs = 0;
  return (fraction) => {
    if (Date.now() < nextWriteAtMs) return;
    nextWriteAtMs = Infinity;
    updateRenderStatus(render, 'rendering', { progressFraction: fraction * ENCODING_PROGRESS_SHARE })
      .then((result) => {
        if (result !== 'updated') abortController.abort();
      })
      .catch((error: unknown) => logError('writeRenderProgress', error, { exportId: render.exportId }))
      .finally(() => (nextWriteAtMs = Date.now() + PROGRESS_INTERVAL_MS));
  };
}

async function renderAndPublish(objectStorage: ObjectStorage, render: RenderIdentity): Promise<void> {
  const { accountId, exportId, queuedAt } = render;
  const remainingMs = Date.parse(queuedAt) + RENDER_DEADLINE_MS - DEADLINE_MARGIN_MS - Date.now();
  const studioExport = await requireRecord(accountId, 'studioExports', exportId);
  const video = await describeHighlightVideo(objectStorage, accountId, studioExport);
  const outputKey = buildObjectKey('studioOutput', exportId);
  const storagePath = toStoragePath(accountId, outputKey);

  const abortController = new AbortController();
  const deadlineTimer = setTimeout(() => abortController.abort(), Math.max(0, remainingMs));
  const { durationMs } = await withTemporaryDirectory(async (directory) => {
    const outputPath = join(directory, 'output.mp4');
    const onProgress = createProgressWriter(render, abortController);
    const result = await renderHighlightVideo(video, outputPath, { signal: abortController.signal, onProgress });
    await objectStorage.putObject(storagePath, createReadStream(outputPath), 'video/mp4');
    return result;
  }).finally(() => clearTimeout(deadlineTimer));

  const expiresAt = addDays(new Date(), EXPORT_LIFETIME_DAYS).toISOString();
  const changes = { state: 'done', progressFraction: 1, outputKey, durationMs, expiresAt } as const;
  // The deletion trigger may have run before the object existed.
  if ((await updateRenderStatus(render, 'rendering', changes)) === 'deleted') {
    await objectStorage.deleteObject(storagePath);
  }
}

/**
 * Renders a queued export once, however often its task is delivered. The queue retries a task only after it died, so a
 * retry that finds the export still rendering records the crash.
 */
export async function runRenderTask(
  objectStorage: ObjectStorage,
  render: RenderIdentity,
  { isRetry }: { isRetry: boolean },
): Promise<void> {
  const recordFailure = (failureMessage: string): Promise<unknown> =>
    updateRenderStatus(render, 'rendering', { state: 'failed', failureMessage });

  if ((await updateRenderStatus(render, 'queued', { state: 'rendering' })) !== 'updated') {
    if (isRetry) await recordFailure(RENDER_FAILED_MESSAGE);
    return;
  }
  try {
    await renderAndPublish(objectStorage, render);
  } catch (error) {
    logError('renderStudio', error, { exportId: render.exportId });
    await recordFailure(error instanceof AppError ? error.userMessage : RENDER_FAILED_MESSAGE);
  }
}
