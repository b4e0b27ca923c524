import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves `directory` on a free loopback port to any origin; unknown routes get index.html. */
export async function startStaticServer(directory: string) {
  const server = createServer(
    sirv(directory, {
      single: true,
      maxAge: 3600,
      setHeaders: (response) => response.setHeader('Access-Control-Allow-Origin', '*'),
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Serves the directory of `filePath`; `url` is that of the file. */
export async function serveFile(filePath: string) {
  const { url, close } = await startStaticServer(path.dirname(filePath));
  return { url: `${url}/${path.basename(filePath)}`, close };
}
