import type { Box } from '@/domain/tracking/geometry';
import { findFigureProposals } from '@/functions/src/segmentation/frames/figureProposals';
import type { VideoFrame } from '@/functions/src/segmentation/frames/readFrames';
import type { Thumbnail } from '@/functions/src/segmentation/frames/thumbnail';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox } from '@/functions/src/segmentation/pose';

import { type Appearance, computeSimilarity, measureAppearance } from './appearance';
import { findPeopleInFrame, findPersonInBox, isSamePerson } from './personSearch';
import { createProminenceFunction } from './prominence';

/** A rival replaces the followed person only when its score is this many times higher. */
const SWITCH_SCORE_FACTOR = 1.5;
const MAX_VERIFIED_PROPOSAL_COUNT = 2;
/** The followed person is taken to be the tapped one, without a search for rivals, from this similarity on. */
const MIN_CONFIRMING_SIMILARITY = 0.45;
/** Clothing outweighs prominence when the user has tapped someone. */
const TAPPED_PROMINENCE_EXPONENT = 0.25;

export interface Scene {
  frame: VideoFrame;
  thumbnail: Thumbnail;
  motionImage: Thumbnail;
}

/**
 * Returns the person to follow from this frame on: `currentPerson`, a clearly better rival, or null when nobody is
 * found. The best person resembles `tappedAppearance` when it is given, and is otherwise the most prominent one.
 */
export async function selectSkater(
  models: PoseModels,
  { frame, thumbnail, motionImage }: Scene,
  currentPerson: PoseEstimate | null,
  tappedAppearance: Appearance | null,
): Promise<PoseEstimate | null> {
  const computeProminence = createProminenceFunction(motionImage);
  const computeScore = ({ pose }: PoseEstimate): number => {
    const prominence = computeProminence(computePoseBox(pose));
    if (!tappedAppearance) return prominence;
    return (
      computeSimilarity(tappedAppearance, measureAppearance(frame, pose)) * prominence ** TAPPED_PROMINENCE_EXPONENT
    );
  };

  if (currentPerson && tappedAppearance) {
    const similarity = computeSimilarity(tappedAppearance, measureAppearance(frame, currentPerson.pose));
    if (similarity >= MIN_CONFIRMING_SIMILARITY) return currentPerson;
  }

  const people = currentPerson ? [currentPerson] : await findPeopleInFrame(models, frame);
  const computeRank = (person: PoseEstimate): number =>
    computeScore(person) * (person === currentPerson ? SWITCH_SCORE_FACTOR : 1);
  // Verifying a proposal costs two inferences, so one that could not win is skipped.
  const canWin = (box: Box): boolean =>
    people.every((person) => !isSamePerson(computePoseBox(person.pose), box)) &&
    (tappedAppearance !== null || people.every((person) => computeProminence(box) > computeRank(person)));

  let verifiedCount = 0;
  for (const proposal of findFigureProposals(thumbnail, motionImage)) {
    if (!canWin(proposal)) continue;
    const person = await findPersonInBox(models, frame, proposal);
    if (person) people.push(person);
    verifiedCount += 1;
    if (verifiedCount === MAX_VERIFIED_PROPOSAL_COUNT) break;
  }
  return people.sort((first, second) => computeRank(second) - computeRank(first))[0] ?? null;
}
