import { AppError } from '@/domain/errors';

import { toHttpsError } from './httpsErrors';

test('sends the code and the user text of an AppError', () => {
  expect(toHttpsError(new AppError('quotaExceeded', 'quota is exhausted')).details).toEqual({
    code: 'quotaExceeded',
    userMessage: 'Storage full, free space or send feedback.',
  });
});

test('hides the message of an unexpected error', () => {
  expect(toHttpsError(new Error('password=secret')).toJSON()).toMatchObject({
    status: 'INTERNAL',
    message: 'internal error',
    details: { code: 'internal' },
  });
});
