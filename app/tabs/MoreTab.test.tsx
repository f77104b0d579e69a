import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildActivity, buildVideo, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { renderApp, renderScreen } from '@/dev/testing/renderScreen';
import { pressButton, typeText } from '@/dev/testing/reviewActions';
import {
  deleteAccountContract,
  exportDataContract,
  getArchiveStatusContract,
  grantFeedbackBonusContract,
} from '@/domain/api/account';
import { AppError } from '@/domain/errors';

const unsentVideo = buildVideo({ uploadState: 'pending', fileName: 'axel.mp4', bytes: 1000 });
const UNSENT_CLIP = {
  records: { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media: [unsentVideo] },
  localMedia: [unsentVideo],
  isOnline: false,
};
const FINISHED_ARCHIVE = {
  state: 'done',
  url: 'https://storage.example/archive.zip',
  bytes: 1000,
  createdAt: '2026-10-05T16:00:00.000Z',
  urlExpiresAt: '2026-10-06T16:00:00.000Z',
  expiresAt: '2026-10-12T16:00:00.000Z',
};

describe('plans', () => {
  test('announces Plus to a free account', async () => {
    await renderScreen({ name: 'More' });

    expect(screen.getByText('Coming later')).toBeOnTheScreen();
  });

  test('does not announce Plus to a Plus account', async () => {
    await renderScreen({ name: 'More' }, { account: { plan: 'plus' } });

    expect(screen.queryByText('Coming later')).toBeNull();
  });
});

test.each(['Upload on Wi-Fi only', 'Storage saver'])('the setting "%s" stays on after a restart', async (name) => {
  const services = await renderScreen({ name: 'More' });

  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
  screen.unmount();
  await renderApp(services, { name: 'More' });

  expect(await screen.findByRole('switch', { name })).toBeChecked();
});

describe('feedback', () => {
  test('counts the characters that are missing for the bonus', async () => {
    await renderScreen({ name: 'Feedback' });

    typeText('Your feedback', 'Great ');

    expect(screen.getByText('5 more characters for the extra 1 GB.')).toBeOnTheScreen();
  });

  test('says why a short text earned no bonus', async () => {
    const { cloud } = await renderScreen({ name: 'Feedback' });
    cloud.handleFunction(grantFeedbackBonusContract, () => ({ isBonusGranted: false, account: cloud.getAccount() }));
    typeText('Your feedback', 'Great');

    await pressButton('Send feedback');

    expect(await screen.findByText(/The extra 1 GB needs 10 characters or more/)).toBeOnTheScreen();
  });

  test('accepts no typing while it is being sent', async () => {
    const { cloud } = await renderScreen({ name: 'Feedback' });
    cloud.handleFunction(grantFeedbackBonusContract, () => new Promise(() => undefined));
    typeText('Your feedback', 'More spins, please');

    await pressButton('Send feedback');

    expect(screen.getByLabelText('Your feedback')).toHaveProp('readOnly', true);
  });

  test('keeps the draft after a failure, also when the screen is left', async () => {
    const { cloud } = await renderScreen({ name: 'Feedback' });
    cloud.handleFunction(grantFeedbackBonusContract, () => Promise.reject(new AppError('timeout', 'Arranged failure')));
    typeText('Your feedback', 'More spins, please');

    await pressButton('Send feedback');
    await screen.findByText('That took too long. Try again.');
    await pressButton('Back');
    fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
    await pressButton('Feedback');

    expect(await screen.findByLabelText('Your feedback')).toHaveDisplayValue('More spins, please');
  });

  test('is disabled offline', async () => {
    await renderScreen({ name: 'Feedback' }, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
  });
});

describe('data download', () => {
  function renderDownload(status) {
    const prepare = ({ cloud }) => cloud.handleFunction(getArchiveStatusContract, () => status);
    return renderScreen({ name: 'DataDownload' }, { prepare });
  }

  test('shows progress, then the finished archive', async () => {
    const { cloud } = await renderDownload({ state: 'none' });
    cloud.handleFunction(exportDataContract, () => ({ state: 'running', progressFraction: 0.4 }));

    await pressButton('Prepare my download');
    await screen.findByText('Packing your data… 40%');
    cloud.handleFunction(getArchiveStatusContract, () => FINISHED_ARCHIVE);

    expect(await screen.findByText('Your download is ready', {}, { timeout: 20_000 })).toBeOnTheScreen();
  });

  test('opens a newly signed link', async () => {
    const { cloud } = await renderDownload(FINISHED_ARCHIVE);
    await screen.findByText('Your download is ready');
    const url = 'https://storage.example/renewed.zip';
    cloud.handleFunction(getArchiveStatusContract, () => ({ ...FINISHED_ARCHIVE, url }));

    await pressButton('Open link');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
  });
});

test.each(['DataDownload', 'DeleteAccount'])('%s offers to save an unsent clip to Photos', async (name) => {
  const { photoLibrary } = await renderScreen({ name }, UNSENT_CLIP);
  await screen.findByText(/^axel\.mp4/);

  await pressButton('Save 1 clip to Photos');

  await waitFor(() => expect(photoLibrary.saveFile).toHaveBeenCalledWith(expect.stringContaining(unsentVideo.id)));
});

test("shows a license without its file's line breaks inside sentences", async () => {
  await renderScreen({ name: 'Licenses' });

  await pressButton('@expo/vector-icons');

  expect(screen.getByText(/obtaining a copy of this software/, { normalizer: (text) => text })).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function confirmDeletion(handleDeletion) {
    const services = await renderScreen({ name: 'DeleteAccount' }, UNSENT_CLIP);
    services.cloud.handleFunction(deleteAccountContract, handleDeletion);
    act(() => services.networkMonitor.setState({ isOnline: true }));
    await pressButton('Delete my account');
    await pressButton('Delete everything');
    return services;
  }

  test('erases the stored log and files, and signs out', async () => {
    const { keyValueStorage, fileStore } = await confirmDeletion(() => ({}));

    await screen.findByRole('button', { name: 'Send code' });

    expect(await keyValueStorage.getAllKeys()).toEqual([]);
    expect([...fileStore.contentsByUri.keys()].filter((uri) => uri.includes(unsentVideo.id))).toEqual([]);
  });

  test('keeps the files when the server fails', async () => {
    const { fileStore } = await confirmDeletion(() => Promise.reject(new AppError('internal', 'Arranged failure')));

    await screen.findByText('Something went wrong. Try again.');

    expect([...fileStore.contentsByUri.keys()]).toContainEqual(expect.stringContaining(`${unsentVideo.id}.mp4`));
  });
});

test('signing out warns of an unsent clip and keeps it for the next sign-in', async () => {
  const { auth, cloud } = await renderScreen({ name: 'More' }, UNSENT_CLIP);

  await pressButton('Sign out');
  await screen.findByText(/^1 clip is only on this phone/);
  await pressButton('Sign out anyway');
  await screen.findByRole('button', { name: 'Send code' });
  await act(() => auth.signInWithToken(cloud.accountId));
  fireEvent.press(await screen.findByRole('tab', { name: 'Log' }));

  expect(await screen.findByText('1 clip not backed up')).toBeOnTheScreen();
});
