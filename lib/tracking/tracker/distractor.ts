import type { Figure } from './figureScore';

/** In skater heights. */
const MAX_STEP = 0.4;
const MIN_SKATER_DISTANCE = 0.5;
const ENTRY_ZONE_WIDTH = 1;
/** A fast pan moves a distant skater by more than their height in one frame. */
const MIN_ENTRY_ZONE_WIDTH_PX = 40;

/** True when `x` is near the side of the frame at which the skater, last seen as `figure`, left it. */
export function isInEntryZone(x: number, figure: Figure): boolean {
  return Math.abs(x - figure.x) < Math.max(MIN_ENTRY_ZONE_WIDTH_PX, ENTRY_ZONE_WIDTH * figure.height);
}

/**
 * A similar figure that is known to be someone else, because it was seen apart from the skater. Without it, that figure
 * would become the target whenever the skater is hidden or out of the frame. Positions are in frame pixels.
 */
export class Distractor {
  private x: number | null = null;

  /** Records the second figure of a frame in which the skater was found as `figure`. */
  observe(x: number | null, figure: Figure): void {
    this.x = x !== null && Math.abs(x - figure.x) > MIN_SKATER_DISTANCE * figure.height ? x : null;
  }

  isNear(x: number, figure: Figure): boolean {
    return this.x !== null && Math.abs(x - this.x) < MAX_STEP * figure.height;
  }

  /** Returns whether the best match, at `x`, is someone other than the skater expected at `figure`, and if so follows it. */
  claimMatch(x: number, figure: Figure, hasSkaterLeftFrame: boolean): boolean {
    const isDistractor = hasSkaterLeftFrame
      ? this.isNear(x, figure) || !isInEntryZone(x, figure)
      : this.isNear(x, figure) && Math.abs(x - figure.x) > MIN_SKATER_DISTANCE * figure.height;
    this.x = isDistractor ? x : null;
    return isDistractor;
  }
}
