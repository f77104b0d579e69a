import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_EMAIL } from '@/dev/seed/testLogins';
import { STACK_PROJECT_ID } from '@/dev/stack/stackAddresses';

const BUNDLE_FILE_PATTERN = /\.(js|hbc)$/;
/** Matches a source map's path to a module of the repository that is not production code. */
const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|e2e|bench)\/|\.test\.tsx?$/;
const DEV_STRINGS = [DEMO_EMAIL, STACK_PROJECT_ID];

async function inspectBundle(bundleFile: string): Promise<string[]> {
  const content = await readFile(bundleFile);
  const { sources } = JSON.parse(await readFile(`${bundleFile}.map`, 'utf8')) as { sources: string[] };
  return [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)).map((source) => `includes the module ${source}`),
    ...DEV_STRINGS.filter((text) => content.includes(text)).map((text) => `contains "${text}"`),
  ].map((finding) => `${bundleFile} ${finding}`);
}

/**
 * Returns one message for each dev module and test login in the bundles below `directory`. It rejects when there is no
 * bundle or a bundle has no source map, so that a changed output layout cannot pass unchecked.
 */
export async function findDevCode(directory: string): Promise<string[]> {
  const bundleFiles = (await readdir(directory, { recursive: true })).filter((file) => BUNDLE_FILE_PATTERN.test(file));
  if (bundleFiles.length === 0) throw new Error(`directory "${directory}" contains no bundle`);
  return (await Promise.all(bundleFiles.map((file) => inspectBundle(path.join(directory, file))))).flat();
}
