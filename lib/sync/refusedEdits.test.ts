import { buildSegment, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import {
  buildRecording,
  flushAsyncWork,
  openSmallLog,
  restartSession,
  TEST_SEGMENT_ID,
} from '@/dev/testing/memory/testSession';
import type { AccountSession } from '@/lib/session/accountSession';

import { listRefusedEntries } from './refusedEdits';

function getRefusedEntry(session: AccountSession) {
  const [entry] = listRefusedEntries(session.outbox.getState().entries);
  if (!entry) throw new Error('The outbox has no refused entry');
  return entry;
}

async function openWithRefusedTitle() {
  const { session, device, cloud } = await openSmallLog();
  cloud.database.shouldRefuse = ({ fields }) => fields.title === 'Refused';
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Refused' });
  await flushAsyncWork();
  return { session, device, cloud };
}

async function openWithRefusedActivity() {
  const { session, device, cloud } = await openSmallLog();
  cloud.database.shouldRefuse = ({ kind, fields }) => kind === 'create' && fields.title === '';
  const media = await session.addMedia(buildRecording(device));
  await flushAsyncWork();
  return { session, cloud, media };
}

test('a refusal and its reason survive a restart', async () => {
  const { session, device } = await openWithRefusedTitle();

  expect(getRefusedEntry(await restartSession(session, device)).refusalCode).toBe('permissionDenied');
});

test('a refusal does not block an unrelated edit', async () => {
  const { session, cloud } = await openWithRefusedTitle();

  await session.updateRecord('segments', TEST_SEGMENT_ID, { comment: 'Arms in' });
  await flushAsyncWork();

  expect(cloud.database.get('segments', TEST_SEGMENT_ID)?.comment).toBe('Arms in');
});

test('a retried edit does not overwrite a later edit of the same field', async () => {
  const { session, cloud } = await openWithRefusedTitle();
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Later' });
  await flushAsyncWork();
  cloud.database.shouldRefuse = () => false;

  await session.retryEdit(getRefusedEntry(session));
  await flushAsyncWork();

  expect(cloud.database.get('activities', TEST_ACTIVITY_ID)?.title).toBe('Later');
});

test("discarding an update restores the server's value", async () => {
  const { session } = await openWithRefusedTitle();

  await session.discardEdit(getRefusedEntry(session));

  expect(session.log.getState().activities.get(TEST_ACTIVITY_ID)?.title).toBe('');
});

test('deleting the record clears its refusal', async () => {
  const { session } = await openWithRefusedTitle();

  await session.deleteRecord('activities', TEST_ACTIVITY_ID);
  await flushAsyncWork();

  expect(session.outbox.getState().entries).toEqual([]);
});

test('the children of a refused record wait for its retry', async () => {
  const { session, cloud, media } = await openWithRefusedActivity();
  cloud.database.shouldRefuse = () => false;

  await session.retryEdit(getRefusedEntry(session));
  await flushAsyncWork();

  expect(cloud.database.get('media', media.id)?.uploadState).toBe('uploaded');
});

test('discarding a new activity recovers its clip', async () => {
  const { session, cloud, media } = await openWithRefusedActivity();

  await session.discardEdit(getRefusedEntry(session));
  await flushAsyncWork();

  expect(cloud.listRecords('media')).toContainEqual(
    expect.objectContaining({ bytes: media.bytes, uploadState: 'uploaded' }),
  );
});

test('discarding a new segment withdraws its later edits', async () => {
  const { session, cloud } = await openSmallLog();
  cloud.database.shouldRefuse = () => true;
  const { id } = await session.createRecord('segments', buildSegment());
  await session.updateRecord('segments', id, { comment: 'Arms in' });
  await flushAsyncWork();

  await session.discardEdit(getRefusedEntry(session));

  expect(session.outbox.getState().entries).toEqual([]);
});
