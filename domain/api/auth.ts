import { z } from 'zod';

import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';

import type { CallableContract } from './callables';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
/** How long the app waits before it offers to send another code. */
export const RESEND_DELAY_SECONDS = 30;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

/** Normalizes the address, so that " Anna@Example.com " and "anna@example.com" name one account. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(INVALID_EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE));

const signInCodeSchema = z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

/** Errors: `mailFailed`, `rateLimited`. The response is the same whether or not an account exists. */
export const requestCodeContract = {
  name: 'requestCode',
  requestSchema: z.object({ email: emailSchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;

/** Errors: `wrongCode`, `expiredCode`, `tooManyCodeAttempts`, `rateLimited`. */
export const verifyCodeContract = {
  name: 'verifyCode',
  requestSchema: z.object({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: z.object({ customToken: z.string(), accountId: z.string(), isNewAccount: z.boolean() }),
} satisfies CallableContract;
