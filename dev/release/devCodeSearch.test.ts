import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_EMAIL } from '@/dev/seed/testLogins';
import { createTestDirectory } from '@/dev/testing/generatedMedia';

import { findDevCode } from './devCodeSearch';

const testDirectory = createTestDirectory();

async function findDevCodeInBundle(content: string, sources: string[]): Promise<string[]> {
  const directory = await mkdtemp(path.join(testDirectory, 'bundle-'));
  await writeFile(path.join(directory, 'index.js'), content);
  await writeFile(path.join(directory, 'index.js.map'), JSON.stringify({ sources }));
  return findDevCode(directory);
}

test('accepts production modules, and a dev directory inside a package', async () => {
  expect(await findDevCodeInBundle('', ['/lib/device/camera.tsx', '/node_modules/expo/src/dev/tools.ts'])).toEqual([]);
});

test.each(['/dev/fakeMediaStore.ts', '../../dev/objectStorage/urlSigning.ts'])(
  'reports the module %s',
  async (source) => {
    expect(await findDevCodeInBundle('', [source])).toEqual([expect.stringContaining(source)]);
  },
);

test('reports a test login', async () => {
  expect(await findDevCodeInBundle(`signIn("${DEMO_EMAIL}")`, [])).toEqual([expect.stringContaining(DEMO_EMAIL)]);
});

test('rejects a directory without a bundle', async () => {
  await expect(findDevCode(await mkdtemp(path.join(testDirectory, 'empty-')))).rejects.toThrow('contains no bundle');
});
