import { randomUUID } from 'node:crypto';

import { createTestAccount, putRecord, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { buildSegment, buildVideo } from '@/dev/testing/factories';
import type { Media, Segment } from '@/domain/records/log';
import { decodeTrackingPath } from '@/domain/tracking/trackingPath';
import { findRecord, parseRecord } from '@/functions/src/database/records';
import { getAccountCollection } from '@/functions/src/database/references';

import type { VideoAnalysis } from './analyzeVideo';
import { type AnalysisCommit, commitAnalysis } from './commitAnalysis';

const ANALYSIS: VideoAnalysis = {
  segments: [
    { startMs: 1000, endMs: 4500, detectedKind: 'jump', flight: { startMs: 2800, endMs: 3200 } },
    { startMs: 8000, endMs: 15_000, detectedKind: 'spin', flight: null },
  ],
  path: [{ timeMs: 100, box: { x: 0, y: 0, width: 1, height: 1 } }],
};

let account: TestAccount;
let media: Media;

beforeEach(async () => {
  account = await createTestAccount();
  media = await putRecord(account, 'media', buildVideo({ id: randomUUID(), trackingPathRevision: null }));
});

function commitTestAnalysis(overrides: Partial<AnalysisCommit> = {}): ReturnType<typeof commitAnalysis> {
  const deadlineSignal = new AbortController().signal;
  return commitAnalysis({
    accountId: account.id,
    mediaId: media.id,
    analysis: ANALYSIS,
    pathSource: 'auto',
    deadlineSignal,
    ...overrides,
  });
}

async function listSegments(): Promise<Segment[]> {
  const snapshot = await getAccountCollection(account.id, 'segments').orderBy('startMs').get();
  return snapshot.docs.map((document) => parseRecord('segments', document));
}

async function addRecordedPath(): Promise<void> {
  await putRecord(account, 'media', { ...media, trackingPathRevision: 'recorded' });
  await putRecord(account, 'trackingPaths', {
    id: media.id,
    createdAt: media.createdAt,
    source: 'tap',
    encodedSamples: '1',
  });
}

test('writes unlabelled automatic segments, with the air time marked as an estimate', async () => {
  await commitTestAnalysis();

  expect(await listSegments()).toMatchObject([
    {
      source: 'auto',
      elementId: null,
      detectedKind: 'jump',
      takeoffMs: 2800,
      landingMs: 3200,
      isAirTimeEstimated: true,
    },
    { source: 'auto', elementId: null, detectedKind: 'spin', takeoffMs: null, isAirTimeEstimated: false },
  ]);
});

test('adds only what is missing, and leaves an existing segment as it is', async () => {
  const labelled = await putRecord(
    account,
    'segments',
    buildSegment({ mediaId: media.id, startMs: 1500, endMs: 4000, elementId: '1A' }),
  );

  const { segmentIds, detectedCount } = await commitTestAnalysis();

  expect(detectedCount).toBe(2);
  expect(await listSegments()).toEqual([
    labelled,
    expect.objectContaining({ id: segmentIds[0], detectedKind: 'spin' }),
  ]);
});

test('writes no duplicates when two runs commit at once', async () => {
  await Promise.all([commitTestAnalysis(), commitTestAnalysis()]);

  expect(await listSegments()).toHaveLength(2);
});

test('writes nothing after the deadline', async () => {
  await expect(commitTestAnalysis({ deadlineSignal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });

  expect(await listSegments()).toEqual([]);
});

test('writes nothing for a clip that was deleted during the analysis', async () => {
  await removeRecord(account, 'media', media.id);

  await expect(commitTestAnalysis()).rejects.toMatchObject({ code: 'notFound' });
  expect(await listSegments()).toEqual([]);
});

test('saves the path of a clip that has none', async () => {
  await commitTestAnalysis();

  const pathRecord = await findRecord(account.id, 'trackingPaths', media.id);
  expect(decodeTrackingPath(pathRecord!.encodedSamples)).toEqual(ANALYSIS.path);
  expect((await findRecord(account.id, 'media', media.id))!.trackingPathRevision).not.toBeNull();
});

test('keeps the path that was tracked during recording', async () => {
  await addRecordedPath();

  await commitTestAnalysis();

  expect(await findRecord(account.id, 'trackingPaths', media.id)).toMatchObject({ encodedSamples: '1' });
});

test('replaces the path after the user has tapped the right skater', async () => {
  await addRecordedPath();

  await commitTestAnalysis({ pathSource: 'tap' });

  const pathRecord = await findRecord(account.id, 'trackingPaths', media.id);
  expect(decodeTrackingPath(pathRecord!.encodedSamples)).toEqual(ANALYSIS.path);
  expect((await findRecord(account.id, 'media', media.id))!.trackingPathRevision).not.toBe('recorded');
});
