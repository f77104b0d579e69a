import fc from 'fast-check';

import { runScenario, type SimulationResult } from '@/dev/testing/simulation/runScenario';
import { createScenarioArbitrary } from '@/dev/testing/simulation/simulationSteps';
import { LOG_COLLECTION_NAMES } from '@/lib/log/logState';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const SEQUENCES_PER_EXHAUSTIVE_RUN = 50;
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

function expectPhonesToEqualServer({ cloud, phones }: SimulationResult) {
  for (const { session } of phones) {
    expect(session?.outbox.getState().entries).toEqual([]);
    for (const name of LOG_COLLECTION_NAMES) {
      const serverRecords = Object.fromEntries(cloud.listRecords(name).map((record) => [record.id, record]));
      expect(Object.fromEntries(session?.log.getState()[name] ?? [])).toEqual(serverRecords);
    }
  }
}

function expectNoLostEdit({ cloud, history, phones }: SimulationResult) {
  const missingRecords = history.createdRecords.filter(({ collection, id }) => !cloud.database.get(collection, id));
  expect(missingRecords.filter(({ id }) => !history.mayBeDeleted(id))).toEqual([]);

  for (const { collection, id, field } of history.fieldWrites.filter(({ isAcknowledged }) => isAcknowledged)) {
    const record = cloud.database.get(collection, id);
    if (!record) continue;
    // The value comes from a phone's last acknowledged write, or from a later one that a kill interrupted.
    const allowedValues = phones.flatMap((phone) => {
      const writes = history.fieldWrites.filter(
        (write) => write.phone === phone && write.id === id && write.field === field,
      );
      return writes
        .slice(
          Math.max(
            0,
            writes.findLastIndex(({ isAcknowledged }) => isAcknowledged),
          ),
        )
        .map(({ value }) => value);
    });
    expect(allowedValues).toContain(record[field]);
  }
}

function expectNoRevivedRecord({ cloud, history }: SimulationResult) {
  const liveIds = new Set(LOG_COLLECTION_NAMES.flatMap((name) => cloud.listRecords(name).map(({ id }) => id)));
  const finalDeletions = history.deletions.filter(
    ({ id, isAcknowledged }) => isAcknowledged && !history.mayHoldFailedMove(id),
  );
  expect(finalDeletions.filter(({ id }) => liveIds.has(id))).toEqual([]);
}

function expectNoLostClip({ cloud, history, uploadedSizes }: SimulationResult) {
  const lostClips = history.clips.filter(({ phone, bytes, sourceUri, isAcknowledged, isDeletedByOwnPhone }) => {
    const isStillInCache = !isAcknowledged && phone.device.fileStore.contentsByUri.has(sourceUri);
    return !uploadedSizes.has(bytes) && !isDeletedByOwnPhone && !isStillInCache;
  });
  expect(lostClips.map(({ bytes }) => bytes)).toEqual([]);

  const media = cloud.listRecords('media');
  expect(media.filter(({ uploadState }) => uploadState !== 'uploaded')).toEqual([]);
  expect(new Set(media.map(({ bytes }) => bytes)).size).toBe(media.length);
}

/** Returns the number of persistence steps that each phone made. */
async function checkScenario(...args: Parameters<typeof runScenario>): Promise<[number, number]> {
  const result = await runScenario(...args);
  try {
    expect(result.errors).toEqual([]);
    expectPhonesToEqualServer(result);
    expectNoLostEdit(result);
    expectNoRevivedRecord(result);
    expectNoLostClip(result);
    return [result.phones[0].stepCount, result.phones[1].stepCount];
  } finally {
    result.phones.forEach((phone) => phone.kill());
  }
}

test(
  'two phones and the server end equal, with no edit or clip lost, under random faults',
  () =>
    fc.assert(
      fc.asyncProperty(createScenarioArbitrary(40), async (scenario) => void (await checkScenario(scenario))),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  TIMEOUT_MS,
);

test(
  'a restart at each persistence step of a sequence loses no edit or clip',
  () =>
    fc.assert(
      fc.asyncProperty(createScenarioArbitrary(16), async (scenario) => {
        const stepCounts = await checkScenario(scenario);
        for (const phoneIndex of [0, 1] as const) {
          for (let stepIndex = 0; stepIndex < stepCounts[phoneIndex]; stepIndex++) {
            await checkScenario(scenario, { phoneIndex, stepIndex });
          }
        }
      }),
      { seed: SEED, numRuns: Math.ceil(SEQUENCE_COUNT / SEQUENCES_PER_EXHAUSTIVE_RUN), endOnFailure: true },
    ),
  TIMEOUT_MS,
);
