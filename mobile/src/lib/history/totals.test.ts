import { getMonthTotalsAt, getWeekTotals } from './totals';

const createRide = (localTime: string, distanceM: number) => ({
  startedAt: new Date(localTime).toISOString(),
  distanceM,
  durationMs: 60_000,
});

// 4 May 2026 is a Monday.
const NOW_MS = Date.parse('2026-05-09T12:00');
const RIDES = [
  createRide('2026-05-09T08:00', 1_000),
  createRide('2026-05-04T18:00', 2_000),
  createRide('2026-05-04T00:00', 4_000),
  createRide('2026-05-03T23:59', 8_000),
  createRide('2026-04-30T10:00', 16_000),
];

test('a week starts on Monday at local midnight', () => {
  expect(getWeekTotals(RIDES, NOW_MS, 0)).toMatchObject({
    rideCount: 3,
    distanceM: 7_000,
    durationMs: 180_000,
    hasEarlierRides: true,
  });
});

test('rides on one day share its bar', () => {
  const { days } = getWeekTotals(RIDES, NOW_MS, 0);
  expect(days.map(({ distanceM }) => distanceM)).toEqual([6_000, 0, 0, 0, 0, 1_000, 0]);
});

test('the week of the first ride has no earlier rides', () => {
  expect(getWeekTotals(RIDES, NOW_MS, 1)).toMatchObject({
    distanceM: 24_000,
    hasEarlierRides: false,
  });
});

test('only the newest ride of a month has its totals', () => {
  const distancesM = RIDES.map((_, index) => getMonthTotalsAt(RIDES, index)?.distanceM);
  expect(distancesM).toEqual([15_000, undefined, undefined, undefined, 16_000]);
});
