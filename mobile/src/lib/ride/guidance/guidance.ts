import { getDistanceM, SECOND_MS, type LatLon } from '@hoofway/core';
import type { RouteDetails } from '../../../types/models';
import { findSegmentIndex } from '../polyline';
import { MAX_TRACK_ACCURACY_M } from '../recording';
import type {
  ActiveRoute,
  GuidanceState,
  MeasuredRoute,
  PlausibleFix,
  RouteProgress,
} from '../state';
import { emitGuidanceVibration, type Step } from '../step';
import { getHeadingMismatch, matchPosition } from './matching';
import { announcePrompts } from './prompts';
import { createActiveRoute, createProgress, measureRoute, setProgress } from './route';

const MAX_GUIDANCE_ACCURACY_M = 50;
const OFF_ROUTE_M = 40;
const OFF_ROUTE_AFTER_MS = 10 * SECOND_MS;
/** Below `OFF_ROUTE_M`, so that GPS error near the limit does not toggle the state. */
export const BACK_ON_ROUTE_M = 25;
/** Lets the off-route notice finish before the new route is announced. */
const REROUTE_DELAY_MS = 3 * SECOND_MS;
const EXCURSION_END_M = 100;
const ARRIVAL_M = 20;
export const STABLE_RADIUS_M = 40;
/** Heading mismatches of 45 and 120 degrees. */
const ALIGNED_MISMATCH = 0.15;
const WRONG_WAY_MISMATCH = 0.75;

function createGuidance(stable: LatLon | null): GuidanceState {
  return {
    mode: 'awaitingRoute',
    stable,
    progress: null,
    excursion: null,
    bearing: null,
    pendingRequest: null,
    nextRequestAtMs: 0,
  };
}

function setMode(guidance: GuidanceState, mode: GuidanceState['mode']): void {
  guidance.mode = mode;
  guidance.bearing = null;
  guidance.pendingRequest = null;
}

/** Stores `route` and follows it from its start. */
export function followRoute(
  step: Step,
  guidance: GuidanceState,
  route: ActiveRoute,
): { route: MeasuredRoute; progress: RouteProgress } {
  const measuredRoute = measureRoute(route);
  const progress = createProgress(measuredRoute);
  step.effects.push({ type: 'storeRoute', route });
  step.transient.route = measuredRoute;
  guidance.progress = progress;
  setMode(guidance, 'following');
  return { route: measuredRoute, progress };
}

export function startRouteGuidance(step: Step, details: RouteDetails): void {
  const { ride } = step;
  ride.guidance = createGuidance(null);
  followRoute(step, ride.guidance, createActiveRoute(details, ++ride.routeRequestCount));
  step.phrases.push('Ride started. Follow the route.');
}

/** The route is requested as soon as the position is known. */
export function startHomeGuidance({ ride }: Step, stable: LatLon): void {
  ride.guidance = createGuidance(stable);
}

/** Reconciles `guidance` with the stored route, which a kill between two writes can leave newer. */
export function restoreGuidance(
  guidance: GuidanceState | null,
  route: MeasuredRoute | null,
): GuidanceState | null {
  if (!guidance) return null;
  if (guidance.progress?.routeRevision === route?.revision || !guidance.progress) {
    // The answer to a pending request ended with the process.
    return guidance.pendingRequest
      ? { ...guidance, pendingRequest: null, nextRequestAtMs: 0 }
      : guidance;
  }
  if (guidance.stable) return createGuidance(guidance.stable);
  return route && { ...createGuidance(null), mode: 'following', progress: createProgress(route) };
}

export function announceArrival(step: Step, guidance: GuidanceState): void {
  setMode(guidance, 'arrived');
  step.phrases.push(guidance.stable ? 'You have arrived at the stable.' : 'You have arrived.');
}

export function returnToRoute(step: Step, guidance: GuidanceState): void {
  setMode(guidance, 'following');
  guidance.excursion = null;
  step.phrases.push('You are back on the route.');
}

function getMismatchAt({ ride }: Step, route: MeasuredRoute, atM: number): number {
  return getHeadingMismatch(route, findSegmentIndex(route, atM), ride.position.headingDeg);
}

export function isHeadingWrongWay(step: Step, route: MeasuredRoute, atM: number): boolean {
  return getMismatchAt(step, route, atM) > WRONG_WAY_MISMATCH;
}

