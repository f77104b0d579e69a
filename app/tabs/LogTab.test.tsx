import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildActivity,
  buildProgram,
  buildSegment,
  buildSkater,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import { renderScreen } from '@/dev/testing/renderScreen';
import { BYTES_PER_MB, FREE_QUOTA_BYTES } from '@/domain/limits';

const JPEG_BYTES = Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, 0, 0, 0]);

const ONE_SESSION = {
  activities: [buildActivity({ id: TEST_ACTIVITY_ID, title: 'Lesson' })],
  media: [buildVideo({ id: TEST_MEDIA_ID })],
  segments: [buildSegment({ elementId: '2A' }), buildSegment({ elementId: '2A' })],
};
const TWO_SKATERS = { skaterProfiles: [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ name: 'Ben' })] };

const renderLog = (options) => renderScreen({ name: 'Log' }, options);

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function pickPhoto({ fileStore }, exifDateTime = '2026:10:05 16:00:00') {
  return {
    uri: fileStore.addCacheFile(JPEG_BYTES),
    fileName: `${exifDateTime}.jpg`,
    image: { width: 4, height: 3, exifDateTime },
  };
}

async function importFiles(services, files) {
  services.mediaPicker.pickMedia.mockResolvedValue(files);
  await pressButton('Add');
  await pressButton('Import');
}

