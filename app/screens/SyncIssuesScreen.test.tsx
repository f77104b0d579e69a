import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildVideo, TEST_ACCOUNT_ID, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { openTestSession } from '@/dev/testing/memory/testSession';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { TestServices } from '@/dev/testing/testServices';
import { FREE_QUOTA_BYTES } from '@/domain/limits';

const records = { activities: [buildActivity({ id: TEST_ACTIVITY_ID })] };

async function saveRefusedTitle(services: TestServices) {
  services.cloud.database.shouldRefuse = () => true;
  const session = await openTestSession(services);
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  await session.close();
}

function renderRefusedTitle() {
  return renderScreen({ name: 'SyncIssues' }, { records, prepare: saveRefusedTitle });
}

test('shows a refused edit with its text and its reason', async () => {
  await renderRefusedTitle();

  expect(await screen.findByText('“Axel day”')).toBeOnTheScreen();
  expect(screen.getByText("This change wasn't allowed.")).toBeOnTheScreen();
});

test('Retry sends the edit again', async () => {
  const { cloud } = await renderRefusedTitle();
  const retryButton = await screen.findByRole('button', { name: 'Retry: Edited session' });
  cloud.database.shouldRefuse = () => false;

  fireEvent.press(retryButton);

  await waitFor(() => expect(cloud.database.get('activities', TEST_ACTIVITY_ID)?.title).toBe('Axel day'));
});

test('Discard withdraws the edit after a confirmation', async () => {
  await renderRefusedTitle();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard: Edited session' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard change' }));

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('shows an upload that the quota refused', async () => {
  const media = [buildVideo({ uploadState: 'pending' })];

  await renderScreen(
    { name: 'SyncIssues' },
    { records: { ...records, media }, localMedia: media, account: { usedBytes: FREE_QUOTA_BYTES } },
  );

  expect(await screen.findByText('Storage full, free space or send feedback.')).toBeOnTheScreen();
});

test('says what is waiting while offline', async () => {
  const media = [buildVideo({ uploadState: 'pending' })];

  await renderScreen({ name: 'SyncIssues' }, { records: { ...records, media }, localMedia: media, isOnline: false });

  expect(screen.getByText('Waiting to sync: 1 clip.')).toBeOnTheScreen();
});

test('reports stored data that was unreadable', async () => {
  const prepare = ({ keyValueStorage }: TestServices) =>
    keyValueStorage.setItem(`accounts/${TEST_ACCOUNT_ID}/outbox/0`, '{');

  await renderScreen({ name: 'SyncIssues' }, { records, prepare });

  expect(screen.getByText(/1 unsent change on this phone couldn't be read/)).toBeOnTheScreen();
});
