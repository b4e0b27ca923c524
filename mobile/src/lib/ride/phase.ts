import { restartInactivityWindow } from './inactivity';
import type { RidePhase } from './state';
import type { Step } from './step';

/** One id, so that the countdown's notification replaces the scheduled one. */
export const COUNTDOWN_NOTIFICATION_ID = 'ride-countdown';
export const REMINDER_NOTIFICATION_ID = 'ride-reminder';

function leavePhase(step: Step, nextPhase: RidePhase): void {
  const { ride, effects } = step;
  if (ride.countdown) effects.push({ type: 'stopCountdownSignals' });
  const hasCountdownNotification = ride.countdown || ride.inactivity.notificationAtMs !== null;
  if (hasCountdownNotification && nextPhase !== 'countdown') {
    effects.push({ type: 'cancelNotification', id: COUNTDOWN_NOTIFICATION_ID });
  }
  if (ride.pause || ride.alarm) {
    effects.push({ type: 'cancelNotification', id: REMINDER_NOTIFICATION_ID });
  }
  ride.inactivity.notificationAtMs = null;
  ride.pause = null;
  ride.countdown = null;
  ride.alarm = null;
  step.transient.toneSecond = null;
}

function updateTimer({ ride, context: { nowMs } }: Step): void {
  if (ride.phase === 'paused' || ride.phase === 'finished') {
    ride.timerStopMs ??= nowMs;
  } else if (ride.timerStopMs !== null) {
    ride.timerStartMs += nowMs - ride.timerStopMs;
    ride.timerStopMs = null;
  }
}

/** Clears the signals and state of the current phase; the caller sets those of `phase`. */
export function changePhase(step: Step, phase: RidePhase): void {
  leavePhase(step, phase);
  step.ride.phase = phase;
  updateTimer(step);
  restartInactivityWindow(step);
  const progress = step.ride.guidance?.progress;
  if (progress) progress.unmatchedSinceMs = null;
  step.effects.push({ type: 'phaseChanged', phase });
}
