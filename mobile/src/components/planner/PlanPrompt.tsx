import { MAX_WAYPOINT_COUNT, type LatLon } from '@hoofway/core';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { isSamePosition } from '../../lib/map/position';
import type { Plan } from '../../lib/planner/plan';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { PanelHeading } from '../map/PanelHeading';

interface PlanPromptProps {
  plan: Plan;
  stable: LatLon | null;
  onAddPoint: (point: LatLon) => void;
}

/** Asks for the point that an incomplete plan lacks. */
export function PlanPrompt({ plan, stable, onAddPoint }: PlanPromptProps) {
  const riderPosition = useCurrentPosition();
  const start = plan.points.at(0);
  if (start) {
    return (
      <>
        <PanelHeading
          title="Where to?"
          subtitle={`Tap the map. Keep tapping to ride through up to ${MAX_WAYPOINT_COUNT} waypoints.`}
        />
        {stable && !isSamePosition(stable, start) && (
          <Button
            label="End at my stable"
            icon={House}
            variant="secondary"
            size="small"
            onPress={() => onAddPoint(stable)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <PanelHeading title="Where do you start?" subtitle="Tap the map, or search for a place." />
      <ButtonRow>
        {stable && (
          <Button
            label="At my stable"
            icon={House}
            variant="secondary"
            size="small"
            onPress={() => onAddPoint(stable)}
          />
        )}
        {riderPosition && (
          <Button
            label="Where I am"
            icon={LocateFixed}
            variant="secondary"
            size="small"
            onPress={() => onAddPoint(riderPosition)}
          />
        )}
      </ButtonRow>
    </>
  );
}
