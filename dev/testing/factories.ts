import { randomUUID } from 'node:crypto';

import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import type { Account } from '@/domain/records/account';
import type { Activity, CustomElement, Media, Segment, SkaterProfile } from '@/domain/records/log';
import { QUEUED_MATCH_RESULT, type Program, type ProgramItem, type Rehearsal } from '@/domain/records/programs';
import type { MusicFile, StudioExport } from '@/domain/records/studio';

/** The ids that the factories use for a parent that is not given. */
export const TEST_ACCOUNT_ID = 'account-1';
export const TEST_SKATER_ID = 'skater-1';
export const TEST_ACTIVITY_ID = 'activity-1';
export const TEST_MEDIA_ID = 'media-1';
export const TEST_PROGRAM_ID = 'program-1';

let nextCreatedAtMs = Date.parse('2026-10-05T16:00:00.000Z');

/** Each record is one second younger than the one built before it. */
function buildBaseRecord(): { id: string; createdAt: string } {
  nextCreatedAtMs += 1_000;
  return { id: randomUUID(), createdAt: new Date(nextCreatedAtMs).toISOString() };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const id = overrides.id ?? TEST_ACCOUNT_ID;
  return {
    ...buildBaseRecord(),
    id,
    authUserId: id,
    email: 'anna@example.com',
    plan: 'free',
    quotaBytes: FREE_QUOTA_BYTES,
    usedBytes: 0,
    reservedBytes: 0,
    feedbackBonusGranted: false,
    ...overrides,
  };
}

export function buildSkater(overrides: Partial<SkaterProfile> = {}): SkaterProfile {
  return { ...buildBaseRecord(), accountId: TEST_ACCOUNT_ID, name: 'Anna', ...overrides };
}

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return { ...buildBaseRecord(), skaterId: TEST_SKATER_ID, date: '2026-10-05', title: '', notes: '', ...overrides };
}

/** Builds an uploaded 20 s video, unless `overrides` sets `uploadState` to pending. */
export function buildVideo(overrides: Partial<Media> = {}): Media {
  const { id, createdAt } = { ...buildBaseRecord(), ...overrides };
  const isUploaded = overrides.uploadState !== 'pending';
  return {
    id,
    createdAt,
    activityId: TEST_ACTIVITY_ID,
    kind: 'video',
    contentType: 'video/mp4',
    fileName: null,
    bytes: 1_000_000,
    durationMs: 20_000,
    width: 1920,
    height: 1080,
    frameRate: 30,
    capturedAt: createdAt,
    trackingPathRevision: null,
    uploadState: 'uploaded',
    objectKey: isUploaded ? buildObjectKey('original', id) : null,
    thumbKey: isUploaded ? buildObjectKey('thumbnail', id) : null,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Media> = {}): Media {
  return buildVideo({ kind: 'photo', contentType: 'image/jpeg', durationMs: null, frameRate: null, ...overrides });
}

export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  return {
    ...buildBaseRecord(),
    mediaId: TEST_MEDIA_ID,
    startMs: 1_000,
    endMs: 4_000,
    elementId: null,
    source: 'manual',
    comment: '',
    outcome: null,
    detectedKind: null,
    takeoffMs: null,
    landingMs: null,
    isAirTimeEstimated: false,
    ...overrides,
  };
}

export function buildCustomElement(overrides: Partial<CustomElement> = {}): CustomElement {
  return {
    ...buildBaseRecord(),
    accountId: TEST_ACCOUNT_ID,
    code: 'KS',
    name: 'Knee slide',
    category: 'other',
    isCustom: true,
    isArchived: false,
    ...overrides,
  };
}

export function buildProgram(overrides: Partial<Program> = {}): Program {
  return {
    ...buildBaseRecord(),
    skaterId: TEST_SKATER_ID,
    name: 'Clair de Lune',
    type: 'free',
    referenceMediaId: TEST_MEDIA_ID,
    category: null,
    programStartMs: 0,
    ...overrides,
  };
}

export function buildProgramItem(overrides: Partial<ProgramItem> & Pick<ProgramItem, 'elementId'>): ProgramItem {
  return {
    ...buildBaseRecord(),
    programId: TEST_PROGRAM_ID,
    order: 0,
    musicStartMs: 1_000,
    musicEndMs: 4_000,
    planned: true,
    level: null,
    ...overrides,
  };
}

export function buildRehearsal(overrides: Partial<Rehearsal> = {}): Rehearsal {
  return {
    ...buildBaseRecord(),
    ...QUEUED_MATCH_RESULT,
    programId: TEST_PROGRAM_ID,
    mediaId: TEST_MEDIA_ID,
    manualOffsetMs: null,
    ...overrides,
  };
}

export function buildMusicFile(overrides: Partial<MusicFile> = {}): MusicFile {
  const { id, createdAt } = { ...buildBaseRecord(), ...overrides };
  return {
    id,
    createdAt,
    name: 'Clair de Lune.mp3',
    bytes: 100_000,
    objectKey: buildObjectKey('music', id),
    ...overrides,
  };
}

export function buildStudioExport(overrides: Partial<StudioExport> = {}): StudioExport {
  const baseRecord = buildBaseRecord();
  return {
    ...baseRecord,
    skaterId: TEST_SKATER_ID,
    segmentIds: [TEST_MEDIA_ID],
    musicKey: null,
    musicStartMs: 0,
    title: 'October highlights',
    dateFrom: '2026-10-01',
    dateTo: '2026-10-31',
    format: 'vertical',
    state: 'queued',
    queuedAt: baseRecord.createdAt,
    progressFraction: 0,
    failureMessage: null,
    outputKey: null,
    durationMs: null,
    expiresAt: null,
    ...overrides,
  };
}
