import { randomUUID } from 'node:crypto';

import { FAKE_OBJECT_ORIGIN } from '@/dev/fakeMediaStore';
import { AppError } from '@/domain/errors';
import type { Account } from '@/domain/records/account';
import type { Media } from '@/domain/records/log';
import { buildOriginalFileName, getOriginalPath } from '@/lib/localMedia/mediaPaths';
import type { LogState } from '@/lib/log/logState';
import { openAccountSession } from '@/lib/session/accountSession';
import type { DeviceServices } from '@/lib/session/deviceServices';
import type { CloudServices, SessionServices } from '@/lib/session/sessionServices';

import { MemoryCloud, type RecordLists } from './memoryCloud';
import { MemoryFileStore, type FileTransport } from './memoryFileStore';
import { MemoryKeyValueStorage } from './memoryKeyValueStorage';
import { MemoryNetworkMonitor } from './memoryNetworkMonitor';
import { createMemoryRemoteLog } from './memoryRemoteLog';

const THUMBNAIL_BYTES = 100;

export interface MemoryDeviceServices extends DeviceServices {
  keyValueStorage: MemoryKeyValueStorage;
  fileStore: MemoryFileStore;
  networkMonitor: MemoryNetworkMonitor;
  /** The keep-awake tags that are active now. */
  keepAwakeTags: Set<string>;
}

/** The services of one phone, connected to `cloud`. */
export interface MemoryDevice extends MemoryDeviceServices, CloudServices {
  cloud: MemoryCloud;
}

export function createMemoryDeviceServices(transport: FileTransport): MemoryDeviceServices {
  const fileStore = new MemoryFileStore(transport);
  const keepAwakeTags = new Set<string>();
  return {
    keyValueStorage: new MemoryKeyValueStorage(),
    fileStore,
    networkMonitor: new MemoryNetworkMonitor(),
    keepAwakeTags,
    keepAwake: {
      activate: async (tag) => void keepAwakeTags.add(tag),
      deactivate: async (tag) => void keepAwakeTags.delete(tag),
    },
    createThumbnail: async () => fileStore.addCacheFile(THUMBNAIL_BYTES, 'jpg'),
    createId: randomUUID,
  };
}

/** Returns a phone with empty storage. Its requests reject while its `networkMonitor` is offline. */
export function createMemoryDevice(cloud: MemoryCloud): MemoryDevice {
  function assertOnline(): void {
    if (!device.networkMonitor.getState().isOnline) throw new AppError('offline', 'The device is offline');
  }

  function assertAccess(): void {
    assertOnline();
    if (cloud.isAccountDeleted) throw new AppError('permissionDenied', 'The account is deleted');
  }

  function requireAccess<Arguments extends unknown[], Result>(
    request: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => {
      assertAccess();
      return request(...args);
    };
  }

  const device = createMemoryDeviceServices({
    get: requireAccess(async (url) => {
      const content = cloud.mediaStore.objects.get(url.slice(`${FAKE_OBJECT_ORIGIN}/`.length));
      if (!content) throw new Error(`GET ${url} received HTTP status 404`);
      return content;
    }),
    put: (url) => Promise.reject(new Error(`The fake media store signs no upload URLs, received ${url}`)),
  });
  cloud.deviceFileReaders.push((uri) => device.fileStore.contentsByUri.get(uri));

  return {
    ...device,
    cloud,
    async callFunction(contract, request) {
      assertOnline();
      return cloud.callFunction(contract, request);
    },
    mediaStore: {
      putObject: requireAccess((...args) => cloud.mediaStore.putObject(...args)),
      getUrl: requireAccess((key) => cloud.mediaStore.getUrl(key)),
      deleteObject: requireAccess((key) => cloud.mediaStore.deleteObject(key)),
    },
    createRemoteLog: (accountId) => createMemoryRemoteLog(cloud.database, accountId, assertAccess),
  };
}

export interface SyncedDeviceOptions {
  account?: Partial<Account>;
  records?: RecordLists;
  /** The Media of `records` whose originals are on the phone. The others are only in the cloud. */
  localMedia?: readonly Media[];
  isOnline?: boolean;
}

/** Stores the cloud's current log on the device, as an earlier launch would have. */
export async function downloadLog(accountId: string, services: SessionServices): Promise<void> {
  const session = await openAccountSession(accountId, services);
  await new Promise<void>((resolve) => {
    const resolveIfDownloaded = ({ isDownloaded, account }: LogState): void => {
      if (isDownloaded && account) resolve();
    };
    session.log.subscribe(resolveIfDownloaded);
    resolveIfDownloaded(session.log.getState());
  });
  await session.close();
}

/** Returns a phone that has already synced `records` with a new cloud. No session is open on it. */
export async function createSyncedDevice(options: SyncedDeviceOptions = {}): Promise<MemoryDevice> {
  const { account, records = {}, localMedia = [], isOnline = true } = options;
  const cloud = new MemoryCloud(account);
  cloud.putRecords(records);
  const device = createMemoryDevice(cloud);
  await downloadLog(cloud.accountId, device);
  for (const media of localMedia) {
    const path = getOriginalPath(cloud.accountId, buildOriginalFileName(media));
    await device.fileStore.moveIn(device.fileStore.addCacheFile(media.bytes), path);
  }
  device.networkMonitor.setState({ isOnline });
  return device;
}
