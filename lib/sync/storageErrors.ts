import { AppError } from '@/domain/errors';

/** The wording of a full disk in POSIX, SQLite, Foundation and browser errors. None of them exposes a common code. */
const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space|out of space|enough space|QuotaExceeded/i;

/** Converts the failure of a storage or file `operation` to an `AppError`. */
export function convertStorageError(error: unknown, operation: string): AppError {
  if (error instanceof AppError) return error;
  const code = DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'internal';
  return new AppError(code, `${operation} failed`, { cause: error });
}
