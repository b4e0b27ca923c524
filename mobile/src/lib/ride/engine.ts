import { MINUTE_MS } from '@hoofway/core';
import type { Fix, RouteDetails } from '../../types/models';
import { cancelAlarm, checkAlarmDeadlines, confirmOk, raiseAlarm, restoreAlarm } from './alarm';
import { advanceClock } from './clock';
import type { RideContext, RideEvent, RideTransition } from './events';
import {
  followFixes,
  restoreGuidance,
  startHomeGuidance,
  startRouteGuidance,
} from './guidance/guidance';
import { measureRoute } from './guidance/route';
import { applyFallbackRoute, applyFoundRoute, requestRouteIfDue } from './guidance/routeRequests';
import { addInactivityFix, addMotionSamples, restartInactivityWindow } from './inactivity';
import { checkPausedMovement, checkPauseDeadline, pauseRide } from './pause';
import { changePhase } from './phase';
import { getPlausibleFixes, updatePosition } from './position';
import { recordFix } from './recording';
import type { ActiveRoute, EngineState, PersistedRide, PlausibleFix } from './state';
import { beginStep, finishStep, type Step } from './step';

/** At a launch by the rider, a longer time without any event does not count as riding time. */
const MAX_TIMED_OUTAGE_MS = 30 * MINUTE_MS;

function handleFixes(step: Step, fixes: readonly Fix[]): void {
  const { ride, context } = step;
  const plausibleFixes = getPlausibleFixes(fixes);
  const newFixes: PlausibleFix[] = [];
  for (const fix of plausibleFixes) {
    if (!updatePosition(step, fix)) continue;
    newFixes.push(fix);
    if (ride.pause) checkPausedMovement(step, ride.pause, fix);
    else recordFix(step, fix);
  }
  if (ride.phase !== 'recording' || newFixes.length === 0) return;

  if (ride.alarmEnabled) {
    // The newest fix of a batch counts as taken now, which maps fix times to the phone's clock.
    const clockOffsetMs = context.nowMs - newFixes[newFixes.length - 1].timestampMs;
    for (const { lat, lon, acc, timestampMs } of newFixes) {
      addInactivityFix(step, { lat, lon, acc, atMs: timestampMs + clockOffsetMs });
    }
  }
  followFixes(step, newFixes);
}

function handleLaunch(step: Step, outageMs: number): void {
  const { ride } = step;
  if (ride.phase !== 'recording') return;
  restartInactivityWindow(step);
  if (outageMs > MAX_TIMED_OUTAGE_MS) ride.timerStartMs += outageMs;
}

function handleEvent(step: Step, event: RideEvent, sincePreviousEventMs: number): void {
  const { phase, alarm } = step.ride;
  const isEmergency = phase === 'countdown' || phase === 'alarm';
  switch (event.type) {
    case 'fixes':
      return handleFixes(step, event.fixes);
    case 'tick':
      return addMotionSamples(step, event.motionSamples ?? []);
    case 'appLaunched':
      return handleLaunch(step, sincePreviousEventMs);
    case 'pause':
      if (phase === 'recording') pauseRide(step);
      return;
    case 'resume':
      if (phase === 'paused') changePhase(step, 'recording');
      return;
    case 'end':
      if (!isEmergency) changePhase(step, 'finished');
      return;
    case 'navigateHome':
      if (phase === 'paused') changePhase(step, 'recording');
      if (!isEmergency) startHomeGuidance(step, event.stable);
      return;
    case 'confirmOk':
      return confirmOk(step, event.alarmId);
    case 'raiseManualAlarm':
      if (!alarm) raiseAlarm(step, 'manual');
      return;
    case 'restoreAlarm':
      return restoreAlarm(step, event.alarm);
    case 'cancelAlarm':
      if (alarm) cancelAlarm(step, alarm.alarmId);
      return;
    case 'routeFound':
      return applyFoundRoute(step, event.requestId, event.route);
    case 'routeNotFound':
      return applyFallbackRoute(step, event.requestId, event.track);
  }
}

function checkDeadlines(step: Step): void {
  checkAlarmDeadlines(step);
  checkPauseDeadline(step);
  requestRouteIfDue(step);
}

/** Applies `event`, then every deadline that has passed. Does not modify `state`. */
export function reduceRide(
  state: EngineState,
  event: RideEvent,
  context: RideContext,
): RideTransition {
  if (state.ride.phase === 'finished') return { state, effects: [] };
  const step = beginStep(state, context);
  advanceClock(step);
  handleEvent(step, event, context.nowMs - state.ride.clockMs);
  checkDeadlines(step);
  return finishStep(step);
}

/** Rebuilds the state after a process start. `route` is that of the last `storeRoute` effect. */
export function restoreRide(ride: PersistedRide, route: ActiveRoute | null): EngineState {
  const measuredRoute = route && measureRoute(route);
  return {
    ride: {
      ...ride,
      routeRequestCount: Math.max(ride.routeRequestCount, route?.revision ?? 0),
      guidance: restoreGuidance(ride.guidance, measuredRoute),
    },
    transient: {
      route: measuredRoute,
      motion: null,
      rejectedRun: null,
      toneSecond: null,
    },
  };
}

export function startRide(
  { alarmEnabled, route }: { alarmEnabled: boolean; route: RouteDetails | null },
  context: RideContext,
): RideTransition {
  const { nowMs } = context;
  const ride: PersistedRide = {
    phase: 'recording',
    alarmEnabled,
    startedAtMs: nowMs,
    clockMs: nowMs,
    timerStartMs: nowMs,
    timerStopMs: null,
    routeRequestCount: 0,
    position: { latestFix: null, receivedAtMs: nowMs, headingDeg: null, headingOrigin: null },
    track: { pointCount: 0, distanceM: 0, lastPoint: null, hasGap: false },
    inactivity: { windowStartMs: nowMs, notificationAtMs: null, intervalFixes: [], samples: [] },
    pause: null,
    countdown: null,
    alarm: null,
    guidance: null,
  };
  const step = beginStep(restoreRide(ride, null), context);
  if (route) startRouteGuidance(step, route);
  checkDeadlines(step);
  return finishStep(step);
}
