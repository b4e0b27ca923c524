import { getDistanceM, getPathLengthM, SECOND_MS } from '@hoofway/core';
import { expect, onTestFinished } from 'vitest';
import { createDemoContact } from '../dev/demo/demoData';
import { test as baseTest } from './harness/fixtures';
import {
  acknowledgeAlarm,
  fetchRideResource,
  fetchServerTrack,
  getLargestGapM,
  getMessageTypes,
  loadPhoneTrack,
  startLoopRide,
  stayStationaryUntilAlarm,
  synchronize,
  waitForHeading,
  waitForRideScreen,
} from './harness/steps';

const LOOP_DISTANCE_M = 3_000;
const MAX_STEP_M = 15;
const MAIL_RETRY_WAIT_MS = 20 * SECOND_MS;

const test = baseTest.extend({
  /** One minute into a guided loop, with the link mailed. */
  async ride({ phone, server }, use) {
    const route = await startLoopRide(phone, LOOP_DISTANCE_M);
    await phone.ride(60);
    await server.runBackgroundJobs();
    await use({ phone, route, shareLink: await phone.getShareLink() });
  },
});

async function expectWholeTrack(phone, shareLink) {
  const track = await loadPhoneTrack(phone);
  expect(getLargestGapM(track)).toBeLessThan(MAX_STEP_M);
  expect(await fetchServerTrack(shareLink)).toEqual(track);
}

async function stopAndSynchronize(phone, server) {
  await phone.stayStationary(1);
  await synchronize(phone, server);
}

async function stopServer(server) {
  onTestFinished(() => server.start());
  await server.stop();
}

async function stopSmtp(server) {
  onTestFinished(() => server.smtp.start());
  await server.smtp.stop();
}

async function restartSmtp(server) {
  await server.smtp.start();
  server.clock.advance(MAIL_RETRY_WAIT_MS);
}

async function resumeAfterKill(phone) {
  await phone.relaunch();
  await phone.tap('Resume ride');
  await waitForRideScreen(phone);
}

test('after a wrong turn, guidance rejoins the loop and completes it', async ({ ride }) => {
  const { phone, route } = ride;
  await phone.rideOffRoute(30);
  await phone.rideToDestination();

  const track = await loadPhoneTrack(phone);
  expect((await phone.getVibrationCues()).filter((cue) => cue === 'offRoute')).toHaveLength(1);
  expect(getPathLengthM(track)).toBeGreaterThan(0.9 * route.distanceM);
  expect(getDistanceM(track.at(-1), route.points.at(-1))).toBeLessThan(40);
});

test('a network outage loses no point', async ({ ride: { phone, shareLink }, server }) => {
  await phone.setOnline(false);
  await phone.ride(120);
  await phone.setOnline(true);
  await stopAndSynchronize(phone, server);

  await expectWholeTrack(phone, shareLink);
});

test('an app kill loses no point', async ({ ride: { phone, shareLink }, server }) => {
  await phone.ride(7);
  await resumeAfterKill(phone);
  await phone.ride(30);
  await stopAndSynchronize(phone, server);

  await expectWholeTrack(phone, shareLink);
});

test('a server restart loses no point', async ({ ride: { phone, shareLink }, server }) => {
  await stopServer(server);
  await phone.ride(60);
  await server.start();
  await stopAndSynchronize(phone, server);

  await expectWholeTrack(phone, shareLink);
});

test('a fall without signal sends the alarm once the signal returns', async ({
  ride: { phone },
  server,
  contact,
}) => {
  await phone.setOnline(false);
  await stayStationaryUntilAlarm(phone);
  await waitForHeading(phone, 'Waiting for signal');
  await phone.setOnline(true);
  await synchronize(phone, server);

  await waitForHeading(phone, 'Alarm sent');
  expect(await getMessageTypes(server, contact)).toEqual(['link', 'alarm']);
});

test('a fall with the screen off and timers stopped sends the alarm', async ({
  ride: { phone },
  server,
  contact,
}) => {
  await phone.setScreenOn(false);
  await stayStationaryUntilAlarm(phone);

  expect(await getMessageTypes(server, contact)).toEqual(['link', 'alarm']);
});

test('an alarm during an SMTP outage is delivered after it', async ({
  ride: { phone },
  server,
  contact,
}) => {
  await stopSmtp(server);
  await phone.longPress('SOS');
  await synchronize(phone, server);
  await waitForHeading(phone, 'Not delivered yet');
  await restartSmtp(server);
  await synchronize(phone, server);

  await waitForHeading(phone, 'Alarm sent');
  expect(await getMessageTypes(server, contact)).toEqual(['link', 'alarm']);
});

test('the rider sees and hears that a contact has acknowledged', async ({
  ride: { phone },
  server,
  contact,
}) => {
  await phone.longPress('SOS');
  await acknowledgeAlarm(phone, server, contact);
  await synchronize(phone, server);

  await phone.getByText('Jonas is on the way.').waitFor();
  expect(await phone.getSpokenTexts()).toContain('Jonas is on the way.');
});

test('a cancelled alarm is withdrawn from the contact and the watcher', async ({
  ride: { phone, shareLink },
  server,
  contact,
}) => {
  await phone.longPress('SOS');
  await synchronize(phone, server);
  await phone.longPress('Cancel alarm');
  await waitForRideScreen(phone);
  await synchronize(phone, server);

  expect(await getMessageTypes(server, contact)).toEqual(['link', 'alarm', 'cancel']);
  expect(await fetchRideResource(shareLink, 'live')).toMatchObject({ alarm: false });
});

test('one ride through every failure keeps its track and mails each contact in order', async ({
  launchApp,
  seedData,
  server,
  contact,
}) => {
  const linkContact = { ...createDemoContact('Maria', 1), getsAlarm: false };
  const alarmContact = { ...createDemoContact('Tom', 2), getsLiveLink: false };
  const contacts = [contact, linkContact, alarmContact];
  const phone = await launchApp({ seedData: { ...seedData, contacts } });
  await startLoopRide(phone, LOOP_DISTANCE_M);
  await phone.ride(60);
  await server.runBackgroundJobs();
  const shareLink = await phone.getShareLink();

  await phone.rideOffRoute(30);
  await phone.setOnline(false);
  await phone.ride(120);
  await resumeAfterKill(phone);
  await phone.ride(60);
  await stayStationaryUntilAlarm(phone);

  await stopServer(server);
  await phone.setOnline(true);
  await phone.advance(60);
  await waitForHeading(phone, 'Waiting for signal');
  await stopSmtp(server);
  await server.start();
  await synchronize(phone, server);
  await waitForHeading(phone, 'Not delivered yet');
  await restartSmtp(server);
  await acknowledgeAlarm(phone, server, contact);
  await synchronize(phone, server);
  await phone.getByText('Jonas is on the way.').waitFor();

  await phone.longPress('Cancel alarm');
  await phone.rideToDestination();
  await phone.longPress('End');
  await waitForHeading(phone, 'Ride saved');
  await synchronize(phone, server);

  await expectWholeTrack(phone, shareLink);
  expect(await fetchRideResource(shareLink, 'live')).toMatchObject({ state: 'finished' });
  expect(await getMessageTypes(server, contact)).toEqual(['link', 'alarm', 'cancel']);
  expect(await getMessageTypes(server, linkContact)).toEqual(['link']);
  expect(await getMessageTypes(server, alarmContact)).toEqual(['alarm', 'cancel']);
});
