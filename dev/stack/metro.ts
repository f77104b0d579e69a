import express from 'express';

import { startProcess } from './childProcesses';
import { DEV_PROJECT_DIRECTORY } from './directories';
import { startHttpServer } from './httpServer';
import type { ServiceGroup } from './serviceGroup';
import { LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

/** Runs Metro on this terminal for a phone and for the browser preview. Resolves to its exit code. */
export function runMetro(services: ServiceGroup, { host, ports }: StackAddresses): Promise<number> {
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const expoArguments = ['start', DEV_PROJECT_DIRECTORY, '--dev-client', '--host', hostType, '--port', `${ports.app}`];
  const env = { REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_NO_TYPESCRIPT_SETUP: '1' };
  return startProcess(services, 'expo', expoArguments, { env }).exitCode;
}

/** Writes a production build of the browser preview to `outputDirectory`, and serves it on the stack's app port. */
export async function servePreviewBuild(
  services: ServiceGroup,
  { host, ports }: StackAddresses,
  outputDirectory: string,
): Promise<void> {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory, DEV_PROJECT_DIRECTORY];
  const exitCode = await startProcess(services, 'expo', expoArguments, { stdio: ['ignore', 'ignore', 'inherit'] })
    .exitCode;
  if (exitCode !== 0) throw new Error(`"expo export" of the browser preview exited with code ${exitCode}`);
  services.add(await startHttpServer(express().use(express.static(outputDirectory)), host, ports.app));
}
