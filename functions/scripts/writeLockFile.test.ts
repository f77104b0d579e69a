import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestDirectory } from '@/dev/testing/generatedMedia';
import functionsPackage from '@/functions/package.json';

import { writeLockFile } from './writeLockFile';

/** Keyed by install path. The empty path is the root package. */
type LockedPackages = Record<string, { integrity?: string; dependencies?: Record<string, string> }>;

const outputDirectory = createTestDirectory();
let packages: LockedPackages;

async function readLockedPackages(directory: string): Promise<LockedPackages> {
  return JSON.parse(await readFile(path.join(directory, 'package-lock.json'), 'utf8')).packages;
}

beforeAll(async () => {
  await writeLockFile(outputDirectory);
  packages = await readLockedPackages(outputDirectory);
});

test('has functions/package.json as its root', () => {
  expect(packages['']?.dependencies).toEqual(functionsPackage.dependencies);
});

test("pins every package to a tarball that the workspace's lock file pins", async () => {
  const workspacePackages = await readLockedPackages(path.join(__dirname, '..', '..'));
  const workspaceHashes = new Set(Object.values(workspacePackages).flatMap(({ integrity }) => integrity ?? []));

  const unpinnedPackages = Object.entries(packages).filter(
    ([installPath, { integrity = '' }]) => installPath !== '' && !workspaceHashes.has(integrity),
  );

  expect(unpinnedPackages).toEqual([]);
});

test("omits the app's packages", () => {
  expect(Object.keys(packages)).not.toContain('node_modules/react-native');
});

test("includes the canvas binary of the platform's Linux", () => {
  expect(Object.keys(packages)).toContain('node_modules/@napi-rs/canvas-linux-x64-gnu');
});
