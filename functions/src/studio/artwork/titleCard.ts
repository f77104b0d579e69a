import type { SKRSContext2D } from '@napi-rs/canvas';

import { BRAND_COLORS, BRAND_NAME } from '@/domain/brand';
import type { StudioFormat } from '@/domain/records/studio';
import { type DateRange, formatDateRange } from '@/domain/studio/dateRange';
import { isDrawableText } from '@/domain/studio/drawableText';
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
import { getTextDirection } from './scriptTraits';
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
const DATE_BAR_WIDTH = 72;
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

/** Returns the skater's name in capitals, or an empty string when the fonts lack one of its characters. */
function formatSkaterName(skaterName: string | null): string {
  const text = normalizeText(skaterName ?? '').toUpperCase();
  return isDrawableText(text) ? text : '';
}

/** Draws the translucent layer that covers the first frame of the first clip. A right-to-left title mirrors the text. */
export function drawTitleCard(content: TitleCardContent, format: StudioFormat): Artwork {
  const size = OUTPUT_SIZES[format];
  const { side, top, bottom } = SAFE_MARGINS[format];
  const title = normalizeText(content.title);
  const direction = getTextDirection(title);
  const align = direction === 'rtl' ? 'right' : 'left';
  const getTextX = (indent: number): number => (direction === 'rtl' ? size.width - side - indent : side + indent);

  const { lines, style, lineHeight } = fitParagraph(title, { ...TITLE_STYLE, direction, align }, TITLE_BOUNDS[format]);
  const skaterName = formatSkaterName(content.skaterName);
  const skaterStyle: TextStyle = { ...SKATER_STYLE, direction: getTextDirection(skaterName), align };
  const skaterLine = fitLine(skaterName, skaterStyle, TITLE_BOUNDS[format].width);
  const leading = lineHeight - style.sizePx;
  const dateBaseline = size.height - bottom - 20;
  const firstBaseline = dateBaseline - 84 - leading - (lines.length - 1) * lineHeight;
  const skaterBaseline = firstBaseline - style.sizePx - leading / 2 - 6;

  return createArtwork(size, (context) => {
    drawScrim(context, size, skaterBaseline - SKATER_STYLE.sizePx);
    drawBrandMark(context, { x: side - 4, y: top }, 68);
    drawText(context, BRAND_NAME, { x: side + 76, y: top + 51 }, getWordmarkStyle(44));

    drawText(context, skaterLine, { x: getTextX(0), y: skaterBaseline }, skaterStyle);
    lines.forEach((line, index) =>
      drawText(context, line, { x: getTextX(0), y: firstBaseline + index * lineHeight }, style),
    );

    context.fillStyle = BRAND_COLORS.red;
    context.beginPath();
    context.roundRect(Math.min(getTextX(0), getTextX(DATE_BAR_WIDTH)), dateBaseline - 22, DATE_BAR_WIDTH, 10, 5);
    context.fill();
    const datePosition = { x: getTextX(DATE_BAR_WIDTH + 24), y: dateBaseline };
    drawText(context, formatDateRange(content), datePosition, { ...DATE_STYLE, align });
  });
}
