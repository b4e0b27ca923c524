import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  ROUTE_TILE_ZOOM,
  TILE_SIZE_PX,
  type LatLon,
} from '@hoofway/core';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  UrlTile,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { getVisibleBounds, TILE_DISPLAY_SIZE } from '../lib/map/camera';
import {
  MARKER_SIZE,
  type MapCamera,
  type MapLine,
  type MapMarker,
  type MapSize,
  type MapViewProps,
} from '../types/mapView';
import { prepareGridTile } from './mapGridTile';

const CAMERA_ANIMATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android stacks overlays by `zIndex`; iOS stacks them in the order of mounting. */
const Z_INDEXES = { grid: 0, storedTiles: 1, serverTiles: 2, circle: 3, firstLine: 4 };

function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** Apple Maps ignores a camera's `zoom`, but both systems accept a region. */
function toRegion(camera: MapCamera, size: MapSize): Region {
  const { minLat, minLon, maxLat, maxLon } = getVisibleBounds(camera, size);
  return {
    ...toLatLng(camera.center),
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLon - minLon,
  };
}

function toCamera(region: Region, size: MapSize): MapCamera {
  const worldSize = (size.width * 360) / region.longitudeDelta;
  return { center: toLatLon(region), zoom: Math.log2(worldSize / TILE_DISPLAY_SIZE) };
}

/** Android takes a dash pattern in pixels, although it takes `strokeWidth` in points. */
function toNativeDashLength(length: number): number {
  return Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length;
}

const Line = memo(function Line({
  points,
  color,
  width,
  cap,
  dashPattern,
  zIndex,
}: MapLine & { zIndex: number }) {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap={cap}
      lineDashPattern={dashPattern?.map(toNativeDashLength)}
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

interface PointMarkerProps {
  marker: MapMarker;
  zIndex: number;
  onMapPress: MapViewProps['onPress'];
}

function PointMarker({ marker, zIndex, onMapPress }: PointMarkerProps) {
  const { label, position, content, rotationDeg = 0, onPress, onDragEnd } = marker;
  // Apple Maps ignores `rotation`, and Android draws a bitmap that ignores later transforms.
  const isAndroid = Platform.OS === 'android';
  return (
    <Marker
      accessibilityLabel={label}
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      rotation={isAndroid ? rotationDeg : 0}
      draggable={!!onDragEnd}
      stopPropagation
      onPress={() => (onPress ? onPress() : onMapPress(position))}
      onDragEnd={(event) => onDragEnd?.(toLatLon(event.nativeEvent.coordinate))}
    >
      <View collapsable={false} style={styles.marker}>
        <View style={!isAndroid && { transform: [{ rotate: `${rotationDeg}deg` }] }}>
          {content}
        </View>
      </View>
    </Marker>
  );
}

/**
 * Needs react-native-maps 1.29: earlier versions lose track of an Android overlay that is inserted
 * before another one, or while the app is in the background.
 */
export function TiledMapView({
  size,
  cameraTarget,
  tiles,
  lines,
  circle,
  markers,
  onPress,
  onDrag,
  onCameraChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [gridTileUrl] = useState(prepareGridTile);
  const [initialRegion] = useState(() => toRegion(cameraTarget, size));
  const hasAppliedZoom = useRef(false);

  const moveCamera = useEffectEvent(() => {
    if (cameraTarget.isPanOnly && hasAppliedZoom.current) {
      const center = toLatLng(cameraTarget.center);
      mapRef.current?.animateCamera({ center }, { duration: CAMERA_ANIMATION_MS });
      return;
    }
    // `initialRegion` was computed before the view was measured, so the first move corrects it.
    const durationMs = hasAppliedZoom.current ? CAMERA_ANIMATION_MS : 0;
    mapRef.current?.animateToRegion(toRegion(cameraTarget, size), durationMs);
    hasAppliedZoom.current = true;
  });
  useEffect(() => {
    if (isReady) moveCamera();
  }, [isReady, cameraTarget]);

  // A new template makes an overlay reload; remounting it would crash Android. The fragment is
  // not sent to the server.
  const urlTemplate = `${tiles.urlTemplate}#${tiles.revision}`;
  return (
    <MapView
      ref={mapRef}
      accessibilityLabel="Map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      {...(Platform.OS === 'android' && {
        mapType: 'none',
        minZoomLevel: MIN_TILE_ZOOM,
        maxZoomLevel: MAX_TILE_ZOOM,
      })}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(toLatLon(nativeEvent.coordinate));
      }}
      onPanDrag={onDrag}
      onRegionChangeComplete={(region) => onCameraChange(toCamera(region, size))}
    >
      <UrlTile urlTemplate={gridTileUrl} shouldReplaceMapContent zIndex={Z_INDEXES.grid} />
      <UrlTile
        urlTemplate={urlTemplate}
        offlineMode
        tileCachePath={tiles.directory}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={ROUTE_TILE_ZOOM}
        zIndex={Z_INDEXES.storedTiles}
      />
      {/* No `tileCachePath`: the library caches without limit, on iOS even the body of a 404. */}
      <UrlTile
        urlTemplate={urlTemplate}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={MAX_TILE_ZOOM}
        zIndex={Z_INDEXES.serverTiles}
      />
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.color}
          strokeColor={circle.color}
          zIndex={Z_INDEXES.circle}
        />
      )}
      {lines.map((line, index) => (
        <Line key={line.id} {...line} zIndex={Z_INDEXES.firstLine + index} />
      ))}
      {markers.map((marker, index) => (
        <PointMarker key={marker.id} marker={marker} zIndex={index} onMapPress={onPress} />
      ))}
    </MapView>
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
