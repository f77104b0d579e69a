import type { SKRSContext2D } from '@napi-rs/canvas';

import { BRAND_COLORS, BRAND_NAME } from '@/domain/brand';
import type { StudioFormat } from '@/domain/records/studio';
import { type DateRange, formatDateRange } from '@/domain/studio/dateRange';
import { OUTPUT_SIZES } from '@/domain/studio/videoLayout';
import type { Size } from '@/domain/tracking/geometry';

import {
  type Artwork,
  createArtwork,
  drawBrandMark,
  drawText,
  fitLine,
  fitParagraph,
  getWordmarkStyle,
  SAFE_MARGINS,
  SECONDARY_TEXT_COLOR,
  type TextStyle,
} from './drawing';
import { normalizeText } from './wrapText';

export interface TitleCardContent extends DateRange {
  title: string;
  skaterName: string | null;
}

const TITLE_STYLE: TextStyle = {
  weight: 'black',
  sizePx: 136,
  color: BRAND_COLORS.foreground,
  letterSpacingEm: -0.025,
};
const SKATER_STYLE: TextStyle = { weight: 'black', sizePx: 42, color: BRAND_COLORS.cyan, letterSpacingEm: 0.12 };
const DATE_STYLE: TextStyle = { weight: 'semiBold', sizePx: 46, color: SECONDARY_TEXT_COLOR };
const TITLE_BOUNDS: Record<StudioFormat, Size> = {
  vertical: { width: 912, height: 480 },
  landscape: { width: 1500, height: 330 },
};

/** Darkens the picture most behind the text, which starts at `textTop` and must be readable on white ice. */
function drawScrim(context: SKRSContext2D, { width, height }: Size, textTop: number): void {
  const gradient = context.createLinearGradient(0, 0, 0, height);
  gradient.addColorStop(0, 'rgba(3,10,26,0.6)');
  gradient.addColorStop(textTop / height / 2, 'rgba(3,10,26,0.15)');
  gradient.addColorStop(textTop / height, 'rgba(3,10,26,0.62)');
  gradient.addColorStop(1, 'rgba(3,10,26,0.94)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

/** Draws the translucent layer that covers the first frame of the first clip. */
export function drawTitleCard(content: TitleCardContent, format: StudioFormat): Artwork {
  const size = OUTPUT_SIZES[format];
  const { side: left, top, bottom } = SAFE_MARGINS[format];
  const { lines, style, lineHeight } = fitParagraph(normalizeText(content.title), TITLE_STYLE, TITLE_BOUNDS[format]);
  const dateBaseline = size.height - bottom - 20;
  const firstBaseline = dateBaseline - 76 - style.sizePx * 0.2 - (lines.length - 1) * lineHeight;
  const skaterBaseline = firstBaseline - style.sizePx - 14;

  return createArtwork(size, (context) => {
    drawScrim(context, size, skaterBaseline - SKATER_STYLE.sizePx);
    drawBrandMark(context, { x: left - 4, y: top }, 68);
    drawText(context, BRAND_NAME, { x: left + 76, y: top + 51 }, getWordmarkStyle(44));

    const skaterText = normalizeText(content.skaterName ?? '').toUpperCase();
    const skaterLine = fitLine(skaterText, SKATER_STYLE, TITLE_BOUNDS[format].width);
    drawText(context, skaterLine, { x: left, y: skaterBaseline }, SKATER_STYLE);
    lines.forEach((line, index) => drawText(context, line, { x: left, y: firstBaseline + index * lineHeight }, style));

    context.fillStyle = BRAND_COLORS.red;
    context.beginPath();
    context.roundRect(left, dateBaseline - 22, 72, 10, 5);
    context.fill();
    drawText(context, formatDateRange(content), { x: left + 96, y: dateBaseline }, DATE_STYLE);
  });
}
