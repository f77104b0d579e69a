import { randomUUID } from 'node:crypto';

import { collectOutcomes } from '@/dev/testing/emulator/callFunction';
import { createTestAccount, putRecord, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { buildPhoto, buildSkater, buildVideo, TEST_MEDIA_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import type { RequestOf } from '@/domain/api/callables';
import { createProgramContract } from '@/domain/api/programs';
import type { Account } from '@/domain/records/account';
import type { Program } from '@/domain/records/programs';
import { findRecord } from '@/functions/src/database/records';

const OTHER_SKATER_ID = 'skater-2';

async function createAccountWithVideo(plan: Account['plan'] = 'free'): Promise<TestAccount> {
  const account = await createTestAccount({ plan });
  await putRecord(account, 'skaterProfiles', buildSkater({ id: TEST_SKATER_ID }));
  await putRecord(account, 'skaterProfiles', buildSkater({ id: OTHER_SKATER_ID }));
  await putRecord(account, 'media', buildVideo({ id: TEST_MEDIA_ID, uploadState: 'pending' }));
  return account;
}

async function requestProgram(
  account: TestAccount,
  overrides: Partial<RequestOf<typeof createProgramContract>> = {},
): Promise<Program> {
  const { program } = await account.call(createProgramContract, {
    id: randomUUID(),
    skaterId: TEST_SKATER_ID,
    name: 'Firebird',
    type: 'free',
    referenceMediaId: TEST_MEDIA_ID,
    ...overrides,
  });
  return program;
}

test('stores a program with a trimmed name and no category', async () => {
  const account = await createAccountWithVideo();

  const { id } = await requestProgram(account, { name: ' Firebird ' });

  expect(await findRecord(account.id, 'programs', id)).toMatchObject({ name: 'Firebird', category: null });
});

test('refuses a second program on the free plan, also for another skater', async () => {
  const account = await createAccountWithVideo();
  await requestProgram(account);

  await expect(requestProgram(account, { skaterId: OTHER_SKATER_ID })).rejects.toMatchObject({
    code: 'programLimitReached',
  });
});

test('admits one of several concurrent requests on the free plan', async () => {
  const account = await createAccountWithVideo();

  const outcomes = await collectOutcomes([1, 2, 3].map(() => requestProgram(account)));

  expect(outcomes.sort()).toEqual(['ok', 'programLimitReached', 'programLimitReached']);
});

test('has no limit on the Plus plan', async () => {
  const account = await createAccountWithVideo('plus');
  await requestProgram(account);

  await expect(requestProgram(account, { name: 'Bolero' })).resolves.toMatchObject({ name: 'Bolero' });
});

test('a repeated request returns the same program', async () => {
  const account = await createAccountWithVideo();
  const program = await requestProgram(account);

  await expect(requestProgram(account, { id: program.id })).resolves.toEqual(program);
});

test('deleting the program allows a new one', async () => {
  const account = await createAccountWithVideo();
  await removeRecord(account, 'programs', (await requestProgram(account)).id);

  await expect(requestProgram(account, { name: 'Bolero' })).resolves.toMatchObject({ name: 'Bolero' });
});

test("deleting the program's skater allows a new one at once", async () => {
  const account = await createAccountWithVideo();
  await requestProgram(account, { skaterId: OTHER_SKATER_ID });
  await removeRecord(account, 'skaterProfiles', OTHER_SKATER_ID);

  await expect(requestProgram(account, { name: 'Bolero' })).resolves.toMatchObject({ name: 'Bolero' });
});

test('does not recreate a deleted program', async () => {
  const account = await createAccountWithVideo();
  const { id } = await requestProgram(account);
  await removeRecord(account, 'programs', id);

  await expect(requestProgram(account, { id })).rejects.toMatchObject({ code: 'notFound' });
});

test('refuses a photo as the reference', async () => {
  const account = await createAccountWithVideo();
  const photo = await putRecord(account, 'media', buildPhoto());

  await expect(requestProgram(account, { referenceMediaId: photo.id })).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});

test.each(['skaterId', 'referenceMediaId'])('refuses a %s that the account does not have', async (fieldName) => {
  const account = await createAccountWithVideo();

  await expect(requestProgram(account, { [fieldName]: 'unknown' })).rejects.toMatchObject({ code: 'notFound' });
});
