import type { SKRSContext2D } from '@napi-rs/canvas';

import type { Arm, Leg, Skeleton, Trunk, Vector } from './skeleton';

export interface Costume {
  top: string;
  /** Without a skirt, the skater has short hair too. */
  skirt: string | null;
  legs: string;
  boots: string;
  /** Also outlines the boots. */
  blades: string;
  skin: string;
  hair: string;
}

/** Traces the outline of two circles and the area between them. */
function traceTaperedLine(
  context: SKRSContext2D,
  from: Vector,
  to: Vector,
  fromRadius: number,
  toRadius: number,
): void {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  context.beginPath();
  context.arc(from.x, from.y, fromRadius, angle + Math.PI / 2, angle + (3 * Math.PI) / 2);
  context.arc(to.x, to.y, toRadius, angle - Math.PI / 2, angle + Math.PI / 2);
  context.closePath();
}

/** Fills a tapered line through `points`, each a joint with its radius. */
function fillLimb(context: SKRSContext2D, color: string, points: [Vector, number][]): void {
  context.fillStyle = color;
  points.reduce(([from, fromRadius], [to, toRadius]) => {
    traceTaperedLine(context, from, to, fromRadius, toRadius);
    context.fill();
    return [to, toRadius];
  });
}

function fillPolygon(context: SKRSContext2D, color: string, points: Vector[]): void {
  context.fillStyle = color;
  context.beginPath();
  for (const { x, y } of points) context.lineTo(x, y);
  context.closePath();
  context.fill();
}

function fillCircle(context: SKRSContext2D, color: string, center: Vector, radius: number): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(center.x, center.y, radius, 0, 2 * Math.PI);
  context.fill();
}

function getPointBetween(from: Vector, to: Vector, fraction: number): Vector {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction, z: from.z };
}

function drawLeg(context: SKRSContext2D, { hip, knee, ankle, toe, bladeHeel, bladeToe }: Leg, costume: Costume): void {
  const calf = getPointBetween(knee, ankle, 0.35);
  const bootTop = getPointBetween(knee, ankle, 0.8);
  fillLimb(context, costume.legs, [
    [hip, 0.078],
    [knee, 0.046],
    [calf, 0.05],
    [ankle, 0.028],
  ]);
  fillLimb(context, costume.blades, [
    [ankle, 0.012],
    [getPointBetween(bladeHeel, bladeToe, 0.2), 0.008],
    [bladeHeel, 0.008],
    [bladeToe, 0.009],
    [toe, 0.008],
  ]);
  const heel = getPointBetween(ankle, bladeHeel, 0.3);
  fillLimb(context, costume.blades, [
    [bootTop, 0.044],
    [heel, 0.046],
    [toe, 0.034],
  ]);
  fillLimb(context, costume.boots, [
    [bootTop, 0.039],
    [heel, 0.041],
    [toe, 0.029],
  ]);
}

function drawArm(context: SKRSContext2D, { shoulder, elbow, wrist, fingertip }: Arm, costume: Costume): void {
  fillLimb(context, costume.skin, [
    [wrist, 0.02],
    [getPointBetween(wrist, fingertip, 0.5), 0.022],
    [fingertip, 0.009],
  ]);
  fillLimb(context, costume.top, [
    [shoulder, 0.042],
    [elbow, 0.031],
    [wrist, 0.022],
  ]);
}

function drawHead(context: SKRSContext2D, { neck, head, face, hairBun }: Trunk, costume: Costume): void {
  fillLimb(context, costume.skin, [
    [neck, 0.034],
    [head, 0.03],
  ]);
  const isFacingAway = face.z < head.z - 0.012;
  if (isFacingAway) fillCircle(context, costume.skin, face, 0.072);
  if (costume.skirt) fillCircle(context, costume.hair, hairBun, 0.05);
  fillCircle(context, costume.hair, head, 0.094);
  if (!isFacingAway) fillCircle(context, costume.skin, face, 0.072);
}

function drawTorso(context: SKRSContext2D, { trunk, arms, hem }: Skeleton, costume: Costume): void {
  fillLimb(context, costume.skirt ?? costume.legs, [
    [trunk.pelvis, 0.105],
    [trunk.waist, 0.08],
  ]);
  hem.forEach((point, index) => {
    const nextPoint = hem[(index + 1) % hem.length];
    if (costume.skirt && nextPoint)
      fillLimb(context, costume.skirt, [
        [trunk.waist, 0.078],
        [getPointBetween(point, nextPoint, 0.5), 0.03],
      ]);
  });
  const shoulders = arms.map((arm) => arm.shoulder);
  fillPolygon(context, costume.top, [trunk.waist, ...shoulders]);
  for (const shoulder of shoulders) {
    fillLimb(context, costume.top, [
      [trunk.waist, 0.078],
      [shoulder, 0.046],
      [trunk.neck, 0.03],
    ]);
  }
  fillLimb(context, costume.top, [
    [trunk.waist, 0.078],
    [getPointBetween(trunk.waist, trunk.neck, 0.62), 0.092],
  ]);
}

/** Draws the skater from back to front. The unit of `context` must be one meter, with y pointing up. */
export function drawSkater(context: SKRSContext2D, skeleton: Skeleton, costume: Costume): void {
  const legs = [...skeleton.legs].sort((first, second) => first.knee.z - second.knee.z);
  const isBehindTorso = (arm: Arm): boolean => arm.elbow.z < skeleton.trunk.neck.z;
  for (const arm of skeleton.arms.filter(isBehindTorso)) drawArm(context, arm, costume);
  for (const leg of legs) drawLeg(context, leg, costume);
  drawTorso(context, skeleton, costume);
  drawHead(context, skeleton.trunk, costume);
  for (const arm of skeleton.arms.filter((arm) => !isBehindTorso(arm))) drawArm(context, arm, costume);
}
