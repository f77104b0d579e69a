import type { SKRSContext2D } from '@napi-rs/canvas';

import { BRAND_COLORS } from '@/domain/brand';
import { formatDate } from '@/domain/calendarDates';
import type { StudioFormat } from '@/domain/records/studio';
import { isDrawableText } from '@/domain/studio/drawableText';
import { UNLABELLED_CLIP_NAME } from '@/domain/studio/studioClip';
import { OUTPUT_SIZES } from '@/domain/studio/videoLayout';
import type { Box, Point } from '@/domain/tracking/geometry';

import {
  type Artwork,
  createArtwork,
  drawText,
  fitLine,
  fitParagraph,
  measureTextWidth,
  SAFE_MARGINS,
  SECONDARY_TEXT_COLOR,
  type TextStyle,
} from './drawing';
import { getTextDirection } from './scriptTraits';
import { normalizeText } from './wrapText';

export interface CaptionContent {
  name: string;
  /** Notation such as "2A", or an empty string. */
  code: string;
  date: string;
}

const PANEL_COLOR = 'rgba(10,10,14,0.82)';
const PADDING = 24;
const MAX_PANEL_WIDTH = 912;
const MAX_CODE_WIDTH = 300;
const MAX_NAME_HEIGHT = 110;
const DATE_LINE_HEIGHT = 44;
const CODE_STYLE: TextStyle = { weight: 'black', sizePx: 46, color: BRAND_COLORS.foreground };
const NAME_STYLE: TextStyle = { weight: 'black', sizePx: 50, color: BRAND_COLORS.foreground, letterSpacingEm: -0.015 };
const DATE_STYLE: TextStyle = { weight: 'semiBold', sizePx: 32, color: SECONDARY_TEXT_COLOR };

function fillRoundedBox(context: SKRSContext2D, box: Box, radius: number, color: string): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(box.x, box.y, box.width, box.height, radius);
  context.fill();
}

/**
 * Draws the panel that names a clip: a red badge with the code, or a red bar without one, beside name and date. A code
 * that the fonts cannot draw is omitted, and such a name is replaced by that of an unlabelled clip.
 */
export function drawCaption(content: CaptionContent): Artwork {
  const name = isDrawableText(content.name) ? normalizeText(content.name) : UNLABELLED_CLIP_NAME;
  const code = isDrawableText(content.code) ? fitLine(normalizeText(content.code), CODE_STYLE, MAX_CODE_WIDTH) : '';
  const badgeWidth = code ? measureTextWidth(code, CODE_STYLE) + 2 * PADDING : 10;
  const textLeft = badgeWidth + 2 * PADDING;
  const nameBounds = { width: MAX_PANEL_WIDTH - textLeft - 1.5 * PADDING, height: MAX_NAME_HEIGHT };
  const { lines, style, lineHeight } = fitParagraph(
    name,
    { ...NAME_STYLE, direction: getTextDirection(name) },
    nameBounds,
  );
  const dateText = formatDate(content.date);
  const lineWidths = lines.map((line) => measureTextWidth(line, style));
  const textWidth = Math.max(measureTextWidth(dateText, DATE_STYLE), ...lineWidths);
  const textHeight = lines.length * lineHeight + DATE_LINE_HEIGHT;
  // Chroma subsampling needs even dimensions.
  const size = {
    width: 2 * Math.ceil((textLeft + textWidth + 1.5 * PADDING) / 2),
    height: 2 * Math.ceil(textHeight / 2 + PADDING),
  };

  return createArtwork(size, (context) => {
    fillRoundedBox(context, { x: 0, y: 0, ...size }, 36, PANEL_COLOR);
    fillRoundedBox(context, { x: PADDING, y: PADDING, width: badgeWidth, height: textHeight }, 18, BRAND_COLORS.red);
    drawText(context, code, { x: 2 * PADDING, y: size.height / 2 + 0.36 * CODE_STYLE.sizePx }, CODE_STYLE);
    lines.forEach((line, index) =>
      drawText(context, line, { x: textLeft, y: PADDING + (index + 0.8) * lineHeight }, style),
    );
    drawText(context, dateText, { x: textLeft, y: size.height - PADDING - 8 }, DATE_STYLE);
  });
}

export function getCaptionPosition(caption: Artwork, format: StudioFormat): Point {
  const { side, bottom } = SAFE_MARGINS[format];
  return { x: side, y: OUTPUT_SIZES[format].height - bottom - caption.height };
}
