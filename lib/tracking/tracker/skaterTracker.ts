import {
  clamp,
  interpolate,
  normalizeBox,
  type NormalizedBox,
  type Point,
  type Size,
} from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

import { AppearanceModel } from './appearanceModel';
import { ContrastStrip } from './contrast';
import { findInitialFigure, MIN_FIGURE_HEIGHT, MIN_FIGURE_WIDTH, type Figure } from './initialFigure';
import { Neighbor } from './neighbor';
import { findBestBlock, findPeaks, type Peak } from './peakSearch';
import { getRowRange, SearchWindow } from './searchWindow';
import { measureSilhouette } from './silhouette';

// Rates are per frame at TRACKER_FRAME_RATE, and distances are in skater heights.
const SEARCH_RADIUS = 0.45;
const SEARCH_RADIUS_GROWTH = 0.3;
const VELOCITY_RATE = 0.5;
const VELOCITY_RETENTION = 0.9;
const VERTICAL_RATE = 0.5;
const HEIGHT_RATE = 0.1;
const WIDTH_RATE = 0.3;
const MAX_FIGURE_WIDTH = 0.9;
const COLOR_RATE = 0.06;
const RESPONSE_RATE = 0.05;
const SLOPE_RATE = 0.5;
const SLOPE_RETENTION = 0.98;
const MAX_SLOPE = 0.4;

/** Responses relative to the usual one: below the first the skater is missed, and above the second found again. */
const MISS_CONFIDENCE = 0.25;
const REDETECTION_CONFIDENCE = 0.55;
/** For this many missed frames, as behind another skater, the box continues at constant velocity. */
const MAX_COAST_FRAME_COUNT = 3;
const MAX_SPEED = 0.3;
/** A figure found again must stand on ground of at least this fraction of the usual brightness. */
const MIN_GROUND_BRIGHTNESS = 0.8;

/** A dark top against dark stands has no outline. The box is extended upward by at most this much to include it. */
const MAX_HIDDEN_TOP = 0.35;
const HIDDEN_TOP_RATE = 0.2;

/**
 * Follows one skater from a tap. Each frame it finds the column where the skater's colors stand out from their bands of
 * the rink, fits a silhouette there for the size, and updates the colors from the cells that contrast with their sides.
 */
export class SkaterTracker {
  private readonly window = new SearchWindow();
  private readonly strip = new ContrastStrip();
  private readonly model = new AppearanceModel();
  private readonly neighbor = new Neighbor();
  private readonly frameSize: Size;
  private readonly figure: Figure;
  private velocityX = 0;
  /** The slope of the boards in the frame. */
  private slope = 0;
  private hiddenTop = 0;
  private usualResponse: number;
  private usualGroundBrightness = 0;
  private trackedFrameCount = 1;
  /** Frames since the tap or the last loss, during which the distance to the skater may have changed. */
  private sizedFrameCount = 1;
  private missedFrameCount = 0;
  private hasLeftFrame = false;

  /** `point` is a normalized point of `frame` on or near the skater. */
  constructor(frame: TrackerFrame, point: Point) {
    const { window, strip, model } = this;
    this.frameSize = { width: frame.width, height: frame.height };
    const tap = { x: clamp(point.x, 0, 1) * frame.width, y: clamp(point.y, 0, 1) * frame.height };
    for (let iteration = 0; iteration < 4; iteration++) {
      window.sample(frame, tap, Math.min(frame.width, frame.height) * 0.3, this.slope);
      this.updateSlope(1);
    }

    this.figure = findInitialFigure(frame, tap, this.slope, window, strip);
    window.sample(frame, this.figure, this.figure.height, this.slope);
    strip.measure(window, window.centerColumn, this.figure.width / window.cellWidth, null);
    model.learn(window, strip, window.centerRow, 1);
    this.usualResponse = this.search(frame, this.figure, SEARCH_RADIUS).peak.response * 0.8;
  }

  /** Returns the skater's box in the next frame, or null while the skater is lost. */
  update(frame: TrackerFrame): NormalizedBox | null {
    const { figure } = this;
    figure.x = clamp(figure.x + this.velocityX, 0, frame.width);
    figure.y = clamp(figure.y, 0, frame.height);
    const searchRadius = SEARCH_RADIUS * (1 + SEARCH_RADIUS_GROWTH * Math.min(this.missedFrameCount, 4));
    const { peak, rival } = this.search(frame, figure, searchRadius);
    const isSwapped = this.neighbor.update(rival ? (rival.column - peak.column) / this.window.heightInColumns : null);
    if (rival && isSwapped) this.velocityX = 0;
    const minConfidence = this.isLost() ? REDETECTION_CONFIDENCE : MISS_CONFIDENCE;
    if (peak.response > minConfidence * this.usualResponse) this.follow(rival && isSwapped ? rival : peak);
    else this.handleMiss(frame);
    return this.getBox();
  }

