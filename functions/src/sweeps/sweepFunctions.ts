import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';

import { sweepExpiredData } from './sweepExpiredData';
import { sweepOrphanedObjects } from './sweepOrphanedObjects';

const SCHEDULE_OPTIONS = { schedule: 'every 60 minutes', timeoutSeconds: 1800, maxInstances: 1 };
/** 24 runs a day check 14 million objects a month. */
const ORPHAN_CHECKS_PER_RUN = 20_000;

export function createSweepFunctions({ objectStorage }: FunctionDependencies): Record<string, ScheduleFunction> {
  return {
    sweepExpiredData: onSchedule(
      SCHEDULE_OPTIONS,
      withErrorLogging('sweepExpiredData', () => sweepExpiredData(objectStorage, new Date())),
    ),

    sweepOrphanedObjects: onSchedule(
      SCHEDULE_OPTIONS,
      withErrorLogging('sweepOrphanedObjects', () =>
        sweepOrphanedObjects(objectStorage, { now: new Date(), maxObjectCount: ORPHAN_CHECKS_PER_RUN }),
      ),
    ),
  };
}
