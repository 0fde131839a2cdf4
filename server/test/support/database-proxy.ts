import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** A TCP proxy that simulates outages without affecting other users of the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  async function startListening(port: number) {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return (server.address() as AddressInfo).port;
  }

  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  const port = await startListening(0);
  onTestFinished(stop);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    stop,
    restart: () => startListening(port),
    /** Keeps the open connections but forwards no more queries. */
    stallConnections() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
