import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_DEFAULT_PORT = 5432;

/** Starts a loopback proxy to `targetUrl`, through which a test can simulate an outage. */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) return socket.resetAndDestroy();
    sockets.add(socket);
    const targetSocket = connect(port || POSTGRES_DEFAULT_PORT, hostname);
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isReachable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    startOutage,
    endOutage: () => (isReachable = true),
    stop() {
      startOutage();
      server.close();
    },
  };
}
