import { getDistanceM, getPathLengthM } from '@hoofway/core';
import {
  createRoute,
  createSession,
  getVibrationCues,
  ridePath,
  stayAt,
  toPoint,
  toPosition,
  type Position,
} from '../testing/fixtures';
import {
  findNothing,
  findOnGraph,
  getRoutePath,
  leaveRouteAt,
  planOnGrid,
} from '../testing/routeFixtures';

describe('a reroute', () => {
  it('is requested from the current position after the off-route notice', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
    });
    leaveRouteAt(session, 300);

    const [{ request }] = session.getEffects('findRoute');
    expect(getDistanceM(request.start, toPoint([300, 63]))).toBeLessThan(5);
    expect(toPosition(request.end)).toEqual([400, 0]);
    expect(session.view.guidanceStatus).toBe('rerouting');
  });

  it('rejoins the route and guides to its end', () => {
    const route = createRoute([
      [0, 0],
      [900, 0],
      [900, 600],
    ]);
    const session = createSession({ route, findRoute: findOnGraph });
    leaveRouteAt(session, 300);
    ridePath(session, getRoutePath(session));

    expect(getRoutePath(session).slice(-2)).toEqual([
      [900, 0],
      [900, 600],
    ]);
    expect(session.getSpokenTexts()).toContainEqual(
      expect.stringMatching(/^New route\. Turn round\./),
    );
    expect(getVibrationCues(session)).toEqual(['offRoute', 'left', 'left']);
    expect(session.view.guidanceStatus).toBe('arrived');
  });

  it('keeps a waypoint although a later part of the route is nearer', () => {
    const route = planOnGrid([0, 0], [600, 0], [600, 300], [300, 300], [300, 900]);
    const session = createSession({ route, findRoute: findOnGraph });
    ridePath(session, [
      [0, 0],
      [300, 0],
      [300, 500],
    ]);

    const waypoints = session.route.waypointIndexes.map((index) => getRoutePath(session)[index]);
    expect(waypoints).toEqual([
      [600, 0],
      [600, 300],
      [300, 300],
    ]);
    expect(getVibrationCues(session)).toEqual(['offRoute']);
  });

  it('keeps the hazards that lie ahead', () => {
    const hazards = [
      { type: 'gate', atIndex: 1 },
      { type: 'ford', atIndex: 2 },
    ];
    const route = createRoute(
      [
        [0, 0],
        [200, 0],
        [1_000, 0],
        [1_800, 0],
      ],
      { hazards },
    );
    const session = createSession({ route, findRoute: findOnGraph });
    leaveRouteAt(session, 300);

    const [ford, ...others] = session.route.hazards;
    expect([ford.type, getRoutePath(session)[ford.atIndex], others]).toEqual([
      'ford',
      [1_000, 0],
      [],
    ]);
  });

  it('does not ride back along the route to reach its target', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
    });
    leaveRouteAt(session, 300);
    const [{ requestId }] = session.getEffects('findRoute');
    const route = createRoute([
      [300, 70],
      [600, 70],
      [600, 0],
      [400, 0],
    ]);
    session.sendEvent({ type: 'routeFound', requestId, route });

    expect(getPathLengthM(session.route.points)).toBeCloseTo(300 + 70 + 1_200, 0);
    expect(session.route.instructions.map(({ text }) => text)).toEqual([
      'Turn right',
      'Turn left to rejoin the route',
      'Arrive at your destination',
    ]);
  });

  it('is ignored when the rider has returned to the route before the answer', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
    });
    leaveRouteAt(session, 300);
    const [{ requestId, request }] = session.getEffects('findRoute');
    ridePath(
      session,
      [
        [300, 70],
        [350, 0],
      ],
      { speedMps: 5 },
    );
    session.sendEvent({ type: 'routeFound', requestId, route: findOnGraph(request) });

    expect(session.getEffects('storeRoute')).toHaveLength(1);
  });

  it('is requested again when no answer comes within 30 s', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
    });
    leaveRouteAt(session, 300);
    stayAt(session, [300, 70], 30);

    expect(session.getEffects('findRoute')).toHaveLength(2);
  });

  it('leads a rider who starts away from the route to it', () => {
    const route = createRoute([
      [600, 0],
      [1_800, 0],
    ]);
    const session = createSession({ route, findRoute: findOnGraph });
    stayAt(session, [0, 0], 15);

    expect(session.view.remainingM).toBeCloseTo(1_800, 0);
  });
});

describe('a reroute without graph and server', () => {
  const PATH: Position[] = [
    [0, 0],
    [600, 0],
    [600, -100],
    [1_200, -100],
    [1_200, -600],
  ];

  it('follows the own track back to the route', () => {
    const session = createSession({ route: createRoute(PATH), findRoute: findNothing });
    leaveRouteAt(session, 300);
    expect(session.view.guidanceStatus).toBe('backtracking');
    ridePath(session, [
      [300, 70],
      [300, 0],
      [400, 0],
    ]);

    expect(session.getSpokenTexts()).toContain('In 30 metres, turn left to rejoin the route.');
    expect(session.view.guidanceStatus).toBe('guiding');
  });

  it('speaks no turn of the route to a rider 200 m beside it', () => {
    const session = createSession({ route: createRoute(PATH), findRoute: findNothing });
    ridePath(
      session,
      [
        [0, 0],
        [100, 0],
        [100, 200],
        [1_200, 200],
      ],
      { errorM: 5 },
    );

    expect(session.getSpokenTexts().slice(1)).toEqual([
      'You are off the route.',
      'Follow your own track back to the route. Turn round.',
    ]);
  });

  it('resumes the route where the rider meets it again', () => {
    const route = createRoute([
      [0, 0],
      [1_800, 0],
    ]);
    const session = createSession({ route, findRoute: findNothing });
    ridePath(session, [
      [0, 0],
      [300, 0],
      [300, 200],
      [900, 200],
      [900, 0],
      [1_100, 0],
    ]);

    expect(session.view).toMatchObject({
      guidanceStatus: 'guiding',
      remainingM: expect.closeTo(700, 0),
    });
  });

  it('gives a bearing to a rider who was never on the route', () => {
    const session = createSession({ route: createRoute(PATH), findRoute: findNothing });
    stayAt(session, [100, 500], 15);

    expect(session.view.guidanceStatus).toBe('bearing');
  });
});
