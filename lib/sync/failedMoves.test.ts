import {
  buildActivity,
  buildSegment,
  buildSkater,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import { flushAsyncWork, openSmallLog, setOnline } from '@/dev/testing/memory/testSession';
import type { AccountSession } from '@/lib/session/accountSession';

import { listRefusedEntries } from './refusedEdits';

function getLastRefusedEntry(session: AccountSession) {
  return listRefusedEntries(session.outbox.getState().entries).at(-1)!;
}

describe('when another device has deleted the destination of a move', () => {
  async function openWithDeletedDestinations() {
    const { session, device, cloud } = await openSmallLog();
    const skater = buildSkater();
    const activity = buildActivity({ skaterId: skater.id });
    cloud.putRecords({ skaterProfiles: [skater], activities: [activity] });
    await flushAsyncWork();
    await setOnline(device, false);
    cloud.database.delete('skaterProfiles', skater.id);
    return { session, device, cloud, skaterId: skater.id, activityId: activity.id };
  }

  test('the clip survives the deletion of its old activity', async () => {
    const { session, device, cloud, activityId } = await openWithDeletedDestinations();
    await session.updateRecord('media', TEST_MEDIA_ID, { activityId });
    await session.deleteRecord('activities', TEST_ACTIVITY_ID);

    await setOnline(device, true);

    expect(cloud.listRecords('media')).toMatchObject([{ activityId: TEST_ACTIVITY_ID }]);
  });

  test('the activity survives the deletion of its old skater', async () => {
    const { session, device, cloud, skaterId } = await openWithDeletedDestinations();
    await session.updateRecord('activities', TEST_ACTIVITY_ID, { skaterId });
    await session.deleteRecord('skaterProfiles', TEST_SKATER_ID);

    await setOnline(device, true);

    expect(cloud.listRecords('activities')).toMatchObject([{ skaterId: TEST_SKATER_ID }]);
  });

  test('the notes that were saved with the move are kept', async () => {
    const { session, device, cloud, skaterId } = await openWithDeletedDestinations();
    await session.updateRecord('activities', TEST_ACTIVITY_ID, { skaterId, notes: 'Good ice' });

    await setOnline(device, true);

    expect(cloud.database.get('activities', TEST_ACTIVITY_ID)?.notes).toBe('Good ice');
  });
});

describe.each([
  ['the move', 'update'],
  ['the new activity', 'create'],
])('when a clip has left a deleted activity and the server refuses %s', (_description, refusedKind) => {
  async function openWithBlockedMove() {
    const { session, cloud } = await openSmallLog();
    cloud.database.shouldRefuse = ({ kind }) => kind === refusedKind;
    const newActivity = await session.createRecord('activities', buildActivity());
    await session.updateRecord('media', TEST_MEDIA_ID, { activityId: newActivity.id });
    await session.deleteRecord('activities', TEST_ACTIVITY_ID);
    await flushAsyncWork();
    return { session, cloud, newActivity };
  }

  test('the clip stays in the cloud', async () => {
    const { cloud } = await openWithBlockedMove();

    expect(cloud.database.get('media', TEST_MEDIA_ID)).toBeDefined();
  });

  test('a retry completes the move and then the deletion', async () => {
    const { session, cloud, newActivity } = await openWithBlockedMove();
    cloud.database.shouldRefuse = () => false;

    await session.retryEdit(getLastRefusedEntry(session));
    await flushAsyncWork();

    expect(cloud.listRecords('activities')).toEqual([newActivity]);
    expect(cloud.listRecords('media')).toMatchObject([{ activityId: newActivity.id }]);
  });

  test('discarding restores the old activity with the clip', async () => {
    const { session } = await openWithBlockedMove();

    await session.discardEdit(getLastRefusedEntry(session));
    await flushAsyncWork();

    expect(session.log.getState().media.get(TEST_MEDIA_ID)?.activityId).toBe(TEST_ACTIVITY_ID);
  });
});

test('discarding an unrelated edit keeps a deletion that waits for a move', async () => {
  const { session, cloud } = await openSmallLog();
  cloud.database.shouldRefuse = ({ collection }) => collection !== 'activities';
  const { id: activityId } = await session.createRecord('activities', buildActivity());
  await session.updateRecord('media', TEST_MEDIA_ID, { activityId });
  await session.deleteRecord('activities', TEST_ACTIVITY_ID);
  await session.createRecord('segments', buildSegment());
  await flushAsyncWork();

  await session.discardEdit(getLastRefusedEntry(session));

  expect(session.log.getState().activities.has(TEST_ACTIVITY_ID)).toBe(false);
});
