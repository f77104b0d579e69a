import * as logger from 'firebase-functions/logger';

import { AppError } from '@/domain/errors';
import { extractStackFrames } from '@/domain/stackFrames';

interface ErrorSummary {
  errorName: string;
  errorCode?: string;
  errorMessage?: string;
  stackFrames: string[];
}

/** Omits a library's message, which can quote an e-mail address, user text or a signed URL. ffmpeg's has no URLs. */
function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { errorName: typeof error, stackFrames: [] };
  // An error from a worker thread keeps its name but not its class.
  return {
    errorName: error.name,
    ...('code' in error && { errorCode: String(error.code) }),
    ...((error instanceof AppError || error.name === 'FfmpegError') && { errorMessage: error.message }),
    stackFrames: extractStackFrames(error.stack ?? ''),
  };
}

/** Logs a failure without personal data. `context` takes ids and numbers only. */
export function logError(operation: string, error: unknown, context: Record<string, string | number> = {}): void {
  const cause = error instanceof Error && error.cause !== undefined ? summarizeError(error.cause) : undefined;
  logger.write({ severity: 'ERROR', message: `${operation} failed`, ...context, ...summarizeError(error), cause });
}

/** Wraps a trigger, task or schedule handler, because the runtime logs the message of any error that escapes. */
export function withErrorLogging<Event>(
  operation: string,
  handleEvent: (event: Event) => Promise<void>,
): (event: Event) => Promise<void> {
  return async (event) => {
    try {
      await handleEvent(event);
    } catch (error) {
      logError(operation, error);
      throw new Error(`${operation} failed; the preceding log entry has the details`);
    }
  };
}
