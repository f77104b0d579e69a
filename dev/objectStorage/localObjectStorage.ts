import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type {
  DownloadUrlOptions,
  MultipartUpload,
  ObjectStorage,
  PartUrlOptions,
  StoredObject,
  UploadedPart,
} from '@/functions/src/storage/objectStorage';

import { signUrl } from './urlSigning';

const SUBDIRECTORIES = ['objects', 'contentTypes', 'uploads', 'temporary'] as const;
const UPLOAD_METADATA_FILE = 'metadata.json';

interface UploadMetadata {
  path: string;
  contentType: string;
}

function mapMissingFileToNull(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/**
 * Keeps objects in a directory, which several processes may share: a file appears only by an atomic rename.
 * `startObjectStorageServer` serves its signed URLs at `baseUrl`.
 */
export class LocalObjectStorage implements ObjectStorage {
  constructor(
    readonly directory: string,
    private readonly baseUrl: string,
  ) {
    for (const subdirectory of SUBDIRECTORIES) mkdirSync(join(directory, subdirectory), { recursive: true });
  }

  private getFilePath(subdirectory: (typeof SUBDIRECTORIES)[number], ...names: string[]): string {
    return join(this.directory, subdirectory, ...names.map(encodeURIComponent));
  }

  private async writeAtomically(file: string, body: Readable): Promise<void> {
    const temporaryFile = this.getFilePath('temporary', randomUUID());
    try {
      await pipeline(body, createWriteStream(temporaryFile));
      await rename(temporaryFile, file);
    } finally {
      await rm(temporaryFile, { force: true });
    }
  }

  private async readUploadMetadata(uploadId: string): Promise<UploadMetadata | null> {
    const text = await readFile(this.getFilePath('uploads', uploadId, UPLOAD_METADATA_FILE), 'utf8').catch(
      mapMissingFileToNull,
    );
    return text ? JSON.parse(text) : null;
  }

  async findObjectFile(path: string): Promise<{ file: string; contentType: string } | null> {
    const contentType = await readFile(this.getFilePath('contentTypes', path), 'utf8').catch(mapMissingFileToNull);
    return contentType === null ? null : { file: this.getFilePath('objects', path), contentType };
  }

  /** Resolves to false when the upload was completed or aborted. */
  async putPart(uploadId: string, partNumber: number, body: Readable): Promise<boolean> {
    const partFile = this.getFilePath('uploads', uploadId, String(partNumber));
    return (await this.writeAtomically(partFile, body).catch(mapMissingFileToNull)) !== null;
  }

  async putObject(path: string, body: Readable, contentType: string): Promise<void> {
    await this.writeAtomically(this.getFilePath('objects', path), body);
    await this.writeAtomically(this.getFilePath('contentTypes', path), Readable.from(contentType));
  }

  async readObject(path: string): Promise<Readable | null> {
    const handle = await open(this.getFilePath('objects', path)).catch(mapMissingFileToNull);
    return handle && handle.createReadStream();
  }

  async getObjectBytes(path: string): Promise<number | null> {
    return (await stat(this.getFilePath('objects', path)).catch(mapMissingFileToNull))?.size ?? null;
  }

  async deleteObject(path: string): Promise<void> {
    await rm(this.getFilePath('contentTypes', path), { force: true });
    await rm(this.getFilePath('objects', path), { force: true });
  }

  async *listObjects(prefix: string, startAfterPath = ''): AsyncIterable<StoredObject> {
    const paths = (await readdir(this.getFilePath('objects'))).map(decodeURIComponent).sort();
    for (const path of paths.filter((candidate) => candidate.startsWith(prefix) && candidate > startAfterPath)) {
      const stats = await stat(this.getFilePath('objects', path)).catch(mapMissingFileToNull);
      if (stats) yield { path, bytes: stats.size, modifiedAt: stats.mtime };
    }
  }

  async signDownloadUrl(path: string, { expiresInSeconds, fileName }: DownloadUrlOptions): Promise<string> {
    return signUrl(this.baseUrl, path, { method: 'GET', path, fileName }, expiresInSeconds);
  }

  async createMultipartUpload(path: string, contentType: string): Promise<MultipartUpload> {
    const uploadId = randomUUID();
    const metadata: UploadMetadata = { path, contentType };
    await mkdir(this.getFilePath('uploads', uploadId));
    await writeFile(this.getFilePath('uploads', uploadId, UPLOAD_METADATA_FILE), JSON.stringify(metadata));
    return { path, uploadId };
  }

  async signPartUrl({ path, uploadId }: MultipartUpload, options: PartUrlOptions): Promise<string> {
    const { partNumber, bytes, expiresInSeconds } = options;
    return signUrl(this.baseUrl, path, { method: 'PUT', uploadId, partNumber, bytes }, expiresInSeconds);
  }

  listParts({ uploadId }: MultipartUpload): Promise<UploadedPart[] | null> {
    return this.readParts(uploadId).catch(mapMissingFileToNull);
  }

  private async readParts(uploadId: string): Promise<UploadedPart[]> {
    const partNames = (await readdir(this.getFilePath('uploads', uploadId))).filter(
      (name) => name !== UPLOAD_METADATA_FILE,
    );
    const parts = await Promise.all(
      partNames.map(async (name) => {
        const { size } = await stat(this.getFilePath('uploads', uploadId, name));
        return { partNumber: Number(name), bytes: size, etag: name };
      }),
    );
    return parts.sort((first, second) => first.partNumber - second.partNumber);
  }

  async completeMultipartUpload(upload: MultipartUpload, parts: UploadedPart[]): Promise<void> {
    const metadata = await this.readUploadMetadata(upload.uploadId);
    if (!metadata) return;
    const partFiles = parts.map(({ partNumber }) => this.getFilePath('uploads', upload.uploadId, String(partNumber)));
    const body = Readable.from(partFiles).flatMap((partFile) => createReadStream(partFile));
    await this.putObject(upload.path, body, metadata.contentType).catch(mapMissingFileToNull);
    await this.abortMultipartUpload(upload);
  }

  async abortMultipartUpload({ uploadId }: MultipartUpload): Promise<void> {
    const discardedDirectory = this.getFilePath('temporary', randomUUID());
    await rename(this.getFilePath('uploads', uploadId), discardedDirectory).catch(mapMissingFileToNull);
    await rm(discardedDirectory, { recursive: true, force: true });
  }

  async *listMultipartUploads(prefix: string): AsyncIterable<MultipartUpload> {
    for (const uploadId of await readdir(this.getFilePath('uploads'))) {
      const metadata = await this.readUploadMetadata(uploadId);
      if (metadata?.path.startsWith(prefix)) yield { path: metadata.path, uploadId };
    }
  }
}
