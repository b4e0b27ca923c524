import { useReducer, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { OpenSheetCountContext } from '../../hooks/useOpenSheets';
import { EMPTY_PLAN_HISTORY, reducePlanHistory } from '../../lib/planner/plan';
import { selectIsOnline } from '../../store/deviceSlice';
import { OfflinePlanner } from './OfflinePlanner';
import { PlanEditor } from './PlanEditor';
import { usePlannedRoute } from './usePlannedRoute';

export function PlannerScreen() {
  const isOnline = useAppSelector(selectIsOnline);
  // Held above the editor, so that the plan and its route outlast a network outage.
  const [history, dispatch] = useReducer(reducePlanHistory, EMPTY_PLAN_HISTORY);
  const planning = usePlannedRoute(history.plan);

  // Switching the view unmounts its sheets and the text typed into them, so it waits for them.
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [isEditorShown, setIsEditorShown] = useState(isOnline);
  if (isEditorShown !== isOnline && openSheetCount === 0) setIsEditorShown(isOnline);

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      {isEditorShown ? (
        <PlanEditor history={history} planning={planning} dispatch={dispatch} />
      ) : (
        <OfflinePlanner />
      )}
    </OpenSheetCountContext>
  );
}
