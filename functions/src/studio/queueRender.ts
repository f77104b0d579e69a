import { AppError } from '@/domain/errors';
import type { ExportSettings, RenderStatus, StudioExport } from '@/domain/records/studio';
import { drawableTitleSchema } from '@/domain/studio/drawableText';
import { getExportStatus, RENDER_FAILED_MESSAGE } from '@/domain/studio/exportStatus';
import { MAX_DAILY_RENDER_COUNT } from '@/domain/studio/limits';
import { DAY_SECONDS, enforceRateLimitInTransaction } from '@/functions/src/callable/rateLimits';
import {
  findRecord,
  requireAccount,
  requireNoTombstone,
  requireRecord,
  runTransaction,
  withUpdatedAt,
} from '@/functions/src/database/records';
import { getAccountCollection, getRecordReference } from '@/functions/src/database/references';
import { enqueueTask } from '@/functions/src/tasks';

import { loadExportSources } from './exportSources';
import { RENDER_TASK_NAME, updateRenderStatus } from './renderStatus';

const DAILY_RENDER_LIMIT = {
  maxCount: MAX_DAILY_RENDER_COUNT,
  windowSeconds: DAY_SECONDS,
  userMessage: `You can export ${MAX_DAILY_RENDER_COUNT} videos a day. Try again tomorrow.`,
};

function createQueuedStatus(queuedAt: string): RenderStatus {
  return {
    state: 'queued',
    queuedAt,
    progressFraction: 0,
    failureMessage: null,
    outputKey: null,
    durationMs: null,
    expiresAt: null,
  };
}

/**
 * Stores `queuedExport` and enqueues its task, unless the stored export satisfies `isRequestServedBy`. That check is
 * part of the transaction, so concurrent requests queue one render and count once toward the daily limit.
 */
async function queueRender(
  accountId: string,
  queuedExport: StudioExport,
  isRequestServedBy: (storedExport: StudioExport) => boolean,
): Promise<StudioExport> {
  const { id: exportId, skaterId, queuedAt } = queuedExport;
  await loadExportSources(accountId, queuedExport);

  const existingExport = await runTransaction(async (transaction) => {
    await requireAccount(accountId, transaction);
    await requireNoTombstone(accountId, exportId, transaction);
    await requireRecord(accountId, 'skaterProfiles', skaterId, transaction);
    const storedExport = await findRecord(accountId, 'studioExports', exportId, transaction);
    if (storedExport && isRequestServedBy(storedExport)) return storedExport;
    const counters = getAccountCollection(accountId, 'rateLimits');
    await enforceRateLimitInTransaction(counters, RENDER_TASK_NAME, DAILY_RENDER_LIMIT, transaction);
    transaction.set(getRecordReference(accountId, 'studioExports', exportId), withUpdatedAt(queuedExport));
    return null;
  });
  if (existingExport) return existingExport;

  const render = { accountId, exportId, queuedAt };
  try {
    await enqueueTask(RENDER_TASK_NAME, render);
  } catch (error) {
    await updateRenderStatus(render, 'queued', { state: 'failed', failureMessage: RENDER_FAILED_MESSAGE });
    throw error;
  }
  return queuedExport;
}

function assertDrawableTitle(title: string): void {
  const issue = drawableTitleSchema.safeParse(title).error?.issues[0];
  if (issue)
    throw new AppError('invalidRequest', 'title has a character without a glyph', { userMessage: issue.message });
}

export async function createStudioExport(
  accountId: string,
  request: ExportSettings & { id: string },
): Promise<StudioExport> {
  assertDrawableTitle(request.title);
  const now = new Date().toISOString();
  return queueRender(accountId, { ...request, createdAt: now, ...createQueuedStatus(now) }, () => true);
}

/** Renders a failed or expired export again. Any other export is returned unchanged. */
export async function requeueStudioExport(accountId: string, exportId: string): Promise<StudioExport> {
  const isUsable = (candidate: StudioExport): boolean =>
    !['failed', 'expired'].includes(getExportStatus(candidate, Date.now()));
  const studioExport = await requireRecord(accountId, 'studioExports', exportId);
  if (isUsable(studioExport)) return studioExport;
  return queueRender(accountId, { ...studioExport, ...createQueuedStatus(new Date().toISOString()) }, isUsable);
}
