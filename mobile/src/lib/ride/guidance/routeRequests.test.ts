import { restoreRide } from '../engine';
import {
  createFix,
  createRoute,
  createSession,
  getVibrationCues,
  ridePath,
  stayAt,
} from '../testing/fixtures';
import { findNothing, findOnGraph, leaveRouteAt, navigateHome } from '../testing/routeFixtures';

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
