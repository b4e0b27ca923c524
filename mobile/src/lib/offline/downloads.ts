import {
  getTileKey,
  isTileCovered,
  listAreaTiles,
  unpackMapArchive,
  type MapArchive,
  type TileAddress,
} from '@hoofway/core';
import { GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import { installArea } from './installArea';
import { splitIntoBatches, type FetchedArchive, type MapClient } from './mapClient';
import {
  getEntryPath,
  getTilePath,
  type DownloadRecord,
  type MapStorage,
  type RouteRecord,
} from './mapStorage';
import { OfflineError } from './offlineError';

export interface DownloadContext {
  storage: MapStorage;
  client: MapClient;
  /** Once aborted, the download writes nothing more and rejects. */
  signal: AbortSignal;
}

function writeUnlessAborted({ storage, signal }: DownloadContext, write: () => Promise<void>) {
  return storage.runExclusive(async () => {
    if (signal.aborted) throw new Error('The download was aborted.');
    await write();
  });
}

/**
 * Stages every response in the download's directory, where a later call finds it after a kill,
 * and touches the stored area only when all of them are there.
 */
export async function downloadAreaFiles(
  context: DownloadContext,
  { id, name, center }: DownloadRecord,
  onProgress: (progress: number) => void,
): Promise<void> {
  const { storage, client, signal } = context;

  /** Returns a function that reads the staged archive. */
  async function stageArchive(fileName: string, fetchArchive: () => Promise<FetchedArchive>) {
    const path = getEntryPath('downloads', id, fileName);
    if (!(await storage.hasFile(path))) {
      const { bytes } = await fetchArchive();
      await writeUnlessAborted(context, () => storage.writeFile(path, bytes));
    }
    return async (): Promise<MapArchive> => {
      const bytes = await storage.readFile(path);
      if (!bytes) throw new Error(`The staged archive ${path} is missing.`);
      return unpackMapArchive(bytes);
    };
  }

  async function fetchCompatibleGraphs(): Promise<FetchedArchive> {
    const archive = await client.fetchGraphs(center, signal);
    if (archive.graphs.some(({ clip }) => clip.graphFormatVersion !== GRAPH_FORMAT_VERSION)) {
      throw new OfflineError('incompatibleFormat');
    }
    return archive;
  }

  async function fetchCompleteBatch(tiles: TileAddress[]): Promise<FetchedArchive> {
    const archive = await client.fetchTiles(tiles, signal);
    if (archive.tiles.size < tiles.length) throw new OfflineError('outsideCoverage');
    return archive;
  }

  const readGraphs = await stageArchive('graphs.zip', fetchCompatibleGraphs);
  const clips = (await readGraphs()).graphs.map(({ clip }) => clip);
  const batches = splitIntoBatches(
    listAreaTiles(center).filter((tile) => isTileCovered(tile, clips)),
  );
  const readBatches: (() => Promise<MapArchive>)[] = [];
  for (const [index, tiles] of batches.entries()) {
    readBatches.push(await stageArchive(`tiles-${index}.zip`, () => fetchCompleteBatch(tiles)));
    onProgress((index + 1) / batches.length);
  }
  await writeUnlessAborted(context, async () => {
    const identity = { id, name, center, isBundled: false };
    await installArea(storage, identity, [...readBatches, readGraphs]);
    await storage.removeEntry('downloads', id);
  });
}

/** Adds the route's tiles that are not stored yet; it replaces none. */
export async function downloadRouteTiles(
  context: DownloadContext,
  route: RouteRecord,
): Promise<void> {
  const { storage, client, signal } = context;
  const missingTiles: TileAddress[] = [];
  for (const tile of route.tiles) {
    if (!(await storage.hasFile(getTilePath(getTileKey(tile))))) missingTiles.push(tile);
  }
  for (const batch of splitIntoBatches(missingTiles)) {
    const { tiles } = await client.fetchTiles(batch, signal);
    await writeUnlessAborted(context, () => storage.writeTiles(tiles));
  }
  await writeUnlessAborted(context, () =>
    storage.writeRecord('routes', { ...route, isComplete: true }),
  );
}
