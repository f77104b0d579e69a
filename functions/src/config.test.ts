import { parseServerConfig } from './config';

const ENVIRONMENT = {
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
  MAIL_FROM: 'Rinkreel <sign-in@example.com>',
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'rinkreel',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('accepts a complete environment', () => {
  expect(parseServerConfig({ ...ENVIRONMENT, PATH: '/bin' })).toEqual(ENVIRONMENT);
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is missing`);
});

test('names an invalid variable without quoting its value', () => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, SMTP_URL: 'https://user:password@example.com' })).toThrow(
    /^Invalid server configuration: SMTP_URL must be an smtp:\/\/ or smtps:\/\/ URL$/,
  );
});

test('refuses a short HASH_KEY', () => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, HASH_KEY: 'short' })).toThrow('HASH_KEY must have at least 32');
});
