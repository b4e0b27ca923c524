import type { LatLon } from '@hoofway/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { getDefaultLoopDistanceM } from '../../lib/planner/loopDistances';
import {
  isPlanComplete,
  type Plan,
  type PlanAction,
  type PlanHistory,
} from '../../lib/planner/plan';
import { selectUnits } from '../../store/settingsSlice';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { PlaceSearchSheet } from '../places/PlaceSearchSheet';

interface PlannerToolbarProps {
  plan: Plan;
  defaultStart: LatLon | null;
  onAction: (action: PlanAction) => void;
  onAddPoint: (point: LatLon) => void;
}

/** Back, the planning mode, and the place search. */
export function PlannerToolbar({ plan, defaultStart, onAction, onAddPoint }: PlannerToolbarProps) {
  const units = useAppSelector(selectUnits);
  const isNarrow = useIsNarrowForText();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const modeOptions = [
    { value: 'pointToPoint', label: isNarrow ? 'A to B' : 'Point to point' },
    { value: 'loop', label: 'Loop' },
  ] as const;

  function selectMode(mode: Plan['mode']) {
    onAction(
      mode === 'loop'
        ? { type: 'selectLoop', defaultStart, distanceM: getDefaultLoopDistanceM(units) }
        : { type: 'selectPointToPoint' },
    );
  }

  return (
    <>
      <IconButton label="Back" icon={ChevronLeft} variant="dark" onPress={navigateBack} />
      <SegmentedControl
        label="Kind of route"
        options={modeOptions}
        value={plan.mode}
        onChange={selectMode}
        style={styles.modes}
      />
      <IconButton
        label="Search"
        icon={Search}
        variant="dark"
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <PlaceSearchSheet
          near={plan.points.at(-1) ?? defaultStart}
          onSelect={(place) => {
            setIsSearchOpen(false);
            onAddPoint(place);
          }}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

interface PlannerToolsProps {
  history: PlanHistory;
  onAction: (action: PlanAction) => void;
}

/** Each tool appears once it has something to act on. */
export function PlannerTools({ history: { plan, previousPlans }, onAction }: PlannerToolsProps) {
  return (
    <>
      {previousPlans.length > 0 && (
        <IconButton
          label="Undo"
          icon={Undo}
          variant="dark"
          onPress={() => onAction({ type: 'undo' })}
        />
      )}
      {isPlanComplete(plan) && (
        <IconButton
          label={plan.mode === 'loop' ? 'Reverse loop' : 'Reverse route'}
          icon={ArrowUpDown}
          variant="dark"
          onPress={() => onAction({ type: 'reverse' })}
        />
      )}
      {isPlanComplete(plan) && plan.mode === 'loop' && (
        <IconButton
          label="Find other loops"
          icon={Shuffle}
          variant="dark"
          onPress={() => onAction({ type: 'advanceLoopSeed' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ modes: { flex: 1 } });
