/** A copy of a picked file in the cache directory. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
}

export interface PickedMedia extends PickedFile {
  /** What the system read from a photo; null for a video or an undecodable file. */
  image: {
    /** Displayed size in pixels, after rotation. */
    width: number;
    height: number;
    /** The EXIF `DateTimeOriginal` text, `YYYY:MM:DD HH:MM:SS` in the camera's local time. */
    exifDateTime: string | null;
  } | null;
}

export interface PickMediaOptions {
  /** `photos` is the system photo library. `files` is the document picker, which offers videos only. */
  source: 'photos' | 'files';
  selection: 'multiple' | 'singleVideo';
}

/** The system pickers. A cancelled picker resolves with no file. */
export interface MediaPicker {
  pickMedia(options: PickMediaOptions): Promise<PickedMedia[]>;
  pickMusic(): Promise<PickedFile | null>;
}
