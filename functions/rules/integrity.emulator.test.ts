import {
  createCopy,
  getRecordPath,
  getSamplePath,
  isAllowed,
  SAMPLE_RECORDS,
  setUpRulesFixture,
  updateSample,
  withServerTime,
  writeTombstone,
} from '@/dev/testing/emulator/rulesFixture';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { PARENT_RELATIONS } from '@/domain/records/collections';

const fixture = setUpRulesFixture();
const { activities: activity, media, segments: segment } = SAMPLE_RECORDS;

describe('updatedAt', () => {
  test("denies a creation with the device's time", async () => {
    expect(await isAllowed(createCopy(fixture.owner, 'activities', { updatedAt: new Date(0) }))).toBe(false);
  });

  test('denies an update that leaves it unchanged', async () => {
    await updateSample(fixture.owner, 'activities', { title: 'First' });

    expect(await isAllowed(fixture.owner.doc(getSamplePath('activities')).update({ title: 'Second' }))).toBe(false);
  });
});

describe('tombstones', () => {
  test('denies a deletion without a tombstone', async () => {
    expect(await isAllowed(fixture.owner.doc(getSamplePath('media')).delete())).toBe(false);
  });

  test('denies a deletion whose tombstone names another collection', async () => {
    await writeTombstone(fixture.owner, 'segments', media.id);

    expect(await isAllowed(fixture.owner.doc(getSamplePath('media')).delete())).toBe(false);
  });

  test("denies changing a tombstone's collection", async () => {
    await writeTombstone(fixture.owner, 'segments', media.id);

    expect(await isAllowed(writeTombstone(fixture.owner, 'media', media.id))).toBe(false);
  });

  test('allows a replayed deletion', async () => {
    async function deleteSegment() {
      await writeTombstone(fixture.owner, 'segments', segment.id);
      await fixture.owner.doc(getSamplePath('segments')).delete();
    }
    await deleteSegment();

    expect(await isAllowed(deleteSegment())).toBe(true);
  });

  test('denies recreating a deleted id', async () => {
    const document = fixture.owner.doc(getSamplePath('segments'));
    await writeTombstone(fixture.owner, 'segments', segment.id);
    await document.delete();

    expect(await isAllowed(document.set(withServerTime(segment)))).toBe(false);
  });

  test('denies an edit of a record that has a tombstone', async () => {
    await writeTombstone(fixture.owner, 'activities', activity.id);

    expect(await isAllowed(updateSample(fixture.owner, 'activities', { title: 'Too late' }))).toBe(false);
  });

  test('denies a tombstone with content', async () => {
    const tombstone = withServerTime({ id: segment.id, collection: 'segments', comment: 'kept forever' });

    expect(await isAllowed(fixture.owner.doc(getRecordPath('tombstones', segment.id)).set(tombstone))).toBe(false);
  });
});

describe('parents', () => {
  const relations = PARENT_RELATIONS.filter(({ collection }) => !['programs', 'studioExports'].includes(collection));

  test.each(relations)('denies creating $collection below missing $parentCollection', async (relation) => {
    await fixture.runAsServer((firestore) => firestore.doc(getSamplePath(relation.parentCollection)).delete());

    expect(await isAllowed(createCopy(fixture.owner, relation.collection))).toBe(false);
  });

  test.each(relations)('denies creating $collection below $parentCollection with a tombstone', async (relation) => {
    await writeTombstone(fixture.owner, relation.parentCollection, SAMPLE_RECORDS[relation.parentCollection].id);

    expect(await isAllowed(createCopy(fixture.owner, relation.collection))).toBe(false);
  });

  test('allows moving an activity to another skater', async () => {
    const skater = withServerTime({ ...SAMPLE_RECORDS.skaterProfiles, id: 'skater-2' });
    await fixture.owner.doc(getRecordPath('skaterProfiles', 'skater-2')).set(skater);

    expect(await isAllowed(updateSample(fixture.owner, 'activities', { skaterId: 'skater-2' }))).toBe(true);
  });

  test.each([
    ['activities', 'skaterId'],
    ['media', 'activityId'],
    ['programs', 'referenceMediaId'],
  ] as const)('denies pointing %s.%s at a record that the account does not have', async (name, field) => {
    expect(await isAllowed(updateSample(fixture.owner, name, { [field]: 'unknown' }))).toBe(false);
  });

  test('allows renaming a program whose reference video was deleted', async () => {
    await writeTombstone(fixture.owner, 'media', media.id);

    expect(await isAllowed(updateSample(fixture.owner, 'programs', { name: 'Bolero' }))).toBe(true);
  });
});

describe.each([
  ['creation', createCopy],
  ['update', updateSample],
])('segment bounds at %s', (_operation, write) => {
  test.each([
    [0, MIN_SEGMENT_DURATION_MS, true],
    [0, MIN_SEGMENT_DURATION_MS - 1, false],
    [5000, 4000, false],
    [0, media.durationMs!, true],
    [0, media.durationMs! + 1, false],
  ])('startMs %i with endMs %i is allowed: %s', async (startMs, endMs, expectedIsAllowed) => {
    expect(await isAllowed(write(fixture.owner, 'segments', { startMs, endMs }))).toBe(expectedIsAllowed);
  });
});
