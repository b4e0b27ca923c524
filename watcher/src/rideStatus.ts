import { MINUTE_MS, type LiveAlarm, type LiveRide } from '@hoofway/core';
import { formatAge, formatTimeOfDay } from './format';

/** Eight missed uploads. */
const SIGNAL_TIMEOUT_MS = 2 * MINUTE_MS;
const CANCELLATION_DISPLAY_MS = 15 * MINUTE_MS;

export interface RideStatus {
  tone: 'live' | 'neutral' | 'caution' | 'alarm';
  badge: string;
  headline: string;
  detail: string;
}

export const UNKNOWN_LINK_STATUS: RideStatus = {
  tone: 'neutral',
  badge: 'Not found',
  headline: "We don't know this link",
  detail: 'Check that you copied all of it, or ask the rider to send it again.',
};

export const PURGED_RIDE_STATUS: RideStatus = {
  tone: 'neutral',
  badge: 'Ended',
  headline: 'Ride ended',
  detail: 'This ride is over and its positions have been deleted. Each ride has a new link.',
};

function getAlarmStatus(
  riderName: string,
  alarm: LiveAlarm | null,
  lastUpdate: string,
): RideStatus {
  const time = alarm ? ` at ${formatTimeOfDay(alarm.triggeredAt)}` : '';
  const cause =
    alarm?.reason === 'manual'
      ? `Pressed SOS${time}.`
      : `Stopped moving and did not answer${time}.`;
  return {
    tone: 'alarm',
    badge: 'Alarm',
    headline: `${riderName} may need help`,
    detail: `${cause} ${lastUpdate}`,
  };
}

function describeExpectedReturn(expectedReturnAt: string | null, serverTimeMs: number): string {
  if (!expectedReturnAt) return '';
  const time = formatTimeOfDay(expectedReturnAt);
  return Date.parse(expectedReturnAt) < serverTimeMs
    ? ` Planned to be back by ${time}.`
    : ` Back about ${time}.`;
}

/** `serverTimeMs` is the current time by the server's clock; the browser's clock may be wrong. */
export function getRideStatus(ride: LiveRide, serverTimeMs: number): RideStatus {
  const { riderName, latestAlarm } = ride;
  const ageMs = serverTimeMs - Date.parse(ride.lastHeartbeatAt);
  const lastUpdate = `Updated ${formatAge(ageMs)}.`;
  const detail = lastUpdate + describeExpectedReturn(ride.expectedReturnAt, serverTimeMs);

  if (ride.alarm) return getAlarmStatus(riderName, latestAlarm, lastUpdate);
  // `state` becomes `finished` only with the last batch, which can follow much later.
  if (ride.endedAt !== null) {
    return {
      tone: 'neutral',
      badge: 'Ended',
      headline: 'Ride ended',
      detail: `${riderName}'s ride ended at ${formatTimeOfDay(ride.endedAt)}.`,
    };
  }
  if (ageMs > SIGNAL_TIMEOUT_MS) {
    const pause = ride.state === 'paused' ? ' The ride was paused.' : '';
    return {
      tone: 'caution',
      badge: 'No signal',
      headline: `No signal from ${riderName}'s phone`,
      detail: `${detail}${pause} Gaps are common in woods and valleys.`,
    };
  }
  const cancelledAt = latestAlarm?.cancelledAt;
  if (cancelledAt && serverTimeMs - Date.parse(cancelledAt) < CANCELLATION_DISPLAY_MS) {
    return {
      tone: 'live',
      badge: 'Live',
      headline: `${riderName} cancelled the alarm`,
      detail: `Cancelled at ${formatTimeOfDay(cancelledAt)}. ${detail}`,
    };
  }
  if (ride.state === 'paused') {
    return {
      tone: 'neutral',
      badge: 'Paused',
      headline: `${riderName} has paused the ride`,
      detail,
    };
  }
  if (ride.lat === null) {
    return {
      tone: 'live',
      badge: 'Live',
      headline: `${riderName} is setting off`,
      detail: `Waiting for the first position. ${detail}`,
    };
  }
  return { tone: 'live', badge: 'Live', headline: `${riderName} is riding`, detail };
}

export function describeSafetyAlarm({
  riderName,
  alarmEnabled,
  inactivityMin,
  state,
}: LiveRide): string {
  if (!alarmEnabled) return 'The safety alarm is off for this ride.';
  if (state === 'paused') return 'The safety alarm is off while the ride is paused.';
  const duration = inactivityMin === null ? 'too long' : `${inactivityMin} minutes`;
  return `The safety alarm is on. It goes off if ${riderName} stays still for ${duration}.`;
}
