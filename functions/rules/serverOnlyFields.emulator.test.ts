import {
  ACCOUNT_PATH,
  createCopy,
  isAllowed,
  setUpRulesFixture,
  updateSample,
  withServerTime,
} from '@/dev/testing/emulator/rulesFixture';
import type { CollectionName } from '@/domain/records/collections';

const fixture = setUpRulesFixture();

type FieldCase = [CollectionName, string, unknown];

/** Fields that a client creates with a fixed initial value, and that only the server changes. */
const SERVER_RESULT_FIELDS: FieldCase[] = [
  ['media', 'uploadState', 'uploaded'],
  ['media', 'objectKey', 'media/media-1/original'],
  ['media', 'thumbKey', 'media/media-1/thumbnail'],
  ['rehearsals', 'state', 'matched'],
  ['rehearsals', 'offsetMs', 100],
  ['rehearsals', 'matchConfidence', 0.9],
  ['rehearsals', 'speedRatio', 1],
  ['rehearsals', 'anchorMs', 100],
  ['rehearsals', 'unmatchedReason', 'silence'],
];

test.each([
  ['plan', 'plus'],
  ['quotaBytes', 2 ** 40],
  ['usedBytes', 1],
  ['reservedBytes', -1],
  ['feedbackBonusGranted', true],
  ['email', 'other@example.com'],
  ['authUserId', 'account-2'],
  ['role', 'admin'],
])('does not let the owner set Account.%s', async (field, value) => {
  expect(await isAllowed(fixture.owner.doc(ACCOUNT_PATH).update(withServerTime({ [field]: value })))).toBe(false);
});

test.each(SERVER_RESULT_FIELDS)('does not let the owner create %s with a value for %s', async (name, field, value) => {
  expect(await isAllowed(createCopy(fixture.owner, name, { [field]: value }))).toBe(false);
});

test.each<FieldCase>([
  ...SERVER_RESULT_FIELDS,
  ['media', 'bytes', 1],
  ['programs', 'musicFingerprint', 'fingerprint'],
  ['musicFiles', 'objectKey', 'music/other/original'],
  ['musicFiles', 'bytes', 1],
  ['studioExports', 'state', 'done'],
  ['studioExports', 'progressFraction', 1],
  ['studioExports', 'outputKey', 'studio/other/output'],
  ['studioExports', 'expiresAt', '2099-01-01T00:00:00.000Z'],
  ['feedback', 'text', 'Changed afterwards.'],
])('does not let the owner change %s.%s', async (name, field, value) => {
  expect(await isAllowed(updateSample(fixture.owner, name, { [field]: value }))).toBe(false);
});

test.each<[CollectionName, object, object]>([
  ['media', { uploadState: 'uploaded', objectKey: 'media/media-1/original' }, { trackingPathRevision: 'revision-2' }],
  ['rehearsals', { state: 'matched', offsetMs: 100 }, { manualOffsetMs: -250 }],
])('lets the owner edit %s after the server has written its fields', async (name, serverFields, changes) => {
  await fixture.runAsServer((firestore) => updateSample(firestore, name, serverFields));

  expect(await isAllowed(updateSample(fixture.owner, name, changes))).toBe(true);
});

test.each(['skaterProfiles', 'elements'] as const)("does not let %s carry another account's id", async (name) => {
  expect(await isAllowed(createCopy(fixture.owner, name, { accountId: 'account-2' }))).toBe(false);
});
