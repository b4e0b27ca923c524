import { evaluateGuidance } from '../../../../../dev/simulation/evaluateGuidance';
import { GAIT_SPEEDS_MPS } from '../../../../../dev/simulation/simulateFixes';
import {
  createFix,
  createRoute,
  createSession,
  getVibrationCues,
  ridePath,
  stayAt,
  type Position,
} from '../testing/fixtures';

const STRAIGHT: Position[] = [
  [0, 0],
  [2_000, 0],
];
const SHAPES: Record<string, Position[]> = {
  'out-and-back': [
    [0, 0],
    [400, 0],
    [400, 400],
    [400, 0],
    [0, 0],
  ],
  'figure of eight': [
    [0, 0],
    [600, 0],
    [600, 300],
    [300, 300],
    [300, -300],
    [0, -300],
    [0, 0],
  ],
  lollipop: [
    [0, 0],
    [400, 0],
    [400, 300],
    [700, 300],
    [700, -300],
    [400, -300],
    [400, 0],
    [0, 0],
  ],
};

describe('progress', () => {
  it('is 0 on a loop whose first fix is nearer to its end', () => {
    const route = createRoute([
      [0, 0],
      [300, 0],
      [300, 300],
      [0, 300],
      [0, 10],
    ]);
    const session = createSession({ route });
    session.deliverFixes([createFix([0, 9], 1), createFix([0, 9], 2)]);

    expect(session.view.remainingM).toBeCloseTo(route.distanceM, 0);
  });

  describe.each(Object.entries(SHAPES))('on a %s with 8 m of sideways bias', (_, path) => {
    it.each([
      ['walk', 8],
      ['walk', -8],
      ['canter', 8],
      ['canter', -8],
    ])('gives every prompt once, in order (%s, %i m)', (gait, sidewaysBiasM) => {
      const route = createRoute(path);
      const result = evaluateGuidance(route, { speedMps: GAIT_SPEEDS_MPS[gait], sidewaysBiasM });

      const expectedPrompts = route.instructions
        .flatMap((_, instructionIndex) =>
          [false, true].map((isNear) => ({ instructionIndex, isNear })),
        )
        .slice(0, -1);
      expect(result).toMatchObject({
        prompts: expectedPrompts,
        unannouncedTurnCount: 0,
        offRouteCueCount: 0,
        hasArrived: true,
      });
    });
  });

  it('stays on the return leg of an out-and-back after a relaunch', () => {
    const session = createSession({ route: createRoute(SHAPES['out-and-back']) });
    ridePath(session, [
      [0, 0],
      [400, 0],
      [400, 400],
      [400, 250],
    ]);
    session.restartProcess();
    session.sendEvent({ type: 'appLaunched' });
    ridePath(session, [
      [400, 200],
      [400, 150],
    ]);

    expect(session.view.remainingM).toBeCloseTo(550, 0);
  });

  it('catches up after 600 m without fixes', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [500, 0],
        [500, 900],
      ]),
    });
    ridePath(session, [
      [0, 0],
      [200, 0],
    ]);
    session.advanceTime(200_000);
    ridePath(session, [
      [500, 300],
      [500, 400],
    ]);

    expect(session.view.remainingM).toBeCloseTo(500, 0);
    expect(getVibrationCues(session)).toEqual([]);
  });

  it('reaches the arrival without ending the ride', () => {
    const session = createSession({ route: createRoute(STRAIGHT) });
    ridePath(session, [...STRAIGHT, [2_000, 300]], { speedMps: 5 });

    expect(session.view).toMatchObject({ guidanceStatus: 'arrived', phase: 'recording' });
    expect(getVibrationCues(session)).toEqual([]);
  });
});

describe('the off-route cue', () => {
  function createSessionAt500M() {
    const session = createSession({ route: createRoute(STRAIGHT) });
    ridePath(
      session,
      [
        [0, 0],
        [500, 0],
      ],
      { speedMps: 5 },
    );
    return session;
  }

  it('fires after 10 s more than 40 m from the route', () => {
    const session = createSessionAt500M();
    ridePath(session, [
      [500, 0],
      [500, 39],
    ]);
    stayAt(session, [500, 41], 10);
    expect(session.view.guidanceStatus).toBe('guiding');
    stayAt(session, [500, 41], 1);

    expect(session.view.guidanceStatus).toBe('offRoute');
    expect(session.effects.slice(-2)).toMatchObject([
      { cue: 'offRoute' },
      { text: 'You are off the route.' },
    ]);
  });

  it('does not fire for three fixes 50 m off', () => {
    const session = createSessionAt500M();
    stayAt(session, [505, 50], 3, { acc: 10 });
    ridePath(session, [
      [510, 0],
      [600, 0],
    ]);

    expect(getVibrationCues(session)).toEqual([]);
  });

  it('does not fire on inaccurate fixes', () => {
    const session = createSessionAt500M();
    ridePath(
      session,
      [
        [500, 60],
        [700, 60],
      ],
      { acc: 45 },
    );

    expect(getVibrationCues(session)).toEqual([]);
  });

  it('fires when the rider rides the route backwards', () => {
    const session = createSessionAt500M();
    ridePath(session, [
      [500, 0],
      [350, 0],
    ]);

    expect(getVibrationCues(session)).toEqual(['offRoute']);
  });

  it('fires once per excursion', () => {
    const session = createSessionAt500M();
    ridePath(session, [
      [500, 0],
      [500, 150],
      [550, 35],
      [550, 150],
      [600, 0],
      [900, 0],
      [900, 100],
    ]);

    expect(session.getSpokenTexts().slice(1)).toEqual([
      'You are off the route.',
      'You are back on the route.',
      'You are off the route.',
    ]);
  });

  it('fires after a wrong turn onto a later part of the loop, and nothing is skipped', () => {
    const route = createRoute(SHAPES['figure of eight']);
    const session = createSession({ route });
    ridePath(session, [
      [0, 0],
      [300, 0],
      [300, -300],
      [100, -300],
    ]);

    expect(getVibrationCues(session)).toEqual(['offRoute']);
    expect(session.ride.guidance.progress.maxProgressM).toBeLessThan(350);
  });
});
