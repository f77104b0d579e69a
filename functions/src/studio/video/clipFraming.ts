import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { StudioFormat } from '@/domain/records/studio';
import { getStudioCropOptions, isSkaterTracked, OUTPUT_SIZES } from '@/domain/studio/videoLayout';
import { createCropPath } from '@/domain/tracking/cropPath';
import type { VideoStreamInfo } from '@/functions/src/ffmpeg/probeMedia';

import { buildCropCommands } from './cropCommands';
import { buildFitFilters, buildFollowFilters, getFollowSize } from './framingFilters';
import type { HighlightClip, Scene } from './highlightVideo';
import { buildToneMappingTable } from './toneMapping';

/** Returns the filters that give a clip the output's size and colors, and writes the files that they read to `directory`. */
export async function prepareFramingFilters(
  { clip, video, frameCount, fileName }: Scene & { clip: HighlightClip; video: VideoStreamInfo },
  format: StudioFormat,
  directory: string,
): Promise<string> {
  const toneMappingFileName = video.isHdr ? `${fileName}.cube` : null;
  if (toneMappingFileName)
    await writeFile(join(directory, toneMappingFileName), buildToneMappingTable(video.colorTransfer));

  const source = { ...video, toneMappingFileName };
  const outputSize = OUTPUT_SIZES[format];
  if (!isSkaterTracked(clip.trackingSamples, clip)) return buildFitFilters(source, outputSize);

  const cropPath = createCropPath(clip.trackingSamples, getStudioCropOptions(video, format));
  const commands = buildCropCommands({
    cropPath,
    startMs: clip.startMs,
    frameCount,
    sourceSize: video,
    outputSize: getFollowSize(source, outputSize),
  });
  const commandFileName = `${fileName}.commands`;
  await writeFile(join(directory, commandFileName), commands);
  return buildFollowFilters(source, outputSize, commandFileName);
}
