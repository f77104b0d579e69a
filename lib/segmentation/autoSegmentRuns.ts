import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallFunction, ResponseOf } from '@/domain/api/callables';
import { autoSegmentContract, getAutoSegmentDeadlineContract, type SkaterTap } from '@/domain/api/segmentation';
import { type ErrorCode, getErrorCode, getMessageForCode, getUserMessage } from '@/domain/errors';
import type { AccountSession } from '@/lib/session/accountSession';

/** These errors tell the user what to change. Every other failure shows the general text. */
const EXPLAINED_ERROR_CODES: readonly ErrorCode[] = [
  'limitExceeded',
  'rateLimited',
  'mediaNotUploaded',
  'invalidRequest',
];

export type AutoSegmentResult = ResponseOf<typeof autoSegmentContract>;

export type AutoSegmentRun =
  | { state: 'running'; startedAtMs: number }
  | ({ state: 'finished' } & AutoSegmentResult)
  | { state: 'failed'; message: string };

/** The latest run of each video, by Media id. */
type RunStore = StoreApi<Readonly<Record<string, AutoSegmentRun | undefined>>>;

const storesBySession = new WeakMap<AccountSession, RunStore>();

/** The store lives as long as `session`, so a run outlasts the screen that started it. */
export function getRunStore(session: AccountSession): RunStore {
  const store = storesBySession.get(session) ?? createStore(() => ({}));
  storesBySession.set(session, store);
  return store;
}

async function requestSegments(
  session: AccountSession,
  callFunction: CallFunction,
  mediaId: string,
  tap: SkaterTap | null,
): Promise<AutoSegmentResult> {
  // The server skips duplicates of the segments that it knows, so it has to know of every edit and deletion first.
  const editedSegmentIds = session.outbox
    .getState()
    .entries.filter(({ edit, refusalCode }) => edit.collection === 'segments' && refusalCode === null)
    .map(({ edit }) => edit.id);
  await session.waitForOutbox([mediaId, ...editedSegmentIds]);
  const { deadline } = await callFunction(getAutoSegmentDeadlineContract, {});
  const result = await callFunction(autoSegmentContract, { mediaId, tap, deadline });
  // The segments are saved by now. If this pull fails, the next sync delivers them.
  await Promise.allSettled([session.pull(['segments', 'media'])]);
  return result;
}

/** Runs auto-segment on a video and records the outcome in the run store. It does nothing while one is running. */
export async function runAutoSegment(
  session: AccountSession,
  callFunction: CallFunction,
  mediaId: string,
  tap: SkaterTap | null,
): Promise<void> {
  const store = getRunStore(session);
  if (store.getState()[mediaId]?.state === 'running') return;
  const setRun = (run: AutoSegmentRun): void => store.setState({ [mediaId]: run });

  setRun({ state: 'running', startedAtMs: Date.now() });
  try {
    setRun({ state: 'finished', ...(await requestSegments(session, callFunction, mediaId, tap)) });
  } catch (error) {
    const isExplained = EXPLAINED_ERROR_CODES.includes(getErrorCode(error));
    setRun({ state: 'failed', message: isExplained ? getUserMessage(error) : getMessageForCode('autoSegmentFailed') });
  }
}
