import { z } from 'zod';

import { AppError } from '@/domain/errors';

import type { AccountStorage } from './accountStorage';

/** Upgrades the stored values by one version. It must be idempotent, because a restart can interrupt it. */
export type Migration = (storage: AccountStorage) => Promise<void>;

const FIRST_FORMAT_VERSION = 1;
const FORMAT_SECTION = 'format';
const VERSION_NAME = 'version';

/** The entry at index `n` upgrades version `n + 1` to version `n + 2`. */
export const MIGRATIONS: readonly Migration[] = [];

/** Brings `storage` to the newest format. Rejects, without writing, when a newer app has written it. */
export async function migrateStorage(storage: AccountStorage, migrations: readonly Migration[]): Promise<void> {
  const newestVersion = FIRST_FORMAT_VERSION + migrations.length;
  const { valuesByName, unreadableNames } = await storage.readSection(FORMAT_SECTION, z.int().min(1));
  const storedVersion = unreadableNames.length > 0 ? FIRST_FORMAT_VERSION : valuesByName.get(VERSION_NAME);

  if (storedVersion === undefined) return storage.write(FORMAT_SECTION, VERSION_NAME, newestVersion);
  if (storedVersion > newestVersion) {
    throw new AppError('internal', `Stored format version ${storedVersion} is newer than ${newestVersion}`, {
      userMessage: 'Your log was saved by a newer version of Rinkreel. Update the app to open it.',
    });
  }

  let version = storedVersion;
  for (const migrate of migrations.slice(storedVersion - FIRST_FORMAT_VERSION)) {
    await migrate(storage);
    await storage.write(FORMAT_SECTION, VERSION_NAME, ++version);
  }
}
