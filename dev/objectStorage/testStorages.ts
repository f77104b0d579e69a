import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreeStackAddresses } from '@/dev/stack/ports';
import type { RunningService } from '@/dev/stack/serviceGroup';
import { getServiceUrl } from '@/dev/stack/stackAddresses';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

import { LocalObjectStorage } from './localObjectStorage';
import { startObjectStorageServer } from './objectStorageServer';
import { openS3TestStorage } from './s3TestStorage';

export interface TestStorage extends RunningService {
  objectStorage: ObjectStorage;
}

/** Starts a local storage in a temporary directory, which `stop` removes. */
export async function openLocalTestStorage(): Promise<TestStorage> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rinkreel-objects-'));
  const addresses = await findFreeStackAddresses();
  const server = await startObjectStorageServer({
    host: addresses.host,
    port: addresses.ports.objectStorage,
    directory,
  });
  return {
    objectStorage: new LocalObjectStorage(directory, getServiceUrl(addresses, 'objectStorage')),
    async stop() {
      await server.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

/** Returns the local storage, and an S3-compatible server when `TEST_S3_URL` names one. */
export function listTestStorages(): { name: string; open(): Promise<TestStorage> }[] {
  const s3Address = process.env.TEST_S3_URL;
  return [
    { name: 'local storage', open: openLocalTestStorage },
    ...(s3Address ? [{ name: 'S3 server', open: () => openS3TestStorage(s3Address) }] : []),
  ];
}
