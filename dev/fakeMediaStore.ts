import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { AppError } from '@/domain/errors';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { parseObjectKey } from '@/domain/objectKeys';
import type { MediaStore, UploadFile } from '@/lib/uploads/mediaStore';
import { assertUploadSize } from '@/lib/uploads/signedUrlMediaStore';

export const FAKE_OBJECT_ORIGIN = 'https://objects.invalid';

interface FakeMediaStoreOptions {
  readFile(file: UploadFile): Promise<Uint8Array>;
  /** Objects are also written here, and `getUrl` then returns file URLs. */
  directory?: string;
  /** Defaults to the free quota, less the stored objects that count toward it. */
  getAvailableBytes?(): number;
  /** Runs before an object is stored. It may throw to refuse the object. */
  onComplete?(key: string, file: UploadFile): void;
}

export function countsTowardQuota(key: string): boolean {
  const kind = parseObjectKey(key)?.kind;
  return kind === 'original' || kind === 'music';
}

/** A `MediaStore` without a server, for app tests. */
export class FakeMediaStore implements MediaStore {
  readonly objects = new Map<string, Uint8Array>();
  /** While set, every request rejects with it. */
  failure: AppError | null = null;
  /** How long an upload stays half sent: a duration in milliseconds, or a promise that the test resolves. */
  uploadDelay: number | Promise<void> = 0;

  constructor(private readonly options: FakeMediaStoreOptions) {}

  get usedBytes(): number {
    const countedObjects = [...this.objects].filter(([key]) => countsTowardQuota(key));
    return countedObjects.reduce((totalBytes, [, content]) => totalBytes + content.length, 0);
  }

  async putObject(
    key: string,
    file: UploadFile,
    onProgress: (bytes: number) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    assertUploadSize(file);
    this.throwIfFailing();
    if (this.objects.has(key)) return onProgress(file.bytes);
    const availableBytes = this.options.getAvailableBytes?.() ?? FREE_QUOTA_BYTES - this.usedBytes;
    if (countsTowardQuota(key) && file.bytes > availableBytes) {
      throw new AppError('quotaExceeded', `bytes is ${file.bytes}, but ${availableBytes} are available`);
    }

    const content = await this.options.readFile(file);
    onProgress(Math.floor(file.bytes / 2));
    if (countsTowardQuota(key)) await this.waitForUploadDelay(signal);
    if (signal?.aborted) throw new AppError('uploadIncomplete', 'The upload was cancelled');
    this.throwIfFailing();

    this.options.onComplete?.(key, file);
    this.objects.set(key, content);
    const filePath = this.getFilePath(key);
    if (filePath) {
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
    }
    onProgress(file.bytes);
  }

  async getUrl(key: string): Promise<string> {
    this.throwIfFailing();
    if (!this.objects.has(key)) throw new AppError('notFound', `No object is stored under key "${key}"`);
    const filePath = this.getFilePath(key);
    return filePath ? pathToFileURL(filePath).href : `${FAKE_OBJECT_ORIGIN}/${key}`;
  }

  async deleteObject(key: string): Promise<void> {
    this.throwIfFailing();
    this.objects.delete(key);
    const filePath = this.getFilePath(key);
    if (filePath) await rm(filePath, { force: true });
  }

  private async waitForUploadDelay(signal: AbortSignal | undefined): Promise<void> {
    if (this.uploadDelay === 0) return;
    const delay = typeof this.uploadDelay === 'number' ? sleep(this.uploadDelay) : this.uploadDelay;
    await Promise.race([delay, new Promise((resolve) => signal?.addEventListener('abort', resolve))]);
  }

  private getFilePath(key: string): string | undefined {
    return this.options.directory && path.join(this.options.directory, key);
  }

  private throwIfFailing(): void {
    if (this.failure) throw this.failure;
  }
}
