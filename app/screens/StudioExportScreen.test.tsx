import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildStudioExport, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { TestServices } from '@/dev/testing/testServices';
import { renderStudioContract } from '@/domain/api/studio';
import { buildObjectKey } from '@/domain/objectKeys';
import type { StudioExport } from '@/domain/records/studio';

const EXPORT_ID = 'export-1';
const OUTPUT_KEY = buildObjectKey('studioOutput', EXPORT_ID);
const DONE = { state: 'done', outputKey: OUTPUT_KEY, expiresAt: '2999-03-15T12:00:00.000Z' } as const;

const buildExport = (fields: Partial<StudioExport>): StudioExport =>
  buildStudioExport({ id: EXPORT_ID, queuedAt: new Date().toISOString(), ...fields });
const pressButton = (name: string | RegExp): void => fireEvent.press(screen.getByRole('button', { name }));

/** Opens the export from the Studio tab's list. */
async function openExport(fields: Partial<StudioExport>): Promise<TestServices> {
  const records = {
    activities: [buildActivity({ id: TEST_ACTIVITY_ID })],
    media: [buildVideo({ id: TEST_MEDIA_ID })],
    studioExports: [buildExport(fields)],
  };
  const services = await renderScreen({ name: 'Studio' }, { records });
  fireEvent.press(await screen.findByRole('button', { name: /^October highlights,/ }));
  await screen.findByRole('button', { name: 'Delete video' });
  return services;
}

test("follows the server's progress", async () => {
  const { cloud } = await openExport({ state: 'queued' });

  act(() => cloud.putRecords({ studioExports: [buildExport({ state: 'rendering', progressFraction: 0.4 })] }));

  expect(await screen.findByText('Rendering 40%')).toBeOnTheScreen();
});

test('a finished export streams its output and states its expiry', async () => {
  await openExport(DONE);

  await waitFor(() => expect(getNewestVideoPlayer().source).toContain(OUTPUT_KEY));
  expect(screen.getByText(/Ready until Mar 1\d/)).toBeOnTheScreen();
});

test('saves the video to Photos', async () => {
  const { photoLibrary } = await openExport(DONE);

  pressButton('Save to Photos');

  await screen.findByText('Saved to Photos');
  expect(photoLibrary.saveFile).toHaveBeenCalledWith(expect.stringMatching(/Rinkreel\.mp4$/));
});

test('shares the video', async () => {
  const { shareSheet } = await openExport(DONE);

  pressButton('Share');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.any(String), 'video/mp4'));
});

test('removes the download from the phone when the screen closes', async () => {
  const { photoLibrary, fileStore } = await openExport(DONE);
  pressButton('Save to Photos');
  await screen.findByText('Saved to Photos');
  const uri = photoLibrary.saveFile.mock.calls[0]![0];
  expect(await fileStore.getSizeBytesAtUri(uri)).not.toBeNull();

  pressButton('Back');

  await waitFor(async () => expect(await fileStore.getSizeBytesAtUri(uri)).toBeNull());
});

test.each([
  ['failed', { state: 'failed', failureMessage: 'Clip 2 is damaged.' }, 'Clip 2 is damaged.', 'Retry'],
  ['expired', { state: 'done', outputKey: null }, 'This video has expired', 'Export again'],
] as const)('a %s export says so and can be queued again', async (_name, fields, message, buttonName) => {
  const { cloud } = await openExport(fields);
  cloud.handleFunction(renderStudioContract, () => {
    const studioExport = buildExport({ state: 'queued' });
    cloud.putRecords({ studioExports: [studioExport] });
    return { studioExport };
  });
  expect(screen.getByText(message)).toBeOnTheScreen();

  pressButton(buttonName);

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test('Edit a copy opens the editor with the same clips', async () => {
  await openExport({ state: 'failed' });

  pressButton('Edit a copy');

  expect(await screen.findByRole('checkbox', { name: /Full video/ })).toBeChecked();
});

test('deletes the export after a confirmation', async () => {
  const { cloud } = await openExport(DONE);

  pressButton('Delete video');
  pressButton('Delete');

  await waitFor(() => expect(cloud.listRecords('studioExports')).toEqual([]));
});

test('without sessions, the Studio tab leads to recording', async () => {
  await renderScreen({ name: 'Studio' });

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});
