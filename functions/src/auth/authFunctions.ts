import { getAuth } from 'firebase-admin/auth';

import { requestCodeContract, verifyCodeContract } from '@/domain/api/auth';
import { AppError } from '@/domain/errors';
import { type Callable, createPublicCallable } from '@/functions/src/callable/createCallable';
import { DAY_SECONDS, enforceRateLimit, HOUR_SECONDS, MINUTE_SECONDS } from '@/functions/src/callable/rateLimits';
import { getRootCollection } from '@/functions/src/database/references';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { computeKeyedHash } from '@/functions/src/keyedHash';

import { issueSignInCode, redeemSignInCode } from './signInCodes';
import { buildSignInMail } from './signInMail';

export const ADDRESS_BURST_LIMIT = { maxCount: 5, windowSeconds: 15 * MINUTE_SECONDS };
/** With 5 tries per code, this allows 100 guesses a day at 1,000,000 possible codes. */
const ADDRESS_DAILY_LIMIT = {
  maxCount: 20,
  windowSeconds: DAY_SECONDS,
  userMessage: 'Too many codes were sent to this address today. Try again tomorrow.',
};
/** A whole club can share the rink's network address. */
export const REQUEST_CALLER_LIMIT = { maxCount: 100, windowSeconds: HOUR_SECONDS };
const VERIFY_CALLER_LIMIT = { maxCount: 300, windowSeconds: HOUR_SECONDS };

async function sendSignInCode({ getHashKey, sendMail }: FunctionDependencies, email: string): Promise<void> {
  const counters = getRootCollection('rateLimits');
  const emailHash = computeKeyedHash(getHashKey(), 'email', email);
  await enforceRateLimit(counters, `addressBurst-${emailHash}`, ADDRESS_BURST_LIMIT);
  await enforceRateLimit(counters, `addressDaily-${emailHash}`, ADDRESS_DAILY_LIMIT);

  const code = await issueSignInCode(getHashKey(), email);
  await sendMail(buildSignInMail(email, code)).catch((cause: unknown) => {
    throw new AppError('mailFailed', 'the SMTP server did not accept the message', { cause });
  });
}

export function createAuthFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  return {
    requestCode: createPublicCallable(
      dependencies,
      requestCodeContract,
      { rateLimit: REQUEST_CALLER_LIMIT },
      async ({ email }) => {
        await sendSignInCode(dependencies, email);
        return {};
      },
    ),

    verifyCode: createPublicCallable(
      dependencies,
      verifyCodeContract,
      { rateLimit: VERIFY_CALLER_LIMIT },
      async ({ email, code }) => {
        const result = await redeemSignInCode(dependencies.getHashKey(), email, code);
        return { ...result, customToken: await getAuth().createCustomToken(result.accountId) };
      },
    ),
  };
}
