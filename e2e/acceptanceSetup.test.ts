import { getDistanceM, getPathLengthM, projectOntoSegment } from '@hoofway/core';
import { expect } from 'vitest';
import { SAMPLE_LANDMARKS } from '../dev/sampleRegion/landmarks';
import { selectContacts } from '../mobile/src/store/contactsSlice';
import { selectStable } from '../mobile/src/store/profileSlice';
import { test } from './harness/fixtures';
import {
  COUNTDOWN_SEC,
  enterName,
  finishOnboarding,
  INACTIVITY_SEC,
  planRoute,
  setStableByPostalCode,
  submitContact,
  waitForHeading,
  waitForRideScreen,
} from './harness/steps';

const { postalCode, parallelTrack, besideSteps, leftTurn } = SAMPLE_LANDMARKS;

function getDistanceToLineM(point, line) {
  const segmentEnds = line.slice(1);
  return Math.min(
    ...segmentEnds.map((end, index) => projectOntoSegment(point, line[index], end).distanceM),
  );
}

test('Home shows the stable that was set by postal code', async ({ launchApp }) => {
  const phone = await launchApp({ seedData: null });
  await enterName(phone, 'Anna');
  await setStableByPostalCode(phone, postalCode.code);
  await finishOnboarding(phone);

  await phone.getByRole('img', 'Stable').waitFor();
  expect(getDistanceM(selectStable(await phone.getState()), postalCode)).toBeLessThan(400);
});

test('without a contact, a ride starts without the alarm', async ({ launchApp, seedData }) => {
  const phone = await launchApp({ seedData: { ...seedData, contacts: [] } });
  await phone.tap('Start ride');
  await phone.tap('Start without alarm');
  await waitForRideScreen(phone);
  await phone.stayStationary(INACTIVITY_SEC + COUNTDOWN_SEC);

  expect(await phone.getActiveRide()).toMatchObject({ phase: 'recording', alarmEnabled: false });
});

test('a contact with the number 12345 is refused inline', async ({
  launchApp,
  seedData,
  contact,
}) => {
  const phone = await launchApp({ seedData: { ...seedData, contacts: [] } });
  await submitContact(phone, { ...contact, phoneE164: '12345' });

  expect(await phone.page.getByRole('alert').textContent()).toContain('valid phone number');
  expect(selectContacts(await phone.getState())).toEqual([]);
});

test('a route follows the track beside a main road', async ({ phone }) => {
  const line = await planRoute(phone, parallelTrack);

  expect(getDistanceToLineM(parallelTrack.trackMidpoint, line)).toBeLessThan(15);
  expect(getDistanceToLineM(parallelTrack.roadMidpoint, line)).toBeGreaterThan(40);
});

test('a route passes next to steps without a detour', async ({ phone }) => {
  const line = await planRoute(phone, besideSteps);

  expect(getDistanceToLineM(besideSteps.steps, line)).toBeLessThan(15);
  expect(getPathLengthM(line)).toBeLessThan(1.3 * getDistanceM(besideSteps.start, besideSteps.end));
});

test('a deleted route stays deleted after a restart', async ({ phone }) => {
  await planRoute(phone, leftTurn);
  await phone.tap('Save');
  await phone.fill('Route name', 'Corner');
  await phone.tap('Save route');
  await phone.getByRole('button', 'Saved').waitFor();
  await phone.relaunch();

  await phone.getByRole('tab', 'Routes').click();
  await phone.tap('Options for Corner');
  await phone.tap('Delete');
  await phone.tap('Delete route');
  await waitForHeading(phone, 'No routes yet');
  await phone.relaunch();

  await phone.getByRole('tab', 'Routes').click();
  await waitForHeading(phone, 'No routes yet');
  expect(await phone.page.getByText('Corner').count()).toBe(0);
});
