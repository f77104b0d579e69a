import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseConfig {
  projectId: string;
  apiKey: string;
  appId?: string;
  /** Defaults to the SDK's region, us-central1. */
  functionsRegion?: string;
}

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `persistence` stores the sign-in across restarts. `appName` is needed only to run several apps in one process. */
export function initializeFirebase(
  config: FirebaseConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const { functionsRegion, ...options } = config;
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
