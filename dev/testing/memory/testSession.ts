import { setImmediate } from 'node:timers/promises';

import {
  buildActivity,
  buildSegment,
  buildSkater,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import type { NewMedia } from '@/lib/localMedia/addMedia';
import { openAccountSession, type AccountSession } from '@/lib/session/accountSession';
import type { SessionServices } from '@/lib/session/sessionServices';

import type { MemoryCloud, RecordLists } from './memoryCloud';
import {
  createMemoryDevice,
  createSyncedDevice,
  downloadLog,
  type MemoryDevice,
  type SyncedDeviceOptions,
} from './memoryDevice';
import type { MemoryFileStore } from './memoryFileStore';

export const TEST_SEGMENT_ID = 'segment-1';

const openSessions: AccountSession[] = [];

afterEach(() => Promise.all(openSessions.splice(0).map((session) => session.close())));

/** The memory stand-ins use no timers, so one turn of the event loop finishes all the work that can proceed. */
export function flushAsyncWork(): Promise<void> {
  return setImmediate();
}

/** Opens a session that is closed after the test. */
export async function openTrackedSession(accountId: string, services: SessionServices): Promise<AccountSession> {
  const session = await openAccountSession(accountId, services);
  openSessions.push(session);
  return session;
}

/** Opens a session on `device` and lets it sync. */
export async function openTestSession(device: MemoryDevice): Promise<AccountSession> {
  const session = await openTrackedSession(device.cloud.accountId, device);
  await flushAsyncWork();
  return session;
}

export async function restartSession(session: AccountSession, device: MemoryDevice): Promise<AccountSession> {
  await session.close();
  return openTestSession(device);
}

/** Returns another phone that has synced with the cloud of `device`. */
export async function createSecondDevice(device: MemoryDevice): Promise<MemoryDevice> {
  const secondDevice = createMemoryDevice(device.cloud);
  await downloadLog(device.cloud.accountId, secondDevice);
  return secondDevice;
}

export async function setOnline(device: MemoryDevice, isOnline: boolean): Promise<void> {
  device.networkMonitor.setState({ isOnline });
  await flushAsyncWork();
}

/** One skater, activity, uploaded video and segment, with the `TEST_*_ID` ids. */
export function buildSmallLog(): RecordLists {
  return {
    skaterProfiles: [buildSkater({ id: TEST_SKATER_ID })],
    activities: [buildActivity({ id: TEST_ACTIVITY_ID })],
    media: [buildVideo({ id: TEST_MEDIA_ID })],
    segments: [buildSegment({ id: TEST_SEGMENT_ID })],
  };
}

/** Opens a session on a phone that has synced `buildSmallLog`. */
export async function openSmallLog(
  options: SyncedDeviceOptions = {},
): Promise<{ session: AccountSession; device: MemoryDevice; cloud: MemoryCloud }> {
  const device = await createSyncedDevice({ records: buildSmallLog(), ...options });
  return { session: await openTestSession(device), device, cloud: device.cloud };
}

/** Writes a recording with `content` to the cache, and returns the argument of `addMedia` for it. */
export function buildRecording(
  { fileStore }: { fileStore: MemoryFileStore },
  { content = 1_000, ...overrides }: Partial<NewMedia> & { content?: Uint8Array | number } = {},
): NewMedia {
  const { kind, contentType, fileName, durationMs, width, height, frameRate, capturedAt } = buildVideo();
  const metadata = { kind, contentType, fileName, durationMs, width, height, frameRate, capturedAt };
  return { ...metadata, sourceUri: fileStore.addCacheFile(content), skaterId: TEST_SKATER_ID, ...overrides };
}
