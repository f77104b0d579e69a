import type { ResponseOf } from '@/domain/api/callables';
import type { createUploadContract } from '@/domain/api/uploads';
import { AppError } from '@/domain/errors';
import type { Account } from '@/domain/records/account';
import { enforceRateLimit, HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import { getAccountCollection } from '@/functions/src/database/references';
import type { MultipartUpload, ObjectStorage, UploadedPart } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import { extendReservation, findEntry, type LedgerEntry, requireAvailableQuota, reserveEntry } from './uploadLedger';
import { findMissingParts } from './uploadParts';
import { requireUploadTarget, type UploadRequest } from './uploadTargets';

type UploadPlan = ResponseOf<typeof createUploadContract>;

const PART_URL_LIFETIME_SECONDS = HOUR_SECONDS;

async function signMissingParts(
  objectStorage: ObjectStorage,
  upload: MultipartUpload & UploadRequest,
  uploadedParts: UploadedPart[],
): Promise<UploadPlan> {
  const missingParts = await Promise.all(
    findMissingParts(upload.bytes, uploadedParts).map(async (part) => ({
      ...part,
      url: await objectStorage.signPartUrl(upload, { ...part, expiresInSeconds: PART_URL_LIFETIME_SECONDS }),
    })),
  );
  return { isComplete: false, missingParts };
}

/** Resolves to null when the storage has discarded the upload. */
async function resumeUpload(objectStorage: ObjectStorage, entry: LedgerEntry): Promise<UploadPlan | null> {
  const uploadedParts = await objectStorage.listParts(entry);
  if (uploadedParts) {
    await extendReservation(entry);
    return signMissingParts(objectStorage, entry, uploadedParts);
  }
  // An interrupted `completeUpload` may have assembled the object without committing it.
  const isAssembled = (await objectStorage.getObjectBytes(entry.path)) === entry.bytes;
  return isAssembled ? { isComplete: false, missingParts: [] } : null;
}

/** Resolves to null when a concurrent request has started the same upload first. */
async function startUpload(
  objectStorage: ObjectStorage,
  request: UploadRequest,
  contentType: string,
  replacedEntry: LedgerEntry | null,
): Promise<UploadPlan | null> {
  const path = toStoragePath(request.accountId, request.key);
  const upload = { ...request, ...(await objectStorage.createMultipartUpload(path, contentType)) };
  let isReserved = false;
  try {
    isReserved = await reserveEntry(upload, replacedEntry);
  } finally {
    const unusedUpload = isReserved ? replacedEntry : upload;
    if (unusedUpload) await objectStorage.abortMultipartUpload(unusedUpload);
  }
  return isReserved ? signMissingParts(objectStorage, upload, []) : null;
}

/** Even a small file is a multipart upload, because its URLs stop working once it is completed or aborted. */
export async function createUpload(
  objectStorage: ObjectStorage,
  account: Account,
  request: UploadRequest,
): Promise<UploadPlan> {
  const { policy, recordId } = requireUploadTarget(request.key);
  if (request.bytes > policy.maxBytes) {
    throw new AppError('fileTooLarge', `bytes must be at most ${policy.maxBytes}, received ${request.bytes}`);
  }
  const contentType = await policy.checkRecord(request, recordId);

  const entry = await findEntry(account.id, request.key);
  if (entry?.state === 'stored') return { isComplete: true, missingParts: [] };
  const resumedPlan = entry?.bytes === request.bytes ? await resumeUpload(objectStorage, entry) : null;
  if (resumedPlan) return resumedPlan;

  // `reserveEntry` repeats this check under a lock. Here it spares the storage a request for each refused upload.
  requireAvailableQuota(account, request, entry);
  if (policy.rateLimit) {
    await enforceRateLimit(getAccountCollection(account.id, 'rateLimits'), 'unmeteredUpload', policy.rateLimit);
  }
  const startedPlan = await startUpload(objectStorage, request, contentType, entry);
  return startedPlan ?? createUpload(objectStorage, account, request);
}
