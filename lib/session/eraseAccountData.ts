import { getAccountStatusContract } from '@/domain/api/account';
import { getAccountDirectory } from '@/lib/localMedia/mediaPaths';
import { AccountStorage, listStoredAccountIds } from '@/lib/sync/accountStorage';

import type { SessionServices } from './sessionServices';

/** Deletes the files first, so that an interrupted erasure leaves keys that `eraseDeletedAccounts` finds. */
export async function eraseAccountData(accountId: string, services: SessionServices): Promise<void> {
  await services.fileStore.delete(getAccountDirectory(accountId));
  await new AccountStorage(services.keyValueStorage, accountId).erase();
}

/** Erases each stored account, other than `signedInAccountId`, that the server reports as deleted. */
export async function eraseDeletedAccounts(services: SessionServices, signedInAccountId: string | null): Promise<void> {
  for (const accountId of await listStoredAccountIds(services.keyValueStorage)) {
    if (accountId === signedInAccountId) continue;
    const { isDeleted } = await services.callFunction(getAccountStatusContract, { accountId });
    if (isDeleted) await eraseAccountData(accountId, services);
  }
}
