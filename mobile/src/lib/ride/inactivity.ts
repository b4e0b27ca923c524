/**
 * The window holds the 5 s medians since the last movement. When it shows movement, its oldest
 * samples are dropped until it no longer does, and `windowStartMs` follows. The deadline is
 * therefore always a persisted timestamp, and the window stays short while the rider moves.
 */
import { getDistanceM, MINUTE_MS, SECOND_MS } from '@hoofway/core';
import type { MotionSample } from '../../types/adapters';
import type { PositionSample, TransientState } from './state';
import type { Step } from './step';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const MIN_MOVEMENT_M = 20;
const DISTANT_SAMPLE_COUNT = 6;
const DISTANT_ACCURACY_FACTOR = 3;
const SPREAD_FRACTION = 1 / 3;
/** GPS drift satisfies the spread rule in short windows, so it applies only near the deadline. */
const SPREAD_CHECK_LEAD_MS = MINUTE_MS;

const MOTION_TOLERANCE_G = 0.05;
const MOTIONLESS_AFTER_MS = 10 * SECOND_MS;
const MOTION_TIMEOUT_MS = 5 * SECOND_MS;

function getMedian(values: number[]): number {
  values.sort((first, second) => first - second);
  return (values[(values.length - 1) >> 1] + values[values.length >> 1]) / 2;
}

function getMedianSample(samples: PositionSample[]): PositionSample {
  return {
    lat: getMedian(samples.map(({ lat }) => lat)),
    lon: getMedian(samples.map(({ lon }) => lon)),
    acc: getMedian(samples.map(({ acc }) => acc)),
    atMs: samples[0].atMs,
  };
}

function countOutlyingSamples(samples: PositionSample[], accuracyFactor: number): number {
  const center = getMedianSample(samples);
  return samples.filter(
    (sample) =>
      getDistanceM(center, sample) > Math.max(MIN_MOVEMENT_M, accuracyFactor * sample.acc),
  ).length;
}

/** Riding on: 30 s of samples lie well outside their accuracy. */
function hasDistantSamples(samples: PositionSample[]): boolean {
  return countOutlyingSamples(samples, DISTANT_ACCURACY_FACTOR) >= DISTANT_SAMPLE_COUNT;
}

/** Riding in a small area, such as an arena: a third of the samples lie outside their accuracy. */
function hasSpreadSamples(samples: PositionSample[]): boolean {
  return countOutlyingSamples(samples, 1) >= samples.length * SPREAD_FRACTION;
}

function dropSamplesWhile(step: Step, hasMoved: (samples: PositionSample[]) => boolean): void {
  const { inactivity } = step.ride;
  while (inactivity.samples.length > 1 && hasMoved(inactivity.samples)) {
    const [oldest, ...rest] = inactivity.samples;
    // The dropped sample is the first of those that show the movement.
    const movedUntilMs = Math.min(
      oldest.atMs + DISTANT_SAMPLE_COUNT * SAMPLE_INTERVAL_MS,
      rest[rest.length - 1].atMs,
    );
    inactivity.windowStartMs = Math.max(inactivity.windowStartMs, movedUntilMs);
    inactivity.samples = rest;
  }
}

/** Turns the current interval's fixes into a sample if the interval is over at `atMs`. */
function closeInterval(step: Step, atMs: number): void {
  const { inactivity } = step.ride;
  const { intervalFixes } = inactivity;
  if (intervalFixes.length === 0 || atMs - intervalFixes[0].atMs < SAMPLE_INTERVAL_MS) return;
  inactivity.samples = [...inactivity.samples, getMedianSample(intervalFixes)];
  inactivity.intervalFixes = [];
  dropSamplesWhile(step, hasDistantSamples);
}

function getDeadlineMs({ ride, context }: Step): number {
  return ride.inactivity.windowStartMs + context.settings.inactivityMin * MINUTE_MS;
}

/** Applies the window's samples and returns the time at which the countdown is due. */
export function updateInactivityDeadline(step: Step): number {
  const { nowMs } = step.context;
  closeInterval(step, nowMs);
  if (nowMs >= getDeadlineMs(step) - SPREAD_CHECK_LEAD_MS) dropSamplesWhile(step, hasSpreadSamples);
  return getDeadlineMs(step);
}

export function restartInactivityWindow({ ride: { inactivity }, context }: Step): void {
  inactivity.windowStartMs = context.nowMs;
  inactivity.intervalFixes = [];
  inactivity.samples = [];
}

function getCurrentMotion({ transient: { motion }, context }: Step): TransientState['motion'] {
  return motion && context.nowMs - motion.receivedAtMs <= MOTION_TIMEOUT_MS ? motion : null;
}

export function addMotionSamples(step: Step, samples: readonly MotionSample[]): void {
  if (samples.length === 0) return;
  const { nowMs } = step.context;
  let { reference, sinceMs } = getCurrentMotion(step) ?? {
    reference: samples[0],
    sinceMs: nowMs,
  };
  for (const sample of samples) {
    const changeG = Math.hypot(
      sample.x - reference.x,
      sample.y - reference.y,
      sample.z - reference.z,
    );
    if (changeG > MOTION_TOLERANCE_G) {
      reference = sample;
      sinceMs = nowMs;
    }
  }
  step.transient.motion = { reference, sinceMs, receivedAtMs: nowMs };
}

function isPhoneMotionless(step: Step): boolean {
  const motion = getCurrentMotion(step);
  return motion !== null && motion.receivedAtMs - motion.sinceMs >= MOTIONLESS_AFTER_MS;
}

/** Adds one fix to the window, unless the motion sensor shows that it can only be drift. */
export function addInactivityFix(step: Step, fix: PositionSample): void {
  if (isPhoneMotionless(step)) return;
  closeInterval(step, fix.atMs);
  const { inactivity } = step.ride;
  inactivity.intervalFixes = [...inactivity.intervalFixes, fix];
}
