import type { LatLon } from '../geometry/sphere';
import type { Units } from '../units';
import type { AlarmDetails, AlarmReason, RideState, TrackPoint } from './rides';

export type MessageType =
  'link' | 'alarm' | 'cancel' | 'signalLost' | 'signalRestored' | 'lateReturn' | 'test';

export type DeliveryStatus = 'queued' | 'sent' | 'failed' | 'unsubscribed' | 'acknowledged';

export interface Delivery {
  contactId: string;
  messageType: MessageType;
  status: DeliveryStatus;
  /** Server time of the last change of `status`. */
  updatedAt: string;
  /** Present on `alarm` and `cancel` messages. */
  alarmId?: string;
}

export interface DeliveriesResponse {
  deliveries: Delivery[];
}

export interface RideResponse extends DeliveriesResponse {
  /** Contacts of the request whose address receives no messages. */
  unsubscribedContactIds: string[];
}

export interface TestMessageResponse {
  status: 'queued' | 'unsubscribed';
}

export interface AlarmResponse extends DeliveriesResponse {
  /** For example "1.9 km west of Kuppingen"; null outside coverage. */
  locationDescription: string | null;
}

export interface PointBatchResponse extends DeliveriesResponse {
  lastSyncedIndex: number;
  /** Oldest first; absent when the ride has no open alarm. */
  openAlarms?: AlarmDetails[];
}

export interface LiveAlarm {
  reason: AlarmReason;
  triggeredAt: string;
  cancelledAt: string | null;
  /** Names of the contacts who are on the way. */
  acknowledgedBy: string[];
}

export interface LiveRide {
  riderName: string;
  /** `lat`, `lon`, `t` and `acc` are null until the first fix. */
  lat: number | null;
  lon: number | null;
  t: string | null;
  acc: number | null;
  state: RideState;
  alarm: boolean;
  serverTime: string;
  lastHeartbeatAt: string;
  startedAt: string;
  endedAt: string | null;
  timeZone: string;
  units: Units;
  distanceM: number;
  batteryPct: number | null;
  alarmEnabled: boolean;
  inactivityMin: number | null;
  expectedReturnAt: string | null;
  heartbeatTimeoutMin: number;
  /** The watchdog has reported the phone as silent, and no request has arrived since. */
  signalLost: boolean;
  /** The watchdog has reported the rider as late, and the ride has not ended. */
  lateReturn: boolean;
  pointCount: number;
  /** Changes whenever `GET /rides/:token/route` would answer differently. */
  routeVersion: number;
  /** The open alarm, otherwise the most recently cancelled one. */
  latestAlarm: LiveAlarm | null;
  /** The next three are null except during an alarm or notice. */
  riderPhoneE164: string | null;
  locationDescription: string | null;
  country: string | null;
}

/** A purged ride answers with its state alone. */
export type LiveResponse = LiveRide | { state: 'finished' };

export interface TrackResponse {
  points: TrackPoint[];
  nextIndex: number;
}

export interface SharedRouteResponse {
  points: LatLon[];
}
