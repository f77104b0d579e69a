import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';

import {
  deleteExpiredArchives,
  deleteExpiredStudioOutput,
  finishAccountPurges,
  releaseAbandonedReservations,
} from './sweepExpired';
import { sweepOrphanedObjects } from './sweepOrphanedObjects';

const SCHEDULE_OPTIONS = { schedule: 'every 60 minutes', timeoutSeconds: 1800, maxInstances: 1 };
/** 24 runs a day check 14 million objects a month. */
const ORPHAN_CHECKS_PER_RUN = 20_000;

export function createSweepFunctions({ objectStorage }: FunctionDependencies): Record<string, ScheduleFunction> {
  return {
    sweepExpiredData: onSchedule(
      SCHEDULE_OPTIONS,
      withErrorLogging('sweepExpiredData', async () => {
        const now = new Date();
        await finishAccountPurges(objectStorage, now);
        await releaseAbandonedReservations(objectStorage, now);
        await deleteExpiredStudioOutput(objectStorage, now);
        await deleteExpiredArchives(objectStorage, now);
      }),
    ),

    sweepOrphanedObjects: onSchedule(
      SCHEDULE_OPTIONS,
      withErrorLogging('sweepOrphanedObjects', () =>
        sweepOrphanedObjects(objectStorage, { now: new Date(), maxObjectCount: ORPHAN_CHECKS_PER_RUN }),
      ),
    ),
  };
}