function leaveRoute(step: Step, guidance: GuidanceState): void {
  setMode(guidance, 'offRoute');
  if (guidance.excursion) return;
  guidance.excursion = { rerouteCount: 0 };
  guidance.nextRequestAtMs = step.context.nowMs + REROUTE_DELAY_MS;
  emitGuidanceVibration(step, 'offRoute');
  step.phrases.push('You are off the route.');
}

function matchFix(
  step: Step,
  route: MeasuredRoute,
  progress: RouteProgress,
  fix: PlausibleFix,
  maxOffsetM: number,
): number | null {
  const rider = { position: fix, headingDeg: step.ride.position.headingDeg };
  const match = matchPosition(route, progress, rider, maxOffsetM);
  progress.lastPosition = { lat: fix.lat, lon: fix.lon };
  return match && match.atM;
}

/** After a turn in the last metres, GPS error can hold the progress on the leg before it. */
function isAtRouteEnd({ points }: MeasuredRoute, progress: RouteProgress): boolean {
  const { lengthM, progressM, lastPosition } = progress;
  const isNearEnd =
    lastPosition && getDistanceM(lastPosition, points[points.length - 1]) <= ARRIVAL_M;
  return lengthM - progressM <= (isNearEnd ? 2 * ARRIVAL_M : ARRIVAL_M);
}

function completeRoute(step: Step, guidance: GuidanceState, route: MeasuredRoute): void {
  const { stable } = guidance;
  const endsShortOfStable =
    stable &&
    route.backtrackIndex > 0 &&
    getDistanceM(route.points[route.backtrackIndex], stable) > STABLE_RADIUS_M;
  if (endsShortOfStable) startHomeGuidance(step, stable);
  else announceArrival(step, guidance);
}

/** A rider who rides on would otherwise hear the first turn of each new reroute. */
function isIgnoringReroute(
  step: Step,
  { excursion }: GuidanceState,
  route: MeasuredRoute,
  { progressM }: RouteProgress,
): boolean {
  if (!excursion) return false;
  const maxMismatch = excursion.rerouteCount > 1 ? ALIGNED_MISMATCH : WRONG_WAY_MISMATCH;
  return getMismatchAt(step, route, progressM) > maxMismatch;
}

/** Announces what is due at the current progress, up to the arrival. */
export function announceProgress(
  step: Step,
  guidance: GuidanceState,
  route: MeasuredRoute,
  progress: RouteProgress,
): void {
  if (progress.progressM >= EXCURSION_END_M) guidance.excursion = null;
  if (isAtRouteEnd(route, progress)) completeRoute(step, guidance, route);
  else if (!isIgnoringReroute(step, guidance, route, progress))
    announcePrompts(step, route, progress);
}

function followRouteFixes(step: Step, guidance: GuidanceState, fixes: PlausibleFix[]): void {
  const { progress } = guidance;
  const { route } = step.transient;
  if (!progress || !route) return;

  const isFollowing = guidance.mode === 'following';
  let isMatched = false;
  for (const fix of fixes) {
    const atM = matchFix(step, route, progress, fix, isFollowing ? OFF_ROUTE_M : BACK_ON_ROUTE_M);
    isMatched = atM !== null && (isFollowing || !isHeadingWrongWay(step, route, atM));
    if (atM !== null && isMatched) setProgress(route, progress, atM);
    else if (fix.acc <= MAX_TRACK_ACCURACY_M) progress.unmatchedSinceMs ??= fix.timestampMs;
  }

  // Only the newest fix of a batch decides what is spoken.
  const { timestampMs, acc } = fixes[fixes.length - 1];
  if (isMatched) {
    if (!isFollowing) returnToRoute(step, guidance);
    announceProgress(step, guidance, route, progress);
  } else if (
    isFollowing &&
    acc <= MAX_TRACK_ACCURACY_M &&
    timestampMs - (progress.unmatchedSinceMs ?? timestampMs) >= OFF_ROUTE_AFTER_MS
  ) {
    leaveRoute(step, guidance);
  }
}

/** Advances guidance by the new fixes of one location callback, oldest first. */
export function followFixes(step: Step, newFixes: PlausibleFix[]): void {
  const { guidance } = step.ride;
  const fixes = newFixes.filter(({ acc }) => acc <= MAX_GUIDANCE_ACCURACY_M);
  if (!guidance || guidance.mode === 'arrived' || fixes.length === 0) return;
  const { stable, mode } = guidance;
  const isAtStable = stable && getDistanceM(fixes[fixes.length - 1], stable) <= STABLE_RADIUS_M;
  if (isAtStable && mode !== 'following') announceArrival(step, guidance);
  else followRouteFixes(step, guidance, fixes);
}
