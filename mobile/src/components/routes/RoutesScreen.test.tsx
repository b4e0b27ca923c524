import { offsetPoint } from '@hoofway/core';
import { act, screen } from '@testing-library/react-native';
import { selectFollowedRoute } from '../../store/rideSelectors';
import { renderApp } from '../../testing/renderApp';
import { fillField, getHeading, pressButton } from '../../testing/userActions';
import { createRoute } from './testing/createRoute';

const ROUTE = createRoute();
const GPX = `<gpx><trk><name>Heath</name><trkseg>
  <trkpt lat="48.6" lon="8.85"/><trkpt lat="48.61" lon="8.85"/>
</trkseg></trk></gpx>`;

function renderRoutes(route = ROUTE) {
  return renderApp({
    url: '/routes',
    prepare: ({ runtime }) => runtime.routes.saveRoute('Mill ride', route),
  });
}

async function selectOption(app, name: string) {
  await pressButton(app, 'Options for Mill ride');
  await pressButton(app, name);
}

async function importFile(text: string) {
  const app = await renderApp({ url: '/routes' });
  app.device.filePicker.queueFile('file.gpx', new TextEncoder().encode(text));
  await pressButton(app, 'Import GPX');
}

/** Starts an import whose file is read once the returned `finishReading` is called. */
async function startSlowImport() {
  const app = await renderApp({ url: '/routes' });
  const bytes = new TextEncoder().encode(GPX);
  let resolveBytes;
  jest.spyOn(app.device.adapters.filePicker, 'pickFile').mockResolvedValue({
    name: 'heath.gpx',
    sizeBytes: bytes.length,
    readBytes: () => new Promise((resolve) => (resolveBytes = resolve)),
  });
  await pressButton(app, 'Import GPX');
  async function finishReading() {
    resolveBytes(bytes);
    await app.advanceClock();
  }
  return { app, finishReading };
}

describe('list', () => {
  test('the empty state leads to the planner', async () => {
    await pressButton(await renderApp({ url: '/routes' }), 'Plan your first route');
    expect(getHeading('Where do you start?')).toBeOnTheScreen();
  });

  test('a row has name, date, distance and time', async () => {
    await renderRoutes();
    expect(
      screen.getByRole('button', { name: /^Mill ride, [89] May 2026, 3.2 km, 25 min$/ }),
    ).toBeOnTheScreen();
  });

  test('offline, a strip says that saved routes still work', async () => {
    const app = await renderRoutes();
    act(() => app.device.network.setOnline(false));
    expect(screen.getByRole('alert')).toHaveTextContent(/Saved routes still work/);
  });

  test('Rename changes the row', async () => {
    const app = await renderRoutes();
    await selectOption(app, 'Rename');
    await fillField(app, 'Route name', 'River ride');
    await pressButton(app, 'Save name');
    expect(screen.getByRole('button', { name: /^River ride/ })).toBeOnTheScreen();
  });

  test('closing Rename asks before it discards a typed name', async () => {
    const app = await renderRoutes();
    await selectOption(app, 'Rename');
    await fillField(app, 'Route name', 'River ride');
    await pressButton(app, 'Close');
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deleted route stays gone after a restart', async () => {
    const app = await renderRoutes();
    await selectOption(app, 'Delete');
    await pressButton(app, 'Delete route');
    expect(getHeading('No routes yet')).toBeOnTheScreen();
    await app.relaunch();
    await pressButton(app, 'Routes', 'tab');
    expect(getHeading('No routes yet')).toBeOnTheScreen();
  });

  test('Start ride follows the route', async () => {
    const app = await renderRoutes();
    await selectOption(app, 'Start ride');
    expect(selectFollowedRoute(app.runtime.store.getState()).points).toHaveLength(
      ROUTE.points.length,
    );
  });
});

describe('GPX', () => {
  test('an export goes to the share sheet', async () => {
    const app = await renderRoutes();
    await selectOption(app, 'Export as GPX');
    expect(JSON.stringify(app.device.outputs.getEntries('shareFile'))).toContain(
      '<name>Mill ride</name>',
    );
  });

  test('an import opens as a route without an unpaved share', async () => {
    await importFile(GPX);
    expect(getHeading('Heath')).toBeOnTheScreen();
    expect(screen.getByText(/Followed as drawn/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Unpaved/)).toBeNull();
  });

  test('an import that leaves out a track says so', async () => {
    const distantTrack =
      '<trk><trkseg><trkpt lat="50" lon="9"/><trkpt lat="50.001" lon="9"/></trkseg></trk>';
    await importFile(GPX.replace('</gpx>', `${distantTrack}</gpx>`));
    expect(screen.getByText(/The longest was imported/)).toBeOnTheScreen();
  });

  test('a running import shows its file and its progress', async () => {
    await startSlowImport();
    expect(screen.getByText('heath.gpx')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  });

  test('a cancelled import saves nothing and reports no failure', async () => {
    const { app, finishReading } = await startSlowImport();
    await pressButton(app, 'Cancel import');
    await finishReading();
    expect(getHeading('No routes yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an import that finishes behind another tab does not open its route', async () => {
    const { app, finishReading } = await startSlowImport();
    await pressButton(app, 'History', 'tab');
    await finishReading();
    await pressButton(app, 'Routes', 'tab');
    expect(screen.getByRole('button', { name: /^Heath/ })).toBeOnTheScreen();
  });

  test('a file that is not GPX gets a message and saves nothing', async () => {
    await importFile('<html></html>');
    expect(screen.getByRole('alert')).toHaveTextContent(/GPX/);
    expect(getHeading('No routes yet')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows the line and the figures', async () => {
    await pressButton(await renderRoutes(), /^Mill ride/);
    expect(screen.getByTestId('map-line-route').props.points).toHaveLength(ROUTE.points.length);
    expect(screen.getByLabelText('Unpaved: 86 %')).toBeOnTheScreen();
  });

  test("connects a route to the rider's point and says how far short it ends", async () => {
    const end = offsetPoint(ROUTE.points.at(-1), 300, 0);
    const route = { ...ROUTE, requestedEndpoints: { start: ROUTE.points[0], end } };
    await pressButton(await renderRoutes(route), /^Mill ride/);
    expect(screen.getByTestId('map-line-connector-0').props.points.at(-1)).toEqual(end);
    expect(screen.getByText(/Ends 300 m short of your point/)).toBeOnTheScreen();
  });

  test('a failed read can be repeated', async () => {
    const app = await renderRoutes();
    const restoreReads = app.device.disk.failReads('sqlite');
    await pressButton(app, /^Mill ride/);
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeDisabled();
    restoreReads();
    await pressButton(app, 'Try again');
    expect(screen.getByRole('button', { name: 'Start ride' })).toBeEnabled();
  });

  test('deleting returns to the list', async () => {
    const app = await renderRoutes();
    for (const name of [/^Mill ride/, 'Options', 'Delete', 'Delete route'])
      await pressButton(app, name);
    expect(getHeading('No routes yet')).toBeOnTheScreen();
  });

  test('an unknown id says that the route is gone', async () => {
    await renderApp({ url: '/routes/unknown' });
    expect(getHeading('Route deleted')).toBeOnTheScreen();
  });
});
