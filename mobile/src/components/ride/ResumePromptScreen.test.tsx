import { screen } from '@testing-library/react-native';
import { selectActiveRide } from '../../store/rideSelectors';
import { renderRide } from '../../testing/renderRide';
import { getHeading, longPressButton, pressButton } from '../../testing/userActions';

async function relaunchDuringRide({ isPaused = false } = {}) {
  const app = await renderRide();
  await app.rideTo(0, 300);
  if (isPaused) await longPressButton(app, 'Pause');
  await app.relaunch();
  return app;
}

test('a relaunch shows the prompt with the recorded distance', async () => {
  await relaunchDuringRide();
  expect(getHeading('Resume your ride?')).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Ridden: 0.3 km' })).toBeOnTheScreen();
});

test('Resume ride opens the Ride screen', async () => {
  const app = await relaunchDuringRide();
  await pressButton(app, 'Resume ride');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('Resume ride also ends a pause', async () => {
  const app = await relaunchDuringRide({ isPaused: true });
  await pressButton(app, 'Resume ride');
  expect(selectActiveRide(app.runtime.store.getState()).phase).toBe('recording');
});

test('Finish and save opens the summary', async () => {
  const app = await relaunchDuringRide();
  await pressButton(app, 'Finish and save');
  expect(getHeading('Ride saved')).toBeOnTheScreen();
});

test('SOS raises the alarm without resuming first', async () => {
  const app = await relaunchDuringRide();
  await longPressButton(app, 'SOS');
  expect(selectActiveRide(app.runtime.store.getState()).phase).toBe('alarm');
});
