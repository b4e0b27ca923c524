import { METERS_PER_DEGREE, offsetPoint, RADIANS_PER_DEGREE, type LatLon } from './sphere';

export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

/** Bounding box of `points`, which must not be empty. */
export function getBounds(points: readonly LatLon[]): Bounds {
  const bounds = { minLat: Infinity, minLon: Infinity, maxLat: -Infinity, maxLon: -Infinity };
  for (const { lat, lon } of points) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return bounds;
}

export function padBounds(bounds: Bounds, paddingM: number): Bounds {
  return getBounds([
    offsetPoint({ lat: bounds.minLat, lon: bounds.minLon }, -paddingM, -paddingM),
    offsetPoint({ lat: bounds.maxLat, lon: bounds.maxLon }, paddingM, paddingM),
  ]);
}

export function getBoundsCenter(bounds: Bounds): LatLon {
  return { lat: (bounds.minLat + bounds.maxLat) / 2, lon: (bounds.minLon + bounds.maxLon) / 2 };
}

export function containsPoint(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon
  );
}

/** Distance from `point` to the nearest side of `bounds`; negative outside. */
export function getInsetM(bounds: Bounds, { lat, lon }: LatLon): number {
  const latInset = Math.min(lat - bounds.minLat, bounds.maxLat - lat);
  const lonInset = Math.min(lon - bounds.minLon, bounds.maxLon - lon);
  return Math.min(latInset, lonInset * Math.cos(lat * RADIANS_PER_DEGREE)) * METERS_PER_DEGREE;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minLat <= second.maxLat &&
    first.maxLat >= second.minLat &&
    first.minLon <= second.maxLon &&
    first.maxLon >= second.minLon
  );
}

/** The box that both contain. If they are disjoint, a minimum of the result exceeds its maximum. */
export function getBoundsIntersection(first: Bounds, second: Bounds): Bounds {
  return {
    minLat: Math.max(first.minLat, second.minLat),
    minLon: Math.max(first.minLon, second.minLon),
    maxLat: Math.min(first.maxLat, second.maxLat),
    maxLon: Math.min(first.maxLon, second.maxLon),
  };
}
