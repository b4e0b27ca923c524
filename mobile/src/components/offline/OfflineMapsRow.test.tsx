import { screen } from '@testing-library/react-native';
import { failWithNetworkError, neverRespond } from '../../lib/offline/testing/fakeMapServer';
import { getHeading, pressButton } from '../../testing/userActions';
import { OfflineMapsRow } from './OfflineMapsRow';
import { downloadStableArea, renderWithMaps } from './testing/renderWithMaps';

const interruptDownload = (interceptBatch) => (app) => {
  app.server.interceptBatch = interceptBatch;
  return downloadStableArea(app);
};

test.each([
  ['No maps on this phone yet', {}],
  ['Map data from 14 Mar 2026', { hasBundledRegion: true }],
  ['Downloading · 0%', { prepare: interruptDownload(neverRespond) }],
  ['Download paused', { prepare: interruptDownload(failWithNetworkError) }],
  [
    "Your maps couldn't be opened",
    { beforeLaunch: (device) => device.disk.failReads('fileSystem') },
  ],
])('shows "%s"', async (subtitle, options) => {
  await renderWithMaps(OfflineMapsRow, options);
  expect(screen.getByRole('button', { name: 'Offline maps' })).toHaveTextContent(subtitle, {
    exact: false,
  });
});

test('opens the offline maps screen', async () => {
  await pressButton(await renderWithMaps(OfflineMapsRow), 'Offline maps');
  expect(getHeading('Offline maps')).toBeVisible();
});
