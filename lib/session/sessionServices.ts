import type { CallFunction } from '@/domain/api/callables';
import type { RemoteLog } from '@/lib/sync/remoteLog';
import type { MediaStore } from '@/lib/uploads/mediaStore';

import type { DeviceServices } from './deviceServices';

export interface CloudServices {
  callFunction: CallFunction;
  mediaStore: MediaStore;
  createRemoteLog(accountId: string): RemoteLog;
}

export interface SessionServices extends DeviceServices, CloudServices {}
