import { S3ObjectStorage } from '@/functions/src/storage/s3ObjectStorage';

import type { TestStorage } from './testStorages';

/** Connects to `http://ACCESS_KEY_ID:SECRET@HOST:PORT/BUCKET` and creates the bucket if it does not exist. */
export async function openS3TestStorage(address: string): Promise<TestStorage> {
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
