import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import { AppError } from '@/domain/errors';
import type { KeyValueStorage } from '@/lib/session/deviceServices';

import type { AuthService } from './authService';
import { subscribeWithStoredAccountId } from './storedAccountId';

export function createFirebaseAuthService(auth: Auth, keyValueStorage: KeyValueStorage): AuthService {
  return {
    subscribeToAccountId: (listener) =>
      subscribeWithStoredAccountId(keyValueStorage, listener, (onChange) =>
        onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
      ),
    signInWithToken: async (customToken) => {
      try {
        await signInWithCustomToken(auth, customToken);
      } catch (error) {
        const isOffline = error instanceof FirebaseError && error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
        throw new AppError(isOffline ? 'offline' : 'internal', 'signInWithCustomToken failed', { cause: error });
      }
    },
    signOut: () => signOut(auth),
  };
}
