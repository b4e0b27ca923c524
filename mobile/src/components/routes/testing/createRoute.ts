import { offsetPoint } from '@hoofway/core';
import { STABLE } from '../../../testing/renderApp';

/** A planned route that leads north from the stable. */
export function createRoute(overrides = {}) {
  return {
    points: [0, 1_000, 2_000, 3_200].map((northM) => offsetPoint(STABLE, 0, northM)),
    waypoints: [],
    distanceM: 3_200,
    estMinutes: 25,
    unpavedPct: 86,
    instructions: [{ atIndex: 3, type: 'arrive', text: 'You have arrived' }],
    hazards: [
      { type: 'gate', atIndex: 1 },
      { type: 'mainRoadCrossing', atIndex: 2, detail: 'B 28' },
    ],
    wayTypes: { track: 2_800, lane: 400 },
    ...overrides,
  };
}
