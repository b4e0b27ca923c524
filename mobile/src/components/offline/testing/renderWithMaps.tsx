import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createFakeDevice } from '../../../../../dev/fakes/createFakeDevice';
import { AppProviders } from '../../../AppProviders';
import { CENTER, createFakeMapServer } from '../../../lib/offline/testing/fakeMapServer';
import { createRuntime } from '../../../lib/runtime/createRuntime';
import { setStable } from '../../../store/profileSlice';
import { OfflineMapsScreen } from '../OfflineMapsScreen';

export const PLACE = {
  ...CENTER,
  name: 'Haslach',
  description: 'Village',
  placeType: 'settlement',
};

export async function downloadStableArea({ device, runtime }) {
  await runtime.offlineMaps.downloadArea({ name: null, center: CENTER, sizeBytes: 23e6 });
  await device.clock.advance(0);
}

/**
 * Renders `Component` as the first route, on the real runtime and the fake map server.
 * `beforeLaunch` runs before the runtime exists, and `prepare` before the first render.
 */
export async function renderWithMaps(
  Component,
  { stable = CENTER, hasBundledRegion = false, beforeLaunch, prepare } = {},
) {
  const server = createFakeMapServer();
  const device = createFakeDevice({
    bundledRegion: hasBundledRegion ? server.createBundledRegion() : undefined,
    http: async (config) =>
      config.url === '/places' ? { status: 200, data: { places: [PLACE] } } : server.http(config),
  });
  beforeLaunch?.(device);
  const runtime = createRuntime(device.adapters);
  await runtime.ready;
  if (stable) runtime.store.dispatch(setStable(stable));
  await prepare?.({ device, runtime, server });

  const wrapper = ({ children }) => (
    <AppProviders adapters={device.adapters} runtime={runtime}>
      {children}
    </AppProviders>
  );
  renderRouter({ index: Component, 'offline-maps': OfflineMapsScreen }, { wrapper });
  const advanceClock = () => act(() => device.clock.advance(0));
  await advanceClock();
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { device, runtime, server, user, advanceClock };
}
