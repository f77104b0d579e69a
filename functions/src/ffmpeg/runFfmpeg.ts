import { spawn } from 'node:child_process';
import { basename, dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';

const DEFAULT_TIMEOUT_MS = 120_000;
const MAX_STDERR_LENGTH = 8_000;
const URL_PATTERN = /https?:\/\/\S+/gi;

export interface FfmpegOptions {
  /** Kills the process on abort. The call then rejects with `signal.reason`. */
  signal?: AbortSignal;
  /** Kills the process after this time. The call then rejects with an error named `TimeoutError`. */
  timeoutMs?: number;
  /** Resolves relative paths, so that a filter graph can name a file without escaping its directory. */
  workingDirectory?: string;
}

/** A process ran and exited with a failure. The message holds its stderr, with URLs removed. */
export class FfmpegError extends Error {
  override readonly name = 'FfmpegError';
}

/** Returns `FFMPEG_PATH` or its sibling ffprobe when the variable is set, and otherwise a name for `PATH` lookup. */
function resolveExecutable(program: 'ffmpeg' | 'ffprobe'): string {
  const ffmpegPath = process.env.FFMPEG_PATH;
  return ffmpegPath ? join(dirname(ffmpegPath), basename(ffmpegPath).replace('ffmpeg', program)) : program;
}

async function* streamProcessOutput(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: readonly string[],
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, workingDirectory }: FfmpegOptions,
): AsyncGenerator<Buffer> {
  signal?.throwIfAborted();
  const child = spawn(resolveExecutable(program), ['-hide_banner', '-v', 'error', ...programArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  // The `timeout` option of spawn leaves its timer running when the process fails to start.
  const timeoutTimer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);

  // Node's spawn error lists the arguments, which can hold a signed URL, so only its message is kept.
  let spawnErrorMessage: string | undefined;
  child.on('error', (error) => (spawnErrorMessage = error.message));
  let stderrText = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    // Only the head is kept: dropping earlier text could cut the scheme off a URL and defeat its redaction.
    if (stderrText.length < MAX_STDERR_LENGTH) stderrText += text;
  });
  const exitCodePromise = new Promise<number | null>((resolve) => child.on('close', resolve));

  try {
    yield* child.stdout;
    const exitCode = await exitCodePromise;
    if (exitCode === 0) return;
    signal?.throwIfAborted();
    if (child.killed) throw new DOMException(`${program} exceeded timeoutMs=${timeoutMs}`, 'TimeoutError');
    if (spawnErrorMessage) throw new Error(`${program} failed to start: ${spawnErrorMessage}`);
    const redactedStderr = stderrText.replace(URL_PATTERN, '<url>').trim();
    throw new FfmpegError(`${program} exited with ${exitCode ?? child.signalCode}: ${redactedStderr}`);
  } finally {
    clearTimeout(timeoutTimer);
    child.kill('SIGKILL');
    await exitCodePromise;
  }
}

/** Yields ffmpeg's stdout in chunks, with backpressure. Leaving the loop early kills the process. */
export function streamFfmpeg(ffmpegArguments: readonly string[], options: FfmpegOptions = {}): AsyncGenerator<Buffer> {
  return streamProcessOutput('ffmpeg', ['-nostdin', '-y', ...ffmpegArguments], options);
}

/** Runs ffmpeg to completion and returns its stdout. */
export function runFfmpeg(ffmpegArguments: readonly string[], options: FfmpegOptions = {}): Promise<Buffer> {
  return buffer(streamFfmpeg(ffmpegArguments, options));
}

/** Runs ffprobe to completion and returns its stdout. */
export function runFfprobe(ffprobeArguments: readonly string[], options: FfmpegOptions = {}): Promise<Buffer> {
  return buffer(streamProcessOutput('ffprobe', ffprobeArguments, options));
}
