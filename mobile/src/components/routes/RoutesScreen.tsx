import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { GpxError } from '../../lib/gpx/gpxError';
import { selectIsOnline } from '../../store/deviceSlice';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ImportProgressCard } from './ImportProgressCard';
import { OfflineBanner } from './OfflineBanner';
import { SavedRouteList } from './SavedRouteList';
import { useGpxImport } from './useGpxImport';

const IMPORT_FAILURE_MESSAGE =
  "The file couldn't be imported. Check that your phone has free space, and try again.";

function openPlanner() {
  router.push('/planner');
}

export function RoutesScreen() {
  const isOnline = useAppSelector(selectIsOnline);
  const isNarrow = useIsNarrowForText();
  const gpxImport = useGpxImport();

  const actions = (
    <View style={styles.actions}>
      {isNarrow ? (
        <IconButton
          label="Import GPX"
          icon={FileUp}
          disabled={gpxImport.isPending}
          onPress={gpxImport.run}
        />
      ) : (
        <Button
          label="Import GPX"
          icon={FileUp}
          variant="secondary"
          size="small"
          isBusy={gpxImport.isPending}
          onPress={gpxImport.run}
        />
      )}
      <IconButton label="Plan route" icon={Plus} variant="primary" onPress={openPlanner} />
    </View>
  );
  const { error, progress } = gpxImport;
  return (
    <Screen
      header={<ScreenHeader title="Routes" trailing={actions} />}
      isScrollable={false}
      hasTabBar
    >
      {progress && (
        <View style={styles.importStatus}>
          <ImportProgressCard {...progress} />
        </View>
      )}
      {gpxImport.hasFailed && (
        <View style={styles.importStatus}>
          <Banner
            tone="error"
            isCompact
            message={error instanceof GpxError ? error.message : IMPORT_FAILURE_MESSAGE}
          />
        </View>
      )}
      <SavedRouteList
        header={isOnline ? null : <OfflineBanner />}
        emptyState={
          <EmptyState
            icon={RouteIcon}
            title="No routes yet"
            message="Plan one on quiet tracks, or import a GPX file."
            action={{ label: 'Plan your first route', onPress: openPlanner }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  importStatus: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
