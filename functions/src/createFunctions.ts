import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { createAccountFunctions } from './account/accountFunctions';
import { createArchiveFunctions } from './archive/archiveFunctions';
import { createAuthFunctions } from './auth/authFunctions';
import { createCrashReportFunctions } from './crashReports/crashReportFunctions';
import { createDeletionFunctions } from './deletion/deletionFunctions';
import type { FunctionDependencies } from './dependencies';
import { createProgramFunctions } from './programs/programFunctions';
import { createSegmentationFunctions } from './segmentation/segmentationFunctions';
import { createStudioFunctions } from './studio/studioFunctions';
import { createSweepFunctions } from './sweeps/sweepFunctions';
import { createUploadFunctions } from './uploads/uploadFunctions';

/** Returns every Cloud Function by its deployed name. `secretNames` are bound to each of them. */
export function createFunctions(dependencies: FunctionDependencies, secretNames: string[] = []): object {
  initializeApp();
  setGlobalOptions({ secrets: secretNames, memory: '512MiB', maxInstances: 20 });

  return {
    ...createAuthFunctions(dependencies),
    ...createUploadFunctions(dependencies),
    ...createDeletionFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createArchiveFunctions(dependencies),
    ...createCrashReportFunctions(dependencies),
    ...createProgramFunctions(dependencies),
    ...createSegmentationFunctions(dependencies),
    ...createStudioFunctions(dependencies),
    ...createSweepFunctions(dependencies),
  };
}
