import { HOUR_MS, MINUTE_MS } from '@hoofway/core';
import { createRoute, createSession, ridePath, stayAt } from './testing/fixtures';

describe('getRideView', () => {
  it('shows the next two instructions and the remaining distance', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [500, 0],
        [500, 300],
      ]),
    });
    ridePath(session, [
      [0, 0],
      [100, 0],
    ]);

    expect(session.view).toMatchObject({
      guidanceStatus: 'guiding',
      nextInstruction: { type: 'left', text: 'Turn left', distanceM: expect.closeTo(400, 0) },
      followingInstruction: { type: 'arrive', distanceM: expect.closeTo(700, 0) },
      remainingM: expect.closeTo(700, 0),
    });
  });

  it('shows no instruction on a free ride', () => {
    expect(createSession().view).toMatchObject({
      guidanceStatus: 'free',
      nextInstruction: null,
      remainingM: null,
    });
  });

  it.each([
    ['good', 30, 30_000],
    ['weak', 31, 0],
    ['lost', 5, 31_000],
  ])('shows GPS as %s for accuracy %i after %i ms', (expectedStatus, acc, ageMs) => {
    const session = createSession();
    stayAt(session, [0, 0], 1, { acc });
    session.advanceTime(ageMs);

    expect(session.view.gpsStatus).toBe(expectedStatus);
  });

  it('keeps the elapsed time when the clock steps back', () => {
    const session = createSession();
    session.advanceTime(MINUTE_MS);
    session.nowMs -= HOUR_MS;
    session.sendEvent({ type: 'tick' });

    expect(session.view.elapsedMs).toBe(MINUTE_MS);
  });

  it.each([
    [5 * MINUTE_MS, 6 * MINUTE_MS],
    [20 * HOUR_MS, MINUTE_MS],
  ])('after %i ms without a process shows %i ms elapsed', (outageMs, expectedMs) => {
    const session = createSession();
    session.advanceTime(MINUTE_MS);
    session.nowMs += outageMs;
    session.sendEvent({ type: 'appLaunched' });

    expect(session.view.elapsedMs).toBe(expectedMs);
  });
});
