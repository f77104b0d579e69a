import { type Box, containsPoint, getBoxCenter, type Point } from '@/domain/tracking/geometry';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computeBoxOverlap, computeDistance, type CropRegion } from '@/functions/src/segmentation/geometry';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computeBodyHeight, computePoseBox } from '@/functions/src/segmentation/pose';

/** Stricter than the threshold for keeping a track, because a new track has no history to support it. */
const MIN_NEW_PERSON_PRESENCE = 0.8;
/** Below this height in pixels the landmarks are noise. */
const MIN_BODY_HEIGHT = 24;
const MAX_PEOPLE_PER_SEARCH = 2;
/** The side of the search region around a box, in box heights. A proposal can cover only the legs. */
const SEARCH_SIDE_FACTOR = 2.5;
/** The sides of the search regions around a tap, as fractions of the frame's longer side. */
const TAP_SEARCH_FRACTIONS = [0.35, 0.15, 0.8];
const MIN_SAME_PERSON_OVERLAP = 0.3;

export function isSamePerson(first: Box, second: Box): boolean {
  return computeBoxOverlap(first, second) >= MIN_SAME_PERSON_OVERLAP;
}

/** Returns the people in `searchRegion` that both models confirm, those nearest to its center first. */
export async function findPeople(
  models: PoseModels,
  frame: VideoFrame,
  searchRegion: CropRegion,
): Promise<PoseEstimate[]> {
  const computeOffset = (region: CropRegion): number => computeDistance(region.center, searchRegion.center);
  const regions = (await models.detectPeople(frame, searchRegion))
    .sort((first, second) => computeOffset(first) - computeOffset(second))
    .slice(0, MAX_PEOPLE_PER_SEARCH);
  const people: PoseEstimate[] = [];
  for (const region of regions) {
    const person = await models.estimatePose(frame, region);
    if (person.presence >= MIN_NEW_PERSON_PRESENCE && computeBodyHeight(person.pose) >= MIN_BODY_HEIGHT) {
      people.push(person);
    }
  }
  return people;
}

export function findPeopleInFrame(models: PoseModels, frame: VideoFrame): Promise<PoseEstimate[]> {
  const center = { x: frame.width / 2, y: frame.height / 2 };
  return findPeople(models, frame, { center, side: Math.max(frame.width, frame.height), angle: 0 });
}

export async function findPersonInBox(models: PoseModels, frame: VideoFrame, box: Box): Promise<PoseEstimate | null> {
  const side = SEARCH_SIDE_FACTOR * Math.max(box.width, box.height);
  const people = await findPeople(models, frame, { center: getBoxCenter(box), side, angle: 0 });
  return people.find(({ pose }) => isSamePerson(computePoseBox(pose), box)) ?? null;
}

/** Returns the person under `point`, or else the nearest one within half a body height of it. */
export async function findPersonAtPoint(
  models: PoseModels,
  frame: VideoFrame,
  point: Point,
): Promise<PoseEstimate | null> {
  let nearPerson: PoseEstimate | null = null;
  for (const fraction of TAP_SEARCH_FRACTIONS) {
    const side = fraction * Math.max(frame.width, frame.height);
    for (const person of await findPeople(models, frame, { center: point, side, angle: 0 })) {
      if (containsPoint(computePoseBox(person.pose), point)) return person;
      if (computeDistance(person.region.center, point) < computeBodyHeight(person.pose) / 2) nearPerson ??= person;
    }
  }
  return nearPerson;
}
