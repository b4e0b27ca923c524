import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { test } from './harness/fixtures';
import { synchronize, waitForMessage } from './harness/steps';

const MAX_PAGE_BYTES = 150_000;

/** Starts a ride and opens the mailed link. `responses` holds all that the page has loaded. */
async function openWatcherPage(phone, server, contact) {
  await phone.startRide();
  await phone.ride(20);
  const { links } = await waitForMessage(server, contact, 'link');
  const page = await phone.page.context().newPage();
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(links[0], { waitUntil: 'networkidle' });
  return { page, responses };
}

test('a rider name with markup stays text', async ({ launchApp, seedData, server, contact }) => {
  const riderName = '<img src=x><b>Anna</b>';
  const phone = await launchApp({ seedData: { ...seedData, riderName } });
  const { page } = await openWatcherPage(phone, server, contact);
  expect(await page.locator('h1').textContent()).toBe(`${riderName} is riding`);
});

test('the page is under 150 kB gzipped before tiles', async ({ phone, server, contact }) => {
  const { responses } = await openWatcherPage(phone, server, contact);
  let byteCount = 0;
  for (const response of responses.filter((candidate) => !candidate.url().includes('/tiles/'))) {
    byteCount += gzipSync(await response.body()).length;
  }
  expect(byteCount).toBeLessThan(MAX_PAGE_BYTES);
});

test('the page loads nothing from another host', async ({ phone, server, contact }) => {
  const { responses } = await openWatcherPage(phone, server, contact);
  const origins = new Set(responses.map((response) => new URL(response.url()).origin));
  expect([...origins]).toEqual([server.url]);
});

test('the page says when the browser is offline', async ({ phone, server, contact }) => {
  const { page } = await openWatcherPage(phone, server, contact);
  await page.context().setOffline(true);
  expect(await page.getByRole('alert').textContent()).toMatch(/can't reach Hoofway/);
});

test('an unknown link says so', async ({ phone, server }) => {
  const page = await phone.openLink(`${server.url}/watch/${'x'.repeat(22)}`);
  await expect.poll(() => page.locator('h1').textContent()).toBe("We don't know this link");
});

test('the rider learns that a contact has unsubscribed', async ({ phone, server, contact }) => {
  await phone.startRide();
  const { links } = await waitForMessage(server, contact, 'link');
  const page = await phone.openLink(links.find((link) => link.includes('/unsubscribe#')));
  await page.getByRole('button', { name: 'Stop all messages' }).click();
  await page.getByRole('heading', { name: 'Messages stopped' }).waitFor();
  await page.close();
  await phone.longPress('End');
  await synchronize(phone, server);
  await phone.tap('Done');
  const banner = phone.getByRole('button', 'Check contacts');
  expect(await banner.textContent()).toMatch(/Jonas stopped Hoofway's messages/);
});
