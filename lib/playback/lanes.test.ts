import { assignLanes } from './lanes';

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
