import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface TcpProxy {
  port: number;
  /** Destroys the open connections. New ones are still accepted. */
  dropConnections(): void;
  stop(): void;
}

/** Forwards a free port on `host` to `targetPort` on the same host. */
export async function startTcpProxy(host: string, targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<Socket>();

  function pipeSocket(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    source.pipe(destination);
  }

  function dropConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((client) => {
    const target = connect(targetPort, host);
    pipeSocket(client, target);
    pipeSocket(target, client);
  });
  await once(server.listen(0, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,
    stop() {
      server.close();
      dropConnections();
    },
  };
}
