import {
  completeUploadContract,
  createUploadContract,
  deleteObjectContract,
  getDownloadUrlsContract,
} from '@/domain/api/uploads';
import { type Callable, createSignedInCallable } from '@/functions/src/callable/createCallable';
import { MINUTE_SECONDS } from '@/functions/src/callable/rateLimits';
import type { FunctionDependencies } from '@/functions/src/dependencies';

import { completeUpload } from './completeUpload';
import { createUpload } from './createUpload';
import { deleteObject } from './deleteObject';
import { getDownloadUrls } from './getDownloadUrls';
import { requireUploadTarget } from './uploadTargets';

const OPTIONS = { rateLimit: { maxCount: 600, windowSeconds: 5 * MINUTE_SECONDS }, maxInstances: 50 };

export function createUploadFunctions({ objectStorage }: FunctionDependencies): Record<string, Callable> {
  return {
    createUpload: createSignedInCallable(createUploadContract, OPTIONS, ({ key, bytes, fileName = null }, account) =>
      createUpload(objectStorage, account, { accountId: account.id, key, bytes, fileName }),
    ),

    completeUpload: createSignedInCallable(completeUploadContract, OPTIONS, async ({ key }, account) => {
      await completeUpload(objectStorage, account.id, key);
      return {};
    }),

    getDownloadUrls: createSignedInCallable(getDownloadUrlsContract, OPTIONS, ({ keys }, account) =>
      getDownloadUrls(objectStorage, account.id, keys),
    ),

    deleteObject: createSignedInCallable(deleteObjectContract, OPTIONS, async ({ key }, account) => {
      requireUploadTarget(key);
      await deleteObject(objectStorage, account.id, key);
      return {};
    }),
  };
}
