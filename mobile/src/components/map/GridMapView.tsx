import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import {
  getViewPath,
  projectToView,
  unprojectFromView,
  type ViewPosition,
} from '../../lib/map/camera';
import { MARKER_SIZE, type MapCamera, type MapSize, type MapViewProps } from '../../types/mapView';
import { MarkerView } from './MarkerView';

const GRID_SPACING = 64;
const MAX_TAP_MOVEMENT = 8;

interface Gesture {
  startCamera: MapCamera;
  startTouch: ViewPosition;
  isDrag: boolean;
}

/** Lines that pass through a fixed coordinate, so that the grid moves with the map. */
function getGridPath(camera: MapCamera, size: MapSize): string {
  const origin = projectToView({ lat: 0, lon: 0 }, camera, size);
  let path = '';
  for (let x = origin.x % GRID_SPACING; x <= size.width; x += GRID_SPACING) {
    path += `M${x} 0V${size.height}`;
  }
  for (let y = origin.y % GRID_SPACING; y <= size.height; y += GRID_SPACING) {
    path += `M0 ${y}H${size.width}`;
  }
  return path;
}

/** Lines and markers on a blank grid, without a map library. It takes taps and pans. */
export function GridMapView({
  size,
  cameraTarget,
  lines,
  markers,
  onPress,
  onDrag,
  onCameraChange,
}: MapViewProps) {
  const [panned, setPanned] = useState<{ camera: MapCamera; target: MapCamera }>();
  const camera = panned?.target === cameraTarget ? panned.camera : cameraTarget;
  const gesture = useRef<Gesture>(null);

  const reportTarget = useEffectEvent(() => onCameraChange(cameraTarget));
  useEffect(() => reportTarget(), [cameraTarget]);

  function handleGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    gesture.current = { startCamera: camera, startTouch: { x: pageX, y: pageY }, isDrag: false };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!gesture.current) return;
    const { startCamera, startTouch } = gesture.current;
    const offset = { x: pageX - startTouch.x, y: pageY - startTouch.y };
    gesture.current.isDrag ||= Math.hypot(offset.x, offset.y) > MAX_TAP_MOVEMENT;
    if (!gesture.current.isDrag) return;
    const movedCenter = { x: size.width / 2 - offset.x, y: size.height / 2 - offset.y };
    const center = unprojectFromView(movedCenter, startCamera, size);
    setPanned({ camera: { center, zoom: startCamera.zoom }, target: cameraTarget });
    onDrag();
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    if (gesture.current?.isDrag) onCameraChange(camera);
    else onPress(unprojectFromView({ x: locationX, y: locationY }, camera, size));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        aria-label="Map"
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
      >
        <Svg width={size.width} height={size.height}>
          <Path d={getGridPath(camera, size)} stroke={colors.mapGrid} />
          {lines.map(({ id, points, color, width, cap, dashPattern }) => (
            <Path
              key={id}
              testID={`map-line-${id}`}
              d={getViewPath(points, camera, size)}
              fill="none"
              stroke={color}
              strokeWidth={width}
              strokeLinecap={cap}
              strokeDasharray={dashPattern}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {markers.map((marker) => {
        const { x, y } = projectToView(marker.position, camera, size);
        return (
          <MarkerView
            key={marker.id}
            marker={marker}
            onMapPress={onPress}
            style={{ position: 'absolute', left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, pointerEvents: 'box-only' } });
