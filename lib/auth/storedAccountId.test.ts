import { setImmediate } from 'node:timers/promises';

import { MemoryKeyValueStorage } from '@/dev/testing/memory/memoryKeyValueStorage';

import { subscribeWithStoredAccountId } from './storedAccountId';

/** Returns the account ids that the app receives when the SDK at once reports `sdkAccountIds`. */
async function launchApp(storage, sdkAccountIds) {
  const listener = jest.fn();
  subscribeWithStoredAccountId(storage, listener, (onChange) => {
    sdkAccountIds.forEach((accountId) => onChange(accountId));
    return () => undefined;
  });
  await setImmediate();
  return listener.mock.calls.flat();
}

test('reports the previous account while the SDK has not answered', async () => {
  const storage = new MemoryKeyValueStorage();
  await launchApp(storage, ['account-1']);

  expect(await launchApp(storage, [])).toEqual(['account-1']);
});

test('does not report an account that signed out', async () => {
  const storage = new MemoryKeyValueStorage();
  await launchApp(storage, ['account-1', null]);

  expect(await launchApp(storage, [])).toEqual([]);
});

test("the SDK's answer takes precedence over the previous account", async () => {
  const storage = new MemoryKeyValueStorage();
  await launchApp(storage, ['account-1']);

  expect(await launchApp(storage, [null])).toEqual([null]);
});
