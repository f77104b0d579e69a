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
import { Distractor, isInEntryZone } from './distractor';
import type { Figure } from './figureScore';
import { findInitialFigure, MIN_FIGURE_HEIGHT, MIN_FIGURE_WIDTH } from './initialFigure';
import { Neighbor } from './neighbor';
import { findBestBlock, findPeaks, type Peak, type Peaks } from './peakSearch';
import { getRowRange, SearchWindow } from './searchWindow';
import { ShapeTemplate } from './shapeTemplate';
import { measureLimbSpan, measureSilhouette, type Silhouette } from './silhouette';

// Rates are per frame at TRACKER_FRAME_RATE, and distances are in skater heights.
const SEARCH_RADIUS = 0.4;
const SEARCH_RADIUS_GROWTH = 0.3;
const VELOCITY_RATE = 0.4;
const VELOCITY_RETENTION = 0.9;
const VERTICAL_RATE = 0.5;
const HEIGHT_RATE = 0.08;
const MAX_HEIGHT_RATIO = 1.6;
const WIDTH_RATE = 0.3;
const LIMB_EXTENSION_RATE = 0.6;
const MAX_FIGURE_WIDTH = 0.9;
const COLOR_RATE = 0.1;
const SHAPE_RATE = 0.15;
const RESPONSE_RATE = 0.05;
const SLOPE_RATE = 0.5;
const SLOPE_RETENTION = 0.98;
const SLOPE_ITERATION_COUNT = 4;
const MAX_SLOPE = 0.4;

/** Responses relative to the usual one: below the first the skater is missed, and above the second found again. */
const MISS_CONFIDENCE = 0.25;
const REDETECTION_CONFIDENCE = 0.65;
/** With this correlation the shape alone keeps the skater, as when the lighting changes color. */
const MIN_SHAPE_CORRELATION = 0.4;
/** Below this response the silhouette is unreliable, and the shape takes over from it. */
const CLEAR_RESPONSE = 0.35;
const MIN_SILHOUETTE_WEIGHT = 0.3;
/** Keeps a model of the background, as after a tap on empty ice, from passing as a skater. */
const MIN_USUAL_RESPONSE = 0.08;
const MIN_LEARNING_CONFIDENCE = 0.3;
/** For this many missed frames, as behind another skater, the box continues at constant velocity. */
const MAX_COAST_FRAME_COUNT = 3;
const MAX_SPEED = 0.3;
/** A skater who is first missed this near a side has left the frame. */
const MAX_EXIT_DISTANCE = 0.5;
/** A figure found again must stand on ground of at least this fraction of the usual brightness. */
const MIN_GROUND_BRIGHTNESS = 0.8;

/** A dark top against dark stands has no outline. The box is extended upward by at most this much to include it. */
const MAX_HIDDEN_TOP = 0.45;
const FULL_TOP_COLOR_SHARE = 0.67;
/** Neither have dark legs on unlit ice. The box is extended downward in proportion to the darkness of the ground. */
const MAX_HIDDEN_BOTTOM = 0.7;
const LIT_GROUND_BRIGHTNESS = 150;
/** Nor have white boots on ice. */
const BOOT_HEIGHT = 0.12;
const EXTENSION_RATE = 0.2;

/** Returns the rate of a running mean that is a plain mean until `frameCount` reaches its time constant. */
function getRate(steadyRate: number, frameCount: number): number {
  return Math.max(steadyRate, 1 / frameCount);
}

/**
 * Follows one skater from a tap. Each frame it finds the column where the skater's colors stand out from their bands of
 * the rink and the edges match the last frames. It fits a silhouette there for the size, and learns the colors from the
 * cells that contrast with their sides.
 */
export class SkaterTracker {
  private readonly window = new SearchWindow();
  private readonly strip = new ContrastStrip();
  private readonly model = new AppearanceModel();
  private readonly shape = new ShapeTemplate();
  private readonly neighbor = new Neighbor();
  private readonly distractor = new Distractor();
  private readonly frameSize: Size;
  private readonly figure: Figure;
  private velocityX = 0;
  /** The slope of the boards in the frame. */
  private slope = 0;
  private hiddenTop = 0;
  private hiddenBottom = 0;
  /** The width with arms and free leg, in frame pixels. `figure.width` is that of the trunk. */
  private limbSpan = 0;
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
    for (let iteration = 0; iteration < SLOPE_ITERATION_COUNT; iteration++) {
      window.sample(frame, tap, Math.min(frame.width, frame.height) * 0.3, this.slope);
      this.updateSlope(1);
    }

