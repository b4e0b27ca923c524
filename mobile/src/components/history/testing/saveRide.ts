import { offsetPoint } from '@hoofway/core';
import { STABLE } from '../../../testing/renderApp';

const STEP_M = 50;
const STEP_MS = 30_000;

/** Stores a ride at a walk, north from the stable; 61 points are 3 km in 30 min. */
export function saveRide(
  runtime,
  { id = 'ride', startedAt = '2026-05-08T09:00', routeName = null, pointCount = 61 } = {},
) {
  const startMs = Date.parse(startedAt);
  const points = Array.from({ length: pointCount }, (_, index) => ({
    ...offsetPoint(STABLE, 0, index * STEP_M),
    t: new Date(startMs + index * STEP_MS).toISOString(),
    acc: 5,
  }));
  const stepCount = Math.max(0, pointCount - 1);
  const summary = {
    id,
    routeId: null,
    routeName,
    shareToken: id.padEnd(22, 'x'),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + stepCount * STEP_MS).toISOString(),
    durationMs: stepCount * STEP_MS,
    distanceM: stepCount * STEP_M,
    pointCount,
  };
  return runtime.history.saveRide(summary, points);
}
