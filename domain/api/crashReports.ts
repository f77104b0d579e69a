import { z } from 'zod';

import { instantSchema } from '@/domain/records/fields';

import type { CallableContract } from './callables';

export const MAX_CRASH_LABEL_LENGTH = 64;
export const MAX_STACK_FRAME_COUNT = 30;
export const MAX_STACK_FRAME_LENGTH = 200;

const labelSchema = z.string().max(MAX_CRASH_LABEL_LENGTH);

/** There is no field for the error's message, because a message can quote names, notes and URLs. */
export const crashReportSchema = z.object({
  errorName: labelSchema,
  /** The result of `extractStackFrames`. */
  stackFrames: z.array(z.string().max(MAX_STACK_FRAME_LENGTH)).max(MAX_STACK_FRAME_COUNT),
  isFatal: z.boolean(),
  platform: labelSchema,
  osVersion: labelSchema,
  appVersion: labelSchema,
  occurredAt: instantSchema,
});
export type CrashReport = z.infer<typeof crashReportSchema>;

/** Needs no sign-in. The report of a signed-in caller is stored with the account and deleted with it. */
export const reportCrashContract = {
  name: 'reportCrash',
  requestSchema: crashReportSchema,
  responseSchema: z.object({}),
} satisfies CallableContract;
