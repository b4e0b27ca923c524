import axios, { isAxiosError } from 'axios';
import {
  areaEstimateSchema,
  MAX_BATCH_TILE_COUNT,
  MINUTE_MS,
  unpackMapArchive,
  type AreaEstimate,
  type LatLon,
  type MapArchive,
  type TileAddress,
} from '@hoofway/core';
import type { DeviceAdapters } from '../../types/adapters';
import { OfflineError } from './offlineError';

const ESTIMATE_TIMEOUT_MS = MINUTE_MS / 3;
/** Enough for a few megabytes on a weak connection. */
const ARCHIVE_TIMEOUT_MS = 3 * MINUTE_MS;

export interface FetchedArchive extends MapArchive {
  bytes: Uint8Array;
}

/** Every method rejects with `OfflineError`. */
export interface MapClient {
  fetchEstimate(center: LatLon): Promise<AreaEstimate>;
  fetchGraphs(center: LatLon, signal: AbortSignal): Promise<FetchedArchive>;
  /** The archive omits tiles outside the server's coverage. */
  fetchTiles(tiles: TileAddress[], signal: AbortSignal): Promise<FetchedArchive>;
}

export function splitIntoBatches(tiles: TileAddress[]): TileAddress[][] {
  return Array.from({ length: Math.ceil(tiles.length / MAX_BATCH_TILE_COUNT) }, (_, index) =>
    tiles.slice(index * MAX_BATCH_TILE_COUNT, (index + 1) * MAX_BATCH_TILE_COUNT),
  );
}

/** A malformed body, such as a captive portal's page, also counts as an unreachable server. */
function throwOfflineError(error: unknown): never {
  const isOutsideCoverage = isAxiosError(error) && error.response?.status === 422;
  throw new OfflineError(isOutsideCoverage ? 'outsideCoverage' : 'serverUnreachable', error);
}

export function createMapClient({
  config,
  http,
}: Pick<DeviceAdapters, 'config' | 'http'>): MapClient {
  const client = axios.create({ baseURL: config.serverUrl, adapter: http });

  function fetchArchive(path: string, body: object, signal: AbortSignal): Promise<FetchedArchive> {
    return client
      .post(path, body, { responseType: 'arraybuffer', timeout: ARCHIVE_TIMEOUT_MS, signal })
      .then(({ data }) => {
        const bytes = new Uint8Array(data);
        return { ...unpackMapArchive(bytes), bytes };
      })
      .catch(throwOfflineError);
  }

  return {
    fetchEstimate: (center) =>
      client
        .post('/areas/estimates', { center }, { timeout: ESTIMATE_TIMEOUT_MS })
        .then(({ data }) => areaEstimateSchema.parse(data))
        .catch(throwOfflineError),
    fetchGraphs: (center, signal) => fetchArchive('/areas/graphs', { center }, signal),
    fetchTiles: (tiles, signal) => fetchArchive('/tiles/batches', { tiles }, signal),
  };
}
