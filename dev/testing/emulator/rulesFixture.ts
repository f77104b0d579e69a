import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import firebase from 'firebase/compat/app';

import { REPOSITORY_DIRECTORY } from '@/dev/stack/directories';
import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { buildAccount, TEST_ACCOUNT_ID } from '@/dev/testing/factories';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';

import { buildSampleRecords } from './sampleRecords';

export type Firestore = firebase.firestore.Firestore;

export const ACCOUNT_PATH = `accounts/${TEST_ACCOUNT_ID}`;
export const SAMPLE_RECORDS = buildSampleRecords(TEST_ACCOUNT_ID);
const OTHER_ACCOUNT_ID = 'account-2';

export interface RulesFixture {
  owner: Firestore;
  otherUser: Firestore;
  signedOut: Firestore;
  /** Runs `write` without rules. */
  runAsServer(write: (firestore: Firestore) => Promise<unknown>): Promise<void>;
}

export function getRecordPath(name: CollectionName | 'tombstones', id: string): string {
  return `${ACCOUNT_PATH}/${name}/${id}`;
}

export function getSamplePath(name: CollectionName): string {
  return getRecordPath(name, SAMPLE_RECORDS[name].id);
}

export function withServerTime(fields: object): object {
  return { ...fields, updatedAt: firebase.firestore.FieldValue.serverTimestamp() };
}

/** Resolves to false when the rules deny `request`. Any other failure rejects. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error: { code?: string }) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Creates a copy of the sample record under a new id. A field whose value in `overrides` is undefined is left out. */
export function createCopy(firestore: Firestore, name: CollectionName, overrides: object = {}): Promise<void> {
  const id = name === 'trackingPaths' ? SAMPLE_RECORDS.media.id : randomUUID();
  const fields = Object.entries({ ...withServerTime({ ...SAMPLE_RECORDS[name], id }), ...overrides });
  return firestore
    .doc(getRecordPath(name, id))
    .set(Object.fromEntries(fields.filter(([, value]) => value !== undefined)));
}

export function updateSample(firestore: Firestore, name: CollectionName, changes: object = {}): Promise<void> {
  return firestore.doc(getSamplePath(name)).update(withServerTime(changes));
}

export function writeTombstone(firestore: Firestore, collection: CollectionName, id: string): Promise<void> {
  return firestore.doc(getRecordPath('tombstones', id)).set(withServerTime({ id, collection }));
}

function writeSampleAccounts(firestore: Firestore): Promise<void> {
  const batch = firestore.batch();
  for (const id of [TEST_ACCOUNT_ID, OTHER_ACCOUNT_ID])
    batch.set(firestore.doc(`accounts/${id}`), buildAccount({ id }));
  for (const name of COLLECTION_NAMES) batch.set(firestore.doc(getSamplePath(name)), SAMPLE_RECORDS[name]);
  return batch.commit();
}

/**
 * Registers hooks that give each test of the file one account with the sample records. They live in a project of
 * their own, so that no trigger runs and test files do not interfere.
 */
export function setUpRulesFixture(): RulesFixture {
  let environment: RulesTestEnvironment;
  const fixture = {} as RulesFixture;

  beforeAll(async () => {
    const { host, ports, projectId } = getStackAddresses();
    const rules = await readFile(path.join(REPOSITORY_DIRECTORY, 'firestore.rules'), 'utf8');
    // The SDK logs every denied write, which these tests cause on purpose.
    firebase.firestore.setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `${projectId}-${randomUUID().slice(0, 8)}`,
      firestore: { host, port: ports.firestore, rules },
    });
    fixture.owner = environment.authenticatedContext(TEST_ACCOUNT_ID).firestore();
    fixture.otherUser = environment.authenticatedContext(OTHER_ACCOUNT_ID).firestore();
    fixture.signedOut = environment.unauthenticatedContext().firestore();
    fixture.runAsServer = (write) =>
      environment.withSecurityRulesDisabled(async (context) => void (await write(context.firestore())));
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await fixture.runAsServer(writeSampleAccounts);
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
  return fixture;
}
