import {
  AUTO_SEGMENT_TIMEOUT_MS,
  autoSegmentContract,
  findAutoSegmentLimitError,
  getAutoSegmentDeadlineContract,
} from '@/domain/api/segmentation';
import { AppError } from '@/domain/errors';
import { clamp } from '@/domain/tracking/geometry';
import { decodeTrackingPath, type TrackingSample } from '@/domain/tracking/trackingPath';
import { type Callable, createSignedInCallable } from '@/functions/src/callable/createCallable';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import { findRecord, requireRecord } from '@/functions/src/database/records';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { signSourceUrl } from '@/functions/src/storage/storagePaths';

import { analyzeVideo } from './analyzeVideo';
import { commitAnalysis } from './commitAnalysis';
import { CPU_COUNT } from './workload';

/** From `getAutoSegmentDeadline` on. The rest of the app's timeout is for the commit and the response. */
const REQUEST_TIMEOUT_MS = AUTO_SEGMENT_TIMEOUT_MS - 3000;
/** From the handler's start on. It is shorter, because a request without a deadline may have waited for a cold start. */
const HANDLER_TIMEOUT_MS = AUTO_SEGMENT_TIMEOUT_MS - 7000;

const rateLimit = {
  maxCount: 40,
  windowSeconds: HOUR_SECONDS,
  userMessage: "That's a lot of clips in one hour. Try again later, or add segments by hand.",
};

function createDeadlineSignal(deadline: string | null): AbortSignal {
  const remainingMs = deadline === null ? Infinity : Date.parse(deadline) - Date.now();
  return AbortSignal.timeout(clamp(remainingMs, 0, HANDLER_TIMEOUT_MS));
}

/** Returns the path that follows the user's tap. A path from an earlier automatic run adds no information. */
async function loadGuidePath(accountId: string, mediaId: string): Promise<TrackingSample[]> {
  const pathRecord = await findRecord(accountId, 'trackingPaths', mediaId);
  return (pathRecord?.source === 'tap' && decodeTrackingPath(pathRecord.encodedSamples)) || [];
}

export function createSegmentationFunctions({ objectStorage }: FunctionDependencies): Record<string, Callable> {
  const getAutoSegmentDeadline = createSignedInCallable(getAutoSegmentDeadlineContract, { rateLimit }, async () => ({
    deadline: new Date(Date.now() + REQUEST_TIMEOUT_MS).toISOString(),
  }));

  const autoSegment = createSignedInCallable(
    autoSegmentContract,
    {
      cpu: CPU_COUNT,
      memory: '8GiB',
      concurrency: 1,
      timeoutSeconds: AUTO_SEGMENT_TIMEOUT_MS / 1000,
      rateLimit,
    },
    async ({ mediaId, tap, deadline }, { id: accountId }) => {
      const deadlineSignal = createDeadlineSignal(deadline);
      const media = await requireRecord(accountId, 'media', mediaId);
      if (media.kind !== 'video') throw new AppError('invalidRequest', `media/${mediaId} is not a video`);
      const limitError = findAutoSegmentLimitError(media);
      if (limitError) throw limitError;
      if (media.uploadState !== 'uploaded' || !media.objectKey) {
        throw new AppError('mediaNotUploaded', `media/${mediaId} has uploadState ${media.uploadState}`);
      }

      try {
        const analysis = await analyzeVideo(await signSourceUrl(objectStorage, accountId, media.objectKey), {
          tap,
          guidePath: tap ? [] : await loadGuidePath(accountId, mediaId),
          maxEndMs: media.durationMs ?? undefined,
          signal: deadlineSignal,
        });
        return await commitAnalysis({ accountId, mediaId, analysis, pathSource: tap ? 'tap' : 'auto', deadlineSignal });
      } catch (error) {
        if (error instanceof AppError) throw error;
        throw new AppError('autoSegmentFailed', `The analysis of media/${mediaId} failed`, { cause: error });
      }
    },
  );
  return { getAutoSegmentDeadline, autoSegment };
}
