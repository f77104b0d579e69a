import { AppError } from '@/domain/errors';

const USER_MESSAGES = {
  empty: 'This file is empty.',
  unsupported: "This isn't a video or photo that Rinkreel can open. Use MP4, MOV, JPEG, PNG or HEIC.",
  incomplete: 'This video is cut off, as if it was only partly copied. Download or copy it again.',
  damaged: "This file is damaged and can't be opened.",
  noVideoTrack: 'This file has sound but no picture.',
} as const;

export function createUnreadableFileError(reason: keyof typeof USER_MESSAGES, cause?: unknown): AppError {
  return new AppError('unreadableMedia', `Unreadable media file: ${reason}`, {
    userMessage: USER_MESSAGES[reason],
    cause,
  });
}
