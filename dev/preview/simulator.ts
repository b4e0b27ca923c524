import { SECOND_MS } from '@hoofway/core';
import { selectStable } from '../../mobile/src/store/profileSlice';
import { selectActiveRide, selectFollowedRoute } from '../../mobile/src/store/rideSelectors';
import type { AppStore } from '../../mobile/src/store/createStore';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { createGpsErrorModel } from '../simulation/gpsError';
import { GAIT_SPEEDS_MPS } from '../simulation/simulateFixes';
import { createRider, type GuidedRoute, type RiderState } from './rider';

const GPS_ERROR_M = 2;
const GPS_ERROR_SEED = 1;
const STRIDE_ACCELERATIONS_G = [1, 1.4, 0.8, 1.3, 0.6];
const REST_ACCELERATIONS_G = [1, 1, 1, 1, 1];

function getGuidedRoute(store: AppStore): GuidedRoute | null {
  const route = selectFollowedRoute(store.getState());
  const progress = selectActiveRide(store.getState())?.guidance?.progress;
  return route && progress ? { points: route.points, progressM: progress.progressM } : null;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Moves a rider and the clock, and feeds `device` what its sensors would measure. */
export function createSimulator(device: FakeDevice, store: AppStore, riderState: RiderState) {
  const rider = createRider(riderState, () => getGuidedRoute(store));
  const addGpsError = createGpsErrorModel(GPS_ERROR_M, GPS_ERROR_SEED);
  let clockSpeed = 0;
  let isClockRunning = false;

  function emitSensorData() {
    const { position, headingDeg, movement, gait } = rider.getState();
    const isMoving = movement !== 'stationary';
    if (device.appState.isForeground()) {
      const accelerationsG = isMoving ? STRIDE_ACCELERATIONS_G : REST_ACCELERATIONS_G;
      accelerationsG.forEach((z) => device.motion.emitSample({ x: 0, y: 0, z }));
    }
    if (!position) return;
    // Not awaited: the handler of a killed app never settles.
    void device.location.emitPosition({
      ...addGpsError(position),
      headingDeg: isMoving ? headingDeg : null,
      speedMps: isMoving ? GAIT_SPEEDS_MPS[gait] : 0,
    });
  }

  /** Simulated time stands still during a request, so that no clock speed causes a timeout. */
  async function waitForRequests() {
    await device.clock.waitForNextTask();
    while (device.network.getPendingRequests().length > 0) {
      await Promise.allSettled(device.network.getPendingRequests());
      await device.clock.waitForNextTask();
    }
  }

  async function advance(durationSec: number) {
    for (let second = 0; second < durationSec; second++) {
      await device.clock.advance(SECOND_MS);
      rider.moveOneSecond();
      emitSensorData();
      await waitForRequests();
    }
  }

  async function runClock() {
    isClockRunning = true;
    while (clockSpeed > 0) {
      const delay = new Promise((resolve) => setTimeout(resolve, SECOND_MS / clockSpeed));
      await Promise.all([advance(1), delay]);
    }
    isClockRunning = false;
  }

  return {
    rider,
    advance,
    emitSensorData,
    /** Advances until the rider stops at the end of the route or path. */
    async advanceUntilStationary(maxDurationSec: number) {
      for (let second = 0; rider.getState().movement !== 'stationary'; second++) {
        if (second >= maxDurationSec) {
          throw new Error(`The rider is still moving after maxDurationSec=${maxDurationSec}.`);
        }
        await advance(1);
      }
    },
    setClockSpeed(newClockSpeed: number) {
      clockSpeed = newClockSpeed;
      if (!isClockRunning) void runClock();
    },
    /** With the screen off, the app is in the background and its timers stop, as on Android. */
    setScreenOn(isOn: boolean) {
      device.clock.setTimersFrozen(!isOn);
      device.appState.setForeground(isOn);
    },
    /** Places the rider at each stable that is set outside a ride. */
    followStableChanges() {
      let previousStable = selectStable(store.getState());
      store.subscribe(() => {
        const stable = selectStable(store.getState());
        if (stable === previousStable) return;
        previousStable = stable;
        if (!stable || selectActiveRide(store.getState())) return;
        rider.setPosition(stable);
        queueMicrotask(emitSensorData);
      });
    },
  };
}
