import { S3ObjectStorage } from '@/functions/src/storage/s3ObjectStorage';

import type { TestStorage } from './testStorages';

/** Connects to `http://ACCESS_KEY_ID:SECRET@HOST:PORT/BUCKET[?region=REGION]` and creates the bucket if it does not exist. */
export async function openS3TestStorage(address: string): Promise<TestStorage> {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { origin, username, password, pathname, searchParams } = new URL(address);
  const config = {
    S3_ENDPOINT: origin,
    S3_REGION: searchParams.get('region') ?? 'us-east-1',
    S3_BUCKET: pathname.slice(1),
    S3_ACCESS_KEY_ID: decodeURIComponent(username),
    S3_SECRET_ACCESS_KEY: decodeURIComponent(password),
  };
  const credentials = { accessKeyId: config.S3_ACCESS_KEY_ID, secretAccessKey: config.S3_SECRET_ACCESS_KEY };
  const s3 = new S3({ endpoint: origin, region: config.S3_REGION, credentials, forcePathStyle: true });
  const { Buckets = [] } = await s3.listBuckets();
  if (!Buckets.some(({ Name }) => Name === config.S3_BUCKET)) await s3.createBucket({ Bucket: config.S3_BUCKET });
  return { objectStorage: new S3ObjectStorage(() => config), stop: async () => s3.destroy() };
}
