import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildVideo, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { openTestSession } from '@/dev/testing/memory/testSession';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';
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

test('tells a screen reader where a clip is stored', async () => {
  await renderStorage();

  expect(screen.getByRole('button', { name: 'Practice, 5 MB' })).toHaveAccessibilityValue({ text: /Cloud only$/ });
});

test('an upload that waits for Wi-Fi can be started', async () => {
  const unsentClip = buildVideo({ uploadState: 'pending' });
  const { cloud } = await renderStorage({
    media: [unsentClip],
    localMedia: [unsentClip],
    async prepare(services) {
      services.networkMonitor.setState({ isOnline: false, isWifi: false });
      const session = await openTestSession(services);
      await session.settings.update({ isWifiOnly: true });
      await session.close();
      services.networkMonitor.setState({ isOnline: true });
    },
  });

  await pressButton('Turn off Wi-Fi only');

  await waitFor(() => expect(cloud.listRecords('media')).toMatchObject([{ uploadState: 'uploaded' }]));
});

test('frees only the clips that are backed up', async () => {
  const unsentClip = buildVideo({ bytes: BYTES_PER_MB, uploadState: 'pending' });
  await renderStorage({ media: [largeClip, unsentClip], localMedia: [largeClip, unsentClip], isOnline: false });

  await pressButton('Free 5 MB on this phone');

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
  await pressButton('Delete without saving');

  await waitFor(() => expect(cloud.listRecords('media')).toEqual([smallClip]));
});

test('deleting the only clip deletes its session', async () => {
  const { cloud } = await renderStorage({ media: [largeClip] });

  await pressButton('Practice, 5 MB');
  await pressButton('Delete session');
  await pressButton('Delete without saving');

  expect(await screen.findByText('No clips yet')).toBeOnTheScreen();
  await waitFor(() => expect(cloud.listRecords('activities')).toEqual([]));
});

describe('freeing cloud space', () => {
  async function selectBothClipsForDeletion(): Promise<void> {
    await pressButton('Free cloud space');
    for (const row of await screen.findAllByRole('checkbox')) fireEvent.press(row);
    await pressButton('Delete 2 clips');
  }

  test('warns that an emptied session is deleted with its notes', async () => {
    await renderStorage();

    await selectBothClipsForDeletion();

    expect(screen.getByText(/1 session has no other clip, so it is deleted too, with its notes/)).toBeOnTheScreen();
  });

  test('deletes only the selected clips', async () => {
    const otherClip = buildVideo({ bytes: BYTES_PER_MB });
    const { cloud } = await renderStorage({ media: [smallClip, largeClip, otherClip] });
    await pressButton('Free cloud space');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Practice, 5 MB' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Practice, 1 MB' }));

    await pressButton('Delete 2 clips');
    await pressButton('Delete without saving');

    await waitFor(() => expect(cloud.listRecords('media')).toEqual([smallClip]));
  });

  test('saves each clip to Photos before it deletes it', async () => {
    const { photoLibrary } = await renderStorage();
    await selectBothClipsForDeletion();

    await pressButton('Save to Photos, then delete');

    await screen.findByText('No clips yet');
    expect(photoLibrary.saveFile.mock.calls).toEqual([
      [expect.stringContaining(largeClip.id)],
      [expect.stringContaining(smallClip.id)],
    ]);
  });

  test('keeps a clip that could not be saved', async () => {
    const { cloud, photoLibrary } = await renderStorage();
    photoLibrary.saveFile.mockResolvedValueOnce('saved').mockRejectedValueOnce(new Error('Arranged failure'));
    await selectBothClipsForDeletion();

    await pressButton('Save to Photos, then delete');

    await screen.findByText('Something went wrong. Try again.');
    await waitFor(() => expect(cloud.listRecords('media')).toEqual([smallClip]));
  });

  test('deletes nothing when the permission for Photos is denied', async () => {
    const { photoLibrary } = await renderStorage();
    photoLibrary.saveFile.mockResolvedValue('permissionDenied');
    await selectBothClipsForDeletion();

    await pressButton('Save to Photos, then delete');

    await screen.findByRole('button', { name: 'Settings' });
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('does not show a cancelled save in the next confirmation', async () => {
    const { photoLibrary } = await renderStorage();
    photoLibrary.saveFile.mockReturnValue(new Promise(() => undefined));
    await selectBothClipsForDeletion();
    await pressButton('Save to Photos, then delete');
    await screen.findByText(/^Saving 1 of 2/);
    await pressButton('Cancel');

    await pressButton('Delete 2 clips');

    expect(screen.queryByText(/^Saving 1 of 2/)).toBeNull();
  });

  test('deletes nothing after Cancel during a save', async () => {
    const { photoLibrary } = await renderStorage();
    let finishSave = (): void => undefined;
    photoLibrary.saveFile.mockReturnValue(new Promise((resolve) => (finishSave = () => resolve('saved'))));
    await selectBothClipsForDeletion();
    await pressButton('Save to Photos, then delete');

    await pressButton('Cancel');
    await act(async () => finishSave());

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
