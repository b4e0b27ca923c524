import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MARKER_SIZE, type MapMarker, type MapViewProps } from '../../types/mapView';

interface MarkerViewProps {
  marker: MapMarker;
  onMapPress: MapViewProps['onPress'];
  style?: StyleProp<ViewStyle>;
}

/** A marker as a plain view, for a map view that has no marker of its own. */
export function MarkerView({ marker, onMapPress, style }: MarkerViewProps) {
  const { label, position, content, rotationDeg = 0, onPress } = marker;
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={() => (onPress ? onPress() : onMapPress(position))}
      style={[styles.marker, { transform: [{ rotate: `${rotationDeg}deg` }] }, style]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
