import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { seedDemoAccount } from '@/dev/seed/demoAccount';
import { DEMO_EMAIL } from '@/dev/seed/testLogins';

import { startBackend } from './backend';
import { DEV_DATA_DIRECTORY } from './directories';
import { configureProcessForStack } from './environment';
import { extractSignInCode, type MailMessage } from './mailInbox';
import { runMetro } from './metro';
import { findBusyPorts } from './ports';
import { assertPrerequisites } from './prerequisites';
import { startSampleMediaServer } from './sampleMediaServer';
import { runWithServices, type ServiceGroup } from './serviceGroup';
import { deriveStackAddresses, getServiceUrl, LOOPBACK_HOST, type StackAddresses } from './stackAddresses';

const DEFAULT_PORT = '8400';
/** Matches the start-up banner of the emulators, and the lines that they print for every invocation. */
const ROUTINE_OUTPUT_PATTERN =
  /Beginning execution of|Finished "|Callable request verification|[│─]|Emulator Hub|reserved ports|Issues\? Report|Loaded (environment|functions)|^Serving at port|requested "node" version/;

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan requires a network interface with an IPv4 address, and none was found.');
  return lanAddress.address;
}

async function assertFreePorts(addresses: StackAddresses): Promise<void> {
  const busyPorts = await findBusyPorts(addresses);
  if (busyPorts.length === 0) return;
  throw new Error(`Ports in use: ${busyPorts.join(', ')}. Stop what uses them, or choose others with --port.`);
}

function printEmulatorOutput(line: string): void {
  if (!ROUTINE_OUTPUT_PATTERN.test(line) && /\w/.test(line)) console.log(line);
}

function printMail(message: MailMessage): void {
  const code = extractSignInCode(message);
  console.log(code ? `\nSign-in code for ${message.to}: ${code}\n` : `\nMail to ${message.to}: ${message.subject}\n`);
}

function printAddresses(addresses: StackAddresses): void {
  const appUrl = getServiceUrl(addresses, 'app');
  const phoneHint =
    addresses.host === LOOPBACK_HOST
      ? 'restart with "npm run dev -- --lan"'
      : `open ${appUrl} in the development build`;
  console.log(`
  Browser preview  ${appUrl}
  Phone            ${phoneHint}
  Auth             ${getServiceUrl(addresses, 'auth')}
  Firestore        ${getServiceUrl(addresses, 'firestore')}
  Functions        ${getServiceUrl(addresses, 'functions')}
  Object storage   ${getServiceUrl(addresses, 'objectStorage')}
  SMTP sink        smtp://${LOOPBACK_HOST}:${addresses.ports.smtp}

  Test login       ${DEMO_EMAIL}, or any other address. Its code is printed here.
`);
}

/** Usage: npm run dev -- [--lan] [--port FIRST_PORT] [--media DIRECTORY] [--data DIRECTORY] */
async function startDevelopment(services: ServiceGroup): Promise<number> {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean' },
      port: { type: 'string' },
      media: { type: 'string' },
      data: { type: 'string' },
    },
  });
  const host = options.lan ? findLanHost() : LOOPBACK_HOST;
  const addresses = deriveStackAddresses(`http://${host}:${options.port ?? DEFAULT_PORT}`);
  assertPrerequisites(['java', 'firebase', 'ffmpeg']);
  await assertFreePorts(addresses);

  console.log('Starting the emulators...');
  const emulators = await startBackend(services, {
    addresses,
    dataDirectory: path.resolve(options.data ?? DEV_DATA_DIRECTORY),
    mode: 'development',
    onOutputLine: printEmulatorOutput,
    onMail: printMail,
  });
  services.add(await startSampleMediaServer(addresses));
  configureProcessForStack(addresses);
  await seedDemoAccount(options.media);

  printAddresses(addresses);
  return Promise.race([runMetro(services, addresses), emulators.exitCode]);
}

runWithServices(startDevelopment);
