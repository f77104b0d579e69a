import { assignLanes, findNearestBox } from './lanes';

const getLaneIndexes = (bounds: [number, number][]) =>
  assignLanes(bounds.map(([startMs, endMs]) => ({ startMs, endMs }))).map(({ laneIndex }) => laneIndex);

test('keeps adjacent ranges in one lane', () => {
  expect(
    getLaneIndexes([
      [0, 10],
      [10, 20],
    ]),
  ).toEqual([0, 0]);
});

test('moves an overlapping range to the next lane and reuses the first when it is free', () => {
  expect(
    getLaneIndexes([
      [12, 30],
      [0, 10],
      [5, 20],
    ]),
  ).toEqual([0, 1, 0]);
});

test.each([
  ['inside a wide box, near the center of a narrow one', { x: 98, y: 20 }, 'wide'],
  ['beside a narrow box', { x: 125, y: 20 }, 'narrow'],
  ['in a lower lane, under a box', { x: 20, y: 70 }, 'wide'],
])('finds the nearest box for a point %s', (_, point, expectedName) => {
  const boxes = [
    { name: 'wide', x: 0, y: 0, width: 100, height: 40 },
    { name: 'narrow', x: 102, y: 0, width: 8, height: 40 },
    { name: 'lower', x: 90, y: 48, width: 100, height: 40 },
  ];

  expect(findNearestBox(boxes, point)?.name).toBe(expectedName);
});
