import { z } from 'zod';

import { MAX_FEEDBACK_LENGTH } from '@/domain/limits';
import { accountSchema } from '@/domain/records/account';
import { byteCountSchema, idSchema, instantSchema } from '@/domain/records/fields';

import type { CallableContract } from './callables';

export const feedbackTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a few words first.')
  .max(MAX_FEEDBACK_LENGTH, `Use at most ${MAX_FEEDBACK_LENGTH} characters.`);

/** Stores the feedback. The first text of `MIN_FEEDBACK_LENGTH` characters or more grants the bonus. */
export const grantFeedbackBonusContract = {
  name: 'grantFeedbackBonus',
  /** A retry with the same `feedbackId` stores one record. */
  requestSchema: z.object({ feedbackId: idSchema, text: feedbackTextSchema }),
  responseSchema: z.object({
    /** True only for the feedback that earned the bonus. */
    isBonusGranted: z.boolean(),
    account: accountSchema,
  }),
} satisfies CallableContract;

const archiveStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('none') }),
  z.object({ state: z.literal('running'), progressFraction: z.number() }),
  z.object({ state: z.literal('failed') }),
  z.object({
    state: z.literal('done'),
    /** Signed for this response; request the status again for a new link. */
    url: z.string(),
    urlExpiresAt: instantSchema,
    bytes: byteCountSchema,
    createdAt: instantSchema,
    /** When the archive itself is deleted. */
    expiresAt: instantSchema,
  }),
]);
export type ArchiveStatus = z.infer<typeof archiveStatusSchema>;

/** Starts building the archive, unless one is being built. Poll `getArchiveStatus` for progress and the link. */
export const exportDataContract = {
  name: 'exportData',
  requestSchema: z.object({}),
  responseSchema: archiveStatusSchema,
} satisfies CallableContract;

/** Returns the state of the newest archive. */
export const getArchiveStatusContract = {
  name: 'getArchiveStatus',
  requestSchema: z.object({}),
  responseSchema: archiveStatusSchema,
} satisfies CallableContract;

/** Ends all access at once and starts the purge. A repeated call fails with `accountDeleted`. */
export const deleteAccountContract = {
  name: 'deleteAccount',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies CallableContract;

/** Needs no sign-in. `isDeleted` is true only after `deleteAccount`, never for an unknown id. */
export const getAccountStatusContract = {
  name: 'getAccountStatus',
  requestSchema: z.object({ accountId: idSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
} satisfies CallableContract;
