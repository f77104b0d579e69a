import { randomBytes, randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { initializeEmulatedFirebase } from '@/dev/connectToEmulators';
import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { createTestAccount, putRecord, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { downloadObject, downloadUrl } from '@/dev/testing/emulator/testUploads';
import { buildActivity, buildSegment, buildSkater, TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { createMemoryDeviceServices } from '@/dev/testing/memory/memoryDevice';
import type { FileTransport } from '@/dev/testing/memory/memoryFileStore';
import { buildRecording, openTrackedSession } from '@/dev/testing/memory/testSession';
import { startTcpProxy, type TcpProxy } from '@/dev/testing/tcpProxy';
import { waitUntil } from '@/dev/testing/waitUntil';
import { deleteAccountContract, grantFeedbackBonusContract } from '@/domain/api/account';
import { FREE_QUOTA_BYTES, UPLOAD_PART_BYTES } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import { findRecord, withUpdatedAt } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';
import { buildCreateEdit } from '@/lib/log/edits';
import type { AccountSession } from '@/lib/session/accountSession';
import { listRefusedEntries } from '@/lib/sync/refusedEdits';
import { getUploadStatus } from '@/lib/uploads/uploadStatus';

import { createCloudServices } from './cloudServices';
import { PULL_PAGE_SIZE } from './firestoreRemoteLog';

const stackAddresses = getStackAddresses();
let firestoreProxy: TcpProxy;

beforeAll(async () => {
  // The SDK logs every dropped connection and refused write, which these tests cause on purpose.
  setLogLevel('silent');
  firestoreProxy = await startTcpProxy(stackAddresses.host, stackAddresses.ports.firestore);
});

// In Node, the SDK can leave a stream to the emulator open after `deleteApp`. Stopping the proxy closes it.
afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  firestoreProxy.stop();
});

async function putBody(url: string, body: Uint8Array): Promise<number> {
  const response = await fetch(url, { method: 'PUT', body: new Uint8Array(body) });
  await response.arrayBuffer();
  return response.status;
}

/** Opens a session with the production cloud services and in-memory device services. */
async function openPhone(account: TestAccount) {
  const put = jest.fn<Promise<number>, Parameters<FileTransport['put']>>(putBody);
  const device = createMemoryDeviceServices({ get: downloadUrl, put });
  const addresses = { ...stackAddresses, ports: { ...stackAddresses.ports, firestore: firestoreProxy.port } };
  const handles = initializeEmulatedFirebase(addresses, inMemoryPersistence, randomUUID());
  await signInWithCustomToken(handles.auth, account.customToken);
  const services = { ...device, ...createCloudServices(handles, device.fileStore) };
  const session = await openTrackedSession(account.id, services);
  await waitUntil(() => session.log.getState().isDownloaded && session.log.getState().account);
  return { services, session, put };
}

async function createAccountWithActivity(overrides: Parameters<typeof createTestAccount>[0] = {}) {
  const account = await createTestAccount(overrides);
  await putRecord(account, 'skaterProfiles', buildSkater({ id: TEST_SKATER_ID, accountId: account.id }));
  await putRecord(account, 'activities', buildActivity({ id: TEST_ACTIVITY_ID }));
  return account;
}

function getActivity(session: AccountSession) {
  return session.log.getState().activities.get(TEST_ACTIVITY_ID);
}

function waitForUploadState(session: AccountSession, mediaId: string, state: string) {
  return waitUntil(() => getUploadStatus(session, mediaId).state === state);
}

test('a clip recorded offline reaches a second phone with its segment, thumbnail and tracking path', async () => {
  const account = await createAccountWithActivity();
  const [first, second] = await Promise.all([openPhone(account), openPhone(account)]);
  const content = randomBytes(5_000);
  first.services.networkMonitor.setState({ isOnline: false });
  const media = await first.session.addMedia(
    buildRecording(first.services, { content, encodedTrackingPath: 'samples' }),
  );
  const segment = await first.session.createRecord('segments', buildSegment({ mediaId: media.id }));

  first.services.networkMonitor.setState({ isOnline: true });

  const { log, mediaFiles } = second.session;
  await waitUntil(
    () => log.getState().media.get(media.id)?.uploadState === 'uploaded' && log.getState().segments.has(segment.id),
  );
  expect(await downloadUrl((await mediaFiles.locateOriginal(media.id)).uri)).toEqual(content);
  expect(await mediaFiles.getThumbnailUri(media.id)).not.toBeNull();
  expect(await mediaFiles.loadTrackingPath(media.id)).toBe('samples');
});

test('offline edits of different fields on two phones both survive', async () => {
  const account = await createAccountWithActivity();
  const [first, second] = await Promise.all([openPhone(account), openPhone(account)]);
  for (const { services } of [first, second]) services.networkMonitor.setState({ isOnline: false });
  await first.session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  await second.session.updateRecord('activities', TEST_ACTIVITY_ID, { notes: 'Good ice' });

  for (const { services } of [first, second]) services.networkMonitor.setState({ isOnline: true });

  await waitUntil(() => getActivity(first.session)?.notes && getActivity(second.session)?.title);
  expect(await findRecord(account.id, 'activities', TEST_ACTIVITY_ID)).toMatchObject({
    title: 'Axel day',
    notes: 'Good ice',
  });
});

test('an edit is delivered after a connection drop that the network monitor does not report', async () => {
  const account = await createAccountWithActivity();
  const [first, second] = await Promise.all([openPhone(account), openPhone(account)]);

  await first.session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  firestoreProxy.dropConnections();

  expect(await waitUntil(() => getActivity(second.session)?.title)).toBe('Axel day');
});

test('the first download gets every page, also among equal timestamps', async () => {
  const account = await createAccountWithActivity();
  const batch = getFirestore().batch();
  for (const activity of Array.from({ length: PULL_PAGE_SIZE + 1 }, () => buildActivity())) {
    batch.set(getRecordReference(account.id, 'activities', activity.id), withUpdatedAt(activity));
  }
  await batch.commit();
  const remoteLog = (await openPhone(account)).services.createRemoteLog(account.id);

  expect((await remoteLog.pull('activities', 0)).documents).toHaveLength(PULL_PAGE_SIZE + 2);
});

test('a replayed create does not overwrite a later edit', async () => {
  const account = await createAccountWithActivity();
  const remoteLog = (await openPhone(account)).services.createRemoteLog(account.id);
  const createEdit = buildCreateEdit('activities', buildActivity());
  await remoteLog.write(createEdit);
  await remoteLog.write({ ...createEdit, kind: 'update', fields: { title: 'Axel day' } });

  await remoteLog.write(createEdit);

  expect(await remoteLog.readDocument('activities', createEdit.id)).toMatchObject({ title: 'Axel day' });
});

test('a deletion reaches the other phone and frees the quota', async () => {
  const account = await createAccountWithActivity();
  const [first, second] = await Promise.all([openPhone(account), openPhone(account)]);
  await first.session.addMedia(buildRecording(first.services, { activityId: TEST_ACTIVITY_ID }));
  await waitUntil(() => second.session.log.getState().account?.usedBytes === 1_000);

  await second.session.deleteRecord('activities', TEST_ACTIVITY_ID);

  await waitUntil(() => first.session.localFiles.getState().filesByMediaId.size === 0);
  await waitUntil(() => first.session.log.getState().account?.usedBytes === 0);
  expect(first.session.log.getState().activities.size).toBe(0);
});

test('a clip whose activity was deleted elsewhere is recovered and uploaded', async () => {
  const account = await createAccountWithActivity();
  const { session, services } = await openPhone(account);
  services.networkMonitor.setState({ isOnline: false });
  const content = randomBytes(5_000);
  await session.addMedia(buildRecording(services, { content, activityId: TEST_ACTIVITY_ID }));
  await removeRecord(account, 'activities', TEST_ACTIVITY_ID);

  services.networkMonitor.setState({ isOnline: true });

  const objectKey = await waitUntil(() => [...session.log.getState().media.values()][0]?.objectKey);
  expect(await downloadObject(account, objectKey)).toEqual(content);
});

test('a write that the rules refuse is marked with its reason', async () => {
  const { session } = await openPhone(await createAccountWithActivity());

  await session.createRecord('skaterProfiles', { accountId: 'another-account', name: 'Mia' });

  const entry = await waitUntil(() => listRefusedEntries(session.outbox.getState().entries)[0]);
  expect(entry.refusalCode).toBe('permissionDenied');
});

test('an upload resumes after a dropped connection and a restart, re-sending one part', async () => {
  const account = await createAccountWithActivity();
  const { session, services, put } = await openPhone(account);
  const content = randomBytes(2 * UPLOAD_PART_BYTES + 500);
  const isSecondPart = (body: Uint8Array) => body.byteOffset === content.byteOffset + UPLOAD_PART_BYTES;
  put.mockImplementation((url, body) =>
    isSecondPart(body) ? Promise.reject(new Error('ECONNRESET')) : putBody(url, body),
  );
  const media = await session.addMedia(buildRecording(services, { content }));
  await waitUntil(() => put.mock.calls.some(([, body]) => isSecondPart(body)));
  await session.close();
  put.mockReset().mockImplementation(putBody);

  await waitForUploadState(await openTrackedSession(account.id, services), media.id, 'uploaded');

  expect(put.mock.calls.map(([, body]) => body.length)).toEqual([UPLOAD_PART_BYTES, 500]);
  expect((await downloadObject(account, buildObjectKey('original', media.id)))?.equals(content)).toBe(true);
});

test('an upload refused for quota starts by itself after the feedback bonus', async () => {
  const account = await createAccountWithActivity({ usedBytes: FREE_QUOTA_BYTES });
  const { session, services } = await openPhone(account);
  const media = await session.addMedia(buildRecording(services));
  await waitForUploadState(session, media.id, 'failed');

  await services.callFunction(grantFeedbackBonusContract, { feedbackId: randomUUID(), text: 'More room, please.' });

  await waitForUploadState(session, media.id, 'uploaded');
  expect(await findRecord(account.id, 'media', media.id)).toMatchObject({ uploadState: 'uploaded' });
});

test('a connected phone learns that its account was deleted', async () => {
  const account = await createAccountWithActivity();
  const { session } = await openPhone(account);

  await account.call(deleteAccountContract, {});

  expect(await waitUntil(() => session.syncStatus.getState().isAccountDeleted)).toBe(true);
});
