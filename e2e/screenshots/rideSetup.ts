import type { SceneContext } from './scene';

/** Starts the first demo loop and follows it for `durationSec`. */
export async function rideDemoRoute(
  { phone, demoData }: SceneContext,
  durationSec = 240,
): Promise<void> {
  const { name, route } = demoData.routes[0];
  await phone.startRide({ type: 'route', route, routeId: null, routeName: name });
  // The app renders nothing while the screen is off, which makes this much faster.
  await phone.setScreenOn(false);
  await phone.ride(durationSec);
  await phone.setScreenOn(true);
}

export async function raiseAlarm(context: SceneContext): Promise<void> {
  await rideDemoRoute(context);
  await context.phone.longPress('SOS');
}

/** The watcher link, with its acknowledgement key, from this ride's alarm mail. */
export async function getAlarmLink({ phone, server }: SceneContext): Promise<string> {
  const shareLink = await phone.getShareLink();
  await server.runBackgroundJobs();
  const link = server.smtp
    .getMessages()
    .flatMap(({ links }) => links)
    .find((candidate) => candidate.startsWith(`${shareLink}#ack=`));
  if (!link) throw new Error(`No alarm mail links to ${shareLink}.`);
  return link;
}
