import { MAX_WAYPOINT_COUNT, type LatLon } from '@hoofway/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import {
  canAddPoint,
  describePoint,
  isPlanComplete,
  type PlanAction,
  type PlanHistory,
} from '../../lib/planner/plan';
import { getPlannerFocus } from '../../lib/planner/plannerFocus';
import { suggestRouteName } from '../../lib/planner/wayTypes';
import { selectStable } from '../../store/profileSlice';
import { Banner } from '../common/Banner';
import { MapScreenLayout } from '../map/MapScreenLayout';
import { useRouteOverlays } from '../routes/useRouteOverlays';
import { LoopDistancePicker } from './LoopDistancePicker';
import { PlanActions } from './PlanActions';
import { createPlanMarkers } from './planMarkers';
import { PlannerToolbar, PlannerTools } from './PlannerControls';
import { PlanningResult } from './PlanningResult';
import { PlanPrompt } from './PlanPrompt';
import { PointSheet } from './PointSheet';
import type { Planning } from './usePlannedRoute';

/** `options`: the point's sheet is open. `insertBefore`: the next tap adds a point before it. */
interface PointSelection {
  index: number;
  purpose: 'options' | 'insertBefore';
}

interface PlanEditorProps {
  history: PlanHistory;
  planning: Planning;
  dispatch: (action: PlanAction) => void;
}

export function PlanEditor({ history, planning, dispatch }: PlanEditorProps) {
  const { plan } = history;
  const stable = useAppSelector(selectStable);
  const firstFix = useCurrentPosition({ isFirstFixOnly: true });
  const [selection, setSelection] = useState<PointSelection | null>(null);

  const defaultStart = stable ?? (firstFix && { lat: firstFix.lat, lon: firstFix.lon });
  const loadedPlanning = planning.status === 'loaded' ? planning : null;
  const route = loadedPlanning?.route ?? null;
  const { gaps, connectors, markers } = useRouteOverlays(route);
  const suggestedName = suggestRouteName(route?.wayTypes ?? {}, plan.mode === 'loop');
  const insertionIndex = selection?.purpose === 'insertBefore' ? selection.index : undefined;

  function applyAction(action: PlanAction) {
    setSelection(null);
    dispatch(action);
  }

  function addPoint({ lat, lon }: LatLon) {
    applyAction({ type: 'addPoint', point: { lat, lon }, index: insertionIndex });
  }

  const planMarkers = createPlanMarkers(plan, {
    invalidIndex: planning.status === 'failed' ? planning.failure.pointIndex : undefined,
    onPress: (index) => setSelection({ index, purpose: 'options' }),
    onDragEnd: (index, point) => applyAction({ type: 'movePoint', index, point }),
  });
  const actions = (planning.status === 'loading' || planning.status === 'loaded') && (
    <PlanActions
      planning={loadedPlanning}
      suggestedName={suggestedName}
      onClear={() => applyAction({ type: 'clear' })}
    />
  );

  return (
    <MapScreenLayout
      map={{
        focus: getPlannerFocus(plan, route?.points, defaultStart),
        route: route?.points,
        stable,
        connectors,
        markers: [...markers, ...planMarkers],
        onPress: addPoint,
      }}
      isRiderShown
      toolbar={
        <PlannerToolbar
          plan={plan}
          defaultStart={defaultStart}
          onAction={applyAction}
          onAddPoint={addPoint}
        />
      }
      tools={<PlannerTools history={history} onAction={applyAction} />}
      footer={actions}
    >
      {plan.mode === 'loop' && (
        <LoopDistancePicker
          distanceM={plan.distanceM}
          onChange={(distanceM) => applyAction({ type: 'setLoopDistance', distanceM })}
        />
      )}
      {insertionIndex !== undefined && (
        <Banner
          icon={MapPinPlus}
          message={`Tap the map to add a waypoint before ${describePoint(plan, insertionIndex)}.`}
          action={{ label: 'Cancel', onPress: () => setSelection(null) }}
          isCompact
        />
      )}
      {!canAddPoint(plan) && (
        <Banner
          message={`A route has at most ${MAX_WAYPOINT_COUNT} waypoints. Remove one to add another.`}
          isCompact
        />
      )}
      {isPlanComplete(plan) ? (
        <PlanningResult
          plan={plan}
          planning={planning}
          gaps={gaps}
          suggestedName={suggestedName}
          onUndo={() => applyAction({ type: 'undo' })}
        />
      ) : (
        <PlanPrompt plan={plan} stable={stable} onAddPoint={addPoint} />
      )}
      {selection?.purpose === 'options' && (
        <PointSheet
          plan={plan}
          index={selection.index}
          onEdit={applyAction}
          onInsertBefore={() => setSelection({ ...selection, purpose: 'insertBefore' })}
          onClose={() => setSelection(null)}
        />
      )}
    </MapScreenLayout>
  );
}
