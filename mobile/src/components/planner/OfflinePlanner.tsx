import { router } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { OfflineBanner } from '../routes/OfflineBanner';
import { SavedRouteList } from '../routes/SavedRouteList';

export function OfflinePlanner() {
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
