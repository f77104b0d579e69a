import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { getServiceUrl, getStackAddresses } from '@/dev/stack/stackAddresses';
import type { CallFunction } from '@/domain/api/callables';
import type { Account } from '@/domain/records/account';
import type { CollectionName, RecordOf } from '@/domain/records/collections';
import { createAccount } from '@/functions/src/account/createAccount';
import { deleteRecord, runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference, getRecordReference } from '@/functions/src/database/references';

import { createSeparateCaller } from './callFunction';
import { connectToStack } from './testServer';

export interface TestAccount {
  id: string;
  email: string;
  /** Signs a client SDK in to this account. */
  customToken: string;
  /** Calls a function of the stack as this account. */
  call: CallFunction;
}

export function createTestEmail(): string {
  return `skater-${randomUUID().slice(0, 8)}@example.com`;
}

/** Exchanges `customToken` at the Auth emulator and returns a client that calls functions as its user. */
export async function signInWithToken(customToken: string): Promise<CallFunction> {
  const authUrl = getServiceUrl(getStackAddresses(), 'auth');
  const response = await fetch(`${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`The Auth emulator answered HTTP ${response.status} for customToken`);
  const { idToken } = (await response.json()) as { idToken: string };
  return createSeparateCaller({ authorization: `Bearer ${idToken}` });
}

/** Creates a signed-in account without the e-mail step. `overrides` set fields such as `plan` and `quotaBytes`. */
export async function createTestAccount(overrides: Partial<Omit<Account, 'id' | 'email'>> = {}): Promise<TestAccount> {
  connectToStack();
  const { id, email } = await runTransaction(async (transaction) => createAccount(createTestEmail(), transaction));
  await getAccountReference(id).update(withUpdatedAt(overrides));
  const customToken = await getAuth().createCustomToken(id);
  return { id, email, customToken, call: await signInWithToken(customToken) };
}

/** Writes `record` with the server's privileges and resolves to it. */
export async function putRecord<Name extends CollectionName>(
  account: TestAccount,
  name: Name,
  record: RecordOf<Name>,
): Promise<RecordOf<Name>> {
  await getRecordReference(account.id, name, record.id).set(withUpdatedAt(record));
  return record;
}

/** Writes the tombstone and deletes the record, as a device does. The cascade follows asynchronously. */
export function removeRecord(account: TestAccount, name: CollectionName, id: string): Promise<void> {
  return runTransaction(async (transaction) => deleteRecord(account.id, name, id, transaction));
}
