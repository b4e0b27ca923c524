import type { AlarmReason, Hazard, Instruction, InstructionType, LatLon } from '@hoofway/core';
import type { MotionSample } from '../../types/adapters';

export type RidePhase = 'recording' | 'paused' | 'countdown' | 'alarm' | 'finished';

/** A fix with valid coordinates and an accuracy of at most 200 m. */
export interface PlausibleFix extends LatLon {
  /** On the location provider's clock, which may differ from the phone's. */
  timestampMs: number;
  acc: number;
}

export interface PositionState {
  latestFix: PlausibleFix | null;
  /** When `latestFix` arrived, on the phone's clock. */
  receivedAtMs: number;
  headingDeg: number | null;
  /** The position from which the next heading is measured. */
  headingOrigin: LatLon | null;
}

export interface TrackState {
  pointCount: number;
  distanceM: number;
  lastPoint: LatLon | null;
  /** The step from `lastPoint` to the next point adds no distance. */
  hasGap: boolean;
}

export interface PositionSample extends LatLon {
  acc: number;
  /** On the phone's clock. */
  atMs: number;
}

/** The samples are stored, because Android may start a new process for each location callback. */
export interface InactivityState {
  /** The countdown is due one inactivity threshold after this time. */
  windowStartMs: number;
  /** Trigger time of the scheduled wake-up notification. */
  notificationAtMs: number | null;
  /** Fixes of the current 5 s interval. */
  intervalFixes: PositionSample[];
  /** 5 s medians since the last movement, oldest first. */
  samples: PositionSample[];
}

export interface PauseState {
  nextReminderAtMs: number;
  origin: LatLon | null;
  hasReportedMovement: boolean;
}

export interface Countdown {
  alarmId: string;
  startedAtMs: number;
  deadlineMs: number;
}

export interface Alarm {
  alarmId: string;
  reason: AlarmReason;
  triggeredAtMs: number;
}

export interface Turn {
  type: InstructionType;
  text: string;
  /** Distance along the route. */
  atM: number;
}

export interface RouteProgress {
  routeRevision: number;
  lengthM: number;
  /** The first `backtrackM` of the route follow the rider's own track. */
  backtrackM: number;
  progressM: number;
  maxProgressM: number;
  /** Position of the last fix that was compared with the route; null before the first. */
  lastPosition: LatLon | null;
  /** Fix time of the first of the current run of fixes that do not match the route. */
  unmatchedSinceMs: number | null;
  /** Turns and hazards below these indexes are announced or passed. */
  farPromptIndex: number;
  nearPromptIndex: number;
  hazardPromptIndex: number;
  /** The next two turns, so that the screen needs no route geometry. */
  upcomingTurns: Turn[];
}

export interface GuidanceState {
  mode: 'following' | 'offRoute' | 'awaitingRoute' | 'bearing' | 'arrived';
  /** The destination of Home to stable; null on a planned route. */
  stable: LatLon | null;
  progress: RouteProgress | null;
  /** From an off-route notice until the rider follows a route again. */
  excursion: { rerouteCount: number } | null;
  bearing: { target: LatLon; announcedDistanceM: number } | null;
  /** `rejoinM` is the target's distance along the route; null when the target is the stable. */
  pendingRequest: { requestId: number; rejoinM: number | null } | null;
  /** Earliest time of the next route request; also the timeout of `pendingRequest`. */
  nextRequestAtMs: number;
}

/** Plain JSON whose size does not grow with the ride. Times are on the phone's clock. */
export interface PersistedRide {
  phase: RidePhase;
  alarmEnabled: boolean;
  startedAtMs: number;
  /** Time of the latest event. */
  clockMs: number;
  /** `startedAtMs`, moved by pauses and clock steps. */
  timerStartMs: number;
  /** Set while the ride is paused or finished. */
  timerStopMs: number | null;
  /** Source of request ids and route revisions. */
  routeRequestCount: number;
  position: PositionState;
  track: TrackState;
  inactivity: InactivityState;
  /** `pause`, `countdown` and `alarm` are set exactly in the phase of that name. */
  pause: PauseState | null;
  countdown: Countdown | null;
  alarm: Alarm | null;
  /** Null on a free ride. */
  guidance: GuidanceState | null;
}

/** The geometry that guidance follows. Plain JSON, stored apart from `PersistedRide`. */
export interface ActiveRoute {
  revision: number;
  points: LatLon[];
  instructions: Instruction[];
  hazards: Hazard[];
  waypointIndexes: number[];
  /** Points before this index lead to the planned route; 0 until the first reroute. */
  rejoinIndex: number;
  /** Points up to this index follow the rider's own track. */
  backtrackIndex: number;
}

/** An `ActiveRoute` with everything located by its distance from the start. */
export interface MeasuredRoute extends ActiveRoute {
  distancesM: Float64Array;
  turns: Turn[];
  warnings: { text: string; atM: number }[];
}

/** Held in memory only; a restart loses it without moving any deadline. */
export interface TransientState {
  route: MeasuredRoute | null;
  motion: { reference: MotionSample; sinceMs: number; receivedAtMs: number } | null;
  /** A run of rejected fixes that agree with each other. */
  rejectedRun: { lastFix: PlausibleFix; sinceMs: number } | null;
  /** Index of the countdown second whose tone has been played. */
  toneSecond: number | null;
}

export interface EngineState {
  ride: PersistedRide;
  transient: TransientState;
}
