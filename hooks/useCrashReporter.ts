import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { APP_VERSION } from '@/lib/appVersion';
import { createCrashReporter, type CrashReporter } from '@/lib/crashReports/crashReporter';
import type { AppServices } from '@/lib/services';

/** Reports uncaught errors, and sends the queued reports at launch and whenever the connection returns. */
export function useCrashReporter(services: AppServices): CrashReporter {
  const reporter = useMemo(
    () =>
      createCrashReporter(services, {
        platform: Platform.OS,
        osVersion: String(Platform.Version),
        appVersion: APP_VERSION,
      }),
    [services],
  );

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // The default handler ends the process on a fatal error, so the report is stored first.
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      void reporter.queueReport(error, isFatal).then(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [reporter]);

  useEffect(() => {
    void reporter.sendQueuedReports();
    return services.networkMonitor.subscribe(() => void reporter.sendQueuedReports());
  }, [reporter, services]);

  return reporter;
}
