import { clamp } from '@/domain/tracking/geometry';

import { COLUMN_COUNT, getRowRange, ROW_COUNT, type SearchWindow } from './searchWindow';
import { NO_SHAPE_MATCH, type ShapeMatch, type ShapeTemplate } from './shapeTemplate';

export interface Peak extends ShapeMatch {
  column: number;
  /** The mean likelihood over the figure, less that of its surroundings. */
  response: number;
}

export interface Peaks {
  peak: Peak;
  /** The nearest other peak with a similar response. */
  rival?: Peak;
}

/** A typical correlation is about twice a typical response. */
const SHAPE_WEIGHT = 0.6;
/** The legs count more than the head, because ice is a simpler background than the stands. */
const LEG_EMPHASIS = 0.5;

/** As fractions of the skater's height. */
const VERTICAL_RADIUS = 0.62;
const BODY_RADIUS = 0.22;
const SURROUND_RADIUS = 0.52;
const SURROUND_WEIGHT = 0.7;
/** A second figure is at least this far from the first, with at least this fraction of its response. */
const MIN_RIVAL_DISTANCE = 0.3;
const MIN_RIVAL_RESPONSE = 0.35;

/** Returns the mean likelihood of each column over the rows in which the skater is expected. */
function projectColumns({ centerRow, heightInRows }: SearchWindow, likelihoods: Float32Array): Float32Array {
  const profile = new Float32Array(COLUMN_COUNT);
  const radius = heightInRows * VERTICAL_RADIUS;
  const [startRow, endRow] = getRowRange(centerRow, 2 * radius);
  const rowWeights = Array.from({ length: endRow - startRow }, (_, index) => {
    const offset = (startRow + index + 0.5 - centerRow) / radius;
    return Math.max(1e-3, Math.max(0, 1 - offset ** 4) * (1 + LEG_EMPHASIS * offset));
  });
  const totalWeight = rowWeights.reduce((sum, weight) => sum + weight, 0);
  const rowCount = rowWeights.length;
  const stride = COLUMN_COUNT;
  for (let column = 0; column < stride; column++) {
    let sum = 0;
    for (let row = 0, index = startRow * stride + column; row < rowCount; row++, index += stride) {
      sum += rowWeights[row]! * likelihoods[index]!;
    }
    profile[column] = sum / totalWeight;
  }
  return profile;
}

/** Returns the center-surround response and the shape match of each column. */
function computeResponses(profile: Float32Array, window: SearchWindow, shape: ShapeTemplate | null): Peak[] {
  const { heightInColumns } = window;
  const bodyRadius = Math.max(2, heightInColumns * BODY_RADIUS);
  const surroundRadius = Math.ceil((bodyRadius * SURROUND_RADIUS) / BODY_RADIUS);

  const responses: Peak[] = [];
  for (let column = 0; column < COLUMN_COUNT; column++) {
    let bodySum = 0;
    let bodyWeight = 0;
    let surroundSum = 0;
    let surroundCount = 0;
    const lastColumn = Math.min(COLUMN_COUNT - 1, column + surroundRadius);
    for (let other = Math.max(0, column - surroundRadius); other <= lastColumn; other++) {
      const weight = 1 - (other < column ? column - other : other - column) / bodyRadius;
      if (weight > 0) {
        bodySum += weight * profile[other]!;
        bodyWeight += weight;
      } else {
        surroundSum += profile[other]!;
        surroundCount++;
      }
    }
    const response = bodySum / bodyWeight - (SURROUND_WEIGHT * surroundSum) / (surroundCount || 1);
    const { correlation, rowShift } = shape?.match(window, column + 0.5) ?? NO_SHAPE_MATCH;
    responses.push({ column: column + 0.5, response, correlation, rowShift });
  }
  return responses;
}

/**
 * Finds the column that looks most like an upright figure of the skater's colors and shape. A peak at `searchRadius` skater
 * heights from the window's center needs twice the score, which keeps the tracker from jumping to a neighbor.
 */
export function findPeaks(
  window: SearchWindow,
  likelihoods: Float32Array,
  shape: ShapeTemplate | null,
  searchRadius: number,
): Peaks {
  const { centerColumn, heightInColumns } = window;
  const responses = computeResponses(projectColumns(window, likelihoods), window, shape);
  const getScore = ({ column, response, correlation }: Peak): number =>
    (response + SHAPE_WEIGHT * correlation) / (1 + ((column - centerColumn) / (heightInColumns * searchRadius)) ** 2);
  const peak = responses.reduce((best, candidate) => (getScore(candidate) > getScore(best) ? candidate : best));

  const getDistance = ({ column }: Peak): number => Math.abs(column - peak.column) / heightInColumns;
  const rivals = responses.filter(
    (candidate, index) =>
      candidate.response > MIN_RIVAL_RESPONSE * peak.response &&
      getDistance(candidate) > MIN_RIVAL_DISTANCE &&
      candidate.response >= (responses[index - 1]?.response ?? 0) &&
      candidate.response > (responses[index + 1]?.response ?? 0),
  );
  return { peak, rival: rivals.sort((first, second) => getDistance(first) - getDistance(second))[0] };
}

/**
 * Finds the block of `rowCount` cells in one column with the highest likelihood, among those whose center `isAllowed`
 * accepts. Returns its center in cells, or null when no such cell has a color of the skater.
 */
export function findBestBlock(
  likelihoods: Float32Array,
  rowCount: number,
  isAllowed: (column: number, row: number) => boolean,
): { column: number; row: number } | null {
  const blockRowCount = clamp(Math.round(rowCount), 1, ROW_COUNT);
  let best = null;
  let bestSum = 0;
  for (let column = 0; column < COLUMN_COUNT; column++) {
    let sum = 0;
    for (let row = 0, index = column; row < ROW_COUNT; row++, index += COLUMN_COUNT) {
      sum += likelihoods[index]! - (row < blockRowCount ? 0 : likelihoods[index - blockRowCount * COLUMN_COUNT]!);
      if (sum <= bestSum || row + 1 < blockRowCount) continue;
      const block = { column: column + 0.5, row: row + 1 - blockRowCount / 2 };
      if (!isAllowed(block.column, block.row)) continue;
      bestSum = sum;
      best = block;
    }
  }
  return best;
}
