import { collectOutcomes, countAdmittedCalls, createSeparateCaller } from '@/dev/testing/emulator/callFunction';
import { createTestAccount } from '@/dev/testing/emulator/testAccount';
import { grantFeedbackBonusContract } from '@/domain/api/account';
import { FEEDBACK_LIMIT } from '@/functions/src/account/accountFunctions';
import { getAccountCollection } from '@/functions/src/database/references';

import { enforceRateLimit } from './rateLimits';

const REQUEST = { feedbackId: 'feedback-1', text: 'Thanks' };

test('refuses a signed-out caller', async () => {
  await expect(createSeparateCaller()(grantFeedbackBonusContract, REQUEST)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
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
