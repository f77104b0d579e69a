import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down from `durationSeconds`, by the clock, so that time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil(durationSeconds - (Date.now() - startTimeMs) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
