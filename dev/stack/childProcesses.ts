import { type ChildProcess, execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from './directories';
import { OFFLINE_ENVIRONMENT } from './environment';
import type { ServiceGroup } from './serviceGroup';

const SHUTDOWN_TIMEOUT_MS = 60_000;
const LOCAL_COMMAND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules', '.bin');

type Environment = Record<string, string>;

function createEnvironment(overrides: Environment = {}): NodeJS.ProcessEnv {
  const PATH = [LOCAL_COMMAND_DIRECTORY, process.env.PATH].join(path.delimiter);
  return { ...process.env, ...OFFLINE_ENVIRONMENT, PATH, ...overrides };
}

/** Runs `command` to its end and resolves to its standard output. Rejects when the exit code is not 0. */
export async function readCommandOutput(command: string, commandArguments: string[]): Promise<string> {
  const options = { cwd: REPOSITORY_DIRECTORY, env: createEnvironment() };
  return (await promisify(execFile)(command, commandArguments, options)).stdout;
}

/** Ends the descendants that a detached process left in its group, as the Firebase CLI does when stopped mid-reload. */
function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    // Linux reports an empty group as ESRCH. macOS reports a group of exited processes as EPERM.
    if (!['ESRCH', 'EPERM'].includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

/** Starts `command` as a member of `services`. By default it runs in the repository, on this terminal. */
export function startProcess(
  services: ServiceGroup,
  command: string,
  commandArguments: string[],
  { env, ...options }: Omit<SpawnOptions, 'env'> & { env?: Environment } = {},
): { child: ChildProcess; exitCode: Promise<number> } {
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
    env: createEnvironment(env),
    ...options,
  });
  const exitCode = once(child, 'exit').then(([code]) => (code as number | null) ?? 1);
  services.add({
    async stop() {
      child.kill('SIGTERM');
      const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      await exitCode.finally(() => clearTimeout(timer));
      if (options.detached && child.pid !== undefined) killProcessGroup(child.pid);
    },
  });
  return { child, exitCode };
}
