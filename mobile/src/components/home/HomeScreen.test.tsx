import { act, screen } from '@testing-library/react-native';
import { selectActiveRide } from '../../store/rideSelectors';
import { renderApp, STABLE } from '../../testing/renderApp';
import { getHeading, pressButton } from '../../testing/userActions';

const getRide = (app) => selectActiveRide(app.runtime.store.getState());

test('shows the rider and the stable on the map', async () => {
  const app = await renderApp();
  await act(() => app.device.location.emitPosition(STABLE));
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stable')).toBeOnTheScreen();
});

test('a fix does not re-render the buttons', async () => {
  const app = await renderApp();
  const getButtonProps = () => screen.getByRole('button', { name: 'Start ride' }).props;
  const propsBefore = getButtonProps();
  await act(() => app.device.location.emitPosition(STABLE));
  expect(getButtonProps()).toBe(propsBefore);
});

test('names who gets the alarm', async () => {
  await renderApp();
  expect(screen.getByText('Alarm goes to Tom')).toBeOnTheScreen();
});

test('a banner leads to Contacts when no contact is set', async () => {
  const app = await renderApp({ contacts: [] });
  await pressButton(app, 'Add a contact');
  expect(getHeading('No contacts yet')).toBeOnTheScreen();
});

test.each([
  [{ foregroundLocation: 'blocked' }, /needs your location/, 'app'],
  [{ backgroundLocation: 'blocked' }, /Tracking stops when the screen is off/, 'app'],
  [{ isLocationPrecise: false }, /precise location/, 'app'],
  [{ isLocationServiceEnabled: false }, /Location is switched off/, 'locationServices'],
  [{ canScheduleExactAlarms: false }, /Alarms & reminders/, 'exactAlarms'],
])('a banner explains %o and opens the system settings', async (permissions, expected, page) => {
  const app = await renderApp({
    prepare: ({ device, runtime }) => {
      device.permissions.setPermissions(permissions);
      return runtime.refreshDeviceStatus();
    },
  });
  await pressButton(app, expected);
  expect(app.device.outputs.getEntries('openSystemSettings')).toMatchObject([{ page }]);
});

test('says when the phone is offline', async () => {
  await renderApp({ prepare: ({ device }) => device.network.setOnline(false) });
  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

test('says when the rider is outside coverage', async () => {
  await renderApp({
    prepare: ({ backend }) =>
      backend.setHandler('GET /regions', () => ({ status: 200, body: { regions: [] } })),
  });
  expect(screen.getByRole('alert')).toHaveTextContent(/no map for this area/);
});

test('one tap starts a ride with the alarm on', async () => {
  const app = await renderApp();
  await pressButton(app, 'Start ride');
  expect(getRide(app)).toMatchObject({ phase: 'recording', alarmEnabled: true });
});

test('without a contact, a ride starts only without the alarm', async () => {
  const app = await renderApp({ contacts: [] });
  await pressButton(app, 'Start ride');
  await pressButton(app, 'Start without alarm');
  expect(getRide(app).alarmEnabled).toBe(false);
});

test('a ride cannot start without location permission', async () => {
  const app = await renderApp();
  app.device.permissions.setPermissions({ foregroundLocation: 'blocked' });
  await pressButton(app, 'Start ride');
  expect(getHeading('Location is needed')).toBeOnTheScreen();
  expect(getRide(app)).toBeNull();
});

test('the sheet for switched-off location opens the location switch', async () => {
  const app = await renderApp();
  app.device.permissions.setPermissions({ isLocationServiceEnabled: false });
  await pressButton(app, 'Start ride');
  await app.user.press(screen.getAllByRole('button', { name: 'Open settings' }).at(-1));
  expect(app.device.outputs.getEntries('openSystemSettings')).toMatchObject([
    { page: 'locationServices' },
  ]);
});

test('the warning about exact alarms ends when the rider returns with them allowed', async () => {
  const app = await renderApp();
  app.device.permissions.setPermissions({ canScheduleExactAlarms: false });
  await pressButton(app, 'Start ride');
  expect(screen.getByRole('button', { name: 'Start anyway' })).toBeOnTheScreen();

  await act(async () => app.device.appState.setForeground(false));
  app.device.permissions.setPermissions({ canScheduleExactAlarms: true });
  await act(async () => app.device.appState.setForeground(true));

  expect(screen.getByRole('button', { name: 'Start now' })).toBeOnTheScreen();
});

test.each([
  [{ levelPct: 12 }, /battery is low/],
  [{ isLowPowerMode: true }, /Power saving is on/],
])('warns before a ride with battery status %o', async (status, expected) => {
  const app = await renderApp();
  app.device.battery.setStatus(status);
  await pressButton(app, 'Start ride');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Home to stable opens the stable setup when none is set', async () => {
  const app = await renderApp({ stable: null });
  await pressButton(app, 'Home to stable');
  expect(getHeading('Your stable')).toBeOnTheScreen();
});

test('Home to stable starts a recorded ride towards the stable', async () => {
  const app = await renderApp();
  await pressButton(app, 'Home to stable');
  expect(getRide(app).guidance.stable).toEqual(STABLE);
});
