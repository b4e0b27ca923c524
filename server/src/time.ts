import { HOUR_MS } from '@hoofway/core';

export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Returns UTC for a zone that this runtime does not know, so that it cannot block a ride. */
export function resolveTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return 'UTC';
  }
}
