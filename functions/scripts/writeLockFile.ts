import { execFile } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';

const FUNCTIONS_DIRECTORY = path.dirname(__dirname);
const WORKSPACE_DIRECTORY = path.dirname(FUNCTIONS_DIRECTORY);
const LOCK_FILE_NAME = 'package-lock.json';

/**
 * Writes the part of the workspace's lock file that the functions need to `outputDirectory`. The platform receives only
 * `functions/`, and with this file it installs the versions that were tested.
 */
export function writeLockFile(outputDirectory: string): Promise<void> {
  // Outside the workspace, npm treats functions/package.json as the root and prunes the lock file to it.
  return withTemporaryDirectory(async (directory) => {
    await copyFile(path.join(FUNCTIONS_DIRECTORY, 'package.json'), path.join(directory, 'package.json'));
    await copyFile(path.join(WORKSPACE_DIRECTORY, LOCK_FILE_NAME), path.join(directory, LOCK_FILE_NAME));
    await promisify(execFile)('npm', ['install', '--package-lock-only', '--offline', '--no-audit'], { cwd: directory });
    await copyFile(path.join(directory, LOCK_FILE_NAME), path.join(outputDirectory, LOCK_FILE_NAME));
  });
}
