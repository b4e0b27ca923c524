import type { LatLon } from './geometry/sphere';

export type Units = 'km' | 'mi';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const METERS_PER_YARD = 0.9144;
export const METERS_PER_UNIT: Record<Units, number> = { km: 1_000, mi: 1_609.344 };

/** A number and its unit, separate so that a screen can style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Kilometres or miles with one decimal. */
export function getDistanceQuantity(distanceM: number, units: Units): Quantity {
  return { value: (distanceM / METERS_PER_UNIT[units]).toFixed(1), unit: units };
}

/** Metres or yards below 1,000 (rounded to 10 from 20 up), otherwise kilometres or miles. */
export function getShortDistanceQuantity(distanceM: number, units: Units): Quantity {
  const exact = units === 'km' ? distanceM : distanceM / METERS_PER_YARD;
  const rounded = exact < 20 ? Math.round(exact) : Math.round(exact / 10) * 10;
  if (rounded >= 1_000) return getDistanceQuantity(distanceM, units);
  return { value: String(rounded), unit: units === 'km' ? 'm' : 'yd' };
}

export function formatDistance(distanceM: number, units: Units): string {
  return formatQuantity(getDistanceQuantity(distanceM, units));
}

export function formatShortDistance(distanceM: number, units: Units): string {
  return formatQuantity(getShortDistanceQuantity(distanceM, units));
}

/** Five decimals, a resolution of about 1 m. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
