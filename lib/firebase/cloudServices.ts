import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { FileStore } from '@/lib/session/deviceServices';
import type { CloudServices } from '@/lib/session/sessionServices';
import { createSignedUrlMediaStore } from '@/lib/uploads/signedUrlMediaStore';

import { createCallFunction } from './callFunction';
import { createFirestoreRemoteLog } from './firestoreRemoteLog';

export function createCloudServices(
  { firestore, functions }: { firestore: Firestore; functions: Functions },
  fileStore: FileStore,
): CloudServices {
  const callFunction = createCallFunction(functions);
  return {
    callFunction,
    mediaStore: createSignedUrlMediaStore(callFunction, fileStore),
    createRemoteLog: (accountId) => createFirestoreRemoteLog(firestore, accountId),
  };
}
