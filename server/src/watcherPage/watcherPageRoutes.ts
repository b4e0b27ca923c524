import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';

export const watcherPageRoutes: FastifyPluginAsync<{ watcherDirectory: string }> = async (
  app,
  { watcherDirectory },
) => {
  // Vite puts a content hash in each asset's name.
  await app.register(fastifyStatic, {
    root: path.join(watcherDirectory, 'assets'),
    prefix: '/assets/',
    index: false,
    immutable: true,
    maxAge: '365d',
  });

  function sendPage(reply: FastifyReply, fileName: string) {
    return reply
      .header('Cache-Control', 'no-store')
      .sendFile(fileName, watcherDirectory, { cacheControl: false });
  }

  // Served for any token: the page itself explains an unknown link.
  app.get('/watch/:token', (_request, reply) => sendPage(reply, 'index.html'));
  app.get('/unsubscribe', (_request, reply) => sendPage(reply, 'unsubscribe.html'));
};
