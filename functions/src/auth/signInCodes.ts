import { randomInt, timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { Timestamp } from 'firebase-admin/firestore';

import { MAX_CODE_ATTEMPT_COUNT, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/api/auth';
import { AppError, type ErrorCode } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { createAccount } from '@/functions/src/account/createAccount';
import { runTransaction } from '@/functions/src/database/records';
import { computeKeyedHash } from '@/functions/src/keyedHash';

import { getEmailAddressReference, getSignInCodeReference } from './emailAddresses';

interface StoredCode {
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

interface SignInResult {
  accountId: string;
  isNewAccount: boolean;
}

/** Returns a new code for `email`, which replaces any earlier one. Only its keyed hash is stored. */
export async function issueSignInCode(hashKey: string, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const storedCode: StoredCode = {
    codeHash: computeKeyedHash(hashKey, 'code', email, code),
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromDate(addMinutes(new Date(), SIGN_IN_CODE_LIFETIME_MINUTES)),
  };
  await getSignInCodeReference(email).set(storedCode);
  return code;
}

/** Consumes the code and resolves `email` to its account, which is created at the first sign-in. */
export async function redeemSignInCode(hashKey: string, email: string, code: string): Promise<SignInResult> {
  const codeReference = getSignInCodeReference(email);
  const submittedHash = Buffer.from(computeKeyedHash(hashKey, 'code', email, code));

  // A refusal is returned, because a thrown error would roll back the attempt count.
  const result = await runTransaction(async (transaction): Promise<SignInResult | ErrorCode> => {
    const storedCode = (await transaction.get(codeReference)).data() as StoredCode | undefined;
    if (!storedCode || storedCode.expiresAt.toMillis() <= Date.now()) return 'expiredCode';
    if (storedCode.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) return 'tooManyCodeAttempts';

    if (!timingSafeEqual(submittedHash, Buffer.from(storedCode.codeHash))) {
      const failedAttemptCount = storedCode.failedAttemptCount + 1;
      transaction.update(codeReference, { failedAttemptCount });
      return failedAttemptCount < MAX_CODE_ATTEMPT_COUNT ? 'wrongCode' : 'tooManyCodeAttempts';
    }

    const address = await transaction.get(getEmailAddressReference(email));
    transaction.delete(codeReference);
    if (address.exists) return { accountId: address.get('accountId'), isNewAccount: false };
    return { accountId: createAccount(email, transaction).id, isNewAccount: true };
  });

  if (typeof result === 'string') throw new AppError(result, `code was refused: ${result}`);
  return result;
}
