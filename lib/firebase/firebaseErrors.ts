import { FirebaseError } from 'firebase/app';

import { AppError, errorDetailsSchema, type ErrorCode } from '@/domain/errors';

/** Maps the status codes of Firestore and Functions. Any other status is `internal`. */
const ERROR_CODES_BY_STATUS: Readonly<Record<string, ErrorCode>> = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permissionDenied',
  'not-found': 'notFound',
  'invalid-argument': 'invalidRequest',
  'resource-exhausted': 'rateLimited',
};

/** Converts the failure of a Firebase `operation` to an `AppError`. */
export function convertFirebaseError(error: unknown, operation: string): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('internal', `${operation} failed`, { cause: error });

  const message = `${operation} failed with ${error.code}`;
  const details = errorDetailsSchema.safeParse('details' in error ? error.details : undefined).data;
  if (details) return new AppError(details.code, message, { cause: error, userMessage: details.userMessage });

  // The Functions SDK reports a request that got no response as "internal", with HTTP status 0 in its message.
  const isUnreachable = error.code === 'functions/internal' && error.message.endsWith('[0]');
  const code = isUnreachable ? 'offline' : ERROR_CODES_BY_STATUS[error.code.replace('functions/', '')];
  return new AppError(code ?? 'internal', message, { cause: error });
}
