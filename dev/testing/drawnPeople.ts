import type { Point } from '@/domain/tracking/geometry';
import { UPRIGHT_AXES } from '@/functions/src/ffmpeg/probeMedia';
import { createVideoFrame, type VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computeDistance, type CropRegion } from '@/functions/src/segmentation/geometry';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';

import { buildPose } from './generatedLandmarks';

export const DRAWN_FRAME_SIZE = { width: 480, height: 270 };
const ICE_LUMA = 230;
const NEUTRAL_CHROMA = 128;
/** Like the real detector, the stand-in misses a person who is smaller than this fraction of its search region. */
const MIN_DETECTED_FRACTION = 0.15;

/** A person who is drawn as a gray rectangle. `x` and `y` locate the hips. */
export interface DrawnPerson extends Point {
  height: number;
  luma: number;
}

export type PeopleScript = (timeMs: number) => DrawnPerson[];

export function drawPeople(timeMs: number, people: readonly DrawnPerson[]): VideoFrame {
  const { width, height } = DRAWN_FRAME_SIZE;
  const planes = new Uint8Array((width * height * 3) / 2).fill(NEUTRAL_CHROMA).fill(ICE_LUMA, 0, width * height);
  for (const person of people) {
    const halfWidth = 0.2 * person.height;
    for (let y = Math.round(person.y - person.height / 2); y < person.y + person.height / 2; y++) {
      planes.fill(person.luma, y * width + person.x - halfWidth, y * width + person.x + halfWidth);
    }
  }
  return createVideoFrame(timeMs, planes, DRAWN_FRAME_SIZE, UPRIGHT_AXES);
}

export function estimateDrawnPerson({ x, y, height }: DrawnPerson): PoseEstimate {
  return { pose: buildPose({ x, y }, height), presence: 1, region: { center: { x, y }, side: 1.4 * height, angle: 0 } };
}

/** Stands in for the pose models, with answers from `script` instead of the pixels. */
export function createScriptedModels(script: PeopleScript): PoseModels {
  const listPeopleIn = ({ timeMs }: VideoFrame, { center, side }: CropRegion): DrawnPerson[] =>
    script(timeMs)
      .filter((person) => computeDistance(person, center) <= side / 2 && person.height >= MIN_DETECTED_FRACTION * side)
      .sort((first, second) => computeDistance(first, center) - computeDistance(second, center));
  return {
    detectPeople: async (frame, region) =>
      listPeopleIn(frame, region).map((person) => estimateDrawnPerson(person).region),
    async estimatePose(frame, region) {
      const [person] = listPeopleIn(frame, region);
      return person
        ? estimateDrawnPerson(person)
        : { pose: buildPose(region.center, region.side), presence: 0, region };
    },
  };
}
