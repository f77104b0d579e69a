import type { StudioFormat } from '@/domain/records/studio';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import { drawClosingCard } from '@/functions/src/studio/artwork/closingCard';
import { drawTitleCard, type TitleCardContent } from '@/functions/src/studio/artwork/titleCard';

import { ARTWORK_COLOR_FILTER, buildRepeatFilters, writeArtworkInput } from './artworkLayers';
import { convertMsToFrames, STILL_FRAME_COUNT, VIDEO_ENCODER_ARGUMENTS } from './encoding';
import type { RenderContext, Scene } from './highlightVideo';

/** The first clip's process writes the title, because it has the frame behind the text. */
export const TITLE_FILE_NAME = 'title.mp4';
export const CLOSING_CARD_FILE_NAME = 'closing.mp4';

/** Draws both cards into `directory`, and returns the input arguments of each. */
export async function writeCardInputs(
  content: TitleCardContent,
  format: StudioFormat,
  directory: string,
): Promise<{ titleInput: string[]; closingCardInput: string[] }> {
  return {
    titleInput: await writeArtworkInput(drawTitleCard(content, format), directory, 'title.rgba'),
    closingCardInput: await writeArtworkInput(drawClosingCard(format), directory, 'closing.rgba'),
  };
}

export async function encodeClosingCard(closingCardInput: string[], context: RenderContext): Promise<void> {
  const filters = `${ARTWORK_COLOR_FILTER},setsar=1,${buildRepeatFilters(STILL_FRAME_COUNT)}`;
  await runFfmpeg([...closingCardInput, '-vf', filters, ...VIDEO_ENCODER_ARGUMENTS, CLOSING_CARD_FILE_NAME], context);
}

/** `durationMs` must be a multiple of the still's length. */
export function repeatStill(fileName: string, durationMs: number): Scene[] {
  const repeatCount = convertMsToFrames(durationMs) / STILL_FRAME_COUNT;
  return Array.from({ length: repeatCount }, () => ({ fileName, frameCount: STILL_FRAME_COUNT }));
}
