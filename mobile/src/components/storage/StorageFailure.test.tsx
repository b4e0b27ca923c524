import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp';
import { getHeading, pressButton } from '../../testing/userActions';

async function relaunchWithUnreadableStore() {
  const app = await renderApp();
  const restoreReads = app.device.disk.failReads('storage');
  await app.relaunch();
  return { app, restoreReads };
}

test('an unreadable store shows a failure in place of onboarding', async () => {
  await relaunchWithUnreadableStore();
  expect(getHeading("Your data can't be read")).toBeOnTheScreen();
});

test('a successful retry opens Home with the stored data', async () => {
  const { app, restoreReads } = await relaunchWithUnreadableStore();
  restoreReads();
  await pressButton(app, 'Try again');
  expect(getHeading('Ready to ride, Anna')).toBeOnTheScreen();
});

test('a failed write is shown', async () => {
  const app = await renderApp({ url: '/settings' });
  app.device.disk.failWrites();
  await pressButton(app, 'Voice', 'switch');
  expect(screen.getByRole('button', { name: 'Try again' })).toHaveTextContent(/can't save/);
});
