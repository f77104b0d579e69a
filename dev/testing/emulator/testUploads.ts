import {
  completeUploadContract,
  createUploadContract,
  getDownloadUrlsContract,
  type UploadPart,
} from '@/domain/api/uploads';

import type { TestAccount } from './testAccount';

type Caller = Pick<TestAccount, 'call'>;

/** Sends the range of `content` that `part` names and resolves to the HTTP status. */
export async function putPart({ url, offsetBytes, bytes }: UploadPart, content: Uint8Array): Promise<number> {
  const response = await fetch(url, {
    method: 'PUT',
    body: new Uint8Array(content.subarray(offsetBytes, offsetBytes + bytes)),
  });
  await response.arrayBuffer();
  return response.status;
}

/** Uploads `content` through the callables, as the app does. `fileName` names a music file. */
export async function uploadObject(
  account: Caller,
  key: string,
  content: Uint8Array,
  fileName?: string,
): Promise<void> {
  const { missingParts } = await account.call(createUploadContract, { key, bytes: content.length, fileName });
  for (const part of missingParts) {
    const status = await putPart(part, content);
    if (status !== 200) throw new Error(`The storage answered HTTP ${status} for part ${part.partNumber} of ${key}`);
  }
  await account.call(completeUploadContract, { key });
}

export async function downloadUrl(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The storage answered HTTP ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Downloads an object through `getDownloadUrls`, or resolves to null when the server gives no URL for `key`. */
export async function downloadObject(account: Caller, key: string): Promise<Buffer | null> {
  const url = (await account.call(getDownloadUrlsContract, { keys: [key] })).urlsByKey[key];
  return url === undefined ? null : downloadUrl(url);
}
