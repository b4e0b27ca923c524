import type { LatLon } from '@hoofway/core';

export function isSamePosition(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
