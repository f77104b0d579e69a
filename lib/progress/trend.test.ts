import { computeTrend } from './trend';

test('gives no trend for five values', () => {
  expect(computeTrend([1, 1, 1, 0, 0], 0.1)).toBeNull();
});

test.each([
  ['up', [1, 1, 0, 1, 0, 0]],
  ['down', [0, 0, 1, 1, 1, 0]],
  ['steady', [1, 0, 1, 0, 1, 1]],
])('is %s for the newest-first values %j', (direction, values) => {
  expect(computeTrend(values, 0.1)?.direction).toBe(direction);
});

test('counts a change of exactly minChange', () => {
  const values = [...Array(7).fill(1), ...Array(3).fill(0), ...Array(6).fill(1), ...Array(4).fill(0)];

  expect(computeTrend(values, 0.1)?.direction).toBe('up');
});

test('ignores the values before the last twenty', () => {
  expect(computeTrend([...Array(20).fill(1), ...Array(20).fill(0)], 0.1)?.direction).toBe('steady');
});
