import { HOUR_MS, type LatLon } from '@hoofway/core';
import { getTimes } from 'suncalc';

export interface SunEvent {
  type: 'sunrise' | 'sunset';
  time: Date;
}

/** The sunset of the current day, or after it the next sunrise. Null in polar day and night. */
export function getNextSunEvent(timeMs: number, { lat, lon }: LatLon): SunEvent | null {
  const { sunset } = getTimes(new Date(timeMs), lat, lon);
  if (!sunset) return null;
  if (timeMs < sunset.getTime()) return { type: 'sunset', time: sunset };
  const { sunrise } = getTimes(new Date(timeMs + 24 * HOUR_MS), lat, lon);
  return sunrise && { type: 'sunrise', time: sunrise };
}
