import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

import { deriveStackAddresses, LOOPBACK_HOST, STACK_PORT_COUNT, type StackAddresses } from './stackAddresses';

/** This range ends below the ephemeral ports, which outgoing connections occupy. */
const FIRST_TEST_PORT = 20_000;
const TEST_PORT_RANGE_COUNT = 900;

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** Returns a description, such as `8402 (firestore)`, of each port of `addresses` that another process listens on. */
export async function findBusyPorts({ host, ports }: StackAddresses): Promise<string[]> {
  const busyPorts: string[] = [];
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) busyPorts.push(`${port} (${service})`);
  }
  return busyPorts;
}

/** Returns loopback addresses on a random range of free ports, so that several stacks can run at once. */
export async function findFreeStackAddresses(): Promise<StackAddresses> {
  const firstPort = FIRST_TEST_PORT + randomInt(TEST_PORT_RANGE_COUNT) * STACK_PORT_COUNT;
  const addresses = deriveStackAddresses(`http://${LOOPBACK_HOST}:${firstPort}`);
  return (await findBusyPorts(addresses)).length === 0 ? addresses : findFreeStackAddresses();
}
