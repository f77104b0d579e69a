import type { StudioExport } from '@/domain/records/studio';

import { RENDER_DEADLINE_MS } from './limits';

export type ExportStatus = StudioExport['state'] | 'expired';

export const RENDER_FAILED_MESSAGE = "We couldn't finish this video. Try again.";

/** Returns `state`, corrected for the two changes that time alone causes: a missed deadline and expiry. */
export function getExportStatus(studioExport: StudioExport, nowMs: number): ExportStatus {
  const { state, queuedAt, outputKey, expiresAt } = studioExport;
  if (state === 'failed') return state;
  if (state === 'done') return outputKey && expiresAt && nowMs < Date.parse(expiresAt) ? state : 'expired';
  return nowMs - Date.parse(queuedAt) > RENDER_DEADLINE_MS ? 'failed' : state;
}

export function isInProgress(status: ExportStatus): boolean {
  return status === 'queued' || status === 'rendering';
}
