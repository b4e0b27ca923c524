import { useState } from 'react';
import type { Viewport } from '../../lib/map/camera';
import {
  createCameraState,
  isSameFocus,
  updateCameraState,
  type MapFocus,
} from '../../lib/map/focus';
import type { MapCamera } from '../../types/mapView';

/** Turns `focus` into camera targets. `viewport` must keep its identity while it is unchanged. */
export function useMapCamera(focus: MapFocus, viewport: Viewport) {
  const [state, setState] = useState(() => createCameraState(focus, viewport));
  if (!isSameFocus(focus, state.focus) || viewport !== state.viewport) {
    setState(updateCameraState(state, focus, viewport));
  }
  return {
    target: state.target,
    isDetached: state.isDetached,
    recenter: () => setState(createCameraState(focus, viewport)),
    handleDrag: () =>
      setState((current) => (current.isDetached ? current : { ...current, isDetached: true })),
    handleCameraChange: (idleCamera: MapCamera) =>
      setState((current) => ({ ...current, idleCamera })),
  };
}
