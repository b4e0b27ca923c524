import { act, screen } from '@testing-library/react-native';
import {
  CENTER,
  failWithNetworkError,
  interceptAfterBatches,
  neverRespond,
  OUTSIDE_COVERAGE,
} from '../../lib/offline/testing/fakeMapServer';
import { updateSettings } from '../../store/settingsSlice';
import { pressButton } from '../../testing/userActions';
import { OfflineAreaOffer } from './OfflineAreaOffer';
import { renderWithMaps } from './testing/renderWithMaps';

const DOWNLOAD_LABEL = 'Download about 23 MB';

const renderOffer = ({ center = CENTER, ...options } = {}) =>
  renderWithMaps(() => <OfflineAreaOffer center={center} />, options);
const renderOffline = () =>
  renderOffer({ beforeLaunch: (device) => device.network.setOnline(false) });

async function renderInterruptedDownload(interceptBatch) {
  const app = await renderOffer();
  interceptAfterBatches(app.server, 1, interceptBatch);
  await pressButton(app, DOWNLOAD_LABEL);
  return app;
}

test('offers 15 km around the stable with the size', async () => {
  await renderOffer();
  expect(screen.getByRole('heading', { name: 'Around your stable' })).toBeVisible();
  expect(screen.getByText('15 km in every direction')).toBeVisible();
  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeEnabled();
});

test("states the radius in the rider's units", async () => {
  await renderOffer({
    prepare: ({ runtime }) => runtime.store.dispatch(updateSettings({ units: 'mi' })),
  });
  expect(screen.getByText('9 mi in every direction')).toBeVisible();
});

test('shows a skeleton until the size is known', async () => {
  await renderOffer({ prepare: ({ server }) => (server.http = neverRespond) });
  expect(screen.getByRole('progressbar', { name: 'Checking the size' })).toBeVisible();
});

test('says what still works outside coverage', async () => {
  await renderOffer({ center: OUTSIDE_COVERAGE });
  expect(screen.getByText(/no map of this area yet.*the alarm works/)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('says when the server is unreachable', async () => {
  await renderOffline();
  expect(screen.getByText("Can't reach Hoofway")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('requests the size again when the network returns', async () => {
  const { device } = await renderOffline();
  act(() => device.network.setOnline(true));
  expect(await screen.findByRole('button', { name: DOWNLOAD_LABEL })).toBeEnabled();
});

test('says when the bundled region already covers the stable', async () => {
  await renderOffer({ hasBundledRegion: true });
  expect(screen.getByRole('alert', { name: /already works offline/ })).toBeVisible();
});

test('shows the progress of the download', async () => {
  await renderInterruptedDownload(neverRespond);
  expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({
    now: 33,
  });
});

test('shows the stored area with its data date after the download', async () => {
  await pressButton(await renderOffer(), DOWNLOAD_LABEL);
  expect(screen.getByText(/Works offline/)).toBeVisible();
  expect(screen.getByText('Map data from 14 Mar 2026')).toBeVisible();
});

test('continues a stopped download on "Try again"', async () => {
  const app = await renderInterruptedDownload(failWithNetworkError);
  expect(screen.getByRole('alert', { name: /Can't reach Hoofway/ })).toBeVisible();
  app.server.interceptBatch = () => undefined;
  await pressButton(app, 'Try again');
  expect(screen.getByText(/Works offline/)).toBeVisible();
});

test('offers the area again after a cancelled download', async () => {
  await pressButton(await renderInterruptedDownload(neverRespond), 'Cancel download');
  expect(screen.getByRole('button', { name: DOWNLOAD_LABEL })).toBeEnabled();
});

test('says when the download cannot be stored', async () => {
  const app = await renderOffer();
  app.device.disk.failWrites('fileSystem');
  await pressButton(app, DOWNLOAD_LABEL);
  expect(screen.getByRole('alert', { name: /Free some space/ })).toBeVisible();
});
