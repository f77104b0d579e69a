import { onDocumentCreated } from 'firebase-functions/firestore';

import { tombstoneSchema } from '@/domain/records/collections';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';

import { cascadeDeletion } from './cascadeDeletion';
import { purgeAccount } from './purgeAccount';

const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 540 };

export function createDeletionFunctions({ objectStorage }: FunctionDependencies): object {
  return {
    cascadeDeletion: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: 'accounts/{accountId}/tombstones/{recordId}' },
      withErrorLogging('cascadeDeletion', ({ params, data }) =>
        cascadeDeletion(objectStorage, params.accountId, tombstoneSchema.parse(data?.data())),
      ),
    ),

    purgeAccount: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: 'deletedAccounts/{accountId}' },
      withErrorLogging('purgeAccount', ({ params }) => purgeAccount(objectStorage, params.accountId)),
    ),
  };
}
