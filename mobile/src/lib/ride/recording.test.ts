import { HOUR_MS, MINUTE_MS } from '@hoofway/core';
import { createFix, createSession, ridePath, START_MS, stayAt, toPoint } from './testing/fixtures';

function recordFixes(fixes) {
  const session = createSession();
  session.deliverFixes(fixes);
  return session;
}

describe('accepting fixes', () => {
  it('stores each accepted point at once under consecutive indexes', () => {
    const session = recordFixes([createFix([0, 0], 1), createFix([10, 0], 2)]);

    expect(session.getEffects('storePoint')).toMatchObject([
      {
        index: 0,
        elapsedMs: 1_000,
        point: { ...toPoint([0, 0]), t: '2026-05-01T09:00:01.000Z', acc: 5 },
      },
      { index: 1, elapsedMs: 2_000, point: toPoint([10, 0]) },
    ]);
  });

  it('sums the distances between accepted points', () => {
    const session = recordFixes([
      createFix([0, 0], 1),
      createFix([30, 0], 9),
      createFix([30, 40], 20),
    ]);

    expect(session.view.distanceM).toBeCloseTo(70, 1);
  });

  it.each([
    [30, 1],
    [30.1, 0],
    [0, 0],
    [-1, 0],
    [null, 0],
    [NaN, 0],
  ])('with accuracy %s stores %i points', (acc, expectedCount) => {
    expect(recordFixes([createFix([0, 0], 1, { acc })]).ride.track.pointCount).toBe(expectedCount);
  });

  it('measures the 3 m spacing from the last stored point', () => {
    const session = recordFixes(
      [0, 2, 2.9, 3.1].map((eastM, index) => createFix([eastM, 0], index)),
    );

    expect(session.getEffects('storePoint').map(({ elapsedMs }) => elapsedMs)).toEqual([0, 3_000]);
  });

  it.each([{ lat: 0, lon: 0 }, { lat: NaN }, { lon: 181 }, { timestampMs: 1e17 }])(
    'adds nothing for a fix with %j between two fixes at one position',
    (overrides) => {
      const session = createSession();
      const fixes = [createFix([0, 0], 1), createFix([9, 0], 2, overrides), createFix([0, 0], 3)];
      session.sendEvent({ type: 'fixes', fixes });

      expect(session.ride.track).toMatchObject({ pointCount: 1, distanceM: 0 });
    },
  );

  it('ignores a first fix with an accuracy of 2,800 m', () => {
    const session = recordFixes([createFix([2_000, 0], 1, { acc: 2_800 })]);

    expect(session.ride.position.latestFix).toBeNull();
    expect(session.view.gpsStatus).toBe('waiting');
  });

  it('keeps an inaccurate fix as the position without recording it', () => {
    const session = recordFixes([createFix([0, 0], 1, { acc: 200 })]);

    expect(session.ride.position.latestFix).toMatchObject({ acc: 200 });
    expect(session.ride.track.pointCount).toBe(0);
  });

  it('sorts a batch by fix time', () => {
    const session = createSession();
    const fixes = [createFix([20, 0], 3), createFix([0, 0], 1), createFix([10, 0], 2)];
    session.sendEvent({ type: 'fixes', fixes });

    expect(session.view.distanceM).toBeCloseTo(20, 1);
  });

  it('drops a batch that is delivered again', () => {
    const session = createSession();
    const fixes = [0, 1, 2].map((index) => createFix([index * 10, 0], index));
    for (let repeatCount = 0; repeatCount < 3; repeatCount++) {
      session.sendEvent({ type: 'fixes', fixes });
      session.advanceTime(MINUTE_MS);
    }

    expect(session.ride.track.pointCount).toBe(3);
  });

  it('drops a fix that is older than the latest one', () => {
    const session = recordFixes([createFix([0, 0], 5), createFix([10, 0], 4)]);

    expect(session.ride.track.pointCount).toBe(1);
  });

  it('drops a cached fix from before the ride', () => {
    const cached = createFix([5_000, 0], -3_600);
    const session = recordFixes([cached, cached, createFix([0, 0], 1), createFix([10, 0], 2)]);

    expect(session.ride.track).toMatchObject({ pointCount: 2, distanceM: expect.closeTo(10, 1) });
  });

  it('records on a phone whose clock is an hour ahead of the fix times', () => {
    const session = recordFixes(
      [0, 1, 2, 3].map((index) => createFix([index * 10, 0], index - 3_600)),
    );

    expect(session.ride.track.pointCount).toBe(3);
  });

  it('drops a jump that no horse makes', () => {
    const session = recordFixes([
      createFix([0, 0], 1),
      createFix([300, 0], 2),
      createFix([5, 0], 3),
    ]);

    expect(session.view.distanceM).toBeCloseTo(5, 1);
  });

  it('records a gallop', () => {
    const session = createSession();
    ridePath(
      session,
      [
        [0, 0],
        [600, 0],
      ],
      { speedMps: 15 },
    );

    expect(session.view.distanceM).toBeCloseTo(600, 0);
  });

  it.each([
    ['position', createFix([5_000, 0], 0)],
    ['time', createFix([0, 0], 86_400)],
  ])('recovers within 30 s from a first fix with a wrong %s', (_, wrongFix) => {
    const session = createSession();
    session.sendEvent({ type: 'fixes', fixes: [wrongFix] });
    ridePath(
      session,
      [
        [0, 0],
        [400, 0],
      ],
      { speedMps: 4 },
    );

    expect(session.view.distanceM).toBeCloseTo(400 - 30 * 4, 0);
  });

  it('keeps recording when fix times step back with the clock', () => {
    const session = createSession();
    ridePath(
      session,
      [
        [0, 0],
        [100, 0],
      ],
      { speedMps: 4 },
    );
    session.nowMs -= HOUR_MS;
    ridePath(
      session,
      [
        [104, 0],
        [200, 0],
      ],
      { speedMps: 4 },
    );

    expect(session.view.distanceM).toBeCloseTo(200, 0);
  });

  it('continues the indexes, distance and start time after a restart', () => {
    const session = recordFixes([0, 1, 2].map((index) => createFix([index * 10, 0], index)));
    session.restartProcess();
    session.sendEvent({ type: 'appLaunched' });
    session.deliverFixes([createFix([30, 0], 60)]);

    expect(session.getEffects('storePoint').map(({ index }) => index)).toEqual([0, 1, 2, 3]);
    expect(session.view.distanceM).toBeCloseTo(30, 1);
    expect(session.ride.startedAtMs).toBe(START_MS);
  });

  it('records nothing after the end', () => {
    const session = createSession();
    session.sendEvent({ type: 'end' });
    ridePath(session, [
      [0, 0],
      [100, 0],
    ]);

    expect(session.ride).toMatchObject({ phase: 'finished', track: { pointCount: 0 } });
  });
});

