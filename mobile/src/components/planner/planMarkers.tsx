import type { LatLon } from '@hoofway/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getPointRole, type Plan } from '../../lib/planner/plan';
import type { MapMarker } from '../../types/mapView';
import { MarkerDisc } from '../map/MarkerDisc';
import { createEndMarker, createStartMarker, createWaypointMarker } from '../map/markers';

const MARKER_FACTORIES = {
  start: createStartMarker,
  waypoint: createWaypointMarker,
  end: createEndMarker,
};

const INVALID_POINT_CONTENT = (
  <MarkerDisc
    diameter={34}
    fillColor="destructive"
    contentColor="background"
    icon={TriangleAlert}
  />
);

interface PlanMarkerOptions {
  /** The point that the planner refused. */
  invalidIndex: number | undefined;
  onPress: (index: number) => void;
  onDragEnd: (index: number, position: LatLon) => void;
}

export function createPlanMarkers(
  plan: Plan,
  { invalidIndex, onPress, onDragEnd }: PlanMarkerOptions,
): MapMarker[] {
  return plan.points.map((point, index) => {
    const marker = MARKER_FACTORIES[getPointRole(plan, index)](point, index);
    return {
      ...marker,
      ...(index === invalidIndex && { id: `${marker.id}-invalid`, content: INVALID_POINT_CONTENT }),
      onPress: () => onPress(index),
      onDragEnd: (position) => onDragEnd(index, position),
    };
  });
}
