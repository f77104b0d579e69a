import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getServiceUrl, type StackAddresses } from '@/dev/stack/stackAddresses';
import { createFirebaseAuthService } from '@/lib/auth/firebaseAuthService';
import type { LocalServices } from '@/lib/device/createDeviceServices';
import { createCloudServices } from '@/lib/firebase/cloudServices';
import { type FirebaseHandles, initializeFirebase } from '@/lib/firebase/firebaseHandles';
import type { AppServices } from '@/lib/services';

export function initializeEmulatedFirebase(
  addresses: StackAddresses,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const { projectId, host, ports } = addresses;
  const handles = initializeFirebase({ projectId, apiKey: 'emulator-api-key' }, persistence, appName);
  connectAuthEmulator(handles.auth, getServiceUrl(addresses, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(handles.firestore, host, ports.firestore);
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return handles;
}

/** Completes `localServices` with the production Firebase services, connected to the emulators at `addresses`. */
export function connectToEmulators(
  localServices: LocalServices,
  addresses: StackAddresses,
  persistence: Persistence,
): AppServices {
  const handles = initializeEmulatedFirebase(addresses, persistence);
  return {
    ...localServices,
    ...createCloudServices(handles, localServices.fileStore),
    auth: createFirebaseAuthService(handles.auth, localServices.keyValueStorage),
  };
}
