import { SECOND_MS } from '@hoofway/core';
import { buildTestGraphBytes, createGridWays } from '../../../../dev/routing/testGraph';
import { selectActiveRide, selectFollowedRoute } from '../../store/rideSelectors';
import { createFakeMapServer } from '../offline/testing/fakeMapServer';
import { getRideView } from '../ride/rideView';
import { launchOnboardedPhone, STABLE, type TestPhone } from './testing/testPhone';
import { createCornerRoute, createStraightRoute } from './testing/testRoutes';

const CORNER_PLAN = {
  type: 'route',
  route: createCornerRoute(),
  routeId: null,
  routeName: null,
} as const;

function getGuidanceStatus(phone: TestPhone) {
  return getRideView(phone.select(selectActiveRide)!, phone.clock.getTimeMs()).guidanceStatus;
}

function createBundledGrid() {
  const server = createFakeMapServer();
  const ways = createGridWays({ size: 3, spacingM: 400 });
  server.graphBytes = buildTestGraphBytes({ ways, origin: STABLE });
  return server.createBundledRegion();
}

async function rideOutAndNavigateHome(phone: TestPhone) {
  await phone.startRide();
  await phone.rideNorth(100);
  await phone.runtime.ride.navigateHome();
  await phone.clock.advance(0);
}

describe('Home to stable', () => {
  it("uses the phone's graph without asking the server", async () => {
    const phone = await launchOnboardedPhone({ bundledRegion: createBundledGrid() });

    await rideOutAndNavigateHome(phone);

    expect(getGuidanceStatus(phone)).toBe('guiding');
    expect(phone.device.outputs.getSpokenTexts().at(-1)).toContain('Heading home');
    expect(phone.getRequests('/routes')).toEqual([]);
  });

  it('asks the server when the phone has no graph', async () => {
    const phone = await launchOnboardedPhone();
    phone.backend.setHandler('POST /routes', () => ({
      status: 200,
      body: createStraightRoute([phone.getPosition(), STABLE]),
    }));

    await rideOutAndNavigateHome(phone);

    expect(getGuidanceStatus(phone)).toBe('guiding');
  });

  it("follows the rider's own track after the server's 3 s timeout", async () => {
    const phone = await launchOnboardedPhone();
    phone.backend.setMode('slow');
    await rideOutAndNavigateHome(phone);
    await phone.clock.advance(2 * SECOND_MS);
    expect(getGuidanceStatus(phone)).toBe('rerouting');

    await phone.clock.advance(SECOND_MS);

    expect(getGuidanceStatus(phone)).toBe('backtracking');
  });

  it('gives a bearing when there is no graph, server or track', async () => {
    const phone = await launchOnboardedPhone();
    await phone.setOnline(false);
    await phone.rideNorth(100);

    await phone.startRide({ type: 'home' });
    await phone.standStill(1);

    expect(getGuidanceStatus(phone)).toBe('bearing');
    expect(phone.select(selectFollowedRoute)).toBeNull();
  });
});

describe('a planned route', () => {
  it('keeps the same reference between fixes', async () => {
    const phone = await launchOnboardedPhone();
    await phone.startRide(CORNER_PLAN);
    const route = phone.select(selectFollowedRoute);

    await phone.rideNorth(20);

    expect(route?.points).toEqual(CORNER_PLAN.route.points);
    expect(phone.select(selectFollowedRoute)).toBe(route);
  });

  it('is shared with the watchers', async () => {
    const phone = await launchOnboardedPhone();

    const { shareToken } = await phone.startRide(CORNER_PLAN);

    const { routePoints } = phone.backend.getRide(shareToken)!.lastRideRequest!;
    expect(routePoints).toEqual(CORNER_PLAN.route.points);
  });

  it('continues after a kill without repeating a prompt', async () => {
    const phone = await launchOnboardedPhone();
    await phone.startRide(CORNER_PLAN);
    await phone.rideNorth(60);

    await phone.relaunch();
    await phone.rideNorth(40);

    const texts = phone.device.outputs.getSpokenTexts();
    expect(texts.filter((text) => /turn right/i.test(text))).toHaveLength(2);
    expect(phone.device.outputs.getVibrationCues()).toEqual(['right']);
  });

  it("is rejoined over the phone's graph after a wrong turn", async () => {
    const phone = await launchOnboardedPhone({ bundledRegion: createBundledGrid() });
    await phone.setOnline(false);
    await phone.startRide(CORNER_PLAN);

    await phone.rideEast(30);

    expect(phone.device.outputs.getVibrationCues()).toContain('offRoute');
    expect(phone.device.outputs.getSpokenTexts().join(' ')).toContain('New route.');
  });
});
