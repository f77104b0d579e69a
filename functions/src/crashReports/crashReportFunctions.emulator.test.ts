import { randomUUID } from 'node:crypto';

import { countAdmittedCalls, createSeparateCaller } from '@/dev/testing/emulator/callFunction';
import { SAMPLE_CRASH_REPORT } from '@/dev/testing/emulator/filledAccount';
import { createTestAccount } from '@/dev/testing/emulator/testAccount';
import { connectToStack } from '@/dev/testing/emulator/testServer';
import { MAX_STACK_FRAME_COUNT, reportCrashContract } from '@/domain/api/crashReports';
import { getAccountCollection, getRootCollection } from '@/functions/src/database/references';

import { CRASH_REPORT_LIMIT } from './crashReportFunctions';

beforeAll(connectToStack);

async function reportAsNewAccount(overrides: object): Promise<unknown[]> {
  const account = await createTestAccount();
  await account.call(reportCrashContract, { ...SAMPLE_CRASH_REPORT, ...overrides });
  return (await getAccountCollection(account.id, 'crashReports').get()).docs.map((document) => document.data());
}

test('stores the report of a signed-in caller with the account', async () => {
  expect(await reportAsNewAccount({})).toMatchObject([SAMPLE_CRASH_REPORT]);
});

test('stores the report of a signed-out caller', async () => {
  const appVersion = randomUUID();

  await createSeparateCaller()(reportCrashContract, { ...SAMPLE_CRASH_REPORT, appVersion });

  expect((await getRootCollection('crashReports').where('appVersion', '==', appVersion).get()).size).toBe(1);
});

test('stores no address, user text or URL that a faulty build sends', async () => {
  const reports = await reportAsNewAccount({
    message: 'Anna fell',
    errorName: 'anna@example.com',
    stackFrames: ['Error: Anna fell', 'at load (https://storage.example.com/anna?signature=secret:1:2)'],
  });

  expect(reports).toHaveLength(1);
  expect(JSON.stringify(reports)).not.toMatch(/anna|signature/i);
});

test('refuses an oversized report', async () => {
  const stackFrames = Array(MAX_STACK_FRAME_COUNT + 1).fill('at run (index.js:1:2)');

  await expect(reportAsNewAccount({ stackFrames })).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('limits the reports of one caller', async () => {
  const call = createSeparateCaller();

  const admittedCount = await countAdmittedCalls(CRASH_REPORT_LIMIT, () =>
    call(reportCrashContract, SAMPLE_CRASH_REPORT),
  );

  expect(admittedCount).toBeGreaterThanOrEqual(CRASH_REPORT_LIMIT.maxCount);
});
