import type { LatLon } from '@hoofway/core';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  MARKER_SIZE,
  type MapCircle,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from '../../mobile/src/types/mapView';

/** Exceeds any difference between the z-indexes that Leaflet derives from markers' latitudes. */
const MARKER_Z_INDEX_STEP = 10_000;

export function toLatLng({ lat, lon }: LatLon): Leaflet.LatLngLiteral {
  return { lat, lng: lon };
}

export function toLatLon({ lat, lng }: Leaflet.LatLngLiteral): LatLon {
  return { lat, lon: lng };
}

export function useLayer<Layer extends Leaflet.Layer>(map: Leaflet.Map, layer: Layer): Layer {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
  return layer;
}

export function LeafletLine({
  map,
  line,
  index,
}: {
  map: Leaflet.Map;
  line: MapLine;
  index: number;
}) {
  const { id, points, color, width, cap, dashPattern } = line;
  const [polyline] = useState(() =>
    Leaflet.polyline([], {
      color,
      weight: width,
      lineCap: cap,
      dashArray: dashPattern,
      interactive: false,
    }),
  );
  useLayer(map, polyline);
  useEffect(() => void polyline.setLatLngs(points.map(toLatLng)), [polyline, points]);
  useEffect(() => {
    polyline.bringToFront().getElement()?.setAttribute('data-line-id', id);
  }, [polyline, id, index]);
  return null;
}

export function LeafletCircle({ map, circle }: { map: Leaflet.Map; circle: MapCircle }) {
  const { center, radiusM, color } = circle;
  const [layer] = useState(() =>
    Leaflet.circle(toLatLng(center), {
      radius: radiusM,
      stroke: false,
      fillColor: color,
      fillOpacity: 1,
      interactive: false,
    }),
  );
  useLayer(map, layer);
  useEffect(
    () => void layer.setLatLng(toLatLng(center)).setRadius(radiusM),
    [layer, center, radiusM],
  );
  return null;
}

interface LeafletMarkerProps {
  map: Leaflet.Map;
  marker: MapMarker;
  index: number;
  onMapPress: MapViewProps['onPress'];
}

export function LeafletMarker({ map, marker, index, onMapPress }: LeafletMarkerProps) {
  const { label, position, content, rotationDeg = 0, onPress, onDragEnd } = marker;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    Leaflet.marker(toLatLng(position), {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] }),
      draggable: !!onDragEnd,
      keyboard: false,
    }),
  );
  useLayer(map, layer);

  const handleClick = useEffectEvent(() => (onPress ? onPress() : onMapPress(position)));
  const handleDragEnd = useEffectEvent(() => onDragEnd?.(toLatLon(layer.getLatLng())));
  useEffect(() => {
    const handlers = { click: () => handleClick(), dragend: () => handleDragEnd() };
    layer.on(handlers);
    return () => void layer.off(handlers);
  }, [layer]);
  useEffect(() => {
    layer.setLatLng([position.lat, position.lon]).setZIndexOffset(index * MARKER_Z_INDEX_STEP);
  }, [layer, position.lat, position.lon, index]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      style={{
        display: 'grid',
        placeItems: 'center',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        rotate: `${rotationDeg}deg`,
      }}
    >
      {content}
    </div>,
    element,
  );
}
