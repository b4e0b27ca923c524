import { HOUR_MS, type Contact, type LatLon, type PlannedRoute } from '@hoofway/core';
import axios from 'axios';
import { MAX_ROUTE_NAME_LENGTH } from '../../mobile/src/store/routesSlice';
import type { SeedData } from './seedData';

const DEMO_LOOPS = [
  { name: 'Long Sunday hack', distanceM: 13_000 },
  { name: 'Forest edge and back', distanceM: 9_000 },
  { name: 'Evening round', distanceM: 4_000 },
  { name: 'Meadow loop', distanceM: 6_500 },
];

const DEMO_RIDES = [
  { hoursAgo: 400, routeIndex: 1, speedMps: 2.1, isFreeRide: false },
  { hoursAgo: 313, routeIndex: 0, speedMps: 2.4, isFreeRide: false },
  { hoursAgo: 256, routeIndex: 2, speedMps: 1.7, isFreeRide: true },
  { hoursAgo: 212, routeIndex: 3, speedMps: 2.2, isFreeRide: false },
  { hoursAgo: 144, routeIndex: 0, speedMps: 2.3, isFreeRide: false },
  { hoursAgo: 87, routeIndex: 2, speedMps: 1.9, isFreeRide: false },
  { hoursAgo: 49, routeIndex: 1, speedMps: 2.5, isFreeRide: true },
  { hoursAgo: 17, routeIndex: 3, speedMps: 2, isFreeRide: false },
];

const LONGEST_PERSON_NAMES = [
  'Anna-Katharina von Hohenberg-Wittelsbach',
  'Maximiliane Schwarzenberger-Oberndorffer',
  'Konstantin Alexander Papadopoulos-Wagner',
  'Wilhelmina Featherstonehaugh-Worthington',
  'Bartholomew Christopherson-Abercrombie I',
  'Margarethe Elisabeth Müller-Lüdenscheidt',
];
const LONGEST_ROUTE_NAME_SUFFIX = ' by the old mill, over the ford and home through the forest';

/** The numbers lie in a range that the German regulator reserves for fiction. */
export function createDemoContact(name: string, index: number): Contact {
  return {
    id: `contact-${index}`,
    name,
    phoneE164: `+49171392000${index}`,
    email: `${name.split(/[ -]/)[0].toLowerCase()}@example.org`,
    getsLiveLink: true,
    getsAlarm: true,
  };
}

async function planLoop(serverUrl: string, start: LatLon, distanceM: number, seed: number) {
  const request = { start, distanceM, seed };
  const { data } = await axios.post<{ routes: PlannedRoute[] }>(`${serverUrl}/loops`, request);
  return data.routes[0];
}

/** A rider with two contacts, four loops from `stable` and eight rides before `nowMs`. */
export async function createDemoData(
  serverUrl: string,
  stable: LatLon,
  nowMs: number,
): Promise<SeedData> {
  const routes = await Promise.all(
    DEMO_LOOPS.map(async ({ name, distanceM }, index) => ({
      name,
      route: await planLoop(serverUrl, stable, distanceM, index),
    })),
  );
  return {
    riderName: 'Anna',
    stable: { lat: stable.lat, lon: stable.lon },
    contacts: ['Jonas', 'Maria'].map(createDemoContact),
    routes,
    rides: DEMO_RIDES.map(({ hoursAgo, ...ride }) => ({
      ...ride,
      startedAtMs: nowMs - hoursAgo * HOUR_MS,
    })),
  };
}

/** Gives the rider, every contact and every route a name of the maximum length. */
export function applyLongestNames(data: SeedData): SeedData {
  const [riderName, ...contactNames] = LONGEST_PERSON_NAMES;
  return {
    ...data,
    riderName,
    contacts: data.contacts.map((contact, index) => ({ ...contact, name: contactNames[index] })),
    routes: data.routes.map(({ name, route }) => ({
      name: (name + LONGEST_ROUTE_NAME_SUFFIX).slice(0, MAX_ROUTE_NAME_LENGTH).trim(),
      route,
    })),
  };
}
