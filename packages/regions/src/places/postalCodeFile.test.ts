import { truncateSync } from 'node:fs';
import { expect, test } from 'vitest';
import { writeTestFile } from '../testing/testExtract';
import { MAX_POSTAL_FILE_BYTES, readPostalCodeFile } from './postalCodeFile';

const ENTRY = { code: '71159', placeName: 'Mötzingen', lat: 48.5333, lon: 8.7667 };

async function readEntries(content: string | Uint8Array) {
  return (await readPostalCodeFile(writeTestFile(content, 'codes.csv'))).entries;
}

test.each([
  [
    'a GeoNames download',
    'DE\t71159\tMötzingen\tBW\tBW\t"RB\t081\tBB\t08115\t48.5333\t8.7667\t4\n',
  ],
  [
    'GeoNames as CSV',
    'country_code,zipcode,place,state,latitude,longitude\nDE,71159,Mötzingen,BW,48.5333,8.7667',
  ],
  ['columns in another order', 'Lon,Lat,Place,Postal code\n8.7667,48.5333,Mötzingen,71159'],
  ['semicolons and decimal commas', 'postcode;place;lat;lon\n71159;Mötzingen;48,5333;8,7667'],
  [
    'a byte order mark and CRLF',
    '\uFEFFpostcode,place,lat,lon\r\n71159,Mötzingen,48.5333,8.7667\r\n',
  ],
  [
    'quotes and padding',
    '"postcode", "place", "lat", "lon"\n "71159" , "Mötzingen" , 48.5333 , 8.7667',
  ],
  [
    'a title and empty rows',
    'Export "2026\n\npostcode,place,lat,lon\n,,,\n71159,Mötzingen,48.5333,8.7667\n\n',
  ],
  [
    'a row without a position',
    'postcode,place,lat,lon\n71158,Postfach,,\n71159,Mötzingen,48.5333,8.7667',
  ],
  ['a GeoNames download saved as CSV', '"DE";71159.0;"Mötzingen";;;;;;;48,5333;8,7667;4'],
  [
    'a business code',
    'postcode,place,lat,lon\n75008 CEDEX 08,Paris,48,2\n71159,Mötzingen,48.5333,8.7667',
  ],
])('reads %s', async (_, content) => {
  expect(await readEntries(content)).toEqual([ENTRY]);
});

test('reads a file without place names', async () => {
  expect(await readEntries('postcode,lat,lon\nle15  6aa,52.67,-0.73')).toEqual([
    { code: 'LE15 6AA', placeName: '', lat: 52.67, lon: -0.73 },
  ]);
});

test('restores the leading zero that a spreadsheet dropped', async () => {
  const entries = await readEntries('postcode,lat,lon\n1945,51.4,13.7\n71083,48.6,8.9');
  expect(entries.map(({ code }) => code)).toEqual(['01945', '71083']);
});

test.each([
  ['line 3: latitude "north"', 'postcode,lat,lon\n71083,48.6,8.9\n71159,north,8.7'],
  ['line 2: longitude "308900"', 'postcode,lat,lon\nLE15 6AA,52.6,308900'],
  ['a header with the columns postcode, lat and lon', '71083,48.6,8.9'],
  [
    'not valid for encoding utf-8',
    Buffer.from('postcode,place,lat,lon\n71159,Mötzingen,48,8', 'latin1'),
  ],
  ['line 2: "9.490" is not a postal code', 'postcode;lat;lon\n9.490;47,1;9,5'],
  ['it has no row with a postal code', 'postcode,lat,lon\n'],
])('names the cause: %s', async (expectedMessage, content) => {
  await expect(readEntries(content)).rejects.toThrow(expectedMessage);
});

test('rejects an oversized file', async () => {
  const filePath = writeTestFile('postcode,lat,lon\n', 'codes.csv');
  truncateSync(filePath, MAX_POSTAL_FILE_BYTES + 1);
  await expect(readPostalCodeFile(filePath)).rejects.toThrow('exceeds the limit of 200 MB');
});
