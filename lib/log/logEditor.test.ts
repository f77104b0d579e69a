import { TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { flushAsyncWork, openSmallLog, TEST_SEGMENT_ID } from '@/dev/testing/memory/testSession';
import { MAX_TITLE_LENGTH } from '@/domain/limits';

test('shows an edit before it is persisted', async () => {
  const { session } = await openSmallLog({ isOnline: false });

  const persistence = session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });

  expect(session.log.getState().activities.get(TEST_ACTIVITY_ID)?.title).toBe('Axel day');
  await persistence;
});

test('queues only the fields that changed', async () => {
  const { session } = await openSmallLog({ isOnline: false });

  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day', notes: '' });

  expect(session.outbox.getState().entries.map(({ edit }) => edit.fields)).toEqual([{ title: 'Axel day' }]);
});

test('rejects a value that the schema refuses', async () => {
  const { session } = await openSmallLog();

  const update = session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) });

  await expect(update).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('rejects an update of a deleted record', async () => {
  const { session } = await openSmallLog();
  await session.deleteRecord('segments', TEST_SEGMENT_ID);

  await expect(session.updateRecord('segments', TEST_SEGMENT_ID, { comment: 'Late' })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('withdraws an edit that a full disk refuses, and keeps the rest of the log', async () => {
  const { session, device } = await openSmallLog();
  const logBefore = session.log.getState();
  device.keyValueStorage.isFull = true;

  const update = session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });

  await expect(update).rejects.toMatchObject({ code: 'diskFull' });
  expect([...session.log.getState().activities]).toEqual([...logBefore.activities]);
});

test('hides the descendants of a deleted record while offline', async () => {
  const { session } = await openSmallLog({ isOnline: false });

  await session.deleteRecord('skaterProfiles', TEST_SKATER_ID);

  const { activities, media, segments } = session.log.getState();
  expect([activities.size, media.size, segments.size]).toEqual([0, 0, 0]);
});

test('keeps the identity of the collections that an edit does not touch', async () => {
  const { session } = await openSmallLog();
  const { segments } = session.log.getState();

  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  await flushAsyncWork();

  expect(session.log.getState().segments).toBe(segments);
});
