import type { AlarmDetails, Delivery, PointBatch, RideRequest, TrackPoint } from '@hoofway/core';

export interface FakeRequest {
  /** Upper case. */
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  deviceId: string | null;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export type RequestHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

/** A message as the real server would mail it. */
export interface FakeMessage extends Delivery {
  shareToken: string | null;
  email: string;
}

export interface FakeRide {
  shareToken: string;
  deviceId: string;
  isFinished: boolean;
  isDeleted: boolean;
  points: TrackPoint[];
  lastRideRequest: RideRequest | null;
  lastBatch: PointBatch | null;
  alarmStatusById: Map<string, 'open' | 'cancelled'>;
  /** Oldest first, including cancelled ones. */
  raisedAlarms: AlarmDetails[];
}
