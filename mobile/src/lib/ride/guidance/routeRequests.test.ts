import { getDistanceM, getPathLengthM } from '@hoofway/core';
import { planRoute } from '@hoofway/routing';
import { createGridWays, createTestGraph } from '../../../../../dev/routing/testGraph';
import { restoreRide } from '../engine';
import {
  createFix,
  createRoute,
  createSession,
  getVibrationCues,
  ridePath,
  stayAt,
  toPoint,
  toPosition,
  type Position,
} from '../testing/fixtures';

const graph = createTestGraph({ ways: createGridWays({ size: 7, spacingM: 300 }) });
const findOnGraph = (request) => planRoute(graph, request);
const findNothing = () => null;

function planOnGrid(...positions: Position[]) {
  const [start, ...waypoints] = positions.map((position) => toPoint(position));
  return planRoute(graph, { start, end: waypoints.pop(), waypoints });
}

function getRoutePath(session): Position[] {
  return session.route.points.map((point) => toPosition(point));
}

function navigateHome(session, stable: Position) {
  session.sendEvent({ type: 'navigateHome', stable: toPoint(stable) });
}

/** Rides north off the route at `eastM` until the reroute has been answered. */
function leaveRouteAt(session, eastM: number) {
  ridePath(session, [
    [0, 0],
    [eastM, 0],
    [eastM, 70],
  ]);
}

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

describe('Home to stable', () => {
  it('starts guidance with a voice prompt and guides to the stable', () => {
    const session = createSession({ findRoute: findOnGraph });
    stayAt(session, [900, 0], 1);
    navigateHome(session, [0, 0]);
    ridePath(session, [
      [900, 0],
      [0, 0],
    ]);

    expect(session.getSpokenTexts()).toEqual([
      'Heading home, 900 metres to go. Head west.',
      'In 200 metres, arrive at your destination.',
      'You have arrived at the stable.',
    ]);
  });

  it('waits for the first fix', () => {
    const session = createSession({ findRoute: findOnGraph });
    navigateHome(session, [0, 0]);
    expect(session.view.guidanceStatus).toBe('rerouting');
    stayAt(session, [900, 0], 1);

    expect(session.view).toMatchObject({ guidanceStatus: 'guiding', isHeadingHome: true });
  });

  it('does not take a cached fix at the stable for the arrival', () => {
    const session = createSession({ findRoute: findOnGraph });
    navigateHome(session, [0, 0]);
    session.deliverFixes([createFix([0, 0], -3_600), createFix([900, 0], 1)]);

    expect(session.view.guidanceStatus).toBe('guiding');
  });

  it('resumes a paused ride', () => {
    const session = createSession();
    session.sendEvent({ type: 'pause' });
    navigateHome(session, [0, 0]);

    expect(session.ride.phase).toBe('recording');
  });

  it('needs no route at the stable', () => {
    const session = createSession();
    stayAt(session, [10, 0], 1);
    navigateHome(session, [0, 0]);

    expect(session.view.guidanceStatus).toBe('arrived');
    expect(session.getEffects('findRoute')).toEqual([]);
  });

  it('leads from open ground to the nearest way', () => {
    const session = createSession({ findRoute: findOnGraph });
    stayAt(session, [750, -150], 1);
    navigateHome(session, [0, 0]);
    ridePath(session, [
      [750, -150],
      [750, 0],
      [600, 0],
    ]);

    expect(session.getSpokenTexts()[0]).toMatch(/Head north\./);
    expect(getVibrationCues(session)).toEqual(['left']);
  });

  it('repeats a request that was lost with the process', () => {
    const session = createSession();
    stayAt(session, [900, 0], 1);
    navigateHome(session, [0, 0]);
    session.restartProcess();
    session.advanceTime(1_000);

    expect(session.getEffects('findRoute')).toHaveLength(2);
  });
});

describe('Home to stable without graph and server', () => {
  it.each([1, 2, 3])('follows the own track with turn prompts (GPS error seed %i)', (seed) => {
    const session = createSession({ findRoute: findNothing });
    ridePath(
      session,
      [
        [0, 0],
        [500, 0],
        [500, 500],
        [1_000, 500],
      ],
      { errorM: 5, seed },
    );
    navigateHome(session, [0, 0]);
    expect(session.view.guidanceStatus).toBe('backtracking');
    ridePath(
      session,
      [
        [1_000, 500],
        [500, 500],
        [500, 0],
        [0, 0],
      ],
      { errorM: 5, seed: seed + 10 },
    );

    expect(getVibrationCues(session)).toEqual(['left', 'right']);
    expect(session.view.guidanceStatus).toBe('arrived');
  });

  it('gives a bearing, labelled as not a route, when there is no track', () => {
    const session = createSession({ findRoute: findNothing });
    stayAt(session, [0, 2_000], 1);
    navigateHome(session, [0, 0]);
    stayAt(session, [0, 2_000], 120);

    expect(session.view.bearing).toEqual({ bearingDeg: 180, distanceM: expect.closeTo(2_000, 0) });
    expect(session.getSpokenTexts()).toEqual([
      'The stable is 2.0 kilometres to the south. This is a straight line, not a route.',
    ]);
  });

  it('changes to a bearing where the track ends short of the stable', () => {
    const session = createSession({ findRoute: findNothing });
    ridePath(session, [
      [600, 0],
      [1_000, 0],
    ]);
    navigateHome(session, [0, 0]);
    ridePath(session, [
      [1_000, 0],
      [550, 0],
    ]);
    expect(session.view.guidanceStatus).toBe('bearing');
    ridePath(session, [
      [550, 0],
      [0, 0],
    ]);

    expect(session.view.guidanceStatus).toBe('arrived');
  });

  it('replaces the bearing with a route once one is found', () => {
    let findRoute = findNothing;
    const session = createSession({ findRoute: (request) => findRoute(request) });
    stayAt(session, [900, 0], 1);
    navigateHome(session, [0, 0]);
    findRoute = findOnGraph;
    stayAt(session, [900, 0], 30);

    expect(session.view).toMatchObject({ guidanceStatus: 'guiding', bearing: null });
  });
});

describe('restoring guidance', () => {
  it('follows a stored route that is newer than the stored state', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
      findRoute: findOnGraph,
    });
    const staleRide = session.ride;
    leaveRouteAt(session, 300);

    expect(restoreRide(staleRide, session.route).ride.guidance.progress).toMatchObject({
      routeRevision: session.route.revision,
      progressM: 0,
    });
  });

  it('continues as a free ride when the route cannot be read', () => {
    const session = createSession({
      route: createRoute([
        [0, 0],
        [1_800, 0],
      ]),
    });

    expect(restoreRide(session.ride, null).ride).toMatchObject({
      phase: 'recording',
      guidance: null,
    });
  });

  it('requests the route home again when it cannot be read', () => {
    const session = createSession({ findRoute: findOnGraph });
    stayAt(session, [900, 0], 1);
    navigateHome(session, [0, 0]);

    expect(restoreRide(session.ride, null).ride.guidance.mode).toBe('awaitingRoute');
  });
});
