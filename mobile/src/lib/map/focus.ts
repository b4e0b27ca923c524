import type { LatLon } from '@hoofway/core';
import type { CameraTarget, MapCamera } from '../../types/mapView';
import { arePointsVisible, getCenteredCamera, getFittedCamera, type Viewport } from './camera';
import { isSamePosition } from './position';

/** Zooms at which the map shows a district, the ways around a stable, and the next junction. */
export const MAP_ZOOMS = { district: 12, surroundings: 14, junction: 16 } as const;

const MAX_FIT_ZOOM = 15;
const FIT_PADDING = 26;
/** A point nearer than this to the view's edge has its marker cut off. */
const REVEAL_PADDING = 20;
/** The strip above the bottom inset that holds the map credit. */
const CREDIT_HEIGHT = 20;

/**
 * What the camera shows. `points` must not be empty.
 * - `follow` keeps `point` centred until the map is dragged.
 * - `fit` shows all `points`, again whenever they change.
 * - `reveal` is `fit`, except that it leaves the camera alone while all `points` are visible.
 */
export type MapFocus =
  | { type: 'follow'; point: LatLon; zoom: number }
  | { type: 'fit' | 'reveal'; points: readonly LatLon[] };

function padViewport({ size, insets }: Viewport, padding: number): Viewport {
  return {
    size,
    insets: {
      top: insets.top + padding,
      right: insets.right + padding,
      bottom: insets.bottom + CREDIT_HEIGHT + padding,
      left: insets.left + padding,
    },
  };
}

/** The target that shows `focus`, whatever the camera showed before. */
function getFocusTarget(focus: MapFocus, viewport: Viewport): CameraTarget {
  const camera =
    focus.type === 'follow'
      ? getCenteredCamera(focus.point, focus.zoom, viewport)
      : getFittedCamera(focus.points, MAX_FIT_ZOOM, padViewport(viewport, FIT_PADDING));
  return { ...camera, isPanOnly: false };
}

/** Compares the fields that position the camera, so that callers need not memoize a focus. */
export function isSameFocus(first: MapFocus, second: MapFocus): boolean {
  if (first.type === 'follow' || second.type === 'follow') {
    return (
      first.type === 'follow' &&
      second.type === 'follow' &&
      first.zoom === second.zoom &&
      isSamePosition(first.point, second.point)
    );
  }
  return (
    first.points === second.points ||
    (first.points.length === second.points.length &&
      first.points.every((point, index) => isSamePosition(point, second.points[index])))
  );
}

export interface CameraState {
  focus: MapFocus;
  viewport: Viewport;
  target: CameraTarget;
  /** The camera that the map view reported when it last became idle. */
  idleCamera: MapCamera;
  /** True from a drag until the camera returns to the focus. */
  isDetached: boolean;
}

export function createCameraState(focus: MapFocus, viewport: Viewport): CameraState {
  const target = getFocusTarget(focus, viewport);
  return { focus, viewport, target, idleCamera: target, isDetached: false };
}

/** The state after `focus`, `viewport` or both have changed. */
export function updateCameraState(
  state: CameraState,
  focus: MapFocus,
  viewport: Viewport,
): CameraState {
  const stateWithSameTarget = { ...state, focus, viewport };
  if (focus.type === 'follow') {
    if (state.isDetached) return stateWithSameTarget;
    const isContinued = state.focus.type === 'follow' && state.focus.zoom === focus.zoom;
    if (!isContinued || viewport !== state.viewport) return createCameraState(focus, viewport);
    const camera = getCenteredCamera(focus.point, state.idleCamera.zoom, viewport);
    return { ...stateWithSameTarget, target: { ...camera, isPanOnly: true } };
  }
  if (state.isDetached && isSameFocus(state.focus, focus)) return stateWithSameTarget;
  const innerViewport = padViewport(viewport, REVEAL_PADDING);
  if (focus.type === 'reveal' && arePointsVisible(focus.points, state.idleCamera, innerViewport)) {
    return stateWithSameTarget;
  }
  return createCameraState(focus, viewport);
}
