import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withTemporaryDirectory } from './temporaryDirectory';

test('removes the directory and its files after success', async () => {
  const usedDirectory = await withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, 'file'), 'content');
    return directory;
  });

  expect(existsSync(usedDirectory)).toBe(false);
});

test('removes the directory after a failure', async () => {
  const usedDirectory = await withTemporaryDirectory((directory) => Promise.reject(new Error(directory))).catch(
    (error: Error) => error.message,
  );

  expect(existsSync(usedDirectory)).toBe(false);
});
