import { HOUR_MS, MINUTE_MS } from '@hoofway/core';
import {
  createFix,
  createSession,
  getRange,
  ridePath,
  stayAt,
  type Position,
} from './testing/fixtures';

const THRESHOLD_MS = 10 * MINUTE_MS;
const LONG_RIDE_SEC = 25 * 60;
const ARENA_LAP: Position[] = [
  [0, 0],
  [60, 0],
  [60, 20],
  [0, 20],
];

describe('a stationary rider', () => {
  it.each([5, 10, 30])('gets the countdown at a threshold of %i min', (inactivityMin) => {
    const session = createSession({ settings: { inactivityMin } });
    stayAt(session, [0, 0], inactivityMin * 60 + 5, { errorM: 5 });

    expect(session.getCountdownTimesMs()).toEqual([inactivityMin * MINUTE_MS]);
  });

  it('gets it within 2 min of the threshold on 99% of phones with 12 m of GPS error', () => {
    const detectedSeeds = getRange(100).filter((seed) => {
      const session = createSession();
      stayAt(session, [0, 0], 12 * 60, { errorM: 12, seed });
      return session.getCountdownTimesMs().length > 0;
    });

    expect(detectedSeeds.length).toBeGreaterThanOrEqual(99);
  });

  it('gets it with no fix at all', () => {
    const session = createSession();
    session.advanceTime(THRESHOLD_MS);

    expect(session.getCountdownTimesMs()).toEqual([THRESHOLD_MS]);
  });

  it.each([
    ['lies still', (session) => stayAt(session, [3_000, 0], 11 * 60)],
    ['loses GPS', (session) => session.advanceTime(11 * MINUTE_MS)],
  ])('gets it one threshold after a fall when the phone %s', (_, waitAfterFall) => {
    const session = createSession();
    ridePath(
      session,
      [
        [0, 0],
        [3_000, 0],
      ],
      { speedMps: 3 },
    );
    const fallMs = session.view.elapsedMs;
    waitAfterFall(session);

    const [countdownMs] = session.getCountdownTimesMs();
    expect(Math.abs(countdownMs - fallMs - THRESHOLD_MS)).toBeLessThanOrEqual(45_000);
  });

  it('gets it one threshold after moving 30 m on', () => {
    const session = createSession();
    stayAt(session, [0, 0], 6 * 60);
    ridePath(session, [
      [0, 0],
      [30, 0],
    ]);
    const moveMs = session.view.elapsedMs;
    stayAt(session, [30, 0], 11 * 60);

    const [countdownMs] = session.getCountdownTimesMs();
    expect(Math.abs(countdownMs - moveMs - THRESHOLD_MS)).toBeLessThanOrEqual(20_000);
  });

  it.each([2, 300, 590])('gets it on time despite three fixes 50 m off after %i s', (beforeSec) => {
    const session = createSession();
    stayAt(session, [0, 0], beforeSec, { acc: 10 });
    stayAt(session, [50, 0], 3, { acc: 10 });
    stayAt(session, [0, 0], 600 - beforeSec, { acc: 10 });

    expect(session.getCountdownTimesMs()).toEqual([THRESHOLD_MS]);
  });

  it('gets none while paused, and a full window after resuming', () => {
    const session = createSession();
    session.sendEvent({ type: 'pause' });
    session.advanceTime(HOUR_MS);
    session.sendEvent({ type: 'resume' });
    session.advanceTime(THRESHOLD_MS);

    expect(session.getCountdownTimesMs()).toEqual([HOUR_MS + THRESHOLD_MS]);
  });

  it('gets none on a ride without the alarm', () => {
    const session = createSession({ alarmEnabled: false });
    session.advanceTime(HOUR_MS);

    expect(session.effects).toEqual([]);
  });
});

