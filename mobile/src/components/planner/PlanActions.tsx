import type { PlannedRoute } from '@hoofway/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useRuntime } from '../../hooks/useRuntime';
import { useStartRide } from '../../hooks/useStartRide';
import type { RouteSummary } from '../../types/models';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { DeleteRouteSheet } from '../routes/DeleteRouteSheet';
import { RouteNameSheet } from '../routes/RouteNameSheet';

interface PlanActionsProps {
  /** Null while the route is being planned. */
  route: PlannedRoute | null;
  suggestedName: string;
  /** Set once `route` has been saved. */
  savedSummary: RouteSummary | undefined;
  onSaved: (route: PlannedRoute, summary: RouteSummary) => void;
  onClear: () => void;
}

/** Delete, save and start. Deleting an unsaved route asks nothing, because Undo restores it. */
export function PlanActions({
  route,
  suggestedName,
  savedSummary,
  onSaved,
  onClear,
}: PlanActionsProps) {
  const { routes } = useRuntime();
  const { startRide, startRideSheet } = useStartRide();
  const hasIcons = !useIsNarrowForText();
  const [openSheet, setOpenSheet] = useState<'save' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const saveIcon = savedSummary ? BookmarkCheck : Bookmark;
  const identity = { routeId: savedSummary?.id ?? null, routeName: savedSummary?.name ?? null };

  return (
    <View style={styles.row}>
      <IconButton
        label="Delete route"
        icon={Trash}
        onPress={savedSummary ? () => setOpenSheet('delete') : onClear}
      />
      <Button
        label={savedSummary ? 'Saved' : 'Save'}
        icon={hasIcons ? saveIcon : undefined}
        variant="secondary"
        disabled={!route || !!savedSummary}
        onPress={() => setOpenSheet('save')}
        style={styles.saveButton}
      />
      <Button
        label="Start ride"
        icon={hasIcons ? Play : undefined}
        disabled={!route}
        onPress={() => route && startRide({ type: 'route', route, ...identity })}
        style={styles.startButton}
      />
      {openSheet === 'save' && route && (
        <RouteNameSheet
          title="Name your route"
          submitLabel="Save route"
          initialName={suggestedName}
          onSubmit={async (name) => onSaved(route, await routes.saveRoute(name, route))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && savedSummary && (
        <DeleteRouteSheet summary={savedSummary} onDeleted={onClear} onClose={closeSheet} />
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
