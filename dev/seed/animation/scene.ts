import { createCanvas } from '@napi-rs/canvas';

import type { NormalizedBox, Size } from '@/domain/tracking/geometry';

import { type Costume, drawSkater } from './drawSkater';
import { getSkaterState, type Phase } from './motion';
import { createRinkRenderer, getIceY, getScaleAtDepth, type RinkColors } from './rink';
import { buildSkeleton, listJoints, type Skeleton } from './skeleton';
import { createReflectionCostume } from './styles';

const SKATER_DEPTH_METERS = 9.2;
const SHADOW_COLOR = 'rgba(51,85,125,0.14)';
const CAMERA_SWAY_PERIOD_MS = 8000;
const BOX_MARGIN_METERS = 0.11;

export interface Scene {
  phases: Phase[];
  costume: Costume;
  /** Relative to a skater who is 1.6 m tall. */
  bodyScale: number;
  rinkColors: RinkColors;
  size: Size;
  /** How far the skater drifts from the center, as a fraction of the width: a person follows only loosely. */
  swayFraction: number;
}

interface Placement {
  skeleton: Skeleton;
  cameraX: number;
  /** The pixel position of the ice below the skater. */
  originX: number;
  originY: number;
  pixelsPerBodyMeter: number;
}

function computePlacement({ phases, bodyScale, size, swayFraction }: Scene, timeMs: number): Placement {
  const state = getSkaterState(phases, timeMs);
  const pixelsPerMeter = getScaleAtDepth(SKATER_DEPTH_METERS) * size.height;
  const swayPixels = Math.sin((2 * Math.PI * timeMs) / CAMERA_SWAY_PERIOD_MS) * swayFraction * size.width;
  return {
    skeleton: buildSkeleton(state),
    cameraX: state.distanceMeters - swayPixels / pixelsPerMeter,
    originX: size.width / 2 + swayPixels,
    originY: getIceY(SKATER_DEPTH_METERS) * size.height,
    pixelsPerBodyMeter: pixelsPerMeter * bodyScale,
  };
}

/** Returns the box that encloses the skater at `timeMs`. */
export function getSkaterBox(scene: Scene, timeMs: number): NormalizedBox {
  const { skeleton, originX, originY, pixelsPerBodyMeter } = computePlacement(scene, timeMs);
  const joints = listJoints(skeleton);
  const left = Math.min(...joints.map((joint) => joint.x)) - BOX_MARGIN_METERS;
  const right = Math.max(...joints.map((joint) => joint.x)) + BOX_MARGIN_METERS;
  const top = Math.max(...joints.map((joint) => joint.y)) + BOX_MARGIN_METERS;
  const bottom = Math.min(...joints.map((joint) => joint.y));
  return {
    x: (originX + left * pixelsPerBodyMeter) / scene.size.width,
    y: (originY - top * pixelsPerBodyMeter) / scene.size.height,
    width: ((right - left) * pixelsPerBodyMeter) / scene.size.width,
    height: ((top - bottom) * pixelsPerBodyMeter) / scene.size.height,
  };
}

/** Returns a function that renders the frame at `timeMs` as RGBA bytes. */
export function createFrameRenderer(scene: Scene): (timeMs: number) => Buffer {
  const canvas = createCanvas(scene.size.width, scene.size.height);
  const context = canvas.getContext('2d');
  const drawRink = createRinkRenderer(context, scene.rinkColors);
  const reflectionCostume = createReflectionCostume(scene.costume);

  return (timeMs) => {
    const { skeleton, cameraX, originX, originY, pixelsPerBodyMeter } = computePlacement(scene, timeMs);
    context.reset();
    drawRink(cameraX);

    context.setTransform(pixelsPerBodyMeter, 0, 0, pixelsPerBodyMeter * 0.6, originX, originY);
    drawSkater(context, skeleton, reflectionCostume);
    context.fillStyle = SHADOW_COLOR;
    context.beginPath();
    context.ellipse(0, 0, 0.42, 0.07, 0, 0, 2 * Math.PI);
    context.fill();

    context.setTransform(pixelsPerBodyMeter, 0, 0, -pixelsPerBodyMeter, originX, originY);
    drawSkater(context, skeleton, scene.costume);
    return Buffer.from(canvas.data());
  };
}
