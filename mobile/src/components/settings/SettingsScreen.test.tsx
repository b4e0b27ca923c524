import { screen } from '@testing-library/react-native';
import { selectProfile } from '../../store/profileSlice';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import { renderApp } from '../../testing/renderApp';
import { fillField, getHeading, pressButton } from '../../testing/userActions';

const renderSettings = (prepare) => renderApp({ url: '/settings', prepare });

test.each([
  ['Voice', 'switch', { voice: false }],
  ['Vibration', 'switch', { haptics: false }],
  ['Decrease voice volume', 'button', { volume: 0.9 }],
  ['Increase time still', 'button', { inactivityMin: 11 }],
  ['Decrease countdown', 'button', { countdownSec: 50 }],
  ['1 h', 'radio', { heartbeatTimeoutMin: 60 }],
  ['miles', 'radio', { units: 'mi' }],
])('"%s" applies at once', async (name, role, expected) => {
  const app = await renderSettings();
  await pressButton(app, name, role);
  expect(selectSettings(app.runtime.store.getState())).toMatchObject(expected);
});

test('a stepper stops at its limit', async () => {
  await renderSettings(({ runtime }) =>
    runtime.store.dispatch(updateSettings({ inactivityMin: 5 })),
  );
  expect(screen.getByRole('button', { name: 'Decrease time still' })).toBeDisabled();
});

test("stores the rider's name without pasted control characters", async () => {
  const app = await renderSettings();
  await pressButton(app, 'Anna');
  await fillField(app, 'Your name', 'Anna\tBauer\n');
  await pressButton(app, 'Save');
  expect(selectProfile(app.runtime.store.getState()).name).toBe('Anna Bauer');
});

test("stores the rider's own number as E.164", async () => {
  const app = await renderSettings();
  await pressButton(app, 'Anna');
  await fillField(app, 'Your phone number', '0171 2345670');
  await pressButton(app, 'Save');
  expect(selectProfile(app.runtime.store.getState()).phoneE164).toBe('+491712345670');
});

test.each([
  ['Spoken turn', ({ getSpokenTexts }) => getSpokenTexts()],
  ['Left', ({ getVibrationCues }) => getVibrationCues()],
  ['Countdown sound', ({ getEntries }) => getEntries('tone')],
])('previews "%s"', async (name, getOutputs) => {
  const app = await renderSettings();
  await pressButton(app, 'Try the signals');
  await pressButton(app, name);
  expect(getOutputs(app.device.outputs)).toHaveLength(1);
});

test.each([
  ['Privacy', /24 hours after it ends/],
  ['Credits', /OpenStreetMap contributors, under/],
])('opens %s', async (name, expected) => {
  const app = await renderSettings();
  await pressButton(app, name);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('deleting all data returns to onboarding', async () => {
  const app = await renderSettings();
  await pressButton(app, 'Delete all my data');
  await pressButton(app, 'Delete everything');
  expect(getHeading('Hoofway')).toBeOnTheScreen();
});
