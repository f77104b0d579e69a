import type { CallFunction, RequestOf } from '@/domain/api/callables';
import { createProgramContract } from '@/domain/api/programs';
import { AppError } from '@/domain/errors';
import { formatCount } from '@/domain/formatting';
import type { Program, ProgramItem } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { isSameJson } from '@/lib/log/equality';
import type { NewRecord } from '@/lib/log/logEditor';
import { selectItemsOfProgram, selectRehearsalsOfProgram, selectSegmentsOfMedia } from '@/lib/log/selectors';
import type { AccountSession } from '@/lib/session/accountSession';

import { createConstantMapping, getMusicMapping, mapRange, mapTime, type MusicMapping } from './musicMapping';
import {
  buildItemsFromSegments,
  findIndexByTime,
  getItemRange,
  isSortedByTime,
  moveToIndex,
  sortByTime,
  toItemTimes,
} from './programItems';

function getItems(session: AccountSession, programId: string): readonly ProgramItem[] {
  return selectItemsOfProgram(session.log.getState(), programId);
}

/** Numbers `items` from zero. Only the items whose number changes are written. */
export async function saveItemOrder(session: AccountSession, items: readonly ProgramItem[]): Promise<void> {
  await Promise.all(items.map(({ id }, order) => session.updateRecord('programItems', id, { order })));
}

/** Adds an item at `index`, which defaults to where its time belongs. */
export async function addItem(
  session: AccountSession,
  fields: NewRecord<'programItems'>,
  index?: number,
): Promise<ProgramItem> {
  const items = getItems(session, fields.programId);
  const order = index ?? findIndexByTime(items, fields.musicStartMs);
  const item = await session.createRecord('programItems', { ...fields, order });
  await saveItemOrder(session, moveToIndex(getItems(session, fields.programId), item, order));
  return item;
}

/** The order follows the new times, unless the user had ordered the items differently from their times. */
export async function setItemRange(session: AccountSession, item: ProgramItem, range: TimeRange): Promise<void> {
  const wasSortedByTime = isSortedByTime(getItems(session, item.programId));
  await session.updateRecord('programItems', item.id, toItemTimes(range));
  if (wasSortedByTime) await saveItemOrder(session, sortByTime(getItems(session, item.programId)));
}

/** Gives a program without items one for each labelled segment of its reference video. */
export async function copySegmentsToItems(session: AccountSession, program: Program): Promise<void> {
  if (getItems(session, program.id).length > 0) return;
  const segments = selectSegmentsOfMedia(session.log.getState(), program.referenceMediaId);
  await Promise.all(
    buildItemsFromSegments(program.id, segments).map((fields) => session.createRecord('programItems', fields)),
  );
}

/** Creates a program on the server. Repeating `request` after a failure creates no second one. */
export async function createProgram(
  session: AccountSession,
  callFunction: CallFunction,
  request: RequestOf<typeof createProgramContract>,
): Promise<void> {
  // The server counts programs, so it has to know of their deletions too.
  const deletedIds = session.outbox
    .getState()
    .entries.filter(({ edit }) => edit.kind === 'delete' && ['programs', 'skaterProfiles'].includes(edit.collection))
    .map(({ edit }) => edit.id);
  await session.waitForOutbox([request.skaterId, request.referenceMediaId, ...deletedIds]);

  const { program } = await callFunction(createProgramContract, request);
  await session.pull(['programs']);
  // After a lost response the server returns the program of the first attempt, whose fields the user may have edited.
  const fields = { name: request.name, type: request.type, referenceMediaId: request.referenceMediaId };
  const requestedProgram = { ...program, ...fields };
  if (!isSameJson(program, requestedProgram)) await session.updateRecord('programs', program.id, fields);
  await copySegmentsToItems(session, requestedProgram);
}

/** Throws if `mapping` moves an item wholly before the start of the video, where its time cannot be stored. */
function assertItemsStayInVideo(items: readonly ProgramItem[], mapping: MusicMapping): void {
  const itemCount = items.filter((item) => mapTime(mapping, item.musicEndMs) <= 0).length;
  if (itemCount === 0) return;
  throw new AppError('invalidRequest', `offsetMs ${mapping.offsetMs} moves ${itemCount} items before time 0`, {
    userMessage: `That would put ${formatCount(itemCount, 'element')} before the start of the video, so nothing was changed.`,
  });
}

/** Applies `mapping` to all times of the program. An item that the start of the video would cut begins at time 0. */
async function mapProgramTimes(session: AccountSession, program: Program, mapping: MusicMapping): Promise<void> {
  const programStartMs = Math.max(0, mapTime(mapping, program.programStartMs));
  await Promise.all([
    session.updateRecord('programs', program.id, { programStartMs }),
    ...getItems(session, program.id).map((item) => {
      const range = mapRange(mapping, getItemRange(item));
      const visibleRange = mapRange(createConstantMapping(Math.max(0, -range.startMs)), range);
      return session.updateRecord('programItems', item.id, toItemTimes(visibleRange));
    }),
  ]);
}

export async function shiftProgramTimes(session: AccountSession, program: Program, shiftMs: number): Promise<void> {
  const mapping = createConstantMapping(shiftMs);
  assertItemsStayInVideo(getItems(session, program.id), mapping);
  await mapProgramTimes(session, program, mapping);
}

/**
 * Replaces the reference video, and clears the manual offsets, which were measured against the old one. If the new
 * video is an aligned rehearsal, the items move with the music, and the result is true.
 */
export async function replaceReference(session: AccountSession, program: Program, mediaId: string): Promise<boolean> {
  const rehearsals = selectRehearsalsOfProgram(session.log.getState(), program.id);
  const promotedRehearsal = rehearsals.find((rehearsal) => rehearsal.mediaId === mediaId);
  const mapping = promotedRehearsal && getMusicMapping(promotedRehearsal);
  if (mapping) assertItemsStayInVideo(getItems(session, program.id), mapping);

  await Promise.all([
    session.updateRecord('programs', program.id, { referenceMediaId: mediaId }),
    ...rehearsals.map((rehearsal) =>
      rehearsal === promotedRehearsal
        ? session.deleteRecord('rehearsals', rehearsal.id)
        : session.updateRecord('rehearsals', rehearsal.id, { manualOffsetMs: null }),
    ),
  ]);
  if (mapping) await mapProgramTimes(session, program, mapping);
  return Boolean(mapping);
}
