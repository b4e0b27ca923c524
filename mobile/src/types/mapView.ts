import type { LatLon, TileAddress } from '@hoofway/core';
import type { ReactElement } from 'react';

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** North is always up. At `zoom` z, the world is 256 * 2^z points wide. */
export interface MapCamera {
  center: LatLon;
  zoom: number;
}

export interface CameraTarget extends MapCamera {
  /** Pans to `center` at the current zoom. `zoom` then applies only to the first render. */
  isPanOnly: boolean;
}

export interface MapTileSource {
  /** The server's tiles, with `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  /** Absolute path of the stored tiles. */
  directory: string;
  readStoredTile(tile: TileAddress): Promise<Uint8Array | null>;
  /** Changes when stored tiles are added or removed. */
  revision: number;
}

export interface MapLine {
  id: string;
  /** A line is redrawn only when this array's identity changes. */
  points: readonly LatLon[];
  color: string;
  width: number;
  cap: 'round' | 'butt';
  /** The lengths of a dash and a gap, in points. The line is solid without it. */
  dashPattern?: number[];
}

export interface MapCircle {
  center: LatLon;
  radiusM: number;
  color: string;
}

export interface MapMarker {
  /** Must change whenever `content` changes its appearance: Android draws a bitmap of it. */
  id: string;
  /** The accessibility label. */
  label: string;
  position: LatLon;
  /** Centred on `position` in a square of MARKER_SIZE points. */
  content: ReactElement;
  /** Clockwise from north. */
  rotationDeg?: number;
  /** Without a handler, a tap on the marker counts as a tap on the map at `position`. */
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: LatLon) => void;
}

export const MARKER_SIZE = 44;

/** The map library's edge. It draws what it is given; `AppMap` makes the decisions. */
export interface MapViewProps {
  size: MapSize;
  /** The view starts here, and moves here whenever this object's identity changes. */
  cameraTarget: CameraTarget;
  tiles: MapTileSource;
  /** Bottom to top. */
  lines: readonly MapLine[];
  circle: MapCircle | null;
  /** Bottom to top. */
  markers: readonly MapMarker[];
  onPress: (position: LatLon) => void;
  /** The user is dragging the map. May be called many times per gesture. */
  onDrag: () => void;
  /** The camera became idle, for any reason. */
  onCameraChange: (camera: MapCamera) => void;
}
