import { AppError } from '@/domain/errors';
import { BYTES_PER_MB } from '@/domain/limits';
import type { FileStore } from '@/lib/session/deviceServices';

import { createUnreadableFileError } from './fileErrors';
import { MAX_BOX_HEADER_BYTES, MIN_BOX_HEADER_BYTES, readBoxHeader } from './movieBoxes';
import { parseMovieHeader, type MovieHeader } from './movieHeader';

export type FileReader = Pick<FileStore, 'getSizeBytesAtUri' | 'readRangeAtUri'>;

export interface VideoMetadata extends MovieHeader {
  bytes: number;
}

interface MovieIndex {
  movie: DataView | null;
  fragments: DataView[];
  isTruncated: boolean;
}

const MAX_INDEX_BOX_BYTES = 32 * BYTES_PER_MB;

export async function readFileSize(fileReader: FileReader, uri: string): Promise<number> {
  const bytes = await fileReader.getSizeBytesAtUri(uri);
  if (bytes === null) throw new AppError('fileMissing', 'No file exists at uri');
  if (bytes === 0) throw createUnreadableFileError('empty');
  return bytes;
}

export async function readFileView(
  fileReader: FileReader,
  uri: string,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = await fileReader.readRangeAtUri(uri, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Walks the top-level boxes and loads only those that index the media data. */
export async function readMovieIndex(fileReader: FileReader, uri: string, fileBytes: number): Promise<MovieIndex> {
  const index: MovieIndex = { movie: null, fragments: [], isTruncated: false };
  let offset = 0;
  while (offset + MIN_BOX_HEADER_BYTES <= fileBytes) {
    const headerView = await readFileView(fileReader, uri, offset, MAX_BOX_HEADER_BYTES);
    const { type, headerBytes, totalBytes } = readBoxHeader(headerView, fileBytes - offset);
    if (totalBytes < headerBytes || offset + totalBytes > fileBytes) {
      // Any other type is a vendor's trailer after the last box.
      return { ...index, isTruncated: type === 'mdat' };
    }
    if (type === 'moov' || type === 'moof') {
      if (totalBytes > MAX_INDEX_BOX_BYTES) throw new RangeError(`${type} box of ${totalBytes} bytes is too large`);
      const body = await readFileView(fileReader, uri, offset + headerBytes, totalBytes - headerBytes);
      if (type === 'moov') index.movie = body;
      else index.fragments.push(body);
    }
    offset += totalBytes;
  }
  return index;
}

/** Reads the metadata of an MP4 or QuickTime file. Rejects with an `AppError` that names the cause if it is unplayable. */
export async function readVideoMetadata(fileReader: FileReader, uri: string): Promise<VideoMetadata> {
  const bytes = await readFileSize(fileReader, uri);
  try {
    const { movie, fragments, isTruncated } = await readMovieIndex(fileReader, uri, bytes);
    // A fragmented file plays up to its last complete fragment.
    if (!movie || (isTruncated && fragments.length === 0)) throw createUnreadableFileError('incomplete');
    const header = parseMovieHeader(movie, fragments);
    if (!header) throw createUnreadableFileError('noVideoTrack');
    return { ...header, bytes };
  } catch (error) {
    throw error instanceof RangeError ? createUnreadableFileError('damaged', error) : error;
  }
}
