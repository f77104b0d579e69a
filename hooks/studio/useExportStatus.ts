import { useEffect, useState } from 'react';

import type { StudioExport } from '@/domain/records/studio';
import { type ExportStatus, getExportStatus } from '@/domain/studio/exportStatus';

const REFRESH_INTERVAL_MS = 60_000;

/** The status of `studioExport`, which also changes when its deadline or expiry passes on screen. */
export function useExportStatus(studioExport: StudioExport): ExportStatus {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return getExportStatus(studioExport, nowMs);
}
