import { z } from 'zod';

import { MAX_FEEDBACK_LENGTH } from '@/domain/limits';

import { baseRecordSchema, byteCountSchema, idSchema } from './fields';

export const planSchema = z.enum(['free', 'plus']);
export type Plan = z.infer<typeof planSchema>;

/** Only the server writes an Account. */
export const accountSchema = baseRecordSchema.extend({
  authUserId: idSchema,
  email: z.string(),
  plan: planSchema,
  quotaBytes: byteCountSchema,
  usedBytes: byteCountSchema,
  /** Bytes held for uploads in progress. */
  reservedBytes: byteCountSchema,
  feedbackBonusGranted: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const feedbackSchema = baseRecordSchema.extend({
  accountId: idSchema,
  text: z.string().max(MAX_FEEDBACK_LENGTH),
});
export type Feedback = z.infer<typeof feedbackSchema>;
