import { screen } from '@testing-library/react-native';
import { TOM } from '../../testing/renderApp';
import { renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';

async function renderAlarm({ backendMode = 'online', deliveryStatus = 'sent' } = {}) {
  const app = await renderRide();
  app.backend.setMode(backendMode);
  await longPressButton(app, 'SOS');
  app.backend.setDeliveryStatus(TOM.id, deliveryStatus);
  await app.advanceClock(16_000);
  return app;
}

test.each([
  ['Waiting for signal', { backendMode: 'absent' }],
  ['Not delivered yet', { deliveryStatus: 'queued' }],
  ['Alarm sent', { deliveryStatus: 'sent' }],
])('says "%s"', async (expected, options) => {
  await renderAlarm(options);
  expect(getHeading(expected)).toBeOnTheScreen();
});

test('says who is on the way', async () => {
  await renderAlarm({ deliveryStatus: 'acknowledged' });
  expect(screen.getByText('Tom is on the way.')).toBeOnTheScreen();
});

test('shows the coordinates', async () => {
  await renderAlarm();
  expect(screen.getByText('48.60000, 8.85000')).toBeOnTheScreen();
});

test('dials the emergency number', async () => {
  const app = await renderAlarm();
  await pressButton(app, 'Call 112');
  expect(app.device.outputs.getEntries('openUrl')).toMatchObject([{ url: 'tel:112' }]);
});

test('prefills a text to the contacts with the position', async () => {
  const app = await renderAlarm({ backendMode: 'absent' });
  await pressButton(app, 'Text contacts');
  expect(app.device.outputs.getEntries('sms')).toMatchObject([
    { phoneNumbers: [TOM.phoneE164], message: expect.stringContaining('48.60000, 8.85000') },
  ]);
});

test.each([
  ['Call 112', 'linking', 'openUrl', /Dial 112 in your phone app/],
  ['Text contacts', 'sharing', 'composeSms', /Use your messages app/],
])('says what to do when "%s" fails', async (label, adapterName, methodName, expected) => {
  const app = await renderAlarm();
  jest.spyOn(app.device.adapters[adapterName], methodName).mockRejectedValue(new Error('No app'));
  await pressButton(app, label);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('Cancel alarm returns to the Ride screen', async () => {
  const app = await renderAlarm();
  await longPressButton(app, 'Cancel alarm');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('says when a cancel has not reached the server', async () => {
  const app = await renderAlarm();
  app.backend.setMode('absent');
  await longPressButton(app, 'Cancel alarm');
  expect(screen.getByRole('alert')).toHaveTextContent(/don't know yet that you're OK/);
});
