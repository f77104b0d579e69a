import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { BYTES_PER_GB } from '@/domain/limits';
import type { FileStore } from '@/lib/session/deviceServices';

import { isSwitchOn } from './previewSwitches';
import { sendRequest } from './transfers';

const AVAILABLE_BYTES = 32 * BYTES_PER_GB;

/** Reads a `blob:` or `data:` URL, which stands in for the URI of a cache file. */
async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps each file as a Blob in IndexedDB, under its path. */
export function createPreviewFileStore(): FileStore {
  const store = createStore('rinkreel-files', 'files');
  const urisByPath = new Map<string, string>();
  const readFile = (path: string): Promise<Blob | undefined> => get<Blob>(path, store);

  async function writeFile(path: string, content: Blob): Promise<void> {
    if (isSwitchOn('isDiskFull')) throw new Error(`ENOSPC: No space left on device, path "${path}"`);
    await set(path, content, store);
    urisByPath.delete(path);
  }

  async function listPathsBelow(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    async getUri(path) {
      const content = await readFile(path);
      // As on a phone, a missing file has a URI that cannot be opened.
      if (!content) return `blob:missing/${path}`;
      const uri = urisByPath.get(path) ?? URL.createObjectURL(content);
      urisByPath.set(path, uri);
      return uri;
    },

    getSizeBytes: async (path) => (await readFile(path))?.size ?? null,

    async listFileNames(directoryPath) {
      const relativePaths = (await listPathsBelow(directoryPath)).map((path) => path.slice(directoryPath.length + 1));
      return relativePaths.filter((relativePath) => !relativePath.includes('/'));
    },

    async moveIn(sourceUri, path) {
      await writeFile(path, await readBlob(sourceUri));
      URL.revokeObjectURL(sourceUri);
    },

    readText: async (path) => (await readFile(path))?.text() ?? null,

    writeText: (path, text) => writeFile(path, new Blob([text])),

    async delete(path) {
      await delMany([path, ...(await listPathsBelow(path))], store);
    },

    async download(url, path, options = {}) {
      const { status, body } = await sendRequest(url, null, options);
      if (status < 200 || status >= 300) throw new Error(`The download to "${path}" failed with status ${status}`);
      await writeFile(path, body);
    },

    async uploadRange({ uri, offset, bytes, url, ...options }) {
      const part = (await readBlob(uri)).slice(offset, offset + bytes);
      return (await sendRequest(url, part, options)).status;
    },

    getAvailableBytes: async () => (isSwitchOn('isDiskFull') ? 0 : AVAILABLE_BYTES),

    getSizeBytesAtUri: (uri) =>
      readBlob(uri).then(
        (content) => content.size,
        () => null,
      ),

    readRangeAtUri: async (uri, offset, bytes) =>
      new Uint8Array(await (await readBlob(uri)).slice(offset, offset + bytes).arrayBuffer()),

    deleteAtUri: async (uri) => URL.revokeObjectURL(uri),
  };
}
