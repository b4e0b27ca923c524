import type { HazardType } from '@hoofway/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Car from 'lucide-react-native/icons/car';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Fence from 'lucide-react-native/icons/fence';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainTrack from 'lucide-react-native/icons/train-track';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { getHazardName, pickSeriousHazards } from '../../lib/planner/hazards';
import type { MapMarker } from '../../types/mapView';
import type { RouteDetails } from '../../types/models';
import { MarkerDisc } from '../map/MarkerDisc';

/** More markers would hide the route; the hazard sheet lists every hazard. */
const MAX_HAZARD_MARKER_COUNT = 20;

export const HAZARD_ICONS: Record<HazardType, LucideIcon> = {
  mainRoad: Car,
  mainRoadCrossing: TriangleAlert,
  levelCrossing: TrainTrack,
  gate: Fence,
  ford: Waves,
  dismount: Footprints,
  restrictedAccess: Ban,
  unconfirmedAccess: CircleQuestionMark,
  conditionalAccess: Clock,
};

/** The most serious hazard comes last, so that it is drawn on top. */
export function createHazardMarkers({ hazards, points }: RouteDetails): MapMarker[] {
  return pickSeriousHazards(hazards, MAX_HAZARD_MARKER_COUNT)
    .reverse()
    .map(({ type, atIndex }, index) => ({
      id: `hazard-${index}-${type}`,
      label: getHazardName(type),
      position: points[atIndex],
      content: (
        <MarkerDisc
          diameter={24}
          fillColor="caution"
          contentColor="background"
          icon={HAZARD_ICONS[type]}
        />
      ),
    }));
}
