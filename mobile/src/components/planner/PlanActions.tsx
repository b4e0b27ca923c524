import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useStartRide } from '../../hooks/useStartRide';
import type { RouteSummary } from '../../types/models';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { DeleteRouteSheet } from '../routes/DeleteRouteSheet';
import { RouteNameSheet } from '../routes/RouteNameSheet';
import type { LoadedPlanning } from './usePlannedRoute';

interface PlanActionsProps {
  /** Null while the route is being planned. */
  planning: LoadedPlanning | null;
  suggestedName: string;
  onClear: () => void;
}

/** Delete, save and start. Deleting an unsaved route asks nothing, because Undo restores it. */
export function PlanActions({ planning, suggestedName, onClear }: PlanActionsProps) {
  const { route, savedSummary } = planning ?? {};
  const { startRide, startRideSheet } = useStartRide();
  const hasIcons = !useIsNarrowForText();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  // A deletion removes `savedSummary` before it succeeds or fails; its sheet must outlast that.
  const [summaryToDelete, setSummaryToDelete] = useState<RouteSummary | null>(null);
  const saveIcon = savedSummary ? BookmarkCheck : Bookmark;
  const identity = { routeId: savedSummary?.id ?? null, routeName: savedSummary?.name ?? null };

  return (
    <View style={styles.row}>
      <IconButton
        label="Delete route"
        icon={Trash}
        onPress={savedSummary ? () => setSummaryToDelete(savedSummary) : onClear}
      />
      <Button
        label={savedSummary ? 'Saved' : 'Save'}
        icon={hasIcons ? saveIcon : undefined}
        variant="secondary"
        disabled={!route || !!savedSummary}
        onPress={() => setIsNameSheetOpen(true)}
        style={styles.saveButton}
      />
      <Button
        label="Start ride"
        icon={hasIcons ? Play : undefined}
        disabled={!route}
        onPress={() => route && startRide({ type: 'route', route, ...identity })}
        style={styles.startButton}
      />
      {isNameSheetOpen && planning && (
        <RouteNameSheet
          title="Name your route"
          submitLabel="Save route"
          initialName={suggestedName}
          onSubmit={planning.saveRoute}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
      {summaryToDelete && (
        <DeleteRouteSheet
          summary={summaryToDelete}
          onDeleted={onClear}
          onClose={() => setSummaryToDelete(null)}
        />
      )}
      {startRideSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  saveButton: { flexGrow: 1 },
  startButton: { flexGrow: 2, flexShrink: 1 },
});
