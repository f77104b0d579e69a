import { deleteAccountContract } from '@/domain/api/account';
import { getErrorCode } from '@/domain/errors';
import type { AppServices } from '@/lib/services';
import type { AccountSession } from '@/lib/session/accountSession';

export const ACCOUNT_DELETED_MESSAGE = 'Your account has been deleted.';

/** Deletes the account on the server, then erases its data on this device and signs out. */
export async function deleteAccount(
  { callFunction, auth }: Pick<AppServices, 'callFunction' | 'auth'>,
  session: AccountSession,
): Promise<void> {
  try {
    await callFunction(deleteAccountContract, {});
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (getErrorCode(error) !== 'accountDeleted') throw error;
  }
  // `eraseDeletedAccounts` repeats a failed erasure after the sign-out.
  await Promise.allSettled([session.erase()]);
  await auth.signOut();
}
