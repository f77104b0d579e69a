import type { ProgramItem } from '@/domain/records/programs';

import {
  buildActivity,
  buildProgram,
  buildProgramItem,
  buildSkater,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_PROGRAM_ID,
  TEST_SKATER_ID,
} from './factories';
import type { RecordLists } from './memory/memoryCloud';

export const REHEARSAL_MEDIA_ID = 'media-2';

/** Item `n` has the id `item-n`, and lasts from `10n + 5` to `10n + 8` seconds. */
export function buildItems(elementIds: readonly string[]): ProgramItem[] {
  return elementIds.map((elementId, order) => {
    const musicStartMs = 10_000 * order + 5_000;
    return buildProgramItem({ id: `item-${order}`, elementId, order, musicStartMs, musicEndMs: musicStartMs + 3_000 });
  });
}

/** One program with `elementIds` on a 60 s reference video, and a 70 s video that can become a rehearsal. */
export function buildProgramRecords(elementIds: readonly string[] = []): RecordLists {
  return {
    skaterProfiles: [buildSkater({ id: TEST_SKATER_ID })],
    activities: [buildActivity({ id: TEST_ACTIVITY_ID })],
    media: [
      buildVideo({ id: TEST_MEDIA_ID, durationMs: 60_000 }),
      buildVideo({ id: REHEARSAL_MEDIA_ID, durationMs: 70_000 }),
    ],
    programs: [buildProgram({ id: TEST_PROGRAM_ID })],
    programItems: buildItems(elementIds),
  };
}
