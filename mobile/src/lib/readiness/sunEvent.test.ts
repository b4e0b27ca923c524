import { getNextSunEvent } from './sunEvent';

const GREENWICH = { lat: 51.48, lon: 0 };

test('by day it is the sunset', () => {
  const event = getNextSunEvent(Date.parse('2025-06-21T12:00Z'), GREENWICH);
  expect([event.type, event.time.toISOString()]).toEqual([
    'sunset',
    expect.stringMatching(/^2025-06-21T20:2/),
  ]);
});

test('after sunset it is the next sunrise', () => {
  const event = getNextSunEvent(Date.parse('2025-06-21T22:00Z'), GREENWICH);
  expect([event.type, event.time.toISOString()]).toEqual([
    'sunrise',
    expect.stringMatching(/^2025-06-22T03:4/),
  ]);
});

test('there is none in polar day', () => {
  expect(getNextSunEvent(Date.parse('2025-06-21T12:00Z'), { lat: 78, lon: 15 })).toBeNull();
});
