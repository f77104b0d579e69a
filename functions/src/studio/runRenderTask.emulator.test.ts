import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createAccountWithActivity, uploadVideo } from '@/dev/testing/emulator/studioAccount';
import { putRecord, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { buildStudioExport } from '@/dev/testing/factories';
import { createTestDirectory, generateMedia } from '@/dev/testing/generatedMedia';
import { buildObjectKey } from '@/domain/objectKeys';
import type { StudioExport } from '@/domain/records/studio';
import { RENDER_FAILED_MESSAGE } from '@/domain/studio/exportStatus';
import { requireRecord } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import type { RenderIdentity } from './renderStatus';
import { runRenderTask } from './runRenderTask';

const videoPath = join(createTestDirectory(), 'source.mp4');
let account: TestAccount;
let objectStorage: ObjectStorage;

beforeAll(() => generateMedia(videoPath, ['color=size=128x72:duration=1']));

beforeEach(async () => {
  account = await createAccountWithActivity();
  objectStorage = await openStackObjectStorage();
});

async function putExport(state: StudioExport['state']): Promise<RenderIdentity> {
  const video = await uploadVideo(account, await readFile(videoPath), { durationMs: 300 });
  const queuedAt = new Date().toISOString();
  const { id } = await putRecord(
    account,
    'studioExports',
    buildStudioExport({ segmentIds: [video.id], state, queuedAt }),
  );
  return { accountId: account.id, exportId: id, queuedAt };
}

const readExport = (render: RenderIdentity): Promise<StudioExport> =>
  requireRecord(account.id, 'studioExports', render.exportId);

test('marks a crashed render as failed when the queue retries it', async () => {
  const render = await putExport('rendering');

  await runRenderTask(objectStorage, render, { isRetry: true });

  expect(await readExport(render)).toMatchObject({ state: 'failed', failureMessage: RENDER_FAILED_MESSAGE });
});

test('leaves a running render alone when its task is delivered twice', async () => {
  const render = await putExport('rendering');

  await runRenderTask(objectStorage, render, { isRetry: false });

  expect(await readExport(render)).toMatchObject({ state: 'rendering', outputKey: null });
});

test('ignores the task of an earlier render', async () => {
  const render = await putExport('queued');

  await runRenderTask(objectStorage, { ...render, queuedAt: '2020-01-01T00:00:00.000Z' }, { isRetry: false });

  expect((await readExport(render)).state).toBe('queued');
});

test.each([
  ['export', (render: RenderIdentity) => removeRecord(account, 'studioExports', render.exportId)],
  ['account', () => getAccountReference(account.id).delete()],
])('leaves no output when the %s is deleted just before the upload', async (_name, deleteOwner) => {
  const render = await putExport('queued');
  const putObject = objectStorage.putObject.bind(objectStorage);
  const putObjectSpy = jest.spyOn(objectStorage, 'putObject').mockImplementation(async (...putArguments) => {
    await deleteOwner(render);
    await putObject(...putArguments);
  });

  await runRenderTask(objectStorage, render, { isRetry: false });

  const outputPath = toStoragePath(account.id, buildObjectKey('studioOutput', render.exportId));
  expect(putObjectSpy).toHaveBeenCalledTimes(1);
  expect(await objectStorage.getObjectBytes(outputPath)).toBeNull();
});
