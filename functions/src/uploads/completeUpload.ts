import { AppError } from '@/domain/errors';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

import { commitEntry, findEntry, type LedgerEntry } from './uploadLedger';
import { findMissingParts } from './uploadParts';
import { requireUploadTarget } from './uploadTargets';

async function assembleObject(objectStorage: ObjectStorage, entry: LedgerEntry): Promise<void> {
  // The parts are null when an earlier attempt has assembled the object.
  const uploadedParts = await objectStorage.listParts(entry);
  if (uploadedParts) {
    const missingPartCount = findMissingParts(entry.bytes, uploadedParts).length;
    if (missingPartCount > 0) throw new AppError('uploadIncomplete', `${entry.key} lacks ${missingPartCount} parts`);
    await objectStorage.completeMultipartUpload(entry, uploadedParts);
  }

  const storedBytes = await objectStorage.getObjectBytes(entry.path);
  if (storedBytes !== entry.bytes) {
    throw new AppError('uploadIncomplete', `${entry.key} has ${storedBytes} bytes, expected ${entry.bytes}`);
  }
}

export async function completeUpload(objectStorage: ObjectStorage, accountId: string, key: string): Promise<void> {
  const { policy, recordId } = requireUploadTarget(key);
  await policy.checkRecord({ accountId, fileName: null }, recordId);

  const entry = await findEntry(accountId, key);
  if (!entry) throw new AppError('uploadIncomplete', `${key} has no reservation`);
  if (entry.state === 'stored') return;

  await assembleObject(objectStorage, entry);
  await commitEntry(entry);
}
