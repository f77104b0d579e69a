import { z } from 'zod';

import { idSchema, instantSchema } from '@/domain/records/fields';
import type { RenderStatus } from '@/domain/records/studio';
import { findRecord, readDocument, runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference, getRecordReference } from '@/functions/src/database/references';

export const RENDER_TASK_NAME = 'renderStudioTask';

/** Identifies one render of an export. It is the task's payload. */
export const renderIdentitySchema = z.object({ accountId: idSchema, exportId: idSchema, queuedAt: instantSchema });
export type RenderIdentity = z.infer<typeof renderIdentitySchema>;

/** `conflict`: the export is in another state or belongs to a later render. `deleted`: it or its account is gone. */
export type StatusUpdateResult = 'updated' | 'conflict' | 'deleted';

/** Applies `changes` only while the export is in `expectedState` for this render. */
export function updateRenderStatus(
  { accountId, exportId, queuedAt }: RenderIdentity,
  expectedState: RenderStatus['state'],
  changes: Partial<RenderStatus>,
): Promise<StatusUpdateResult> {
  return runTransaction(async (transaction) => {
    const accountSnapshot = await readDocument(getAccountReference(accountId), transaction);
    const studioExport = await findRecord(accountId, 'studioExports', exportId, transaction);
    if (!accountSnapshot.exists || !studioExport) return 'deleted';
    if (studioExport.queuedAt !== queuedAt || studioExport.state !== expectedState) return 'conflict';
    transaction.update(getRecordReference(accountId, 'studioExports', exportId), withUpdatedAt(changes));
    return 'updated';
  });
}
