import {
  AREA_TILE_ZOOM,
  containsPoint,
  getBounds,
  getTileKey,
  isTileCovered,
  listTilesInBounds,
  packMapArchive,
  padBounds,
} from '@hoofway/core';
import { GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import { AxiosError } from 'axios';

export const CENTER = { lat: 48.6, lon: 8.87 };
export const OUTSIDE_COVERAGE = { lat: 40, lon: 0 };
const ESTIMATED_SIZE_BYTES = 23e6;
/** Large enough for three batches of tiles. */
const REGION_BOUNDS = padBounds(getBounds([CENTER]), 2_500);

/** The three map endpoints over one region. Every tile's single byte is `dataVersion`. */
export function createFakeMapServer() {
  const server = {
    dataVersion: 1,
    graphBytes: Uint8Array.of(0),
    clip: {
      name: 'sample',
      bounds: REGION_BOUNDS,
      extractTimestamp: '2026-03-14T12:00:00Z',
      graphFormatVersion: GRAPH_FORMAT_VERSION,
    },
    requestedTileKeys: [],
    /** Runs before each tile batch is answered. It may throw, wait, or return another body. */
    interceptBatch: (_archive) => undefined,
    http,
    createBundledRegion,
  };

  const getGraphs = () => [{ clip: server.clip, bytes: server.graphBytes }];
  const renderTiles = (addresses) =>
    new Map(
      addresses
        .filter((tile) => isTileCovered(tile, [server.clip]))
        .map((tile) => [getTileKey(tile), Uint8Array.of(server.dataVersion)]),
    );

  function createBundledRegion() {
    const tiles = renderTiles(listTilesInBounds(server.clip.bounds, AREA_TILE_ZOOM));
    const archive = packMapArchive({ graphs: getGraphs(), tiles });
    const hash = `hash-${server.dataVersion}`;
    return { getArchiveHash: async () => hash, readArchive: jest.fn(async () => archive) };
  }

  async function getResponseBody(config) {
    const { center, tiles } = JSON.parse(config.data);
    if (config.url === '/tiles/batches') {
      const archive = packMapArchive({ graphs: [], tiles: renderTiles(tiles) });
      const replacement = await server.interceptBatch(archive);
      server.requestedTileKeys.push(...tiles.map(getTileKey));
      return replacement ?? archive;
    }
    if (!containsPoint(server.clip.bounds, center)) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, { status: 422 });
    }
    return config.url === '/areas/graphs'
      ? packMapArchive({ graphs: getGraphs(), tiles: new Map() })
      : { sizeBytes: ESTIMATED_SIZE_BYTES };
  }

  async function http(config) {
    const data = await getResponseBody(config);
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  }

  return server;
}

/** Lets `batchCount` more batches succeed, then calls `interceptBatch` for each later one. */
export function interceptAfterBatches(server, batchCount, interceptBatch) {
  let remainingCount = batchCount;
  server.interceptBatch = (archive) => (remainingCount-- > 0 ? undefined : interceptBatch(archive));
}

export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export const neverRespond = () => new Promise(() => {});
