import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { BRAND_COLORS, BRAND_MARK } from '@/domain/brand';
import type { StudioFormat } from '@/domain/records/studio';
import type { Point, Size } from '@/domain/tracking/geometry';

import { type FontWeight, loadFont } from './fonts';
import { hasComplexScript, type TextDirection } from './scriptTraits';
import { hasOverlongWord, truncateText, wrapText } from './wrapText';

export const SECONDARY_TEXT_COLOR = 'rgba(255,255,255,0.8)';

/** Text shrinks down to this size to keep its words whole. */
const MIN_WHOLE_WORD_SIZE_PX = 64;
const LINE_HEIGHT_EM = 1.14;
const COMPLEX_LINE_HEIGHT_EM = 1.45;

/** Vertical video keeps its text clear of the controls that social apps draw over the top and bottom. */
export const SAFE_MARGINS: Record<StudioFormat, { side: number; top: number; bottom: number }> = {
  vertical: { side: 84, top: 220, bottom: 340 },
  landscape: { side: 110, top: 90, bottom: 90 },
};

/** Pixels in RGBA order, with straight alpha. */
export interface Artwork extends Size {
  pixels: Uint8ClampedArray;
}

export interface TextStyle {
  weight: FontWeight;
  sizePx: number;
  color: string;
  letterSpacingEm?: number;
  /** The base direction, which orders punctuation and words of mixed scripts. The default is `ltr`. */
  direction?: TextDirection;
  /** The part of the line that is at the given `x`. The default is `left`. */
  align?: 'left' | 'center' | 'right';
}

export function createArtwork({ width, height }: Size, draw: (context: SKRSContext2D) => void): Artwork {
  const context = createCanvas(width, height).getContext('2d');
  draw(context);
  return { width, height, pixels: context.getImageData(0, 0, width, height).data };
}

function applyTextStyle(context: SKRSContext2D, text: string, style: TextStyle): void {
  const { weight, sizePx, color, letterSpacingEm = 0, direction = 'ltr', align = 'left' } = style;
  context.font = loadFont(weight, sizePx);
  context.letterSpacing = `${hasComplexScript(text) ? 0 : letterSpacingEm * sizePx}px`;
  context.direction = direction;
  context.textAlign = align;
  context.fillStyle = color;
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function measureTextWidth(text: string, style: TextStyle): number {
  applyTextStyle(measuringContext, text, style);
  return measuringContext.measureText(text).width;
}

/** Draws one line that is aligned to `x`, with its baseline at `y`. */
export function drawText(context: SKRSContext2D, text: string, { x, y }: Point, style: TextStyle): void {
  applyTextStyle(context, text, style);
  context.fillText(text, x, y);
}

export function fitLine(text: string, style: TextStyle, maxWidth: number): string {
  return truncateText(text, maxWidth, (candidate) => measureTextWidth(candidate, style));
}

/** Wraps `text` at the largest size, up to that of `style`, at which its lines fit in `bounds`. */
export function fitParagraph(
  text: string,
  style: TextStyle,
  bounds: Size,
): { lines: string[]; style: TextStyle; lineHeight: number } {
  const lineHeight = Math.round(style.sizePx * (hasComplexScript(text) ? COMPLEX_LINE_HEIGHT_EM : LINE_HEIGHT_EM));
  const measureWidth = (line: string): number => measureTextWidth(line, style);
  const lines = wrapText(text, bounds.width, measureWidth);
  const shouldKeepWords = style.sizePx > MIN_WHOLE_WORD_SIZE_PX;
  const isTooWide = shouldKeepWords && hasOverlongWord(text, bounds.width, measureWidth);
  if (!isTooWide && lines.length * lineHeight <= bounds.height) return { lines, style, lineHeight };
  return fitParagraph(text, { ...style, sizePx: Math.floor(style.sizePx * 0.9) }, bounds);
}

/** Draws the brand mark in the square of `size` whose top left corner is at (`x`, `y`). */
export function drawBrandMark(context: SKRSContext2D, { x, y }: Point, size: number): void {
  context.save();
  context.translate(x, y);
  context.scale(size / BRAND_MARK.size, size / BRAND_MARK.size);
  context.strokeStyle = BRAND_COLORS.foreground;
  context.lineWidth = BRAND_MARK.tracingWidth;
  context.lineCap = 'round';
  context.stroke(new Path2D(BRAND_MARK.tracingPath));
  context.fillStyle = BRAND_COLORS.red;
  context.fill(new Path2D(BRAND_MARK.playPath));
  context.restore();
}

export function getWordmarkStyle(sizePx: number): TextStyle {
  return { weight: 'black', sizePx, color: BRAND_COLORS.foreground, letterSpacingEm: -0.025 };
}
