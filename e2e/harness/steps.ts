import {
  getDistanceM,
  type Contact,
  type LatLon,
  type MessageType,
  type TrackPoint,
} from '@hoofway/core';
import { expect } from 'vitest';
import { getRouteLine, tapMapAt } from '../../dev/map/mapDriver';
import type { DevServer } from '../../dev/server/devServer';
import { selectRideSummaries } from '../../mobile/src/store/historySlice';
import { selectActiveRideId } from '../../mobile/src/store/rideSelectors';
import { DEFAULT_SETTINGS } from '../../mobile/src/store/settingsSlice';
import type { PhoneDriver } from './phoneDriver';

export const INACTIVITY_SEC = DEFAULT_SETTINGS.inactivityMin * 60;
export const COUNTDOWN_SEC = DEFAULT_SETTINGS.countdownSec;
/** Long enough for one upload, which is due every 15 s. */
export const UPLOAD_WAIT_SEC = 16;

export function waitForHeading(phone: PhoneDriver, name: string | RegExp) {
  return phone.getByRole('heading', name).waitFor();
}

export function waitForRideScreen(phone: PhoneDriver) {
  return phone.getByRole('button', 'End').waitFor();
}

export async function enterName(phone: PhoneDriver, name: string) {
  await phone.tap('Get started');
  await phone.fill('Your name', name);
  await phone.tap('Continue');
}

export async function setStableByPostalCode(phone: PhoneDriver, postalCode: string) {
  await phone.fill('Search for a place or postal code', postalCode);
  await phone.tap(new RegExp(`^${postalCode}`));
  await phone.tap('This is my stable');
}

/** The steps after the stable: grants every permission and adds no contact. */
export async function finishOnboarding(phone: PhoneDriver) {
  for (const heading of ['Your location', 'Notifications', 'Motion']) {
    await waitForHeading(phone, heading);
    await phone.tap('Continue');
  }
  await phone.tap('Got it');
  await phone.tap('Skip for now');
  await phone.tap('Finish');
  await phone.getByRole('button', 'Start ride').waitFor();
}

/** From Home. */
export async function submitContact(phone: PhoneDriver, contact: Contact) {
  await phone.tap('Contacts');
  await phone.tap(/^Add (a )?contact$/);
  await phone.fill('Name', contact.name);
  await phone.fill('Phone number', contact.phoneE164);
  await phone.fill('Email', contact.email);
  await phone.tap('Save contact');
}

/** From Home. Returns the line that the planner draws. */
export async function planRoute(
  phone: PhoneDriver,
  { start, end }: Record<'start' | 'end', LatLon>,
) {
  await phone.tap('Plan route');
  await waitForHeading(phone, 'Where do you start?');
  await tapMapAt(phone.page, start);
  await tapMapAt(phone.page, end);
  await phone.getByRole('group', /^Distance/).waitFor();
  return getRouteLine(phone.page);
}

/** Starts a guided ride on a loop from the rider's position. */
export async function startLoopRide(phone: PhoneDriver, distanceM: number) {
  const start = (await phone.getRiderPosition())!;
  const [route] = await phone.evaluate(({ runtime }, request) => runtime.api.planLoops(request), {
    start,
    distanceM,
    seed: 1,
  });
  await phone.startRide({ type: 'route', route, routeId: null, routeName: null });
  return route;
}

/** The rider stops and does not answer the countdown. */
export async function stayStationaryUntilAlarm(phone: PhoneDriver) {
  await phone.stayStationary(INACTIVITY_SEC + COUNTDOWN_SEC + UPLOAD_WAIT_SEC);
}

/** Lets the server send its mail, and the phone learn the result. */
export async function synchronize(phone: PhoneDriver, server: DevServer) {
  await phone.advance(UPLOAD_WAIT_SEC);
  await server.runBackgroundJobs();
  await phone.advance(UPLOAD_WAIT_SEC);
}

/** The types of the messages that `contact` has received, once nothing more is due. */
export async function getMessageTypes(server: DevServer, { email }: Contact) {
  await server.runBackgroundJobs();
  return server.smtp.getMessages(email).map(({ messageType }) => messageType);
}

export function waitForMessage(server: DevServer, { email }: Contact, messageType: MessageType) {
  return server.smtp.waitForMessage({ to: email, messageType });
}

/** Opens the link of the alarm mail and answers it. */
export async function acknowledgeAlarm(phone: PhoneDriver, server: DevServer, contact: Contact) {
  const { links } = await waitForMessage(server, contact, 'alarm');
  const watcherPage = await phone.openLink(links[0]);
  await watcherPage.getByRole('button', { name: "I'm on my way" }).click();
  await watcherPage.getByText(/is on the way/).waitFor();
  await watcherPage.close();
}

/** `shareLink` ends in the ride's token. */
export async function fetchRideResource(shareLink: string, resource: string) {
  const response = await fetch(`${shareLink.replace('/watch/', '/rides/')}/${resource}`);
  expect(response.status).toBe(200);
  return response.json();
}

export async function fetchServerTrack(shareLink: string): Promise<TrackPoint[]> {
  const track: TrackPoint[] = [];
  for (;;) {
    const { points } = await fetchRideResource(shareLink, `track?fromIndex=${track.length}`);
    if (points.length === 0) return track;
    track.push(...points);
  }
}

/** The track of the active ride, or else of the latest finished one. */
export async function loadPhoneTrack(phone: PhoneDriver): Promise<TrackPoint[]> {
  const state = await phone.getState();
  const rideId = selectActiveRideId(state) ?? selectRideSummaries(state)[0].id;
  return phone.evaluate(({ runtime }, id) => runtime.history.loadTrack(id), rideId);
}

/** The longest step between two consecutive points. */
export function getLargestGapM(track: LatLon[]): number {
  return Math.max(...track.slice(1).map((point, index) => getDistanceM(track[index], point)));
}
