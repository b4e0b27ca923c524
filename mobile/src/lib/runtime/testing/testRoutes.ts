import { getPathLengthM, type LatLon, type PlannedRoute } from '@hoofway/core';
import { createPath } from '../../../../../dev/simulation/simulateFixes';
import { STABLE } from './testPhone';

export function createStraightRoute(points: LatLon[]): PlannedRoute {
  return {
    points,
    waypoints: [],
    distanceM: Math.round(getPathLengthM(points)),
    estMinutes: 6,
    unpavedPct: 100,
    instructions: [
      { atIndex: points.length - 1, type: 'arrive', text: 'Arrive at your destination' },
    ],
    hazards: [],
    wayTypes: {},
  };
}

/** 400 m north from the stable, then 400 m east. */
export function createCornerRoute(): PlannedRoute {
  const route = createStraightRoute(
    createPath(STABLE, [
      [0, 0],
      [0, 400],
      [400, 400],
    ]),
  );
  route.instructions.unshift({ atIndex: 1, type: 'right', text: 'Turn right' });
  return route;
}
