import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreeStackAddresses } from '@/dev/stack/ports';
import type { RunningService } from '@/dev/stack/serviceGroup';
import { getServiceUrl } from '@/dev/stack/stackAddresses';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { S3ObjectStorage } from '@/functions/src/storage/s3ObjectStorage';

import { LocalObjectStorage } from './localObjectStorage';
import { startObjectStorageServer } from './objectStorageServer';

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

/** Connects to `http://ACCESS_KEY_ID:SECRET@HOST:PORT/BUCKET` and creates the bucket if it does not exist. */
async function openS3TestStorage(address: string): Promise<TestStorage> {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { origin, username, password, pathname } = new URL(address);
  const config = {
    S3_ENDPOINT: origin,
    S3_REGION: 'us-east-1',
    S3_BUCKET: pathname.slice(1),
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
  const credentials = { accessKeyId: username, secretAccessKey: password };
  const s3 = new S3({ endpoint: origin, region: config.S3_REGION, credentials, forcePathStyle: true });
  const { Buckets = [] } = await s3.listBuckets();
  if (!Buckets.some(({ Name }) => Name === config.S3_BUCKET)) await s3.createBucket({ Bucket: config.S3_BUCKET });
  return { objectStorage: new S3ObjectStorage(() => config), stop: async () => s3.destroy() };
}

/** Returns the local storage, and an S3-compatible server when `TEST_S3_URL` names one. */
export function listTestStorages(): { name: string; open(): Promise<TestStorage> }[] {
  const s3Address = process.env.TEST_S3_URL;
  return [
    { name: 'local storage', open: openLocalTestStorage },
    ...(s3Address ? [{ name: 'S3 server', open: () => openS3TestStorage(s3Address) }] : []),
  ];
}
