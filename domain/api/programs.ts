import { z } from 'zod';

import { idSchema } from '@/domain/records/fields';
import { programSchema, rehearsalSchema } from '@/domain/records/programs';

import type { CallableContract } from './callables';

export const MATCH_REHEARSAL_TIMEOUT_MS = 300_000;

/** Creates a Program within the plan's limit. Repeating a request with the same `id` returns the existing Program. */
export const createProgramContract = {
  name: 'createProgram',
  requestSchema: programSchema.pick({ id: true, skaterId: true, name: true, type: true, referenceMediaId: true }),
  responseSchema: z.object({ program: programSchema }),
} satisfies CallableContract;

/** Matches a rehearsal to the program's music. Triggers start the first match, so the app calls this only to retry. */
export const matchRehearsalContract = {
  name: 'matchRehearsal',
  requestSchema: z.object({ rehearsalId: idSchema }),
  responseSchema: rehearsalSchema.pick({ state: true, offsetMs: true, matchConfidence: true }),
  timeoutMs: MATCH_REHEARSAL_TIMEOUT_MS,
} satisfies CallableContract;
