import { projectToMercator, type Bounds, type LatLon } from '@hoofway/core';

/** Edge length of the Web Mercator square in the map file's integer units, about 4 cm each. */
export const WORLD_SIZE = 2 ** 30;
/** Edge length of a tile in display points, the unit of every style value. */
export const TILE_SIZE_PT = 256;

/** Alternating x and y values. */
export type Coordinates = ArrayLike<number>;

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Display points per world unit. */
export function getZoomScale(zoom: number): number {
  return (TILE_SIZE_PT * 2 ** zoom) / WORLD_SIZE;
}

export function projectPoints(points: readonly LatLon[]): number[] {
  const coordinates: number[] = [];
  for (const point of points) {
    const { x, y } = projectToMercator(point);
    coordinates.push(Math.round(x * WORLD_SIZE), Math.round(y * WORLD_SIZE));
  }
  return coordinates;
}

export function projectBounds({ minLat, minLon, maxLat, maxLon }: Bounds): Box {
  const corners = [
    { lat: minLat, lon: minLon },
    { lat: maxLat, lon: maxLon },
  ];
  return getBox(projectPoints(corners));
}

export function getBox(coordinates: Coordinates): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (let index = 0; index < coordinates.length; index += 2) {
    box.minX = Math.min(box.minX, coordinates[index]);
    box.minY = Math.min(box.minY, coordinates[index + 1]);
    box.maxX = Math.max(box.maxX, coordinates[index]);
    box.maxY = Math.max(box.maxY, coordinates[index + 1]);
  }
  return box;
}

export function getBoxCenter({ minX, minY, maxX, maxY }: Box): [x: number, y: number] {
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

export function createBox(centerX: number, centerY: number, width: number, height: number): Box {
  return {
    minX: centerX - width / 2,
    minY: centerY - height / 2,
    maxX: centerX + width / 2,
    maxY: centerY + height / 2,
  };
}

export function padBox({ minX, minY, maxX, maxY }: Box, padding: number): Box {
  return { minX: minX - padding, minY: minY - padding, maxX: maxX + padding, maxY: maxY + padding };
}

export function scaleBox({ minX, minY, maxX, maxY }: Box, scale: number): Box {
  return { minX: minX * scale, minY: minY * scale, maxX: maxX * scale, maxY: maxY * scale };
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first.minX < second.maxX &&
    first.maxX > second.minX &&
    first.minY < second.maxY &&
    first.maxY > second.minY
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function isClosed(line: Coordinates): boolean {
  return line[0] === line[line.length - 2] && line[1] === line[line.length - 1];
}

/** Even-odd test against closed `rings`. */
export function isInsideRings(rings: readonly Coordinates[], x: number, y: number): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 2; index < ring.length; index += 2) {
      const startY = ring[index - 1];
      const endY = ring[index + 1];
      if (startY > y === endY > y) continue;
      const startX = ring[index - 2];
      const crossingX = startX + ((y - startY) / (endY - startY)) * (ring[index] - startX);
      if (x < crossingX) isInside = !isInside;
    }
  }
  return isInside;
}
