import { getTestPoint, getTestPosition } from '../../../../../dev/routing/testGraph';
import { RideSession, type RideSessionOptions } from '../../../../../dev/simulation/RideSession';
import {
  GAIT_SPEEDS_MPS,
  simulateRide,
  simulateStationary,
  type RideOptions,
} from '../../../../../dev/simulation/simulateFixes';
import type { Fix, RouteDetails } from '../../../types/models';
import { createDrawnRoute } from '../../gpx/drawnRoute';

/** `[eastM, northM]` from the test origin. */
export type Position = [number, number];
type SimulationOptions = Partial<Omit<RideOptions, 'startMs'>>;

export { getTestPoint as toPoint, getTestPosition as toPosition };
export const START_MS = Date.UTC(2026, 4, 1, 9);

export function toPoints(path: Position[]) {
  return path.map((position) => getTestPoint(position));
}

export function createSession(options: Partial<RideSessionOptions> = {}): RideSession {
  return new RideSession({ startMs: START_MS, ...options });
}

export function createFix(
  position: Position,
  elapsedSec: number,
  overrides: Partial<Fix> = {},
): Fix {
  return {
    ...getTestPoint(position),
    timestampMs: START_MS + elapsedSec * 1_000,
    acc: 5,
    headingDeg: null,
    speedMps: null,
    ...overrides,
  };
}

/** A route along `path` with a turn at each corner. */
export function createRoute(path: Position[], overrides: Partial<RouteDetails> = {}): RouteDetails {
  return { ...createDrawnRoute(toPoints(path))!, ...overrides };
}

/** Rides `path` from the next second on, at a walk unless `options` says otherwise. */
export function ridePath(session: RideSession, path: Position[], options: SimulationOptions = {}) {
  const startMs = session.nowMs + 1_000;
  session.deliverFixes(
    simulateRide(toPoints(path), { startMs, speedMps: GAIT_SPEEDS_MPS.walk, ...options }),
  );
}

export function stayAt(
  session: RideSession,
  position: Position,
  durationSec: number,
  options: SimulationOptions = {},
) {
  const startMs = session.nowMs + 1_000;
  session.deliverFixes(
    simulateStationary(getTestPoint(position), { startMs, durationSec, ...options }),
  );
}

export function getVibrationCues(session: RideSession) {
  return session.getEffects('vibrate').map(({ cue }) => cue);
}

export function getRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}
