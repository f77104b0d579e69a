import { AUTO_SEGMENT_TIMEOUT_MS, autoSegmentContract, findAutoSegmentLimitError } from '@/domain/api/segmentation';
import { AppError } from '@/domain/errors';
import { decodeTrackingPath, type TrackingSample } from '@/domain/tracking/trackingPath';
import { type Callable, createSignedInCallable } from '@/functions/src/callable/createCallable';
import { findRecord, requireRecord } from '@/functions/src/database/records';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { signSourceUrl } from '@/functions/src/storage/storagePaths';

import { analyzeVideo, MAX_WORKER_COUNT } from './analyzeVideo';
import { commitAnalysis } from './commitAnalysis';

/** The app's timeout also covers a cold start and the network, so the handler's deadline is earlier by this much. */
const DEADLINE_MARGIN_MS = 7000;

/** Returns the path that follows the user's tap. A path from an earlier automatic run adds no information. */
async function loadGuidePath(accountId: string, mediaId: string): Promise<TrackingSample[]> {
  const pathRecord = await findRecord(accountId, 'trackingPaths', mediaId);
  return (pathRecord?.source === 'tap' && decodeTrackingPath(pathRecord.encodedSamples)) || [];
}

export function createSegmentationFunctions({ objectStorage }: FunctionDependencies): { autoSegment: Callable } {
  const autoSegment = createSignedInCallable(
    autoSegmentContract,
    {
      cpu: MAX_WORKER_COUNT,
      memory: '8GiB',
      concurrency: 1,
      timeoutSeconds: AUTO_SEGMENT_TIMEOUT_MS / 1000,
      rateLimit: {
        maxCount: 40,
        windowSeconds: 3600,
        userMessage: "That's a lot of clips in one hour. Try again later, or add segments by hand.",
      },
    },
    async ({ mediaId, tap }, { id: accountId }) => {
      const deadlineSignal = AbortSignal.timeout(AUTO_SEGMENT_TIMEOUT_MS - DEADLINE_MARGIN_MS);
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
  return { autoSegment };
}
