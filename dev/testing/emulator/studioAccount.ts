import { buildActivity, buildSkater, buildVideo, TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { buildObjectKey } from '@/domain/objectKeys';
import type { Media } from '@/domain/records/log';

import { createTestAccount, putRecord, type TestAccount } from './testAccount';
import { uploadObject } from './testUploads';

/** Creates an account with the factories' default skater, Anna, and default activity. */
export async function createAccountWithActivity(): Promise<TestAccount> {
  const account = await createTestAccount();
  await putRecord(account, 'skaterProfiles', buildSkater({ id: TEST_SKATER_ID }));
  await putRecord(account, 'activities', buildActivity({ id: TEST_ACTIVITY_ID }));
  return account;
}

export async function uploadVideo(
  account: TestAccount,
  content: Buffer,
  overrides: Partial<Media> = {},
): Promise<Media> {
  const video = buildVideo({ uploadState: 'pending', bytes: content.length, durationMs: 2000, ...overrides });
  await putRecord(account, 'media', video);
  await uploadObject(account, buildObjectKey('original', video.id), content);
  return video;
}
