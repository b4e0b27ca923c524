import { getBearingDeg, getDistanceM, SECOND_MS, type InstructionType } from '@hoofway/core';
import { MAX_TRACK_ACCURACY_M } from './recording';
import type { GuidanceState, PersistedRide, RidePhase } from './state';

const GPS_LOST_AFTER_MS = 30 * SECOND_MS;

export type GuidanceStatus =
  'free' | 'guiding' | 'offRoute' | 'rerouting' | 'backtracking' | 'bearing' | 'arrived';

/** `waiting`: no fix yet. `weak`: too inaccurate to record. `lost`: no fix for 30 s. */
export type GpsStatus = 'waiting' | 'good' | 'weak' | 'lost';

export interface UpcomingInstruction {
  type: InstructionType;
  text: string;
  distanceM: number;
}

export interface RideView {
  phase: RidePhase;
  /** Time since the start, less pauses. */
  elapsedMs: number;
  distanceM: number;
  gpsStatus: GpsStatus;
  guidanceStatus: GuidanceStatus;
  isHeadingHome: boolean;
  /** These three are null unless the status is `guiding` or `backtracking`. */
  nextInstruction: UpcomingInstruction | null;
  followingInstruction: UpcomingInstruction | null;
  remainingM: number | null;
  /** The straight line to the stable or the route, while the status is `bearing`. */
  bearing: { bearingDeg: number; distanceM: number } | null;
  countdownRemainingSec: number | null;
}

export function getElapsedMs(ride: PersistedRide, nowMs: number): number {
  return Math.max(0, (ride.timerStopMs ?? nowMs) - ride.timerStartMs);
}

export function getCountdownRemainingSec(ride: PersistedRide, nowMs: number): number | null {
  return ride.countdown && Math.max(0, Math.ceil((ride.countdown.deadlineMs - nowMs) / SECOND_MS));
}

function getGpsStatus({ position }: PersistedRide, nowMs: number): GpsStatus {
  if (!position.latestFix) return 'waiting';
  if (nowMs - position.receivedAtMs > GPS_LOST_AFTER_MS) return 'lost';
  return position.latestFix.acc <= MAX_TRACK_ACCURACY_M ? 'good' : 'weak';
}

function getGuidanceStatus(guidance: GuidanceState | null): GuidanceStatus {
  if (!guidance) return 'free';
  const { mode, progress, pendingRequest } = guidance;
  switch (mode) {
    case 'following':
      return progress && progress.progressM < progress.backtrackM ? 'backtracking' : 'guiding';
    case 'offRoute':
      return pendingRequest ? 'rerouting' : 'offRoute';
    case 'awaitingRoute':
      return 'rerouting';
    case 'bearing':
    case 'arrived':
      return mode;
  }
}

/** What the Ride screen shows at `nowMs`. */
export function getRideView(ride: PersistedRide, nowMs: number): RideView {
  const { guidance } = ride;
  const { latestFix } = ride.position;
  const progress = guidance?.mode === 'following' ? guidance.progress : null;
  const instructions = progress?.upcomingTurns.map(({ type, text, atM }) => ({
    type,
    text,
    distanceM: Math.max(0, atM - progress.progressM),
  }));
  const target = guidance?.bearing?.target;
  return {
    phase: ride.phase,
    elapsedMs: getElapsedMs(ride, nowMs),
    distanceM: ride.track.distanceM,
    gpsStatus: getGpsStatus(ride, nowMs),
    guidanceStatus: getGuidanceStatus(guidance),
    isHeadingHome: Boolean(guidance?.stable),
    nextInstruction: instructions?.[0] ?? null,
    followingInstruction: instructions?.[1] ?? null,
    remainingM: progress && progress.lengthM - progress.progressM,
    bearing:
      target && latestFix
        ? {
            bearingDeg: getBearingDeg(latestFix, target),
            distanceM: getDistanceM(latestFix, target),
          }
        : null,
    countdownRemainingSec: getCountdownRemainingSec(ride, nowMs),
  };
}
