import type { Box } from '@/domain/tracking/geometry';

/** Fractions of the picture's width. */
const GAP_FRACTION = 0.008;
const FOOTER_FRACTION = 0.12;

const PREFERRED_GRID_ASPECT_RATIO = 4 / 3;
const EMPTY_CELL_PENALTY = 0.3;

/** Returns the column count whose grid is nearest to a photo's shape and has the fewest empty cells. */
function chooseColumnCount(frameCount: number, cellAspectRatio: number): number {
  const penalties = Array.from({ length: frameCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(frameCount / columnCount);
    const shapePenalty = Math.abs(Math.log((columnCount * cellAspectRatio) / rowCount / PREFERRED_GRID_ASPECT_RATIO));
    return shapePenalty + EMPTY_CELL_PENALTY * (columnCount * rowCount - frameCount);
  });
  return penalties.indexOf(Math.min(...penalties)) + 1;
}

export interface SheetLayout {
  height: number;
  gap: number;
  footerHeight: number;
  /** In reading order. An incomplete last row is centered. */
  cellBoxes: Box[];
}

export function computeSheetLayout(frameCount: number, cellAspectRatio: number, width: number): SheetLayout {
  const columnCount = chooseColumnCount(frameCount, cellAspectRatio);
  const gap = GAP_FRACTION * width;
  const footerHeight = FOOTER_FRACTION * width;
  const cellWidth = (width - gap) / columnCount - gap;
  const cellHeight = cellWidth / cellAspectRatio;

  const cellBoxes = Array.from({ length: frameCount }, (_, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const emptyCellCount = Math.max(0, (rowIndex + 1) * columnCount - frameCount);
    const x = gap + ((index % columnCount) + emptyCellCount / 2) * (cellWidth + gap);
    return { x, y: gap + rowIndex * (cellHeight + gap), width: cellWidth, height: cellHeight };
  });
  const height = Math.ceil(frameCount / columnCount) * (cellHeight + gap) + footerHeight;
  return { height, gap, footerHeight, cellBoxes };
}
