import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the time since `startedAtMs`, rounded down to whole seconds, or 0 when it is null. */
export function useElapsedMs(startedAtMs: number | null): number {
  const [nowMs, setNowMs] = useState(0);
  useEffect(() => {
    if (startedAtMs === null) return;
    const timer = setInterval(() => setNowMs(Date.now() - ((Date.now() - startedAtMs) % 1000)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return startedAtMs === null ? 0 : Math.max(0, nowMs - startedAtMs);
}
