import { type Canvas, createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

/** Vertical positions and the focal length are fractions of the frame height. */
const FOCAL_LENGTH = 2.6;
const HORIZON_Y = 0.17;
const CAMERA_HEIGHT_METERS = 2.25;
const BOARDS_DEPTH_METERS = 18;
const STANDS_DEPTH_METERS = 24;
const NEAREST_ICE_DEPTH_METERS = 7;
const BOARDS_HEIGHT_METERS = 1.05;
/** The scenery repeats after this distance along the rink. */
const PERIOD_METERS = 18;

export interface RinkColors {
  wall: string;
  seats: string;
  rail: string;
  stripes: string[];
}

/** Returns the size of one meter at `depthMeters` from the camera, as a fraction of the frame height. */
export function getScaleAtDepth(depthMeters: number): number {
  return FOCAL_LENGTH / depthMeters;
}

/** Returns the vertical position of the ice at `depthMeters`, as a fraction of the frame height. */
export function getIceY(depthMeters: number): number {
  return HORIZON_Y + CAMERA_HEIGHT_METERS * getScaleAtDepth(depthMeters);
}

/** Renders one period of a vertical surface. `draw` works in meters, with y pointing up from the ice. */
function renderTile(frameHeight: number, depthMeters: number, draw: (context: SKRSContext2D) => void): Canvas {
  const pixelsPerMeter = getScaleAtDepth(depthMeters) * frameHeight;
  const tile = createCanvas(Math.floor(PERIOD_METERS * pixelsPerMeter), frameHeight);
  const context = tile.getContext('2d');
  context.setTransform(pixelsPerMeter, 0, 0, -pixelsPerMeter, 0, getIceY(depthMeters) * frameHeight);
  draw(context);
  return tile;
}

function fillBox(
  context: SKRSContext2D,
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawStands(context: SKRSContext2D, colors: RinkColors): void {
  fillBox(context, colors.wall, 0, -1, PERIOD_METERS, 8);
  for (let rowIndex = 0; rowIndex < 5; rowIndex += 1) {
    const rowY = 0.7 + rowIndex * 0.5;
    context.globalAlpha = 0.8 - rowIndex * 0.14;
    fillBox(context, 'rgba(255,255,255,0.09)', 0, rowY - 0.1, PERIOD_METERS, 0.06);
    for (let x = 0; x < PERIOD_METERS; x += 0.5) {
      const isAisle = x % 6 < 1;
      if (isAisle) fillBox(context, 'rgba(255,255,255,0.16)', x, rowY + 0.12, 0.5, 0.05);
      else fillBox(context, colors.seats, x + 0.05, rowY, 0.4, 0.32, 0.08);
    }
  }
  context.globalAlpha = 1;
  for (let x = 1.5; x < PERIOD_METERS; x += 3) {
    const glow = context.createRadialGradient(x, 3.5, 0, x, 3.5, 1.4);
    glow.addColorStop(0, 'rgba(224,242,254,0.45)');
    glow.addColorStop(1, 'rgba(224,242,254,0)');
    context.fillStyle = glow;
    context.fillRect(x - 1.5, 2, 3, 3);
    fillBox(context, '#F8FAFC', x - 0.3, 3.46, 0.6, 0.09, 0.045);
  }
}

function drawBoards(context: SKRSContext2D, colors: RinkColors): void {
  fillBox(context, '#EEF3F8', 0, 0, PERIOD_METERS, BOARDS_HEIGHT_METERS);
  const stripeSpacing = PERIOD_METERS / colors.stripes.length;
  colors.stripes.forEach((color, index) => {
    context.save();
    context.transform(1, 0, 0.6, 1, index * stripeSpacing, 0);
    [1.1, 0.4, 0.16].reduce((x, stripeWidth) => {
      fillBox(context, color, x, 0, stripeWidth, BOARDS_HEIGHT_METERS);
      return x + stripeWidth + 0.14;
    }, 0);
    context.restore();
  });
  fillBox(context, '#F2C744', 0, 0, PERIOD_METERS, 0.18);
  fillBox(context, colors.rail, 0, BOARDS_HEIGHT_METERS - 0.07, PERIOD_METERS, 0.09);
  fillBox(context, 'rgba(186,230,253,0.07)', 0, BOARDS_HEIGHT_METERS, PERIOD_METERS, 1.3);
  for (let x = 1; x < PERIOD_METERS; x += 2.25) {
    fillBox(context, 'rgba(226,232,240,0.35)', x, BOARDS_HEIGHT_METERS, 0.03, 1.3);
  }
}

function drawIce(context: SKRSContext2D, width: number, height: number): void {
  const top = getIceY(BOARDS_DEPTH_METERS) * height;
  const gradient = context.createLinearGradient(0, top, 0, height);
  gradient.addColorStop(0, '#D9DFD6');
  gradient.addColorStop(0.1, '#DCE9F3');
  gradient.addColorStop(0.45, '#F1F7FC');
  gradient.addColorStop(1, '#CFE2F2');
  context.fillStyle = gradient;
  context.fillRect(0, top - 1, width, height);
}

/** Draws one period of hockey lines and blade traces, starting at `startX` meters to the right of the camera. */
function drawMarkings(context: SKRSContext2D, width: number, height: number, startX: number): void {
  const traceTo = (x: number, depthMeters: number): void =>
    context.lineTo(width / 2 + (startX + x) * getScaleAtDepth(depthMeters) * height, getIceY(depthMeters) * height);
  const strokeCircle = (color: string, lineWidth: number, x: number, depthMeters: number, radius: number): void => {
    context.beginPath();
    for (let angle = 0; angle < 2 * Math.PI; angle += Math.PI / 32) {
      traceTo(x + Math.cos(angle) * radius, depthMeters + Math.sin(angle) * radius);
    }
    context.closePath();
    context.strokeStyle = color;
    context.lineWidth = lineWidth * height;
    context.stroke();
  };

  context.beginPath();
  traceTo(1, BOARDS_DEPTH_METERS);
  traceTo(1.3, BOARDS_DEPTH_METERS);
  traceTo(1.3, NEAREST_ICE_DEPTH_METERS);
  traceTo(1, NEAREST_ICE_DEPTH_METERS);
  context.fillStyle = 'rgba(37,99,235,0.2)';
  context.fill();
  strokeCircle('rgba(220,38,38,0.22)', 0.006, 9, 11.5, 4);
  for (let index = 0; index < 5; index += 1) {
    strokeCircle('rgba(148,175,200,0.22)', 0.002, index * 3.7, 9.5 + ((index * 7) % 4), 2 + (index % 3) * 0.7);
  }
}

/** Returns a function that draws the rink as seen by a camera at `cameraX` meters along it. */
export function createRinkRenderer(context: SKRSContext2D, colors: RinkColors): (cameraX: number) => void {
  const { width, height } = context.canvas;
  const tiles = [
    renderTile(height, STANDS_DEPTH_METERS, (tileContext) => drawStands(tileContext, colors)),
    renderTile(height, BOARDS_DEPTH_METERS, (tileContext) => drawBoards(tileContext, colors)),
  ];
  return (cameraX) => {
    const periodFraction = cameraX / PERIOD_METERS - Math.floor(cameraX / PERIOD_METERS);
    for (const tile of tiles) {
      for (let x = -Math.round(periodFraction * tile.width); x < width; x += tile.width) context.drawImage(tile, x, 0);
    }
    drawIce(context, width, height);
    for (const periodIndex of [-1, 0, 1]) {
      drawMarkings(context, width, height, (periodIndex - periodFraction) * PERIOD_METERS);
    }
  };
}
