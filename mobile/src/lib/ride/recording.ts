import { getDistanceM, type TrackPoint } from '@hoofway/core';
import type { PlausibleFix } from './state';
import type { Step } from './step';

export const MAX_TRACK_ACCURACY_M = 30;
const MIN_POINT_SPACING_M = 3;

export function toTrackPoint({ lat, lon, timestampMs, acc }: PlausibleFix): TrackPoint {
  return { lat, lon, t: new Date(timestampMs).toISOString(), acc };
}

/** Appends `fix` to the track if it is accurate enough and far enough from the last point. */
export function recordFix({ ride: { track }, effects }: Step, fix: PlausibleFix): void {
  if (fix.acc > MAX_TRACK_ACCURACY_M) return;
  if (track.lastPoint) {
    const stepM = getDistanceM(track.lastPoint, fix);
    if (stepM < MIN_POINT_SPACING_M) return;
    if (!track.hasGap) track.distanceM += stepM;
  }
  effects.push({ type: 'storePoint', index: track.pointCount, point: toTrackPoint(fix) });
  track.pointCount++;
  track.lastPoint = { lat: fix.lat, lon: fix.lon };
  track.hasGap = false;
}
