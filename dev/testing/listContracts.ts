import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/dev/stack/directories';
import type { CallableContract } from '@/domain/api/callables';

/** Finds every callable contract in domain/api, so that a test covers a new function without being changed. */
export async function listContracts(): Promise<CallableContract[]> {
  const directory = path.join(REPOSITORY_DIRECTORY, 'domain', 'api');
  const fileNames = (await readdir(directory)).filter((fileName) => !fileName.includes('.test.'));
  const modules = await Promise.all(fileNames.map((fileName) => import(path.join(directory, fileName))));
  return modules.flatMap((exports: Record<string, CallableContract>) =>
    Object.entries(exports).flatMap(([name, value]) => (name.endsWith('Contract') ? [value] : [])),
  );
}
