import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from './fileStore';

const PART_URL = 'https://storage.example/part';

function createCacheFile(content: string): File {
  const file = new File(Paths.cache, 'picked.mp4');
  file.write(content);
  return file;
}

const listTransferFiles = () => new Directory(Paths.cache, 'transfers').list();

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('moves a cache file into a directory that does not exist yet', async () => {
  const fileStore = createDeviceFileStore();
  const sourceUri = createCacheFile('clip').uri;

  await fileStore.moveIn(sourceUri, 'account/media/clip.mp4');

  expect([await fileStore.readText('account/media/clip.mp4'), await fileStore.getSizeBytesAtUri(sourceUri)]).toEqual([
    'clip',
    null,
  ]);
});

test('replaces the text of an existing file', async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeText('paths/a.txt', 'old');

  await fileStore.writeText('paths/a.txt', 'new');

  expect(await fileStore.readText('paths/a.txt')).toBe('new');
});

test('gives null, not zero, as the size of a missing file', async () => {
  expect(await createDeviceFileStore().getSizeBytes('missing.mp4')).toBeNull();
});

test('lists the files of a directory without its subdirectories', async () => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeText('media/a.mp4', '');
  await fileStore.writeText('media/nested/b.mp4', '');

  expect(await fileStore.listFileNames('media')).toEqual(['a.mp4']);
});

test('lists no files for a missing directory', async () => {
  expect(await createDeviceFileStore().listFileNames('missing')).toEqual([]);
});

test.each(['media/a.mp4', 'media'])('deleting "%s" removes the file', async (path) => {
  const fileStore = createDeviceFileStore();
  await fileStore.writeText('media/a.mp4', 'clip');

  await fileStore.delete(path);

  expect(await fileStore.readText('media/a.mp4')).toBeNull();
});

test('accepts the deletion of a missing path', async () => {
  await expect(createDeviceFileStore().delete('missing')).resolves.toBeUndefined();
});

test('reads a range that extends past the end of the file up to that end', async () => {
  const bytes = await createDeviceFileStore().readRangeAtUri(createCacheFile('0123456789').uri, 8, 5);

  expect(new TextDecoder().decode(bytes)).toBe('89');
});

describe('uploadRange', () => {
  const uploadRange = () =>
    createDeviceFileStore().uploadRange({ uri: createCacheFile('0123456789').uri, offset: 2, bytes: 3, url: PART_URL });

  test('sends only the range, as a PUT in a foreground session', async () => {
    const requests: object[] = [];
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, url, options) {
      requests.push({ url, body: this.textSync(), ...options });
      return { status: 200, body: '', headers: {} };
    });

    await uploadRange();

    expect(requests).toMatchObject([{ url: PART_URL, body: '234', httpMethod: 'PUT', sessionType: 'foreground' }]);
  });

  test('resolves to an error status', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 403, body: '', headers: {} });

    expect(await uploadRange()).toBe(403);
  });

  test('leaves no part file after a failure', async () => {
    jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('The connection was lost'));

    await expect(uploadRange()).rejects.toThrow('The connection was lost');

    expect(listTransferFiles()).toEqual([]);
  });
});

describe('download', () => {
  test('puts the complete file at its path', async () => {
    const fileStore = createDeviceFileStore();

    await fileStore.download(PART_URL, 'media/a.mp4');

    expect(await fileStore.getSizeBytes('media/a.mp4')).toBeGreaterThan(0);
  });

  test('leaves no partial file after an interruption', async () => {
    const fileStore = createDeviceFileStore();
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      (destination as File).write('partial');
      throw new Error('The connection was lost');
    });

    await expect(fileStore.download(PART_URL, 'media/a.mp4')).rejects.toThrow('The connection was lost');

    expect([await fileStore.getSizeBytes('media/a.mp4'), listTransferFiles()]).toEqual([null, []]);
  });
});

test('deletes the temporary files of an earlier launch', () => {
  const leftoverFile = new File(Paths.cache, 'transfers', 'part');
  leftoverFile.create({ intermediates: true });

  createDeviceFileStore();

  expect(leftoverFile.exists).toBe(false);
});
