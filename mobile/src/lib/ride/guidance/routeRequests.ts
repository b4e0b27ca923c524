import {
  getBearingDeg,
  getCompassDirection,
  getDistanceM,
  SECOND_MS,
  type LatLon,
  type PlannedRoute,
} from '@hoofway/core';
import { getOutgoingBearingDeg, getPointAt } from '../polyline';
import type { ActiveRoute, GuidanceState, MeasuredRoute, RouteProgress } from '../state';
import type { Step } from '../step';
import { createBacktrackPath } from './backtrack';
import { createGeometryInstructions } from './geometryTurns';
import {
  announceArrival,
  announceProgress,
  BACK_ON_ROUTE_M,
  followRoute,
  isHeadingWrongWay,
  returnToRoute,
  STABLE_RADIUS_M,
} from './guidance';
import { formatSpokenDistance } from './phrases';
import {
  findNearestRejoin,
  getDepartureM,
  getRejoinLimitM,
  getRejoinTargetM,
  prependPosition,
  spliceRoute,
} from './rejoin';
import { createActiveRoute, setProgress } from './route';

const REQUEST_INTERVAL_MS = 30 * SECOND_MS;
/** A backtrack must end this much nearer to the stable than the rider is. */
const MIN_BACKTRACK_GAIN_M = 50;
/** A backtrack must end this near to the point where the rider left the route. */
const MAX_BACKTRACK_GAP_M = 50;
const BEARING_REPEAT_M = 250;

/** A request that has been answered, with the state that its answer applies to. */
interface Answer {
  guidance: GuidanceState;
  requestId: number;
  position: LatLon;
  target: LatLon;
  /** Null when the target is the stable. */
  rejoin: { route: MeasuredRoute; progress: RouteProgress; targetM: number } | null;
}

function emitRequest(
  { ride, context, effects }: Step,
  guidance: GuidanceState,
  request: { start: LatLon; end: LatLon },
  rejoinM: number | null,
): void {
  const requestId = ++ride.routeRequestCount;
  guidance.pendingRequest = { requestId, rejoinM };
  guidance.nextRequestAtMs = context.nowMs + REQUEST_INTERVAL_MS;
  effects.push({ type: 'findRoute', requestId, request });
}

function requestRejoinRoute(step: Step, guidance: GuidanceState, start: LatLon): void {
  const { route } = step.transient;
  const { progress } = guidance;
  const nearest = route && progress && findNearestRejoin(route, progress, start);
  if (!nearest) return;
  if (nearest.offsetM <= BACK_ON_ROUTE_M && !isHeadingWrongWay(step, route, nearest.atM)) {
    setProgress(route, progress, nearest.atM);
    returnToRoute(step, guidance);
    return;
  }
  const targetM = getRejoinTargetM(route, progress, nearest.atM);
  emitRequest(step, guidance, { start, end: getPointAt(route, targetM) }, targetM);
}

/** While no route is being followed, asks for one from the rider's position. */
export function requestRouteIfDue(step: Step): void {
  const { phase, guidance, position } = step.ride;
  if (phase !== 'recording' || !guidance || !position.latestFix) return;
  const { mode, stable, nextRequestAtMs } = guidance;
  if (mode === 'following' || mode === 'arrived' || step.context.nowMs < nextRequestAtMs) return;

  const start = { lat: position.latestFix.lat, lon: position.latestFix.lon };
  if (!stable) requestRejoinRoute(step, guidance, start);
  else if (getDistanceM(start, stable) <= STABLE_RADIUS_M) announceArrival(step, guidance);
  else emitRequest(step, guidance, { start, end: stable }, null);
}

/** Closes the pending request. Returns null if `requestId` is stale or guidance is suspended. */
function takeAnswer({ ride, transient: { route } }: Step, requestId: number): Answer | null {
  const { guidance, phase } = ride;
  const position = ride.position.latestFix;
  if (guidance?.pendingRequest?.requestId !== requestId || !position) return null;
  const { stable, progress, pendingRequest } = guidance;
  const targetM = pendingRequest.rejoinM;
  guidance.pendingRequest = null;
  if (phase !== 'recording') return null;
  if (stable) return { guidance, requestId, position, target: stable, rejoin: null };
  if (!route || !progress || targetM === null) return null;
  const target = getPointAt(route, targetM);
  return { guidance, requestId, position, target, rejoin: { route, progress, targetM } };
}