  getBox(): NormalizedBox | null {
    if (this.isLost()) return null;
    const { x, y, width, height } = this.figure;
    const left = Math.max(0, x - width / 2);
    const top = Math.max(0, y - height * (0.5 + this.hiddenTop));
    const right = clamp(x + width / 2, left, this.frameSize.width);
    const bottom = clamp(y + height / 2, top, this.frameSize.height);
    return normalizeBox({ x: left, y: top, width: right - left, height: bottom - top }, this.frameSize);
  }

  private isLost(): boolean {
    return this.missedFrameCount > MAX_COAST_FRAME_COUNT;
  }

  private search(frame: TrackerFrame, center: Point, searchRadius: number): ReturnType<typeof findPeaks> {
    this.window.sample(frame, center, this.figure.height, this.slope);
    this.model.evaluate(this.window);
    return findPeaks(this.window, this.model.likelihoods, searchRadius);
  }

  private updateSlope(rate: number): void {
    this.slope = clamp(this.slope + rate * this.window.measureResidualSlope(), -MAX_SLOPE, MAX_SLOPE) * SLOPE_RETENTION;
  }

  private follow(peak: Peak): void {
    const { window, strip, model, figure } = this;
    strip.measure(window, peak.column, figure.width / window.cellWidth, model.likelihoods);
    const silhouette = measureSilhouette(window, strip, model.likelihoods);
    const column = (peak.column + silhouette.centerColumn) / 2;
    const row = interpolate(window.centerRow, silhouette.centerRow, VERTICAL_RATE);
    const center = window.getFramePoint(column, row);
    if (this.missedFrameCount === 0) {
      this.velocityX = (this.velocityX + VELOCITY_RATE * (center.x - figure.x)) * VELOCITY_RETENTION;
    }
    if (this.isLost()) this.sizedFrameCount = 1;
    this.missedFrameCount = 0;

    // Until a rate's own time constant is reached, each estimate is the mean of the frames so far.
    const initialRate = 1 / ++this.trackedFrameCount;
    const growth =
      clamp(silhouette.rowCount / window.heightInRows, 0.6, 1.5) ** Math.max(HEIGHT_RATE, 1 / ++this.sizedFrameCount);
    const height = clamp(figure.height * growth, MIN_FIGURE_HEIGHT, this.frameSize.height);
    const width = clamp(
      silhouette.columnCount * window.cellWidth,
      height * MIN_FIGURE_WIDTH,
      height * MAX_FIGURE_WIDTH,
    );
    Object.assign(figure, center, { width: interpolate(figure.width, width, WIDTH_RATE), height });

    const rowsAbove = getRowRange(row - 0.65 * window.heightInRows, 0.3 * window.heightInRows);
    const hiddenTop = MAX_HIDDEN_TOP * Math.min(1, 1.5 * model.measureTopColorShare(window, column, rowsAbove));
    this.hiddenTop = interpolate(this.hiddenTop, hiddenTop, HIDDEN_TOP_RATE);

    const confidence = Math.min(1, peak.response / this.usualResponse);
    model.learn(window, strip, row, Math.max(COLOR_RATE, initialRate) * confidence);
    this.usualResponse = interpolate(this.usualResponse, peak.response, Math.max(RESPONSE_RATE, initialRate));
    const groundBrightness = window.measureGroundBrightness(column, row, window.heightInRows);
    this.usualGroundBrightness = interpolate(
      this.usualGroundBrightness,
      groundBrightness,
      Math.max(RESPONSE_RATE, initialRate),
    );
    this.updateSlope(SLOPE_RATE);
  }

  private isNearSide(x: number, distance: number): boolean {
    return Math.min(x, this.frameSize.width - x) < distance * this.figure.height;
  }

  private handleMiss(frame: TrackerFrame): void {
    if (this.missedFrameCount++ === 0) this.hasLeftFrame = this.isNearSide(this.figure.x, 0.5);
    this.velocityX *= VELOCITY_RETENTION;
    if (this.isLost()) this.searchWholeFrame(frame);
  }

  /** Moves the search to the best match that the skater can have reached. The next frame confirms or rejects it. */
  private searchWholeFrame(frame: TrackerFrame): void {
    const { window, model, figure } = this;
    window.sample(frame, figure, Infinity, 0);
    model.evaluate(window);
    const maxDistance = figure.height * (1 + MAX_SPEED * this.missedFrameCount);
    const rowCount = figure.height / window.cellHeight;
    const block = findBestBlock(model.likelihoods, 0.7 * rowCount, (column, row) => {
      const { x, y } = window.getFramePoint(column, row);
      // A skater who left the frame comes back at a side, so a similar skater in the middle is someone else.
      return (
        Math.hypot(x - figure.x, y - figure.y) < maxDistance &&
        (!this.hasLeftFrame || this.isNearSide(x, 1)) &&
        window.measureGroundBrightness(column, row, rowCount) >= MIN_GROUND_BRIGHTNESS * this.usualGroundBrightness
      );
    });
    if (!block) return;

    const { peak } = this.search(frame, window.getFramePoint(block.column, block.row), SEARCH_RADIUS);
    if (peak.response <= REDETECTION_CONFIDENCE * this.usualResponse) return;
    Object.assign(figure, window.getFramePoint(peak.column, window.centerRow));
    this.velocityX = 0;
  }
}
