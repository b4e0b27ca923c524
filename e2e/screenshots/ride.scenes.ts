import {
  endRideWithOrphanedAlarm,
  getAlarmLink,
  orphanAlarm,
  raiseAlarm,
  rideDemoRoute,
} from './rideSetup';
import type { Scene } from './scene';

/** A scene that begins some way into the demo loop. */
function createScene(name: string, run?: Scene['run'], setup: Partial<Scene> = {}): Scene {
  return {
    ...setup,
    name,
    async run(context) {
      await rideDemoRoute(context);
      await run?.(context);
    },
  };
}

const ROUTE_REQUESTS = '**/routes';

export const scenes: Scene[] = [
  createScene('ride-guided'),
  { name: 'ride-waiting-for-gps', position: null, run: ({ phone }) => phone.startRide() },
  {
    name: 'ride-free',
    async run({ phone, demoData }) {
      await phone.startRide({ type: 'free' }, false);
      await phone.ridePath(demoData.routes[0].route.points.slice(0, 20));
    },
  },
  createScene('ride-paused', ({ phone }) => phone.longPress('Pause')),
  createScene('ride-short-press', ({ phone }) => phone.tap('End')),
  createScene('ride-off-route', async ({ phone }) => {
    await phone.rideOffRoute(10);
    for (let second = 0; second < 120; second++) {
      if ((await phone.getActiveRide())?.guidance?.mode === 'offRoute') return;
      await phone.advance(1);
    }
  }),
  createScene(
    'ride-rerouting',
    async ({ phone }) => {
      await phone.page.route(ROUTE_REQUESTS, () => undefined);
      await phone.longPress('Home to stable');
    },
    { hasBundledRegion: false },
  ),
  createScene(
    'ride-retracing',
    async ({ phone }) => {
      await phone.page.route(ROUTE_REQUESTS, (request) => request.abort());
      await phone.longPress('Home to stable');
      await phone.ride(20);
    },
    { hasBundledRegion: false },
  ),
  createScene('ride-arrived', async ({ phone }) => {
    await phone.longPress('Home to stable');
    await phone.rideToDestination();
  }),
  createScene('ride-offline', async ({ phone }) => {
    await phone.setOnline(false);
    await phone.ride(20);
  }),
  createScene('ride-gps-lost', async ({ phone }) => {
    await phone.setPosition(null);
    await phone.advance(40);
  }),
  {
    name: 'ride-bearing',
    position: { lat: 53.4, lon: -7.9 },
    async run({ phone }) {
      await phone.startRide({ type: 'home' });
      await phone.stayStationary(5);
    },
  },
  createScene('ride-low-battery', ({ phone }) => phone.setBatteryStatus({ levelPct: 12 })),
  createScene('ride-options', async ({ phone }) => {
    await phone.tap(/Ride options/);
    await phone.getByRole('switch', 'Return time').click();
  }),
  createScene('ride-share-failed', async ({ phone }) => {
    await phone.evaluate(({ device }) => device.outputs.setSharingFailing(true));
    await phone.tap(/Ride options/);
    await phone.tap('Share live link');
  }),
  createScene('ride-emergency-call', ({ phone }) => phone.longPress('SOS'), {
    seedData: { contacts: [] },
  }),
  createScene('ride-resume-prompt', ({ phone }) => phone.relaunch()),
  createScene('countdown', async ({ phone }) => {
    await phone.setScreenOn(false);
    await phone.stayStationary(620);
    await phone.setScreenOn(true);
  }),
  createScene('alarm-waiting-for-signal', async ({ phone }) => {
    await phone.setOnline(false);
    await phone.longPress('SOS');
  }),
  createScene('alarm-not-sent', async ({ phone }) => {
    const json = {
      error: { code: 'no_alarm_recipient', message: 'No contact is reachable.' },
      deliveries: [],
    };
    const headers = { 'access-control-allow-origin': '*' };
    await phone.page.route('**/alarm', (request) =>
      request.fulfill({ status: 422, json, headers }),
    );
    await phone.longPress('SOS');
  }),
  { name: 'alarm-not-delivered', run: raiseAlarm },
  {
    name: 'alarm-acknowledged',
    async run(context) {
      await raiseAlarm(context);
      const watcherPage = await context.phone.openLink(await getAlarmLink(context));
      await watcherPage.getByRole('button', { name: "I'm on my way" }).click();
      await watcherPage.getByText(/is on the way/).waitFor();
      await watcherPage.close();
      await context.phone.stayStationary(20);
    },
  },
  {
    name: 'alarm-cancel-unconfirmed',
    async run(context) {
      await raiseAlarm(context);
      await context.phone.setOnline(false);
      await context.phone.longPress('Cancel alarm');
    },
  },
  {
    name: 'alarm-orphaned-restored',
    async run(context) {
      await orphanAlarm(context);
      await context.phone.relaunch();
      await context.phone.getByRole('button', 'Cancel alarm').waitFor();
    },
  },
  {
    name: 'alarm-orphaned-summary',
    async run(context) {
      const { phone } = context;
      await orphanAlarm(context);
      await phone.setOnline(false);
      await phone.relaunch();
      await phone.tap('Finish and save');
      await phone.setOnline(true);
      await phone.getByRole('button', 'Cancel alarm').waitFor();
    },
  },
  { name: 'alarm-orphaned-home', run: endRideWithOrphanedAlarm },
  {
    name: 'alarm-orphaned-confirm',
    async run(context) {
      await endRideWithOrphanedAlarm(context);
      await context.phone.tap('Cancel alarm');
    },
  },
  {
    name: 'alarm-orphaned-cancel-unconfirmed',
    async run(context) {
      await endRideWithOrphanedAlarm(context);
      await context.phone.setOnline(false);
      await context.phone.tap('Cancel alarm');
      await context.phone.tap("I'm OK, cancel alarm");
    },
  },
  {
    name: 'alarm-orphaned-next-ride',
    async run(context) {
      await endRideWithOrphanedAlarm(context);
      await context.phone.startRide();
    },
  },
];
