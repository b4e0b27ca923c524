import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { MarkerView } from '../../mobile/src/components/map/MarkerView';
import type { MapViewProps } from '../../mobile/src/types/mapView';

/**
 * The map view for Jest: plain views that expose what the map was given.
 * - The map has the label "Map", the prop `cameraTarget`, and the events `mapPress` and `mapDrag`.
 * - A line has the test id `map-line-<id>` and the props `points` and `dashPattern`.
 * - A marker has its label and the event `markerDragEnd`.
 */
export function FakeMapView({
  cameraTarget,
  lines,
  markers,
  onPress,
  onDrag,
  onCameraChange,
}: MapViewProps) {
  const reportTarget = useEffectEvent(() => onCameraChange(cameraTarget));
  useEffect(() => reportTarget(), [cameraTarget]);

  return (
    <View aria-label="Map" {...{ cameraTarget, onMapPress: onPress, onMapDrag: onDrag }}>
      {lines.map(({ id, points, dashPattern }) => (
        <View key={id} testID={`map-line-${id}`} {...{ points, dashPattern }} />
      ))}
      {markers.map((marker) => (
        <View key={marker.id} {...{ onMarkerDragEnd: marker.onDragEnd }}>
          <MarkerView marker={marker} onMapPress={onPress} />
        </View>
      ))}
    </View>
  );
}
