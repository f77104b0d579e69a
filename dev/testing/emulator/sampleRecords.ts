import {
  buildActivity,
  buildCustomElement,
  buildMusicFile,
  buildProgram,
  buildProgramItem,
  buildRehearsal,
  buildSegment,
  buildSkater,
  buildStudioExport,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_PROGRAM_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import { buildObjectKey } from '@/domain/objectKeys';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/domain/records/collections';
import type { Media } from '@/domain/records/log';

import { putRecord, type TestAccount } from './testAccount';

export type SampleRecords = { [Name in CollectionName]: RecordOf<Name> };

/** Builds one record of every collection, linked to each other. A new collection does not compile until it is added. */
export function buildSampleRecords(accountId: string): SampleRecords {
  const media = buildVideo({ id: TEST_MEDIA_ID, uploadState: 'pending' });
  const { createdAt } = media;
  return {
    skaterProfiles: buildSkater({ id: TEST_SKATER_ID, accountId }),
    activities: buildActivity({ id: TEST_ACTIVITY_ID }),
    media,
    trackingPaths: { id: media.id, createdAt, source: 'tap', encodedSamples: '' },
    elements: buildCustomElement({ accountId }),
    segments: buildSegment(),
    programs: buildProgram({ id: TEST_PROGRAM_ID }),
    programItems: buildProgramItem({ elementId: '1A' }),
    rehearsals: buildRehearsal(),
    musicFiles: buildMusicFile(),
    studioExports: buildStudioExport({ state: 'failed' }),
    feedback: { id: 'feedback-1', createdAt, accountId, text: 'Frame stepping helps.' },
  };
}

export async function putSampleRecords(account: TestAccount): Promise<SampleRecords> {
  const records = buildSampleRecords(account.id);
  await Promise.all(COLLECTION_NAMES.map((name) => putRecord(account, name, records[name])));
  return records;
}

/** Writes a Media record that awaits its upload, and resolves to its id and the key of its original. */
export async function putPendingVideo(
  account: TestAccount,
  overrides: Partial<Media> = {},
): Promise<{ id: string; key: string }> {
  const { id } = await putRecord(account, 'media', buildVideo({ uploadState: 'pending', ...overrides }));
  return { id, key: buildObjectKey('original', id) };
}
