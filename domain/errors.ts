import { z } from 'zod';

/** Maps every error code to the text that the user sees. */
const USER_MESSAGES = {
  offline: "You're offline. Try again when you have a connection.",
  unauthenticated: 'Your sign-in has expired. Please sign in again.',
  accountDeleted: 'This account has been deleted.',
  invalidRequest: "Something in that request wasn't right. Check it and try again.",
  notFound: 'That item no longer exists.',
  permissionDenied: "This change wasn't allowed.",
  rateLimited: 'Too many tries for now. Wait a little and try again.',
  timeout: 'That took too long. Try again.',
  internal: 'Something went wrong. Try again.',

  wrongCode: "That code isn't right. Check the e-mail and try again.",
  expiredCode: 'That code has expired. Send a new one.',
  tooManyCodeAttempts: 'Too many wrong tries. Send a new code.',
  mailFailed: "We couldn't send the e-mail. Check the address and try again.",

  quotaExceeded: 'Storage full, free space or send feedback.',
  fileTooLarge: 'This file is too large to upload.',
  uploadIncomplete: "The upload didn't finish. It will be sent again.",
  mediaNotUploaded: "This clip isn't backed up yet. Try again once it has uploaded.",
  unreadableMedia: "This file can't be read. It may be damaged.",
  diskFull: 'Your phone is out of space. Free some and try again.',
  fileMissing: 'The file is no longer on this phone.',

  programLimitReached: 'The free plan includes one program.',
  autoSegmentFailed: "Couldn't split automatically. Add segments by hand.",
  /** A stated limit other than quota and rate. The error carries a `userMessage` that names it. */
  limitExceeded: 'This is more than Rinkreel can handle at once.',
} as const;

export type ErrorCode = keyof typeof USER_MESSAGES;

/** The `details` of a callable's error response. */
export const errorDetailsSchema = z.object({
  code: z.enum(Object.keys(USER_MESSAGES) as ErrorCode[]),
  userMessage: z.string().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

interface AppErrorOptions extends ErrorOptions {
  /** Replaces the code's default text, for example to name a limit or a file. */
  userMessage?: string;
}

/** An expected failure. `message` is for developers and must hold no personal data. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly userMessage: string;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.userMessage = options.userMessage ?? USER_MESSAGES[code];
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

export function getMessageForCode(code: ErrorCode): string {
  return USER_MESSAGES[code];
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : USER_MESSAGES.internal;
}
