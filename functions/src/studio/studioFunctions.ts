import { onTaskDispatched, type Request } from 'firebase-functions/tasks';

import { createStudioExportContract, renderStudioContract } from '@/domain/api/studio';
import { createSignedInCallable } from '@/functions/src/callable/createCallable';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';
import { MAX_TASK_SECONDS } from '@/functions/src/tasks';

import { createStudioExport, requeueStudioExport } from './queueRender';
import { RENDER_TASK_NAME, renderIdentitySchema } from './renderStatus';

const MAX_CONCURRENT_RENDER_COUNT = 20;
/** Limits requests, including refused ones. Renders have their own daily limit. */
const CALLABLE_OPTIONS = { rateLimit: { maxCount: 60, windowSeconds: HOUR_SECONDS } };

export function createStudioFunctions({ objectStorage }: FunctionDependencies): object {
  return {
    createStudioExport: createSignedInCallable(
      createStudioExportContract,
      CALLABLE_OPTIONS,
      async (request, account) => ({
        studioExport: await createStudioExport(account.id, request),
      }),
    ),

    renderStudio: createSignedInCallable(renderStudioContract, CALLABLE_OPTIONS, async ({ exportId }, account) => ({
      studioExport: await requeueStudioExport(account.id, exportId),
    })),

    [RENDER_TASK_NAME]: onTaskDispatched(
      {
        // Three 4K decoders and the temporary files, which count as memory.
        memory: '8GiB',
        cpu: 4,
        concurrency: 1,
        maxInstances: MAX_CONCURRENT_RENDER_COUNT,
        timeoutSeconds: MAX_TASK_SECONDS,
        rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_RENDER_COUNT },
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 10 },
      },
      withErrorLogging(RENDER_TASK_NAME, async ({ data, retryCount }: Request<unknown>) => {
        const { runRenderTask } = await import('./runRenderTask');
        await runRenderTask(objectStorage, renderIdentitySchema.parse(data), { isRetry: retryCount > 0 });
      }),
    ),
  };
}
