import fc from 'fast-check';

import { computeAxisCrop } from './cropCommands';

const OUTPUT_LENGTH = 1080;
const axisArbitrary = fc
  .record({
    length: fc.double({ min: 0.05, max: 1, noNaN: true }),
    position: fc.double({ min: 0, max: 1, noNaN: true }),
    frameLength: fc.integer({ min: 120, max: 3840 }),
  })
  .map(({ length, position, frameLength }) => ({ start: position * (1 - length), length, frameLength }));

test('both crops stay inside their frames', () => {
  fc.assert(
    fc.property(axisArbitrary, ({ start, length, frameLength }) => {
      const crop = computeAxisCrop(start, length, frameLength, OUTPUT_LENGTH);

      expect(crop.sourceOffset + crop.sourceLength).toBeLessThanOrEqual(frameLength);
      expect(crop.outputOffset).toBeGreaterThanOrEqual(0);
      expect(crop.outputOffset + OUTPUT_LENGTH).toBeLessThanOrEqual(crop.scaledLength);
    }),
  );
});

test('a pan of a quarter source pixel moves a fourfold magnified picture by one pixel', () => {
  const before = computeAxisCrop(100.5 / 1080, 0.25, 1080, OUTPUT_LENGTH);
  const after = computeAxisCrop(100.75 / 1080, 0.25, 1080, OUTPUT_LENGTH);

  expect(after).toEqual({ ...before, outputOffset: before.outputOffset + 1 });
});
