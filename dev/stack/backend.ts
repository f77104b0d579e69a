import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startObjectStorageServer } from '@/dev/objectStorage/objectStorageServer';
import { buildFunctions, watchFunctions } from '@/functions/build';
import functionsPackage from '@/functions/package.json';

import { DEV_PROJECT_DIRECTORY } from './directories';
import { NO_METADATA_ENVIRONMENT } from './environment';
import { type RunningEmulators, startFirebaseEmulators } from './firebaseEmulators';
import type { MailMessage } from './mailInbox';
import { startMailSink } from './mailSink';
import type { ServiceGroup } from './serviceGroup';
import { getServiceUrl, LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

const FUNCTIONS_ENTRY_POINT = path.join(DEV_PROJECT_DIRECTORY, 'functions', 'index.ts');

interface BackendOptions {
  addresses: StackAddresses;
  /** Holds the stored objects and, in `development` mode, the emulators' export. */
  dataDirectory: string;
  /** In `development` mode, data outlives the stack and the functions are rebuilt after each change. */
  mode: 'development' | 'test';
  onOutputLine(line: string): void;
  onMail?(message: MailMessage): void;
}

/** Creates the source directory that the Functions emulator loads, without the bundle. Each stack has its own. */
async function createFunctionsDirectory(addresses: StackAddresses, objectDirectory: string): Promise<string> {
  // The emulator does not watch a path that has a dot directory in it, which rules out CACHE_DIRECTORY.
  const directory = path.join(DEV_PROJECT_DIRECTORY, 'functions', 'dist', String(addresses.ports.app));
  const variables = {
    ...NO_METADATA_ENVIRONMENT,
    // The emulator sets K_SERVICE, from which Google's SDK concludes that a metadata server exists, whatever
    // METADATA_SERVER_DETECTION says. Its requests go to the stack's inbox instead, which answers 404.
    GCE_METADATA_HOST: `${addresses.host}:${addresses.ports.inbox}`,
    OBJECT_STORAGE_DIRECTORY: objectDirectory,
    OBJECT_STORAGE_URL: getServiceUrl(addresses, 'objectStorage'),
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${addresses.ports.smtp}`,
  };
  // The emulator's discovery process inherits no environment variable and reads no .env file.
  const loaderSource = `Object.assign(process.env, ${JSON.stringify(variables)});\nmodule.exports = require('./index.js');\n`;
  const packageManifest = { private: true, main: 'loader.js', dependencies: functionsPackage.dependencies };

  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'loader.js'), loaderSource);
  await writeFile(path.join(directory, 'package.json'), JSON.stringify(packageManifest));
  return directory;
}

/** Starts the SMTP sink, the object storage and the Firebase emulators. */
export async function startBackend(services: ServiceGroup, options: BackendOptions): Promise<RunningEmulators> {
  const { addresses, dataDirectory, mode, onOutputLine, onMail } = options;
  const objectDirectory = path.join(dataDirectory, 'objectStorage');

  services.add(await startMailSink(addresses, onMail));
  services.add(
    await startObjectStorageServer({
      host: addresses.host,
      port: addresses.ports.objectStorage,
      directory: objectDirectory,
    }),
  );

  const functionsDirectory = await createFunctionsDirectory(addresses, objectDirectory);
  services.addTemporaryDirectory(functionsDirectory);
  const buildOptions = { entryPoint: FUNCTIONS_ENTRY_POINT, outputDirectory: functionsDirectory };
  if (mode === 'development') services.add(await watchFunctions(buildOptions));
  else await buildFunctions(buildOptions);

  const exportDirectory = mode === 'development' ? path.join(dataDirectory, 'emulators') : undefined;
  return startFirebaseEmulators(services, { addresses, functionsDirectory, exportDirectory, onOutputLine });
}
