import type { Step } from './step';

function shiftTimes({ ride, transient }: Step, shiftMs: number): void {
  const { position, inactivity, pause, countdown, guidance } = ride;
  ride.timerStartMs += shiftMs;
  if (ride.timerStopMs !== null) ride.timerStopMs += shiftMs;
  inactivity.windowStartMs += shiftMs;
  inactivity.samples = inactivity.samples.map((sample) => ({
    ...sample,
    atMs: sample.atMs + shiftMs,
  }));
  inactivity.intervalFixes = [];
  position.receivedAtMs += shiftMs;
  // Fix times may follow the phone's clock, and the next fixes must not count as late.
  if (position.latestFix) {
    const timestampMs = position.latestFix.timestampMs + shiftMs;
    position.latestFix = { ...position.latestFix, timestampMs };
  }
  if (pause) pause.nextReminderAtMs += shiftMs;
  if (countdown) {
    countdown.startedAtMs += shiftMs;
    countdown.deadlineMs += shiftMs;
  }
  if (guidance) guidance.nextRequestAtMs += shiftMs;
  if (guidance?.progress) guidance.progress.unmatchedSinceMs = null;

  transient.motion = null;
  transient.rejectedRun = null;
}

/**
 * Moves every deadline with a clock that stepped back. A forward step cannot be told from a
 * suspended process, so it counts as elapsed time.
 */
export function advanceClock(step: Step): void {
  const { ride, context } = step;
  if (context.nowMs < ride.clockMs) shiftTimes(step, context.nowMs - ride.clockMs);
  ride.clockMs = context.nowMs;
}
