import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import { AppError, type ErrorCode, type ErrorDetails } from '@/domain/errors';

/** The app reads `details.code`. The status only classifies the response for monitoring. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  accountDeleted: 'permission-denied',
  permissionDenied: 'permission-denied',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  timeout: 'deadline-exceeded',
  mailFailed: 'unavailable',
  internal: 'internal',
};

/** An unexpected error becomes `internal`, without its message. */
export function toHttpsError(error: unknown): HttpsError {
  const { code, message, userMessage } = error instanceof AppError ? error : new AppError('internal', 'internal error');
  const details: ErrorDetails = { code, userMessage };
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, details);
}
