/** The subset of AsyncStorage that the app uses. Only a write of one key is assumed to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TransferOptions {
  onProgress?: (transferredBytes: number) => void;
  signal?: AbortSignal;
}

export interface RangeUpload extends TransferOptions {
  uri: string;
  offset: number;
  bytes: number;
  url: string;
}

/**
 * Files in the app's document directory. A `path` is relative to that directory, because its absolute location changes
 * across iOS updates. Writes create missing directories and replace an existing file.
 */
export interface FileStore {
  /** Returns a URI that players and share sheets can open. It must not be persisted. */
  getUri(path: string): Promise<string>;
  /** Returns null when no file exists at `path`. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns the names of the files directly in `directoryPath`, or none when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Moves a camera or picker file to `path`. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  /** Returns null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
  /** Rejects on a non-2xx status. A file appears at `path` only once it is complete. */
  download(url: string, path: string, options?: TransferOptions): Promise<void>;
  /** Sends `bytes` bytes from `offset` as the body of a PUT, reading no more than that. Resolves to the HTTP status. */
  uploadRange(upload: RangeUpload): Promise<number>;
  getAvailableBytes(): Promise<number>;

  /** The next three take the URI of a camera or picker file. Returns null when no file exists at `uri`. */
  getSizeBytesAtUri(uri: string): Promise<number | null>;
  /** Returns fewer than `bytes` bytes at the end of the file. */
  readRangeAtUri(uri: string, offset: number, bytes: number): Promise<Uint8Array>;
  /** A missing file is not an error. */
  deleteAtUri(uri: string): Promise<void>;
}

export interface NetworkState {
  /** False on a network that does not reach the internet. */
  isOnline: boolean;
  /** True on Wi-Fi or Ethernet. */
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  /** Calls `listener` after each change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface ThumbnailSource {
  uri: string;
  kind: 'video' | 'photo';
  /** The position of the frame in a video. */
  timeMs: number;
}

export interface DeviceServices {
  keyValueStorage: KeyValueStorage;
  fileStore: FileStore;
  networkMonitor: NetworkMonitor;
  keepAwake: KeepAwake;
  /** Writes an upright JPEG, at most 480 px on its long side, to the cache directory and returns its URI. */
  createThumbnail(source: ThumbnailSource): Promise<string>;
  /** Returns a random version 4 UUID. */
  createId(): string;
}
