import { AccountWriter } from '@/dev/seed/accountWriter';
import { addDemoLog, type DemoLog } from '@/dev/seed/demoLog';
import { createTestAccount, type TestAccount } from '@/dev/testing/emulator/testAccount';
import type { SkaterProfile } from '@/domain/records/log';

type AccountOverrides = Parameters<typeof createTestAccount>[0];

export interface ArrangedAccount extends TestAccount {
  writer: AccountWriter;
  /** The skater who is selected at the first launch. */
  skater: SkaterProfile;
}

/** Creates an account with one skater and an empty log. */
export async function createSkaterAccount(
  overrides: AccountOverrides = {},
  skaterName = 'Anna',
): Promise<ArrangedAccount> {
  const account = await createTestAccount(overrides);
  const writer = new AccountWriter(account.id);
  return { ...account, writer, skater: await writer.addSkater(skaterName) };
}

/** Creates an account with the same log as the demo account of `npm run dev`. */
export async function createDemoAccount(overrides: AccountOverrides = {}): Promise<ArrangedAccount & DemoLog> {
  const account = await createTestAccount(overrides);
  const writer = new AccountWriter(account.id);
  return { ...account, writer, ...(await addDemoLog(writer)) };
}

let sharedDemoAccountPromise: Promise<ArrangedAccount & DemoLog> | undefined;

/** Returns one demo account per process, for callers that do not change its data. */
export function getSharedDemoAccount(): Promise<ArrangedAccount & DemoLog> {
  sharedDemoAccountPromise ??= createDemoAccount();
  return sharedDemoAccountPromise;
}
