import { UPLOAD_PART_BYTES } from '@/domain/limits';

import { findMissingParts } from './uploadParts';

test('splits a file into full parts and a shorter last part', () => {
  expect(findMissingParts(UPLOAD_PART_BYTES + 5, [])).toEqual([
    { partNumber: 1, offsetBytes: 0, bytes: UPLOAD_PART_BYTES },
    { partNumber: 2, offsetBytes: UPLOAD_PART_BYTES, bytes: 5 },
  ]);
});

test('adds no empty part to a whole number of parts', () => {
  expect(findMissingParts(2 * UPLOAD_PART_BYTES, [])).toHaveLength(2);
});

test('counts a part of the wrong size as missing', () => {
  expect(findMissingParts(10, [{ partNumber: 1, bytes: 11, etag: 'etag' }])).toMatchObject([{ partNumber: 1 }]);
});
