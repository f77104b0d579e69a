import { createTestAccount } from '@/dev/testing/emulator/testAccount';
import { resolveElement } from '@/domain/elements/resolveElement';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/domain/records/collections';
import { findRangeViolation } from '@/domain/segments';
import { parseRecord, requireAccount } from '@/functions/src/database/records';
import { getAccountCollection } from '@/functions/src/database/references';

import { AccountWriter } from './accountWriter';
import { addDemoLog } from './demoLog';

/** Covers rendering every clip when the cache is empty. */
const SEED_TIMEOUT_MS = 600_000;

let accountId: string;

async function listRecords<Name extends CollectionName>(name: Name): Promise<RecordOf<Name>[]> {
  return (await getAccountCollection(accountId, name).get()).docs.map((snapshot) => parseRecord(name, snapshot));
}

beforeAll(async () => {
  accountId = (await createTestAccount()).id;
  await addDemoLog(new AccountWriter(accountId));
}, SEED_TIMEOUT_MS);

test("every record satisfies its collection's schema", async () => {
  await expect(Promise.all(COLLECTION_NAMES.map(listRecords))).resolves.toHaveLength(COLLECTION_NAMES.length);
});

test('every segment names a built-in element or a combination', async () => {
  const isResolvedValues = (await listRecords('segments')).map(
    ({ elementId }) => resolveElement(elementId, []) !== undefined,
  );

  expect(new Set(isResolvedValues)).toEqual(new Set([true]));
});

test('every segment lies inside its video', async () => {
  const durationsByMediaId = new Map((await listRecords('media')).map(({ id, durationMs }) => [id, durationMs]));

  const violations = (await listRecords('segments')).map((segment) =>
    findRangeViolation(segment, durationsByMediaId.get(segment.mediaId)!),
  );

  expect(violations.filter(Boolean)).toEqual([]);
});

test('the storage meter counts every video', async () => {
  const totalBytes = (await listRecords('media')).reduce((sum, { bytes }) => sum + bytes, 0);

  expect((await requireAccount(accountId)).usedBytes).toBe(totalBytes);
});
