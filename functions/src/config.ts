import { z } from 'zod';

const MIN_HASH_KEY_LENGTH = 32;

const textSchema = z.string({ error: 'is missing' }).min(1, { error: 'is empty', abort: true });

const secretsSchema = z.object({
  HASH_KEY: textSchema.min(MIN_HASH_KEY_LENGTH, `must have at least ${MIN_HASH_KEY_LENGTH} characters`),
  SMTP_URL: textSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
});

const serverConfigSchema = secretsSchema.extend({
  MAIL_FROM: textSchema.includes('@', 'must contain an e-mail address'),
  S3_ENDPOINT: textSchema.pipe(z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })),
  S3_REGION: textSchema,
  S3_BUCKET: textSchema,
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** The variables that are bound from Secret Manager. The others come from `functions/.env`. */
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Throws an error that names every missing or invalid variable, and never its value. */
export function parseServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = serverConfigSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid server configuration: ${problems.join('; ')}`);
}
