import { z } from 'zod';

import { baseRecordSchema, elementIdSchema, idSchema, nameSchema, timeMsSchema } from './fields';

export const programTypeSchema = z.enum(['short', 'free']);
export type ProgramType = z.infer<typeof programTypeSchema>;

/** Only the server creates a Program. It also stores `musicFingerprint`, which the app does not keep. */
export const programSchema = baseRecordSchema.extend({
  skaterId: idSchema,
  name: nameSchema,
  type: programTypeSchema,
  /** May name a deleted Media. */
  referenceMediaId: idSchema,
  category: z.enum(['juniorWomen', 'juniorMen', 'seniorWomen', 'seniorMen']).nullable(),
});
export type Program = z.infer<typeof programSchema>;

export const programItemSchema = baseRecordSchema.extend({
  programId: idSchema,
  order: z.int(),
  elementId: elementIdSchema,
  musicStartMs: timeMsSchema,
  musicEndMs: timeMsSchema,
  planned: z.boolean(),
  level: z.enum(['B', '1', '2', '3', '4']).nullable(),
});
export type ProgramItem = z.infer<typeof programItemSchema>;

export const rehearsalSchema = baseRecordSchema.extend({
  programId: idSchema,
  mediaId: idSchema,
  /** Takes precedence over `offsetMs`. Only the server changes the fields after it. */
  manualOffsetMs: z.int().nullable(),
  state: z.enum(['queued', 'matched', 'unmatched']),
  /** Rehearsal time minus reference time at the same instant of the music. */
  offsetMs: z.int().nullable(),
  matchConfidence: z.number().nullable(),
  unmatchedReason: z.string().nullable(),
});
export type Rehearsal = z.infer<typeof rehearsalSchema>;
