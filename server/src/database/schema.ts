import type { AlarmReason, Contact, LatLon, MessageType, TrackPoint, Units } from '@hoofway/core';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { MessageContent } from '../messages/messageContent';

/** Written as JSON text, because pg would send a JavaScript array as a PostgreSQL array. */
type Json<Value> = ColumnType<Value, string, string>;
type OptionalJson<Value> = ColumnType<Value, string | undefined, string>;

/** An alarm can report a position without its accuracy. */
export interface ReportedFix extends Omit<TrackPoint, 'acc'> {
  acc: number | null;
}

interface ShareTokenTable {
  tokenHash: Buffer;
  deviceHash: Buffer;
  purgedAt: Date | null;
}

export interface RideTable {
  tokenHash: Buffer;
  /** Kept until the purge, because the watchdog's messages contain the link. */
  token: string;
  deviceHash: Buffer;
  riderName: string;
  riderPhone: string | null;
  pushToken: string | null;
  timeZone: Generated<string>;
  units: Generated<Units>;
  contacts: OptionalJson<Contact[]>;
  alarmEnabled: Generated<boolean>;
  inactivityMin: number | null;
  heartbeatTimeoutMin: number;
  /** `finished` once the track is complete, which can be later than `endedAt`. */
  state: Generated<'recording' | 'paused' | 'finished'>;
  startedAt: Date;
  endedAt: Date | null;
  pointCount: Generated<number>;
  distanceM: Generated<number>;
  batteryPct: number | null;
  latestFix: OptionalJson<ReportedFix | null>;
  latestFixReceivedAt: Date | null;
  routeVersion: Generated<number>;
  lastHeartbeatAt: Date;
  /** Null from the signal-loss notice until the next request. */
  signalDeadlineAt: Date | null;
  /** Time of the signal-loss notice, until contacts are told that the signal is back. */
  signalLostAt: Date | null;
  expectedReturnAt: Date | null;
  lateNoticeAt: Date | null;
  purgeAt: Date | null;
}

interface AlarmTable {
  tokenHash: Buffer;
  alarmId: string;
  state: 'countdown' | 'open' | 'cancelled';
  /** `reason`, `triggeredAt` and `raisedAt` are null for an id that was cancelled in advance. */
  reason: AlarmReason | null;
  triggeredAt: Date | null;
  /** When the watchdog raises an unanswered countdown. */
  deadlineAt: Date | null;
  raisedAt: Date | null;
  cancelledAt: Date | null;
}

interface DeliveryTable {
  id: Generated<string>;
  tokenHash: Buffer | null;
  messageType: MessageType;
  /** Distinguishes messages of one type within a ride; the alarm id for alarm and cancel. */
  messageKey: string;
  messageId: Generated<string>;
  content: Json<MessageContent>;
  priority: number;
  channel: 'email' | 'sms';
  address: string;
  addressHash: Buffer;
  /** Several contacts can share an address. */
  contactIds: string[];
  contactName: string;
  status: 'queued' | 'sent' | 'failed' | 'unsubscribed' | 'dropped';
  acknowledgementKey: string | null;
  acknowledgedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
  nextAttemptAt: Date;
}

export interface Tables {
  shareTokens: ShareTokenTable;
  rides: RideTable;
  rideRoutes: { tokenHash: Buffer; points: Json<LatLon[]> };
  trackChunks: {
    tokenHash: Buffer;
    startIndex: number;
    endIndex: number;
    points: Json<TrackPoint[]>;
  };
  alarms: AlarmTable;
  recipients: { addressHash: Buffer; unsubscribeKey: string; unsubscribedAt: Date | null };
  deliveries: DeliveryTable;
  deliveryAttempts: { deliveryId: string; attemptCount: number };
  quotaCounters: { keyHash: Buffer; useCount: number; expiresAt: Date };
  watchdogState: { lastRunAt: Date | null; suspendedUntil: Date | null };
}

export type Ride = Selectable<RideTable>;
export type AlarmRow = Selectable<AlarmTable>;
export type DeliveryRow = Selectable<DeliveryTable>;
