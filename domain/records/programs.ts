import { z } from 'zod';

import { FREE_PROGRAM_LIMIT } from '@/domain/limits';

import type { Account } from './account';
import { baseRecordSchema, elementIdSchema, idSchema, nameSchema, timeMsSchema } from './fields';

/** A rehearsal whose `matchConfidence` is below this value is unmatched. */
export const MIN_MATCH_CONFIDENCE = 0.5;

/** Matching listens to this much of each video. The reference's limit keeps its fingerprint below 500 KB. */
export const MAX_REFERENCE_AUDIO_MS = 8 * 60_000;
export const MAX_REHEARSAL_AUDIO_MS = 30 * 60_000;

export const programTypeSchema = z.enum(['short', 'free']);
export type ProgramType = z.infer<typeof programTypeSchema>;

export const isuCategorySchema = z.enum(['juniorWomen', 'juniorMen', 'seniorWomen', 'seniorMen']);
export type IsuCategory = z.infer<typeof isuCategorySchema>;

export const ELEMENT_LEVELS = ['B', '1', '2', '3', '4'] as const;
export type ElementLevel = (typeof ELEMENT_LEVELS)[number];

/** Only the server creates a Program, because their number depends on the plan. */
export const programSchema = baseRecordSchema.extend({
  skaterId: idSchema,
  name: nameSchema,
  type: programTypeSchema,
  /** May name a deleted Media. */
  referenceMediaId: idSchema,
  category: isuCategorySchema.nullable(),
  /** The time in the reference video at which the skater starts to move. Half-time is measured from it. */
  programStartMs: timeMsSchema,
});
export type Program = z.infer<typeof programSchema>;

/** `programCount` is the number of programs across all skaters of the account. */
export function isProgramLimitReached(plan: Account['plan'], programCount: number): boolean {
  return plan === 'free' && programCount >= FREE_PROGRAM_LIMIT;
}

export const programItemSchema = baseRecordSchema.extend({
  programId: idSchema,
  order: z.int(),
  elementId: elementIdSchema,
  /** Both are times in the reference video. */
  musicStartMs: timeMsSchema,
  musicEndMs: timeMsSchema,
  planned: z.boolean(),
  /** The planned level of a spin or step sequence. */
  level: z.enum(ELEMENT_LEVELS).nullable(),
});
export type ProgramItem = z.infer<typeof programItemSchema>;

export const unmatchedReasonSchema = z.enum([
  'noAudioTrack',
  'silence',
  'otherMusic',
  'repeatedMusic',
  'referenceNoAudioTrack',
  'referenceSilence',
  'referenceDeleted',
  'analysisFailed',
]);
export type UnmatchedReason = z.infer<typeof unmatchedReasonSchema>;

/** The fields of a Rehearsal that only the server changes. */
const matchResultSchema = z.object({
  state: z.enum(['queued', 'matched', 'unmatched']),
  /** Rehearsal time minus reference time at the same instant of the music. While unmatched, it is a best guess. */
  offsetMs: z.int().nullable(),
  matchConfidence: z.number().nullable(),
  /** Playback speed of the rehearsal's music relative to the reference: 1.01 is 1% faster. */
  speedRatio: z.number().positive().nullable(),
  /** The reference time at which `offsetMs` is exact. Elsewhere the offset drifts with `speedRatio`. */
  anchorMs: z.int().nullable(),
  unmatchedReason: unmatchedReasonSchema.nullable(),
});
export type MatchResult = z.infer<typeof matchResultSchema>;

export const QUEUED_MATCH_RESULT: MatchResult = {
  state: 'queued',
  offsetMs: null,
  matchConfidence: null,
  speedRatio: null,
  anchorMs: null,
  unmatchedReason: null,
};

export const rehearsalSchema = baseRecordSchema.extend({
  programId: idSchema,
  mediaId: idSchema,
  /** Takes precedence over `offsetMs`. The server never writes it. */
  manualOffsetMs: z.int().nullable(),
  ...matchResultSchema.shape,
});
export type Rehearsal = z.infer<typeof rehearsalSchema>;
