import { randomUUID } from 'node:crypto';

import { listDocumentIds } from '@/dev/testing/emulator/inspectAccount';
import { createTestAccount, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { grantFeedbackBonusContract } from '@/domain/api/account';
import { BYTES_PER_GB, FREE_QUOTA_BYTES } from '@/domain/limits';
import { findRecord, requireAccount } from '@/functions/src/database/records';

import { submitFeedback } from './submitFeedback';

const TEXT = 'Frame stepping helps a lot.';
const QUOTA_WITH_BONUS_BYTES = FREE_QUOTA_BYTES + BYTES_PER_GB;

let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
});

function sendFeedback(text: string, feedbackId: string = randomUUID()) {
  return account.call(grantFeedbackBonusContract, { feedbackId, text });
}

test('acceptance 8: the first feedback adds 1 GB, and the second leaves the quota unchanged', async () => {
  const responses = [await sendFeedback(TEXT), await sendFeedback(TEXT)];

  expect(responses).toMatchObject([
    { isBonusGranted: true, account: { quotaBytes: QUOTA_WITH_BONUS_BYTES } },
    { isBonusGranted: false, account: { quotaBytes: QUOTA_WITH_BONUS_BYTES } },
  ]);
  expect((await requireAccount(account.id)).quotaBytes).toBe(QUOTA_WITH_BONUS_BYTES);
});

test.each([
  ['   123456789   ', false],
  ['1234567890', true],
])('grants the bonus for %j: %s', async (text, isBonusGranted) => {
  expect(await sendFeedback(text)).toMatchObject({ isBonusGranted });
});

test('stores feedback that earns no bonus', async () => {
  await sendFeedback(TEXT);

  await sendFeedback(' Thanks ', 'later');

  expect(await findRecord(account.id, 'feedback', 'later')).toMatchObject({ text: 'Thanks', accountId: account.id });
});

test('answers a retry like the first request, and stores one record', async () => {
  await sendFeedback(TEXT, 'retried');

  expect(await sendFeedback(TEXT, 'retried')).toMatchObject({ isBonusGranted: true });
  expect(await listDocumentIds(account.id, 'feedback')).toEqual(['retried']);
});

test('grants the bonus once under concurrent calls', async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => submitFeedback(account.id, randomUUID(), TEXT)));

  expect(responses.filter(({ isBonusGranted }) => isBonusGranted)).toHaveLength(1);
  expect((await requireAccount(account.id)).quotaBytes).toBe(QUOTA_WITH_BONUS_BYTES);
});
