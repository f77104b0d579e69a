import type { Activity, Media, Segment, SkaterProfile } from '@/domain/records/log';
import type { Program, ProgramItem, Rehearsal } from '@/domain/records/programs';
import type { MusicFile, StudioExport } from '@/domain/records/studio';

import { createGroupSelector } from './groupSelector';
import type { LogCollections } from './logState';

const SINGLE_GROUP_KEY = 'all';

function compareText(first: string, second: string): number {
  return first < second ? -1 : first > second ? 1 : 0;
}

function compareOldestFirst<Item extends { id: string; createdAt: string }>(first: Item, second: Item): number {
  return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}

function compareNewestFirst<Item extends { id: string; createdAt: string }>(first: Item, second: Item): number {
  return compareOldestFirst(second, first);
}

const selectSkaterGroup = createGroupSelector<SkaterProfile>(() => SINGLE_GROUP_KEY, compareOldestFirst);
const selectMusicFileGroup = createGroupSelector<MusicFile>(() => SINGLE_GROUP_KEY, compareNewestFirst);
const selectProgramGroup = createGroupSelector<Program>((program) => program.skaterId, compareOldestFirst);
const selectRehearsalGroup = createGroupSelector<Rehearsal>((rehearsal) => rehearsal.programId, compareNewestFirst);
const selectExportGroup = createGroupSelector<StudioExport>((item) => item.skaterId, compareNewestFirst);
const selectActivityGroup = createGroupSelector<Activity>(
  (activity) => activity.skaterId,
  (first, second) => compareText(second.date, first.date) || compareNewestFirst(first, second),
);
const selectMediaGroup = createGroupSelector<Media>(
  (media) => media.activityId,
  (first, second) => compareText(first.capturedAt, second.capturedAt) || compareOldestFirst(first, second),
);
const selectSegmentGroup = createGroupSelector<Segment>(
  (segment) => segment.mediaId,
  (first, second) => first.startMs - second.startMs || compareOldestFirst(first, second),
);
const selectProgramItemGroup = createGroupSelector<ProgramItem>(
  (item) => item.programId,
  (first, second) => first.order - second.order || compareOldestFirst(first, second),
);

/** Oldest first. */
export function selectSkaters(log: Pick<LogCollections, 'skaterProfiles'>): readonly SkaterProfile[] {
  return selectSkaterGroup(log.skaterProfiles, SINGLE_GROUP_KEY);
}

/** Latest date first. */
export function selectActivitiesOfSkater(
  log: Pick<LogCollections, 'activities'>,
  skaterId: string | null,
): readonly Activity[] {
  return selectActivityGroup(log.activities, skaterId);
}

/** In order of capture. */
export function selectMediaOfActivity(log: Pick<LogCollections, 'media'>, activityId: string | null): readonly Media[] {
  return selectMediaGroup(log.media, activityId);
}

/** In order of `startMs`. */
export function selectSegmentsOfMedia(
  log: Pick<LogCollections, 'segments'>,
  mediaId: string | null,
): readonly Segment[] {
  return selectSegmentGroup(log.segments, mediaId);
}

/** Oldest first. */
export function selectProgramsOfSkater(
  log: Pick<LogCollections, 'programs'>,
  skaterId: string | null,
): readonly Program[] {
  return selectProgramGroup(log.programs, skaterId);
}

/** In program order. */
export function selectItemsOfProgram(
  log: Pick<LogCollections, 'programItems'>,
  programId: string | null,
): readonly ProgramItem[] {
  return selectProgramItemGroup(log.programItems, programId);
}

/** Newest first. */
export function selectRehearsalsOfProgram(
  log: Pick<LogCollections, 'rehearsals'>,
  programId: string | null,
): readonly Rehearsal[] {
  return selectRehearsalGroup(log.rehearsals, programId);
}

/** Newest first. */
export function selectStudioExportsOfSkater(
  log: Pick<LogCollections, 'studioExports'>,
  skaterId: string | null,
): readonly StudioExport[] {
  return selectExportGroup(log.studioExports, skaterId);
}

/** Newest first. */
export function selectMusicFiles(log: Pick<LogCollections, 'musicFiles'>): readonly MusicFile[] {
  return selectMusicFileGroup(log.musicFiles, SINGLE_GROUP_KEY);
}
