import { MINUTE_MS } from '@hoofway/core';
import type { RootState } from '../../store/createStore';
import { selectAreaStatus } from '../../store/deviceSlice';
import { selectOutbox } from '../../store/outboxSlice';
import { selectActiveRideId } from '../../store/rideSelectors';
import type { MotionSample, Unsubscribe } from '../../types/adapters';
import type { Services } from './services';
import { runIgnoringErrors } from './signals';

const MAX_TRACKING_AFTER_END_MS = 30 * MINUTE_MS;

/** After End, the location task keeps the process alive until the server has been told. */
function isTrackingRequired(state: RootState, nowMs: number): boolean {
  if (selectActiveRideId(state) !== null) return true;
  const { uploads, cancels, lastRideEndedAtMs } = selectOutbox(state);
  if (lastRideEndedAtMs === null || uploads.length + cancels.length === 0) return false;
  return Math.abs(nowMs - lastRideEndedAtMs) < MAX_TRACKING_AFTER_END_MS;
}

/** Switches the location task, the motion sensor and the audio session to match the store. */
export function createSensors({ adapters, store }: Services) {
  const { appState, audio, clock, location, motion } = adapters;
  /** Null when unknown: the task outlives the process, and a start can fail. */
  let isTracking: boolean | null = null;
  let lastTrackingCall = Promise.resolve();
  let unsubscribeFromMotion: Unsubscribe | null = null;
  let motionSamples: MotionSample[] = [];

  function setTracking(shouldTrack: boolean): Promise<void> {
    isTracking = shouldTrack;
    if (shouldTrack) void runIgnoringErrors(() => audio.configureSession());
    lastTrackingCall = lastTrackingCall
      .then(() => (shouldTrack ? location.startTracking() : location.stopTracking()))
      .catch(() => {
        if (shouldTrack && isTracking) isTracking = null;
      });
    return lastTrackingCall;
  }

  function stopMotion(): void {
    unsubscribeFromMotion?.();
    unsubscribeFromMotion = null;
  }

  return {
    stopMotion,

    /** Cheap enough for every tick, which also repeats a failed start. Never rejects. */
    async updateSensors(): Promise<void> {
      const state = store.getState();
      await runIgnoringErrors(() => {
        if (selectActiveRideId(state) === null) stopMotion();
        else unsubscribeFromMotion ??= motion.subscribe((sample) => motionSamples.push(sample));
      });
      const shouldTrack = isTrackingRequired(store.getState(), clock.getTimeMs());
      if (shouldTrack === isTracking) return;
      // An unreadable ride key may hold an active ride.
      const isAllowed = shouldTrack
        ? appState.isForeground()
        : selectAreaStatus(state, 'ride') !== 'readFailed';
      if (isAllowed) await setTracking(shouldTrack);
    },

    /** The system may have stopped the task in the background; the next update starts it again. */
    invalidateTracking(): void {
      if (isTracking) isTracking = null;
    },

    takeMotionSamples(): MotionSample[] {
      const samples = motionSamples;
      motionSamples = [];
      return samples;
    },
  };
}
