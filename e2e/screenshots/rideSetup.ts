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

/** Raises an alarm that reaches the server but not the phone's storage. */
export async function orphanAlarm(context: SceneContext): Promise<void> {
  const { phone } = context;
  await rideDemoRoute(context, 10);
  await phone.evaluate(({ device }) => void device.disk.failWrites());
  const response = phone.page.waitForResponse('**/alarm');
  await phone.longPress('SOS');
  await response;
}

/** Ends on Home, with the banner of the open alarm. */
export async function endRideWithOrphanedAlarm(context: SceneContext): Promise<void> {
  const { phone } = context;
  await orphanAlarm(context);
  await phone.setOnline(false);
  await phone.relaunch();
  await phone.evaluate(({ runtime }) => runtime.ride.endRide());
  await phone.setOnline(true);
  await phone.relaunch();
  await phone.getByRole('button', 'Cancel alarm').waitFor();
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
