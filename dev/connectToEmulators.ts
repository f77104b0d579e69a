import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { getServiceUrl, type StackAddresses } from '@/dev/stack/stackAddresses';
import { createFirebaseAuthService } from '@/lib/auth/firebaseAuthService';
import type { LocalServices } from '@/lib/device/createDeviceServices';
import { createCloudServices } from '@/lib/firebase/cloudServices';
import { initializeFirebase } from '@/lib/firebase/firebaseHandles';
import type { AppServices } from '@/lib/services';

/** Completes `localServices` with the production Firebase services, connected to the emulators at `addresses`. */
export function connectToEmulators(
  localServices: LocalServices,
  addresses: StackAddresses,
  persistence: Persistence,
): AppServices {
  const { projectId, host, ports } = addresses;
  const handles = initializeFirebase({ projectId, apiKey: 'emulator-api-key' }, persistence);
  connectAuthEmulator(handles.auth, getServiceUrl(addresses, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(handles.firestore, host, ports.firestore);
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return {
    ...localServices,
    ...createCloudServices(handles, localServices.fileStore),
    auth: createFirebaseAuthService(handles.auth),
  };
}
