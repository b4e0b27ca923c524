import { getDistanceM } from '@hoofway/core';
import { describe, expect } from 'vitest';
import { getRouteLine } from '../dev/map/mapDriver';
import { SAMPLE_LANDMARKS } from '../dev/sampleRegion/landmarks';
import { test } from './harness/fixtures';

const { stable, leftTurn, outsideCoverage } = SAMPLE_LANDMARKS;
const ROUTE_NAME = 'Bridleway corner';
const DOWNLOAD_TIMEOUT_MS = 100_000;

async function downloadStableArea(phone) {
  await phone.navigate('/offline-maps');
  await phone.tap(/^Download about/);
  await phone.getByRole('button', 'Update').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

async function relaunchOffline(phone) {
  await phone.setOnline(false);
  await phone.relaunch();
}

/** A phone at the start of a saved route, launched without a network. */
async function launchWithStoredArea(launchApp) {
  const phone = await launchApp({ hasBundledRegion: false, position: leftTurn.start });
  await downloadStableArea(phone);
  await phone.evaluate(
    async ({ runtime }, { name, start, end }) =>
      runtime.routes.saveRoute(name, await runtime.api.planRoute({ start, end })),
    { ...leftTurn, name: ROUTE_NAME },
  );
  await relaunchOffline(phone);
  return phone;
}

async function startSavedRoute(phone) {
  await phone.navigate('/routes');
  await phone.tap(`Options for ${ROUTE_NAME}`);
  await phone.tap('Start ride');
  await phone.getByRole('button', 'End').waitFor();
}

/** The distinct origins of the tiles on the maps of the current screen. */
async function getTileSources(phone) {
  const sources = await phone.page
    .locator('canvas[data-tile-source]')
    .filter({ visible: true })
    .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.tileSource));
  return [...new Set(sources)];
}

describe('offline from launch, with a downloaded area', () => {
  test('shows the map', async ({ launchApp }) => {
    const phone = await launchWithStoredArea(launchApp);
    await expect.poll(() => getTileSources(phone)).toEqual(['stored']);
  });

  test('starts a saved route and announces its turn', async ({ launchApp }) => {
    const phone = await launchWithStoredArea(launchApp);
    await startSavedRoute(phone);
    await phone.rideToDestination();
    expect(await phone.getSpokenTexts()).toContainEqual(expect.stringMatching(/left/i));
  });

  test('reroutes a rider who leaves the route', async ({ launchApp }) => {
    const phone = await launchWithStoredArea(launchApp);
    await startSavedRoute(phone);
    await phone.ride(20);
    await phone.rideOffRoute(60);
    // The fallbacks without a graph announce a backtrack or a bearing instead.
    await expect
      .poll(() => phone.getSpokenTexts())
      .toContainEqual(expect.stringContaining('New route.'));
  });

  test('routes home over ways that the rider has not ridden', async ({ launchApp }) => {
    const phone = await launchWithStoredArea(launchApp);
    await phone.setPosition(leftTurn.end);
    await phone.tap('Home to stable');
    await phone.getByRole('button', 'End').waitFor();
    await phone.stayStationary(2);

    await expect.poll(() => getRouteLine(phone.page)).not.toEqual([]);
    const points = await getRouteLine(phone.page);
    expect(points.some((point) => getDistanceM(point, leftTurn.turn) < 5)).toBe(true);
    expect(getDistanceM(points.at(-1), stable)).toBeLessThan(50);
  });
});

describe('offline from launch, without a downloaded area', () => {
  test('shows the map of the bundled region', async ({ phone }) => {
    await phone.evaluate(({ runtime }) => runtime.offlineMaps.ready);
    await relaunchOffline(phone);
    await expect.poll(() => getTileSources(phone)).toEqual(['stored']);
  });

  test('shows the track on the grid outside the bundled region', async ({ launchApp }) => {
    const phone = await launchApp({ position: outsideCoverage });
    await relaunchOffline(phone);
    await phone.startRide();
    await phone.ride(60);
    await phone.page.locator('path[data-line-id="track-0"]').waitFor({ state: 'attached' });
    await expect.poll(() => getTileSources(phone)).toEqual(['none']);
  });
});

test('a download resumes after the app is killed', async ({ launchApp }) => {
  const phone = await launchApp({ hasBundledRegion: false });
  let batchCount = 0;
  await phone.page.route('**/tiles/batches', (route) => ++batchCount !== 3 && route.continue());
  await phone.navigate('/offline-maps');
  await phone.tap(/^Download about/);
  await expect.poll(() => batchCount).toBe(3);

  await phone.relaunch();
  await phone.navigate('/offline-maps');
  await phone.getByRole('button', 'Update').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  expect(await phone.getByText(/Works offline/).isVisible()).toBe(true);
});
