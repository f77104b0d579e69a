import { appendFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startBackend } from './backend';
import { CACHE_DIRECTORY } from './directories';
import { servePreviewBuild } from './metro';
import { findFreeStackAddresses } from './ports';
import { assertPrerequisites } from './prerequisites';
import { startSampleMediaServer } from './sampleMediaServer';
import type { ServiceGroup } from './serviceGroup';
import { getServiceUrl, type StackAddresses } from './stackAddresses';

/** Starts an empty stack on free ports. The scope `preview` adds a production build of the browser preview. */
export async function startTestStack(services: ServiceGroup, scope: 'backend' | 'preview'): Promise<StackAddresses> {
  assertPrerequisites(['java', 'firebase', 'ffmpeg', ...(scope === 'preview' ? (['chromium'] as const) : [])]);
  const addresses = await findFreeStackAddresses();
  const dataDirectory = path.join(CACHE_DIRECTORY, `stack-${addresses.ports.app}`);
  const logFile = `${dataDirectory}.log`;
  await mkdir(dataDirectory, { recursive: true });
  await writeFile(logFile, '');
  services.addTemporaryDirectory(dataDirectory);
  console.error(
    `Starting a stack at ${getServiceUrl(addresses, 'app')}. The functions log to ${path.relative('.', logFile)}.`,
  );

  if (scope === 'preview') {
    await servePreviewBuild(services, addresses, path.join(dataDirectory, 'preview'));
    services.add(await startSampleMediaServer(addresses));
  }
  const onOutputLine = (line: string): void => appendFileSync(logFile, `${line}\n`);
  await startBackend(services, { addresses, dataDirectory, mode: 'test', onOutputLine });
  return addresses;
}
