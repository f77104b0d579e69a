import type { Point, Size } from '@/domain/tracking/geometry';
import { formatSeconds } from '@/functions/src/ffmpeg/inputArguments';

import { ARTWORK_COLOR_FILTER, buildFadeFilters, buildRepeatFilters } from './artworkLayers';
import { AUDIO_FORMAT_FILTER, convertFramesToMs, FRAME_RATE, SAMPLE_RATE, STILL_FRAME_COUNT } from './encoding';

const CARD_FADE_FRAME_COUNT = 12;
const FLASH_FRAME_COUNT = 5;
const CAPTION_FADE_FRAME_COUNT = 8;
const SOUND_FADE_MS = 80;

export interface PictureGraphOptions {
  videoStreamIndex: number;
  framingFilters: string;
  frameCount: number;
  outputSize: Size;
  captionPosition: Point;
  /** The ffmpeg input index of each artwork. Only the first clip has a title, and only the last a closing card. */
  captionInput: number;
  titleInput: number | null;
  closingCardInput: number | null;
}

/**
 * Returns the filter graph of one clip, whose source is input 0. Its outputs are `[scene]` and, with a title,
 * `[titleStill]`. A clip emerges from the title or from white, and dissolves into white or the closing card, so no
 * scene reads another's source and all can be encoded in parallel.
 */
export function buildPictureGraph(options: PictureGraphOptions): string[] {
  const { frameCount, outputSize, captionPosition, captionInput, titleInput, closingCardInput } = options;
  const limitFade = (fadeFrameCount: number): number =>
    Math.max(1, Math.min(fadeFrameCount, Math.floor(frameCount / 4)));
  const entranceFrameCount = limitFade(titleInput === null ? FLASH_FRAME_COUNT : CARD_FADE_FRAME_COUNT);
  const exitFrameCount = limitFade(closingCardInput === null ? FLASH_FRAME_COUNT : CARD_FADE_FRAME_COUNT);
  const captionStartFrame = titleInput === null ? 0 : entranceFrameCount;
  const whiteFrame = `color=white:size=${outputSize.width}x${outputSize.height}:rate=${FRAME_RATE},trim=end_frame=1,format=yuva420p`;

  // A variable frame rate source can end early, so its last frame is held for up to a second.
  const timingFilters = `fps=${FRAME_RATE}:start_time=0,tpad=stop_mode=clone:stop=${FRAME_RATE},trim=end_frame=${frameCount}`;
  const framedPicture = `[0:${options.videoStreamIndex}]${timingFilters},${options.framingFilters}`;
  const openingChains =
    titleInput === null
      ? [`${framedPicture}[framed]`, `${whiteFrame}[entranceFrame]`]
      : [
          `${framedPicture},split[framed][titleBackground]`,
          `[${titleInput}]${ARTWORK_COLOR_FILTER},split[entranceFrame][title]`,
          '[titleBackground]trim=end_frame=1[firstFrame]',
          `[firstFrame][title]overlay,${buildRepeatFilters(STILL_FRAME_COUNT)}[titleStill]`,
        ];
  const exitFrame = closingCardInput === null ? whiteFrame : `[${closingCardInput}]${ARTWORK_COLOR_FILTER}`;
  const captionFadeFilters = buildFadeFilters('in', limitFade(CAPTION_FADE_FRAME_COUNT), captionStartFrame);

  return [
    ...openingChains,
    `[${captionInput}]${ARTWORK_COLOR_FILTER},${captionFadeFilters}[caption]`,
    `[entranceFrame]${buildFadeFilters('out', entranceFrameCount, 0)}[entrance]`,
    `${exitFrame},${buildFadeFilters('in', exitFrameCount, frameCount - exitFrameCount)}[exit]`,
    `[framed][caption]overlay=${captionPosition.x}:${captionPosition.y}[captioned]`,
    `[captioned][entrance]overlay=enable='lt(t,${formatSeconds(convertFramesToMs(entranceFrameCount - 0.5))})'[entered]`,
    '[entered][exit]overlay=eof_action=pass[scene]',
  ];
}

/** Returns the chain whose output `[sound]` lasts exactly `frameCount` frames. A clip without sound gets silence. */
export function buildSoundChain(audioStreamIndex: number | null, frameCount: number): string {
  const fadeSeconds = formatSeconds(SOUND_FADE_MS);
  const filters = [
    // Timestamps place the samples, so a track that starts late or has gaps stays in sync.
    audioStreamIndex === null ? 'anullsrc' : `[0:${audioStreamIndex}]aresample=${SAMPLE_RATE}:async=1:first_pts=0`,
    AUDIO_FORMAT_FILTER,
    'apad',
    `atrim=end_sample=${(frameCount * SAMPLE_RATE) / FRAME_RATE}`,
    `afade=type=in:duration=${fadeSeconds}`,
    `afade=type=out:start_time=${formatSeconds(convertFramesToMs(frameCount) - SOUND_FADE_MS)}:duration=${fadeSeconds}`,
  ];
  return `${filters.join(',')}[sound]`;
}
