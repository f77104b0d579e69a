import { resolve } from 'node:path';

/** Self-contained containers only. Playlist formats (concat, HLS, DASH) could open another file or address. */
const ALLOWED_FORMATS = ['mov', 'matroska', 'mp3', 'aac', 'wav', 'ogg', 'flac', 'aiff', 'caf'].join(',');
const NETWORK_TIMEOUT_MICROSECONDS = 20_000_000;

export interface InputRange {
  startMs?: number;
  durationMs?: number;
}

/** Formats `timeMs` in seconds, the unit of ffmpeg's options and filters, and never in exponent notation. */
export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(6);
}

/**
 * Returns the arguments, through `-i`, that open the untrusted media at `source`: a local path or a signed HTTP(S) URL.
 * With a range, ffmpeg seeks and reads only that part, and timestamps start at zero.
 */
export function buildInputArguments(source: string, { startMs, durationMs }: InputRange = {}): string[] {
  const isUrl = /^https?:\/\//.test(source);
  const protocolArguments = isUrl
    ? ['-protocol_whitelist', 'http,https,tcp,tls', '-rw_timeout', `${NETWORK_TIMEOUT_MICROSECONDS}`, '-reconnect', '1']
    : ['-protocol_whitelist', 'file'];
  return [
    ...protocolArguments,
    ...(source.startsWith('https://') ? ['-tls_verify', '1'] : []),
    ...['-format_whitelist', ALLOWED_FORMATS],
    ...(startMs ? ['-ss', formatSeconds(startMs)] : []),
    ...(durationMs === undefined ? [] : ['-t', formatSeconds(durationMs)]),
    ...['-i', isUrl ? source : `file:${resolve(source)}`],
  ];
}
