import { createSeededRandom, getDistanceM } from '@hoofway/core';
import { planRoute } from '@hoofway/routing';
import { describe, expect, test } from 'vitest';
import { getTestDataPath } from '../../../../dev/testData';
import { readOsmPbf } from '../osm/readOsmPbf';
import { loadPlaceRecords } from '../places/placeRecord';
import { createPlaceSearch } from '../places/placeSearch';
import { loadRegionGraph } from '../store/readRegion';
import { createTestDirectory } from '../testing/testExtract';
import { importRegion } from './importRegion';

const POSTAL_FILES = {
  'de-north-bayreuth': 'geonames-DE.csv',
  'gb-rutland': 'codepoint-rutland.csv',
  'li-liechtenstein': 'geonames-LI.csv',
};

async function importExtract(name: string, postalFileName = POSTAL_FILES[name]) {
  const region = await importRegion({
    source: getTestDataPath(`osm/${name}.osm.pbf`),
    regionDirectory: createTestDirectory(),
    country: name.slice(0, 2),
    postalCodesPath: postalFileName && getTestDataPath(`postal/${postalFileName}`),
  });
  const records = loadPlaceRecords(region);
  return { region, records, searchPlaces: createPlaceSearch(records) };
}

const importsByName = new Map<string, ReturnType<typeof importExtract>>();

function getImport(name: string) {
  if (!importsByName.has(name)) importsByName.set(name, importExtract(name));
  return importsByName.get(name);
}

test('reads all 4,625 tracks and 310 steps of de-herrenberg', async () => {
  const counts = {};
  await readOsmPbf(getTestDataPath('osm/de-herrenberg.osm.pbf'), {
    onWay: ({ tags }) => (counts[tags.highway] = (counts[tags.highway] ?? 0) + 1),
  });
  expect(counts).toMatchObject({ track: 4_625, steps: 310 });
});

describe.each([
  ['de-herrenberg', '2020', 'Herrenberg', 'Kuppingen'],
  ['de-north-bayreuth', '2014', 'Neudrossenfeld', 'Harsdorf'],
  ['gb-rutland', '2026', 'Oakham', 'Uppingham'],
  ['li-liechtenstein', '2021', 'Vaduz', 'Balzers'],
  ['nl-utrecht', '2015', 'Houten', 'Zeist'],
])('%s', (name, year, startName, endName) => {
  test(`has data of ${year}`, async () => {
    expect((await getImport(name)).region.extractTimestamp).toMatch(`${year}-`);
  });

  test(`routes between the search results for ${startName} and ${endName}`, async () => {
    const { region, searchPlaces } = await getImport(name);
    const [start, end] = [startName, endName].map((query) => searchPlaces(query)[0]);
    const { distanceM } = planRoute(loadRegionGraph(region), { start, end });
    expect(distanceM).toBeGreaterThan(getDistanceM(start, end));
  });

  test('finds a sample of places by their name with one letter dropped', async () => {
    const { records, searchPlaces } = await getImport(name);
    const getRandom = createSeededRandom(1);
    const candidates = records.filter(
      ({ placeType, name }) => placeType !== 'postalCode' && name.length > 7,
    );
    const missedNames = Array.from(
      { length: 200 },
      () => candidates[Math.floor(getRandom() * candidates.length)],
    )
      .filter((record) => {
        const query = record.name.slice(0, 3) + record.name.slice(4);
        return !searchPlaces(query, record).some((place) => place.name === record.name);
      })
      .map((record) => record.name);
    expect(missedNames).toEqual([]);
  });
});

test.each([
  ['de-herrenberg', '71083', '71083 Herrenberg'],
  ['de-herrenberg', '71083 Herrenberg', '71083 Herrenberg'],
  ['de-herrenberg', 'gueltstein', 'Gültstein'],
  ['de-herrenberg', 'Herrenbreg', 'Herrenberg'],
  ['de-north-bayreuth', '95463', '95463 Bindlach'],
  ['gb-rutland', 'le156aa', 'LE15 6AA Oakham'],
  ['gb-rutland', 'high st oakham', 'High Street'],
  ['li-liechtenstein', '9490', '9490 Vaduz'],
  ['li-liechtenstein', 'reitanlage', 'Reitanlage Balzers'],
  ['nl-utrecht', '3512 JE', '3512JE Utrecht'],
  ['nl-utrecht', 'manege de gagel', 'Manege De Gagel'],
])('%s: "%s" finds %s first', async (name, query, expectedName) => {
  expect((await getImport(name)).searchPlaces(query)[0].name).toBe(expectedName);
});

test('71083 lies in Herrenberg without a postal code file', async () => {
  const { searchPlaces } = await getImport('de-herrenberg');
  expect(getDistanceM(searchPlaces('71083')[0], searchPlaces('Herrenberg')[0])).toBeLessThan(1_000);
});

test('a full postcode falls back to the outward code that GeoNames has for GB', async () => {
  const { searchPlaces } = await importExtract('gb-rutland', 'geonames-GB.csv');
  expect(searchPlaces('LE15 5XX')[0].name).toMatch(/^LE15 [A-Z]/);
});
