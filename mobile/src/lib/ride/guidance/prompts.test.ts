import {
  createFix,
  createRoute,
  createSession,
  getVibrationCues,
  ridePath,
  stayAt,
  type Position,
} from '../testing/fixtures';

const LEFT_TURN: Position[] = [
  [0, 0],
  [500, 0],
  [500, 500],
];

function getPrompts(session): string[] {
  return session.getSpokenTexts().slice(1);
}

function rideRoute(path: Position[], { route = {}, settings = {} } = {}) {
  const session = createSession({ route: createRoute(path, route), settings });
  ridePath(session, path);
  return session;
}

describe('turn prompts', () => {
  it('are spoken at 200 m and 30 m, once each, up to the arrival', () => {
    expect(rideRoute(LEFT_TURN).getSpokenTexts()).toEqual([
      'Ride started. Follow the route.',
      'In 200 metres, turn left.',
      'In 30 metres, turn left.',
      'In 200 metres, arrive at your destination.',
      'You have arrived.',
    ]);
  });

  it('give the real distance of a turn closer than 200 m', () => {
    expect(
      getPrompts(
        rideRoute([
          [0, 0],
          [120, 0],
          [120, -300],
        ]),
      )[0],
    ).toBe('In 120 metres, turn right.');
  });

  it('chain close turns', () => {
    const session = rideRoute([
      [0, 0],
      [500, 0],
      [500, 40],
      [900, 40],
    ]);

    expect(getPrompts(session).slice(0, 3)).toEqual([
      'In 200 metres, turn left, then right.',
      'In 30 metres, turn left, then right.',
      'In 30 metres, turn right.',
    ]);
  });

  it('use yards with miles', () => {
    const session = rideRoute(LEFT_TURN, { settings: { units: 'mi' } });

    expect(getPrompts(session).slice(0, 2)).toEqual([
      'In 220 yards, turn left.',
      'In 30 yards, turn left.',
    ]);
  });

  it('use the volume setting', () => {
    const session = rideRoute(LEFT_TURN, { settings: { volume: 0.4 } });

    expect(new Set(session.getEffects('speak').map(({ volume }) => volume))).toEqual(
      new Set([0.4]),
    );
  });

  it('are not repeated while the rider waits at the prompt distance', () => {
    const session = createSession({ route: createRoute(LEFT_TURN) });
    ridePath(session, [
      [0, 0],
      [300, 0],
    ]);
    stayAt(session, [300, 0], 300, { errorM: 8 });

    expect(getPrompts(session)).toEqual(['In 200 metres, turn left.']);
  });

  it('are not spoken late for one batch with fixes 35 m before and 5 m after the turn', () => {
    const session = createSession({ route: createRoute(LEFT_TURN) });
    ridePath(
      session,
      [
        [0, 0],
        [460, 0],
      ],
      { speedMps: 5 },
    );
    session.nowMs += 10_000;
    const fixes = [createFix([465, 0], 94), createFix([480, 0], 97), createFix([500, 5], 102)];
    session.sendEvent({ type: 'fixes', fixes });
    ridePath(session, [
      [500, 10],
      [500, 100],
    ]);

    expect(getPrompts(session)).toEqual(['In 200 metres, turn left.']);
    expect(getVibrationCues(session)).toEqual([]);
  });

  it('include a turn in the first metres although the first fix lies beyond it', () => {
    const instructions = [
      { atIndex: 1, type: 'left', text: 'Turn left' },
      { atIndex: 2, type: 'arrive', text: 'Arrive' },
    ];
    const session = createSession({
      route: createRoute(
        [
          [0, 0],
          [5, 0],
          [5, 500],
        ],
        { instructions },
      ),
    });
    session.deliverFixes([createFix([6, 8], 1)]);

    expect(getPrompts(session)).toEqual(['Now turn left.']);
  });

  it('are silent while paused', () => {
    const session = createSession({ route: createRoute(LEFT_TURN) });
    session.sendEvent({ type: 'pause' });
    stayAt(session, [480, 0], 30);

    expect(getPrompts(session)).toEqual([]);
  });
});

describe('turn vibrations', () => {
  it('fire with the 30 m prompt, before the speech', () => {
    const { effects } = rideRoute(LEFT_TURN);
    const index = effects.findIndex(({ type }) => type === 'vibrate');

    expect(effects[index]).toMatchObject({ cue: 'left' });
    expect(effects[index + 1]).toMatchObject({ text: 'In 30 metres, turn left.' });
  });

  it('fire with the voice off', () => {
    const path: Position[] = [
      [0, 0],
      [500, 0],
      [500, 40],
      [900, 40],
    ];
    const session = rideRoute(path, { settings: { voice: false } });

    expect(getVibrationCues(session)).toEqual(['left', 'right']);
    expect(session.getSpokenTexts()).toEqual([]);
  });

  it('can be switched off', () => {
    expect(getVibrationCues(rideRoute(LEFT_TURN, { settings: { haptics: false } }))).toEqual([]);
  });
});

describe('hazard prompts', () => {
  function getHazardPrompts(type: string, eastM: number) {
    const path: Position[] = [
      [0, 0],
      [eastM, 0],
      [500, 0],
      [500, 500],
    ];
    const session = rideRoute(path, { route: { hazards: [{ type, atIndex: 1 }] } });
    return getPrompts(session).slice(0, -2);
  }

  it.each([
    ['mainRoadCrossing', 'Main road crossing in 100 metres.'],
    ['levelCrossing', 'Level crossing in 100 metres.'],
    ['gate', 'Gate in 100 metres.'],
    ['ford', 'Ford in 100 metres.'],
  ])('announce a %s once, ahead of time', (type, expectedText) => {
    expect(getHazardPrompts(type, 200)).toEqual([
      expectedText,
      'In 200 metres, turn left.',
      'In 30 metres, turn left.',
    ]);
  });

  it.each([
    [390, 'In 200 metres, turn left. Gate in 90 metres.'],
    [410, 'In 200 metres, turn left. Gate in 110 metres.'],
  ])(
    'join a turn prompt that is due at about the same time (gate at %i m)',
    (eastM, expectedText) => {
      expect(getHazardPrompts('gate', eastM)).toEqual([expectedText, 'In 30 metres, turn left.']);
    },
  );

  it('leave out access restrictions', () => {
    expect(getHazardPrompts('unconfirmedAccess', 200)).toHaveLength(2);
  });
});
