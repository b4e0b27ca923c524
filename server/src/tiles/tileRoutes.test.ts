import {
  getTileAt,
  getTileKey,
  isTileCovered,
  listAreaTiles,
  MAX_BATCH_TILE_COUNT,
  unpackMapArchive,
} from '@hoofway/core';
import { loadGraph, planRoute } from '@hoofway/routing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ensureSampleRegion } from '../../../dev/sampleRegion/ensureSampleRegion';
import { SAMPLE_LANDMARKS } from '../../../dev/sampleRegion/landmarks';
import { createHttpApp } from '../http/createHttpApp';
import { tileRoutes } from './tileRoutes';

const { stable, outsideCoverage, parallelTrack } = SAMPLE_LANDMARKS;
const STABLE_TILE = getTileAt(stable, 15);
const UNCOVERED_TILE = getTileAt(outsideCoverage, 15);

let app, region;

const getTile = (path) => app.inject(`/tiles/${path}`);
const post = (url, payload) => app.inject({ method: 'POST', url, payload });
const postForArchive = async (url, payload) =>
  unpackMapArchive((await post(url, payload)).rawPayload);

beforeAll(async () => {
  ({ region } = await ensureSampleRegion());
  app = await createHttpApp({ logLevel: 'silent', publicUrl: 'http://127.0.0.1' });
  await app.register(tileRoutes, { regions: [region] });
});
afterAll(() => app.close());

describe('GET /tiles/:z/:x/:y', () => {
  test('returns a cacheable WebP image', async () => {
    const response = await getTile(getTileKey(STABLE_TILE));
    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=86400',
    });
    expect(response.rawPayload.toString('latin1', 8, 12)).toBe('WEBP');
  });

  test.each([
    [getTileKey(UNCOVERED_TILE), 404],
    [getTileKey(getTileAt(stable, 19)), 404],
    ['15/-1/99999999', 404],
    ['9999/0/0', 404],
    ['15/1.5/2', 400],
    ['15/a/b', 400],
  ])('answers %s with %i', async (path, expectedStatus) => {
    expect((await getTile(path)).statusCode).toBe(expectedStatus);
  });
});

describe('POST /tiles/batches', () => {
  test('returns the covered tiles as the single endpoint serves them', async () => {
    const key = getTileKey(STABLE_TILE);
    const { tiles } = await postForArchive('/tiles/batches', {
      tiles: [STABLE_TILE, UNCOVERED_TILE],
    });
    expect([...tiles.keys()]).toEqual([key]);
    expect(Buffer.from(tiles.get(key))).toEqual((await getTile(key)).rawPayload);
  });

  test('refuses more than MAX_BATCH_TILE_COUNT tiles', async () => {
    const tiles = Array(MAX_BATCH_TILE_COUNT + 1).fill(STABLE_TILE);
    expect((await post('/tiles/batches', { tiles })).statusCode).toBe(400);
  });
});

describe('areas', () => {
  test('the graph of an area plans a route', async () => {
    const { graphs } = await postForArchive('/areas/graphs', { center: stable });
    const route = planRoute(loadGraph(graphs[0].bytes), { start: parallelTrack.end, end: stable });
    expect(route.distanceM).toBeGreaterThan(500);
  });

  test('the estimate is at least the graph plus 5 kB a tile', async () => {
    const { graphs } = await postForArchive('/areas/graphs', { center: stable });
    const tileCount = listAreaTiles(stable).filter((tile) => isTileCovered(tile, [region])).length;
    const { sizeBytes } = (await post('/areas/estimates', { center: stable })).json();
    expect(sizeBytes).toBeGreaterThan(graphs[0].bytes.length + tileCount * 5e3);
  });

  test.each(['/areas/estimates', '/areas/graphs'])(
    '%s refuses a centre outside coverage',
    async (url) => {
      const response = await post(url, { center: outsideCoverage });
      expect([response.statusCode, response.json().error.code]).toEqual([422, 'outside_coverage']);
    },
  );
});
