import type { Box } from '@/domain/tracking/geometry';
import { computeBoxOverlap } from '@/functions/src/segmentation/geometry';

import { createBoxMeanFunction, type Thumbnail } from './thumbnail';

/** In thumbnail pixels. */
const MIN_FIGURE_HEIGHT = 14;
const HEIGHT_STEP_FACTOR = 1.3;
const FIGURE_ASPECT_RATIO = 0.3;
/** In luma levels. */
const MIN_SALIENCE = 8;
const MAX_PROPOSAL_OVERLAP = 0.2;
const MAX_PROPOSAL_COUNT = 6;

function listFigureHeights(maxHeight: number): number[] {
  const heights: number[] = [];
  for (let height = MIN_FIGURE_HEIGHT; height < maxHeight; height *= HEIGHT_STEP_FACTOR) {
    heights.push(2 * Math.floor(height / 2));
  }
  return heights;
}

/**
 * Returns boxes, in frame pixels, around upright shapes that differ from the picture on both sides of them in luma and
 * in motion, the most salient first. A rink is made of horizontal bands, so such a shape is usually a person. The
 * person detector cannot do this job alone: it sees the frame at 224 px, where a skater across the rink has 10 px.
 */
export function findFigureProposals(thumbnail: Thumbnail, motionImage: Thumbnail): Box[] {
  const computeLuma = createBoxMeanFunction(thumbnail);
  const computeMotion = createBoxMeanFunction(motionImage);

  function computeContrast(x: number, y: number, width: number, height: number): number {
    const luma = computeLuma(x, y, width, height);
    const leftContrast = computeLuma(x - width, y, width, height) - luma;
    const rightContrast = computeLuma(x + width, y, width, height) - luma;
    return leftContrast * rightContrast > 0 ? Math.min(Math.abs(leftContrast), Math.abs(rightContrast)) : 0;
  }

  function computeSalience(x: number, y: number, width: number, height: number): number {
    const motion = computeMotion(x, y, width, height);
    const excessMotion =
      motion - (computeMotion(x - width, y, width, height) + computeMotion(x + width, y, width, height)) / 2;
    if (excessMotion <= 0) return 0;
    // The halves are compared separately, because a light top and dark legs would cancel out.
    const halfHeight = height / 2;
    const contrast =
      (computeContrast(x, y, width, halfHeight) + computeContrast(x, y + halfHeight, width, halfHeight)) / 2;
    return Math.sqrt(contrast * excessMotion);
  }

  const { scale } = thumbnail;
  const candidates: { box: Box; rank: number }[] = [];
  for (const height of listFigureHeights(thumbnail.height)) {
    const width = Math.round(height * FIGURE_ASPECT_RATIO);
    const step = Math.ceil(width / 3);
    for (let y = 0; y + height <= thumbnail.height; y += 2 * step) {
      for (let x = width; x + 2 * width <= thumbnail.width; x += step) {
        const salience = computeSalience(x, y, width, height);
        if (salience < MIN_SALIENCE) continue;
        // A limb has more contrast than the whole body, so the rank favors the taller box.
        const rank = salience * Math.sqrt(height);
        candidates.push({ box: { x: x * scale, y: y * scale, width: width * scale, height: height * scale }, rank });
      }
    }
  }

  const proposals: Box[] = [];
  for (const { box } of candidates.sort((first, second) => second.rank - first.rank)) {
    if (proposals.every((proposal) => computeBoxOverlap(proposal, box) <= MAX_PROPOSAL_OVERLAP)) proposals.push(box);
    if (proposals.length === MAX_PROPOSAL_COUNT) break;
  }
  return proposals;
}
