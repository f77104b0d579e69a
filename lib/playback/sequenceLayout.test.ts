import { computeSheetLayout } from './sequenceLayout';

test.each([
  [3 / 4, 3],
  [16 / 9, 2],
])('puts 6 frames of aspect ratio %s in %s columns', (cellAspectRatio, columnCount) => {
  const { cellBoxes } = computeSheetLayout(6, cellAspectRatio, 1000);

  expect(new Set(cellBoxes.map((box) => box.x)).size).toBe(columnCount);
});

test('centers an incomplete last row', () => {
  const lastBox = computeSheetLayout(7, 16 / 9, 1000).cellBoxes[6];

  expect(lastBox.x + lastBox.width / 2).toBeCloseTo(500);
});
