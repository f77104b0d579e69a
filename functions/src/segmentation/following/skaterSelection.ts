import type { Box } from '@/domain/tracking/geometry';
import { findFigureProposals } from '@/functions/src/segmentation/frames/figureProposals';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import type { Thumbnail } from '@/functions/src/segmentation/frames/thumbnail';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox } from '@/functions/src/segmentation/pose';

import { type Appearance, computeSimilarity, measureAppearance } from './appearance';
import { findPeopleInFrame, findPersonInBox, isSamePerson } from './personSearch';
import { createProminenceFunction } from './prominence';

/** A rival replaces the followed person only when its score is this many times higher. */
const SWITCH_SCORE_FACTOR = 1.5;
/** Clothing looks different from behind, so it takes more to leave a track that may continue from the tap. */
const TAPPED_SWITCH_SCORE_FACTOR = 2.5;
const MAX_VERIFIED_PROPOSAL_COUNT = 2;
/** The followed person is taken to be the tapped one, without a search for rivals, from this similarity on. */
const MIN_CONFIRMING_SIMILARITY = 0.45;
/** Below this similarity a person is not the tapped one, even when nobody else is in the picture. */
const MIN_TAPPED_SIMILARITY = 0.08;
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
  const computeResemblance = ({ pose }: PoseEstimate): number =>
    tappedAppearance ? computeSimilarity(tappedAppearance, measureAppearance(frame, pose)) : 1;
  const computeScore = (person: PoseEstimate): number =>
    computeResemblance(person) *
    computeProminence(computePoseBox(person.pose)) ** (tappedAppearance ? TAPPED_PROMINENCE_EXPONENT : 1);

  if (currentPerson && tappedAppearance && computeResemblance(currentPerson) >= MIN_CONFIRMING_SIMILARITY) {
    return currentPerson;
  }

  const people = currentPerson ? [currentPerson] : await findPeopleInFrame(models, frame);
  const switchFactor = tappedAppearance ? TAPPED_SWITCH_SCORE_FACTOR : SWITCH_SCORE_FACTOR;
  const computeRank = (person: PoseEstimate): number =>
    computeScore(person) * (person === currentPerson ? switchFactor : 1);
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
  const candidates = people.filter(
    (person) => person === currentPerson || computeResemblance(person) >= MIN_TAPPED_SIMILARITY,
  );
  return candidates.sort((first, second) => computeRank(second) - computeRank(first))[0] ?? null;
}
