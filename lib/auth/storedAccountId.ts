import type { KeyValueStorage } from '@/lib/session/deviceServices';

import type { AuthService } from './authService';

const STORAGE_KEY = 'signedInAccountId';

/**
 * Calls `listener` with the account id of the previous launch until `subscribeToSdk` reports one. Before its first
 * report the Auth SDK reloads the user, which takes up to a minute on a network that drops packets.
 */
export function subscribeWithStoredAccountId(
  storage: KeyValueStorage,
  listener: (accountId: string | null) => void,
  subscribeToSdk: AuthService['subscribeToAccountId'],
): () => void {
  let isWaitingForSdk = true;

  // After a storage failure, the launch only has to wait for the SDK.
  storage.multiGet([STORAGE_KEY]).then(([entry]) => {
    if (isWaitingForSdk && entry?.[1]) listener(entry[1]);
  }, console.warn);

  const unsubscribe = subscribeToSdk((accountId) => {
    isWaitingForSdk = false;
    listener(accountId);
    const write = accountId === null ? storage.multiRemove([STORAGE_KEY]) : storage.setItem(STORAGE_KEY, accountId);
    write.catch(console.warn);
  });

  return () => {
    isWaitingForSdk = false;
    unsubscribe();
  };
}
