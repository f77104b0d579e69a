import type { Readable } from 'node:stream';

export interface StoredObject {
  path: string;
  bytes: number;
  modifiedAt: Date;
}

export interface MultipartUpload {
  path: string;
  uploadId: string;
}

export interface UploadedPart {
  /** One-based, as in S3. */
  partNumber: number;
  bytes: number;
  etag: string;
}

export interface DownloadUrlOptions {
  expiresInSeconds: number;
  /** When set, the response is an attachment with this ASCII file name. */
  fileName?: string;
}

export interface PartUrlOptions {
  partNumber: number;
  /** The exact Content-Length that the URL accepts. */
  bytes: number;
  expiresInSeconds: number;
}

/** The subset of S3 that the server uses. Build every `path` with `toStoragePath`. */
export interface ObjectStorage {
  /** Streams `body` in constant memory. The object becomes visible only after the stream has ended without error. */
  putObject(path: string, body: Readable, contentType: string): Promise<void>;
  /** Resolves to null when the object does not exist. */
  readObject(path: string): Promise<Readable | null>;
  /** Resolves to null when the object does not exist. */
  getObjectBytes(path: string): Promise<number | null>;
  /** Succeeds when the object does not exist. */
  deleteObject(path: string): Promise<void>;
  /** Yields the objects below `prefix` in ascending path order, beginning after `startAfterPath`. */
  listObjects(prefix: string, startAfterPath?: string): AsyncIterable<StoredObject>;
  /** The URL supports Range requests. */
  signDownloadUrl(path: string, options: DownloadUrlOptions): Promise<string>;

  createMultipartUpload(path: string, contentType: string): Promise<MultipartUpload>;
  /** The URL accepts PUT until it expires or the upload is completed or aborted. */
  signPartUrl(upload: MultipartUpload, options: PartUrlOptions): Promise<string>;
  /** Resolves to the parts in ascending order, or to null when the upload was completed or aborted. */
  listParts(upload: MultipartUpload): Promise<UploadedPart[] | null>;
  /** Does nothing when the upload was already completed or aborted, so verify the result with `getObjectBytes`. */
  completeMultipartUpload(upload: MultipartUpload, parts: UploadedPart[]): Promise<void>;
  /** Succeeds when the upload does not exist. */
  abortMultipartUpload(upload: MultipartUpload): Promise<void>;
  listMultipartUploads(prefix: string): AsyncIterable<MultipartUpload>;
}
