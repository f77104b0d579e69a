import { randomBytes } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { listMail, readSignInCode, REJECTED_MAIL_DOMAIN } from '@/dev/stack/mailInbox';
import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { collectOutcomes, countAdmittedCalls, createSeparateCaller } from '@/dev/testing/emulator/callFunction';
import { createTestAccount, createTestEmail, signInWithToken } from '@/dev/testing/emulator/testAccount';
import { connectToStack } from '@/dev/testing/emulator/testServer';
import { getArchiveStatusContract } from '@/domain/api/account';
import { requestCodeContract, verifyCodeContract } from '@/domain/api/auth';
import type { CallFunction } from '@/domain/api/callables';
import { requireAccount } from '@/functions/src/database/records';

import { ADDRESS_BURST_LIMIT, REQUEST_CALLER_LIMIT } from './authFunctions';
import { getSignInCodeReference } from './emailAddresses';
import { issueSignInCode, redeemSignInCode } from './signInCodes';

let call: CallFunction;
let email: string;

beforeAll(connectToStack);
beforeEach(() => {
  call = createSeparateCaller();
  email = createTestEmail();
});

async function requestCode(typedEmail = email): Promise<string> {
  await call(requestCodeContract, { email: typedEmail });
  return readSignInCode(getStackAddresses(), email);
}

function verifyCode(code: string, typedEmail = email) {
  return call(verifyCodeContract, { email: typedEmail, code });
}

function toWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe('signing in', () => {
  test('gives a token with which the account can call functions', async () => {
    const { customToken } = await verifyCode(await requestCode());

    const callAsAccount = await signInWithToken(customToken);

    expect(await callAsAccount(getArchiveStatusContract, {})).toEqual({ state: 'none' });
  });

  test('creates a free account of 500 MB at the first sign-in', async () => {
    const { accountId, isNewAccount } = await verifyCode(await requestCode());

    expect(isNewAccount).toBe(true);
    expect(await requireAccount(accountId)).toMatchObject({
      email,
      plan: 'free',
      quotaBytes: 524_288_000,
      usedBytes: 0,
    });
  });

  test('resolves an address with capitals and spaces to the same account', async () => {
    const { accountId } = await verifyCode(await requestCode());
    const typedEmail = ` ${email.toUpperCase()} `;

    expect(await verifyCode(await requestCode(typedEmail), typedEmail)).toMatchObject({
      accountId,
      isNewAccount: false,
    });
  });

  test('ignores the address in the Auth record of another account', async () => {
    const otherAccount = await createTestAccount();
    await getAuth().updateUser(otherAccount.id, { email });

    expect((await verifyCode(await requestCode())).accountId).not.toBe(otherAccount.id);
  });
});

describe('requestCode', () => {
  test('answers alike for a known and an unknown address', async () => {
    const account = await createTestAccount();
    const rawContract = { ...requestCodeContract, responseSchema: requestCodeContract.responseSchema.loose() };

    expect(await call(rawContract, { email: account.email })).toEqual(await call(rawContract, { email }));
  });

  test('stores only a hash of the code', async () => {
    await requestCode();

    expect((await getSignInCodeReference(email).get()).data()).toEqual({
      codeHash: expect.stringMatching(/^[\da-f]{64}$/),
      failedAttemptCount: 0,
      expiresAt: expect.anything(),
    });
  });

  test('reports a mail failure', async () => {
    await expect(requestCode(`${randomBytes(8).toString('hex')}@${REJECTED_MAIL_DOMAIN}`)).rejects.toMatchObject({
      code: 'mailFailed',
    });
  });

  test.each(['anna', 'anna@example.com, bo@example.com', 'anna@example.com\r\nBcc: bo@example.com'])(
    'refuses the address %j',
    async (typedEmail) => {
      await expect(requestCode(typedEmail)).rejects.toMatchObject({ code: 'invalidRequest' });
    },
  );

  test('limits the mail to one address, whoever asks', async () => {
    const admittedCount = await countAdmittedCalls(ADDRESS_BURST_LIMIT, () =>
      createSeparateCaller()(requestCodeContract, { email }),
    );

    expect(await listMail(getStackAddresses(), email)).toHaveLength(admittedCount);
  });

  test('limits the requests of one caller, whatever the address', async () => {
    const admittedCount = await countAdmittedCalls(REQUEST_CALLER_LIMIT, () =>
      // The rejected domain spares the time of delivery.
      call(requestCodeContract, { email: `${randomBytes(8).toString('hex')}@${REJECTED_MAIL_DOMAIN}` }),
    );

    expect(admittedCount).toBeGreaterThanOrEqual(REQUEST_CALLER_LIMIT.maxCount);
  });
});

describe('verifyCode', () => {
  test('accepts the right code after a wrong one', async () => {
    const code = await requestCode();

    await expect(verifyCode(toWrongCode(code))).rejects.toMatchObject({ code: 'wrongCode' });
    await expect(verifyCode(code)).resolves.toMatchObject({ isNewAccount: true });
  });

  test('refuses a code that was used', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'expiredCode' });
  });

  test('refuses an expired code', async () => {
    const code = await requestCode();
    await getSignInCodeReference(email).update({ expiresAt: new Date(Date.now() - 1) });

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'expiredCode' });
  });

  test('refuses the right code after 5 wrong ones', async () => {
    const code = await requestCode();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1)
      await collectOutcomes([verifyCode(toWrongCode(code))]);

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'tooManyCodeAttempts' });
  });
});

describe('redeemSignInCode', () => {
  test('checks only 5 of 12 concurrent guesses', async () => {
    const wrongCode = toWrongCode(await issueSignInCode('key', email));

    const outcomes = await collectOutcomes(Array.from({ length: 12 }, () => redeemSignInCode('key', email, wrongCode)));

    expect(outcomes.sort()).toEqual([...Array(8).fill('tooManyCodeAttempts'), ...Array(4).fill('wrongCode')]);
    expect((await getSignInCodeReference(email).get()).get('failedAttemptCount')).toBe(5);
  });

  test('accepts only one of 3 concurrent uses of the right code', async () => {
    const code = await issueSignInCode('key', email);

    const outcomes = await collectOutcomes(Array.from({ length: 3 }, () => redeemSignInCode('key', email, code)));

    expect(outcomes.sort()).toEqual(['expiredCode', 'expiredCode', 'ok']);
  });

  test('cannot verify a code without the key that hashed it', async () => {
    const code = await issueSignInCode('key', email);

    await expect(redeemSignInCode('other key', email, code)).rejects.toMatchObject({ code: 'wrongCode' });
  });
});
