import { getDistanceM } from '@hoofway/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createDocument,
  createNode,
  createWay,
  DIAGONAL_TRACK,
  getPoint,
  importDocument,
  writeTestFile,
} from '../testing/testExtract';
import { loadPlaceRecords } from './placeRecord';
import { createPlaceSearch } from './placeSearch';

function createStreet(name: string, eastM: number, northM: number) {
  return createWay({ highway: 'residential', name }, [eastM, northM], [eastM + 100, northM]);
}

function createAddress(postalCode: string, city: string, eastM: number, northM: number) {
  return createNode({ 'addr:postcode': postalCode, 'addr:city': city }, eastM, northM);
}

const DOCUMENT = createDocument([
  DIAGONAL_TRACK,
  createNode({ place: 'town', name: 'Herrenberg' }, 2_000, 2_100),
  createWay({ place: 'town', name: 'Herrenberg' }, [1_500, 1_600], [2_600, 1_600], [2_600, 2_700]),
  createNode({ place: 'village', name: 'Mötzingen' }, 8_000, 2_000),
  createNode({ place: 'village', name: 'Saint-Éloi', alt_name: 'Eligiusdorf' }, 2_000, 8_000),
  createNode({ place: 'village', name: 'Farville' }, 20_000, 2_000),
  createStreet('Hauptstraße', 2_000, 2_200),
  createStreet('Hauptstraße', 2_100, 2_200),
  createStreet('Hauptstraße', 8_000, 2_100),
  createStreet('Herrenberger Straße', 8_000, 2_200),
  createStreet('Mill Road', 2_000, 8_100),
  createStreet('Mill Court', 2_000, 8_200),
  createStreet('Herrenberg Road', 2_000, 7_900),
  createStreet("Miller's Lane", 2_000, 7_800),
  createStreet('Millers Lane', 2_100, 7_800),
  createNode({ leisure: 'horse_riding', name: 'Reitverein Schönbuch' }, 8_000, 3_500),
  createNode({ leisure: 'horse_riding' }, 8_050, 3_500),
  createNode({ leisure: 'horse_riding' }, 2_000, 8_300),
  createAddress('71083', 'Herrenberg', 1_900, 2_000),
  createAddress('71083', 'Herrenberg', 2_050, 2_010),
  createAddress('71083', 'Herenberg', 9_000, 9_100),
  createAddress('LE15 6AA', 'Oakham', 6_000, 6_100),
  createAddress('unknown', 'Oakham', 6_000, 6_200),
]);

let records;
let searchPlaces;
beforeAll(async () => {
  records = loadPlaceRecords(await importDocument(DOCUMENT));
  searchPlaces = createPlaceSearch(records);
});

describe('the first result', () => {
  test.each([
    ['case', 'HERRENBERG', 'Herrenberg'],
    ['accents', 'saint eloi', 'Saint-Éloi'],
    ['an umlaut without its dots', 'Motzingen', 'Mötzingen'],
    ['an umlaut as two letters', 'Moetzingen', 'Mötzingen'],
    ['a decomposed umlaut', 'Mötzingen'.normalize('NFD'), 'Mötzingen'],
    ['ss for ß', 'Hauptstrasse', 'Hauptstraße'],
    ['a missing space', 'le156aa', 'LE15 6AA Oakham'],
    ['extra spaces', '  haupt  straße ', 'Hauptstraße'],
    ['a prefix', 'herr', 'Herrenberg'],
    ['an abbreviation', 'Mill Rd', 'Mill Road'],
    ['St for Saint', 'St. Eloi', 'Saint-Éloi'],
    ['a missing letter', 'Herenberg', 'Herrenberg'],
    ['a missing ß', 'Hauptstrae', 'Hauptstraße'],
    ['an extra letter', 'Herrenbergg', 'Herrenberg'],
    ['a wrong letter', 'Herrenburg', 'Herrenberg'],
    ['swapped letters', 'Herrenbreg', 'Herrenberg'],
    ['a typo in a prefix', 'Herenb', 'Herrenberg'],
    ['a later word of the name', 'Schönbuch', 'Reitverein Schönbuch'],
    ['an alternative name', 'Eligiusdorf', 'Saint-Éloi'],
    ['a postal code with its town', '71083 Herrenberg', '71083 Herrenberg'],
    ['a town with a wrong postal code', '99999 Herrenberg', 'Herrenberg'],
    ['an added country', 'Mötzingen, Germany', 'Mötzingen'],
    ['a typo and an added country', 'Herrenbreg, Germany', 'Herrenberg'],
    ['a country prefix on a postal code', 'D-71083 Herrenberg', '71083 Herrenberg'],
    ['the initial of the next word', 'Herrenberg R', 'Herrenberg Road'],
    ['Ct for Court', 'Mill Ct', 'Mill Court'],
    ['another word for a stable', 'riding school near Mötzingen', 'Reitverein Schönbuch'],
  ])('tolerates %s', (_, query, expectedName) => {
    expect(searchPlaces(query)[0].name).toBe(expectedName);
  });

  test.each([
    ['Hauptstraße Herrenberg', 'Street in Herrenberg'],
    ['moetzingen hauptstr', 'Street in Mötzingen'],
    ['Hauptstr. 12a, 71159 Mötzingen', 'Street in Mötzingen'],
    ['Hauptstr. 12a, Mötzingen, Kreis Böblingen, Germany', 'Street in Mötzingen'],
  ])('of "%s" is the street in that settlement', (query, description) => {
    expect(searchPlaces(query)[0]).toMatchObject({ name: 'Hauptstraße', description });
  });

  test.each([
    [2_000, 'Street in Herrenberg'],
    [8_000, 'Street in Mötzingen'],
  ])('among equal names is the one nearest to %d m east', (eastM, description) => {
    expect(searchPlaces('Hauptstraße', getPoint(eastM, 2_000))[0].description).toBe(description);
  });

  test('among equal names is the one at the postal code of the query', () => {
    const [place] = searchPlaces('Hauptstraße 71083', getPoint(8_000, 2_000));
    expect(place.description).toBe('Street in Herrenberg');
  });

  test('is a settlement even when a street named after it is nearer', () => {
    expect(searchPlaces('Herrenberg', getPoint(8_000, 2_200))[0].placeType).toBe('settlement');
  });
});

