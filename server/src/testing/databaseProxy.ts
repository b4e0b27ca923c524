import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Forwards a loopback port to the test database. `setAvailable(false)` simulates an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const listener = createServer((client) => {
    if (!isAvailable) return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => {}).on('close', () => destination.destroy());
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href,
    close: () => listener.close(),
    setAvailable(value) {
      isAvailable = value;
      if (!value) sockets.forEach((socket) => socket.destroy());
    },
  };
}
