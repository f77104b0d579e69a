import { toCalendarDate } from '@/domain/calendarDates';
import { AppError } from '@/domain/errors';
import { formatBytes } from '@/domain/formatting';
import { MAX_FILE_NAME_LENGTH, MEDIA_SIZE_LIMIT_BYTES } from '@/domain/limits';
import type { Media, MediaContentType } from '@/domain/records/log';

import { parseExifCaptureTime, parseFileNameCaptureTime, type CaptureTime } from './captureTime';
import { createUnreadableFileError } from './fileErrors';
import type { PickedMedia } from './mediaPicker';
import { readAscii } from './movieBoxes';
import { readFileSize, readFileView, readVideoMetadata, type FileReader } from './readVideoMetadata';

type MediaMeasurements = Pick<Media, 'kind' | 'durationMs' | 'width' | 'height' | 'frameRate'>;
export type InspectedMedia = MediaMeasurements & CaptureTime & Pick<Media, 'contentType' | 'fileName' | 'bytes'>;

const SIGNATURE_BYTES = 12;

/** The first matching signature decides. The extension is no guide: Android's picker names every video `.mp4`. */
const SIGNATURES: [RegExp, MediaContentType][] = [
  [/^\xFF\xD8\xFF/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^RIFF[^]{4}WEBP/, 'image/webp'],
  [/^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/, 'image/heic'],
  [/^[^]{4}(ftypqt|moov|mdat|wide|free)/, 'video/quicktime'],
  [/^[^]{4}ftyp(?!avi[fs]|crx)/, 'video/mp4'],
];

async function detectContentType(fileReader: FileReader, uri: string): Promise<MediaContentType> {
  const signature = readAscii(await readFileView(fileReader, uri, 0, SIGNATURE_BYTES));
  const contentType = SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1];
  if (!contentType) throw createUnreadableFileError('unsupported');
  return contentType;
}

function measurePhoto({ image }: PickedMedia): MediaMeasurements & { captureTime: CaptureTime | null } {
  if (!image || image.width <= 0 || image.height <= 0) throw createUnreadableFileError('damaged');
  const captureTime = parseExifCaptureTime(image.exifDateTime ?? '');
  return { kind: 'photo', durationMs: null, frameRate: null, width: image.width, height: image.height, captureTime };
}

/** Describes a picked file, or rejects with an `AppError` that names why it cannot be imported. */
export async function inspectPickedMedia(fileReader: FileReader, picked: PickedMedia): Promise<InspectedMedia> {
  const bytes = await readFileSize(fileReader, picked.uri);
  if (bytes >= MEDIA_SIZE_LIMIT_BYTES) {
    throw new AppError('fileTooLarge', `bytes must be below ${MEDIA_SIZE_LIMIT_BYTES}, received ${bytes}`, {
      userMessage: `This file is ${formatBytes(bytes)}. Trim it to under ${formatBytes(MEDIA_SIZE_LIMIT_BYTES)} in Photos, then import it again.`,
    });
  }

  const contentType = await detectContentType(fileReader, picked.uri);
  const { captureTime, ...measurements } = contentType.startsWith('image/')
    ? measurePhoto(picked)
    : { kind: 'video' as const, ...(await readVideoMetadata(fileReader, picked.uri)) };

  const now = new Date();
  const importTime = { capturedAt: now.toISOString(), date: toCalendarDate(now) };
  return {
    ...measurements,
    ...(captureTime ?? parseFileNameCaptureTime(picked.fileName ?? '') ?? importTime),
    contentType,
    bytes,
    fileName: picked.fileName?.slice(0, MAX_FILE_NAME_LENGTH) ?? null,
  };
}
