import { z } from 'zod';

import type { FirebaseConfig } from '@/lib/firebase/firebaseHandles';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
});

/** Throws an error that names each missing variable. */
export function parseFirebaseConfig(environment: Record<string, string | undefined>): FirebaseConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const variableNames = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`The app was built without these environment variables: ${variableNames}`);
  }
  return { projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID, apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY };
}
