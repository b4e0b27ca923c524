import type { Scene, SceneContext } from './scene';

function openRide({ phone }: SceneContext) {
  return phone.page
    .getByRole('button', { name: /^Meadow loop/ })
    .first()
    .click();
}

async function completeRide({ phone, demoData }: SceneContext, isOnlineAtEnd: boolean) {
  const { name, route } = demoData.routes[2];
  await phone.startRide({ type: 'route', route, routeId: null, routeName: name });
  await phone.ride(600);
  await phone.setOnline(isOnlineAtEnd);
  await phone.longPress('End');
  await phone.getByRole('heading', 'Ride saved').waitFor();
}

export const scenes: Scene[] = [
  { name: 'history-list', url: '/history' },
  { name: 'history-empty', url: '/history', seedData: { rides: [] } },
  { name: 'history-detail', url: '/history', run: openRide },
  {
    name: 'history-detail-failed',
    url: '/history',
    async run(context) {
      await context.phone.evaluate(({ device }) => void device.disk.failReads('sqlite'));
      await openRide(context);
    },
  },
  {
    name: 'history-delete',
    url: '/history',
    async run(context) {
      await openRide(context);
      await context.phone.tap('Delete ride');
    },
  },
  { name: 'history-summary', run: (context) => completeRide(context, true) },
  { name: 'history-summary-offline', run: (context) => completeRide(context, false) },
];
