import { MAX_TRACKING_PATH_LENGTH } from '@/domain/limits';

import { decodeTrackingPath, encodeTrackingPath, getBoxAt } from './trackingPath';

const BOX = { x: 0.2, y: 0.4, width: 0.1, height: 0.3 };

describe('encoding', () => {
  test('restores a box to within one pixel of 1080p', () => {
    const [sample] = decodeTrackingPath(encodeTrackingPath([{ timeMs: 1234, box: BOX }]))!;

    for (const name of ['x', 'y', 'width', 'height'] as const) {
      expect(Math.abs(sample.box![name] - BOX[name])).toBeLessThan(1 / 1920);
    }
  });

  test('restores the time of a lost sample', () => {
    const samples = [{ timeMs: 3_600_000, box: null }];

    expect(decodeTrackingPath(encodeTrackingPath(samples))).toEqual(samples);
  });

  test('restores an empty path', () => {
    expect(decodeTrackingPath(encodeTrackingPath([]))).toEqual([]);
  });

  test('thins a path that exceeds the size limit over its whole duration', () => {
    const samples = Array.from({ length: 100_000 }, (_, index) => ({ timeMs: index * 50, box: BOX }));

    const encoded = encodeTrackingPath(samples);

    expect(encoded.length).toBeLessThanOrEqual(MAX_TRACKING_PATH_LENGTH);
    expect(decodeTrackingPath(encoded)!.at(-1)!.timeMs).toBeGreaterThan(4_999_000);
  });

  test.each(['', '2', '1abc', '100000!!!!!!!!', '100000----0000'])('rejects the malformed text "%s"', (text) => {
    expect(decodeTrackingPath(text)).toBeNull();
  });
});

describe('getBoxAt', () => {
  const samples = [
    { timeMs: 100, box: BOX },
    { timeMs: 200, box: { ...BOX, x: 0.4 } },
    { timeMs: 300, box: null },
    { timeMs: 400, box: BOX },
    { timeMs: 9000, box: BOX },
  ];

  test('interpolates between two samples', () => {
    expect(getBoxAt(samples, 150)!.x).toBeCloseTo(0.3);
  });

  test('holds the last box until the skater is lost', () => {
    expect(getBoxAt(samples, 250)).toEqual(samples[1].box);
  });

  test.each([
    ['before the first sample', 50],
    ['while the skater is lost', 350],
    ['in a long gap between samples', 5000],
    ['long after the last sample', 20_000],
  ])('returns null %s', (_, timeMs) => {
    expect(getBoxAt(samples, timeMs)).toBeNull();
  });
});
