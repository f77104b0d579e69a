import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import type { RunningService } from './serviceGroup';

export async function startHttpServer(listener: RequestListener, host: string, port: number): Promise<RunningService> {
  const server = createServer(listener).listen(port, host);
  await once(server, 'listening');
  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
