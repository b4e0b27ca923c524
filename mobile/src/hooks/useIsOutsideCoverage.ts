import { containsPoint, type LatLon, type RegionInfo } from '@hoofway/core';
import { useEffect, useState } from 'react';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

/** True once the server is known to have no map at `position`. */
export function useIsOutsideCoverage(position: LatLon | null): boolean {
  const { api } = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const [regions, setRegions] = useState<RegionInfo[] | null>(null);
  useEffect(() => {
    // Coverage stays unknown after a failure, and is requested again when the network returns.
    if (isOnline) api.getRegions().then(setRegions, () => undefined);
  }, [api, isOnline]);

  if (!position || !regions) return false;
  return !regions.some(({ bounds }) => containsPoint(bounds, position));
}
