import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hoofway/core';

const TIME_OF_DAY = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });
const RELATIVE_TIME = new Intl.RelativeTimeFormat('en-GB');

/** In the browser's time zone. */
export function formatTimeOfDay(timestamp: string): string {
  return TIME_OF_DAY.format(new Date(timestamp));
}

export function formatAge(ageMs: number): string {
  if (ageMs < 5 * SECOND_MS) return 'just now';
  if (ageMs < MINUTE_MS) return RELATIVE_TIME.format(-Math.floor(ageMs / SECOND_MS), 'second');
  if (ageMs < 2 * HOUR_MS) return RELATIVE_TIME.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
  return RELATIVE_TIME.format(-Math.floor(ageMs / HOUR_MS), 'hour');
}
