import { randomUUID } from 'node:crypto';
import { createRandomKey } from '../secrets';

export const START_TIME = '2025-05-01T09:00:00.000Z';

export async function sendRequest(method, url, { body = undefined, headers = {} } = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** Its address is unique, so that tests can share a server and its SMTP sink. */
export function createContact(overrides = {}) {
  const id = randomUUID();
  return {
    id,
    name: 'Maria',
    phoneE164: '+491701234567',
    email: `${id}@example.org`,
    getsLiveLink: false,
    getsAlarm: true,
    ...overrides,
  };
}

/** Points of one fixed track, one per second. */
export function createPoints(startIndex, pointCount) {
  return Array.from({ length: pointCount }, (_, offset) => ({
    lat: 48.6 + (startIndex + offset) / 100_000,
    lon: 8.85,
    t: new Date(Date.parse(START_TIME) + (startIndex + offset) * 1_000).toISOString(),
    acc: 5,
  }));
}

/** The phone and the watcher of one ride. Each method takes overrides for a valid body. */
export function createTestRide(serverUrl, options = {}) {
  const { token = createRandomKey(), deviceId = createRandomKey() } = options;
  const { contacts = [createContact()], riderName = 'Anna' } = options;
  const headers = { authorization: `Bearer ${deviceId}`, ...options.headers };
  const rideUrl = `${serverUrl}/rides/${token}`;
  const write = (method, url, body) => sendRequest(method, url, { body, headers });
  const rider = { riderName, timeZone: 'Europe/Berlin', contacts };

  return {
    token,
    deviceId,
    contacts,
    email: contacts[0]?.email,
    put: (body = {}) =>
      write('PUT', rideUrl, { ...rider, startedAt: START_TIME, alarmEnabled: true, ...body }),
    postBatch: (body = {}) =>
      write('POST', `${rideUrl}/points`, {
        riderName,
        state: 'recording',
        points: [],
        lastSyncedIndex: -1,
        ...body,
      }),
    raiseAlarm: (body = {}) =>
      write('POST', `${rideUrl}/alarm`, {
        ...rider,
        alarmId: 'alarm-1',
        reason: 'inactivity',
        triggeredAt: '2025-05-01T09:30:00.000Z',
        lastLat: 48.61234,
        lastLon: 8.85678,
        acc: 8,
        fixAt: '2025-05-01T09:27:30.000Z',
        ...body,
      }),
    cancelAlarm: (alarmId = 'alarm-1') => write('POST', `${rideUrl}/alarm/cancel`, { alarmId }),
    delete: () => write('DELETE', rideUrl, undefined),
    sendTestMessage: (contact = contacts[0]) =>
      write('POST', `${serverUrl}/test-messages`, { riderName, contact }),
    acknowledge: (acknowledgementKey) =>
      sendRequest('POST', `${rideUrl}/alarm/acknowledgements`, { body: { acknowledgementKey } }),
    get: (path) => sendRequest('GET', `${rideUrl}/${path}`),
    getLive: async () => (await sendRequest('GET', `${rideUrl}/live`)).body,
  };
}

export function getAcknowledgementKey(message) {
  return new URL(message.links[0]).hash.replace('#ack=', '');
}

export function unsubscribeRecipient(serverUrl, message) {
  const unsubscribeKey = new URL(message.links.at(-1)).hash.slice(1);
  return sendRequest('POST', `${serverUrl}/unsubscriptions`, { body: { unsubscribeKey } });
}
