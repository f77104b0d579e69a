import {
  ACCOUNT_PATH,
  createCopy,
  type Firestore,
  getSamplePath,
  isAllowed,
  SAMPLE_RECORDS,
  setUpRulesFixture,
  updateSample,
  withServerTime,
  writeTombstone,
} from '@/dev/testing/emulator/rulesFixture';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { ACCOUNT_COLLECTION_NAMES, ROOT_COLLECTION_NAMES } from '@/functions/src/database/references';

const fixture = setUpRulesFixture();

const OWNER_OPERATIONS: Record<CollectionName, string[]> = {
  skaterProfiles: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  activities: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  media: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  trackingPaths: ['get', 'list', 'create', 'update'],
  elements: ['get', 'list', 'create', 'update'],
  segments: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  programs: ['get', 'list', 'update', 'tombstone', 'delete'],
  programItems: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  rehearsals: ['get', 'list', 'create', 'update', 'tombstone', 'delete'],
  musicFiles: ['get', 'list', 'tombstone', 'delete'],
  studioExports: ['get', 'list', 'tombstone', 'delete'],
  feedback: ['get', 'list'],
};

async function listAllowed(operations: Record<string, () => Promise<unknown>>): Promise<string[]> {
  const allowedNames: string[] = [];
  for (const [name, run] of Object.entries(operations)) if (await isAllowed(run())) allowedNames.push(name);
  return allowedNames;
}

function listAllowedRecordOperations(firestore: Firestore, name: CollectionName): Promise<string[]> {
  const sample = firestore.doc(getSamplePath(name));
  return listAllowed({
    get: () => sample.get({ source: 'server' }),
    list: () => sample.parent.get({ source: 'server' }),
    create: () => createCopy(firestore, name),
    update: () => updateSample(firestore, name),
    tombstone: () => writeTombstone(firestore, name, sample.id),
    delete: () => sample.delete(),
  });
}

function listAllowedOperations(firestore: Firestore, documentPath: string): Promise<string[]> {
  const document = firestore.doc(documentPath);
  return listAllowed({
    get: () => document.get({ source: 'server' }),
    list: () => document.parent.get({ source: 'server' }),
    create: () => document.parent.add(withServerTime({})),
    update: () => document.set(withServerTime({}), { merge: true }),
    delete: () => document.delete(),
  });
}

async function listAllowedOperationsByCaller(documentPath: string): Promise<Record<string, string[]>> {
  return {
    owner: await listAllowedOperations(fixture.owner, documentPath),
    otherUser: await listAllowedOperations(fixture.otherUser, documentPath),
    signedOut: await listAllowedOperations(fixture.signedOut, documentPath),
  };
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  test(`allows its owner exactly: ${OWNER_OPERATIONS[name].join(', ')}`, async () => {
    expect(await listAllowedRecordOperations(fixture.owner, name)).toEqual(OWNER_OPERATIONS[name]);
  });

  test.each(['otherUser', 'signedOut'] as const)('allows the caller %s nothing', async (caller) => {
    expect(await listAllowedRecordOperations(fixture[caller], name)).toEqual([]);
  });

  test('allows the token of a deleted account nothing', async () => {
    await fixture.runAsServer((firestore) => firestore.doc(ACCOUNT_PATH).delete());

    expect(await listAllowedRecordOperations(fixture.owner, name)).toEqual([]);
  });
});

test("does not let another user delete a record that has its owner's tombstone", async () => {
  await writeTombstone(fixture.owner, 'segments', SAMPLE_RECORDS.segments.id);

  expect(await isAllowed(fixture.otherUser.doc(getSamplePath('segments')).delete())).toBe(false);
});

test('lets only the owner read the Account, and nobody write it', async () => {
  expect(await listAllowedOperationsByCaller(ACCOUNT_PATH)).toEqual({ owner: ['get'], otherUser: [], signedOut: [] });
});

test('does not let the token of a deleted account recreate the Account', async () => {
  await fixture.runAsServer((firestore) => firestore.doc(ACCOUNT_PATH).delete());

  expect(await listAllowedOperations(fixture.owner, ACCOUNT_PATH)).toEqual([]);
});

test('lets only the owner read a tombstone, and nobody delete it', async () => {
  await writeTombstone(fixture.owner, 'segments', 'deleted');

  expect(await listAllowedOperationsByCaller(`${ACCOUNT_PATH}/tombstones/deleted`)).toEqual({
    owner: ['get', 'list', 'update'],
    otherUser: [],
    signedOut: [],
  });
});

const APP_COLLECTION_NAMES: string[] = [...COLLECTION_NAMES, 'tombstones', 'accounts'];
const isServerOnly = (name: string) => !APP_COLLECTION_NAMES.includes(name);

test.each([
  ...ROOT_COLLECTION_NAMES.filter(isServerOnly),
  ...ACCOUNT_COLLECTION_NAMES.filter(isServerOnly).map((name) => `${ACCOUNT_PATH}/${name}`),
  `${ACCOUNT_PATH}/unknownCollection`,
])('closes %s to every client', async (collectionPath) => {
  const documentPath = `${collectionPath}/document`;
  await fixture.runAsServer((firestore) => firestore.doc(documentPath).set({}));

  expect(await listAllowedOperationsByCaller(documentPath)).toEqual({ owner: [], otherUser: [], signedOut: [] });
});

test('denies a query across all accounts', async () => {
  expect(await isAllowed(fixture.owner.collectionGroup('media').get({ source: 'server' }))).toBe(false);
});
