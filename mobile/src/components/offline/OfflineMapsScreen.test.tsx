import { screen } from '@testing-library/react-native';
import { neverRespond, OUTSIDE_COVERAGE } from '../../lib/offline/testing/fakeMapServer';
import { fillField, getHeading, pressButton } from '../../testing/userActions';
import { OfflineMapsScreen } from './OfflineMapsScreen';
import { downloadStableArea, PLACE, renderWithMaps } from './testing/renderWithMaps';

const renderScreen = (options) => renderWithMaps(OfflineMapsScreen, options);
const renderStoredArea = (options) => renderScreen({ prepare: downloadStableArea, ...options });

test('shows a skeleton while the stored maps load', async () => {
  await renderScreen({
    beforeLaunch: ({ disk }) =>
      disk.intercept(({ store }) => store === 'fileSystem' && neverRespond()),
  });
  expect(screen.getByRole('progressbar', { name: 'Getting your maps ready' })).toBeVisible();
});

test('recovers from a failed load on "Try again"', async () => {
  let removeFault;
  const app = await renderScreen({
    beforeLaunch: ({ disk }) => (removeFault = disk.failReads('fileSystem')),
  });
  expect(getHeading("Your maps couldn't be opened")).toBeVisible();
  removeFault();
  await pressButton(app, 'Try again');
  expect(getHeading('Around your stable')).toBeVisible();
});

test('shows the empty state without a stable or a map', async () => {
  await renderScreen({ stable: null });
  expect(getHeading('No maps yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add an area' })).toBeEnabled();
});

test('lists the bundled region without Update or Delete', async () => {
  await renderScreen({ hasBundledRegion: true });
  expect(getHeading('Included with Hoofway')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Update|Delete/ })).toBeNull();
});

test('explains the line styles of the map', async () => {
  await renderScreen();
  expect(getHeading('Map key')).toBeVisible();
  expect(screen.getByText('No horses')).toBeVisible();
});

test('shows the new data date after an update', async () => {
  const app = await renderStoredArea();
  app.server.clip = { ...app.server.clip, extractTimestamp: '2026-05-02T12:00:00Z' };
  await pressButton(app, 'Update');
  expect(screen.getByText('Map data from 2 May 2026')).toBeVisible();
});

test('keeps the area when its update is cancelled', async () => {
  const app = await renderStoredArea();
  app.server.interceptBatch = neverRespond;
  await pressButton(app, 'Update');
  await pressButton(app, 'Cancel update');
  expect(screen.getByText('Map data from 14 Mar 2026')).toBeVisible();
});

test('deletes an area after confirmation, and offers it again', async () => {
  const app = await renderStoredArea();
  await pressButton(app, 'Delete');
  expect(app.runtime.offlineMaps.getState().areas).toHaveLength(1);
  await pressButton(app, 'Delete map');
  expect(screen.getByRole('button', { name: 'Download about 23 MB' })).toBeEnabled();
});

test('tells the area of a previous stable from that of the current one', async () => {
  await renderStoredArea({ stable: OUTSIDE_COVERAGE });
  expect(getHeading('Around your old stable')).toBeVisible();
  expect(getHeading('Around your stable')).toBeVisible();
});

test('adds the area around a searched place', async () => {
  const app = await renderScreen({ stable: null });
  await pressButton(app, 'Add an area');
  await fillField(app, 'Search for a place or postal code', 'Has');
  await screen.findByRole('button', { name: PLACE.name });
  await pressButton(app, PLACE.name);
  await pressButton(app, 'Download about 23 MB');
  await pressButton(app, 'Done');
  expect(getHeading('Around Haslach')).toBeVisible();
});
