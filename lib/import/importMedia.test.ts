import { buildSkater, TEST_ACCOUNT_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { createSyncedDevice } from '@/dev/testing/memory/memoryDevice';
import { openTestSession } from '@/dev/testing/memory/testSession';
import { createRecordedVideo } from '@/dev/testing/recordedVideo';
import { getOriginalDirectory } from '@/lib/localMedia/mediaPaths';

import { importMedia } from './importMedia';

const OTHER_SKATER_ID = 'skater-2';
const VIDEO_BYTES = createRecordedVideo();

async function openWithImportedVideo() {
  const skaterProfiles = [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ id: OTHER_SKATER_ID })];
  const device = await createSyncedDevice({ records: { skaterProfiles }, isOnline: false });
  const { fileStore } = device;
  const session = await openTestSession(device);
  function importContents(contents: Uint8Array[], skaterId = TEST_SKATER_ID) {
    const files = contents.map((content) => ({ uri: fileStore.addCacheFile(content), fileName: 'a.mp4', image: null }));
    return importMedia(session, fileStore, { files, skaterId });
  }
  const { importedMedia } = await importContents([VIDEO_BYTES]);
  return { fileStore, importContents, firstMedia: importedMedia[0] };
}

test("skips a file that is already in the skater's log", async () => {
  const { importContents, firstMedia } = await openWithImportedVideo();

  expect(await importContents([VIDEO_BYTES])).toMatchObject({
    importedMedia: [],
    failures: [{ existingMedia: { id: firstMedia.id } }],
  });
});

test('imports a different file of the same name', async () => {
  const { importContents } = await openWithImportedVideo();

  expect((await importContents([new Uint8Array([...VIDEO_BYTES, 0])])).importedMedia).toHaveLength(1);
});

test('imports the same file for another skater', async () => {
  const { importContents } = await openWithImportedVideo();

  expect((await importContents([VIDEO_BYTES], OTHER_SKATER_ID)).importedMedia).toHaveLength(1);
});

test('imports a file again when its only copy is missing', async () => {
  const { fileStore, importContents } = await openWithImportedVideo();
  await fileStore.delete(getOriginalDirectory(TEST_ACCOUNT_ID));

  expect((await importContents([VIDEO_BYTES])).importedMedia).toHaveLength(1);
});

test('continues after an unreadable file', async () => {
  const { importContents } = await openWithImportedVideo();

  const result = await importContents([new Uint8Array(100), VIDEO_BYTES], OTHER_SKATER_ID);

  expect(result).toMatchObject({ importedMedia: [{ kind: 'video' }], failures: [{ fileName: 'a.mp4' }] });
});
