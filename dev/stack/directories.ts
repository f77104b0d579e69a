import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..', '..');
/** The Expo project root of the dev entry points. */
export const DEV_PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
/** Holds files that can be regenerated. */
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache');
/** Holds the accounts, documents and objects that `npm run dev` keeps across restarts. */
export const DEV_DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');
