import { BRAND_COLORS, BRAND_NAME, BRAND_TAGLINE } from '@/domain/brand';
import type { StudioFormat } from '@/domain/records/studio';
import { OUTPUT_SIZES } from '@/domain/studio/videoLayout';

import {
  type Artwork,
  createArtwork,
  drawBrandMark,
  drawText,
  getWordmarkStyle,
  SECONDARY_TEXT_COLOR,
  type TextStyle,
} from './drawing';

const MARK_SIZE = 300;
const TAGLINE_STYLE: TextStyle = { weight: 'semiBold', sizePx: 46, color: SECONDARY_TEXT_COLOR };

export function drawClosingCard(format: StudioFormat): Artwork {
  const size = OUTPUT_SIZES[format];
  const center = { x: size.width / 2, y: size.height / 2 };

  return createArtwork(size, (context) => {
    const drawCenteredText = (text: string, y: number, style: TextStyle): void =>
      drawText(context, text, { x: center.x, y }, { ...style, align: 'center' });

    context.fillStyle = BRAND_COLORS.background;
    context.fillRect(0, 0, size.width, size.height);
    drawBrandMark(context, { x: center.x - MARK_SIZE / 2, y: center.y - MARK_SIZE }, MARK_SIZE);
    drawCenteredText(BRAND_NAME, center.y + 150, getWordmarkStyle(148));
    drawCenteredText(BRAND_TAGLINE, center.y + 240, TAGLINE_STYLE);
  });
}
