import { z } from 'zod';

import { LocalObjectStorage } from '@/dev/objectStorage/localObjectStorage';
import { BRAND_NAME } from '@/domain/brand';
import { createSmtpSender } from '@/functions/src/auth/smtpSender';
import { createFunctions } from '@/functions/src/createFunctions';

const { OBJECT_STORAGE_DIRECTORY, OBJECT_STORAGE_URL, SMTP_URL } = z
  .object({ OBJECT_STORAGE_DIRECTORY: z.string(), OBJECT_STORAGE_URL: z.url(), SMTP_URL: z.url() })
  .parse(process.env);

export = createFunctions({
  objectStorage: new LocalObjectStorage(OBJECT_STORAGE_DIRECTORY, OBJECT_STORAGE_URL),
  sendMail: createSmtpSender(() => ({ SMTP_URL, MAIL_FROM: `${BRAND_NAME} <sign-in@rinkreel.example>` })),
  getHashKey: () => 'rinkreel-development-hash-key',
});
