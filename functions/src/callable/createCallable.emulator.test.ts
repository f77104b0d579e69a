import { collectOutcomes, countAdmittedCalls } from '@/dev/testing/emulator/callFunction';
import { createDirectCaller } from '@/dev/testing/emulator/directCaller';
import { createTestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { listContracts } from '@/dev/testing/listContracts';
import { grantFeedbackBonusContract } from '@/domain/api/account';
import type { CallFunction } from '@/domain/api/callables';
import type { ErrorCode } from '@/domain/errors';
import { FEEDBACK_LIMIT } from '@/functions/src/account/accountFunctions';
import { createFunctions } from '@/functions/src/createFunctions';
import { getAccountCollection, getAccountReference } from '@/functions/src/database/references';

import { enforceRateLimit } from './rateLimits';

const REQUEST = { feedbackId: 'feedback-1', text: 'Thanks' };

const PUBLIC_FUNCTION_NAMES = ['getAccountStatus', 'reportCrash', 'requestCode', 'verifyCode'];

let functions: object;

// The emulator would start one process for each function, so the tests of all functions run them in this one.
beforeAll(async () => {
  const objectStorage = await openStackObjectStorage();
  functions = createFunctions({ objectStorage, sendMail: jest.fn(), getHashKey: () => 'key' });
});

/** Calls every function with an empty request, and returns the names of those that do not answer `errorCode`. */
async function listFunctionsNotRefusing(call: CallFunction, errorCode: ErrorCode): Promise<string[]> {
  const names: string[] = [];
  for (const contract of await listContracts()) {
    const [outcome] = await collectOutcomes([call(contract, {})]);
    if (outcome !== errorCode) names.push(contract.name);
  }
  return names.sort();
}

test('every function but the public ones refuses a signed-out caller', async () => {
  expect(await listFunctionsNotRefusing(createDirectCaller(functions), 'unauthenticated')).toEqual(
    PUBLIC_FUNCTION_NAMES,
  );
});

test('every function but the public ones refuses the token of a deleted account', async () => {
  const account = await createTestAccount();
  await getAccountReference(account.id).delete();
  const call = createDirectCaller(functions, account.id);

  expect(await listFunctionsNotRefusing(call, 'accountDeleted')).toEqual(PUBLIC_FUNCTION_NAMES);
});

test('names an invalid field without quoting its value', async () => {
  const account = await createTestAccount();

  await expect(account.call(grantFeedbackBonusContract, { ...REQUEST, feedbackId: '../Anna' })).rejects.toMatchObject({
    code: 'invalidRequest',
    message: 'grantFeedbackBonus received invalid values for: feedbackId',
  });
});

test('limits the rate of one account without affecting another', async () => {
  const [account, otherAccount] = [await createTestAccount(), await createTestAccount()];

  const admittedCount = await countAdmittedCalls(FEEDBACK_LIMIT, () =>
    account.call(grantFeedbackBonusContract, REQUEST),
  );

  expect(admittedCount).toBeGreaterThanOrEqual(FEEDBACK_LIMIT.maxCount);
  await expect(otherAccount.call(grantFeedbackBonusContract, REQUEST)).resolves.toBeDefined();
});

test('admits no more than the limit of a concurrent burst', async () => {
  const counters = getAccountCollection((await createTestAccount()).id, 'rateLimits');
  const limit = { maxCount: 3, windowSeconds: 2 ** 32 };

  const outcomes = await collectOutcomes(Array.from({ length: 10 }, () => enforceRateLimit(counters, 'burst', limit)));

  expect(outcomes.filter((outcome) => outcome === 'rateLimited').length).toBeGreaterThanOrEqual(7);
});
