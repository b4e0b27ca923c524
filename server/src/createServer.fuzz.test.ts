import { getTileAt, getTileKey } from '@hoofway/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ensureSampleRegion } from '../../dev/sampleRegion/ensureSampleRegion';
import { SAMPLE_LANDMARKS } from '../../dev/sampleRegion/landmarks';
import { queryDatabase } from '../../dev/server/database';
import { createRandomKey } from './secrets';
import { createContact, createPoints, START_TIME } from './testing/testRide';
import { setUpTestServer } from './testing/testServer';

const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
};
const REQUEST_TIMEOUT_MS = 20_000;

const server = setUpTestServer(async () => ({
  regionDirectory: (await ensureSampleRegion()).regionDirectory,
  smsGatewayTemplate: '{number}@sms.example.org',
}));

const EDGE_STRINGS = ['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', 'a\r\nb', '__proto__', "'--"];
const EDGE_TIME_ZONES = ['Mars/Olympus', 'GMT+01:00', '+25:00', 'Etc/GMT-14'];
const EDGE_TIMES = [
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
  '2025-02-30T00:00:00Z',
];
const EDGE_NUMBERS = [0, -1, 0.5, 5e-324, 90, -180, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];

const stringArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_STRINGS, ...EDGE_TIME_ZONES, 'x'.repeat(5_000)) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const numberArbitrary = fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double());

/** Mostly of the same type as `value`, because those get past validation. */
function createReplacementArbitrary(value) {
  const isTime = typeof value === 'string' && value.endsWith('Z');
  const textArbitrary = isTime ? fc.constantFrom(...EDGE_TIMES) : stringArbitrary;
  return fc.oneof(
    { weight: 5, arbitrary: typeof value === 'number' ? numberArbitrary : textArbitrary },
    { weight: 1, arbitrary: fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }) },
  );
}

/** Generates copies of `value` in which one node is replaced. */
function createMutationArbitrary(value) {
  if (typeof value !== 'object') return createReplacementArbitrary(value);
  const mutations = Object.keys(value).map((key) => ({
    weight: 5,
    arbitrary: createMutationArbitrary(value[key]).map((child) =>
      Object.assign(structuredClone(value), { [key]: child }),
    ),
  }));
  return fc.oneof(...mutations, { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1 }) });
}

/** Uses a new token and device id, so that no quota or tombstone hides the handler. */
async function expectHandled(method, pathTemplate, body = undefined) {
  const token = createRandomKey();
  const response = await fetch(server.url + pathTemplate.replace(':token', token), {
    method,
    body,
    headers: {
      authorization: `Bearer ${createRandomKey()}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  expect(response.status, text.slice(0, 200)).toBeLessThan(500);
  if (!response.ok) expect(Object.keys(JSON.parse(text).error)).toContain('code');
  else if (pathTemplate.includes(':token')) {
    expect((await fetch(`${server.url}/rides/${token}/live`)).status).toBeLessThan(500);
  }
  return response.status;
}

const { start, end, turn } = SAMPLE_LANDMARKS.leftTurn;
const RIDER = { riderName: 'Anna', timeZone: 'Europe/Berlin' };
const CONTACT = createContact({ getsLiveLink: true });
const TILE = getTileAt(start, 15);

const VALID_BODIES = {
  'PUT /rides/:token': {
    ...RIDER,
    startedAt: START_TIME,
    alarmEnabled: true,
    contacts: [CONTACT],
    riderPhoneE164: '+491709999999',
    deviceToken: 'push-token',
    units: 'mi',
    inactivityMin: 10,
    heartbeatTimeoutMin: 30,
    expectedReturnInSec: 60,
    routePoints: [start],
  },
  'POST /rides/:token/points': {
    riderName: 'Anna',
    state: 'recording',
    points: createPoints(0, 1),
    lastSyncedIndex: -1,
    latestFix: createPoints(1, 1)[0],
    distanceM: 1,
    batteryPct: 50,
    countdown: { alarmId: 'alarm-1', remainingSec: 60 },
  },
  'POST /rides/:token/alarm': {
    ...RIDER,
    alarmId: 'alarm-1',
    reason: 'manual',
    triggeredAt: START_TIME,
    lastLat: start.lat,
    lastLon: start.lon,
    acc: 5,
    fixAt: START_TIME,
    contacts: [CONTACT],
  },
  'POST /rides/:token/alarm/cancel': { alarmId: 'alarm-1' },
  'POST /rides/:token/alarm/acknowledgements': { acknowledgementKey: 'a'.repeat(22) },
  'POST /test-messages': { riderName: 'Anna', contact: createContact() },
  'POST /unsubscriptions': { unsubscribeKey: 'a'.repeat(22) },
  'POST /routes': { start, end, waypoints: [turn] },
  'POST /loops': { start, distanceM: 2_000, seed: 1 },
  'POST /tiles/batches': { tiles: [TILE] },
  'POST /areas/estimates': { center: SAMPLE_LANDMARKS.outsideCoverage },
  'POST /areas/graphs': { center: SAMPLE_LANDMARKS.outsideCoverage },
};

it.each(Object.keys(VALID_BODIES))('%s handles mutated bodies', async (endpoint) => {
  const [method, path] = endpoint.split(' ');
  const validBody = VALID_BODIES[endpoint];
  expect(await expectHandled(method, path, JSON.stringify(validBody))).not.toBe(400);

  const bodyArbitrary = fc.oneof(
    { weight: 15, arbitrary: createMutationArbitrary(validBody).map((b) => JSON.stringify(b)) },
    { weight: 1, arbitrary: fc.oneof(fc.uint8Array(), fc.constant('['.repeat(10_000))) },
  );
  await fc.assert(
    fc.asyncProperty(bodyArbitrary, async (body) => void (await expectHandled(method, path, body))),
    FUZZ_OPTIONS,
  );
});

const urlPartArbitrary = fc.oneof(
  stringArbitrary.map((text) => encodeURIComponent(text.toWellFormed())),
  numberArbitrary.map(String),
  fc.constantFrom('%', '%ED%A0%80', '..%2F..', 'a&q=b&fromIndex=1'),
);

it.each([
  'GET /rides/*/live',
  'GET /rides/*/route',
  'GET /rides/:token/track?fromIndex=*',
  'DELETE /rides/*',
  'GET /places?q=*',
  'GET /places?q=a&lat=*&lon=*',
  `GET /tiles/*/${TILE.x}/${TILE.y}`,
  `GET /tiles/${TILE.z}/*/*`,
  `GET /tiles/${getTileKey(TILE)}?*`,
  'GET /watch/*',
  'GET /assets/*',
  'GET /regions?*',
  'GET /health?*',
])('%s handles arbitrary text in the URL', async (endpoint) => {
  const [method, pathTemplate] = endpoint.split(' ');
  await fc.assert(
    fc.asyncProperty(urlPartArbitrary, async (part) => {
      await expectHandled(
        method,
        pathTemplate.replaceAll('*', () => part),
      );
    }),
    FUZZ_OPTIONS,
  );
});

it('sends every message that the fuzzed requests have queued', async () => {
  await server.runBackgroundJobs();
  const query = "select content from deliveries where status = 'queued'";
  expect(await queryDatabase(server.databaseUrl, query)).toEqual([]);
});
