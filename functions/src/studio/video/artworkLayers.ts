import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Artwork } from '@/functions/src/studio/artwork/drawing';

import { FRAME_RATE } from './encoding';

/** Converts an artwork input to the output's color space, and keeps its alpha. */
export const ARTWORK_COLOR_FILTER = 'scale=out_color_matrix=bt709:out_range=tv,format=yuva420p';

/** Writes `artwork` to `fileName` in `directory`, and returns the arguments that open it from that directory. */
export async function writeArtworkInput(artwork: Artwork, directory: string, fileName: string): Promise<string[]> {
  await writeFile(join(directory, fileName), artwork.pixels);
  return [
    ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${artwork.width}x${artwork.height}`],
    ...['-framerate', `${FRAME_RATE}`, '-i', fileName],
  ];
}

/** Returns filters that repeat a single frame `frameCount` times, with the first at frame `startFrame` of the scene. */
export function buildRepeatFilters(frameCount: number, startFrame = 0): string {
  return `loop=loop=${frameCount - 1}:size=1,settb=1/${FRAME_RATE},setpts=N+${startFrame}`;
}

/** Returns filters that turn a single frame into a layer that fades in or out from frame `startFrame` of the scene. */
export function buildFadeFilters(type: 'in' | 'out', frameCount: number, startFrame: number): string {
  // A layer that fades in is opaque on its last frame. One that fades out ends just before it would be invisible.
  const stepCount = type === 'in' ? Math.max(1, frameCount - 1) : frameCount;
  return `${buildRepeatFilters(frameCount, startFrame)},fade=type=${type}:nb_frames=${stepCount}:alpha=1`;
}
