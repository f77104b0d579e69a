import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { buildInputArguments } from './inputArguments';
import { runFfmpeg, streamFfmpeg } from './runFfmpeg';

const ENDLESS_OUTPUT_ARGUMENTS = ['-re', '-f', 'lavfi', '-i', 'anullsrc', '-f', 's16le', 'pipe:1'];

afterEach(() => jest.restoreAllMocks());

test('returns stdout', async () => {
  const stdout = await runFfmpeg(['-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono', '-t', '1', '-f', 's16le', 'pipe:1']);

  expect(stdout).toHaveLength(16_000);
});

test('rejects with TimeoutError after timeoutMs', async () => {
  await expect(runFfmpeg(ENDLESS_OUTPUT_ARGUMENTS, { timeoutMs: 50 })).rejects.toMatchObject({ name: 'TimeoutError' });
});

test("rejects with the signal's reason on abort", async () => {
  const abortController = new AbortController();
  const reason = new Error('cancelled');

  const run = runFfmpeg(ENDLESS_OUTPUT_ARGUMENTS, { signal: abortController.signal });
  abortController.abort(reason);

  await expect(run).rejects.toBe(reason);
});

test('ends an endless process when the consumer stops reading', async () => {
  const chunks = streamFfmpeg(ENDLESS_OUTPUT_ARGUMENTS);
  await chunks.next();

  await expect(chunks.return(undefined)).resolves.toMatchObject({ done: true });
});

test('starts the executable that FFMPEG_PATH names', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, FFMPEG_PATH: '/missing/ffmpeg' });

  await expect(runFfmpeg(['-version'])).rejects.toThrow('ffmpeg failed to start: spawn /missing/ffmpeg ENOENT');
});

test('keeps a signed URL out of the error', async () => {
  const server = createServer((_request, response) => response.writeHead(404).end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/clip?signature=secret`;

  const error = await runFfmpeg([...buildInputArguments(url), '-f', 'null', '-']).catch((reason: Error) => reason);
  server.close();

  expect(String(error)).toContain('404');
  expect(String(error)).not.toContain('secret');
});
