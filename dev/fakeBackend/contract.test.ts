import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Delivery } from '@hoofway/core';
import axios, { type AxiosRequestConfig } from 'axios';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createFakeClock } from '../fakes/clock';
import { startDevServer, type DevServer } from '../server/devServer';
import { createFakeBackend } from './createFakeBackend';

const DEVICE_ID = 'contract-device-id-000001';
const TIME = '2026-05-09T08:00:00.000Z';
const TOM = {
  id: 'tom',
  name: 'Tom',
  phoneE164: '+491701234567',
  email: 'tom@example.org',
  getsLiveLink: true,
  getsAlarm: true,
};
const RIDER = { riderName: 'Anna', timeZone: 'Europe/Berlin', contacts: [TOM] };

interface Step {
  method: string;
  /** Relative to the ride, unless it is `/test-messages`. */
  subpath: string;
  data?: object;
  deviceId?: string | null;
}

function putRide(changes = {}): Step {
  const data = { ...RIDER, startedAt: TIME, alarmEnabled: true, ...changes };
  return { method: 'PUT', subpath: '', data };
}

function postPoints(lastSyncedIndex: number, pointCount: number, state = 'recording'): Step {
  const points = Array(pointCount).fill({ lat: 48.6, lon: 8.85, t: TIME, acc: 5 });
  const data = { riderName: 'Anna', state, lastSyncedIndex, points };
  return { method: 'POST', subpath: '/points', data };
}

function postAlarm(changes = {}): Step {
  const alarm = {
    alarmId: 'a1',
    reason: 'manual',
    triggeredAt: TIME,
    lastLat: 48.6,
    lastLon: 8.85,
  };
  return { method: 'POST', subpath: '/alarm', data: { ...RIDER, ...alarm, ...changes } };
}

const POST_CANCEL: Step = { method: 'POST', subpath: '/alarm/cancel', data: { alarmId: 'a1' } };
const DELETE_RIDE: Step = { method: 'DELETE', subpath: '' };

const SCENARIOS: Record<string, Step[]> = {
  'a repeated ride request': [putRide(), putRide()],
  'a ride that is already over': [putRide({ endedAt: TIME }), postPoints(-1, 2, 'finished')],
  'repeated and overlapping batches': [postPoints(-1, 3), postPoints(-1, 3), postPoints(1, 4)],
  'a batch that arrives late': [postPoints(-1, 5), postPoints(-1, 2)],
  'an index gap': [postPoints(-1, 2), postPoints(5, 1)],
  'batches after the last one': [
    postPoints(-1, 2, 'finished'),
    postPoints(-1, 2, 'finished'),
    postPoints(-1, 1),
    postPoints(1, 0),
    postPoints(1, 1),
  ],
  'an alarm as the first request': [postAlarm(), postAlarm(), POST_CANCEL, POST_CANCEL],
  'batches during an alarm': [
    postAlarm(),
    postPoints(-1, 1),
    postPoints(5, 1),
    postPoints(0, 0, 'finished'),
    postPoints(0, 0, 'finished'),
    POST_CANCEL,
    postPoints(0, 0, 'finished'),
  ],
  'a cancel before its alarm': [putRide(), POST_CANCEL, postAlarm()],
  'an alarm without recipient': [postAlarm({ contacts: [] })],
  'an alarm after the last batch': [postPoints(-1, 1, 'finished'), postAlarm()],
  'a deletion during an alarm': [postAlarm(), DELETE_RIDE, POST_CANCEL, DELETE_RIDE],
  'writes after a deletion': [DELETE_RIDE, DELETE_RIDE, putRide(), postPoints(-1, 1), postAlarm()],
  'a missing or foreign device id': [
    putRide(),
    { ...putRide(), deviceId: null },
    { ...postAlarm(), deviceId: 'contract-device-id-000002' },
  ],
  'an invalid body': [putRide({ riderName: '' })],
  'a test message': [
    { method: 'POST', subpath: '/test-messages', data: { riderName: 'Anna', contact: TOM } },
  ],
};

let regionDirectory: string;
let server: DevServer;

beforeAll(async () => {
  regionDirectory = mkdtempSync(path.join(tmpdir(), 'hoofway-contract-'));
  server = await startDevServer({ regionDirectory });
});

afterAll(async () => {
  await server?.close();
  rmSync(regionDirectory, { recursive: true });
});

/** What the phone acts on. Delivery statuses are left out: the real server mails asynchronously. */
async function runSteps(transport: AxiosRequestConfig, shareToken: string, steps: Step[]) {
  const results = [];
  for (const { method, subpath, data, deviceId = DEVICE_ID } of steps) {
    const { status, data: body } = await axios.request({
      ...transport,
      method,
      url: subpath === '/test-messages' ? subpath : `/rides/${shareToken}${subpath}`,
      data,
      headers: deviceId ? { Authorization: `Bearer ${deviceId}` } : {},
      validateStatus: () => true,
    });
    results.push({
      status,
      fieldNames: Object.keys(body).sort(),
      code: body.error?.code,
      lastSyncedIndex: body.lastSyncedIndex,
      openAlarms: body.openAlarms,
      deliveries: body.deliveries?.map(({ contactId, messageType, alarmId }: Delivery) => ({
        contactId,
        messageType,
        alarmId,
      })),
    });
    await server.runBackgroundJobs();
  }
  return results;
}

it.each(Object.entries(SCENARIOS))('answers %s like the real server', async (name, steps) => {
  const shareToken = name.replaceAll(' ', '-').padEnd(22, '_');
  const backend = createFakeBackend({ clock: createFakeClock(Date.parse(TIME)) });

  const fakeResults = await runSteps({ adapter: backend.http }, shareToken, steps);

  expect(fakeResults).toEqual(
    await runSteps({ baseURL: server.url, proxy: false }, shareToken, steps),
  );
});
