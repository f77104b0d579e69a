import * as logger from 'firebase-functions/logger';

import { AppError } from '@/domain/errors';

import { FfmpegError } from './ffmpeg/runFfmpeg';
import { logError, withErrorLogging } from './logging';

jest.mock('firebase-functions/logger');

const PERSONAL_TEXT = 'anna@example.com https://storage.example.com/clip?signature=secret';
const PERSONAL_PATTERN = /anna|signature/;

function readLogText(): string {
  return JSON.stringify(jest.mocked(logger.write).mock.calls);
}

beforeEach(() => jest.clearAllMocks());

test('logs the operation, the code and the stack of an error', () => {
  logError('sendMail', Object.assign(new Error(PERSONAL_TEXT), { code: 'EENVELOPE' }));

  expect(logger.write).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'sendMail failed',
      errorCode: 'EENVELOPE',
      stackFrames: expect.arrayContaining([expect.stringContaining('logging.test.ts')]),
    }),
  );
});

test.each([
  ['this thread', new FfmpegError('No such filter')],
  ['a worker thread', Object.assign(new Error('No such filter'), { name: 'FfmpegError' })],
])('logs why ffmpeg failed in %s', (_thread, cause) => {
  logError('operation', new AppError('unreadableMedia', 'refused', { cause }));

  expect(readLogText()).toContain('No such filter');
});

test.each([
  ['a library error', new Error(PERSONAL_TEXT)],
  ['the cause of an AppError', new AppError('mailFailed', 'refused', { cause: new Error(PERSONAL_TEXT) })],
  ['the userMessage of an AppError', new AppError('unreadableMedia', 'refused', { userMessage: PERSONAL_TEXT })],
  ['a thrown string', PERSONAL_TEXT],
])('omits the text of %s', (_description, error) => {
  logError('operation', error);

  expect(readLogText()).toContain('operation failed');
  expect(readLogText()).not.toMatch(PERSONAL_PATTERN);
});

test('makes a wrapped handler fail without the original message', async () => {
  const handleEvent = withErrorLogging('trigger', () => Promise.reject(new Error(PERSONAL_TEXT)));

  await expect(handleEvent({})).rejects.toThrow(/^trigger failed; the preceding log entry has the details$/);
});
