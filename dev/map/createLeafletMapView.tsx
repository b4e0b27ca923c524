import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, palette } from '@hoofway/core';
import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ComponentType } from 'react';
import type { NetworkAdapter } from '../../mobile/src/types/adapters';
import type { MapTileSource, MapViewProps } from '../../mobile/src/types/mapView';
import { createTileLayer } from './createTileLayer';
import {
  LeafletCircle,
  LeafletLine,
  LeafletMarker,
  toLatLng,
  toLatLon,
  useLayer,
} from './leafletOverlays';

/** The map's element, through which `mapDriver` reaches the map and its lines. */
export interface MapElement extends HTMLDivElement {
  leafletMap: Leaflet.Map;
  lines: MapViewProps['lines'];
}

const MAP_OPTIONS: Leaflet.MapOptions = {
  minZoom: MIN_TILE_ZOOM,
  maxZoom: MAX_TILE_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  doubleClickZoom: false,
  fadeAnimation: false,
  zoomAnimation: false,
  trackResize: false,
};

interface LeafletTilesProps {
  map: Leaflet.Map;
  tiles: MapTileSource;
  network: NetworkAdapter;
}

function LeafletTiles({ map, tiles, network }: LeafletTilesProps) {
  const [isOnline, setIsOnline] = useState(false);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  useLayer(
    map,
    useMemo(() => createTileLayer(tiles, isOnline), [tiles, isOnline]),
  );
  return null;
}

/** The browser preview's map view. It requests no tile while `network` is offline. */
export function createLeafletMapView(network: NetworkAdapter): ComponentType<MapViewProps> {
  return function LeafletMapView(props: MapViewProps) {
    const { size, cameraTarget, tiles, lines, circle, markers, onPress } = props;
    const elementRef = useRef<MapElement>(null);
    const [map, setMap] = useState<Leaflet.Map>();
    const getProps = useEffectEvent(() => props);

    useEffect(() => {
      const element = elementRef.current!;
      const { center, zoom } = getProps().cameraTarget;
      const leafletMap = Leaflet.map(element, MAP_OPTIONS).setView(toLatLng(center), zoom);
      leafletMap.on({
        click: ({ latlng }) => getProps().onPress(toLatLon(latlng)),
        dragstart: () => getProps().onDrag(),
        moveend: () =>
          getProps().onCameraChange({
            center: toLatLon(leafletMap.getCenter()),
            zoom: leafletMap.getZoom(),
          }),
      });
      element.leafletMap = leafletMap;
      setMap(leafletMap);
      return () => void leafletMap.remove();
    }, []);

    useEffect(() => void map?.invalidateSize(), [map, size]);
    useEffect(() => {
      const { center, zoom, isPanOnly } = cameraTarget;
      map?.setView(toLatLng(center), isPanOnly ? map.getZoom() : zoom, { animate: false });
    }, [map, cameraTarget]);
    useEffect(() => {
      elementRef.current!.lines = lines;
    }, [lines]);

    return (
      <>
        <div
          ref={elementRef}
          role="application"
          aria-label="Map"
          style={{
            position: 'absolute',
            ...size,
            zIndex: 0,
            background: palette.mapLand,
            outline: 0,
          }}
        />
        {map && (
          <>
            <LeafletTiles map={map} tiles={tiles} network={network} />
            {circle && <LeafletCircle map={map} circle={circle} />}
            {lines.map((line, index) => (
              <LeafletLine key={line.id} map={map} line={line} index={index} />
            ))}
            {markers.map((marker, index) => (
              <LeafletMarker
                key={marker.id}
                map={map}
                marker={marker}
                index={index}
                onMapPress={onPress}
              />
            ))}
          </>
        )}
      </>
    );
  };
}
