import { getDistanceM } from '@hoofway/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { markAddressUnsubscribed } from '../../store/contactsSlice';
import {
  selectActiveRide,
  selectExpectedReturnAtMs,
  selectShareLink,
} from '../../store/rideSelectors';
import { STABLE, START_TIME_MS, TOM } from '../../testing/renderApp';
import { LEFT_TURN_PLAN, renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';

const getRide = (app) => selectActiveRide(app.runtime.store.getState());
const getGroup = (name) => screen.getByRole('group', { name });

describe('guidance panel', () => {
  test('waits for GPS before the first fix', async () => {
    await renderRide({ hasFix: false });
    expect(getGroup(/^Waiting for GPS/)).toBeOnTheScreen();
  });

  test('names a free ride', async () => {
    await renderRide();
    expect(getGroup(/^Free ride/)).toBeOnTheScreen();
  });

  test('shows the next turn and its distance', async () => {
    const app = await renderRide({ plan: LEFT_TURN_PLAN });
    await app.rideTo(0, 100);
    expect(getGroup(/^300 m\. Turn left/)).toBeOnTheScreen();
  });

  test('says when the rider is off route', async () => {
    const app = await renderRide({ plan: LEFT_TURN_PLAN });
    await app.rideTo(100, 0);
    expect(getGroup(/^Off route/)).toBeOnTheScreen();
  });

  test('says that a route is being searched', async () => {
    const app = await renderRide();
    await app.rideTo(0, 200);
    app.backend.setMode('slow');
    await longPressButton(app, 'Home to stable');
    expect(getGroup('Finding a way. Home to your stable')).toBeOnTheScreen();
  });

  test('offers End on arrival', async () => {
    const app = await renderRide({ plan: LEFT_TURN_PLAN });
    await app.rideTo(0, 400);
    await app.rideTo(-300, 400);
    expect(getGroup(/^You've arrived\. Hold End/)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('says when the rider is backtracking', async () => {
    const app = await renderRide();
    await app.rideTo(0, 200);
    app.backend.setMode('absent');
    await longPressButton(app, 'Home to stable');
    expect(screen.getByRole('alert')).toHaveTextContent(/Retracing/);
  });

  test('says when the network is down', async () => {
    const app = await renderRide();
    act(() => app.device.network.setOnline(false));
    await app.advanceClock(16_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/No signal/);
  });

  test('says when the battery is low', async () => {
    const app = await renderRide();
    app.device.battery.setStatus({ levelPct: 12 });
    await act(() => app.runtime.refreshDeviceStatus());
    expect(screen.getByRole('alert')).toHaveTextContent(/Battery at 12 %/);
  });
});

describe('controls', () => {
  test('a short press does not end the ride', async () => {
    const app = await renderRide();
    await pressButton(app, 'End');
    expect(getRide(app).phase).toBe('recording');
  });

  test('a short press explains the long press', async () => {
    const app = await renderRide();
    await pressButton(app, 'End');
    expect(screen.getByText(/Keep holding/)).toBeOnTheScreen();
  });

  test('Pause turns the alarm off and says so', async () => {
    const app = await renderRide();
    await longPressButton(app, 'Pause');
    expect(screen.getByRole('button', { name: /^Alarm off/ })).toBeOnTheScreen();
  });

  test('End opens the summary', async () => {
    const app = await renderRide();
    await app.rideTo(0, 50);
    await longPressButton(app, 'End');
    expect(getHeading('Ride saved')).toBeOnTheScreen();
  });

  test('Home to stable asks for a missing stable and then heads there', async () => {
    const app = await renderRide({ stable: null });
    await longPressButton(app, 'Home to stable');
    fireEvent(screen.getByLabelText('Map'), 'mapPress', STABLE);
    await pressButton(app, 'This is my stable');
    expect(getRide(app).guidance.stable).toEqual(STABLE);
  });

  test('SOS without a contact offers the emergency call', async () => {
    const app = await renderRide({ contacts: [] });
    await longPressButton(app, 'SOS');
    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  test("Android's back button stays on the ride and says how to leave", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderRide();
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => expect(handleBackPress()).toBe(true));
    expect(screen.getByText('To leave the ride, hold End')).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('shares the live link', async () => {
    const app = await renderRide();
    await app.advanceClock();
    await pressButton(app, /Ride options/);
    await pressButton(app, 'Share live link');
    const [entry] = app.device.outputs.getEntries('shareText');
    expect(JSON.stringify(entry)).toContain(selectShareLink(app.runtime.store.getState()));
  });

  test('says when the live link could not be shared', async () => {
    const app = await renderRide();
    app.device.outputs.setSharingFailing(true);
    await app.advanceClock();
    await pressButton(app, /Ride options/);
    await pressButton(app, 'Share live link');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be shared/);
  });

  test('the return time starts one hour ahead', async () => {
    const app = await renderRide();
    await pressButton(app, /Ride options/);
    await pressButton(app, 'Return time', 'switch');
    expect(selectExpectedReturnAtMs(app.runtime.store.getState())).toBe(START_TIME_MS + 3_600_000);
  });
});

test('shows the alarm as off once the last alarm contact has unsubscribed', async () => {
  const app = await renderRide();
  act(() => void app.runtime.store.dispatch(markAddressUnsubscribed(TOM.email)));
  expect(screen.getByRole('button', { name: /^Alarm off/ })).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  const app = await renderRide();
  expect(app.device.outputs.isScreenKeptAwake()).toBe(true);
});

test('draws only the part of the route that lies ahead', async () => {
  const app = await renderRide({ plan: LEFT_TURN_PLAN });
  await app.rideTo(0, 110);
  const [firstPoint] = screen.getByTestId('map-line-route').props.points;
  expect(getDistanceM(STABLE, firstPoint)).toBeCloseTo(100, 0);
});

test('draws every recorded point', async () => {
  const app = await renderRide();
  await app.rideTo(0, 50);
  expect(screen.getByTestId('map-line-track-0').props.points).toHaveLength(
    getRide(app).track.pointCount,
  );
});

test.each([
  ['the End button', () => screen.getByRole('button', { name: 'End' })],
  ['the status pill', () => screen.getByRole('button', { name: /Ride options/ })],
  ['the guidance panel of a free ride', () => getGroup(/^Free ride/)],
])('a fix does not re-render %s', async (_, getElement) => {
  const app = await renderRide();
  await app.rideTo(0, 10);
  const propsBefore = getElement().props;
  await app.rideTo(0, 15);
  expect(getElement().props).toBe(propsBefore);
});

describe('with the screen off', () => {
  async function rideInBackground() {
    const app = await renderRide();
    act(() => app.device.appState.setForeground(false));
    await app.rideTo(0, 200);
    return app;
  }

  test('nothing re-renders', async () => {
    await rideInBackground();
    expect(getGroup('Ridden: 0.0 km')).toBeOnTheScreen();
  });

  test('the screen catches up on return to the foreground', async () => {
    const app = await rideInBackground();
    act(() => app.device.appState.setForeground(true));
    await app.advanceClock();
    expect(getGroup('Ridden: 0.2 km')).toBeOnTheScreen();
  });
});
