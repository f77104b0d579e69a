import { randomUUID } from 'node:crypto';

import type { ResponseOf } from '@/domain/api/callables';
import type { autoSegmentContract } from '@/domain/api/segmentation';
import type { Segment, TrackingPathRecord } from '@/domain/records/log';
import { encodeTrackingPath } from '@/domain/tracking/trackingPath';
import {
  parseRecord,
  requireAccount,
  requireNoTombstone,
  requireRecord,
  runTransaction,
  withUpdatedAt,
} from '@/functions/src/database/records';
import { getAccountCollection, getRecordReference } from '@/functions/src/database/references';

import type { VideoAnalysis } from './analyzeVideo';
import { isDuplicate } from './duplicates';
import type { DetectedSegment } from './rules/detectSegments';

export interface AnalysisCommit {
  accountId: string;
  mediaId: string;
  analysis: VideoAnalysis;
  /** A path that starts from the user's tap replaces the clip's path. Any other is saved only when there is none. */
  pathSource: TrackingPathRecord['source'];
  /** Nothing is written once this signal has aborted. */
  deadlineSignal: AbortSignal;
}

function buildSegment(mediaId: string, { startMs, endMs, detectedKind, flight }: DetectedSegment): Segment {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    mediaId,
    startMs,
    endMs,
    elementId: null,
    source: 'auto',
    comment: '',
    outcome: null,
    detectedKind,
    takeoffMs: flight?.startMs ?? null,
    landingMs: flight?.endMs ?? null,
    isAirTimeEstimated: flight !== null,
  };
}

/** Writes the new segments and the path in one transaction. It changes and deletes no existing segment. */
export function commitAnalysis({
  accountId,
  mediaId,
  analysis,
  pathSource,
  deadlineSignal,
}: AnalysisCommit): Promise<ResponseOf<typeof autoSegmentContract>> {
  return runTransaction(async (transaction) => {
    await requireAccount(accountId, transaction);
    const media = await requireRecord(accountId, 'media', mediaId, transaction);
    // A deleted record outlives its tombstone, or that of its parent, until the deletion trigger has run.
    for (const id of [mediaId, media.activityId]) await requireNoTombstone(accountId, id, transaction);
    const snapshot = await transaction.get(getAccountCollection(accountId, 'segments').where('mediaId', '==', mediaId));
    const existingSegments = snapshot.docs.map((document) => parseRecord('segments', document));
    deadlineSignal.throwIfAborted();

    const newSegments = analysis.segments
      .filter((detected) => !existingSegments.some((existing) => isDuplicate(detected, existing)))
      .map((detected) => buildSegment(mediaId, detected));
    for (const segment of newSegments) {
      transaction.create(getRecordReference(accountId, 'segments', segment.id), withUpdatedAt(segment));
    }

    if (analysis.path.length > 0 && (pathSource === 'tap' || media.trackingPathRevision === null)) {
      const pathRecord: TrackingPathRecord = {
        id: mediaId,
        createdAt: new Date().toISOString(),
        source: pathSource,
        encodedSamples: encodeTrackingPath(analysis.path),
      };
      transaction.set(getRecordReference(accountId, 'trackingPaths', mediaId), withUpdatedAt(pathRecord));
      transaction.update(
        getRecordReference(accountId, 'media', mediaId),
        withUpdatedAt({ trackingPathRevision: randomUUID() }),
      );
    }
    return { segmentIds: newSegments.map(({ id }) => id), detectedCount: analysis.segments.length };
  });
}
