import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { RideSummary } from '../../types/models';

const DAYS_PER_WEEK = 7;

export interface RideTotals {
  rideCount: number;
  distanceM: number;
  durationMs: number;
}

export interface WeekTotals extends RideTotals {
  /** Monday to Sunday, in local time. */
  days: { date: Date; distanceM: number }[];
  hasEarlierRides: boolean;
}

/** Binary search: the number of rides that started at or after `time`. */
function countRidesSince(rides: readonly RideSummary[], time: Date): number {
  let lowIndex = 0;
  let highIndex = rides.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (Date.parse(rides[middleIndex].startedAt) >= time.getTime()) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Totals of the rides that started from `start` up to, but not including, `end`. */
function getTotals(rides: readonly RideSummary[], start: Date, end: Date): RideTotals {
  const matches = rides.slice(countRidesSince(rides, end), countRidesSince(rides, start));
  return {
    rideCount: matches.length,
    distanceM: matches.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
    durationMs: matches.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0),
  };
}

/** Totals of the week `weeksAgo` before the one that holds `nowMs`. `rides` is newest first. */
export function getWeekTotals(
  rides: readonly RideSummary[],
  nowMs: number,
  weeksAgo: number,
): WeekTotals {
  const weekStart = addWeeks(startOfISOWeek(nowMs), -weeksAgo);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    return { date, distanceM: getTotals(rides, date, addDays(date, 1)).distanceM };
  });
  return {
    ...getTotals(rides, weekStart, addWeeks(weekStart, 1)),
    days,
    hasEarlierRides: countRidesSince(rides, weekStart) < rides.length,
  };
}

/** The month's totals if `rides[index]` is its newest ride, else null. `rides` is newest first. */
export function getMonthTotalsAt(rides: readonly RideSummary[], index: number): RideTotals | null {
  const monthStart = startOfMonth(rides[index].startedAt);
  const monthEnd = addMonths(monthStart, 1);
  return countRidesSince(rides, monthEnd) === index ? getTotals(rides, monthStart, monthEnd) : null;
}
