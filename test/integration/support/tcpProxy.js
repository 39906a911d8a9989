import { once } from 'node:events';
import { connect, createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

async function listenOnFreePort(server) {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server.address().port;
}

export async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Forwards connections to `targetPort`, and injects network faults into them. */
export async function startTcpProxy(targetPort) {
  const connections = [];
  const server = createServer((downstream) => {
    const upstream = connect(targetPort, LOOPBACK_HOST);
    downstream.on('error', () => upstream.destroy());
    upstream.on('error', () => downstream.destroy());
    downstream.pipe(upstream).pipe(downstream);
    connections.push({ downstream, upstream });
  });
  const port = await listenOnFreePort(server);

  function dropConnections() {
    for (const { downstream, upstream } of connections.splice(0)) {
      downstream.destroy();
      upstream.destroy();
    }
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    dropConnections,

    /** The open connections keep forwarding requests, but no longer the server's responses. */
    blockResponses() {
      connections.forEach(({ upstream }) => upstream.unpipe());
    },

    stop() {
      dropConnections();
      server.close();
    },
  };
}
