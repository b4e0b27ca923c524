import {
  MAX_SHARED_ROUTE_POINT_COUNT,
  SECOND_MS,
  simplifyPath,
  type AlarmRequest,
  type LatLon,
  type PointBatch,
  type RideRequest,
  type TrackPoint,
} from '@hoofway/core';
import { selectContacts } from '../../store/contactsSlice';
import type { RootState } from '../../store/createStore';
import { selectBattery } from '../../store/deviceSlice';
import {
  selectOutbox,
  type OpenAlarm,
  type RideDetails,
  type RideUpload,
} from '../../store/outboxSlice';
import { selectProfile } from '../../store/profileSlice';
import { selectActiveRide, selectFollowedRoute } from '../../store/rideSelectors';
import { selectSettings } from '../../store/settingsSlice';
import { toTrackPoint } from '../ride/recording';
import { getCountdownRemainingSec } from '../ride/rideView';
import type { PersistedRide } from '../ride/state';

const SHARED_ROUTE_TOLERANCE_M = 3;
const MAX_RETURN_OFFSET_SEC = 48 * 60 * 60;
/** The server requires a name, and the profile may be unreadable. */
const FALLBACK_RIDER_NAME = 'A Hoofway rider';

export function getRiderName(state: RootState): string {
  return selectProfile(state).name || FALLBACK_RIDER_NAME;
}

export function getRideDetails(
  state: RootState,
  {
    startedAt,
    timeZone,
    alarmEnabled,
  }: Pick<RideDetails, 'startedAt' | 'timeZone' | 'alarmEnabled'>,
): RideDetails {
  const { phoneE164, deviceToken } = selectProfile(state);
  const { units, inactivityMin, heartbeatTimeoutMin } = selectSettings(state);
  return {
    startedAt,
    timeZone,
    alarmEnabled,
    riderName: getRiderName(state),
    riderPhoneE164: phoneE164 ?? undefined,
    deviceToken: deviceToken ?? undefined,
    contacts: selectContacts(state)
      .filter(({ getsAlarm, getsLiveLink }) => getsAlarm || getsLiveLink)
      .map(({ isUnsubscribed, ...contact }) => contact),
    units,
    inactivityMin,
    heartbeatTimeoutMin,
  };
}

function simplifySharedRoute(points: LatLon[], toleranceM: number): LatLon[] {
  const simplified = simplifyPath(points, toleranceM);
  if (simplified.length <= MAX_SHARED_ROUTE_POINT_COUNT) return simplified;
  return simplifySharedRoute(simplified, toleranceM * 2);
}

export function createRideRequest(
  state: RootState,
  { details, summary, expectedReturnAtMs }: RideUpload,
  nowMs: number,
): RideRequest {
  if (summary) return { ...details, endedAt: summary.endedAt };
  const request: RideRequest = { ...details };
  const route = selectFollowedRoute(state);
  if (route) request.routePoints = simplifySharedRoute(route.points, SHARED_ROUTE_TOLERANCE_M);
  if (expectedReturnAtMs !== null) {
    const offsetSec = Math.round((expectedReturnAtMs - nowMs) / SECOND_MS);
    request.expectedReturnInSec =
      Math.sign(offsetSec) * Math.min(Math.abs(offsetSec), MAX_RETURN_OFFSET_SEC);
  }
  return request;
}

/**
 * A queued alarm is reported as an expired countdown. If a short period of signal lets only the
 * batch through, the server's watchdog then raises the alarm.
 */
function getReportedCountdown(
  state: RootState,
  ride: PersistedRide,
  nowMs: number,
): PointBatch['countdown'] {
  const isAlarmQueued = selectOutbox(state).openAlarm?.status === 'queued';
  const alarmId = isAlarmQueued ? ride.alarm?.alarmId : ride.countdown?.alarmId;
  if (alarmId === undefined) return undefined;
  return { alarmId, remainingSec: getCountdownRemainingSec(ride, nowMs) ?? 0 };
}

/** `points` start at index `upload.lastSyncedIndex + 1`; `hasMore` is true if others follow. */
export function createPointBatch(
  state: RootState,
  { details, summary, lastSyncedIndex }: RideUpload,
  { points, hasMore }: { points: TrackPoint[]; hasMore: boolean },
  nowMs: number,
): PointBatch {
  const batch = { riderName: details.riderName, points, lastSyncedIndex };
  const ride = selectActiveRide(state);
  if (summary || !ride) {
    return {
      ...batch,
      state: hasMore ? 'recording' : 'finished',
      distanceM: summary?.distanceM,
    };
  }
  const { latestFix } = ride.position;
  return {
    ...batch,
    state: ride.phase === 'countdown' ? 'recording' : ride.phase,
    distanceM: ride.track.distanceM,
    latestFix: latestFix ? toTrackPoint(latestFix) : undefined,
    batteryPct: selectBattery(state)?.levelPct ?? undefined,
    countdown: getReportedCountdown(state, ride, nowMs),
  };
}

/** Carries the newest fix at the time of sending, which may be long after the alarm was raised. */
export function createAlarmRequest(
  state: RootState,
  alarm: OpenAlarm,
  { details: { riderName, timeZone, contacts } }: RideUpload,
): AlarmRequest {
  const latestFix = selectActiveRide(state)?.position.latestFix;
  const point = latestFix && toTrackPoint(latestFix);
  return {
    ...alarm.details,
    lastLat: point?.lat ?? null,
    lastLon: point?.lon ?? null,
    acc: point?.acc,
    fixAt: point?.t,
    riderName,
    timeZone,
    contacts,
  };
}
