import { BYTES_PER_GB, BYTES_PER_MB } from './limits';

/** Formats a size in MB or GB with at most one decimal. A size above zero never reads as zero. */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount === 0 ? 0 : Math.max(0.1, Math.round((byteCount / BYTES_PER_MB) * 10) / 10);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${Math.round((byteCount / BYTES_PER_GB) * 10) / 10} GB`;
}

/** Returns, for example, "1 clip" or "3 clips". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
