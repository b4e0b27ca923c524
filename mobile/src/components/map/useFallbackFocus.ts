import { getBoundsCenter, MIN_TILE_ZOOM, type LatLon } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { MAP_ZOOMS, type MapFocus } from '../../lib/map/focus';
import { useOfflineMapsState } from '../offline/useOfflineMapsState';

const CENTRAL_EUROPE: MapFocus = {
  type: 'follow',
  point: { lat: 50, lon: 8 },
  zoom: MIN_TILE_ZOOM,
};

/** A location that has map data: the first stored area, or else the server's first region. */
export function useFallbackFocus(isNeeded: boolean): MapFocus {
  const { api } = useRuntime();
  const storedCenter = useOfflineMapsState().areas.at(0)?.center;
  const [regionCenter, setRegionCenter] = useState<LatLon>();
  const isRegionNeeded = isNeeded && !storedCenter;

  useEffect(() => {
    if (!isRegionNeeded) return;
    api.getRegions().then(
      ([region]) => setRegionCenter(region && getBoundsCenter(region.bounds)),
      () => setRegionCenter(undefined),
    );
  }, [api, isRegionNeeded]);

  const point = storedCenter ?? regionCenter;
  return point ? { type: 'follow', point, zoom: MAP_ZOOMS.district } : CENTRAL_EUROPE;
}
