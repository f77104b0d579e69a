import type { Point } from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

type Color = readonly [number, number, number];

/** In pixels of a 480 x 270 frame. `x` and `y` are the center. */
export interface DrawnSkater extends Point {
  height: number;
  color?: Color;
  legColor?: Color;
}

export interface RinkScene {
  /** Later skaters are in front. */
  skaters: DrawnSkater[];
  /** Shifts the background, as a panning camera does. */
  panX?: number;
  /** The rise of the boards per pixel, as with a tilted camera. */
  slope?: number;
}

export const RINK_FRAME_SIZE = { width: 480, height: 270 };

const BLACK: Color = [25, 25, 30];
const STANDS_BOTTOM_Y = 110;
const BOARDS_BOTTOM_Y = 130;

function getBackgroundColor(x: number, y: number): Color {
  if (y < STANDS_BOTTOM_Y) {
    const seatShade = (((x >> 2) * 73) ^ ((y >> 2) * 151)) & 31;
    return [15 + seatShade, 15 + seatShade, 20 + seatShade];
  }
  if (y < BOARDS_BOTTOM_Y) return (x & 127) < 40 ? [200, 40, 40] : [245, 245, 245];
  return y < BOARDS_BOTTOM_Y + 4 ? [225, 195, 60] : [220, 225, 230];
}

/** A head, a torso and two legs. */
function coversPoint(skater: DrawnSkater, x: number, y: number): boolean {
  const across = Math.abs(x - skater.x) / skater.height;
  const down = (y - skater.y) / skater.height + 0.5;
  if (down < 0 || down > 1) return false;
  if (down < 0.15) return across < 0.06;
  return down < 0.55 ? across < 0.12 : Math.abs(across - 0.06 - 0.1 * (down - 0.55)) < 0.05;
}

/** Draws dark stands, boards with advertisements, ice and `skaters`, who wear black by default. */
export function drawRinkFrame({ skaters, panX = 0, slope = 0 }: RinkScene): TrackerFrame {
  const { width, height } = RINK_FRAME_SIZE;
  const pixels = new Uint8Array(width * height * 4).fill(255);
  const paint = (x: number, y: number, color: Color): void => {
    const offset = 4 * (y * width + x);
    pixels[offset] = color[0];
    pixels[offset + 1] = color[1];
    pixels[offset + 2] = color[2];
  };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) paint(x, y, getBackgroundColor(x + panX, y + slope * (x - width / 2)));
  }
  for (const skater of skaters) {
    const { color = BLACK, legColor = color } = skater;
    const endX = Math.min(width, skater.x + skater.height / 4);
    for (let x = Math.max(0, Math.floor(skater.x - skater.height / 4)); x < endX; x++) {
      for (let y = 0; y < height; y++) if (coversPoint(skater, x, y)) paint(x, y, y > skater.y ? legColor : color);
    }
  }
  return { width, height, pixels };
}