    this.figure = findInitialFigure(frame, tap, this.slope, window, strip).figure;
    window.sample(frame, this.figure, this.figure.height, this.slope);
    strip.measure(window, window.centerColumn, this.figure.width / window.cellWidth, null);
    model.learn(window, strip, window.centerRow, 1);
    this.shape.prepare(window);
    this.shape.learn(window.centerColumn, window.centerRow, 1);
    this.usualResponse = Math.max(MIN_USUAL_RESPONSE, this.search(frame, this.figure, SEARCH_RADIUS).peak.response);
  }

  /** Returns the skater's box in the next frame, or null while the skater is lost. */
  update(frame: TrackerFrame): NormalizedBox | null {
    const { figure } = this;
    figure.x = clamp(figure.x + this.velocityX, 0, frame.width);
    figure.y = clamp(figure.y, 0, frame.height);
    const searchRadius =
      SEARCH_RADIUS * (1 + SEARCH_RADIUS_GROWTH * Math.min(this.missedFrameCount, MAX_COAST_FRAME_COUNT + 1));
    const { peak, rival } = this.search(frame, figure, searchRadius);
    const isSwapped = this.neighbor.update(rival ? (rival.column - peak.column) / this.window.heightInColumns : null);
    if (rival && isSwapped) this.velocityX = 0;
    const minConfidence = this.isLost() ? REDETECTION_CONFIDENCE : MISS_CONFIDENCE;
    const isFound = peak.response > minConfidence * this.usualResponse || peak.correlation > MIN_SHAPE_CORRELATION;
    const [match, other] = rival && isSwapped ? [rival, peak] : [peak, rival];
    if (!isFound) {
      this.distractor.observe(null, figure);
      this.handleMiss(frame);
    } else if (this.distractor.claimMatch(this.getFrameX(match), figure, this.hasLeftFrame)) {
      this.handleMiss(frame);
    } else {
      this.follow(match);
      this.distractor.observe(other ? this.getFrameX(other) : null, figure);
    }
    return this.getBox();
  }

  getBox(): NormalizedBox | null {
    if (this.isLost()) return null;
    const { x, y, height } = this.figure;
    const width = Math.max(this.figure.width, this.limbSpan);
    const left = Math.max(0, x - width / 2);
    const top = Math.max(0, y - height * (0.5 + this.hiddenTop));
    const right = clamp(x + width / 2, left, this.frameSize.width);
    const bottom = clamp(y + height * (0.5 + this.hiddenBottom), top, this.frameSize.height);
    return normalizeBox({ x: left, y: top, width: right - left, height: bottom - top }, this.frameSize);
  }

  private isLost(): boolean {
    return this.missedFrameCount > MAX_COAST_FRAME_COUNT;
  }

  private getFrameX({ column }: Peak): number {
    return this.window.getFramePoint(column, 0).x;
  }

  private search(frame: TrackerFrame, center: Point, searchRadius: number): Peaks {
    this.window.sample(frame, center, this.figure.height, this.slope);
    this.model.evaluate(this.window);
    this.shape.prepare(this.window);
    return findPeaks(this.window, this.model.likelihoods, this.isLost() ? null : this.shape, searchRadius);
  }

  private updateSlope(rate: number): void {
    this.slope = clamp(this.slope + rate * this.window.measureResidualSlope(), -MAX_SLOPE, MAX_SLOPE) * SLOPE_RETENTION;
  }

  private follow(peak: Peak): void {
    const { window, strip, model, figure } = this;
    strip.measure(window, peak.column, figure.width / window.cellWidth, model.likelihoods);
    const silhouette = measureSilhouette(window, strip, model.likelihoods);
    const silhouetteWeight = Math.max(MIN_SILHOUETTE_WEIGHT, clamp(peak.response / CLEAR_RESPONSE, 0, 1) ** 2);
    const column = interpolate(peak.column, silhouette.centerColumn, silhouetteWeight / 2);
    const shapeRow = window.centerRow + peak.rowShift * (1 - silhouetteWeight);
    const row = interpolate(shapeRow, silhouette.centerRow, silhouetteWeight * VERTICAL_RATE);

    const center = window.getFramePoint(column, row);
    if (this.missedFrameCount === 0) {
      this.velocityX = (this.velocityX + VELOCITY_RATE * (center.x - figure.x)) * VELOCITY_RETENTION;
    }
    Object.assign(figure, center);
    this.sizedFrameCount = this.isLost() ? 2 : this.sizedFrameCount + 1;
    this.trackedFrameCount++;
    this.missedFrameCount = 0;
    this.hasLeftFrame = false;

    this.updateSize(silhouette, silhouetteWeight);
    const limbSpan = measureLimbSpan(window, model.likelihoods, column, row) * window.cellWidth;
    this.limbSpan = interpolate(this.limbSpan, limbSpan, limbSpan > this.limbSpan ? LIMB_EXTENSION_RATE : WIDTH_RATE);
    this.updateAppearance(column, row, peak.response);
    this.updateSlope(SLOPE_RATE);
  }

  private updateSize(silhouette: Silhouette, silhouetteWeight: number): void {
    const { window, figure } = this;
    const heightRatio = clamp(silhouette.rowCount / window.heightInRows, 1 / MAX_HEIGHT_RATIO, MAX_HEIGHT_RATIO);
    const growth = heightRatio ** (silhouetteWeight * getRate(HEIGHT_RATE, this.sizedFrameCount));
    figure.height = clamp(figure.height * growth, MIN_FIGURE_HEIGHT, this.frameSize.height);
    const widthRatio = clamp(
      (silhouette.columnCount * window.cellWidth) / figure.height,
      MIN_FIGURE_WIDTH,
      MAX_FIGURE_WIDTH,
    );
    figure.width = interpolate(figure.width, widthRatio * figure.height, WIDTH_RATE);
  }

  private updateAppearance(column: number, row: number, response: number): void {
    const { window, model, trackedFrameCount } = this;
    const rowsAbove = getRowRange(
      row - (window.heightInRows * (1 + MAX_HIDDEN_TOP)) / 2,
      window.heightInRows * MAX_HIDDEN_TOP,
    );
    const hiddenTop =
      MAX_HIDDEN_TOP * Math.min(1, model.measureTopColorShare(window, column, rowsAbove) / FULL_TOP_COLOR_SHARE);
    this.hiddenTop = interpolate(this.hiddenTop, hiddenTop, EXTENSION_RATE);

    const confidence = clamp(response / this.usualResponse, MIN_LEARNING_CONFIDENCE, 1);
    model.learn(window, this.strip, row, confidence * getRate(COLOR_RATE, trackedFrameCount));
    this.shape.learn(column, row, getRate(SHAPE_RATE, trackedFrameCount));

    const rate = getRate(RESPONSE_RATE, trackedFrameCount);
    const groundBrightness = window.measureGroundBrightness(column, row, window.heightInRows);
    this.usualResponse = Math.max(MIN_USUAL_RESPONSE, interpolate(this.usualResponse, response, rate));
    this.usualGroundBrightness = interpolate(this.usualGroundBrightness, groundBrightness, rate);

    const hiddenBottom = Math.max(
      BOOT_HEIGHT,
      MAX_HIDDEN_BOTTOM * (1 - this.usualGroundBrightness / LIT_GROUND_BRIGHTNESS),
    );
    this.hiddenBottom = interpolate(this.hiddenBottom, hiddenBottom, EXTENSION_RATE);
  }

  private handleMiss(frame: TrackerFrame): void {
    const { x, height } = this.figure;
    if (this.missedFrameCount++ === 0) this.hasLeftFrame = Math.min(x, frame.width - x) < MAX_EXIT_DISTANCE * height;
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
      // A skater who left the frame returns at the same side, so a similar skater elsewhere is someone else.
      return (
        Math.hypot(x - figure.x, y - figure.y) < maxDistance &&
        (!this.hasLeftFrame || isInEntryZone(x, figure)) &&
        !this.distractor.isNear(x, figure) &&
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
