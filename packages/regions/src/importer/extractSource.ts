import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import { getErrorMessage, RegionError } from '../regionError';

export const MAX_EXTRACT_BYTES = 500_000_000;

type ProgressListener = (completedBytes: number, totalBytes: number) => void;

function isUrl(source: string): boolean {
  return /^https?:\/\//i.test(source) && URL.canParse(source);
}

/** The last path segment of a file path or URL. */
export function getSourceFileName(source: string): string {
  return path.basename(isUrl(source) ? new URL(source).pathname : source);
}

function assertExtractSize(source: string, sizeBytes: number): void {
  if (sizeBytes <= MAX_EXTRACT_BYTES) return;
  throw new RegionError(
    `${source} exceeds the limit of ${MAX_EXTRACT_BYTES / 1e6} MB. ` +
      'Import smaller regions, or cut it with "osmium extract".',
  );
}

async function assertExtractFile(filePath: string): Promise<void> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats) throw new RegionError(`The extract ${filePath} does not exist.`);
  if (!stats.isFile()) throw new RegionError(`The extract ${filePath} is not a file.`);
  assertExtractSize(filePath, stats.size);
}

async function downloadExtract(url: string, filePath: string, onProgress: ProgressListener) {
  const controller = new AbortController();
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    const totalBytes = Number(response.headers.get('content-length'));
    assertExtractSize(url, totalBytes);
    let receivedBytes = 0;
    await pipeline(
      Readable.fromWeb(response.body as ReadableStream),
      async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          receivedBytes += chunk.length;
          assertExtractSize(url, receivedBytes);
          onProgress(receivedBytes, Math.max(receivedBytes, totalBytes));
          yield chunk;
        }
      },
      createWriteStream(filePath),
    );
  } catch (error) {
    controller.abort();
    if (error instanceof RegionError) throw error;
    // fetch reports every network failure as "fetch failed" and puts the reason in `cause`.
    const reason = getErrorMessage((error as Error).cause ?? error);
    throw new RegionError(`Cannot download ${url}: ${reason}.`);
  }
}

/** Calls `readExtract` with the path of `source`: the file itself, or a temporary download. */
export async function withExtractFile<Result>(
  source: string,
  onDownloadProgress: ProgressListener,
  readExtract: (filePath: string) => Promise<Result>,
): Promise<Result> {
  if (!isUrl(source)) {
    await assertExtractFile(source);
    return readExtract(source);
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'hoofway-extract-'));
  try {
    const filePath = path.join(directory, 'extract.osm.pbf');
    await downloadExtract(source, filePath, onDownloadProgress);
    return await readExtract(filePath);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
