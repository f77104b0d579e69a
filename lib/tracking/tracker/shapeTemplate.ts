import { clamp } from '@/domain/tracking/geometry';

import { CELL_COUNT, COLUMN_COUNT, ROW_COUNT, type SearchWindow } from './searchWindow';

const TEMPLATE_COLUMN_COUNT = 11;
const TEMPLATE_ROW_COUNT = 16;
const TEMPLATE_CELL_COUNT = TEMPLATE_COLUMN_COUNT * TEMPLATE_ROW_COUNT;
/** As a fraction of the skater's height. */
const TEMPLATE_WIDTH = 0.46;
/** The brightness step at which an edge has half of the full strength. Dim and bright edges then count alike. */
const HALF_EDGE_STEP = 16;
/** Empty cells before and after the window's edges, for a template that reaches past the window. */
const EDGE_PADDING = CELL_COUNT;
const MAX_COLUMN_SHIFT = 6;
const MAX_ROW_SHIFT = 1;
/** Keeps the correlation of a patch without edges near zero. */
const ENERGY_REGULARIZATION = 2;

export interface ShapeMatch {
  /** The normalized correlation, between 0 and 1. */
  correlation: number;
  rowShift: number;
}

export const NO_SHAPE_MATCH: ShapeMatch = { correlation: 0, rowShift: 0 };

function getCellIndex(column: number, row: number): number {
  return EDGE_PADDING + clamp(Math.floor(row), 0, ROW_COUNT - 1) * COLUMN_COUNT + Math.floor(column);
}

/** The skater's vertical edges over the last frames. Unlike the colors, they survive a change of lighting. */
export class ShapeTemplate {
  private readonly edges = new Float32Array(CELL_COUNT + 2 * EDGE_PADDING);
  private readonly template = new Float32Array(TEMPLATE_CELL_COUNT);
  private readonly offsets = new Int16Array(TEMPLATE_CELL_COUNT);
  private templateEnergy = 0;

  /** Extracts the edges of a window. Call it before `match` and `learn`. */
  prepare({ colors, heightInColumns, heightInRows }: SearchWindow): void {
    const { edges, offsets } = this;
    const halfStep = HALF_EDGE_STEP;
    const padding = EDGE_PADDING;
    let left = 0;
    let middle = 0;
    for (let index = 0, endIndex = CELL_COUNT - 1; index < endIndex; index++) {
      const color = colors[index + 1]!;
      const right = ((color & 255) + ((color >> 8) & 255) + ((color >> 16) & 255)) / 3;
      const step = right - left;
      edges[padding + index] = step / (halfStep + (step < 0 ? -step : step));
      left = middle;
      middle = right;
    }
    for (let row = 0, index = 0; row < TEMPLATE_ROW_COUNT; row++) {
      const rowOffset = Math.round(((row + 0.5) / TEMPLATE_ROW_COUNT - 0.5) * heightInRows) * COLUMN_COUNT;
      for (let column = 0; column < TEMPLATE_COLUMN_COUNT; column++) {
        offsets[index++] =
          rowOffset + Math.round(((column + 0.5) / TEMPLATE_COLUMN_COUNT - 0.5) * TEMPLATE_WIDTH * heightInColumns);
      }
    }
  }

  /** Correlates the template with the edges around `column`, at the best of the rows near the window's center. */
  match({ centerColumn, centerRow }: SearchWindow, column: number): ShapeMatch {
    let best = NO_SHAPE_MATCH;
    if (Math.abs(column - centerColumn) > MAX_COLUMN_SHIFT) return best;
    const { edges, template, offsets } = this;
    const cellCount = TEMPLATE_CELL_COUNT;
    for (let rowShift = -MAX_ROW_SHIFT; rowShift <= MAX_ROW_SHIFT; rowShift++) {
      const centerIndex = getCellIndex(column, centerRow + rowShift);
      let product = 0;
      let energy = ENERGY_REGULARIZATION;
      for (let index = 0; index < cellCount; index++) {
        const edge = edges[centerIndex + offsets[index]!]!;
        product += edge * template[index]!;
        energy += edge * edge;
      }
      const correlation = product / Math.sqrt(energy * (this.templateEnergy + ENERGY_REGULARIZATION));
      if (correlation > best.correlation) best = { correlation, rowShift };
    }
    return best;
  }

  learn(column: number, row: number, rate: number): void {
    const { edges, template, offsets } = this;
    const centerIndex = getCellIndex(column, row);
    let energy = 0;
    for (let index = 0; index < TEMPLATE_CELL_COUNT; index++) {
      template[index]! += rate * (edges[centerIndex + offsets[index]!]! - template[index]!);
      energy += template[index]! ** 2;
    }
    this.templateEnergy = energy;
  }
}
