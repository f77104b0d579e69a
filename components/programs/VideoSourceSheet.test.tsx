import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRehearsal, buildVideo, TEST_MEDIA_ID, TEST_PROGRAM_ID } from '@/dev/testing/factories';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { createRecordedVideo, RECORDED_VIDEO_DURATION_MS } from '@/dev/testing/recordedVideo';
import { renderScreen } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';

const VIDEO_BYTES = createRecordedVideo();
const LOGGED_VIDEO = buildVideo({
  id: REHEARSAL_MEDIA_ID,
  fileName: 'a.mp4',
  bytes: VIDEO_BYTES.length,
  durationMs: RECORDED_VIDEO_DURATION_MS,
  width: 64,
  height: 36,
});

async function importLoggedVideoAsRehearsal(rehearsals: NonNullable<RecordLists['rehearsals']>) {
  const records = { ...buildProgramRecords(), media: [buildVideo({ id: TEST_MEDIA_ID }), LOGGED_VIDEO], rehearsals };
  const services = await renderScreen({ name: 'ProgramDetails', params: { programId: TEST_PROGRAM_ID } }, { records });
  const file = { uri: services.fileStore.addCacheFile(VIDEO_BYTES), fileName: LOGGED_VIDEO.fileName, image: null };
  jest.spyOn(services.mediaPicker, 'pickMedia').mockResolvedValue([file]);
  fireEvent.press(screen.getByRole('radio', { name: /^Rehearsals/ }));
  await pressButton('Add rehearsal');
  await pressButton('Import');
  return services;
}

test("selects the log's copy of an imported video", async () => {
  const { cloud } = await importLoggedVideoAsRehearsal([]);

  await waitFor(() => expect(cloud.listRecords('rehearsals')).toMatchObject([{ mediaId: REHEARSAL_MEDIA_ID }]));
});

test('refuses an imported video that the program already uses', async () => {
  const { cloud } = await importLoggedVideoAsRehearsal([buildRehearsal({ mediaId: REHEARSAL_MEDIA_ID })]);

  expect(await screen.findByText('This program already uses that video.')).toBeOnTheScreen();
  expect(cloud.listRecords('rehearsals')).toHaveLength(1);
});
