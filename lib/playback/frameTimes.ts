import { findBoxBody, getBoxBody, listBoxBodies, readUint64 } from '@/lib/import/movieBoxes';
import { isVideoTrack, readFieldAfterTimestamps } from '@/lib/import/movieHeader';
import { readFileSize, readMovieIndex, type FileReader } from '@/lib/import/readVideoMetadata';

/** About 17 minutes at 240 frames per second. It bounds the memory that a damaged table can claim. */
const MAX_FRAME_COUNT = 250_000;
const TABLE_HEADER_BYTES = 8;
const NORMAL_EDIT_RATE = 2 ** 16;

/** One entry of an edit list: a part of the track that the movie shows. */
interface Edit {
  /** In the movie's time units. */
  duration: number;
  /** In the track's time units. It is negative for a gap. */
  trackStartTime: number;
  /** 16.16 fixed point. */
  rate: number;
}

/** Expands a run-length table, `stts` or `ctts`, to one value per frame. */
function readFrameValues(table: DataView): number[] {
  const values: number[] = [];
  for (let runIndex = 0; runIndex < table.getUint32(4); runIndex++) {
    const offset = TABLE_HEADER_BYTES + runIndex * 8;
    const endIndex = values.length + table.getUint32(offset);
    if (endIndex > MAX_FRAME_COUNT) throw new RangeError(`frame count ${endIndex} exceeds ${MAX_FRAME_COUNT}`);
    const value = table.getInt32(offset + 4);
    while (values.length < endIndex) values.push(value);
  }
  return values;
}

/** Returns the ascending presentation times of the frames of `track`, in its own time units. */
function readPresentationTimes(track: DataView): number[] {
  const offsetTable = findBoxBody(track, 'mdia/minf/stbl/ctts');
  const presentationOffsets = offsetTable ? readFrameValues(offsetTable) : [];
  let decodingTime = 0;
  return readFrameValues(getBoxBody(track, 'mdia/minf/stbl/stts'))
    .map((duration, frameIndex) => {
      const presentationTime = decodingTime + (presentationOffsets[frameIndex] ?? 0);
      decodingTime += duration;
      return presentationTime;
    })
    .sort((first, second) => first - second);
}

function readEdits(track: DataView): Edit[] {
  const table = findBoxBody(track, 'edts/elst');
  if (!table) return [{ duration: Infinity, trackStartTime: 0, rate: NORMAL_EDIT_RATE }];

  const fieldBytes = table.getUint8(0) === 1 ? 8 : 4;
  const readField = (offset: number): number =>
    fieldBytes === 8 ? readUint64(table, offset) : table.getUint32(offset);
  const edits: Edit[] = [];
  for (let editIndex = 0; editIndex < table.getUint32(4); editIndex++) {
    const offset = TABLE_HEADER_BYTES + editIndex * (2 * fieldBytes + 4);
    const isGap = table.getInt32(offset + fieldBytes) < 0;
    edits.push({
      duration: readField(offset),
      trackStartTime: isGap ? -1 : readField(offset + fieldBytes),
      rate: table.getUint32(offset + 2 * fieldBytes),
    });
  }
  return edits;
}

/**
 * Returns the ascending playback time of every frame of the local video at `uri`. It returns undefined when the sample
 * table alone does not give them: for a fragmented file, and for an edit list that is more than a delay and a trim.
 */
export async function readFrameTimesMs(fileReader: FileReader, uri: string): Promise<number[] | undefined> {
  const { movie, fragments } = await readMovieIndex(fileReader, uri, await readFileSize(fileReader, uri));
  const track = movie && listBoxBodies(movie, 'trak').find(isVideoTrack);
  if (!track || fragments.length > 0) return undefined;

  const edits = readEdits(track);
  const trim = edits.pop();
  if (trim?.rate !== NORMAL_EDIT_RATE || trim.trackStartTime < 0) return undefined;
  if (edits.some(({ trackStartTime }) => trackStartTime >= 0)) return undefined;

  const movieUnitMs = 1000 / readFieldAfterTimestamps(getBoxBody(movie, 'mvhd'));
  const trackUnitMs = 1000 / readFieldAfterTimestamps(getBoxBody(track, 'mdia/mdhd'));
  const delayMs = edits.reduce((sum, { duration }) => sum + duration * movieUnitMs, 0);
  const frameTimesMs = readPresentationTimes(track)
    .map((time) => (time - trim.trackStartTime) * trackUnitMs)
    .filter((timeMs) => timeMs >= 0 && timeMs < trim.duration * movieUnitMs)
    .map((timeMs) => delayMs + timeMs);
  return frameTimesMs.length > 0 ? frameTimesMs : undefined;
}
