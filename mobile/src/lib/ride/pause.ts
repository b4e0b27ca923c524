import { getDistanceM, MINUTE_MS } from '@hoofway/core';
import { changePhase, REMINDER_NOTIFICATION_ID } from './phase';
import type { PauseState, PlausibleFix } from './state';
import { MAX_TRACK_ACCURACY_M } from './recording';
import type { Step } from './step';

const REMINDER_INTERVAL_MS = 15 * MINUTE_MS;
const REMINDER_DISTANCE_M = 100;

function createPauseState(nowMs: number): PauseState {
  return {
    nextReminderAtMs: nowMs + REMINDER_INTERVAL_MS,
    origin: null,
    hasReportedMovement: false,
  };
}

function emitReminder({ ride, effects, phrases }: Step, title: string): void {
  const body = ride.alarmEnabled
    ? 'The alarm is off until you resume.'
    : 'Nothing is recorded until you resume.';
  phrases.push(`${title}. ${body}`);
  effects.push({
    type: 'showNotification',
    notification: { id: REMINDER_NOTIFICATION_ID, category: 'reminder', title, body },
  });
}

export function pauseRide(step: Step): void {
  changePhase(step, 'paused');
  step.ride.pause = createPauseState(step.context.nowMs);
  step.ride.track.hasGap = true;
}

/** Reminds a rider who moves while paused, at most once between two timed reminders. */
export function checkPausedMovement(step: Step, pause: PauseState, fix: PlausibleFix): void {
  if (pause.hasReportedMovement || fix.acc > MAX_TRACK_ACCURACY_M) return;
  pause.origin ??= { lat: fix.lat, lon: fix.lon };
  if (getDistanceM(pause.origin, fix) < REMINDER_DISTANCE_M) return;
  pause.hasReportedMovement = true;
  emitReminder(step, 'You are moving, but your ride is paused');
}

export function checkPauseDeadline(step: Step): void {
  const { ride, context } = step;
  if (!ride.pause || context.nowMs < ride.pause.nextReminderAtMs) return;
  ride.pause = createPauseState(context.nowMs);
  emitReminder(step, 'Your ride is still paused');
}
