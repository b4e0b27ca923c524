import type { Bounds, MapArchive } from '@hoofway/core';
import { clipGraph, GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import type { Region } from '../store/manifest';
import { loadRegionGraph } from '../store/readRegion';

/** The graph of the part of `region` inside `areaBounds`, which must intersect it. */
export function clipRegion(region: Region, areaBounds: Bounds): MapArchive['graphs'][number] {
  const { name, extractTimestamp } = region;
  const bounds = {
    minLat: Math.max(region.bounds.minLat, areaBounds.minLat),
    minLon: Math.max(region.bounds.minLon, areaBounds.minLon),
    maxLat: Math.min(region.bounds.maxLat, areaBounds.maxLat),
    maxLon: Math.min(region.bounds.maxLon, areaBounds.maxLon),
  };
  return {
    clip: { name, bounds, extractTimestamp, graphFormatVersion: GRAPH_FORMAT_VERSION },
    bytes: clipGraph(loadRegionGraph(region), bounds),
  };
}
