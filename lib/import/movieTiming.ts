import { findBoxBody, getBoxBody, listBoxBodies } from './movieBoxes';

/** Consecutive frames of one duration, in the track's time units. */
export interface FrameRun {
  frameCount: number;
  frameDuration: number;
}

const TFHD_BASE_DATA_OFFSET = 0x1;
const TFHD_SAMPLE_DESCRIPTION_INDEX = 0x2;
const TFHD_DEFAULT_DURATION = 0x8;
const TRUN_DATA_OFFSET = 0x1;
const TRUN_FIRST_SAMPLE_FLAGS = 0x4;
const TRUN_SAMPLE_DURATION = 0x100;
const TRUN_PER_SAMPLE_FIELDS = [TRUN_SAMPLE_DURATION, 0x200, 0x400, 0x800];

/** The share by which a frame's duration may differ from the median and still count toward the frame rate. */
const FRAME_DURATION_TOLERANCE = 0.4;

export function readTrackFrameRuns(track: DataView): FrameRun[] {
  const table = getBoxBody(track, 'mdia/minf/stbl/stts');
  const runs: FrameRun[] = [];
  for (let runIndex = 0; runIndex < table.getUint32(4); runIndex++) {
    const offset = 8 + runIndex * 8;
    runs.push({ frameCount: table.getUint32(offset), frameDuration: table.getUint32(offset + 4) });
  }
  return runs;
}

function countFlags(flags: number, candidates: number[]): number {
  return candidates.filter((candidate) => flags & candidate).length;
}

function readFragmentRun(run: DataView, defaultDuration: number): FrameRun[] {
  const flags = run.getUint32(0);
  const frameCount = run.getUint32(4);
  if (!(flags & TRUN_SAMPLE_DURATION)) return [{ frameCount, frameDuration: defaultDuration }];

  const firstOffset = 8 + 4 * countFlags(flags, [TRUN_DATA_OFFSET, TRUN_FIRST_SAMPLE_FLAGS]);
  const stride = 4 * countFlags(flags, TRUN_PER_SAMPLE_FIELDS);
  const runs: FrameRun[] = [];
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    runs.push({ frameCount: 1, frameDuration: run.getUint32(firstOffset + frameIndex * stride) });
  }
  return runs;
}

/** Reads the frames of `trackId` from movie fragments, which are all that indexes an interrupted iOS recording. */
export function readFragmentFrameRuns(movie: DataView, fragments: DataView[], trackId: number): FrameRun[] {
  const extension = findBoxBody(movie, 'mvex');
  const trackDefaults = extension && listBoxBodies(extension, 'trex').find((body) => body.getUint32(4) === trackId);

  return fragments
    .flatMap((fragment) => listBoxBodies(fragment, 'traf'))
    .flatMap((trackFragment) => {
      const header = getBoxBody(trackFragment, 'tfhd');
      if (header.getUint32(4) !== trackId) return [];
      const flags = header.getUint32(0);
      const offset = 8 + (flags & TFHD_BASE_DATA_OFFSET ? 8 : 0) + (flags & TFHD_SAMPLE_DESCRIPTION_INDEX ? 4 : 0);
      const duration = flags & TFHD_DEFAULT_DURATION ? header.getUint32(offset) : (trackDefaults?.getUint32(12) ?? 0);
      return listBoxBodies(trackFragment, 'trun').flatMap((run) => readFragmentRun(run, duration));
    });
}

function sumFrameCounts(runs: FrameRun[]): number {
  return runs.reduce((sum, run) => sum + run.frameCount, 0);
}

export function sumFrameDurations(runs: FrameRun[]): number {
  return runs.reduce((sum, run) => sum + run.frameCount * run.frameDuration, 0);
}

/**
 * Returns the nominal frames per second. It averages the frames near the median duration, so that timestamp rounding
 * cancels out and dropped frames do not lower the rate.
 */
export function computeFrameRate(runs: FrameRun[], timescale: number): number {
  const sortedRuns = [...runs].sort((first, second) => first.frameDuration - second.frameDuration);
  let framesToMedian = sumFrameCounts(runs) / 2;
  const medianDuration = sortedRuns.find((run) => (framesToMedian -= run.frameCount) <= 0)?.frameDuration ?? 0;
  const regularRuns = runs.filter(
    (run) => Math.abs(run.frameDuration - medianDuration) <= FRAME_DURATION_TOLERANCE * medianDuration,
  );
  return (sumFrameCounts(regularRuns) * timescale) / sumFrameDurations(regularRuns);
}
