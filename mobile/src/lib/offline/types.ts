import type { AreaEstimate, LatLon, RegionClip, TileAddress } from '@hoofway/core';
import type { Graph } from '@hoofway/routing';
import type { Unsubscribe } from '../../types/adapters';
import type { OfflineErrorCode } from './offlineError';

export interface AreaRequest {
  /** Null for an area around the stable. */
  name: string | null;
  center: LatLon;
  /** The server's estimate until the area is stored, then the measured size. */
  sizeBytes: number;
}

/** A complete set of tiles and graphs on the phone. */
export interface OfflineArea extends AreaRequest {
  id: string;
  /** True for the region that ships in the app, which can be neither updated nor deleted. */
  isBundled: boolean;
  clips: RegionClip[];
}

/** A first download, or an update when `id` is also the id of an `OfflineArea`. */
export interface AreaDownload extends AreaRequest {
  id: string;
  /** 0 to 1. */
  progress: number;
  /** Non-null while the download is stopped. */
  errorCode: OfflineErrorCode | null;
}

export interface OfflineMapsState {
  /** `loading` lasts until the stored areas are listed and the bundled region is unpacked. */
  status: 'loading' | 'ready' | 'failed';
  areas: OfflineArea[];
  downloads: AreaDownload[];
  /** Increases whenever tiles are added or removed, so that a map view can reload them. */
  tileRevision: number;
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
  /** Rejects with `OfflineError`. */
  estimateArea(center: LatLon): Promise<AreaEstimate>;
  /** Resolves once the download is stored and queued. */
  downloadArea(request: AreaRequest): Promise<void>;
  /** Downloads a stored area again. The stored data stays in use until the new data is complete. */
  updateArea(area: OfflineArea): Promise<void>;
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
