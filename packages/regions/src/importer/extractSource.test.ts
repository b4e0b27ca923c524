import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { getSourceFileName, MAX_EXTRACT_BYTES, withExtractFile } from './extractSource';

async function serveExtract(handleRequest: RequestListener): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/region.osm.pbf`;
}

function downloadText(url: string, onProgress = () => {}) {
  return withExtractFile(url, onProgress, async (filePath) => readFileSync(filePath, 'utf8'));
}

test('follows a redirect and passes on the downloaded file', async () => {
  const url = await serveExtract((request, response) =>
    request.url === '/dated.osm.pbf'
      ? response.end('extract')
      : response.writeHead(302, { location: '/dated.osm.pbf' }).end(),
  );
  expect(await downloadText(url)).toBe('extract');
});

test('reports the progress of a download', async () => {
  const onProgress = vi.fn();
  await downloadText(await serveExtract((_, response) => response.end('extract')), onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(7, 7);
});

test('removes the download after use', async () => {
  const url = await serveExtract((_, response) => response.end('extract'));
  const downloadPath = await withExtractFile(url, vi.fn(), async (filePath) => filePath);
  expect(existsSync(downloadPath)).toBe(false);
});

test('names the HTTP status of a failed download', async () => {
  const url = await serveExtract((_, response) => response.writeHead(404).end());
  await expect(downloadText(url)).rejects.toThrow(`Cannot download ${url}: HTTP status 404.`);
});

test('rejects a download that ends early', async () => {
  const url = await serveExtract((_, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('part', () => response.destroy());
  });
  await expect(downloadText(url)).rejects.toThrow('Cannot download');
});

test('rejects an oversized download by its Content-Length', async () => {
  const url = await serveExtract((_, response) => {
    response.writeHead(200, { 'content-length': MAX_EXTRACT_BYTES + 1 }).flushHeaders();
  });
  await expect(downloadText(url)).rejects.toThrow('exceeds the limit');
});

test('takes the file name of a URL without its query', () => {
  expect(getSourceFileName('https://example.test/gb/rutland.osm.pbf?v=2')).toBe('rutland.osm.pbf');
});
