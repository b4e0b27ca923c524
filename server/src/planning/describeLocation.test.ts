import { beforeAll, expect, test } from 'vitest';
import {
  createDocument,
  createNode,
  createWay,
  DIAGONAL_TRACK,
  getPoint,
  importDocument,
} from '../../../packages/regions/src/testing/testExtract';
import { createLocationDescriber } from './describeLocation';

let describeLocation;
beforeAll(async () => {
  const document = createDocument([
    DIAGONAL_TRACK,
    createNode({ place: 'village', name: 'Kuppingen' }, 4_000, 5_000),
    createNode({ place: 'hamlet', name: 'Sindlingen' }, 4_000, 6_200),
    createNode({ place: 'locality', name: 'Im Eichle' }, 2_100, 5_010),
  ]);
  describeLocation = createLocationDescriber([await importDocument(document)]);
});

test('gives distance and direction from the settlement, and the country', () => {
  expect(describeLocation(getPoint(2_100, 5_000))).toEqual({
    text: '1.9 km west of Kuppingen',
    country: 'DE',
  });
});

test('uses the given units', () => {
  expect(describeLocation(getPoint(2_100, 5_000), 'mi').text).toBe('1.2 mi west of Kuppingen');
});

test('names only the settlement at its centre', () => {
  expect(describeLocation(getPoint(4_100, 5_000)).text).toBe('in Kuppingen');
});

test('prefers a village to a slightly nearer hamlet', () => {
  expect(describeLocation(getPoint(4_000, 5_700)).text).toBe('700 m north of Kuppingen');
});

test('returns null outside every region', () => {
  expect(describeLocation({ lat: 0, lon: 0 })).toBeNull();
});

test('gives only the country in a region without settlements', async () => {
  const region = await importDocument(createDocument(), { country: 'AT' });
  expect(createLocationDescriber([region])(getPoint(10, 10))).toEqual({
    text: null,
    country: 'AT',
  });
});

test('takes settlement and country from the overlapping region that has data there', async () => {
  const createTrack = (endM) => createWay({ highway: 'track' }, [3_000, 3_000], [endM, endM]);
  const createVillage = (name, eastM) => createNode({ place: 'village', name }, eastM, 3_500);
  const regions = await Promise.all([
    importDocument(createDocument([DIAGONAL_TRACK, createVillage('Buchs', 1_000)]), {
      country: 'CH',
    }),
    importDocument(createDocument([createTrack(4_000), createVillage('Schaan', 3_500)]), {
      country: 'LI',
    }),
  ]);
  expect(createLocationDescriber(regions)(getPoint(3_500, 3_500))).toEqual({
    text: 'in Schaan',
    country: 'LI',
  });
});
