import { z } from 'zod';

import { BYTES_PER_MB, MAX_FILE_NAME_LENGTH } from '@/domain/limits';
import { objectKeySchema } from '@/domain/objectKeys';

import type { CallableContract } from './callables';

/** Inclusive upper bounds. A thumbnail is a JPEG and does not count toward the quota. */
export const MAX_THUMBNAIL_BYTES = 256 * 1024;
export const MAX_MUSIC_BYTES = 50 * BYTES_PER_MB;
export const MAX_DOWNLOAD_KEY_COUNT = 100;

const uploadPartSchema = z.object({
  partNumber: z.int(),
  offsetBytes: z.int(),
  bytes: z.int(),
  /** Accepts a PUT of exactly `bytes` bytes. It needs no other header. */
  url: z.string(),
});
export type UploadPart = z.infer<typeof uploadPartSchema>;

/**
 * Reserves quota and signs a URL for each part that the storage lacks. Call it again to resume or to renew the URLs.
 * For an original or a thumbnail, the Media record must exist on the server. For music, `completeUpload` creates the
 * MusicFile record, named `fileName`. Errors: `quotaExceeded`, `fileTooLarge`, `notFound` (no such record).
 */
export const createUploadContract = {
  name: 'createUpload',
  requestSchema: z.object({
    key: objectKeySchema,
    bytes: z.int().positive(),
    fileName: z.string().max(MAX_FILE_NAME_LENGTH).nullish(),
  }),
  responseSchema: z.object({
    /** When true, the object is already stored and `missingParts` is empty. */
    isComplete: z.boolean(),
    missingParts: z.array(uploadPartSchema),
  }),
} satisfies CallableContract;

/**
 * Verifies the stored size and writes the key to its record. It is idempotent.
 * Errors: `uploadIncomplete` (start again with `createUpload`), `notFound` (the record was deleted).
 */
export const completeUploadContract = {
  name: 'completeUpload',
  requestSchema: z.object({ key: objectKeySchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;

/** Signs a download URL for each of the caller's stored objects. Any other key is absent from `urlsByKey`. */
export const getDownloadUrlsContract = {
  name: 'getDownloadUrls',
  requestSchema: z.object({ keys: z.array(objectKeySchema).min(1).max(MAX_DOWNLOAD_KEY_COUNT) }),
  responseSchema: z.object({
    urlsByKey: z.record(z.string(), z.string()),
    /** A duration, so that a wrong device clock has no effect. */
    expiresInMs: z.int(),
  }),
} satisfies CallableContract;

/**
 * Cancels an upload or deletes an uploaded object, and frees its bytes. It is idempotent.
 * Deleting a record has the same effect on its objects, without this call.
 */
export const deleteObjectContract = {
  name: 'deleteObject',
  requestSchema: z.object({ key: objectKeySchema }),
  responseSchema: z.object({}),
} satisfies CallableContract;
