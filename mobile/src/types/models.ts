import type { Contact, LatLon, PlannedRoute, Units } from '@hoofway/core';

/** A position as the operating system reports it, before any plausibility check. */
export interface Fix extends LatLon {
  timestampMs: number;
  acc: number | null;
  headingDeg: number | null;
  speedMps: number | null;
}

export interface RiderProfile {
  id: string;
  name: string;
  /** Both are null until the rider sets a stable. */
  stableLat: number | null;
  stableLon: number | null;
  phoneE164: string | null;
  deviceToken: string | null;
  createdAt: string;
}

export interface StoredContact extends Contact {
  /** Set when the server reports that `email` unsubscribed; cleared when `email` changes. */
  isUnsubscribed: boolean;
}

export interface Settings {
  voice: boolean;
  /** 0 to 1. */
  volume: number;
  haptics: boolean;
  inactivityMin: number;
  countdownSec: number;
  heartbeatTimeoutMin: number;
  units: Units;
}

/** A planned route, or one followed as drawn (GPX, past ride), whose surface is unknown. */
export interface RouteDetails extends Omit<PlannedRoute, 'unpavedPct'> {
  unpavedPct: number | null;
  /** The points that the rider chose in the planner, before the router moved them onto a way. */
  requestedEndpoints?: { start: LatLon; end: LatLon };
}

export interface RouteSummary {
  id: string;
  name: string;
  distanceM: number;
  estMinutes: number;
  unpavedPct: number | null;
  createdAt: string;
}

export interface RideSummary {
  id: string;
  routeId: string | null;
  /** The route's name when the ride started; null for a free ride. */
  routeName: string | null;
  startedAt: string;
  endedAt: string;
  /** Time between start and end, less pauses. */
  durationMs: number;
  distanceM: number;
  pointCount: number;
  /** Identifies the ride on the server, which purges it when the ride is deleted. */
  shareToken: string;
}
