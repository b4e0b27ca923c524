import { expect, test } from 'vitest';
import { describeSafetyAlarm, getRideStatus } from './rideStatus';

const HEARTBEAT_AT = '2025-05-01T09:30:00Z';
const RIDE = {
  riderName: 'Anna',
  lat: 48.6,
  lon: 8.8,
  state: 'recording',
  alarm: false,
  alarmEnabled: true,
  inactivityMin: 10,
  lastHeartbeatAt: HEARTBEAT_AT,
  endedAt: null,
  expectedReturnAt: null,
  latestAlarm: null,
};
const OPEN_ALARM = { reason: 'inactivity', triggeredAt: HEARTBEAT_AT, cancelledAt: null };

function getStatusAfter(elapsedSec, overrides = {}) {
  return getRideStatus({ ...RIDE, ...overrides }, Date.parse(HEARTBEAT_AT) + elapsedSec * 1_000);
}

test.each([
  ['Anna is riding', {}],
  ['Anna is setting off', { lat: null, lon: null }],
  ['Anna has paused the ride', { state: 'paused' }],
  ['Anna may need help', { state: 'alarm', alarm: true, latestAlarm: OPEN_ALARM }],
  ['Anna cancelled the alarm', { latestAlarm: { ...OPEN_ALARM, cancelledAt: HEARTBEAT_AT } }],
  ['Ride ended', { state: 'finished', endedAt: HEARTBEAT_AT }],
])('the headline is "%s"', (expected, overrides) => {
  expect(getStatusAfter(12, overrides).headline).toBe(expected);
});

test('gives the age of the last update by the server clock', () => {
  expect(getStatusAfter(12).detail).toBe('Updated 12 seconds ago.');
});

test('reports no signal after two minutes without a heartbeat', () => {
  expect(getStatusAfter(121).headline).toBe("No signal from Anna's phone");
});

test('an ended ride whose last batch is missing is not reported as signal loss', () => {
  expect(getStatusAfter(3_600, { endedAt: HEARTBEAT_AT }).headline).toBe('Ride ended');
});

test('an alarm takes precedence over signal loss', () => {
  expect(getStatusAfter(3_600, { alarm: true, latestAlarm: OPEN_ALARM }).tone).toBe('alarm');
});

test('names SOS as the cause of a manual alarm', () => {
  const latestAlarm = { ...OPEN_ALARM, reason: 'manual' };
  expect(getStatusAfter(0, { alarm: true, latestAlarm }).detail).toMatch(/^Pressed SOS/);
});

test('a cancellation leaves the headline after 15 minutes', () => {
  const latestAlarm = { ...OPEN_ALARM, cancelledAt: '2025-05-01T09:14:00Z' };
  expect(getStatusAfter(0, { latestAlarm }).headline).toBe('Anna is riding');
});

test.each([
  [{}, /is on.*10 minutes/],
  [{ alarmEnabled: false }, /off for this ride/],
  [{ state: 'paused' }, /off while the ride is paused/],
])('describes the safety alarm for %o', (overrides, expected) => {
  expect(describeSafetyAlarm({ ...RIDE, ...overrides })).toMatch(expected);
});
