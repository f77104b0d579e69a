import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';

import { startProcess } from './childProcesses';
import { REPOSITORY_DIRECTORY } from './directories';
import type { ServiceGroup } from './serviceGroup';
import { LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

const READY_MESSAGE = 'All emulators ready';
const FUNCTIONS_FAILURE_MESSAGE = 'Failed to load function definition';
const DISCOVERY_TIMEOUT_SECONDS = 120;
/** Each parallel invocation takes a Node process, and one deletion can start dozens of triggers. */
const MAX_PARALLEL_INVOCATION_COUNT = 12;

export interface EmulatorOptions {
  addresses: StackAddresses;
  /** Holds the built functions. The emulators' configuration and debug logs are written there too. */
  functionsDirectory: string;
  /** Accounts and documents are imported from this directory at the start and exported to it at the end. */
  exportDirectory?: string;
  onOutputLine(line: string): void;
}

export interface RunningEmulators {
  exitCode: Promise<number>;
}

function createFirebaseConfig({ host, ports }: StackAddresses): object {
  return {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: { source: '.', runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.emulatorHub },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      logging: { host: LOOPBACK_HOST, port: ports.emulatorLogging },
      ui: { enabled: false },
      // The rules tests use a project of their own, so that their writes start no trigger.
      singleProjectMode: false,
    },
  };
}

/** Rejects with the start-up output on a failure. After the start, each line goes to `onOutputLine`. */
function waitUntilReady(
  output: Readable,
  exitCode: Promise<number>,
  onOutputLine: (line: string) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const startupLines: string[] = [];
    let isReady = false;
    const rejectWithOutput = (): void => reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`));
    exitCode.then(rejectWithOutput, reject);
    createInterface(output).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      if (isReady) return onOutputLine(line);
      startupLines.push(line);
      if (line.includes(FUNCTIONS_FAILURE_MESSAGE)) rejectWithOutput();
      isReady = line.includes(READY_MESSAGE);
      if (isReady) resolve();
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startFirebaseEmulators(
  services: ServiceGroup,
  options: EmulatorOptions,
): Promise<RunningEmulators> {
  const { addresses, functionsDirectory, exportDirectory, onOutputLine } = options;
  await writeFile(path.join(functionsDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(addresses)));

  // The CLI finds its emulators through a file in TMPDIR that is named after the project, which all stacks share.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'rinkreel-'));
  services.addTemporaryDirectory(temporaryDirectory);

  if (exportDirectory) await mkdir(exportDirectory, { recursive: true });
  const persistenceArguments = exportDirectory ? ['--import', exportDirectory, '--export-on-exit'] : [];
  const { child, exitCode } = startProcess(
    services,
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      addresses.projectId,
      ...persistenceArguments,
    ],
    {
      cwd: functionsDirectory,
      env: {
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATION_COUNT),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      // Ctrl-C must not reach the CLI directly: a second signal makes it skip the export.
      detached: true,
    },
  );
  if (!child.stdout) throw new Error('The Firebase CLI has no standard output');
  await waitUntilReady(child.stdout, exitCode, onOutputLine);
  return { exitCode };
}
