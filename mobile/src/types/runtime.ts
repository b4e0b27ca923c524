import type {
  Contact,
  LatLon,
  LoopRequest,
  Place,
  PlannedRoute,
  RegionInfo,
  RouteRequest,
  TrackPoint,
} from '@hoofway/core';
import type { OfflineMaps } from '../lib/offline/offlineMaps';
import type { AppStore } from '../store/createStore';
import type { PermissionName } from './adapters';
import type { RideSummary, RouteDetails, RouteSummary } from './models';

export type RidePlan =
  | { type: 'free' }
  | { type: 'home' }
  | { type: 'route'; route: RouteDetails; routeId: string | null; routeName: string | null };

/** Each promise resolves once the change is stored; none waits for the network. */
export interface RideCommands {
  startRide(options: { plan: RidePlan; alarmEnabled: boolean }): Promise<void>;
  pauseRide(): Promise<void>;
  resumeRide(): Promise<void>;
  /** Resolves to the id of the ride's summary. */
  endRide(): Promise<string>;
  /** Answers the Resume prompt with "resume". */
  dismissResumePrompt(): Promise<void>;
  navigateHome(): Promise<void>;
  confirmOk(): Promise<void>;
  raiseManualAlarm(): Promise<void>;
  /** Cancels the active ride's alarm and every orphaned one. Needs no active ride. */
  cancelAlarm(): Promise<void>;
  setExpectedReturn(expectedReturnAtMs: number | null): Promise<void>;
}

export interface RouteLibrary {
  saveRoute(name: string, route: RouteDetails): Promise<RouteSummary>;
  loadRoute(routeId: string): Promise<RouteDetails>;
  /** A few dozen points, for a thumbnail. */
  loadOutline(routeId: string): Promise<LatLon[]>;
  renameRoute(routeId: string, name: string): Promise<void>;
  deleteRoute(routeId: string): Promise<void>;
}

export interface RideHistory {
  /** Stores a finished ride without uploading it. */
  saveRide(summary: RideSummary, points: TrackPoint[]): Promise<void>;
  /** Points from `fromIndex` (default 0) on. For the active ride, pending points are included. */
  loadTrack(rideId: string, fromIndex?: number): Promise<TrackPoint[]>;
  /** A few dozen points, for a thumbnail. */
  loadOutline(rideId: string): Promise<LatLon[]>;
  deleteRide(rideId: string): Promise<void>;
}

/** Every call rejects with `ApiError`. */
export interface ServerApi {
  planRoute(request: RouteRequest, signal?: AbortSignal): Promise<PlannedRoute>;
  planLoops(request: LoopRequest, signal?: AbortSignal): Promise<PlannedRoute[]>;
  searchPlaces(query: string, near: LatLon | null, signal?: AbortSignal): Promise<Place[]>;
  getRegions(): Promise<RegionInfo[]>;
  sendTestMessage(contact: Contact): Promise<void>;
}

/** The app without its screens. The entry file creates one, also when only a background task runs. */
export interface Runtime {
  store: AppStore;
  /** Resolves when stored state has been read, or the read has failed. */
  ready: Promise<void>;
  ride: RideCommands;
  routes: RouteLibrary;
  history: RideHistory;
  offlineMaps: OfflineMaps;
  api: ServerApi;
  /** Re-reads permissions and battery status into the store. */
  refreshDeviceStatus(): Promise<void>;
  requestPermission(name: PermissionName): Promise<void>;
  /** Repeats a failed storage read or write. */
  retryStorage(): Promise<void>;
  deleteAllData(): Promise<void>;
  /** Removes every subscription and interval, without writing anything. */
  dispose(): void;
}
