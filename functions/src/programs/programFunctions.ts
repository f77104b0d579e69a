import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onTaskDispatched, type Request } from 'firebase-functions/tasks';
import { z } from 'zod';

import { createProgramContract, MATCH_REHEARSAL_TIMEOUT_MS, matchRehearsalContract } from '@/domain/api/programs';
import { idSchema } from '@/domain/records/fields';
import { createSignedInCallable } from '@/functions/src/callable/createCallable';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';
import { MAX_TASK_SECONDS } from '@/functions/src/tasks';

import { createProgram } from './createProgram';
import { matchQueuedRehearsals, matchRehearsal } from './matchRehearsal';
import { enqueueMatchTask, handleMediaChange, handleProgramChange, MATCH_TASK_NAME } from './queueMatches';

const rateLimit = { maxCount: 60, windowSeconds: HOUR_SECONDS };
/** Alignment blocks the event loop, and a 30-minute rehearsal needs about 400 MB. */
const AUDIO_OPTIONS = { memory: '1GiB', cpu: 1, concurrency: 1 } as const;
const matchTaskSchema = z.object({ accountId: idSchema, programId: idSchema });

export function createProgramFunctions({ objectStorage }: FunctionDependencies): object {
  return {
    createProgram: createSignedInCallable(createProgramContract, { rateLimit }, async (request, account) => ({
      program: await createProgram(account.id, request),
    })),

    matchRehearsal: createSignedInCallable(
      matchRehearsalContract,
      { ...AUDIO_OPTIONS, rateLimit, timeoutSeconds: MATCH_REHEARSAL_TIMEOUT_MS / 1000 },
      ({ rehearsalId }, account) => matchRehearsal(objectStorage, account.id, rehearsalId),
    ),

    [MATCH_TASK_NAME]: onTaskDispatched(
      { ...AUDIO_OPTIONS, timeoutSeconds: MAX_TASK_SECONDS, retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 } },
      withErrorLogging(MATCH_TASK_NAME, ({ data }: Request<unknown>) => {
        const { accountId, programId } = matchTaskSchema.parse(data);
        return matchQueuedRehearsals(objectStorage, accountId, programId);
      }),
    ),

    queueMatchForRehearsal: onDocumentCreated(
      { retry: true, document: 'accounts/{accountId}/rehearsals/{rehearsalId}' },
      withErrorLogging('queueMatchForRehearsal', async ({ params, data }) => {
        if (data?.get('state') === 'queued') await enqueueMatchTask(params.accountId, data.get('programId'));
      }),
    ),

    queueMatchForProgram: onDocumentWritten(
      { retry: true, document: 'accounts/{accountId}/programs/{programId}' },
      withErrorLogging('queueMatchForProgram', async ({ params, data }) => {
        if (data) await handleProgramChange(params.accountId, data);
      }),
    ),

    queueMatchForUpload: onDocumentUpdated(
      { retry: true, document: 'accounts/{accountId}/media/{mediaId}' },
      withErrorLogging('queueMatchForUpload', async ({ params, data }) => {
        if (data) await handleMediaChange(params.accountId, data);
      }),
    ),
  };
}
