import {
  MAX_LOOP_DISTANCE_M,
  METERS_PER_UNIT,
  MIN_LOOP_DISTANCE_M,
  type Units,
} from '@hoofway/core';

/** In kilometres and miles. The second is the default: about an hour's ride. */
const PRESET_LENGTHS: Record<Units, number[]> = { km: [5, 8, 12, 20], mi: [3, 5, 8, 12] };

/** A loop's "length" is a whole number of the rider's units. */
export function convertLengthToMeters(length: number, units: Units): number {
  return Math.round(length * METERS_PER_UNIT[units]);
}

export function convertMetersToLength(distanceM: number, units: Units): number {
  return Math.round(distanceM / METERS_PER_UNIT[units]);
}

export function getDefaultLoopDistanceM(units: Units): number {
  return convertLengthToMeters(PRESET_LENGTHS[units][1], units);
}

export function getLoopLengthRange(units: Units): { min: number; max: number } {
  return {
    min: Math.ceil(MIN_LOOP_DISTANCE_M / METERS_PER_UNIT[units]),
    max: Math.floor(MAX_LOOP_DISTANCE_M / METERS_PER_UNIT[units]),
  };
}

/** The first `count` presets in ascending order; a custom `selectedLength` replaces the longest. */
export function listLoopLengths(selectedLength: number, units: Units, count: number): number[] {
  const presets = PRESET_LENGTHS[units].slice(0, count);
  if (presets.includes(selectedLength)) return presets;
  return [...presets.slice(0, -1), selectedLength].sort((first, second) => first - second);
}
