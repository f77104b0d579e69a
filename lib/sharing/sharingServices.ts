export interface PhotoLibrary {
  /** Requests write-only permission if necessary, then adds the local file to Photos. */
  saveFile(fileUri: string): Promise<'saved' | 'permissionDenied'>;
}

/** The system share sheet. */
export interface ShareSheet {
  shareFile(fileUri: string, contentType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
