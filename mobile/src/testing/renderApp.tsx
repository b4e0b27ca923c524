import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { createFakeBackend } from '../../../dev/fakeBackend/createFakeBackend';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { FakeMapView } from '../../../dev/map/FakeMapView';
import { AppProviders } from '../AppProviders';
import { createRuntime } from '../lib/runtime/createRuntime';
import { saveContact } from '../store/contactsSlice';
import { completeOnboarding, setRiderName, setStable } from '../store/profileSlice';

export const START_TIME_MS = Date.parse('2026-05-09T08:00:00Z');
export const STABLE = { lat: 48.6, lon: 8.85 };
export const TOM = {
  id: 'tom',
  name: 'Tom',
  phoneE164: '+491712345678',
  email: 'tom@example.com',
  getsLiveLink: true,
  getsAlarm: true,
};

const APP_DIRECTORY = path.join(__dirname, '../../app');

/** Dispatches what onboarding stores. */
function onboardRider({ store }, { stable, contacts }) {
  store.dispatch(setRiderName('Anna'));
  if (stable) store.dispatch(setStable(stable));
  for (const contact of contacts) store.dispatch(saveContact(contact));
  store.dispatch(completeOnboarding());
}

/**
 * Renders the whole app on the fake device and fake backend, for Anna with her stable and Tom as
 * her contact. `prepare` runs before the first render. Jest's timers are fake afterwards.
 */
export async function renderApp({
  url = '/',
  isOnboarded = true,
  stable = STABLE,
  contacts = [TOM],
  permissions = undefined,
  prepare = undefined,
} = {}) {
  const clock = createFakeClock(START_TIME_MS);
  const backend = createFakeBackend({ clock });
  const device = createFakeDevice({ clock, http: backend.http, permissions });
  const app = {
    device,
    backend,
    runtime: createRuntime(device.adapters),
    user: null,
    advanceClock,
    relaunch,
  };

  /** Advances the phone's clock, which is separate from Jest's timers. */
  function advanceClock(durationMs = 0) {
    return act(() => clock.advance(durationMs));
  }

  async function renderScreens(initialUrl) {
    const adapters = { ...device.adapters, MapView: FakeMapView };
    const { runtime } = app;
    const wrapper = ({ children }) => (
      <AppProviders adapters={adapters} runtime={runtime}>
        {children}
      </AppProviders>
    );
    const view = renderRouter(APP_DIRECTORY, { initialUrl, wrapper });
    await advanceClock();
    return view;
  }

  /** Kills the app and starts it again over the same stored data. */
  async function relaunch() {
    await advanceClock();
    view.unmount();
    device.relaunchApp();
    app.runtime = createRuntime(device.adapters);
    await app.runtime.ready;
    view = await renderScreens('/');
  }

  await app.runtime.ready;
  if (isOnboarded) onboardRider(app.runtime, { stable, contacts });
  await prepare?.(app);
  let view = await renderScreens(url);
  app.user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return app;
}
