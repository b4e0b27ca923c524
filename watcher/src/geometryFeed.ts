import type { LatLon, LiveRide, SharedRouteResponse, TrackResponse } from '@hoofway/core';
import { getJson } from './http';

/** Keeps a copy of the ride's geometry and requests only what has changed. */
export function createGeometryFeed(ridePath: string) {
  const geometry = { track: [] as LatLon[], route: [] as LatLon[] };
  let routeVersion: number | null = null;

  async function updateTrack(pointCount: number): Promise<void> {
    while (geometry.track.length < pointCount) {
      const { points } = await getJson<TrackResponse>(
        `${ridePath}/track?fromIndex=${geometry.track.length}`,
      );
      if (points.length === 0) return;
      geometry.track = geometry.track.concat(points);
    }
  }

  async function updateRoute(version: number): Promise<void> {
    if (version === routeVersion) return;
    geometry.route = (await getJson<SharedRouteResponse>(`${ridePath}/route`)).points;
    routeVersion = version;
  }

  return {
    geometry,
    async updateGeometry(ride: LiveRide): Promise<void> {
      await updateTrack(ride.pointCount);
      await updateRoute(ride.routeVersion);
    },
  };
}
