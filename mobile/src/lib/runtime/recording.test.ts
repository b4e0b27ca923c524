import { MINUTE_MS, SECOND_MS } from '@hoofway/core';
import { selectRideSummaries } from '../../store/historySlice';
import {
  selectActiveRide,
  selectIsResumePromptVisible,
  selectPendingPoints,
} from '../../store/rideSelectors';
import { launchOnboardedPhone, STEP_M, type TestPhone } from './testing/testPhone';

let phone: TestPhone;
beforeEach(async () => {
  phone = await launchOnboardedPhone();
});

const getPhase = () => phone.select(selectActiveRide)?.phase;

describe('recording', () => {
  it('restores the points, distance and start time after a kill', async () => {
    const { rideId } = await phone.startRide();
    await phone.rideNorth(3);
    const { track, startedAtMs } = phone.select(selectActiveRide)!;
    const points = await phone.runtime.history.loadTrack(rideId);

    await phone.relaunch();

    expect(points).toHaveLength(3);
    expect(await phone.runtime.history.loadTrack(rideId)).toEqual(points);
    expect(phone.select(selectActiveRide)).toMatchObject({ track, startedAtMs });
  });

  it('keeps a point when the kill falls between the ride key and SQLite', async () => {
    const { rideId } = await phone.startRide();
    await phone.rideNorth(2);
    const removeFault = phone.device.disk.intercept(({ store, type }) => {
      if (store === 'sqlite' && type === 'write') phone.device.killApp();
    });
    await phone.rideNorth(1);
    removeFault();

    await phone.relaunch();

    expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(3);
    expect(phone.select(selectPendingPoints)).toEqual([]);
  });

  it('lists a ride whose End was killed before the history key was written', async () => {
    const { rideId } = await phone.startRide();
    const removeFault = phone.device.disk.intercept(({ subject }) => {
      if (subject === 'hoofway:history') phone.device.killApp();
    });
    void phone.runtime.ride.endRide();
    await phone.clock.advance(0);
    removeFault();

    await phone.relaunch();

    expect(phone.select(selectRideSummaries)).toMatchObject([{ id: rideId }]);
  });

  it('summarizes a ride without its pause', async () => {
    await phone.startRide();
    await phone.rideNorth(11);
    await phone.runtime.ride.pauseRide();
    await phone.rideNorth(30);
    await phone.runtime.ride.endRide();

    expect(phone.select(selectRideSummaries)).toMatchObject([
      { durationMs: 11 * SECOND_MS, pointCount: 11, distanceM: expect.closeTo(10 * STEP_M, 0) },
    ]);
  });

  it('starts one ride on a double tap', async () => {
    await Promise.all([phone.startRide(), phone.startRide()]);

    expect(phone.backend.rides.size).toBe(1);
  });
});

describe('Resume prompt', () => {
  it('shows when the rider launches the app, while recording continues', async () => {
    const { rideId } = await phone.startRide();
    await phone.relaunch();
    await phone.rideNorth(2);

    expect(phone.select(selectIsResumePromptVisible)).toBe(true);
    expect(await phone.runtime.history.loadTrack(rideId)).toHaveLength(2);
  });

  it('resumes a paused ride when it is answered', async () => {
    await phone.startRide();
    await phone.runtime.ride.pauseRide();
    await phone.relaunch();

    await phone.runtime.ride.dismissResumePrompt();

    expect(phone.select(selectIsResumePromptVisible)).toBe(false);
    expect(getPhase()).toBe('recording');
  });

  it('restarts the inactivity window', async () => {
    await phone.startRide();
    phone.device.killApp();
    await phone.clock.advance(60 * MINUTE_MS);

    await phone.relaunch();
    await phone.standStill(5);

    expect(getPhase()).toBe('recording');
  });

  it('leaves the inactivity window alone when only the background task restarts', async () => {
    await phone.startRide();
    phone.device.appState.setForeground(false);
    phone.device.killApp();
    await phone.clock.advance(11 * MINUTE_MS);

    await phone.relaunch();
    await phone.standStill(1);

    expect(getPhase()).toBe('countdown');
  });

  it('waits for the foreground after a background restart', async () => {
    await phone.startRide();
    phone.device.appState.setForeground(false);
    await phone.relaunch();
    expect(phone.select(selectIsResumePromptVisible)).toBe(false);

    phone.device.appState.setForeground(true);

    expect(phone.select(selectIsResumePromptVisible)).toBe(true);
  });

  it('does not follow an alarm that was open at launch', async () => {
    await phone.startRide();
    await phone.runtime.ride.raiseManualAlarm();
    await phone.relaunch();
    expect(getPhase()).toBe('alarm');

    await phone.runtime.ride.cancelAlarm();

    expect(phone.select(selectIsResumePromptVisible)).toBe(false);
  });
});

describe('location task', () => {
  it('runs through a pause', async () => {
    await phone.startRide();
    await phone.runtime.ride.pauseRide();
    await phone.clock.advance(5 * SECOND_MS);

    expect(phone.device.location.isTracking()).toBe(true);
  });

  it('starts again on a return to the foreground', async () => {
    await phone.startRide();
    phone.device.appState.setForeground(false);
    await phone.device.adapters.location.stopTracking();

    phone.device.appState.setForeground(true);
    await phone.clock.advance(0);

    expect(phone.device.location.isTracking()).toBe(true);
  });

  it('runs after End until the queue is empty, recording nothing', async () => {
    const { rideId } = await phone.startRide();
    await phone.setOnline(false);
    await phone.runtime.ride.endRide();
    await phone.rideNorth(60);
    expect(phone.device.location.isTracking()).toBe(true);

    await phone.setOnline(true);
    await phone.rideNorth(1);

    expect(phone.device.location.isTracking()).toBe(false);
    expect(await phone.runtime.history.loadTrack(rideId)).toEqual([]);
  });

  it('stops 30 minutes after End even if the queue is not empty', async () => {
    await phone.setOnline(false);
    await phone.startRide();
    await phone.runtime.ride.endRide();

    await phone.clock.advance(30 * MINUTE_MS);

    expect(phone.device.location.isTracking()).toBe(false);
  });
});

it('records, uploads and raises the alarm with frozen timers and only location callbacks', async () => {
  const { rideId, shareToken } = await phone.startRide();
  phone.device.appState.setForeground(false);
  phone.clock.setTimersFrozen(true);
  // Also stops the interval from which redux-persist writes.
  jest.useFakeTimers();
  try {
    await phone.rideNorth(120);
    await phone.standStill(12 * 60);
    phone.beginRelaunch();
    await phone.runtime.ready;
  } finally {
    jest.useRealTimers();
  }

  const points = await phone.runtime.history.loadTrack(rideId);
  expect(points).toHaveLength(120);
  expect(phone.backend.getRide(shareToken)!.points).toEqual(points);
  expect(phone.getMessageTypes()).toEqual(['link', 'alarm']);
  expect(getPhase()).toBe('alarm');
});
