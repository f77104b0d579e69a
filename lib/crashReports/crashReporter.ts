import type { CallFunction } from '@/domain/api/callables';
import {
  crashReportSchema,
  MAX_CRASH_LABEL_LENGTH,
  reportCrashContract,
  type CrashReport,
} from '@/domain/api/crashReports';
import { getErrorCode } from '@/domain/errors';
import { extractStackFrames } from '@/domain/stackFrames';
import type { DeviceServices } from '@/lib/session/deviceServices';

const KEY_PREFIX = 'crashReport/';
export const MAX_QUEUED_REPORT_COUNT = 10;

type CrashServices = Pick<DeviceServices, 'keyValueStorage' | 'networkMonitor' | 'createId'> & {
  callFunction: CallFunction;
};
export type CrashEnvironment = Pick<CrashReport, 'platform' | 'osVersion' | 'appVersion'>;

/** Neither method rejects: a failure to report a crash must not cause another. */
export interface CrashReporter {
  /** Resolves once the report is stored. It holds the error's class and stack frames, never its message. */
  queueReport(error: unknown, isFatal: boolean): Promise<void>;
  sendQueuedReports(): Promise<void>;
}

export function createCrashReporter(services: CrashServices, environment: CrashEnvironment): CrashReporter {
  const { keyValueStorage, networkMonitor, callFunction, createId } = services;
  let isSending = false;

  async function listReportKeys(): Promise<string[]> {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function storeReport(error: unknown, isFatal: boolean): Promise<void> {
    if ((await listReportKeys()).length >= MAX_QUEUED_REPORT_COUNT) return;
    const { name, stack = '' } = error instanceof Error ? error : { name: typeof error };
    const report: CrashReport = {
      ...environment,
      errorName: name.slice(0, MAX_CRASH_LABEL_LENGTH),
      stackFrames: extractStackFrames(stack),
      isFatal,
      occurredAt: new Date().toISOString(),
    };
    await keyValueStorage.setItem(`${KEY_PREFIX}${createId()}`, JSON.stringify(report));
  }

  async function sendReports(): Promise<void> {
    for (const [key, json] of await keyValueStorage.multiGet(await listReportKeys())) {
      try {
        await callFunction(reportCrashContract, crashReportSchema.parse(JSON.parse(json ?? '')));
      } catch (error) {
        // Any other failure drops the report, so that one bad report cannot block the queue.
        if (['offline', 'timeout'].includes(getErrorCode(error))) return;
      }
      await keyValueStorage.multiRemove([key]);
    }
  }

  return {
    queueReport: (error, isFatal) => storeReport(error, isFatal).catch(console.warn),
    sendQueuedReports: async () => {
      if (isSending || !networkMonitor.getState().isOnline) return;
      isSending = true;
      await sendReports().catch(console.warn);
      isSending = false;
    },
  };
}
