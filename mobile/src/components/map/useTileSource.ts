import { useMemo } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapTileSource } from '../../types/mapView';
import { useOfflineMapsState } from '../offline/useOfflineMapsState';

export function useTileSource(): MapTileSource {
  const { serverUrl } = useAdapters().config;
  const { offlineMaps } = useRuntime();
  const { tileRevision } = useOfflineMapsState();
  return useMemo(
    () => ({
      urlTemplate: `${serverUrl}/tiles/{z}/{x}/{y}`,
      directory: offlineMaps.getTileDirectory(),
      readStoredTile: (tile) => offlineMaps.readTile(tile),
      revision: tileRevision,
    }),
    [serverUrl, offlineMaps, tileRevision],
  );
}
