import { MINUTE_MS } from '@hoofway/core';
import { act, screen } from '@testing-library/react-native';
import { markAddressUnsubscribed } from '../../store/contactsSlice';
import { TOM } from '../../testing/renderApp';
import { renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';

async function renderCountdown() {
  const app = await renderRide();
  await app.advanceClock(10 * MINUTE_MS);
  return app;
}

test('counts the seconds down', async () => {
  const app = await renderCountdown();
  await app.advanceClock(18_000);
  expect(screen.getByRole('timer', { name: '42 seconds' })).toBeOnTheScreen();
});

test('names who gets the alarm', async () => {
  await renderCountdown();
  expect(screen.getByText(/your position goes to Tom\./)).toBeOnTheScreen();
});

test('says when the last alarm contact has unsubscribed', async () => {
  const app = await renderCountdown();
  act(() => void app.runtime.store.dispatch(markAddressUnsubscribed(TOM.email)));
  expect(screen.getByText(/No contact gets your alarm/)).toBeOnTheScreen();
});

test('replaces an open sheet', async () => {
  const app = await renderRide();
  await pressButton(app, /Ride options/);
  await app.advanceClock(10 * MINUTE_MS);
  expect(screen.getAllByRole('heading')).toEqual([getHeading('Are you OK?')]);
});

test('one tap on "I\'m OK" returns to the Ride screen', async () => {
  const app = await renderCountdown();
  await pressButton(app, "I'm OK");
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a long press sends the alarm at once', async () => {
  const app = await renderCountdown();
  await longPressButton(app, 'Hold to send the alarm now');
  expect(screen.getByRole('button', { name: 'Cancel alarm' })).toBeOnTheScreen();
});

test('returns after a relaunch', async () => {
  const app = await renderCountdown();
  await app.relaunch();
  expect(getHeading('Are you OK?')).toBeOnTheScreen();
});
