import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildVideo, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { BYTES_PER_MB } from '@/domain/limits';

const smallClip = buildVideo({ bytes: 2 * BYTES_PER_MB });
const largeClip = buildVideo({ bytes: 5 * BYTES_PER_MB });

function renderStorage({
  media = [smallClip, largeClip],
  ...options
}: RenderOptions & { media?: (typeof smallClip)[] } = {}) {
  const records = { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media };
  return renderScreen({ name: 'Storage' }, { records, account: { usedBytes: 7 * BYTES_PER_MB }, ...options });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the cloud use and the phone use', async () => {
  await renderStorage({ localMedia: [smallClip] });

  expect(screen.getByLabelText('In the cloud: 7 MB of 500 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('On this phone: 2 MB of clips')).toBeOnTheScreen();
});

test('lists the largest clip first', async () => {
  await renderStorage();

  const labels = screen
    .getAllByRole('button', { name: /^Practice, \d MB$/ })
    .map((row) => row.props.accessibilityLabel);

  expect(labels).toEqual(['Practice, 5 MB', 'Practice, 2 MB']);
});

test('frees only the clips that are backed up', async () => {
  const unsentClip = buildVideo({ bytes: BYTES_PER_MB, uploadState: 'pending' });
  await renderStorage({ media: [largeClip, unsentClip], localMedia: [largeClip, unsentClip], isOnline: false });

  await pressButton('Free up 5 MB');

  expect(await screen.findByLabelText('On this phone: 1 MB of clips')).toBeOnTheScreen();
});

test('Keep on phone downloads a clip', async () => {
  await renderStorage();

  await pressButton('Practice, 5 MB');
  await pressButton('Keep on phone');

  expect(await screen.findByLabelText('Kept on phone: 5 MB')).toBeOnTheScreen();
});

test('Keep on phone is disabled offline for a clip that is only in the cloud', async () => {
  await renderStorage({ isOnline: false });

  await pressButton('Practice, 5 MB');

  expect(await screen.findByRole('button', { name: 'Keep on phone' })).toBeDisabled();
});

test('deleting one of two clips keeps their session', async () => {
  const { cloud } = await renderStorage();

  await pressButton('Practice, 5 MB');
  await pressButton('Delete clip');
  await pressButton('Delete');

  await waitFor(() => expect(cloud.listRecords('media')).toEqual([smallClip]));
});

test('deleting the only clip deletes its session', async () => {
  const { cloud } = await renderStorage({ media: [largeClip] });

  await pressButton('Practice, 5 MB');
  await pressButton('Delete session');
  await pressButton('Delete');

  expect(await screen.findByText('No clips yet')).toBeOnTheScreen();
  await waitFor(() => expect(cloud.listRecords('activities')).toEqual([]));
});
