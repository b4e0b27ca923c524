import {
  describePoint,
  EMPTY_PLAN_HISTORY,
  MAX_POINT_COUNT,
  reducePlanHistory,
  type PlanAction,
} from './plan';

const [A, B, C] = [1, 2, 3].map((lat) => ({ lat, lon: 8 }));
const SELECT_LOOP: PlanAction = { type: 'selectLoop', defaultStart: C, distanceM: 8_000 };

const createAdditions = (...points): PlanAction[] =>
  points.map((point) => ({ type: 'addPoint', point }));
const applyActions = (...actions: PlanAction[]) =>
  actions.reduce(reducePlanHistory, EMPTY_PLAN_HISTORY);

test.each<[string, PlanAction, unknown[]]>([
  ['appends a point', { type: 'addPoint', point: C }, [A, B, C]],
  ['inserts a point', { type: 'addPoint', point: C, index: 1 }, [A, C, B]],
  ['moves a point', { type: 'movePoint', index: 0, point: C }, [C, B]],
  ['removes a point', { type: 'removePoint', index: 0 }, [B]],
  ['reverses the points', { type: 'reverse' }, [B, A]],
  ['clears the points', { type: 'clear' }, []],
  ['undoes the last edit', { type: 'undo' }, [A]],
])('%s', (_, action, expectedPoints) => {
  expect(applyActions(...createAdditions(A, B), action).plan.points).toEqual(expectedPoints);
});

test('a point beyond the limit changes nothing, not even the undo history', () => {
  const fullHistory = applyActions(...createAdditions(...Array(MAX_POINT_COUNT).fill(A)));
  expect(reducePlanHistory(fullHistory, { type: 'addPoint', point: B })).toBe(fullHistory);
});

test('undo without an edit keeps the empty plan', () => {
  expect(applyActions({ type: 'undo' })).toEqual(EMPTY_PLAN_HISTORY);
});

test('a loop keeps the start of the plan', () => {
  expect(applyActions(...createAdditions(A, B), SELECT_LOOP).plan.points).toEqual([A]);
});

test('a loop without a start takes the default start', () => {
  expect(applyActions(SELECT_LOOP).plan.points).toEqual([C]);
});

test('a point added to a loop replaces its start', () => {
  expect(applyActions(SELECT_LOOP, ...createAdditions(B)).plan.points).toEqual([B]);
});

test('reversing a loop twice restores its direction', () => {
  const { plan } = applyActions(SELECT_LOOP, { type: 'reverse' }, { type: 'reverse' });
  expect(plan).toMatchObject({ isReversed: false });
});

test('new loops are not reversed', () => {
  const { plan } = applyActions(SELECT_LOOP, { type: 'reverse' }, { type: 'advanceLoopSeed' });
  expect(plan).toMatchObject({ seed: 2, isReversed: false });
});

test('undo restores the points that selecting a loop dropped', () => {
  const { plan } = applyActions(...createAdditions(A, B), SELECT_LOOP, { type: 'undo' });
  expect(plan).toEqual({ mode: 'pointToPoint', points: [A, B] });
});

test('describePoint names each point by its role', () => {
  const { plan } = applyActions(...createAdditions(A, B, C));
  expect([0, 1, 2].map((index) => describePoint(plan, index))).toEqual([
    'the start',
    'waypoint 1',
    'the end',
  ]);
});
