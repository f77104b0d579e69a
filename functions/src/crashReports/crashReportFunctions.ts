import { addDays } from 'date-fns/addDays';
import { Timestamp } from 'firebase-admin/firestore';

import { type CrashReport, reportCrashContract } from '@/domain/api/crashReports';
import { extractStackFrames } from '@/domain/stackFrames';
import { type Callable, createPublicCallable } from '@/functions/src/callable/createCallable';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import { requireAccount, runTransaction } from '@/functions/src/database/records';
import { getAccountCollection, getRootCollection } from '@/functions/src/database/references';
import type { FunctionDependencies } from '@/functions/src/dependencies';

export const CRASH_REPORT_LIMIT = { maxCount: 30, windowSeconds: HOUR_SECONDS };
const RETENTION_DAYS = 90;

function sanitizeLabel(label: string): string {
  return /^[\w.+-]+$/.test(label) ? label : 'unknown';
}

/** The app sends no personal data. Filtering again keeps that true for a faulty or outdated build. */
function sanitizeReport(report: CrashReport): CrashReport {
  return {
    ...report,
    errorName: sanitizeLabel(report.errorName),
    platform: sanitizeLabel(report.platform),
    osVersion: sanitizeLabel(report.osVersion),
    appVersion: sanitizeLabel(report.appVersion),
    stackFrames: extractStackFrames(report.stackFrames.join('\n')),
  };
}

async function storeCrashReport(report: CrashReport, accountId: string | null): Promise<void> {
  const document = { ...sanitizeReport(report), expiresAt: Timestamp.fromDate(addDays(new Date(), RETENTION_DAYS)) };
  if (accountId === null) {
    await getRootCollection('crashReports').add(document);
    return;
  }
  await runTransaction(async (transaction) => {
    await requireAccount(accountId, transaction);
    transaction.create(getAccountCollection(accountId, 'crashReports').doc(), document);
  });
}

export function createCrashReportFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  return {
    reportCrash: createPublicCallable(
      dependencies,
      reportCrashContract,
      { rateLimit: CRASH_REPORT_LIMIT, maxInstances: 3 },
      async (report, accountId) => {
        await storeCrashReport(report, accountId);
        return {};
      },
    ),
  };
}
