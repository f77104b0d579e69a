import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Program } from '@/domain/records/programs';
import { hasCurrentFormat } from '@/functions/src/alignment/fingerprint';
import { analyzeReference, type ReferenceMusic } from '@/functions/src/alignment/matchAudio';
import { findRecord, requireAccount, runTransaction } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { signSourceUrl } from '@/functions/src/storage/storagePaths';

/** It is stored beside the Program, so that devices and triggers do not receive it with every edit. */
interface StoredFingerprint {
  mediaId: string;
  musicFingerprint: Uint8Array;
}

export function getFingerprintReference(accountId: string, programId: string): DocumentReference {
  return getRecordReference(accountId, 'programFingerprints', programId);
}

/** Returns whether `program` still exists with the same reference video. */
export async function hasSameReference(
  accountId: string,
  program: Program,
  transaction: Transaction,
): Promise<boolean> {
  await requireAccount(accountId, transaction);
  const currentProgram = await findRecord(accountId, 'programs', program.id, transaction);
  return currentProgram?.referenceMediaId === program.referenceMediaId;
}

/**
 * Returns the music of the program's reference video, or null while that video is not uploaded. The fingerprint is
 * computed once per reference, and outlives the video.
 */
export async function loadReferenceMusic(
  objectStorage: ObjectStorage,
  accountId: string,
  program: Program,
): Promise<ReferenceMusic | null> {
  const fingerprintReference = getFingerprintReference(accountId, program.id);
  const stored = (await fingerprintReference.get()).data() as StoredFingerprint | undefined;
  if (stored?.mediaId === program.referenceMediaId && hasCurrentFormat(stored.musicFingerprint)) {
    return { fingerprint: stored.musicFingerprint };
  }

  const media = await findRecord(accountId, 'media', program.referenceMediaId);
  if (!media) return { unmatchedReason: 'referenceDeleted' };
  if (!media.objectKey) return null;

  const music = await analyzeReference(await signSourceUrl(objectStorage, accountId, media.objectKey));
  if ('fingerprint' in music) {
    const fields: StoredFingerprint = { mediaId: media.id, musicFingerprint: music.fingerprint };
    await runTransaction(async (transaction) => {
      if (await hasSameReference(accountId, program, transaction)) transaction.set(fingerprintReference, fields);
    });
  }
  return music;
}
