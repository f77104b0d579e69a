import { buildRehearsal, TEST_MEDIA_ID, TEST_PROGRAM_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { openSmallLog } from '@/dev/testing/memory/testSession';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { createProgramContract } from '@/domain/api/programs';
import type { Rehearsal } from '@/domain/records/programs';
import { selectItemsOfProgram } from '@/lib/log/selectors';

import {
  addItem,
  createProgram,
  replaceReference,
  saveItemOrder,
  setItemRange,
  shiftProgramTimes,
} from './programEdits';
import { buildItem } from './programItems';

async function openProgram(rehearsals: Rehearsal[] = []) {
  const { session, cloud } = await openSmallLog({ records: { ...buildProgramRecords(['2A', '2F']), rehearsals } });
  const getItems = () => selectItemsOfProgram(session.log.getState(), TEST_PROGRAM_ID);
  return {
    session,
    cloud,
    getItems,
    program: session.log.getState().programs.get(TEST_PROGRAM_ID)!,
    listElementIds: () => getItems().map((item) => item.elementId),
    listStartTimes: () => getItems().map((item) => item.musicStartMs),
  };
}

test('a new item takes its position from its time', async () => {
  const { session, listElementIds } = await openProgram();

  await addItem(session, buildItem(TEST_PROGRAM_ID, 'SSp', { startMs: 9_000, endMs: 12_000 }, 0));

  expect(listElementIds()).toEqual(['2A', 'SSp', '2F']);
});

test('moving an item past another in time reorders them', async () => {
  const { session, getItems, listElementIds } = await openProgram();

  await setItemRange(session, getItems()[0]!, { startMs: 30_000, endMs: 33_000 });

  expect(listElementIds()).toEqual(['2F', '2A']);
});

test('editing a time keeps an order that the user chose', async () => {
  const { session, getItems, listElementIds } = await openProgram();
  await saveItemOrder(session, [...getItems()].reverse());

  await setItemRange(session, getItems()[0]!, { startMs: 16_000, endMs: 19_000 });

  expect(listElementIds()).toEqual(['2F', '2A']);
});

test('a shift stops an item at the start of the video', async () => {
  const { session, program, listStartTimes } = await openProgram();

  await shiftProgramTimes(session, program, -6_000);

  expect(listStartTimes()).toEqual([0, 9_000]);
});

test('replacing the reference with a matched rehearsal moves the items with the music', async () => {
  const rehearsal = buildRehearsal({ mediaId: REHEARSAL_MEDIA_ID, state: 'matched', offsetMs: 2_000 });
  const { session, program, listStartTimes } = await openProgram([rehearsal]);

  await replaceReference(session, program, REHEARSAL_MEDIA_ID);

  expect(listStartTimes()).toEqual([7_000, 17_000]);
});

test('a rehearsal that starts after an item does not become the reference', async () => {
  const rehearsal = buildRehearsal({ mediaId: REHEARSAL_MEDIA_ID, state: 'matched', offsetMs: -10_000 });
  const { session, program } = await openProgram([rehearsal]);

  await expect(replaceReference(session, program, REHEARSAL_MEDIA_ID)).rejects.toThrow('moves 1 items before time 0');

  expect(session.log.getState().programs.get(program.id)?.referenceMediaId).toBe(TEST_MEDIA_ID);
});

test('replacing the reference clears the offsets that were set against the old one', async () => {
  const rehearsal = buildRehearsal({ manualOffsetMs: 500 });
  const { session, program } = await openProgram([rehearsal]);

  await replaceReference(session, program, REHEARSAL_MEDIA_ID);

  expect(session.log.getState().rehearsals.get(rehearsal.id)?.manualOffsetMs).toBeNull();
});

test('a deleted program has left the server before the next one is requested', async () => {
  const { session, cloud, program } = await openProgram();
  const programCounts: number[] = [];
  cloud.handleFunction(createProgramContract, (request) => {
    programCounts.push(cloud.listRecords('programs').length);
    return { program: { ...program, ...request } };
  });

  await Promise.all([
    session.deleteRecord('programs', program.id),
    createProgram(session, cloud.callFunction, {
      id: 'program-2',
      skaterId: TEST_SKATER_ID,
      name: 'Bolero',
      type: 'short',
      referenceMediaId: TEST_MEDIA_ID,
    }),
  ]);

  expect(programCounts).toEqual([0]);
});
