import { onInit } from 'firebase-functions/core';

import { createSmtpSender } from './auth/smtpSender';
import { parseServerConfig, SECRET_NAMES, type ServerConfig } from './config';
import { createFunctions } from './createFunctions';
import { S3ObjectStorage } from './storage/s3ObjectStorage';

// The deploy step loads this module without secrets, so the configuration is read when an instance starts.
let config: ServerConfig;
onInit(() => {
  config = parseServerConfig(process.env);
});

export = createFunctions(
  {
    objectStorage: new S3ObjectStorage(() => config),
    sendMail: createSmtpSender(() => config),
    getHashKey: () => config.HASH_KEY,
  },
  SECRET_NAMES,
);
