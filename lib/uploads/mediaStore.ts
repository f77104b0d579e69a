export interface UploadFile {
  uri: string;
  bytes: number;
  /** The name of the record that the server creates for music. */
  fileName?: string;
}

/** Cloud storage for media. A `key` is a logical name such as `media/{mediaId}/original`. */
export interface MediaStore {
  /** Resolves once the server has verified the object. A repeated call sends only the parts that are missing. */
  putObject(
    key: string,
    file: UploadFile,
    onProgress: (sentBytes: number) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** Returns a signed download URL, and the same one again until it nears its expiry. */
  getUrl(key: string): Promise<string>;
  deleteObject(key: string): Promise<void>;
}
