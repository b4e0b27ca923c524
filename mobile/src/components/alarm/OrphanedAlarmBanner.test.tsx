import { act, screen } from '@testing-library/react-native';
import { renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';

const UPLOAD_INTERVAL_MS = 15_000;

/** The server holds an alarm that the phone could not store. */
async function renderUnstoredAlarm() {
  const app = await renderRide();
  const removeFault = app.device.disk.failWrites();
  await longPressButton(app, 'SOS');
  await app.advanceClock();
  app.device.killApp();
  removeFault();
  return app;
}

async function renderEndedRide() {
  const app = await renderUnstoredAlarm();
  app.backend.setMode('absent');
  await app.relaunch();
  await act(() => app.runtime.ride.endRide());
  app.backend.setMode('online');
  await app.relaunch();
  return app;
}

const getLastMessageType = (app) => app.backend.messages.at(-1).messageType;

test('the alarm of the active ride replaces the Resume prompt', async () => {
  const app = await renderUnstoredAlarm();
  await app.relaunch();
  expect(getHeading('Alarm sent')).toBeOnTheScreen();
});

test('Home cancels the alarm of an ended ride after a confirmation', async () => {
  const app = await renderEndedRide();
  await pressButton(app, 'Cancel alarm');
  await pressButton(app, "I'm OK, cancel alarm");
  expect(getLastMessageType(app)).toBe('cancel');
  expect(screen.queryByText(/hasn't been cancelled/)).toBeNull();
});

test('the rider can leave the alarm open', async () => {
  const app = await renderEndedRide();
  await pressButton(app, 'Cancel alarm');
  await pressButton(app, "Don't cancel");
  expect(getLastMessageType(app)).toBe('alarm');
});

test('Home says when the cancel has not reached the server', async () => {
  const app = await renderEndedRide();
  app.backend.setMode('absent');
  await pressButton(app, 'Cancel alarm');
  await pressButton(app, "I'm OK, cancel alarm");
  expect(screen.getByRole('alert')).toHaveTextContent(/don't know yet that you're OK/);
});

test('the ride summary offers the cancel once the server has reported the alarm', async () => {
  const app = await renderUnstoredAlarm();
  app.backend.setMode('absent');
  await app.relaunch();
  await pressButton(app, 'Finish and save');

  app.backend.setMode('online');
  await app.advanceClock(UPLOAD_INTERVAL_MS);

  expect(getHeading('Ride saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel alarm' })).toBeOnTheScreen();
});

test('the next ride shows the alarm of the ended one', async () => {
  const app = await renderEndedRide();
  await pressButton(app, 'Start ride');
  expect(screen.getByText(/hasn't been cancelled/)).toBeOnTheScreen();
});
