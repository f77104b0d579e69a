export const STACK_PROJECT_ID = 'demo-rinkreel';
export const LOOPBACK_HOST = '127.0.0.1';

/**
 * A stack listens on consecutive ports, starting at the port that serves the app. One URL therefore locates every
 * service, and the dev entry points derive it from the address that they were loaded from.
 */
const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  objectStorage: 4,
  smtp: 5,
  inbox: 6,
  sampleMedia: 7,
  firestoreWebSocket: 8,
  emulatorHub: 9,
  eventarc: 10,
  tasks: 11,
  emulatorLogging: 12,
} as const;

export type StackService = keyof typeof PORT_OFFSETS;

export const STACK_PORT_COUNT = Object.keys(PORT_OFFSETS).length;

export interface StackAddresses {
  projectId: string;
  host: string;
  ports: Record<StackService, number>;
}

/** Returns the addresses of the stack whose app is served at `stackUrl`, for example `http://127.0.0.1:8400`. */
export function deriveStackAddresses(stackUrl: string): StackAddresses {
  const { hostname, port } = new URL(stackUrl);
  if (port === '') throw new TypeError(`stackUrl must include a port, received "${stackUrl}"`);
  const portEntries = Object.entries(PORT_OFFSETS).map(([service, offset]) => [service, Number(port) + offset]);
  return { projectId: STACK_PROJECT_ID, host: hostname, ports: Object.fromEntries(portEntries) };
}

/** Returns the addresses of the stack that `npm test` started or was given. */
export function getStackAddresses(): StackAddresses {
  const stackUrl = process.env.RINKREEL_STACK_URL;
  if (!stackUrl) throw new Error('RINKREEL_STACK_URL is not set. Run this test with "npm test".');
  return deriveStackAddresses(stackUrl);
}

export function getServiceUrl({ host, ports }: StackAddresses, service: StackService): string {
  return `http://${host}:${ports[service]}`;
}
