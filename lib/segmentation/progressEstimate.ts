const STARTUP_MS = 4000;
const WORK_MS_PER_VIDEO_MS = 0.5;
/** The server divides a longer clip among its workers, so the wait grows little beyond this duration. */
const MAX_SERIAL_DURATION_MS = 45_000;
/** The bar is this full at the expected time. It then slows down, and never fills before the result arrives. */
const FRACTION_AT_EXPECTED_TIME = 0.85;

/** Estimates the fraction of the work that is done. The server reports nothing until it has finished. */
export function estimateProgress(elapsedMs: number, videoDurationMs: number): number {
  const expectedMs = STARTUP_MS + WORK_MS_PER_VIDEO_MS * Math.min(videoDurationMs, MAX_SERIAL_DURATION_MS);
  return 1 - (1 - FRACTION_AT_EXPECTED_TIME) ** (elapsedMs / expectedMs);
}
