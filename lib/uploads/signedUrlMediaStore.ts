import type { CallFunction } from '@/domain/api/callables';
import {
  completeUploadContract,
  createUploadContract,
  deleteObjectContract,
  type UploadPart,
} from '@/domain/api/uploads';
import { AppError } from '@/domain/errors';
import { MEDIA_SIZE_LIMIT_BYTES } from '@/domain/limits';
import type { FileStore, RangeUpload } from '@/lib/session/deviceServices';
import { convertStorageError } from '@/lib/sync/storageErrors';

import { createDownloadUrlCache } from './downloadUrlCache';
import type { MediaStore, UploadFile } from './mediaStore';

const HTTP_FORBIDDEN = 403;

/** A part that makes no progress for this long is cancelled, because a dead connection may never report an error. */
export const STALL_TIMEOUT_MS = 60_000;

/** Throws the refusal of a file that no account may upload. */
export function assertUploadSize(file: UploadFile): void {
  if (file.bytes >= MEDIA_SIZE_LIMIT_BYTES) {
    throw new AppError('fileTooLarge', `bytes must be below ${MEDIA_SIZE_LIMIT_BYTES}, received ${file.bytes}`);
  }
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('uploadIncomplete', 'The upload was cancelled');
}

async function uploadRangeWithTimeout(fileStore: FileStore, upload: RangeUpload): Promise<number> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  upload.signal?.addEventListener('abort', abortUpload);
  try {
    return await fileStore.uploadRange({
      ...upload,
      signal: controller.signal,
      onProgress(bytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        upload.onProgress?.(bytes);
      },
    });
  } catch (error) {
    const storageError = convertStorageError(error, `Sending the part at offset ${upload.offset}`);
    throw storageError.code === 'internal'
      ? new AppError('offline', storageError.message, { cause: error })
      : storageError;
  } finally {
    clearTimeout(stallTimer);
    upload.signal?.removeEventListener('abort', abortUpload);
  }
}

/** The `MediaStore` that sends parts straight to the object storage, through URLs that the functions sign. */
export function createSignedUrlMediaStore(callFunction: CallFunction, fileStore: FileStore): MediaStore {
  /** Returns false when the URLs expired after at least one part was sent. */
  async function sendParts(
    parts: readonly UploadPart[],
    file: UploadFile,
    onProgress: (sentBytes: number) => void,
    signal: AbortSignal | undefined,
  ): Promise<boolean> {
    let storedBytes = parts.reduce((remainingBytes, part) => remainingBytes - part.bytes, file.bytes);
    onProgress(storedBytes);
    for (const [partIndex, { url, offsetBytes, bytes }] of parts.entries()) {
      assertNotAborted(signal);
      const status = await uploadRangeWithTimeout(fileStore, {
        uri: file.uri,
        url,
        offset: offsetBytes,
        bytes,
        signal,
        onProgress: (partBytes) => onProgress(storedBytes + partBytes),
      });
      if (status === HTTP_FORBIDDEN && partIndex > 0) return false;
      if (status < 200 || status >= 300) {
        throw new AppError('uploadIncomplete', `The part at offset ${offsetBytes} received HTTP status ${status}`);
      }
      storedBytes += bytes;
    }
    return true;
  }

  return {
    async putObject(key, file, onProgress, signal) {
      assertUploadSize(file);
      const request = { key, bytes: file.bytes, fileName: file.fileName };
      for (let areAllPartsSent = false; !areAllPartsSent;) {
        const { isComplete, missingParts } = await callFunction(createUploadContract, request);
        if (isComplete) return onProgress(file.bytes);
        areAllPartsSent = await sendParts(missingParts, file, onProgress, signal);
      }
      assertNotAborted(signal);
      await callFunction(completeUploadContract, { key });
    },

    getUrl: createDownloadUrlCache(callFunction),

    async deleteObject(key) {
      await callFunction(deleteObjectContract, { key });
    },
  };
}
