import { getPathLengthM, SECOND_MS, type Contact, type LatLon } from '@hoofway/core';
import { saveContact } from '../../mobile/src/store/contactsSlice';
import { completeOnboarding, setRiderName, setStable } from '../../mobile/src/store/profileSlice';
import type { DeviceAdapters } from '../../mobile/src/types/adapters';
import type { RouteDetails, RouteSummary } from '../../mobile/src/types/models';
import type { Runtime } from '../../mobile/src/types/runtime';
import { simulateRide } from '../simulation/simulateFixes';

const FIXES_PER_TRACK_POINT = 10;

export interface SeedRide {
  /** The entry of `routes` that was ridden. */
  routeIndex: number;
  /** A free ride covers the same ground without naming the route. */
  isFreeRide: boolean;
  startedAtMs: number;
  speedMps: number;
}

/** The state of a phone after onboarding. Plain JSON. */
export interface SeedData {
  riderName: string;
  stable: LatLon | null;
  contacts: Contact[];
  routes: { name: string; route: RouteDetails }[];
  rides: SeedRide[];
}

function createTrack(points: LatLon[], { startedAtMs, speedMps }: SeedRide) {
  return simulateRide(points, { startMs: startedAtMs, speedMps, errorM: 2 })
    .filter((_, index) => index % FIXES_PER_TRACK_POINT === 0)
    .map(({ lat, lon, timestampMs }) => ({
      lat,
      lon,
      t: new Date(timestampMs).toISOString(),
      acc: 5,
    }));
}

/** Stores `data` through the app's own actions and commands. */
export async function applySeedData(
  data: SeedData,
  runtime: Runtime,
  { random }: Pick<DeviceAdapters, 'random'>,
) {
  const { dispatch } = runtime.store;
  dispatch(setRiderName(data.riderName));
  if (data.stable) dispatch(setStable(data.stable));
  data.contacts.forEach((contact) => dispatch(saveContact(contact)));
  dispatch(completeOnboarding());

  const savedRoutes: RouteSummary[] = [];
  for (const { name, route } of data.routes) {
    savedRoutes.push(await runtime.routes.saveRoute(name, route));
  }

  for (const ride of data.rides) {
    const track = createTrack(data.routes[ride.routeIndex].route.points, ride);
    const savedRoute = ride.isFreeRide ? null : savedRoutes[ride.routeIndex];
    const summary = {
      id: random.createUuid(),
      routeId: savedRoute?.id ?? null,
      routeName: savedRoute?.name ?? null,
      startedAt: track[0].t,
      endedAt: track[track.length - 1].t,
      durationMs: (track.length - 1) * FIXES_PER_TRACK_POINT * SECOND_MS,
      distanceM: getPathLengthM(track),
      pointCount: track.length,
      shareToken: random.createUuid(),
    };
    await runtime.history.saveRide(summary, track);
  }
}
