import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildVideo, TEST_ACCOUNT_ID, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { openTestSession } from '@/dev/testing/memory/testSession';
import { renderScreen } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';
import type { TestServices } from '@/dev/testing/testServices';
import { BYTES_PER_MB, FREE_QUOTA_BYTES } from '@/domain/limits';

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

describe('a full quota', () => {
  /** Two clips of 3 MB wait for the quota, of which 1 MB is available. */
  function renderFullAccount() {
    const unsentMedia = [1, 2].map(() => buildVideo({ uploadState: 'pending', bytes: 3 * BYTES_PER_MB }));
    const media = [...unsentMedia, buildVideo({ bytes: 4 * BYTES_PER_MB })];
    const account = { usedBytes: FREE_QUOTA_BYTES - BYTES_PER_MB };
    return renderScreen({ name: 'SyncIssues' }, { records: { ...records, media }, localMedia: unsentMedia, account });
  }

  test('shows the message once for all refused uploads', async () => {
    await renderFullAccount();
    await screen.findByText(/^2 clips are waiting/);

    expect(screen.getAllByText('Storage full, free space or send feedback.')).toHaveLength(1);
  });

  test('says how much space is missing', async () => {
    await renderFullAccount();

    expect(await screen.findByText(/once there is 5 MB more room/)).toBeOnTheScreen();
  });

  test('leads to the feedback form in one tap', async () => {
    await renderFullAccount();

    await pressButton('Get 1 GB for feedback');

    expect(await screen.findByLabelText('Your feedback')).toBeOnTheScreen();
  });

  test('subtracts the clips that are selected for deletion from the missing space', async () => {
    await renderFullAccount();
    await pressButton('Free cloud space');

    fireEvent.press(await screen.findByRole('checkbox'));

    expect(await screen.findByText('Choose 1 MB more to back everything up.')).toBeOnTheScreen();
  });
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
