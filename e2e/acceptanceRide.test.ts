import { getDistanceM } from '@hoofway/core';
import { expect } from 'vitest';
import { getRouteLine } from '../dev/map/mapDriver';
import { SAMPLE_LANDMARKS } from '../dev/sampleRegion/landmarks';
import { GAIT_SPEEDS_MPS } from '../dev/simulation/simulateFixes';
import { test } from './harness/fixtures';
import {
  COUNTDOWN_SEC,
  fetchRideResource,
  getLargestGapM,
  getMessageTypes,
  INACTIVITY_SEC,
  loadPhoneTrack,
  planRoute,
  stayStationaryUntilAlarm,
  synchronize,
  UPLOAD_WAIT_SEC,
  waitForHeading,
  waitForMessage,
  waitForRideScreen,
} from './harness/steps';

const { stable, leftTurn } = SAMPLE_LANDMARKS;

async function startFreeRide(phone) {
  await phone.tap('Start ride');
  await waitForRideScreen(phone);
}

test("I'm OK ends the countdown with no alarm sent", async ({ phone, server, contact }) => {
  await startFreeRide(phone);
  await phone.stayStationary(INACTIVITY_SEC);
  await waitForHeading(phone, 'Are you OK?');
  await phone.tap("I'm OK");
  await waitForRideScreen(phone);
  await phone.stayStationary(COUNTDOWN_SEC + UPLOAD_WAIT_SEC);

  expect(await getMessageTypes(server, contact)).toEqual(['link']);
});

test('an expired countdown mails the coordinates and the link', async ({
  phone,
  server,
  contact,
}) => {
  await startFreeRide(phone);
  await stayStationaryUntilAlarm(phone);
  const message = await waitForMessage(server, contact, 'alarm');
  await synchronize(phone, server);
  await waitForHeading(phone, 'Alarm sent');

  const shareLink = await phone.getShareLink();
  const [, lat, lon] = message.text.match(/(-?\d+\.\d{4,}), (-?\d+\.\d{4,})/).map(Number);
  expect(getDistanceM({ lat, lon }, stable)).toBeLessThan(10);
  expect(message.text).toContain(shareLink);
  expect(await fetchRideResource(shareLink, 'live')).toMatchObject({ state: 'alarm' });
});

test('the watcher sees the full path after 5 minutes in airplane mode', async ({ phone }) => {
  await startFreeRide(phone);
  await phone.ride(30);
  await phone.setOnline(false);
  await phone.ride(5 * 60);
  await phone.setOnline(true);
  await phone.stayStationary(UPLOAD_WAIT_SEC * 2);

  const track = await loadPhoneTrack(phone);
  const watcherPage = await phone.openLink(await phone.getShareLink());
  expect(getDistanceM(track[0], track.at(-1))).toBeGreaterThan(320 * GAIT_SPEEDS_MPS.trot);
  expect(getLargestGapM(track)).toBeLessThan(15);
  await expect
    .poll(() => watcherPage.locator('#map').getAttribute('data-point-count'))
    .toBe(String(track.length));
});

test('the Resume prompt after a kill keeps the distance and start time', async ({ phone }) => {
  await startFreeRide(phone);
  const startedLabel = await phone.getByRole('group', /^Started/).getAttribute('aria-label');
  await phone.ride(3_000 / GAIT_SPEEDS_MPS.trot);
  await phone.relaunch();

  await waitForHeading(phone, 'Resume your ride?');
  expect(await phone.getByRole('group', /^Ridden: 3\.[01] km$/).isVisible()).toBe(true);
  expect(await phone.getByRole('group', startedLabel).isVisible()).toBe(true);
});

test('Home to stable starts spoken guidance to the stable', async ({ launchApp }) => {
  const phone = await launchApp({ position: leftTurn.end });
  await startFreeRide(phone);
  await phone.stayStationary(2);
  await phone.longPress('Home to stable');
  await phone.getByRole('group', /^To go/).waitFor();

  expect(getDistanceM((await getRouteLine(phone.page)).at(-1), stable)).toBeLessThan(50);
  expect(await phone.getSpokenTexts()).toContainEqual(expect.stringContaining('Heading home'));
});

// The vibration adapter's test pins the `left` cue to two short pulses on both systems.
test('the left cue vibrates once, shortly before a left turn', async ({ launchApp }) => {
  const phone = await launchApp({ position: leftTurn.start });
  await planRoute(phone, leftTurn);
  await phone.tap('Start ride');
  await waitForRideScreen(phone);
  await phone.rideToDestination();

  const vibrations = await phone.evaluate(({ device }) => device.outputs.getEntries('vibration'));
  const track = await loadPhoneTrack(phone);
  const cuePosition = track.find(({ t }) => Date.parse(t) >= vibrations[0].timeMs);
  expect(vibrations.map(({ cue }) => cue)).toEqual(['left']);
  expect(getDistanceM(cuePosition, leftTurn.turn)).toBeLessThan(40);
  expect(getDistanceM(cuePosition, leftTurn.start)).toBeLessThan(
    getDistanceM(leftTurn.turn, leftTurn.start),
  );
});