describe('the results', () => {
  test('hold a street once per settlement', () => {
    expect(searchPlaces('Hauptstraße')).toHaveLength(2);
  });

  test('hold a street once although its ways spell it differently', () => {
    expect(searchPlaces('Millers Lane')).toHaveLength(1);
  });

  test('hold a settlement once although it has a node and an outline', () => {
    expect(searchPlaces('Herrenberg').filter(({ name }) => name === 'Herrenberg')).toHaveLength(1);
  });

  test('hold a place once although two regions contain it', () => {
    expect(createPlaceSearch([...records, ...structuredClone(records)])('Mötzingen')).toHaveLength(
      1,
    );
  });

  test('hold each stable once, named or not', () => {
    expect(searchPlaces('stable')).toMatchObject([
      { name: 'Reitverein Schönbuch', description: 'Riding stable near Mötzingen' },
      { name: 'Riding stable', description: 'Riding stable in Saint-Éloi' },
    ]);
  });

  test('are at most ten', () => {
    const sameNameRecords = Array.from({ length: 30 }, (_, lat) => ({ ...records[0], lat }));
    expect(createPlaceSearch(sameNameRecords)('Herrenberg')).toHaveLength(10);
  });

  test.each([
    ['an empty query', ' , '],
    ['an unknown name with a common word', 'Nowhere Road'],
    ['a place outside the bounds', 'Farville'],
    ['a tag value that is no postal code', 'unknown'],
    ['a property of Object', 'constructor __proto__'],
  ])('are empty for %s', (_, query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  test('are a list for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (query) => {
        expect(searchPlaces(query)).toBeInstanceOf(Array);
      }),
      { seed: 1 },
    );
  });
});

describe('postal codes', () => {
  async function searchWithFile(rows: [string, string, number, number][], query: string) {
    const lines = rows.map(([code, placeName, eastM, northM]) => {
      const { lat, lon } = getPoint(eastM, northM);
      return `${code},${placeName},${lat},${lon}`;
    });
    const postalCodesPath = writeTestFile(['postcode,place,lat,lon', ...lines].join('\n'));
    const region = await importDocument(DOCUMENT, { postalCodesPath });
    return createPlaceSearch(loadPlaceRecords(region))(query);
  }

  test('a code of the extract lies among most of its addresses', () => {
    expect(getDistanceM(searchPlaces('71083')[0], getPoint(2_050, 2_010))).toBeLessThan(1);
  });

  test('a code of the file without a place takes the name of its settlement', async () => {
    const [place] = await searchWithFile([['71159', '', 8_000, 2_000]], '71159');
    expect(place).toMatchObject({ name: '71159 Mötzingen', placeType: 'postalCode' });
  });

  test('the extract decides the position of a code that the file has too', async () => {
    const places = await searchWithFile([['71083', 'Herrenberg', 4_000, 4_000]], '71083');
    expect(places).toEqual(searchPlaces('71083'));
  });

  test('the file adds a further place of a known code', async () => {
    const [place] = await searchWithFile([['71083', 'Kayh', 4_000, 4_000]], '71083 Kayh');
    expect(place.name).toBe('71083 Kayh');
  });

  test('a file with no code inside the extract fails the import', async () => {
    await expect(searchWithFile([['10115', 'Berlin', 400_000, 500_000]], '')).rejects.toThrow(
      'None of the 1 postal codes',
    );
  });
});
