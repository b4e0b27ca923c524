import { HOUR_MS, METERS_PER_UNIT, MINUTE_MS, type Quantity, type Units } from '@hoofway/core';
import type { RideSummary } from '../../types/models';

const MINUTES_PER_HOUR = 60;

/** The route's name, or else the local time of day at the start. */
export function getRideTitle({
  routeName,
  startedAt,
}: Pick<RideSummary, 'routeName' | 'startedAt'>): string {
  if (routeName) return routeName;
  const hour = new Date(startedAt).getHours();
  if (hour < 5 || hour >= 22) return 'Night ride';
  if (hour < 12) return 'Morning ride';
  return hour < 17 ? 'Afternoon ride' : 'Evening ride';
}

/** "41 min" below one hour, "1:07 h" from there on. */
export function getDurationQuantity(durationMs: number): Quantity {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  if (totalMinutes < MINUTES_PER_HOUR) return { value: String(totalMinutes), unit: 'min' };
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return { value: `${hours}:${minutes}`, unit: 'h' };
}

export function formatDuration(durationMs: number): string {
  const { value, unit } = getDurationQuantity(durationMs);
  return `${value} ${unit}`;
}

export function getAverageSpeedQuantity(
  { distanceM, durationMs }: Pick<RideSummary, 'distanceM' | 'durationMs'>,
  units: Units,
): Quantity {
  const speed = durationMs > 0 ? distanceM / METERS_PER_UNIT[units] / (durationMs / HOUR_MS) : 0;
  return { value: speed.toFixed(1), unit: units === 'km' ? 'km/h' : 'mph' };
}
