import type { LatLon } from '@hoofway/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import type { MapInsets } from '../../lib/map/camera';
import type { MapFocus } from '../../lib/map/focus';
import type { MapMarker, MapSize } from '../../types/mapView';
import type { Fix } from '../../types/models';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MAP_CREDIT } from './mapCredit';
import { createRiderMarker, createStableMarker } from './markers';
import { useFallbackFocus } from './useFallbackFocus';
import { useMapCamera } from './useMapCamera';
import { useMapLines } from './useMapLines';
import { useTileSource } from './useTileSource';

const NO_POINTS: readonly LatLon[] = [];
const NO_CONNECTORS: readonly LatLon[][] = [];

export interface AppMapProps {
  /** Null when no position is known; the map then opens on a location that has map data. */
  focus: MapFocus | null;
  /** Edges that panels or controls cover. The camera, credit and recentre button avoid them. */
  insets?: Partial<MapInsets>;
  route?: readonly LatLon[];
  /** Dashed lines from the route to points that it does not reach. */
  connectors?: readonly LatLon[][];
  /** Pass a new array when the track grows; only its last chunk is redrawn. */
  track?: readonly LatLon[];
  stable?: LatLon | null;
  rider?: Pick<Fix, 'lat' | 'lon' | 'acc' | 'headingDeg'> | null;
  /** Draws the rider as an arrow while the heading is known, in place of the dot and its circle. */
  isHeadingShown?: boolean;
  /** Drawn above the stable and the rider; see ./markers. */
  markers?: readonly MapMarker[];
  onPress?: (position: LatLon) => void;
  /** The map has `flex: 1` by default. */
  style?: StyleProp<ViewStyle>;
}

export function AppMap({
  focus,
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  route = NO_POINTS,
  connectors = NO_CONNECTORS,
  track = NO_POINTS,
  stable,
  rider,
  isHeadingShown,
  markers = [],
  onPress,
  style,
}: AppMapProps) {
  const { MapView } = useAdapters();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<MapSize>();
  const { width, height } = measuredSize ?? windowSize;
  const viewport = useMemo(
    () => ({ size: { width, height }, insets: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );
  const fallbackFocus = useFallbackFocus(focus === null);
  const camera = useMapCamera(focus ?? fallbackFocus, viewport);
  const tiles = useTileSource();
  const lines = useMapLines(route, track, connectors);

  const headingDeg = isHeadingShown ? (rider?.headingDeg ?? null) : null;
  const accuracyCircle =
    rider?.acc && headingDeg === null
      ? { center: rider, radiusM: rider.acc, color: colors.accuracyFill }
      : null;

  const stableMarkers = stable ? [createStableMarker(stable)] : [];
  const riderMarkers = rider ? [createRiderMarker(rider, headingDeg)] : [];
  // Outside a ride the rider is often at the stable, whose icon the dot would cover.
  const baseMarkers = isHeadingShown
    ? [...stableMarkers, ...riderMarkers]
    : [...riderMarkers, ...stableMarkers];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is hidden behind another can report a size of zero.
    if (layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
  }

  return (
    <View onLayout={handleLayout} style={[styles.container, style]}>
      <MapView
        size={viewport.size}
        cameraTarget={camera.target}
        tiles={tiles}
        lines={lines}
        circle={accuracyCircle}
        markers={[...baseMarkers, ...markers]}
        onPress={(position) => onPress?.(position)}
        onDrag={camera.handleDrag}
        onCameraChange={camera.handleCameraChange}
      />
      <View style={[styles.credit, { left: left + spacing.md, bottom: bottom + spacing.sm }]}>
        <AppText variant="mapCredit" color="mapText">
          {MAP_CREDIT}
        </AppText>
      </View>
      {camera.isDetached && focus && (
        <Button
          label="Recentre"
          icon={LocateFixed}
          variant="dark"
          size="small"
          onPress={camera.recenter}
          style={[styles.recenter, { right: right + spacing.md, bottom: bottom + spacing.sm }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  credit: {
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mapCreditFill,
    pointerEvents: 'none',
  },
  recenter: { position: 'absolute' },
});
