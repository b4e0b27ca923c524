import { createRouteGpxFile } from '../../mobile/src/lib/gpx/writeGpx';
import type { Scene, SceneContext } from './scene';

function openRoute({ phone }: SceneContext) {
  return phone.tap(/^Forest edge/);
}

function openOptions({ phone }: SceneContext) {
  return phone.tap(/^Options for Meadow loop/);
}

const routeScenes: Scene[] = [
  { name: 'routes-list' },
  { name: 'routes-empty', seedData: { routes: [], rides: [] } },
  { name: 'routes-offline', run: ({ phone }) => phone.setOnline(false) },
  { name: 'routes-options', run: openOptions },
  {
    name: 'routes-rename',
    async run(context) {
      await openOptions(context);
      await context.phone.tap('Rename');
    },
  },
  {
    name: 'routes-delete',
    async run(context) {
      await openOptions(context);
      await context.phone.tap('Delete');
    },
  },
  {
    name: 'routes-import-failed',
    async run({ phone }) {
      await phone.pickFile('Import GPX', 'page.gpx', '<html></html>');
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'routes-import-progress',
    async run({ phone }) {
      await phone.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
      await phone.pickFile('Import GPX', 'Summer trek, all six days.gpx', '<gpx/>');
      await phone.getByRole('progressbar', 'Importing').waitFor();
    },
  },
  { name: 'routes-detail', run: openRoute },
  {
    name: 'routes-detail-imported',
    async run({ phone, demoData }) {
      const { name, route } = demoData.routes[0];
      const file = createRouteGpxFile(name, route);
      await phone.pickFile('Import GPX', file.name, file.text);
      await phone.getByText('Followed as drawn').waitFor();
    },
  },
  {
    name: 'routes-detail-failed',
    async run(context) {
      await context.phone.evaluate(({ device }) => void device.disk.failReads('sqlite'));
      await openRoute(context);
    },
  },
  {
    name: 'routes-detail-loading',
    async run(context) {
      await context.phone.evaluate(
        ({ device }) =>
          void device.disk.intercept(({ store }) =>
            store === 'sqlite' ? new Promise(() => {}) : undefined,
          ),
      );
      await openRoute(context);
    },
  },
  { name: 'routes-detail-deleted', url: '/routes/deleted' },
];

export const scenes = routeScenes.map((scene) => ({ url: '/routes', ...scene }));
