import type { LatLon, PlannedRoute, RouteRequest, TrackPoint } from '@hoofway/core';
import type { LocalNotification, MotionSample, VibrationCue } from '../../types/adapters';
import type { Fix, Settings } from '../../types/models';
import type { ActiveRoute, Alarm, EngineState, PlausibleFix, RidePhase } from './state';

/** A command that the current phase does not allow is ignored. */
export type RideEvent =
  /** One location callback, in any order. */
  | { type: 'fixes'; fixes: readonly Fix[] }
  /** `motionSamples` holds the samples since the previous tick. */
  | { type: 'tick'; motionSamples?: readonly MotionSample[] }
  /** A launch by the rider. Must precede every other event after `restoreRide`. */
  | { type: 'appLaunched' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'end' }
  | { type: 'navigateHome'; stable: LatLon }
  /** `alarmId` is that of the notification, or null from the screen and the wake-up notification. */
  | { type: 'confirmOk'; alarmId: string | null }
  | { type: 'raiseManualAlarm' }
  /** An alarm that the server holds and the stored state lacks. */
  | { type: 'restoreAlarm'; alarm: Alarm }
  | { type: 'cancelAlarm' }
  | { type: 'routeFound'; requestId: number; route: PlannedRoute }
  /** `track` holds every point of this ride, or none if they cannot be read. */
  | { type: 'routeNotFound'; requestId: number; track: readonly LatLon[] };

/** Effects are in execution order, and the voice and vibration settings are already applied. */
export type RideEffect =
  | { type: 'storePoint'; index: number; point: TrackPoint }
  /** Replaces the stored route. */
  | { type: 'storeRoute'; route: ActiveRoute }
  /** The server should hear of the new phase at once. */
  | { type: 'phaseChanged'; phase: RidePhase }
  | { type: 'sendAlarm'; alarm: Alarm; fix: PlausibleFix | null }
  | { type: 'cancelAlarm'; alarmId: string }
  /** Answered by `routeFound` or `routeNotFound`. */
  | { type: 'findRoute'; requestId: number; request: RouteRequest }
  | { type: 'vibrate'; cue: VibrationCue }
  /** At most one per event; it replaces any utterance in progress. */
  | { type: 'speak'; text: string; volume: number }
  | { type: 'playCountdownTone'; volume: number }
  /** Stops the tone, the vibration and the voice. */
  | { type: 'stopCountdownSignals' }
  | { type: 'showNotification'; notification: LocalNotification }
  | { type: 'cancelNotification'; id: string };

export interface RideContext {
  nowMs: number;
  settings: Omit<Settings, 'heartbeatTimeoutMin'>;
  createAlarmId(): string;
}

export interface RideTransition {
  state: EngineState;
  effects: RideEffect[];
}
