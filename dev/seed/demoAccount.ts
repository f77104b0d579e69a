import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { connectToStack } from '@/dev/testing/emulator/testServer';
import { MAX_TITLE_LENGTH, PLUS_QUOTA_BYTES } from '@/domain/limits';
import { createAccount } from '@/functions/src/account/createAccount';
import { getEmailAddressReference } from '@/functions/src/auth/emailAddresses';
import { runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';

import { AccountWriter } from './accountWriter';
import { addDemoLog, addSession } from './demoLog';
import { DEMO_SESSIONS_BY_SKATER } from './demoSessions';
import { createSampleClip } from './sampleClips';
import { DEMO_EMAIL } from './testLogins';

const VIDEO_FILE_PATTERN = /\.(mp4|mov|m4v)$/i;
const DAYS_BETWEEN_SESSIONS = 2;

async function listVideoFiles(directory: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter((fileName) => VIDEO_FILE_PATTERN.test(fileName)).sort();
  if (fileNames.length === 0) throw new Error(`--media directory "${directory}" has no .mp4, .mov or .m4v file`);
  return fileNames.map((fileName) => path.resolve(directory, fileName));
}

/** Adds one session for each file. They have no segments, because what happens in them is unknown. */
async function addRealVideos(writer: AccountWriter, files: string[]): Promise<void> {
  await getAccountReference(writer.accountId).update(withUpdatedAt({ plan: 'plus', quotaBytes: PLUS_QUOTA_BYTES }));
  const [firstSkaterName = '', ...otherSkaterNames] = Object.keys(DEMO_SESSIONS_BY_SKATER);
  const skater = await writer.addSkater(firstSkaterName);
  for (const name of otherSkaterNames) await writer.addSkater(name);
  for (const [index, file] of files.entries()) {
    const session = { daysAgo: index * DAYS_BETWEEN_SESSIONS, title: path.parse(file).name.slice(0, MAX_TITLE_LENGTH) };
    await addSession(writer, skater, session, [{ file, labels: [], trackingSamples: [] }]);
  }
}

/** Renders before the account exists, so that interrupting this slow step leaves no partly filled account. */
async function renderDemoClips(): Promise<void> {
  const clipNames = Object.values(DEMO_SESSIONS_BY_SKATER).flatMap((sessions) =>
    sessions.flatMap((session) => session.clipNames),
  );
  for (const clipName of new Set(clipNames)) await createSampleClip(clipName);
}

/** Creates the demo account unless it exists. With `mediaDirectory`, its videos replace the generated clips. */
export async function seedDemoAccount(mediaDirectory?: string): Promise<void> {
  connectToStack();
  if ((await getEmailAddressReference(DEMO_EMAIL).get()).exists) {
    if (mediaDirectory)
      console.warn('--media is ignored, because the demo account exists. Delete .dev-data to seed it again.');
    return;
  }

  console.log('Creating the demo account. The first time, this takes about a minute...');
  const realVideoFiles = mediaDirectory ? await listVideoFiles(mediaDirectory) : null;
  if (!realVideoFiles) await renderDemoClips();
  const account = await runTransaction(async (transaction) => createAccount(DEMO_EMAIL, transaction));
  const writer = new AccountWriter(account.id);
  await (realVideoFiles ? addRealVideos(writer, realVideoFiles) : addDemoLog(writer));
}
