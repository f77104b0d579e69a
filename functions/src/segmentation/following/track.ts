import { interpolate, type Point } from '@/domain/tracking/geometry';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computeDistance, type CropRegion } from '@/functions/src/segmentation/geometry';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import type { Pose } from '@/functions/src/segmentation/pose';

import { type Appearance, computeSimilarity, measureAppearance } from './appearance';
import { findPeople } from './personSearch';

const MIN_TRACKED_PRESENCE = 0.3;
/** Below this similarity to the track's clothing, the detector looks for a better match nearby. */
const MIN_SIMILARITY = 0.25;
/** Clothing also changes as the skater turns, so a certain estimate this near the prediction, in sides, is accepted. */
const MAX_UNCHECKED_CENTER_OFFSET = 0.08;
const MIN_UNCHECKED_PRESENCE = 0.9;
/** Between two estimates, the largest believable change of the region's side and move of its center, in sides. */
const MAX_SIDE_RATIO = 1.8;
const MAX_CENTER_OFFSET = 0.5;
/** The weights of the newest measurement. A body's size changes slowly, while the estimate of it is noisy. */
const SIDE_GAIN = 0.5;
const VELOCITY_GAIN = 0.6;
const APPEARANCE_GAIN = 0.25;
const RECOVERY_SIDE_FACTOR = 1.8;

/** One person over consecutive frames. */
export interface Track {
  /** The time of the last frame in which the person was found. */
  timeMs: number;
  person: PoseEstimate;
  region: CropRegion;
  /** Horizontal, in pixels per millisecond. Vertical movement reverses too quickly to be extrapolated. */
  velocityX: number;
  appearance: Appearance;
  /** The person was found where the previous state predicted. */
  isPredictable: boolean;
}

export function startTrack(frame: VideoFrame, person: PoseEstimate): Track {
  const appearance = measureAppearance(frame, person.pose);
  return { timeMs: frame.timeMs, person, region: person.region, velocityX: 0, appearance, isPredictable: false };
}

function predictRegion({ region, velocityX, timeMs }: Track, targetTimeMs: number): CropRegion {
  const center: Point = { x: region.center.x + velocityX * (targetTimeMs - timeMs), y: region.center.y };
  return { ...region, center };
}

export function hasSimilarSize(first: CropRegion, second: CropRegion): boolean {
  return Math.max(first.side / second.side, second.side / first.side) <= MAX_SIDE_RATIO;
}

function isContinuation({ presence, region }: PoseEstimate, predictedRegion: CropRegion): boolean {
  return (
    presence >= MIN_TRACKED_PRESENCE &&
    hasSimilarSize(region, predictedRegion) &&
    computeDistance(region.center, predictedRegion.center) <= MAX_CENTER_OFFSET * predictedRegion.side
  );
}

function isAtPrediction({ presence, region }: PoseEstimate, { center, side }: CropRegion): boolean {
  return (
    presence >= MIN_UNCHECKED_PRESENCE && computeDistance(region.center, center) <= MAX_UNCHECKED_CENTER_OFFSET * side
  );
}

/** Returns the person of `track` in `frame`, or null when nobody continues the track. */
async function findContinuation(models: PoseModels, frame: VideoFrame, track: Track): Promise<PoseEstimate | null> {
  const predictedRegion = predictRegion(track, frame.timeMs);
  const computeResemblance = ({ pose }: PoseEstimate): number =>
    computeSimilarity(track.appearance, measureAppearance(frame, pose));

  const person = await models.estimatePose(frame, predictedRegion);
  const isRecognized = isAtPrediction(person, predictedRegion) || computeResemblance(person) >= MIN_SIMILARITY;
  if (isContinuation(person, predictedRegion) && isRecognized) return person;

  // The landmark model has lost the person, or has moved to someone who crossed the crop.
  const searchRegion = { ...predictedRegion, side: RECOVERY_SIDE_FACTOR * predictedRegion.side, angle: 0 };
  const candidates = [person, ...(await findPeople(models, frame, searchRegion))]
    .filter((candidate) => isContinuation(candidate, predictedRegion))
    .sort((first, second) => computeResemblance(second) - computeResemblance(first));
  return candidates[0] ?? null;
}

/** Returns `track` advanced to `frame`, or null when its person is not found near the predicted position. */
export async function advanceTrack(models: PoseModels, frame: VideoFrame, track: Track): Promise<Track | null> {
  const person = await findContinuation(models, frame, track);
  if (!person) return null;

  const appearance = measureAppearance(frame, person.pose);
  const measuredVelocityX = (person.region.center.x - track.region.center.x) / (frame.timeMs - track.timeMs);
  return {
    timeMs: frame.timeMs,
    person,
    region: { ...person.region, side: interpolate(track.region.side, person.region.side, SIDE_GAIN) },
    velocityX: interpolate(track.velocityX, measuredVelocityX, VELOCITY_GAIN),
    appearance: track.appearance.map((value, index) => interpolate(value, appearance[index]!, APPEARANCE_GAIN)),
    isPredictable: isAtPrediction(person, predictRegion(track, frame.timeMs)),
  };
}

function interpolateRegion(before: Track, after: Track, timeMs: number): CropRegion {
  const fraction = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  const [start, end] = [before.region, after.region];
  const angleChange = Math.atan2(Math.sin(end.angle - start.angle), Math.cos(end.angle - start.angle));
  return {
    center: {
      x: interpolate(start.center.x, end.center.x, fraction),
      y: interpolate(start.center.y, end.center.y, fraction),
    },
    side: interpolate(start.side, end.side, fraction),
    angle: start.angle + fraction * angleChange,
  };
}

/** Returns the pose in `frame`, which lies between two states of one track, or null when the person is not found. */
export async function estimateBetween(
  models: PoseModels,
  frame: VideoFrame,
  before: Track,
  after: Track,
): Promise<Pose | null> {
  const region = interpolateRegion(before, after, frame.timeMs);
  const person = await models.estimatePose(frame, region);
  return isContinuation(person, region) ? person.pose : null;
}
