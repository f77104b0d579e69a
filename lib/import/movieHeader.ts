import { createCaptureTime, parseZonedCaptureTime, type CaptureTime } from './captureTime';
import { findBoxBody, getBoxBody, listBoxBodies, listBoxes, readAscii, readUint64, sliceView } from './movieBoxes';
import { computeFrameRate, readFragmentFrameRuns, readTrackFrameRuns, sumFrameDurations } from './movieTiming';

export interface MovieHeader {
  durationMs: number;
  /** Displayed size in pixels, after rotation. */
  width: number;
  height: number;
  frameRate: number;
  captureTime: CaptureTime | null;
}

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const APPLE_CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
const FIXED_POINT_SCALE = 2 ** 16;

/** Version 1 of `mvhd`, `mdhd` and `tkhd` has 64-bit times, which shifts the later fields. */
function hasLongTimes(header: DataView): boolean {
  return header.getUint8(0) === 1;
}

/** Reads the field after the two timestamps: the timescale of `mvhd` and `mdhd`, or the track id of `tkhd`. */
export function readFieldAfterTimestamps(header: DataView): number {
  return header.getUint32(hasLongTimes(header) ? 20 : 12);
}

function readDisplaySize(trackHeader: DataView): { width: number; height: number } {
  const matrixOffset = hasLongTimes(trackHeader) ? 52 : 40;
  const isSideways = trackHeader.getInt32(matrixOffset) === 0;
  const width = Math.round(trackHeader.getUint32(matrixOffset + 36) / FIXED_POINT_SCALE);
  const height = Math.round(trackHeader.getUint32(matrixOffset + 40) / FIXED_POINT_SCALE);
  return isSideways ? { width: height, height: width } : { width, height };
}

/** iOS rewrites the `mvhd` time when it exports a video, and keeps the time of filming under this key. */
function readAppleCaptureTime(movie: DataView): CaptureTime | null {
  const metadata = findBoxBody(movie, 'meta') ?? findBoxBody(movie, 'udta/meta');
  if (!metadata) return null;
  // An MP4 `meta` box starts with a zero version field, which a QuickTime one lacks.
  const children = metadata.getUint32(0) === 0 ? sliceView(metadata, 4) : metadata;
  const keys = findBoxBody(children, 'keys');
  const items = findBoxBody(children, 'ilst');
  if (!keys || !items) return null;

  // An item's box type is the 1-based index of its key.
  const keyIndex = listBoxes(sliceView(keys, 8)).findIndex((key) => readAscii(key.body) === APPLE_CREATION_DATE_KEY);
  const value = findBoxBody(items, `${String.fromCharCode(0, 0, 0, keyIndex + 1)}/data`);
  return value ? parseZonedCaptureTime(readAscii(sliceView(value, 8))) : null;
}

function readHeaderCaptureTime(header: DataView): CaptureTime | null {
  const seconds = hasLongTimes(header) ? readUint64(header, 4) : header.getUint32(4);
  return createCaptureTime(new Date((seconds - SECONDS_FROM_1904_TO_1970) * 1000));
}

export function isVideoTrack(track: DataView): boolean {
  return readAscii(sliceView(getBoxBody(track, 'mdia/hdlr'), 8, 4)) === 'vide';
}

/** Parses the bodies of `moov` and of each `moof`. Returns null without a video track; throws a RangeError if damaged. */
export function parseMovieHeader(movie: DataView, fragments: DataView[]): MovieHeader | null {
  const track = listBoxBodies(movie, 'trak').find(isVideoTrack);
  if (!track) return null;

  const movieHeader = getBoxBody(movie, 'mvhd');
  const trackHeader = getBoxBody(track, 'tkhd');
  const timescale = readFieldAfterTimestamps(getBoxBody(track, 'mdia/mdhd'));
  const trackId = readFieldAfterTimestamps(trackHeader);
  const runs = [...readTrackFrameRuns(track), ...readFragmentFrameRuns(movie, fragments, trackId)];

  // The track header's duration follows the edit list of a trimmed video, but excludes fragments.
  const editedDuration = hasLongTimes(trackHeader) ? readUint64(trackHeader, 28) : trackHeader.getUint32(20);
  const durationSeconds =
    fragments.length > 0 ? sumFrameDurations(runs) / timescale : editedDuration / readFieldAfterTimestamps(movieHeader);

  const measurements = {
    durationMs: Math.round(durationSeconds * 1000),
    frameRate: Math.round(computeFrameRate(runs, timescale) * 1000) / 1000,
    ...readDisplaySize(trackHeader),
  };
  if (!Object.values(measurements).every((value) => value > 0 && value <= Number.MAX_SAFE_INTEGER)) {
    throw new RangeError(`measurements must be positive and finite, received ${JSON.stringify(measurements)}`);
  }
  return { ...measurements, captureTime: readAppleCaptureTime(movie) ?? readHeaderCaptureTime(movieHeader) };
}
