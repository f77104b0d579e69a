import { generateMelody } from '@/dev/testing/generatedMusic';
import { MAX_REFERENCE_AUDIO_MS } from '@/domain/records/programs';

import { createFingerprint, decodeFingerprint } from './fingerprint';

const DURATION_SECONDS = 4;
const fingerprint = createFingerprint(generateMelody({ durationSeconds: DURATION_SECONDS }));

test('computes the same bytes as the stored fingerprints of format 1 hold', () => {
  const sampledBytes = Buffer.from(fingerprint.filter((_, index) => index % 101 === 0));

  expect(sampledBytes.toString('hex')).toBe(
    '018101a9955a96a55aa956a9fffce1a55a566aa56ae15a546995a4a56559aa951ff41fa9a5a6',
  );
});

test("the longest fingerprint takes less than half of Firestore's 1 MiB document limit", () => {
  const bytesPerMs = fingerprint.length / (DURATION_SECONDS * 1000);

  expect(bytesPerMs * MAX_REFERENCE_AUDIO_MS).toBeLessThan(2 ** 19);
});

test('rejects a fingerprint of another format version', () => {
  expect(() => decodeFingerprint(Uint8Array.of(0))).toThrow('format version');
});
