import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { FREE_QUOTA_BYTES } from '@/domain/limits';
import type { Account } from '@/domain/records/account';
import { getEmailAddressReference } from '@/functions/src/auth/emailAddresses';
import { withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';

/** Creates a free account. The transaction fails if the normalized address `email` already has one. */
export function createAccount(email: string, transaction: Transaction): Account {
  const id = randomUUID();
  const account: Account = {
    id,
    authUserId: id,
    email,
    plan: 'free',
    quotaBytes: FREE_QUOTA_BYTES,
    usedBytes: 0,
    reservedBytes: 0,
    feedbackBonusGranted: false,
    createdAt: new Date().toISOString(),
  };
  transaction.create(getAccountReference(id), withUpdatedAt(account));
  transaction.create(getEmailAddressReference(email), { accountId: id });
  return account;
}
