const OUTLINE_POINT_COUNT = 64;

/** Evenly spaced indexes into a line of `pointCount` points, including both ends. */
export function getOutlineIndexes(pointCount: number): number[] {
  const indexCount = Math.min(pointCount, OUTLINE_POINT_COUNT);
  const step = (pointCount - 1) / Math.max(1, indexCount - 1);
  return Array.from({ length: indexCount }, (_, position) => Math.round(position * step));
}
