import { parseFirebaseConfig } from './appConfig';

test('reads the Firebase configuration from the environment', () => {
  const environment = { EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project', EXPO_PUBLIC_FIREBASE_API_KEY: 'key' };

  expect(parseFirebaseConfig(environment)).toEqual({ projectId: 'project', apiKey: 'key' });
});

test('names a missing variable', () => {
  expect(() => parseFirebaseConfig({ EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project' })).toThrow(
    'variables: EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});
