import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';

import { AppError } from '@/domain/errors';

import type { AuthService } from './authService';

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    subscribeToAccountId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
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
