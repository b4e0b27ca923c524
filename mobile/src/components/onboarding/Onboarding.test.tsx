import { act, fireEvent, screen } from '@testing-library/react-native';
import { UNDETERMINED_PERMISSIONS } from '../../../../dev/fakes/permissions';
import { selectStable } from '../../store/profileSlice';
import { renderApp, STABLE } from '../../testing/renderApp';
import { fillField, getHeading, pressButton } from '../../testing/userActions';

const PLACE = {
  name: 'Herrenberg',
  description: 'Town',
  placeType: 'settlement',
  lat: 48.59,
  lon: 8.87,
};

const renderStep = (url) =>
  renderApp({ url, isOnboarded: false, permissions: UNDETERMINED_PERMISSIONS });

async function searchPlaces(app, query) {
  await fillField(app, 'Search for a place or postal code', query);
  act(() => jest.advanceTimersByTime(300));
  await app.advanceClock();
}

async function confirmStable(app) {
  await pressButton(app, 'This is my stable');
  return selectStable(app.runtime.store.getState());
}

test('a fresh install leads through every step to Home', async () => {
  const app = await renderStep('/');
  await pressButton(app, 'Get started');
  await fillField(app, 'Your name', ' Anna ');
  for (const label of [
    'Continue',
    'Later',
    'Continue',
    'Continue',
    'Continue',
    'Got it',
    'Skip for now',
    'Finish',
  ]) {
    await pressButton(app, label);
  }
  expect(getHeading('Ready to ride, Anna')).toBeOnTheScreen();
});

test('the name is required', async () => {
  const app = await renderStep('/name');
  await pressButton(app, 'Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('sets the stable from a search result', async () => {
  const app = await renderStep('/first-stable');
  app.backend.setHandler('GET /places', () => ({ status: 200, body: { places: [PLACE] } }));
  await searchPlaces(app, '71083');
  await pressButton(app, 'Herrenberg');
  expect(await confirmStable(app)).toEqual({ lat: PLACE.lat, lon: PLACE.lon });
});

test('says when a search finds nothing', async () => {
  const app = await renderStep('/first-stable');
  app.backend.setHandler('GET /places', () => ({ status: 200, body: { places: [] } }));
  await searchPlaces(app, 'Atlantis');
  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing found/);
});

test('says why search fails without the server', async () => {
  const app = await renderStep('/first-stable');
  app.backend.setMode('absent');
  await searchPlaces(app, '71083');
  expect(screen.getByRole('button', { name: 'Search again' })).toHaveTextContent(
    /needs a connection/,
  );
});

test('sets the stable by a map tap without the server', async () => {
  const app = await renderStep('/first-stable');
  app.backend.setMode('absent');
  fireEvent(screen.getByLabelText('Map'), 'mapPress', STABLE);
  expect(await confirmStable(app)).toEqual(STABLE);
});

test('sets the stable from the current position', async () => {
  const app = await renderStep('/first-stable');
  await pressButton(app, 'Use my position');
  await act(() => app.device.location.emitPosition(STABLE));
  expect(await confirmStable(app)).toEqual(STABLE);
});

test('explains location before the system asks', async () => {
  const app = await renderStep('/location-permission');
  expect(getHeading('Your location')).toBeOnTheScreen();
  expect(app.device.permissions.requests).toEqual([]);
});

test.each([
  ['/location-permission', ['foregroundLocation', 'backgroundLocation']],
  ['/notification-permission', ['notifications']],
  ['/motion-permission', ['motion']],
])('%s requests %o', async (url, expected) => {
  const app = await renderStep(url);
  await pressButton(app, 'Continue');
  expect(app.device.permissions.requests).toEqual(expected);
});

test('background location is not requested after foreground location is denied', async () => {
  const app = await renderStep('/location-permission');
  app.device.permissions.setAnswer('foregroundLocation', 'denied');
  await pressButton(app, 'Continue');
  expect(app.device.permissions.requests).toEqual(['foregroundLocation']);
});