describe('a moving rider gets no countdown', () => {
  it('over 500 m at an accuracy of 45 m', () => {
    const session = createSession();
    stayAt(session, [0, 0], 4 * 60, { acc: 45 });
    ridePath(
      session,
      [
        [0, 0],
        [500, 0],
      ],
      { errorM: 20, acc: 45 },
    );
    stayAt(session, [500, 0], 4 * 60, { acc: 45 });

    expect(session.getCountdownTimesMs()).toEqual([]);
  });

  it.each(
    [6, 8, 10, 13, 18].flatMap((speedKmh) => [
      [speedKmh, 5],
      [speedKmh, 12],
    ]),
  )('circling a 20 x 60 m arena at %i km/h with %i m of GPS error', (speedKmh, errorM) => {
    const speedMps = speedKmh / 3.6;
    const lapCount = Math.ceil((LONG_RIDE_SEC * speedMps) / 160);
    const session = createSession();
    ridePath(session, Array(lapCount).fill(ARENA_LAP).flat(), { speedMps, errorM });

    expect(session.getCountdownTimesMs()).toEqual([]);
  });

  it('walking at 2 km/h', () => {
    const session = createSession({ settings: { inactivityMin: 5 } });
    ridePath(
      session,
      [
        [0, 0],
        [1_000, 0],
      ],
      { speedMps: 2 / 3.6, errorM: 8 },
    );

    expect(session.getCountdownTimesMs()).toEqual([]);
  });

  it.each([30, 60, 120])('with one fix every %i s', (intervalSec) => {
    const session = createSession({ settings: { inactivityMin: 5 } });
    session.deliverFixes(
      getRange(20).map((index) => createFix([index * intervalSec * 1.5, 0], index * intervalSec)),
    );

    expect(session.getCountdownTimesMs()).toEqual([]);
  });

  it('when 12 min of fixes arrive in one late batch', () => {
    const session = createSession();
    session.nowMs += 12 * MINUTE_MS;
    const fixes = getRange(12 * 60).map((second) => createFix([second * 2, 0], second));
    session.sendEvent({ type: 'fixes', fixes });

    expect(session.ride.phase).toBe('recording');
  });

  it('when the background task restarts', () => {
    const session = createSession();
    for (const fromM of [0, 990, 1_980]) {
      ridePath(
        session,
        [
          [fromM, 0],
          [fromM + 990, 0],
        ],
        { errorM: 8 },
      );
      session.restartProcess();
    }

    expect(session.getCountdownTimesMs()).toEqual([]);
  });

  it('when each fix starts a new process', () => {
    const session = createSession();
    for (let second = 3; second < 11 * 60; second += 3) {
      session.deliverFixes([createFix([second * 2, 0], second)]);
      session.restartProcess();
    }

    expect(session.getCountdownTimesMs()).toEqual([]);
  });
});

describe('the motion sensor', () => {
  const MOTIONLESS = [
    { x: 0, y: 0.01, z: 1 },
    { x: 0.01, y: 0, z: 1 },
  ];
  const SHAKEN = [
    { x: 0, y: 0, z: 0.8 },
    { x: 0.2, y: 0, z: 1.3 },
  ];

  function simulateSensors(driftMps: number, getMotionSamples) {
    const session = createSession();
    for (let second = 1; second <= 11 * 60; second++) {
      session.deliverFixes([createFix([second * driftMps, 0], second)]);
      session.sendEvent({ type: 'tick', motionSamples: getMotionSamples(second) });
    }
    return session.getCountdownTimesMs();
  }

  it('makes a motionless phone stationary whatever GPS drift says', () => {
    expect(simulateSensors(0.5, () => MOTIONLESS)).toEqual([THRESHOLD_MS]);
  });

  it('never suppresses the countdown', () => {
    expect(simulateSensors(0, () => SHAKEN)).toEqual([THRESHOLD_MS]);
  });

  it('lets GPS movement count while the phone is shaken', () => {
    expect(simulateSensors(0.5, () => SHAKEN)).toEqual([]);
  });

  it('leaves the decision to GPS once it stops delivering', () => {
    expect(simulateSensors(0.5, (second) => (second < 60 ? MOTIONLESS : []))).toEqual([]);
  });
});

describe('the inactivity deadline', () => {
  function createSessionStationaryFor(minutes: number) {
    const session = createSession();
    stayAt(session, [0, 0], minutes * 60);
    return session;
  }

  it('survives a restart of the background task', () => {
    const session = createSessionStationaryFor(7);
    session.restartProcess();
    stayAt(session, [0, 0], 4 * 60);

    expect(session.getCountdownTimesMs()).toEqual([THRESHOLD_MS]);
  });

  it('restarts at a launch by the rider, even if it has passed', () => {
    const session = createSessionStationaryFor(7);
    session.nowMs += 13 * MINUTE_MS;
    session.restartProcess();
    session.sendEvent({ type: 'appLaunched' });
    session.advanceTime(THRESHOLD_MS);

    expect(session.getCountdownTimesMs()).toEqual([20 * MINUTE_MS + THRESHOLD_MS]);
  });

  it('moves with a clock that steps back', () => {
    const session = createSessionStationaryFor(7);
    session.nowMs -= HOUR_MS;
    session.sendEvent({ type: 'tick' });
    stayAt(session, [0, 0], 4 * 60);

    expect(session.getCountdownTimesMs()).toEqual([THRESHOLD_MS - HOUR_MS]);
  });
});
