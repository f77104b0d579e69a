import type { Readable } from 'node:stream';

import type * as S3Module from '@aws-sdk/client-s3';

import { UPLOAD_PART_BYTES } from '@/domain/limits';
import type { ServerConfig } from '@/functions/src/config';

import type {
  DownloadUrlOptions,
  MultipartUpload,
  ObjectStorage,
  PartUrlOptions,
  StoredObject,
  UploadedPart,
} from './objectStorage';

export type S3Config = Pick<ServerConfig, Extract<keyof ServerConfig, `S3_${string}`>>;

interface Connection {
  sdk: typeof S3Module;
  s3: S3Module.S3;
  Bucket: string;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
/** Each part in flight is held in memory twice, as chunks and joined. */
const CONCURRENT_PART_COUNT = 2;
const NOT_FOUND_ERROR_NAMES = ['NotFound', 'NoSuchKey', 'NoSuchUpload'];

async function openConnection(config: S3Config): Promise<Connection> {
  const sdk = await import('@aws-sdk/client-s3');
  const s3 = new sdk.S3({
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // The default signs the checksum of an empty body into each part URL.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_IDLE_TIMEOUT_MS },
  });
  return { sdk, s3, Bucket: config.S3_BUCKET };
}

function mapNotFoundToNull(error: Error): null {
  if (NOT_FOUND_ERROR_NAMES.includes(error.name)) return null;
  throw error;
}

/** Works with any S3-compatible server. The SDK loads at first use, so that sign-in does not wait for it. */
export class S3ObjectStorage implements ObjectStorage {
  private connection: Promise<Connection> | undefined;

  constructor(private readonly getConfig: () => S3Config) {}

  private connect(): Promise<Connection> {
    this.connection ??= openConnection(this.getConfig());
    return this.connection;
  }

  async putObject(path: string, body: Readable, contentType: string): Promise<void> {
    const [{ s3, Bucket }, { Upload }] = await Promise.all([this.connect(), import('@aws-sdk/lib-storage')]);
    await new Upload({
      client: s3,
      params: { Bucket, Key: path, Body: body, ContentType: contentType },
      partSize: UPLOAD_PART_BYTES,
      queueSize: CONCURRENT_PART_COUNT,
    }).done();
  }

  async readObject(path: string): Promise<Readable | null> {
    const { s3, Bucket } = await this.connect();
    const response = await s3.getObject({ Bucket, Key: path }).catch(mapNotFoundToNull);
    return response && (response.Body as Readable);
  }

  async getObjectBytes(path: string): Promise<number | null> {
    const { s3, Bucket } = await this.connect();
    const response = await s3.headObject({ Bucket, Key: path }).catch(mapNotFoundToNull);
    return response?.ContentLength ?? null;
  }

  async deleteObject(path: string): Promise<void> {
    const { s3, Bucket } = await this.connect();
    await s3.deleteObject({ Bucket, Key: path }).catch(mapNotFoundToNull);
  }

  async *listObjects(prefix: string, startAfterPath?: string): AsyncIterable<StoredObject> {
    const { sdk, s3, Bucket } = await this.connect();
    const pages = sdk.paginateListObjectsV2({ client: s3 }, { Bucket, Prefix: prefix, StartAfter: startAfterPath });
    for await (const { Contents = [] } of pages) {
      for (const { Key, Size = 0, LastModified } of Contents) {
        if (Key && LastModified) yield { path: Key, bytes: Size, modifiedAt: LastModified };
      }
    }
  }

  async signDownloadUrl(path: string, { expiresInSeconds, fileName }: DownloadUrlOptions): Promise<string> {
    const [{ sdk, s3, Bucket }, { getSignedUrl }] = await Promise.all([
      this.connect(),
      import('@aws-sdk/s3-request-presigner'),
    ]);
    const ResponseContentDisposition = fileName && `attachment; filename="${fileName}"`;
    const command = new sdk.GetObjectCommand({ Bucket, Key: path, ResponseContentDisposition });
    return getSignedUrl(s3, command, { expiresIn: expiresInSeconds });
  }

  async createMultipartUpload(path: string, contentType: string): Promise<MultipartUpload> {
    const { s3, Bucket } = await this.connect();
    const { UploadId } = await s3.createMultipartUpload({ Bucket, Key: path, ContentType: contentType });
    if (!UploadId) throw new Error('CreateMultipartUpload returned no UploadId');
    return { path, uploadId: UploadId };
  }

  async signPartUrl({ path, uploadId }: MultipartUpload, options: PartUrlOptions): Promise<string> {
    const [{ sdk, s3, Bucket }, { getSignedUrl }] = await Promise.all([
      this.connect(),
      import('@aws-sdk/s3-request-presigner'),
    ]);
    const command = new sdk.UploadPartCommand({
      Bucket,
      Key: path,
      UploadId: uploadId,
      PartNumber: options.partNumber,
      ContentLength: options.bytes,
    });
    return getSignedUrl(s3, command, {
      expiresIn: options.expiresInSeconds,
      signableHeaders: new Set(['content-length']),
    });
  }

  /** One response holds 1,000 parts, and the largest upload from the app has 63. */
  async listParts({ path, uploadId }: MultipartUpload): Promise<UploadedPart[] | null> {
    const { s3, Bucket } = await this.connect();
    const response = await s3.listParts({ Bucket, Key: path, UploadId: uploadId }).catch(mapNotFoundToNull);
    if (!response) return null;

    // SeaweedFS lists a part once for each time it was sent, and lists no parts for an upload that no longer exists.
    const partsByNumber = new Map<number, UploadedPart>();
    for (const { PartNumber = 0, Size = 0, ETag = '' } of response.Parts ?? []) {
      partsByNumber.set(PartNumber, { partNumber: PartNumber, bytes: Size, etag: ETag });
    }
    if (partsByNumber.size > 0) return [...partsByNumber.values()];
    for await (const openUpload of this.listMultipartUploads(path)) {
      if (openUpload.uploadId === uploadId) return [];
    }
    return null;
  }

  async completeMultipartUpload({ path, uploadId }: MultipartUpload, parts: UploadedPart[]): Promise<void> {
    const { s3, Bucket } = await this.connect();
    const Parts = parts.map(({ partNumber, etag }) => ({ PartNumber: partNumber, ETag: etag }));
    await s3
      .completeMultipartUpload({ Bucket, Key: path, UploadId: uploadId, MultipartUpload: { Parts } })
      .catch(mapNotFoundToNull);
  }

  async abortMultipartUpload({ path, uploadId }: MultipartUpload): Promise<void> {
    const { s3, Bucket } = await this.connect();
    await s3.abortMultipartUpload({ Bucket, Key: path, UploadId: uploadId }).catch(mapNotFoundToNull);
  }

  async *listMultipartUploads(prefix: string): AsyncIterable<MultipartUpload> {
    const { s3, Bucket } = await this.connect();
    // MinIO matches Prefix only against a whole path, so a directory is filtered here.
    const Prefix = prefix.endsWith('/') ? undefined : prefix;
    let page: S3Module.ListMultipartUploadsOutput | undefined;
    do {
      const markers = { KeyMarker: page?.NextKeyMarker, UploadIdMarker: page?.NextUploadIdMarker };
      page = await s3.listMultipartUploads({ Bucket, Prefix, ...markers });
      for (const { Key, UploadId } of page.Uploads ?? []) {
        if (Key?.startsWith(prefix) && UploadId) yield { path: Key, uploadId: UploadId };
      }
    } while (page.IsTruncated);
  }
}
