import type { LatLon } from '@hoofway/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useRuntime } from '../../hooks/useRuntime';
import { MAP_ZOOMS, type MapFocus } from '../../lib/map/focus';
import { getBlockingIssue } from '../../lib/readiness/rideReadiness';
import { selectPermissions } from '../../store/deviceSlice';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { AppMap } from '../map/AppMap';
import { createStableMarker } from '../map/markers';
import { PlaceSearch } from '../places/PlaceSearch';
import { ReadinessBanner } from '../startRide/ReadinessBanner';

interface StablePickerProps {
  value: LatLon | null;
  onChange: (stable: LatLon) => void;
}

function createFollowFocus(point: LatLon | null): MapFocus | null {
  return point && { type: 'follow', point, zoom: MAP_ZOOMS.surroundings };
}

/** Chooses the stable by search, by a tap on the map or from the phone's position. */
export function StablePicker({ value, onChange }: StablePickerProps) {
  const runtime = useRuntime();
  const position = useCurrentPosition();
  const locationIssue = getBlockingIssue(useAppSelector(selectPermissions));
  const [isLocating, setIsLocating] = useState(false);
  // A tap moves only the pin. A search result or the phone's position moves the camera too, with
  // `fit`, because `follow` does not move a camera that was dragged.
  const [fixedFocus, setFixedFocus] = useState(createFollowFocus(value));
  const focus = value ? fixedFocus : createFollowFocus(position);

  useEffect(() => {
    if (!isLocating || !position || locationIssue) return;
    setIsLocating(false);
    setFixedFocus({ type: 'fit', points: [position] });
    onChange({ lat: position.lat, lon: position.lon });
  }, [isLocating, position, locationIssue, onChange]);

  function movePin({ lat, lon }: LatLon) {
    setIsLocating(false);
    setFixedFocus(focus);
    onChange({ lat, lon });
  }

  function selectPlace(place: LatLon) {
    movePin(place);
    setFixedFocus({ type: 'fit', points: [place] });
  }

  async function locateRider() {
    await runtime.requestPermission('foregroundLocation');
    setIsLocating(true);
  }

  return (
    <View style={styles.picker}>
      <PlaceSearch near={value ?? position} onSelect={selectPlace} />
      <View style={styles.map}>
        <AppMap
          focus={focus}
          markers={value ? [{ ...createStableMarker(value), onDragEnd: movePin }] : []}
          onPress={movePin}
        />
        <View style={styles.locateButton}>
          <IconButton
            label="Use my position"
            icon={LocateFixed}
            variant="dark"
            onPress={locateRider}
          />
        </View>
      </View>
      {isLocating && locationIssue ? (
        <ReadinessBanner issue={locationIssue} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
          {isLocating ? 'Finding your position…' : 'Tap the map to put the pin on your gate.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: spacing.md },
  map: { flexGrow: 1, minHeight: 200, borderRadius: radii.lg, overflow: 'hidden' },
  locateButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
