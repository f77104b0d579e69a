import type { AccountStorage } from '@/lib/sync/accountStorage';
import type { RemoteLog } from '@/lib/sync/remoteLog';
import type { Replica } from '@/lib/sync/replica';

import type { SessionServices } from './sessionServices';

/** What the parts of one open account session share. */
export interface SessionContext {
  accountId: string;
  services: SessionServices;
  storage: AccountStorage;
  replica: Replica;
  remoteLog: RemoteLog;
  /** Aborts when the session closes. */
  signal: AbortSignal;
}
