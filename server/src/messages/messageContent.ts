import type { AlarmReason, MessageType, Units } from '@hoofway/core';
import type { ServerContext } from '../context';
import type { ReportedFix, Ride } from '../database/schema';

/** `silence`: the phone reported a countdown and then nothing more. */
export type AlarmCause = AlarmReason | 'silence';

/**
 * A snapshot taken when the message is queued, so that a retry sends the same text. Stored as
 * JSON: a change of shape needs a migration of the queued rows. Times are ISO 8601.
 */
export interface RideContent {
  type: Exclude<MessageType, 'test'>;
  occurredAt: string;
  /** Present in an alarm. */
  alarmCause?: AlarmCause;
  token: string;
  riderName: string;
  riderPhone: string | null;
  timeZone: string;
  units: Units;
  alarmEnabled: boolean;
  isPaused: boolean;
  hasEnded: boolean;
  lastHeartbeatAt: string;
  expectedReturnAt: string | null;
  batteryPct: number | null;
  fix: ReportedFix | null;
  locationDescription: string | null;
  country: string | null;
}

export type MessageContent = RideContent | { type: 'test'; riderName: string };

export function createRideContent(
  { describeLocation }: ServerContext,
  ride: Ride,
  event: Pick<RideContent, 'type' | 'alarmCause'> & { occurredAt: Date },
): RideContent {
  const location = ride.latestFix && describeLocation(ride.latestFix, ride.units);
  return {
    ...event,
    occurredAt: event.occurredAt.toISOString(),
    token: ride.token,
    riderName: ride.riderName,
    riderPhone: ride.riderPhone,
    timeZone: ride.timeZone,
    units: ride.units,
    alarmEnabled: ride.alarmEnabled,
    isPaused: ride.state === 'paused',
    hasEnded: ride.endedAt !== null,
    lastHeartbeatAt: ride.lastHeartbeatAt.toISOString(),
    expectedReturnAt: ride.expectedReturnAt?.toISOString() ?? null,
    batteryPct: ride.batteryPct,
    fix: ride.latestFix,
    locationDescription: location?.text ?? null,
    country: location?.country ?? null,
  };
}
