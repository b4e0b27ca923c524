import { getDistanceM, SECOND_MS, type TrackPoint } from '@hoofway/core';

export type Gait = 'walk' | 'trot' | 'canter';

/** Speed is averaged over at least this long, which evens out GPS error. */
const WINDOW_MS = 10 * SECOND_MS;

/** Fastest first. Below the last threshold, the horse is standing or the ride is paused. */
const GAIT_THRESHOLDS: { gait: Gait; minSpeedMps: number }[] = [
  { gait: 'canter', minSpeedMps: 4.7 },
  { gait: 'trot', minSpeedMps: 2.4 },
  { gait: 'walk', minSpeedMps: 0.5 },
];

/** Time in each gait, estimated from speed alone. */
export function estimateGaitDurationsMs(track: readonly TrackPoint[]): Record<Gait, number> {
  const durationsMs = { walk: 0, trot: 0, canter: 0 };
  let windowStart = track[0];
  for (const point of track) {
    const elapsedMs = Date.parse(point.t) - Date.parse(windowStart.t);
    if (elapsedMs < WINDOW_MS) continue;
    const speedMps = getDistanceM(windowStart, point) / (elapsedMs / SECOND_MS);
    const match = GAIT_THRESHOLDS.find(({ minSpeedMps }) => speedMps >= minSpeedMps);
    if (match) durationsMs[match.gait] += elapsedMs;
    windowStart = point;
  }
  return durationsMs;
}
