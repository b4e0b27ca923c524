import {
  getBounds,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  projectToMercator,
  unprojectFromMercator,
  type Bounds,
  type LatLon,
} from '@hoofway/core';
import type { MapCamera, MapSize } from '../../types/mapView';

/** Edge length of a tile on screen at its own zoom, in points. */
export const TILE_DISPLAY_SIZE = 256;

/** Points from the view's top left corner. */
export interface ViewPosition {
  x: number;
  y: number;
}

/** The strips along the view's edges that other elements cover, in points. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  size: MapSize;
  insets: MapInsets;
}

function getWorldSize(zoom: number): number {
  return TILE_DISPLAY_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number, maxZoom = MAX_TILE_ZOOM): number {
  return Math.min(maxZoom, Math.max(MIN_TILE_ZOOM, zoom));
}

export function projectToView(point: LatLon, camera: MapCamera, size: MapSize): ViewPosition {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectToMercator(camera.center);
  const { x, y } = projectToMercator(point);
  return {
    x: size.width / 2 + (x - center.x) * worldSize,
    y: size.height / 2 + (y - center.y) * worldSize,
  };
}

export function unprojectFromView(
  { x, y }: ViewPosition,
  camera: MapCamera,
  size: MapSize,
): LatLon {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectToMercator(camera.center);
  return unprojectFromMercator({
    x: center.x + (x - size.width / 2) / worldSize,
    y: center.y + (y - size.height / 2) / worldSize,
  });
}

export function getVisibleBounds(camera: MapCamera, size: MapSize): Bounds {
  return getBounds([
    unprojectFromView({ x: 0, y: 0 }, camera, size),
    unprojectFromView({ x: size.width, y: size.height }, camera, size),
  ]);
}

/** The camera that shows `point` in the middle of the uncovered part of the view. */
export function getCenteredCamera(point: LatLon, zoom: number, viewport: Viewport): MapCamera {
  const { size, insets } = viewport;
  const offsetCenter = {
    x: (size.width + insets.right - insets.left) / 2,
    y: (size.height + insets.bottom - insets.top) / 2,
  };
  return { center: unprojectFromView(offsetCenter, { center: point, zoom }, size), zoom };
}

/** The closest camera, up to `maxZoom`, that shows all `points`, which must not be empty. */
export function getFittedCamera(
  points: readonly LatLon[],
  maxZoom: number,
  viewport: Viewport,
): MapCamera {
  const { size, insets } = viewport;
  const { minLat, minLon, maxLat, maxLon } = getBounds(points);
  const northWest = projectToMercator({ lat: maxLat, lon: minLon });
  const southEast = projectToMercator({ lat: minLat, lon: maxLon });
  const worldSize = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - insets.top - insets.bottom) / (southEast.y - northWest.y),
  );
  const center = unprojectFromMercator({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  const zoom = clampZoom(Math.log2(worldSize / TILE_DISPLAY_SIZE), maxZoom);
  return getCenteredCamera(center, zoom, viewport);
}

export function arePointsVisible(
  points: readonly LatLon[],
  camera: MapCamera,
  { size, insets }: Viewport,
): boolean {
  return points.every((point) => {
    const { x, y } = projectToView(point, camera, size);
    return (
      x >= insets.left &&
      x <= size.width - insets.right &&
      y >= insets.top &&
      y <= size.height - insets.bottom
    );
  });
}

/** SVG path data for `points`. */
export function getViewPath(points: readonly LatLon[], camera: MapCamera, size: MapSize): string {
  return points
    .map((point, index) => {
      const { x, y } = projectToView(point, camera, size);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}
