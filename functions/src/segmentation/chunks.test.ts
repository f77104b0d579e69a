import { planChunks } from './chunks';

test('reads a short clip as one chunk', () => {
  expect(planChunks(20_500, 8)).toEqual([{ ownStartMs: 0, readRange: { startMs: 0, endMs: 20_500 } }]);
});

test('spreads a long clip over all workers', () => {
  expect(planChunks(360_000, 8)).toHaveLength(8);
});

test('gives each instant to exactly one chunk', () => {
  const chunks = planChunks(100_700, 8);

  expect([...chunks.map(({ ownStartMs }) => ownStartMs), 100_700]).toEqual([
    0,
    ...chunks.map(({ readRange }) => readRange.endMs),
  ]);
});

test('starts reading a later chunk inside the previous one', () => {
  const [first, second] = planChunks(50_000, 8);

  expect(second!.readRange.startMs).toBeLessThan(first!.readRange.endMs);
});
