/** Formats `timeMs` as minutes and seconds with `decimalCount` decimals: "1:05.40". */
export function formatTime(timeMs: number, decimalCount: 0 | 1 | 2 | 3 = 2): string {
  const unitsPerSecond = 10 ** decimalCount;
  const unitCount = Math.floor(Math.round(Math.max(0, timeMs)) / (1000 / unitsPerSecond));
  const minutes = Math.floor(unitCount / (60 * unitsPerSecond));
  const seconds = (unitCount % (60 * unitsPerSecond)) / unitsPerSecond;
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds.toFixed(decimalCount)}`;
}

/** Formats a length of time in seconds: "0.47 s". */
export function formatSeconds(durationMs: number, decimalCount = 2): string {
  return `${(durationMs / 1000).toFixed(decimalCount)} s`;
}

const MILLISECONDS_PATTERN = /^(\d+)ms$|^(\d{4,})$/;
const CLOCK_PATTERN = /^(?:(\d+):)?(\d+\.?\d*|\.\d+)(?:s|secs?|seconds?)?$/;

/**
 * Returns the milliseconds in a typed time, or null when `text` is not one. It accepts seconds ("5.4", "5,400"),
 * minutes and seconds ("1:05.4") and milliseconds ("400 ms", or an integer of four or more digits).
 */
export function parseTime(text: string): number | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(',', '.');

  const millisecondsMatch = MILLISECONDS_PATTERN.exec(compactText.replace(/\.(?=\d{3}ms$)/, ''));
  if (millisecondsMatch) return Number(millisecondsMatch[1] ?? millisecondsMatch[2]);

  const [, minutes, seconds] = CLOCK_PATTERN.exec(compactText) ?? [];
  if (seconds === undefined || (minutes !== undefined && Number(seconds) >= 60)) return null;
  return Math.round((Number(minutes ?? 0) * 60 + Number(seconds)) * 1000);
}
