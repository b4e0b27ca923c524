import { router } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import { useReducer } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { EMPTY_PLAN_HISTORY, reducePlanHistory } from '../../lib/planner/plan';
import { selectIsOnline } from '../../store/deviceSlice';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { OfflineBanner } from '../routes/OfflineBanner';
import { SavedRouteList } from '../routes/SavedRouteList';
import { PlanEditor } from './PlanEditor';

export function PlannerScreen() {
  const isOnline = useAppSelector(selectIsOnline);
  // Held above the editor, so that the plan outlasts a network outage.
  const [history, dispatch] = useReducer(reducePlanHistory, EMPTY_PLAN_HISTORY);
  if (isOnline) return <PlanEditor history={history} dispatch={dispatch} />;

  return (
    <Screen
      header={<ScreenHeader title="Saved routes" onBack={navigateBack} />}
      isScrollable={false}
    >
      <SavedRouteList
        header={<OfflineBanner />}
        emptyState={
          <EmptyState
            icon={RouteIcon}
            title="No saved routes"
            message="You can still ride without one, and Home to stable brings you back."
            action={{ label: 'Back to Home', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
