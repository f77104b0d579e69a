import { addHours } from 'date-fns/addHours';
import { Timestamp } from 'firebase-admin/firestore';

import type { Account } from '@/domain/records/account';
import { getEmailAddressReference, getSignInCodeReference } from '@/functions/src/auth/emailAddresses';
import { requireAccount, runTransaction } from '@/functions/src/database/records';
import { getAccountReference, getRootCollection } from '@/functions/src/database/references';

/** Longer than any task and than a custom token's lifetime, so that the final purge follows every late write. */
const FINAL_PURGE_DELAY_HOURS = 2;

/**
 * Ends all access and frees the e-mail address in one transaction. The permanent marker in `deletedAccounts` holds no
 * personal data. Its creation triggers the purge, and the sweep repeats the purge at `finalPurgeAt`.
 */
export function deleteAccount({ id, email }: Account): Promise<void> {
  return runTransaction(async (transaction) => {
    // Without this read, a delayed duplicate could detach the address from the account that replaced this one.
    await requireAccount(id, transaction);
    transaction.delete(getAccountReference(id));
    transaction.delete(getEmailAddressReference(email));
    transaction.delete(getSignInCodeReference(email));
    transaction.create(getRootCollection('deletedAccounts').doc(id), {
      finalPurgeAt: Timestamp.fromDate(addHours(new Date(), FINAL_PURGE_DELAY_HOURS)),
    });
  });
}

export async function isAccountDeleted(accountId: string): Promise<boolean> {
  return (await getRootCollection('deletedAccounts').doc(accountId).get()).exists;
}
