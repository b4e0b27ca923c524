import { MINUTE_MS } from '@hoofway/core';
import { formatDuration, getAverageSpeedQuantity, getRideTitle } from './rideFormat';

test.each([
  ['04:59', 'Night ride'],
  ['05:00', 'Morning ride'],
  ['12:00', 'Afternoon ride'],
  ['17:00', 'Evening ride'],
  ['22:00', 'Night ride'],
])('a free ride at %s is titled %s', (localTime, expectedTitle) => {
  const startedAt = new Date(`2026-05-09T${localTime}`).toISOString();
  expect(getRideTitle({ routeName: null, startedAt })).toBe(expectedTitle);
});

test.each([
  [0, '0 min'],
  [41, '41 min'],
  [59.6, '1:00 h'],
  [67, '1:07 h'],
])('%d minutes read as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

test('the average speed follows the units', () => {
  const ride = { distanceM: 8_047, durationMs: 60 * MINUTE_MS };
  expect(getAverageSpeedQuantity(ride, 'mi')).toEqual({ value: '5.0', unit: 'mph' });
});

test('a ride without duration has an average speed of zero', () => {
  expect(getAverageSpeedQuantity({ distanceM: 0, durationMs: 0 }, 'km').value).toBe('0.0');
});
