import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDestinationPoint,
  type LatLon,
} from '@hoofway/core';
import {
  findSegmentIndex,
  getLengthM,
  getPointAt,
  type Polyline,
} from '../../mobile/src/lib/ride/polyline';
import { GAIT_SPEEDS_MPS, type Gait } from '../simulation/simulateFixes';

/** `route` follows the app's guidance, and rides straight on where there is none. */
export type Movement = 'stationary' | 'route' | 'offRoute' | 'path';

export interface RiderState {
  /** Null: the GPS has no fix. */
  position: LatLon | null;
  headingDeg: number;
  movement: Movement;
  gait: Gait;
}

export interface GuidedRoute {
  points: readonly LatLon[];
  progressM: number;
}

const createPolyline = (points: readonly LatLon[]): Polyline => ({
  points,
  distancesM: getCumulativeDistancesM(points),
});

function getPointsAhead({ points, progressM }: GuidedRoute): LatLon[] {
  const polyline = createPolyline(points);
  const nextIndex = findSegmentIndex(polyline, progressM) + 1;
  return [getPointAt(polyline, progressM), ...points.slice(nextIndex)];
}

export type Rider = ReturnType<typeof createRider>;

/** The true position of the simulated rider, before GPS error. */
export function createRider(initialState: RiderState, getGuidedRoute: () => GuidedRoute | null) {
  let state = initialState;
  let path: { source: readonly LatLon[]; polyline: Polyline; atM: number } | null = null;

  function startPath(source: readonly LatLon[], points: readonly LatLon[]) {
    path = { source, polyline: createPolyline([state.position ?? points[0], ...points]), atM: 0 };
  }

  function updateRoutePath() {
    const route = getGuidedRoute();
    if (!route) path = null;
    else if (route.points !== path?.source) startPath(route.points, getPointsAhead(route));
  }

  function setMovement(movement: Movement) {
    const turnDeg = movement === 'offRoute' ? 90 : 0;
    path = null;
    state = { ...state, movement, headingDeg: (state.headingDeg + turnDeg) % 360 };
  }

  return {
    getState: () => state,
    setMovement,
    followPath(points: readonly LatLon[]) {
      setMovement('path');
      startPath(points, points);
    },
    setGait(gait: Gait) {
      state = { ...state, gait };
    },
    setPosition(position: LatLon | null) {
      path = null;
      state = { ...state, position };
    },
    /** Moves by one second at the current gait, and stops at the end of a route or path. */
    moveOneSecond() {
      const { position, movement, headingDeg, gait } = state;
      if (!position || movement === 'stationary') return;
      if (movement === 'route') updateRoutePath();
      const stepM = GAIT_SPEEDS_MPS[gait];
      if (!path) {
        state = { ...state, position: getDestinationPoint(position, headingDeg, stepM) };
        return;
      }
      path.atM += stepM;
      const nextPosition = getPointAt(path.polyline, path.atM);
      state = {
        ...state,
        position: nextPosition,
        headingDeg: getBearingDeg(position, nextPosition),
      };
      if (path.atM >= getLengthM(path.polyline)) setMovement('stationary');
    },
  };
}