describe('a paused ride', () => {
  function createPausedSession(options = {}) {
    const session = createSession(options);
    ridePath(
      session,
      [
        [0, 0],
        [100, 0],
      ],
      { speedMps: 5 },
    );
    session.sendEvent({ type: 'pause' });
    return session;
  }

  function getReminderTitles(session) {
    return session
      .getEffects('showNotification')
      .filter(({ notification }) => notification.category === 'reminder')
      .map(({ notification }) => notification.title);
  }

  it('records nothing, and the step across the pause adds no distance', () => {
    const session = createPausedSession();
    ridePath(session, [
      [100, 0],
      [500, 0],
    ]);
    session.sendEvent({ type: 'resume' });
    ridePath(
      session,
      [
        [500, 0],
        [550, 0],
      ],
      { speedMps: 5 },
    );

    expect(session.view.distanceM).toBeCloseTo(150, 0);
  });

  it('stops the elapsed time', () => {
    const session = createPausedSession();
    const { elapsedMs } = session.view;
    session.advanceTime(5 * MINUTE_MS);
    session.sendEvent({ type: 'resume' });
    session.advanceTime(MINUTE_MS);

    expect(session.view.elapsedMs).toBe(elapsedMs + MINUTE_MS);
  });

  it('reminds the rider once after 100 m of movement', () => {
    const session = createPausedSession();
    ridePath(session, [
      [100, 0],
      [195, 0],
    ]);
    expect(session.getSpokenTexts()).toEqual([]);
    ridePath(session, [
      [195, 0],
      [600, 0],
    ]);

    expect(getReminderTitles(session)).toEqual(['You are moving, but your ride is paused']);
    expect(session.getSpokenTexts()).toEqual([
      'You are moving, but your ride is paused. The alarm is off until you resume.',
    ]);
  });

  it('reminds the rider every 15 min', () => {
    const session = createPausedSession();
    stayAt(session, [100, 0], 31 * 60, { errorM: 8 });

    expect(getReminderTitles(session)).toEqual(Array(2).fill('Your ride is still paused'));
  });

  it('does not mention the alarm on a ride without one', () => {
    const session = createPausedSession({ alarmEnabled: false });
    session.advanceTime(15 * MINUTE_MS);

    expect(session.getSpokenTexts()).toEqual([
      'Your ride is still paused. Nothing is recorded until you resume.',
    ]);
  });
});
