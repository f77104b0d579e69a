import { startHttpServer } from './httpServer';
import { findBusyPorts, findFreeStackAddresses } from './ports';

test('names the busy port and its service', async () => {
  const addresses = await findFreeStackAddresses();
  const server = await startHttpServer(() => undefined, addresses.host, addresses.ports.firestore);

  const busyPorts = await findBusyPorts(addresses).finally(server.stop);

  expect(busyPorts).toEqual([`${addresses.ports.firestore} (firestore)`]);
});
