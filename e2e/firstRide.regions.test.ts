import { importRegion } from '@hoofway/regions';
import path from 'node:path';
import { getTestDataPath } from '../dev/testData';
import { buildAssets, removeAssets } from './harness/buildAssets';
import { defineFirstRideTests } from './harness/firstRideTests';
import { test } from './harness/fixtures';

const herrenbergTest = test.extend({
  assets: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads the dependencies from this pattern.
    async ({}, use) => {
      const source = getTestDataPath('osm/de-herrenberg.osm.pbf');
      const assets = await buildAssets();
      const regionDirectory = path.join(assets.buildDirectory, 'regions');
      await importRegion({ source, regionDirectory, country: 'DE' });
      await use({ ...assets, regionDirectory, regionArchivePath: null });
      await removeAssets(assets);
    },
    { scope: 'worker' },
  ],
});

defineFirstRideTests(herrenbergTest, {
  postalCode: { code: '71083', lat: 48.596, lon: 8.87 },
  // In the Schönbuch forest, east of the town.
  route: { start: { lat: 48.6035, lon: 8.9005 }, end: { lat: 48.612, lon: 8.922 } },
});
