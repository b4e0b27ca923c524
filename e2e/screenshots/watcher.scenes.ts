import { MINUTE_MS, type LiveRide } from '@hoofway/core';
import type { Page } from 'playwright-core';
import { getAlarmLink, raiseAlarm, rideDemoRoute } from './rideSetup';
import type { Scene, SceneContext } from './scene';

async function openWatcherPage({ phone }: SceneContext, link?: string): Promise<Page> {
  await phone.advance(15);
  const page = await phone.openLink(link ?? String(await phone.getShareLink()));
  await page.waitForLoadState('networkidle');
  return page;
}

/** A scene that opens the link after `changeRide` has acted on a ride under way. */
function createScene(name: string, changeRide?: Scene['run']): Scene {
  return {
    name: `watcher-${name}`,
    async run(context) {
      await rideDemoRoute(context);
      const link = String(await context.phone.getShareLink());
      await changeRide?.(context);
      return openWatcherPage(context, link);
    },
  };
}

async function openAlarmPage(context: SceneContext): Promise<Page> {
  await raiseAlarm(context);
  return openWatcherPage(context, await getAlarmLink(context));
}

export const scenes: Scene[] = [
  createScene('riding'),
  createScene('paused', ({ phone }) => phone.longPress('Pause')),
  createScene('ended', ({ phone }) => phone.longPress('End')),
  createScene('alarm-cancelled', async ({ phone }) => {
    await phone.longPress('SOS');
    await phone.longPress('Cancel alarm');
  }),
  createScene('no-signal', async ({ phone }) => {
    await phone.page.context().route('**/live', async (request) => {
      const ride: LiveRide = await (await request.fetch()).json();
      const serverTime = new Date(Date.parse(ride.serverTime) + 9 * MINUTE_MS).toISOString();
      await request.fulfill({ json: { ...ride, serverTime } });
    });
  }),
  {
    name: 'watcher-waiting-for-fix',
    position: null,
    async run(context) {
      await context.phone.startRide();
      return openWatcherPage(context);
    },
  },
  { name: 'watcher-alarm', run: openAlarmPage },
  {
    name: 'watcher-alarm-desktop',
    async run(context) {
      const page = await openAlarmPage(context);
      await page.setViewportSize({ width: 1100, height: 760 });
      await page.waitForTimeout(1_000);
      return page;
    },
  },
  {
    name: 'watcher-browser-offline',
    async run(context) {
      await rideDemoRoute(context);
      const page = await openWatcherPage(context);
      await page.context().setOffline(true);
      await page.getByRole('alert').waitFor();
      return page;
    },
  },
  {
    name: 'watcher-unknown-link',
    run: (context) => openWatcherPage(context, `${context.server.url}/watch/${'x'.repeat(22)}`),
  },
  {
    name: 'watcher-unsubscribe',
    run: (context) => openWatcherPage(context, `${context.server.url}/unsubscribe`),
  },
];