/** Follows `connector` and, after a reroute, the rest of the planned route. */
function followConnector(step: Step, answer: Answer, connector: ActiveRoute, intro: string): void {
  const { guidance, rejoin } = answer;
  const shouldAnnounce = guidance.mode === 'bearing' || !guidance.excursion?.rerouteCount;
  const { route, progress } = followRoute(
    step,
    guidance,
    rejoin
      ? spliceRoute(
          connector,
          rejoin.route,
          rejoin.targetM,
          getRejoinLimitM(rejoin.route, rejoin.progress),
        )
      : connector,
  );
  if (shouldAnnounce) {
    const direction = isHeadingWrongWay(step, route, 0)
      ? 'Turn round.'
      : `Head ${getCompassDirection(getOutgoingBearingDeg(route, 0))}.`;
    step.phrases.push(intro, direction);
  }
  if (guidance.excursion)
    guidance.excursion = { rerouteCount: guidance.excursion.rerouteCount + 1 };
  if (shouldAnnounce) announceProgress(step, guidance, route, progress);
}

export function applyFoundRoute(step: Step, requestId: number, found: PlannedRoute): void {
  const answer = takeAnswer(step, requestId);
  if (!answer) return;
  const distance = formatSpokenDistance(found.distanceM, step.context.settings.units);
  const intro = answer.guidance.excursion ? 'New route.' : `Heading home, ${distance} to go.`;
  const connector = prependPosition(createActiveRoute(found, requestId), answer.position);
  followConnector(step, answer, connector, intro);
}

/** Returns false if the track does not lead to the route or towards the stable. */
function followBacktrack(step: Step, answer: Answer, track: readonly LatLon[]): boolean {
  const { position, requestId } = answer;
  const rejoin = answer.rejoin && {
    ...answer.rejoin,
    targetM: getDepartureM(answer.rejoin.route, answer.rejoin.progress),
  };
  const target = rejoin ? getPointAt(rejoin.route, rejoin.targetM) : answer.target;
  const points = createBacktrackPath(track, position, target);
  const gapM = getDistanceM(points[points.length - 1], target);
  const maxGapM = rejoin
    ? MAX_BACKTRACK_GAP_M
    : Math.max(STABLE_RADIUS_M, getDistanceM(position, target) - MIN_BACKTRACK_GAIN_M);
  if (points.length < 2 || gapM > maxGapM) return false;

  const arrivalText = gapM <= STABLE_RADIUS_M ? 'Arrive at the stable' : 'Your track ends';
  const instructions = createGeometryInstructions(points, arrivalText);
  const connector = {
    ...createActiveRoute({ points, instructions, waypoints: [], hazards: [] }, requestId),
    backtrackIndex: points.length - 1,
  };
  const intro = `Follow your own track back ${rejoin ? 'to the route' : 'towards the stable'}.`;
  followConnector(step, { ...answer, rejoin }, connector, intro);
  return true;
}

function showBearing(step: Step, { guidance, position, target, rejoin }: Answer): void {
  const distanceM = getDistanceM(position, target);
  let announcedDistanceM = guidance.bearing?.announcedDistanceM ?? Infinity;
  if (Math.abs(distanceM - announcedDistanceM) >= BEARING_REPEAT_M) {
    announcedDistanceM = distanceM;
    const distance = formatSpokenDistance(distanceM, step.context.settings.units);
    const direction = getCompassDirection(getBearingDeg(position, target));
    step.phrases.push(
      `${rejoin ? 'Your route' : 'The stable'} is ${distance} to the ${direction}.`,
      'This is a straight line, not a route.',
    );
  }
  guidance.mode = 'bearing';
  guidance.bearing = { target, announcedDistanceM };
  if (!rejoin) guidance.progress = null;
}

/** With no graph and no server: the rider's own track in reverse, or else a bearing. */
export function applyFallbackRoute(step: Step, requestId: number, track: readonly LatLon[]): void {
  const answer = takeAnswer(step, requestId);
  if (!answer) return;
  // A rider who is following a bearing is not sent back to where the bearing began.
  const isOnBearing = answer.guidance.mode === 'bearing';
  if (isOnBearing || !followBacktrack(step, answer, track)) showBearing(step, answer);
}
