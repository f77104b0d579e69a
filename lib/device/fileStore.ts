import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/session/deviceServices';

const TRANSFER_DIRECTORY_NAME = 'transfers';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function getFileSizeBytes(file: File): number | null {
  return file.exists ? file.size : null;
}

/** `delete` throws on both platforms when nothing exists at the path. */
function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveToDocuments(source: File, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

/** Reads through a handle, because `File.slice` loads the whole file. */
function readRange(uri: string, offset: number, bytes: number): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Calls `operation` with the location of a new cache file, and deletes whatever remains there afterwards. */
async function withTemporaryFile<Result>(operation: (file: File) => Promise<Result>): Promise<Result> {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const fileName = randomUUID();
  try {
    return await operation(new File(directory, fileName));
  } finally {
    // `move` changes the URI of its `File`, so the temporary location needs a `File` of its own.
    deleteIfPresent(new File(directory, fileName));
  }
}

/** Also deletes the temporary files of transfers that were in progress when the app last terminated. */
export function createDeviceFileStore(): FileStore {
  deleteIfPresent(new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME));

  return {
    getUri: async (path) => getDocumentFile(path).uri,

    getSizeBytes: async (path) => getFileSizeBytes(getDocumentFile(path)),

    async listFileNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },

    moveIn: async (sourceUri, path) => moveToDocuments(new File(sourceUri), path),

    async readText(path) {
      const file = getDocumentFile(path);
      return file.exists ? file.text() : null;
    },

    // `File.write` is not atomic, so an interrupted write must not be at `path`.
    writeText: (path, text) =>
      withTemporaryFile((file) => {
        file.write(text);
        return moveToDocuments(file, path);
      }),

    async delete(path) {
      deleteIfPresent(getDocumentFile(path));
      deleteIfPresent(new Directory(Paths.document, path));
    },

    // Android streams a download into its destination, so an interrupted download must not be at `path`.
    download: (url, path, { onProgress, signal } = {}) =>
      withTemporaryFile(async (file) => {
        await File.downloadFileAsync(url, file, { signal, onProgress: (event) => onProgress?.(event.bytesWritten) });
        await moveToDocuments(file, path);
      }),

    // An upload task sends a whole file, so the range is copied to a file first.
    uploadRange: ({ uri, offset, bytes, url, onProgress, signal }) =>
      withTemporaryFile(async (partFile) => {
        partFile.write(readRange(uri, offset, bytes));
        const response = await partFile.upload(url, {
          httpMethod: 'PUT',
          // The default iOS session is a background session, which waits for a connection instead of failing.
          sessionType: 'foreground',
          signal,
          onProgress: (event) => onProgress?.(event.bytesSent),
        });
        return response.status;
      }),

    getAvailableBytes: async () => Paths.availableDiskSpace,

    getSizeBytesAtUri: async (uri) => getFileSizeBytes(new File(uri)),

    readRangeAtUri: async (uri, offset, bytes) => readRange(uri, offset, bytes),

    deleteAtUri: async (uri) => deleteIfPresent(new File(uri)),
  };
}
