import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { listTestStorages, type TestStorage } from '@/dev/objectStorage/testStorages';
import { waitUntil } from '@/dev/testing/waitUntil';
import { UPLOAD_PART_BYTES } from '@/domain/limits';

import type { MultipartUpload, ObjectStorage } from './objectStorage';

const CONTENT = Buffer.from('0123456789');
const expiresInSeconds = 60;

async function collectItems<Item>(items: AsyncIterable<Item>): Promise<Item[]> {
  return Readable.from(items).toArray();
}

async function fetchStatus(url: string, init?: RequestInit): Promise<number> {
  const response = await fetch(url, init);
  await response.arrayBuffer();
  return response.status;
}

describe.each(listTestStorages())('$name', ({ open }) => {
  let testStorage: TestStorage;
  let storage: ObjectStorage;
  let prefix: string;
  let path: string;

  beforeAll(async () => {
    testStorage = await open();
    storage = testStorage.objectStorage;
  });
  afterAll(() => testStorage.stop());
  beforeEach(() => {
    prefix = `contract/${randomUUID()}/`;
    path = `${prefix}object`;
  });

  function putContent(objectPath = path, content: Buffer = CONTENT): Promise<void> {
    return storage.putObject(objectPath, Readable.from([content]), 'video/mp4');
  }

  async function readContent(): Promise<Buffer> {
    return buffer((await storage.readObject(path))!);
  }

  function signPart(upload: MultipartUpload, partNumber = 1, bytes = CONTENT.length): Promise<string> {
    return storage.signPartUrl(upload, { partNumber, bytes, expiresInSeconds });
  }

  async function uploadPart(upload: MultipartUpload, partNumber = 1, content: Buffer = CONTENT): Promise<number> {
    const url = await signPart(upload, partNumber, content.length);
    return fetchStatus(url, { method: 'PUT', body: new Uint8Array(content) });
  }

  async function completeUpload(upload: MultipartUpload): Promise<void> {
    await storage.completeMultipartUpload(upload, (await storage.listParts(upload))!);
  }

  describe('objects', () => {
    test('reads back a stream that spans several parts', async () => {
      const content = randomBytes(UPLOAD_PART_BYTES + 1000);
      await putContent(path, content);

      expect((await readContent()).equals(content)).toBe(true);
    });

    test('reports the size of an object', async () => {
      await putContent();

      expect(await storage.getObjectBytes(path)).toBe(CONTENT.length);
    });

    test('resolves to null for a missing object', async () => {
      expect([await storage.readObject(path), await storage.getObjectBytes(path)]).toEqual([null, null]);
    });

    test('stores nothing when the stream fails', async () => {
      async function* generateFailingBody() {
        yield randomBytes(2 * UPLOAD_PART_BYTES);
        throw new Error('source failed');
      }

      await expect(storage.putObject(path, Readable.from(generateFailingBody()), 'video/mp4')).rejects.toThrow();

      expect(await storage.getObjectBytes(path)).toBeNull();
      expect(await collectItems(storage.listMultipartUploads(prefix))).toEqual([]);
    });

    test('deletes an object idempotently', async () => {
      await putContent();

      await storage.deleteObject(path);
      await storage.deleteObject(path);

      expect(await storage.getObjectBytes(path)).toBeNull();
    });

    test('lists only the objects below the prefix, in ascending order', async () => {
      for (const name of ['in/b', 'in/a/nested', 'out/c']) await putContent(prefix + name);

      const objects = await collectItems(storage.listObjects(`${prefix}in/`));

      expect(objects).toMatchObject([
        { path: `${prefix}in/a/nested`, bytes: CONTENT.length },
        { path: `${prefix}in/b`, bytes: CONTENT.length },
      ]);
    });

    test('continues a listing after a path', async () => {
      for (const name of ['a', 'b']) await putContent(prefix + name);

      expect(await collectItems(storage.listObjects(prefix, `${prefix}a`))).toMatchObject([{ path: `${prefix}b` }]);
    });
  });

  describe('download URLs', () => {
    beforeEach(() => putContent());

    test('serves the content with its type', async () => {
      const response = await fetch(await storage.signDownloadUrl(path, { expiresInSeconds }));

      expect([response.headers.get('content-type'), await response.text()]).toEqual(['video/mp4', '0123456789']);
    });

    test('serves a byte range', async () => {
      const url = await storage.signDownloadUrl(path, { expiresInSeconds });

      const response = await fetch(url, { headers: { range: 'bytes=2-4' } });

      expect([response.status, await response.text()]).toEqual([206, '234']);
    });

    test('names an attachment', async () => {
      const response = await fetch(await storage.signDownloadUrl(path, { expiresInSeconds, fileName: 'data.zip' }));

      expect(response.headers.get('content-disposition')).toBe('attachment; filename="data.zip"');
    });

    test('refuses the URL for another path', async () => {
      await putContent(`${prefix}other`);
      const url = await storage.signDownloadUrl(path, { expiresInSeconds });

      expect(await fetchStatus(url.replace(path, `${prefix}other`))).toBe(403);
    });

    test('refuses a PUT', async () => {
      const url = await storage.signDownloadUrl(path, { expiresInSeconds });

      expect(await fetchStatus(url, { method: 'PUT', body: 'replacement' })).toBe(403);
    });

    test('refuses the URL once it has expired', async () => {
      const url = await storage.signDownloadUrl(path, { expiresInSeconds: 1 });

      await waitUntil(async () => (await fetchStatus(url)) !== 200);

      expect(await fetchStatus(url)).toBe(403);
    });
  });

  describe('multipart uploads', () => {
    let upload: MultipartUpload;

    beforeEach(async () => {
      upload = await storage.createMultipartUpload(path, 'video/mp4');
    });
    afterEach(() => storage.abortMultipartUpload(upload));

    test('assembles parts that arrived out of order', async () => {
      const firstPart = randomBytes(UPLOAD_PART_BYTES);
      await uploadPart(upload, 2, CONTENT);
      await uploadPart(upload, 1, firstPart);

      await completeUpload(upload);

      expect((await readContent()).equals(Buffer.concat([firstPart, CONTENT]))).toBe(true);
    });

    test('lists no parts for a new upload', async () => {
      expect(await storage.listParts(upload)).toEqual([]);
    });

    test('lists a part once, also when it was sent twice', async () => {
      await uploadPart(upload, 2);
      await uploadPart(upload, 2);

      expect(await storage.listParts(upload)).toMatchObject([{ partNumber: 2, bytes: CONTENT.length }]);
    });

    test('keeps the object absent until completion', async () => {
      await uploadPart(upload);

      expect(await storage.getObjectBytes(path)).toBeNull();
    });

    test.each([CONTENT.length - 1, CONTENT.length + 1])('refuses a part of %i bytes, signed for 10', async (bytes) => {
      expect(await fetchStatus(await signPart(upload), { method: 'PUT', body: 'x'.repeat(bytes) })).toBe(403);
    });

    test('keeps the object when completion is repeated', async () => {
      await uploadPart(upload);
      const parts = (await storage.listParts(upload))!;

      await storage.completeMultipartUpload(upload, parts);
      await storage.completeMultipartUpload(upload, parts);

      expect(await readContent()).toEqual(CONTENT);
    });

    test.each([
      ['completed', completeUpload],
      ['aborted', (finishedUpload: MultipartUpload) => storage.abortMultipartUpload(finishedUpload)],
    ])('refuses a part URL once the upload is %s', async (_state, finishUpload) => {
      await uploadPart(upload);
      await finishUpload(upload);

      expect(await uploadPart(upload)).toBe(404);
      expect(await storage.listParts(upload)).toBeNull();
    });

    test('lists the unfinished uploads below a prefix', async () => {
      expect(await collectItems(storage.listMultipartUploads(prefix))).toEqual([upload]);
      expect(await collectItems(storage.listMultipartUploads(`${prefix}other/`))).toEqual([]);
    });
  });
});
