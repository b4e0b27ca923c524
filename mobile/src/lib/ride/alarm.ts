import { SECOND_MS, type AlarmReason } from '@hoofway/core';
import type { LocalNotification } from '../../types/adapters';
import { restartInactivityWindow, updateInactivityDeadline } from './inactivity';
import { changePhase, COUNTDOWN_NOTIFICATION_ID, REMINDER_NOTIFICATION_ID } from './phase';
import type { Alarm, Countdown } from './state';
import { emitSafetySpeech, type Step } from './step';

const TONE_RAMP_SEC = 10;
const VIBRATION_INTERVAL_SEC = 2;
/** The deadline moves with every sample; rounding it up limits how often it is rescheduled. */
const NOTIFICATION_STEP_MS = 30 * SECOND_MS;

function emitCountdownNotification(
  { effects }: Step,
  details: Pick<LocalNotification, 'body' | 'triggerAtMs' | 'alarmId'>,
): void {
  effects.push({
    type: 'showNotification',
    notification: {
      id: COUNTDOWN_NOTIFICATION_ID,
      category: 'countdown',
      title: 'Are you OK?',
      ...details,
    },
  });
}

/** A stationary Android phone may run no JavaScript at the deadline, but shows this notification. */
function scheduleWakeUpNotification(step: Step, deadlineMs: number): void {
  const { inactivity, timerStartMs } = step.ride;
  const stepCount = Math.ceil((deadlineMs - timerStartMs) / NOTIFICATION_STEP_MS);
  const triggerAtMs = timerStartMs + stepCount * NOTIFICATION_STEP_MS;
  if (triggerAtMs === inactivity.notificationAtMs) return;
  inactivity.notificationAtMs = triggerAtMs;
  emitCountdownNotification(step, {
    body: "You have not moved for a while. Tap I'm OK, or open Hoofway to send the alarm.",
    triggerAtMs,
  });
}

function emitCountdownSignals({ transient, context, effects }: Step, countdown: Countdown): void {
  const second = Math.floor((context.nowMs - countdown.startedAtMs) / SECOND_MS);
  const previousSecond = transient.toneSecond;
  if (second === previousSecond) return;
  transient.toneSecond = second;
  const getVibrationIndex = (value: number) => Math.floor(value / VIBRATION_INTERVAL_SEC);
  if (previousSecond === null || getVibrationIndex(second) > getVibrationIndex(previousSecond)) {
    effects.push({ type: 'vibrate', cue: 'countdown' });
  }
  effects.push({ type: 'playCountdownTone', volume: Math.min(1, (second + 1) / TONE_RAMP_SEC) });
}

function startCountdown(step: Step): void {
  const { nowMs, settings, createAlarmId } = step.context;
  const alarmId = createAlarmId();
  changePhase(step, 'countdown');
  const countdown = {
    alarmId,
    startedAtMs: nowMs,
    deadlineMs: nowMs + settings.countdownSec * SECOND_MS,
  };
  step.ride.countdown = countdown;
  emitCountdownSignals(step, countdown);
  const request = `Tap I'm OK, or your contacts get an alarm in ${settings.countdownSec} seconds.`;
  emitSafetySpeech(step, `Are you OK? ${request}`);
  emitCountdownNotification(step, { body: request, alarmId });
}

function enterAlarmPhase(step: Step, alarm: Alarm, announcement: string): void {
  const { ride, effects } = step;
  effects.push({ type: 'sendAlarm', alarm, fix: ride.position.latestFix });
  changePhase(step, 'alarm');
  ride.alarm = alarm;
  emitSafetySpeech(step, announcement);
  effects.push({
    type: 'showNotification',
    notification: {
      id: REMINDER_NOTIFICATION_ID,
      category: 'reminder',
      title: 'Alarm raised',
      body: 'Open Hoofway to see who has been reached, or to cancel the alarm.',
    },
  });
}

/** An alarm that ends a countdown keeps its id, which the server may already know. */
export function raiseAlarm(step: Step, reason: AlarmReason): void {
  const { ride, context } = step;
  const alarmId = ride.countdown?.alarmId ?? context.createAlarmId();
  const alarm = { alarmId, reason, triggeredAtMs: context.nowMs };
  enterAlarmPhase(step, alarm, 'Sending the alarm to your contacts.');
}

/** Leaves another countdown or alarm in place, because its id still needs an alarm or a cancel. */
export function restoreAlarm(step: Step, alarm: Alarm): void {
  const { countdown, alarm: currentAlarm } = step.ride;
  if (currentAlarm || (countdown && countdown.alarmId !== alarm.alarmId)) return;
  enterAlarmPhase(step, alarm, 'Your alarm has been raised.');
}

export function cancelAlarm(step: Step, alarmId: string): void {
  step.effects.push({ type: 'cancelAlarm', alarmId });
  changePhase(step, 'recording');
}

/** `alarmId` is null when the answer does not name a countdown. */
export function confirmOk(step: Step, alarmId: string | null): void {
  const { phase, countdown } = step.ride;
  if (countdown && (alarmId === null || alarmId === countdown.alarmId)) {
    cancelAlarm(step, countdown.alarmId);
  } else if (phase === 'recording' && alarmId === null) {
    restartInactivityWindow(step);
  }
}

export function checkAlarmDeadlines(step: Step): void {
  const { phase, alarmEnabled, countdown } = step.ride;
  const { nowMs } = step.context;
  if (countdown) {
    if (nowMs >= countdown.deadlineMs) raiseAlarm(step, 'inactivity');
    else emitCountdownSignals(step, countdown);
  } else if (phase === 'recording' && alarmEnabled) {
    const deadlineMs = updateInactivityDeadline(step);
    if (nowMs >= deadlineMs) startCountdown(step);
    else scheduleWakeUpNotification(step, deadlineMs);
  }
}
