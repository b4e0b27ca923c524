import { freeze } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../store/settingsSlice';
import { reduceRide, restoreRide, startRide } from './engine';
import {
  createFix,
  createRoute,
  createSession,
  ridePath,
  START_MS,
  toPoint,
  toPosition,
  type Position,
} from './testing/fixtures';

const ROUTE_PATH: Position[] = [
  [0, 0],
  [300, 0],
  [300, 300],
  [0, 300],
  [0, 0],
];
const COMMANDS = [
  'tick',
  'appLaunched',
  'pause',
  'resume',
  'raiseManualAlarm',
  'cancelAlarm',
  'confirmOk',
  'navigateHome',
];

const offsetArbitrary = fc.integer({ min: -60, max: 60 });
const actionsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 6, arbitrary: fc.constant('fixes') },
      { weight: 3, arbitrary: fc.constantFrom('routeFound', 'routeNotFound') },
      { weight: 2, arbitrary: fc.constantFrom(...COMMANDS, 'restart') },
    ),
    stepSec: fc.constantFrom(1, 1, 5, 5, 12, 12, 40, 40, 700, -90),
    offset: fc.tuple(offsetArbitrary, offsetArbitrary),
  }),
  { minLength: 40, maxLength: 120 },
);

/** Applies `actions` to frozen states, and returns each transition. */
function runActions(actions) {
  let alarmCount = 0;
  let context = {
    nowMs: START_MS,
    settings: DEFAULT_SETTINGS,
    createAlarmId: () => `${alarmCount++}`,
  };
  let position: Position = [0, 0];
  const transitions = [startRide({ alarmEnabled: true, route: createRoute(ROUTE_PATH) }, context)];
  const getEffects = (type) =>
    transitions.flatMap(({ effects }) => effects.filter((effect) => effect.type === type));

  for (const { type, stepSec, offset } of actions) {
    context = { ...context, nowMs: context.nowMs + stepSec * 1_000 };
    position = [position[0] + offset[0], position[1] + offset[1]];
    const { ride, transient } = transitions.at(-1).state;
    const state = freeze({ ride, transient }, true);
    const { requestId, request } = getEffects('findRoute').at(-1) ?? {};
    const event = {
      type,
      fixes: [createFix(position, (context.nowMs - START_MS) / 1_000)],
      stable: toPoint([-200, 0]),
      alarmId: null,
      requestId: requestId ?? -1,
      route:
        request && createRoute([toPosition(request.start), [900, 900], toPosition(request.end)]),
      track: type === 'routeNotFound' ? getEffects('storePoint').map(({ point }) => point) : [],
    };
    transitions.push(
      type === 'restart'
        ? { state: restoreRide(ride, getEffects('storeRoute').at(-1).route), effects: [] }
        : reduceRide(state, event, context),
    );
  }
  return transitions;
}

function assertForAllRides(check) {
  const property = fc.property(actionsArbitrary, (actions) => void check(runActions(actions)));
  fc.assert(property, { seed: 1, numRuns: 40 });
}

describe('for any sequence of events', () => {
  it('the input is not modified and the persisted state survives JSON', () => {
    assertForAllRides((transitions) => {
      const rides = transitions.map(({ state }) => state.ride);
      expect(JSON.parse(JSON.stringify(rides))).toEqual(rides);
    });
  });

  it('point indexes are consecutive', () => {
    assertForAllRides((transitions) => {
      const points = transitions.flatMap(({ effects }) =>
        effects.filter(({ type }) => type === 'storePoint'),
      );
      expect(points.map(({ index }) => index)).toEqual(points.map((_, index) => index));
    });
  });

  it('an event speaks at most once', () => {
    assertForAllRides((transitions) => {
      const counts = transitions.map(
        ({ effects }) => effects.filter(({ type }) => type === 'speak').length,
      );
      expect(Math.max(...counts)).toBeLessThanOrEqual(1);
    });
  });

  it('every countdown and alarm is open, sent or cancelled', () => {
    assertForAllRides((transitions) => {
      const getOpenId = ({ state: { ride } }) => (ride.countdown ?? ride.alarm)?.alarmId;
      const cancelledIds = transitions
        .flatMap(({ effects }) => effects.filter(({ type }) => type === 'cancelAlarm'))
        .map(({ alarmId }) => alarmId);
      const expectedIds = new Set([undefined, ...cancelledIds, getOpenId(transitions.at(-1))]);
      expect(new Set(transitions.map(getOpenId))).toEqual(expectedIds);
    });
  });

  it('every stored route has ordered instructions that end in one arrival', () => {
    assertForAllRides((transitions) => {
      for (const { route } of transitions.flatMap(({ effects }) =>
        effects.filter(({ type }) => type === 'storeRoute'),
      )) {
        const indexes = route.instructions.map(({ atIndex }) => atIndex);
        expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
        expect(route.instructions.filter(({ type }) => type === 'arrive')).toMatchObject([
          { atIndex: route.points.length - 1 },
        ]);
      }
    });
  });
});

it('keeps the size of the persisted state constant over a long ride', () => {
  const session = createSession({
    route: createRoute([
      [0, 0],
      [30_000, 0],
    ]),
  });
  ridePath(
    session,
    [
      [0, 0],
      [500, 0],
    ],
    { speedMps: 5, errorM: 5 },
  );
  const earlyLength = JSON.stringify(session.ride).length;
  ridePath(
    session,
    [
      [500, 0],
      [20_000, 0],
    ],
    { speedMps: 5, errorM: 5 },
  );

  // The open 5 s interval holds one to five fixes of about 80 characters.
  expect(JSON.stringify(session.ride).length).toBeLessThan(earlyLength + 350);
});
