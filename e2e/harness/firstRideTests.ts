import { getDistanceM, type LatLon } from '@hoofway/core';
import { expect } from 'vitest';
import { createDemoContact } from '../../dev/demo/demoData';
import { selectContacts } from '../../mobile/src/store/contactsSlice';
import { selectStable } from '../../mobile/src/store/profileSlice';
import type { test as baseTest } from './fixtures';
import { openPhone } from './openPhone';
import type { PhoneDriver } from './phoneDriver';
import {
  enterName,
  finishOnboarding,
  getMessageTypes,
  planRoute,
  setStableByPostalCode,
  stayStationaryUntilAlarm,
  submitContact,
  synchronize,
  waitForHeading,
  waitForMessage,
  waitForRideScreen,
} from './steps';

const CONTACT = createDemoContact('Lena', 0);

export interface FirstRideLandmarks {
  postalCode: LatLon & { code: string };
  /** Joined by tracks, with a turn within the first 5 minutes at a trot. */
  route: { start: LatLon; end: LatLon };
}

/** A new user's first ride. The tests share one phone and continue from each other, in order. */
export function defineFirstRideTests(
  regionTest: typeof baseTest,
  { postalCode, route }: FirstRideLandmarks,
) {
  const test = regionTest.extend<{ newPhone: PhoneDriver }>({
    newPhone: [
      async ({ environment }, use) => {
        const phone = await openPhone(environment, { seedData: null, position: null });
        await use(phone);
        await phone.close();
        expect(phone.pageErrors).toEqual([]);
      },
      { scope: 'file' },
    ],
  });

  test('a postal code sets the stable', async ({ newPhone: phone }) => {
    await enterName(phone, 'Anna');
    await setStableByPostalCode(phone, postalCode.code);
    await finishOnboarding(phone);

    expect(getDistanceM(selectStable(await phone.getState())!, postalCode)).toBeLessThan(2_000);
  });

  test('a contact is added', async ({ newPhone: phone }) => {
    await submitContact(phone, CONTACT);
    await phone.getByRole('button', 'Save contact').waitFor({ state: 'hidden' });
    await phone.tap('Back');

    expect(selectContacts(await phone.getState())).toMatchObject([{ email: CONTACT.email }]);
  });

  test('the planned route follows tracks', async ({ newPhone: phone }) => {
    await phone.setPosition(route.start);
    await planRoute(phone, route);

    const label = await phone.getByRole('group', /^Unpaved/).getAttribute('aria-label');
    expect(Number(label!.match(/\d+/))).toBeGreaterThan(70);
  });

  test("the planner draws the project's own tiles", async ({ newPhone: phone }) => {
    const tiles = phone.page.locator('[data-tile-source="server"], [data-tile-source="stored"]');

    await expect.poll(() => tiles.filter({ visible: true }).count()).toBeGreaterThan(0);
  });

  test('turns are spoken and vibrated', async ({ newPhone: phone }) => {
    await phone.tap('Start ride');
    await waitForRideScreen(phone);
    await phone.ride(5 * 60);

    const turn = expect.stringMatching(/left|right/);
    expect(await phone.getSpokenTexts()).toContainEqual(turn);
    expect(await phone.getVibrationCues()).toContainEqual(turn);
  });

  test('the link from the inbox shows the position move', async ({ newPhone: phone, server }) => {
    const { links } = await waitForMessage(server, CONTACT, 'link');
    await phone.page.context().clock.install();
    const watcherPage = await phone.openLink(links[0]);
    await watcherPage.getByRole('heading', { name: 'Anna is riding' }).waitFor();
    const getPointCount = async () =>
      Number(await watcherPage.locator('#map').getAttribute('data-point-count'));
    await expect.poll(getPointCount).toBeGreaterThan(0);
    const earlierPointCount = await getPointCount();

    await phone.rideOffRoute(30);
    await watcherPage.clock.fastForward('00:15');

    await expect.poll(getPointCount).toBeGreaterThan(earlierPointCount);
    await watcherPage.close();
  });

  test('standing still mails the alarm', async ({ newPhone: phone, server }) => {
    await stayStationaryUntilAlarm(phone);

    expect(await getMessageTypes(server, CONTACT)).toEqual(['link', 'alarm']);
  });

  test('cancelling the alarm mails the contact', async ({ newPhone: phone, server }) => {
    await phone.longPress('Cancel alarm');
    await synchronize(phone, server);

    expect((await getMessageTypes(server, CONTACT)).at(-1)).toBe('cancel');
  });

  test('the watcher page shows that the ride has ended', async ({ newPhone: phone, server }) => {
    const shareLink = await phone.getShareLink();
    await phone.longPress('End');
    await waitForHeading(phone, 'Ride saved');
    await synchronize(phone, server);

    const watcherPage = await phone.openLink(shareLink!);
    await expect.poll(() => watcherPage.locator('h1').textContent()).toBe('Ride ended');
  });
}
