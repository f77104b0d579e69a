import type { TimeRange } from '@/domain/segments';

/** Each worker loads the models, which costs as much as 3 s of video, so a short clip gets few workers. */
const TARGET_CHUNK_DURATION_MS = 30_000;
/** The time that a worker has for finding the skater before its own range begins. */
const OVERLAP_MS = 2000;

export interface Chunk {
  /** The frames that the worker decodes. */
  readRange: TimeRange;
  /** Observations before this time belong to the previous chunk. */
  ownStartMs: number;
}

/** Splits a video into at most `maxChunkCount` chunks. They start on whole seconds, so their frames share one grid. */
export function planChunks(durationMs: number, maxChunkCount: number): Chunk[] {
  const chunkCount = Math.min(maxChunkCount, Math.ceil(durationMs / TARGET_CHUNK_DURATION_MS));
  const computeBoundaryMs = (index: number): number =>
    index === chunkCount ? durationMs : 1000 * Math.round((index * durationMs) / chunkCount / 1000);
  return Array.from({ length: chunkCount }, (_, index) => {
    const ownStartMs = computeBoundaryMs(index);
    return {
      ownStartMs,
      readRange: { startMs: Math.max(0, ownStartMs - OVERLAP_MS), endMs: computeBoundaryMs(index + 1) },
    };
  });
}
