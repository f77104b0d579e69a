import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';

import { QUEUED_MATCH_RESULT } from '@/domain/records/programs';
import { runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountCollection } from '@/functions/src/database/references';
import { enqueueTask } from '@/functions/src/tasks';

import { getFingerprintReference } from './referenceMusic';

export const MATCH_TASK_NAME = 'matchQueuedRehearsals';

export function enqueueMatchTask(accountId: string, programId: string): Promise<void> {
  return enqueueTask(MATCH_TASK_NAME, { accountId, programId });
}

function requeueRehearsals(accountId: string, programId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const query = getAccountCollection(accountId, 'rehearsals').where('programId', '==', programId).select();
    for (const { ref } of (await transaction.get(query)).docs) {
      transaction.update(ref, withUpdatedAt(QUEUED_MATCH_RESULT));
    }
  });
}

/** A new or replaced reference needs a fingerprint and new matches. A deleted program loses its fingerprint. */
export async function handleProgramChange(
  accountId: string,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  if (!after.exists) {
    await getFingerprintReference(accountId, before.id).delete();
    return;
  }
  if (before.get('referenceMediaId') === after.get('referenceMediaId')) return;
  if (before.exists) await requeueRehearsals(accountId, after.id);
  await enqueueMatchTask(accountId, after.id);
}

/** When an upload completes, continues every program that has the video as its reference or as a rehearsal. */
export async function handleMediaChange(accountId: string, { before, after }: Change<DocumentSnapshot>): Promise<void> {
  if (before.get('uploadState') === 'uploaded' || after.get('uploadState') !== 'uploaded') return;

  const [programs, rehearsals] = await Promise.all([
    getAccountCollection(accountId, 'programs').where('referenceMediaId', '==', after.id).get(),
    getAccountCollection(accountId, 'rehearsals').where('mediaId', '==', after.id).get(),
  ]);
  const programIds = new Set<string>([
    ...programs.docs.map((program) => program.id),
    ...rehearsals.docs.map((rehearsal) => rehearsal.get('programId')),
  ]);
  await Promise.all([...programIds].map((programId) => enqueueMatchTask(accountId, programId)));
}
