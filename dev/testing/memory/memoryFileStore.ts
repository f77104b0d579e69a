import { BYTES_PER_GB } from '@/domain/limits';
import type { FileStore, RangeUpload, TransferOptions } from '@/lib/session/deviceServices';

const DOCUMENT_URI_PREFIX = 'file:///documents/';
const CACHE_URI_PREFIX = 'file:///cache/';

/** Performs the HTTP requests of a `MemoryFileStore`. */
export interface FileTransport {
  get(url: string): Promise<Uint8Array>;
  /** Resolves to the HTTP status. */
  put(url: string, body: Uint8Array, signal?: AbortSignal): Promise<number>;
}

export class MemoryFileStore implements FileStore {
  readonly contentsByUri = new Map<string, Uint8Array>();
  availableBytes = 16 * BYTES_PER_GB;
  private cacheFileCount = 0;

  constructor(private readonly transport: FileTransport) {}

  /** Creates a file as the camera or a picker does, and returns its URI. A number gives that many zero bytes. */
  addCacheFile(content: Uint8Array | number = 1_000, extension = 'mp4'): string {
    const uri = `${CACHE_URI_PREFIX}${++this.cacheFileCount}.${extension}`;
    this.contentsByUri.set(uri, typeof content === 'number' ? new Uint8Array(content) : content);
    return uri;
  }

  async getUri(path: string): Promise<string> {
    return DOCUMENT_URI_PREFIX + path;
  }

  getSizeBytes(path: string): Promise<number | null> {
    return this.getSizeBytesAtUri(DOCUMENT_URI_PREFIX + path);
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    const prefix = `${DOCUMENT_URI_PREFIX}${directoryPath}/`;
    const uris = [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
    return uris.map((uri) => uri.slice(prefix.length)).filter((name) => !name.includes('/'));
  }

  async moveIn(sourceUri: string, path: string): Promise<void> {
    this.contentsByUri.set(DOCUMENT_URI_PREFIX + path, this.getContent(sourceUri));
    this.contentsByUri.delete(sourceUri);
  }

  async readText(path: string): Promise<string | null> {
    const content = this.contentsByUri.get(DOCUMENT_URI_PREFIX + path);
    return content ? Buffer.from(content).toString() : null;
  }

  async writeText(path: string, text: string): Promise<void> {
    this.contentsByUri.set(DOCUMENT_URI_PREFIX + path, Buffer.from(text));
  }

  async delete(path: string): Promise<void> {
    const targetUri = DOCUMENT_URI_PREFIX + path;
    for (const uri of this.contentsByUri.keys()) {
      if (uri === targetUri || uri.startsWith(`${targetUri}/`)) this.contentsByUri.delete(uri);
    }
  }

  async download(url: string, path: string, options?: TransferOptions): Promise<void> {
    const content = await this.transport.get(url);
    options?.onProgress?.(content.length);
    this.contentsByUri.set(DOCUMENT_URI_PREFIX + path, content);
  }

  async uploadRange({ uri, offset, bytes, url, onProgress, signal }: RangeUpload): Promise<number> {
    const status = await this.transport.put(url, await this.readRangeAtUri(uri, offset, bytes), signal);
    onProgress?.(bytes);
    return status;
  }

  async getAvailableBytes(): Promise<number> {
    return this.availableBytes;
  }

  async getSizeBytesAtUri(uri: string): Promise<number | null> {
    return this.contentsByUri.get(uri)?.length ?? null;
  }

  async readRangeAtUri(uri: string, offset: number, bytes: number): Promise<Uint8Array> {
    return this.getContent(uri).subarray(offset, offset + bytes);
  }

  async deleteAtUri(uri: string): Promise<void> {
    this.contentsByUri.delete(uri);
  }

  private getContent(uri: string): Uint8Array {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`ENOENT: no file exists at ${uri}`);
    return content;
  }
}
