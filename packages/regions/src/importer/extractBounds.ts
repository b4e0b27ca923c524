import {
  containsPoint,
  getBounds,
  getBoundsIntersection,
  padBounds,
  type Bounds,
  type LatLon,
} from '@hoofway/core';

/** Extracts keep whole ways, so a few, such as motorways, end far beyond the cut. */
const OUTLIER_FRACTION = 0.002;
/** A header may state a far larger box than the data fills, up to the whole planet. */
const MAX_EMPTY_MARGIN_M = 2_000;
/** The header of a merged extract may state the box of only one part. */
const MIN_COVERED_FRACTION = 0.9;
const MAX_OVERHANG_M = 2_000;

function getTrimmedRange(values: number[]): [number, number] {
  const sorted = Float64Array.from(values).sort();
  const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
  return [sorted[outlierCount], sorted[sorted.length - 1 - outlierCount]];
}

function coversMostPoints(bounds: Bounds, points: LatLon[]): boolean {
  const paddedBounds = padBounds(bounds, MAX_OVERHANG_M);
  const coveredPoints = points.filter((point) => containsPoint(paddedBounds, point));
  return coveredPoints.length >= MIN_COVERED_FRACTION * points.length;
}

/**
 * The box that an extract was cut to: `headerBounds` as far as it holds data, or, if it misses much
 * of the data, an estimate from `highwayEnds`, the end points of its highways, which must not be
 * empty.
 */
export function getExtractBounds(headerBounds: Bounds | null, highwayEnds: LatLon[]): Bounds {
  if (headerBounds && coversMostPoints(headerBounds, highwayEnds)) {
    const dataBounds = padBounds(getBounds(highwayEnds), MAX_EMPTY_MARGIN_M);
    const bounds = getBoundsIntersection(headerBounds, dataBounds);
    if (bounds.minLat < bounds.maxLat && bounds.minLon < bounds.maxLon) return bounds;
  }
  const [minLat, maxLat] = getTrimmedRange(highwayEnds.map(({ lat }) => lat));
  const [minLon, maxLon] = getTrimmedRange(highwayEnds.map(({ lon }) => lon));
  return { minLat, minLon, maxLat, maxLon };
}
