import type { LatLon, TileAddress } from '@hoofway/core';
import type { Graph } from '@hoofway/routing';
import type { Unsubscribe } from '../../types/adapters';

export type OfflineErrorCode = 'outsideCoverage' | 'serverUnreachable' | 'storageFailed';

export interface AreaRequest {
  name: string;
  center: LatLon;
}

/** A complete set of tiles and graphs on the phone. */
export interface OfflineArea extends AreaRequest {
  id: string;
  /** True for the region that ships in the app, which can be neither updated nor deleted. */
  isBundled: boolean;
  sizeBytes: number;
  /** ISO 8601 time of the OpenStreetMap data, or null when the extract states none. */
  extractTimestamp: string | null;
}

/** A first download, or an update when `id` is also the id of an `OfflineArea`. */
export interface AreaDownload extends AreaRequest {
  id: string;
  estimatedSizeBytes: number;
  /** 0 to 1. */
  progress: number;
  /** Non-null while the download is stopped. It resumes on reconnection and at launch. */
  errorCode: OfflineErrorCode | null;
}

export interface OfflineMapsState {
  /** `loading` lasts until the catalog is read and the bundled region is unpacked. */
  status: 'loading' | 'ready' | 'failed';
  areas: OfflineArea[];
  downloads: AreaDownload[];
  /** Increases whenever tiles are added or removed, so that a map view can reload them. */
  tileRevision: number;
}

export interface AreaEstimate {
  sizeBytes: number;
  extractTimestamp: string | null;
}

export interface OfflineMaps {
  /** Resolves when `status` first leaves `loading`. Never rejects. */
  ready: Promise<void>;
  /** Returns the same object until the state changes. */
  getState(): OfflineMapsState;
  subscribe(listener: () => void): Unsubscribe;
  /** Absolute path of the directory that holds the stored tiles as `z/x/y`, without extension. */
  getTileDirectory(): string;
  /** A stored WebP tile, or null. */
  readTile(tile: TileAddress): Promise<Uint8Array | null>;
  /** The stored graph that best covers all of `points`, or null. Never rejects. */
  findGraph(points: readonly LatLon[]): Promise<Graph | null>;
  /** True when a stored area has `point` well inside it. */
  isCovered(point: LatLon): boolean;
  /** Rejects with `OfflineError`. */
  estimateArea(center: LatLon): Promise<AreaEstimate>;
  /** Resolves once the download is queued; rejects with `OfflineError`. */
  downloadArea(request: AreaRequest): Promise<void>;
  /** Downloads a stored area again. The stored data stays in use until the new data is complete. */
  updateArea(areaId: string): Promise<void>;
  cancelDownload(areaId: string): Promise<void>;
  deleteArea(areaId: string): Promise<void>;
  /** Repeats a failed load and every stopped download. */
  retry(): Promise<void>;
  /** Queues the tiles along a saved route. Never waits for the network and never rejects. */
  keepRouteTiles(routeId: string, points: readonly LatLon[]): Promise<void>;
  /** Removes the tiles that only this route needs. Never rejects. */
  releaseRouteTiles(routeId: string): Promise<void>;
  /** Removes every download, area and route tile; the bundled region stays. */
  deleteAll(): Promise<void>;
  dispose(): void;
}