describe('list', () => {
  test('groups sessions by date, the latest first', async () => {
    const activities = ['2025-10-06', '2025-11-03', '2025-10-06'].map((date) => buildActivity({ date }));

    await renderLog({ records: { activities } });

    const headings = (await screen.findAllByRole('heading', { name: /Oct|Nov/ })).map(({ props }) => props.children);
    expect(headings).toEqual(['November 2025', 'Monday, Nov 3', 'October 2025', 'Monday, Oct 6']);
  });

  test('summarizes the clips, attempts and upload state of a session', async () => {
    await renderLog({ records: ONE_SESSION });

    expect(await screen.findByRole('button', { name: 'Lesson, 1 clip · 2 attempts, Uploaded' })).toBeOnTheScreen();
  });

  test("counts a session's clean attempts", async () => {
    const segments = [
      buildSegment({ elementId: '2A', outcome: 'clean' }),
      buildSegment({ elementId: '2A', outcome: 'fall' }),
    ];

    await renderLog({ records: { ...ONE_SESSION, segments } });

    expect(await screen.findByText('2 attempts · 1 clean')).toBeOnTheScreen();
  });

  test('asks for a connection when the first download was interrupted', async () => {
    await renderLog({
      isOnline: false,
      prepare: ({ keyValueStorage, cloud }) =>
        keyValueStorage.multiRemove([`accounts/${cloud.accountId}/snapshot/activities/cursor`]),
    });

    expect(screen.getByText('Connect to get your log')).toBeOnTheScreen();
  });

  test('shows used storage against the quota', async () => {
    await renderLog({ account: { usedBytes: 120 * BYTES_PER_MB } });

    expect(screen.getByText('120 MB / 500 MB')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('files each day of filming under its own session', async () => {
    const services = await renderLog();
    const times = ['2025:10:06 09:00:00', '2025:10:07 09:00:00', '2025:10:06 17:00:00'];

    await importFiles(
      services,
      times.map((time) => pickPhoto(services, time)),
    );

    await waitFor(() => expect(services.cloud.listRecords('media')).toHaveLength(3));
    expect(services.cloud.listRecords('activities').map(({ date }) => date)).toEqual(['2025-10-06', '2025-10-07']);
  });

  test('starts from the empty log', async () => {
    const services = await renderLog();
    services.mediaPicker.pickMedia.mockResolvedValue([pickPhoto(services)]);

    await pressButton('Pick videos');

    expect(await screen.findByText('Imported 1 photo')).toBeOnTheScreen();
  });

  test('offers to open the newest imported session', async () => {
    const services = await renderLog();
    await importFiles(services, [
      pickPhoto(services, '2025:10:06 09:00:00'),
      pickPhoto(services, '2025:11:03 09:00:00'),
    ]);

    await pressButton('Open');

    await screen.findByRole('button', { name: 'Back' });
    expect(screen.getByText(/Nov(ember)? 3, 2025/)).toBeOnTheScreen();
  });

  test('names a refused file and imports the rest', async () => {
    const services = await renderLog();
    const emptyFile = { uri: services.fileStore.addCacheFile(0), fileName: 'empty.mp4', image: null };

    await importFiles(services, [emptyFile, pickPhoto(services)]);

    expect(await screen.findByText('empty.mp4')).toBeOnTheScreen();
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
    await waitFor(() => expect(services.cloud.listRecords('media')).toHaveLength(1));
  });

  test('explains a failure of the system picker', async () => {
    const { mediaPicker } = await renderLog();
    mediaPicker.pickMedia.mockRejectedValue(new Error('Failed to extract metadata'));

    await pressButton('Add');
    await pressButton('Import');

    expect(await screen.findByText(/couldn't open one of these/)).toBeOnTheScreen();
  });

  test('counts a clip that was imported offline as not backed up until it uploads', async () => {
    const services = await renderLog({ isOnline: false });
    await importFiles(services, [pickPhoto(services)]);
    await screen.findByText('1 clip not backed up');

    act(() => services.networkMonitor.setState({ isOnline: true }));

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
    expect(screen.queryByText('1 clip not backed up')).toBeNull();
  });

  test('keeps a clip on the phone when the quota is full', async () => {
    const services = await renderLog({ account: { usedBytes: FREE_QUOTA_BYTES } });

    await importFiles(services, [pickPhoto(services)]);

    expect(await screen.findByText('Storage full, free space or send feedback.')).toBeOnTheScreen();
    expect(screen.getByText('Only on this phone')).toBeOnTheScreen();
  });
});

describe('deleting a session', () => {
  async function openConfirmation() {
    await pressButton('Options for Lesson');
    await pressButton('Delete session');
  }

  test('removes its media and segments after the confirmation', async () => {
    const { cloud } = await renderLog({ records: ONE_SESSION });

    await openConfirmation();
    await screen.findByText(/This deletes 1 clip and 2 segments/);
    await pressButton('Delete for good');

    await waitFor(() => expect(cloud.listRecords('segments')).toEqual([]));
    expect(screen.getByText('No sessions yet. Record your first one.')).toBeOnTheScreen();
  });

  test('names a program that uses one of its clips', async () => {
    const programs = [buildProgram({ name: 'Swan Lake', referenceMediaId: TEST_MEDIA_ID })];
    await renderLog({ records: { ...ONE_SESSION, programs } });

    await openConfirmation();

    expect(await screen.findByText(/“Swan Lake” loses its video/)).toBeOnTheScreen();
  });
});

describe('skater switcher', () => {
  test("shows only the chosen skater's sessions", async () => {
    await renderLog({ records: { ...ONE_SESSION, ...TWO_SKATERS } });
    await screen.findByText('Lesson');

    await pressButton('Skater: Anna');
    fireEvent.press(screen.getByRole('radio', { name: 'Ben' }));

    await screen.findByRole('button', { name: 'Skater: Ben' });
    expect(screen.queryByText('Lesson')).toBeNull();
  });

  test('selects a newly added skater', async () => {
    await renderLog();

    await pressButton('Skater: Anna');
    await pressButton('New skater');
    fireEvent.changeText(screen.getByLabelText('Skater name'), 'Zoë');
    await pressButton('Add skater');

    expect(await screen.findByRole('button', { name: 'Skater: Zoë' })).toBeOnTheScreen();
  });

  test('asks before closing discards a typed name', async () => {
    await renderLog();
    await pressButton('Skater: Anna');
    await pressButton('New skater');
    fireEvent.changeText(screen.getByLabelText('Skater name'), 'Zoë');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Skater name')).toHaveDisplayValue('Zoë');
  });

  test('reopens on the list after a typed name was discarded', async () => {
    await renderLog();
    await pressButton('Skater: Anna');
    await pressButton('New skater');
    fireEvent.changeText(screen.getByLabelText('Skater name'), 'Zoë');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Skater: Anna');

    expect(screen.getByRole('button', { name: 'New skater' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await renderLog();

    await pressButton('Skater: Anna');
    await pressButton('New skater');
    fireEvent.changeText(screen.getByLabelText('Skater name'), '  ');
    await pressButton('Add skater');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('renames a skater', async () => {
    const { cloud } = await renderLog();

    await pressButton('Skater: Anna');
    await pressButton('Edit Anna');
    fireEvent.changeText(screen.getByLabelText('Skater name'), 'Annie');
    await pressButton('Save name');

    await waitFor(() => expect(cloud.listRecords('skaterProfiles')).toMatchObject([{ name: 'Annie' }]));
  });

  test('deletes a skater after a confirmation that counts their sessions', async () => {
    const { cloud } = await renderLog({ records: { ...ONE_SESSION, ...TWO_SKATERS } });

    await pressButton('Skater: Anna');
    await pressButton('Edit Anna');
    await pressButton('Delete skater');
    await screen.findByText(/their 1 session and 1 clip from/);
    await pressButton('Delete for good');

    await waitFor(() => expect(cloud.listRecords('skaterProfiles')).toMatchObject([{ name: 'Ben' }]));
  });

  test('does not offer to delete the only skater', async () => {
    await renderLog();

    await pressButton('Skater: Anna');
    await pressButton('Edit Anna');

    expect(screen.queryByRole('button', { name: 'Delete skater' })).toBeNull();
  });
});
