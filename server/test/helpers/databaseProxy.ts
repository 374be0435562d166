import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { addCleanup, database } from './fixtures';

/** Starts a loopback TCP proxy to the test database, so a test can simulate a restart. */
export const startDatabaseProxy = async () => {
  const url = new URL(database.url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const disconnect = () => {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  };
  addCleanup(() => {
    disconnect();
    server.close();
  });
  return { url: url.href, disconnect, reconnect: () => (isAvailable = true) };
};
