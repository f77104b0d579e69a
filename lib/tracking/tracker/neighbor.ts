/** Distances are in skater heights, and speeds in skater heights per frame. */
const MIN_SEPARATE_DISTANCE = 0.6;
const MAX_PREDICTION_ERROR = 0.3;
const MIN_SIDE_DISTANCE = 0.1;
const MAX_HIDDEN_FRAME_COUNT = 10;
const SPEED_RATE = 0.4;

/**
 * A similar figure beside the skater. While the two overlap they cannot be told apart, so its offset from the skater,
 * which a pan does not affect, is extrapolated to tell on which side each of them comes out.
 */
export class Neighbor {
  private offset: number | null = null;
  private speed = 0;
  private observationCount = 0;
  private hiddenFrameCount = 0;

  /**
   * `offset` is that of the second figure from the presumed skater, or null when there is only one. Returns true when
   * the second figure is in fact the skater.
   */
  update(offset: number | null): boolean {
    const expectedOffset = this.offset === null ? null : this.offset + this.speed;
    if (offset === null) {
      const isOverlapping = expectedOffset !== null && Math.abs(expectedOffset) < MIN_SEPARATE_DISTANCE;
      this.offset = isOverlapping && ++this.hiddenFrameCount <= MAX_HIDDEN_FRAME_COUNT ? expectedOffset : null;
      return false;
    }

    const isSwapped =
      expectedOffset !== null &&
      this.hiddenFrameCount > 0 &&
      this.observationCount >= 3 &&
      expectedOffset * Math.sign(offset) < -MIN_SIDE_DISTANCE &&
      Math.abs(expectedOffset + offset) < MAX_PREDICTION_ERROR;
    const actualOffset = isSwapped ? -offset : offset;
    if (expectedOffset !== null && Math.abs(actualOffset - expectedOffset) < MAX_PREDICTION_ERROR) {
      this.speed += Math.max(SPEED_RATE, 1 / this.observationCount++) * (actualOffset - expectedOffset);
      this.offset = actualOffset;
    } else {
      // A figure that first appears close by is more likely the skater's own free leg.
      this.offset = Math.abs(offset) < MIN_SEPARATE_DISTANCE ? null : offset;
      this.speed = 0;
      this.observationCount = 1;
    }
    this.hiddenFrameCount = 0;
    return isSwapped;
  }
}
