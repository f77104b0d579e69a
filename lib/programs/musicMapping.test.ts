import { buildRehearsal } from '@/dev/testing/factories';

import {
  createConstantMapping,
  describeMapping,
  getMusicMapping,
  invertMapping,
  mapTime,
  parseOffset,
} from './musicMapping';

const FAST_MAPPING = { offsetMs: 2_000, anchorMs: 100_000, speedRatio: 1.01 };

test('a manual offset takes precedence over the match', () => {
  const rehearsal = buildRehearsal({ state: 'matched', ...FAST_MAPPING, manualOffsetMs: 0 });

  expect(getMusicMapping(rehearsal)).toEqual(createConstantMapping(0));
});

test('the best guess of an unmatched rehearsal is not a mapping', () => {
  expect(getMusicMapping(buildRehearsal({ state: 'unmatched', ...FAST_MAPPING }))).toBeNull();
});

test('faster music reaches a later time of the reference sooner', () => {
  expect(mapTime(FAST_MAPPING, 201_000)).toBe(202_000);
});

test('the inverse mapping returns to the reference time', () => {
  expect(mapTime(invertMapping(FAST_MAPPING), 202_000)).toBe(201_000);
});

test.each([
  [createConstantMapping(1_400), 'The music comes 1.4 s later than in the reference video.'],
  [createConstantMapping(-72_000), 'The music comes 1:12 earlier than in the reference video.'],
  [createConstantMapping(25), 'The music comes at the same time as in the reference video.'],
  [FAST_MAPPING, 'The music comes 2.0 s later than in the reference video. It plays 1.0% faster.'],
])('describes %j in plain words', (mapping, expectedText) => {
  expect(describeMapping(mapping)).toBe(expectedText);
});

test.each([
  ['2.5', 2_500],
  [' +2,5 s ', 2_500],
  ['-2.5', -2_500],
  ['− 2.5', -2_500],
  ['-1:05', -65_000],
  ['-0', 0],
  ['', null],
  ['-', null],
  ['soon', null],
])('parses the offset "%s" as %s', (text, expectedOffsetMs) => {
  expect(parseOffset(text)).toBe(expectedOffsetMs);
});
