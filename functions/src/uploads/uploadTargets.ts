import path from 'node:path';

import type { Transaction } from 'firebase-admin/firestore';

import { MAX_MUSIC_BYTES, MAX_THUMBNAIL_BYTES } from '@/domain/api/uploads';
import { AppError } from '@/domain/errors';
import { MEDIA_SIZE_LIMIT_BYTES } from '@/domain/limits';
import type { ObjectKind } from '@/domain/objectKeys';
import type { MusicFile } from '@/domain/records/studio';
import { DAY_SECONDS, type RateLimit } from '@/functions/src/callable/rateLimits';
import { deleteRecord, requireNoTombstone, requireRecord, withUpdatedAt } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';
import { requireObjectKey } from '@/functions/src/storage/objectOwners';

export interface UploadRequest {
  accountId: string;
  key: string;
  bytes: number;
  fileName: string | null;
}

/** What differs between the kinds of object that the app uploads. */
interface UploadPolicy {
  maxBytes: number;
  countsTowardQuota: boolean;
  /** Limits new uploads of a kind that the quota does not bound. */
  rateLimit?: RateLimit;
  /** Rejects with `notFound` unless the record can take the object. Resolves to the object's content type. */
  checkRecord(
    upload: Pick<UploadRequest, 'accountId' | 'fileName'>,
    recordId: string,
    transaction?: Transaction,
  ): Promise<string>;
  attachObject(upload: UploadRequest, recordId: string, transaction: Transaction): void;
  detachObject(accountId: string, recordId: string, transaction: Transaction): void;
}

const MUSIC_CONTENT_TYPES: Record<string, string> = {
  '.aac': 'audio/aac',
  '.aif': 'audio/aiff',
  '.aiff': 'audio/aiff',
  '.flac': 'audio/flac',
  '.m4a': 'audio/mp4',
  '.mp3': 'audio/mpeg',
  '.ogg': 'audio/ogg',
  '.opus': 'audio/ogg',
  '.wav': 'audio/wav',
};

function updateMedia(accountId: string, mediaId: string, fields: object, transaction: Transaction): void {
  transaction.update(getRecordReference(accountId, 'media', mediaId), withUpdatedAt(fields));
}

const UPLOAD_POLICIES: Partial<Record<ObjectKind, UploadPolicy>> = {
  original: {
    maxBytes: MEDIA_SIZE_LIMIT_BYTES - 1,
    countsTowardQuota: true,
    async checkRecord({ accountId }, mediaId, transaction) {
      return (await requireRecord(accountId, 'media', mediaId, transaction)).contentType;
    },
    attachObject({ accountId, key, bytes }, mediaId, transaction) {
      updateMedia(accountId, mediaId, { uploadState: 'uploaded', objectKey: key, bytes }, transaction);
    },
    detachObject(accountId, mediaId, transaction) {
      updateMedia(accountId, mediaId, { uploadState: 'pending', objectKey: null }, transaction);
    },
  },

  thumbnail: {
    maxBytes: MAX_THUMBNAIL_BYTES,
    countsTowardQuota: false,
    rateLimit: { maxCount: 1000, windowSeconds: DAY_SECONDS },
    async checkRecord({ accountId }, mediaId, transaction) {
      await requireRecord(accountId, 'media', mediaId, transaction);
      return 'image/jpeg';
    },
    attachObject({ accountId, key }, mediaId, transaction) {
      updateMedia(accountId, mediaId, { thumbKey: key }, transaction);
    },
    detachObject(accountId, mediaId, transaction) {
      updateMedia(accountId, mediaId, { thumbKey: null }, transaction);
    },
  },

  music: {
    maxBytes: MAX_MUSIC_BYTES,
    countsTowardQuota: true,
    async checkRecord({ accountId, fileName }, id, transaction) {
      await requireNoTombstone(accountId, id, transaction);
      return MUSIC_CONTENT_TYPES[path.extname(fileName ?? '').toLowerCase()] ?? 'application/octet-stream';
    },
    attachObject({ accountId, key, bytes, fileName }, id, transaction) {
      const createdAt = new Date().toISOString();
      const musicFile: MusicFile = { id, createdAt, name: fileName ?? 'Music', bytes, objectKey: key };
      transaction.set(getRecordReference(accountId, 'musicFiles', id), withUpdatedAt(musicFile));
    },
    detachObject(accountId, id, transaction) {
      deleteRecord(accountId, 'musicFiles', id, transaction);
    },
  },
};

export function isUploadedByApp(kind: ObjectKind): boolean {
  return kind in UPLOAD_POLICIES;
}

/** Rejects the keys of objects that only the server writes. */
export function requireUploadTarget(key: string): { policy: UploadPolicy; recordId: string } {
  const { kind, recordId } = requireObjectKey(key);
  const policy = UPLOAD_POLICIES[kind];
  if (!policy) throw new AppError('permissionDenied', `only the server writes objects of kind ${kind}`);
  return { policy, recordId };
}
