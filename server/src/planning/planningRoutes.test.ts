import { getBounds, getDistanceM } from '@hoofway/core';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createDocument,
  createNode,
  createWay,
  getPoint,
  importDocument,
} from '../../../packages/regions/src/testing/testExtract';
import { sendError } from '../http/errorHandler';
import { planningRoutes } from './planningRoutes';

const TRACK = { highway: 'track' };

function importSquare(name: string, minEastM: number, features) {
  const bounds = getBounds([getPoint(minEastM, -2_000), getPoint(minEastM + 6_000, 2_000)]);
  return importDocument({ ...createDocument(features), bounds }, { name });
}

/**
 * "west" has a 4 km ring, and a track to its east side. "east" overlaps it and has a track 200 m
 * north of that one, which goes on eastwards. "island" is apart from both.
 */
function importRegions() {
  return Promise.all([
    importSquare('west', -1_000, [
      createWay(TRACK, [0, 0], [0, 1_000], [1_000, 1_000], [1_000, 0], [0, 0]),
      createWay(TRACK, [1_000, 0], [4_500, 0]),
      createNode({ place: 'village', name: 'Newton' }, 500, 500),
    ]),
    importSquare('east', 3_000, [
      createWay(TRACK, [3_200, 200], [8_000, 200]),
      createWay(TRACK, [3_200, 1_500], [3_800, 1_500]),
      createNode({ place: 'village', name: 'Newton' }, 8_000, 500),
    ]),
    importSquare('island', 50_000, [createWay(TRACK, [51_000, 0], [52_000, 0])]),
  ]);
}

const app = Fastify();
beforeAll(async () => {
  app.setValidatorCompiler(validatorCompiler).setErrorHandler(sendError);
  await app.register(planningRoutes, { regions: await importRegions() });
});
afterAll(() => app.close());

function post(url: string, payload: object) {
  return app.inject({ method: 'POST', url, payload });
}

const ROUTE_REQUEST = { start: getPoint(0, 0), end: getPoint(2_000, 0) };

describe('POST /routes', () => {
  test('returns the route', async () => {
    const response = await post('/routes', ROUTE_REQUEST);
    expect(response.json()).toMatchObject({ distanceM: 2_000, unpavedPct: 100, hazards: [] });
  });

  test('passes through the waypoints', async () => {
    const response = await post('/routes', { ...ROUTE_REQUEST, waypoints: [getPoint(500, 1_000)] });
    expect(response.json().distanceM).toBe(4_000);
  });

  test('reports the planning time', async () => {
    const response = await post('/routes', ROUTE_REQUEST);
    expect(response.headers['server-timing']).toMatch(/^route;dur=\d+\.\d+$/);
  });

  test.each([
    ['only the second region has ways', getPoint(3_300, 1_500), getPoint(3_700, 1_500)],
    ['the second region has the nearer way', getPoint(3_300, 200), getPoint(3_700, 200)],
    ['only the second region covers the end', getPoint(3_300, 200), getPoint(7_500, 200)],
  ])('uses the right one of two overlapping regions when %s', async (_, start, end) => {
    const { points } = (await post('/routes', { start, end })).json();
    expect(getDistanceM(start, points[0]) + getDistanceM(end, points.at(-1))).toBeLessThan(1);
  });

  test.each([
    ['outside_coverage', 'start', 0, { start: { lat: 0, lon: 0 } }],
    ['outside_coverage', 'waypoints[0]', 1, { waypoints: [getPoint(0, 30_000)] }],
    ['no_nearby_way', 'end', 1, { end: getPoint(0, -1_500) }],
    ['no_route', 'end', 1, { end: getPoint(51_000, 0) }],
  ])('answers 422 %s and names %s', async (code, fieldName, pointIndex, change) => {
    const response = await post('/routes', { ...ROUTE_REQUEST, ...change });
    expect(response.statusCode).toBe(422);
    expect(response.json().error).toEqual({
      code,
      pointIndex,
      message: expect.stringContaining(fieldName),
    });
  });
});

describe('POST /loops', () => {
  test('returns a loop of the distance', async () => {
    const response = await post('/loops', { start: getPoint(0, 0), distanceM: 4_000 });
    expect(response.json().routes[0].distanceM).toBe(4_000);
  });

  test('returns the same loop in the opposite direction with isReversed', async () => {
    const request = { start: getPoint(0, 0), distanceM: 4_000 };
    const [loop] = (await post('/loops', request)).json().routes;
    const [reversed] = (await post('/loops', { ...request, isReversed: true })).json().routes;
    expect(reversed.points).toEqual(loop.points.toReversed());
  });

  test('answers 422 outside coverage', async () => {
    const response = await post('/loops', { start: { lat: 0, lon: 0 }, distanceM: 4_000 });
    expect([response.statusCode, response.json().error.code]).toEqual([422, 'outside_coverage']);
  });
});

describe('GET /places', () => {
  test('searches all regions and ranks the nearer place first', async () => {
    const { lat, lon } = getPoint(8_000, 500);
    const { places } = (await app.inject(`/places?q=newton&lat=${lat}&lon=${lon}`)).json();
    expect(places).toEqual([
      {
        name: 'Newton',
        description: 'Village',
        placeType: 'settlement',
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      },
      expect.objectContaining({ name: 'Newton' }),
    ]);
  });

  test('treats empty lat and lon as absent', async () => {
    expect((await app.inject('/places?q=newton&lat=&lon=')).json().places).toHaveLength(2);
  });
});

test('GET /regions lists the regions without their files', async () => {
  const { regions } = (await app.inject('/regions')).json();
  expect(regions).toEqual(
    ['west', 'east', 'island'].map((name) => ({
      name,
      country: 'DE',
      bounds: expect.any(Object),
      extractTimestamp: null,
    })),
  );
});

test.each([
  [
    'waypoints',
    () => post('/routes', { ...ROUTE_REQUEST, waypoints: Array(11).fill(getPoint(0, 0)) }),
  ],
  ['start.lat', () => post('/routes', { ...ROUTE_REQUEST, start: { lat: 'north', lon: 9 } })],
  ['distanceM', () => post('/loops', { start: getPoint(0, 0), distanceM: 500_000 })],
  ['q', () => app.inject(`/places?q=${'a'.repeat(201)}`)],
  ['lon', () => app.inject('/places?q=a&lat=48&lon=east')],
  ['lat', () => app.inject('/places?q=a&lon=9')],
])('answers 400 and names an invalid %s', async (fieldName, sendRequest) => {
  const response = await sendRequest();
  expect([response.statusCode, response.json().error.message.split(':')[0]]).toEqual([
    400,
    fieldName,
  ]);
});
