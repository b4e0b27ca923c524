import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createHttpApp } from '../http/createHttpApp';
import { watcherPageRoutes } from './watcherPageRoutes';

const WATCH_PATH = `/watch/${'a'.repeat(22)}`;

let app, watcherDirectory;
beforeAll(async () => {
  watcherDirectory = await mkdtemp(path.join(tmpdir(), 'hoofway-watcher-'));
  await mkdir(path.join(watcherDirectory, 'assets'));
  await writeFile(path.join(watcherDirectory, 'index.html'), 'watch page');
  await writeFile(path.join(watcherDirectory, 'unsubscribe.html'), 'unsubscribe page');
  await writeFile(path.join(watcherDirectory, 'assets/page.js'), '// script\n'.repeat(1_000));
  app = await createHttpApp({ logLevel: 'silent', trustProxy: false });
  app.register(watcherPageRoutes, { watcherDirectory });
});
afterAll(async () => {
  await app.close();
  await rm(watcherDirectory, { recursive: true });
});

it.each([
  [WATCH_PATH, 'watch page'],
  ['/unsubscribe', 'unsubscribe page'],
])('serves %s uncached, unindexed and without a referrer', async (url, expectedBody) => {
  expect(await app.inject(url)).toMatchObject({
    body: expectedBody,
    headers: {
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    },
  });
});

it('allows the page no inline code and no other host', async () => {
  const policy = (await app.inject(WATCH_PATH)).headers['content-security-policy'];
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/unsafe|https?:|\*/);
});

it('serves assets compressed and immutable', async () => {
  const request = { url: '/assets/page.js', headers: { 'accept-encoding': 'gzip' } };
  expect((await app.inject(request)).headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

it('serves no file outside assets/', async () => {
  expect((await app.inject('/assets/..%2Findex.html')).body).not.toContain('watch page');
});
