import { RADIANS_PER_DEGREE, type LatLon } from './sphere';

/** Web Mercator position on the unit square, with the origin at the north-west corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: LatLon): MercatorPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
