import { AppError } from '@/domain/errors';
import { FfmpegError } from '@/functions/src/ffmpeg/runFfmpeg';

import type { SourceFile } from './highlightVideo';

export function createUnreadableSourceError(file: SourceFile, message: string, cause?: unknown): AppError {
  return new AppError('unreadableMedia', message, {
    cause,
    userMessage: `We couldn't read “${file.displayName}”. It may be damaged. Try again, or make the video without it.`,
  });
}

/** Awaits `operation`, which reads `file`, and converts a failure of ffmpeg to an error that names the file. */
export async function attributeFailureTo<Result>(file: SourceFile, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw error instanceof FfmpegError ? createUnreadableSourceError(file, 'ffmpeg rejected a source', error) : error;
  }
}
