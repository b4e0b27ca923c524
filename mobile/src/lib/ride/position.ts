import { getBearingDeg, getDistanceM, SECOND_MS } from '@hoofway/core';
import type { Fix } from '../../types/models';
import type { PlausibleFix } from './state';
import type { Step } from './step';

const MAX_PLAUSIBLE_ACCURACY_M = 200;
const MAX_HORSE_SPEED_MPS = 20;
const MAX_FIRST_FIX_AGE_MS = 10 * SECOND_MS;
/** The largest time that `Date` represents with a four-digit year. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);
const RESYNC_AFTER_MS = 30 * SECOND_MS;
const HEADING_BASELINE_M = 12;

/** The plausible ones of `fixes`, oldest first. Every comparison is false for NaN. */
export function getPlausibleFixes(fixes: readonly Fix[]): PlausibleFix[] {
  return fixes
    .map(({ lat, lon, timestampMs, acc }) => ({ lat, lon, timestampMs, acc: acc ?? NaN }))
    .filter(
      ({ lat, lon, timestampMs, acc }) =>
        acc > 0 &&
        acc <= MAX_PLAUSIBLE_ACCURACY_M &&
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180 &&
        (lat !== 0 || lon !== 0) &&
        timestampMs >= 0 &&
        timestampMs <= MAX_TIMESTAMP_MS,
    )
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

function canFollow(previous: PlausibleFix, fix: PlausibleFix): boolean {
  const elapsedSec = (fix.timestampMs - previous.timestampMs) / SECOND_MS;
  const minDistanceM = getDistanceM(previous, fix) - previous.acc - fix.acc;
  return elapsedSec > 0 && minDistanceM <= MAX_HORSE_SPEED_MPS * elapsedSec;
}

/**
 * Adds `fix` to the run of rejected fixes. Returns true once they have agreed with each other for
 * `RESYNC_AFTER_MS`, which shows that the fix they were compared with had a wrong time or position.
 */
function extendRejectedRun({ transient, context }: Step, fix: PlausibleFix): boolean {
  const run = transient.rejectedRun;
  const sinceMs = run && canFollow(run.lastFix, fix) ? run.sinceMs : context.nowMs;
  transient.rejectedRun = { lastFix: fix, sinceMs };
  return context.nowMs - sinceMs >= RESYNC_AFTER_MS;
}

/**
 * A first fix has no other fix time to be compared with. One that predates the ride is rejected
 * unless it follows another such fix, so a wrong phone clock costs one fix and no more.
 */
function rejectCachedFirstFix({ ride, transient, context }: Step, fix: PlausibleFix): boolean {
  const run = transient.rejectedRun;
  const predatesRide = fix.timestampMs < ride.timerStartMs - MAX_FIRST_FIX_AGE_MS;
  if (!predatesRide || (run && canFollow(run.lastFix, fix))) return false;
  transient.rejectedRun = { lastFix: fix, sinceMs: context.nowMs };
  return true;
}

function updateHeading({ ride: { position } }: Step, fix: PlausibleFix): void {
  const origin = position.headingOrigin;
  if (origin) {
    if (getDistanceM(origin, fix) < Math.max(HEADING_BASELINE_M, fix.acc)) return;
    position.headingDeg = getBearingDeg(origin, fix);
  }
  position.headingOrigin = { lat: fix.lat, lon: fix.lon };
}

/** Makes `fix` the latest one. Returns false for a duplicate, late or cached fix and for a jump. */
export function updatePosition(step: Step, fix: PlausibleFix): boolean {
  const { position, track } = step.ride;
  const previous = position.latestFix;
  if (!previous && rejectCachedFirstFix(step, fix)) return false;
  if (previous && !canFollow(previous, fix)) {
    if (!extendRejectedRun(step, fix)) return false;
    track.hasGap = true;
  }
  step.transient.rejectedRun = null;
  position.latestFix = fix;
  position.receivedAtMs = step.context.nowMs;
  updateHeading(step, fix);
  return true;
}
