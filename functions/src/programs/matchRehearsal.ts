import { AppError } from '@/domain/errors';
import type { MatchResult, Program, Rehearsal } from '@/domain/records/programs';
import { createUnmatchedResult, matchAudio } from '@/functions/src/alignment/matchAudio';
import { DAY_SECONDS, enforceRateLimit } from '@/functions/src/callable/rateLimits';
import {
  findRecord,
  parseRecord,
  requireRecord,
  runTransaction,
  withUpdatedAt,
} from '@/functions/src/database/records';
import { getAccountCollection, getRecordReference } from '@/functions/src/database/references';
import { logError } from '@/functions/src/logging';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { signSourceUrl } from '@/functions/src/storage/storagePaths';

import { hasSameReference, loadReferenceMusic } from './referenceMusic';

/** Devices create rehearsals directly, so the limit of the callable does not cover the matches that triggers start. */
const MATCH_RATE_LIMIT = { maxCount: 200, windowSeconds: DAY_SECONDS };

/** Returns null while either video is not uploaded. */
async function computeMatch(
  objectStorage: ObjectStorage,
  accountId: string,
  program: Program,
  rehearsal: Rehearsal,
): Promise<MatchResult | null> {
  const media = await findRecord(accountId, 'media', rehearsal.mediaId);
  if (!media?.objectKey) return null;
  const referenceMusic = await loadReferenceMusic(objectStorage, accountId, program);
  if (!referenceMusic) return null;

  await enforceRateLimit(getAccountCollection(accountId, 'rateLimits'), 'audioMatch', MATCH_RATE_LIMIT);
  return matchAudio(referenceMusic, await signSourceUrl(objectStorage, accountId, media.objectKey));
}

/** Drops a result whose reference was replaced meanwhile. It never writes `manualOffsetMs`. */
function saveMatch(accountId: string, program: Program, rehearsalId: string, result: MatchResult): Promise<void> {
  return runTransaction(async (transaction) => {
    if (!(await hasSameReference(accountId, program, transaction))) return;
    const rehearsal = await findRecord(accountId, 'rehearsals', rehearsalId, transaction);
    // A trigger can be delivered twice, and the second run's failure must not replace the first run's result.
    if (!rehearsal || (result.unmatchedReason === 'analysisFailed' && rehearsal.state !== 'queued')) return;
    transaction.update(getRecordReference(accountId, 'rehearsals', rehearsalId), withUpdatedAt(result));
  });
}

/** Matches one rehearsal on request. A failure rejects and leaves the rehearsal as it was. */
export async function matchRehearsal(
  objectStorage: ObjectStorage,
  accountId: string,
  rehearsalId: string,
): Promise<MatchResult> {
  const rehearsal = await requireRecord(accountId, 'rehearsals', rehearsalId);
  const program = await requireRecord(accountId, 'programs', rehearsal.programId);
  const result = await computeMatch(objectStorage, accountId, program, rehearsal);
  if (!result) throw new AppError('mediaNotUploaded', `a video of rehearsal ${rehearsalId} is not uploaded`);
  await saveMatch(accountId, program, rehearsalId, result);
  return result;
}

/**
 * Fingerprints the program's reference and matches each queued rehearsal whose video is uploaded. It is idempotent. A
 * rehearsal that cannot be analyzed becomes unmatched, so that the user can retry or set its offset.
 */
export async function matchQueuedRehearsals(
  objectStorage: ObjectStorage,
  accountId: string,
  programId: string,
): Promise<void> {
  const program = await findRecord(accountId, 'programs', programId);
  if (!program) return;

  const snapshot = await getAccountCollection(accountId, 'rehearsals').where('programId', '==', programId).get();
  const rehearsals = snapshot.docs.map((document) => parseRecord('rehearsals', document));
  for (const rehearsal of rehearsals.filter(({ state }) => state === 'queued')) {
    const result = await computeMatch(objectStorage, accountId, program, rehearsal).catch((error: unknown) => {
      logError('matchQueuedRehearsals', error, { rehearsalId: rehearsal.id });
      return createUnmatchedResult('analysisFailed');
    });
    if (result) await saveMatch(accountId, program, rehearsal.id, result);
  }

  // Without rehearsals this is still needed: the reference video may be deleted before the first one is added.
  await loadReferenceMusic(objectStorage, accountId, program);
}
