import { getTileKey, listRouteTiles, type LatLon, type RegionClip } from '@hoofway/core';
import { loadGraph, type Graph } from '@hoofway/routing';
import type { DeviceAdapters } from '../../types/adapters';
import { findBestClip } from './coverage';
import { createDownloadQueue } from './downloadQueue';
import { downloadAreaFiles, downloadRouteTiles } from './downloads';
import { installBundledRegion } from './installArea';
import { createMapClient } from './mapClient';
import {
  createMapStorage,
  getGraphPath,
  getTilePath,
  TILE_DIRECTORY,
  type DownloadRecord,
  type RouteRecord,
} from './mapStorage';
import type { AreaDownload, OfflineMaps, OfflineMapsState } from './types';

export type * from './types';

export type OfflineMapsAdapters = Pick<
  DeviceAdapters,
  'bundledRegion' | 'clock' | 'config' | 'fileSystem' | 'http' | 'network' | 'random'
>;

/** Starts loading at once, and resumes the downloads that an earlier launch left unfinished. */
export function createOfflineMaps(adapters: OfflineMapsAdapters): OfflineMaps {
  const storage = createMapStorage(adapters.fileSystem);
  const client = createMapClient(adapters);
  const queue = createDownloadQueue(adapters.clock);
  const listeners = new Set<() => void>();
  let state: OfflineMapsState = { status: 'loading', areas: [], downloads: [], tileRevision: 0 };
  let cachedGraph: { clip: RegionClip; graph: Graph } | null = null;
  let isDisposed = false;

  function updateState(changes: Partial<OfflineMapsState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const getOtherDownloads = (id: string) => state.downloads.filter((other) => other.id !== id);

  function updateDownload(id: string, changes: Partial<AreaDownload>): void {
    const downloads = state.downloads.map((download) =>
      download.id === id ? { ...download, ...changes } : download,
    );
    updateState({ downloads });
  }

  /** Runs `change` exclusively, then publishes the areas that are stored, also if it failed. */
  function changeStorage(change: () => Promise<void>): Promise<void> {
    return storage.runExclusive(async () => {
      try {
        await change();
      } finally {
        const areas = await storage.listRecords('areas');
        updateState({ areas, tileRevision: state.tileRevision + 1 });
      }
    });
  }

  function queueAreaDownload(record: DownloadRecord): void {
    const { id } = record;
    if (isDisposed || state.downloads.some((download) => download.id === id)) return;
    updateState({ downloads: [...state.downloads, { ...record, progress: 0, errorCode: null }] });
    queue.addJob(id, {
      async run(signal) {
        await downloadAreaFiles({ storage, client, signal }, record, (progress) =>
          updateDownload(id, { progress }),
        );
        await changeStorage(storage.removeUnusedTiles);
        updateState({ downloads: getOtherDownloads(id) });
      },
      onErrorChange: (errorCode) => updateDownload(id, { errorCode }),
    });
  }

  function queueRouteDownload(record: RouteRecord): void {
    if (isDisposed || record.isComplete) return;
    queue.addJob(record.id, {
      async run(signal) {
        await downloadRouteTiles({ storage, client, signal }, record);
        updateState({ tileRevision: state.tileRevision + 1 });
      },
    });
  }

  async function startDownload(record: DownloadRecord): Promise<void> {
    await storage.runExclusive(() => storage.writeRecord('downloads', record));
    queueAreaDownload(record);
  }

  async function cancelDownload(areaId: string): Promise<void> {
    queue.cancelJob(areaId);
    await storage.runExclusive(() => storage.removeEntry('downloads', areaId));
    updateState({ downloads: getOtherDownloads(areaId) });
  }

  async function loadStoredMaps(): Promise<void> {
    updateState({ status: 'loading' });
    try {
      await changeStorage(async () => {
        await installBundledRegion(storage, adapters.bundledRegion);
        (await storage.listRecords('downloads')).forEach(queueAreaDownload);
        (await storage.listRecords('routes')).forEach(queueRouteDownload);
      });
      updateState({ status: 'ready' });
    } catch {
      updateState({ status: 'failed' });
    }
  }

  async function readGraph(points: readonly LatLon[]): Promise<Graph | null> {
    await ready;
    const best = findBestClip(state.areas, points);
    if (!best) return null;
    if (cachedGraph?.clip === best.clip) return cachedGraph.graph;
    const bytes = await storage.readFile(getGraphPath(best.area.id, best.clipIndex));
    if (!bytes) return null;
    cachedGraph = { clip: best.clip, graph: loadGraph(bytes) };
    return cachedGraph.graph;
  }

  const ready = loadStoredMaps();
  const unsubscribeFromNetwork = adapters.network.subscribe((isOnline) => {
    if (isOnline) queue.retryFailedJobs();
  });

  // Guidance and the route library work without stored maps, so their calls absorb storage errors.
  return {
    ready,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getTileDirectory: () => adapters.fileSystem.getAbsolutePath(TILE_DIRECTORY),
    readTile: (tile) => storage.readFile(getTilePath(getTileKey(tile))),
    findGraph: (points) => readGraph(points).catch(() => null),
    estimateArea: client.fetchEstimate,
    downloadArea: (request) => startDownload({ ...request, id: adapters.random.createUuid() }),
    updateArea: ({ id, name, center, sizeBytes }) => startDownload({ id, name, center, sizeBytes }),
    cancelDownload,
    async deleteArea(areaId) {
      await cancelDownload(areaId);
      await changeStorage(async () => {
        await storage.removeEntry('areas', areaId);
        await storage.removeUnusedTiles();
      });
    },
    async retry() {
      if (state.status === 'failed') await loadStoredMaps();
      queue.retryFailedJobs();
    },
    keepRouteTiles(id, points) {
      const record = { id, tiles: listRouteTiles(points), isComplete: false };
      return storage
        .runExclusive(async () => {
          await storage.writeRecord('routes', record);
          queueRouteDownload(record);
        })
        .catch(() => undefined);
    },
    releaseRouteTiles: (id) =>
      changeStorage(async () => {
        queue.cancelJob(id);
        await storage.removeEntry('routes', id);
        await storage.removeUnusedTiles();
      }).catch(() => undefined),
    deleteAll: () =>
      changeStorage(async () => {
        queue.cancelAllJobs();
        updateState({ downloads: [] });
        await storage.removeCollection('downloads');
        await storage.removeCollection('routes');
        for (const { id, isBundled } of await storage.listRecords('areas')) {
          if (!isBundled) await storage.removeEntry('areas', id);
        }
        await storage.removeUnusedTiles();
      }),
    dispose() {
      isDisposed = true;
      unsubscribeFromNetwork();
      queue.cancelAllJobs();
    },
  };
}
