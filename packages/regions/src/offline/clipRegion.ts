import { getBoundsIntersection, type Bounds, type MapArchive } from '@hoofway/core';
import { clipGraph, GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import type { Region } from '../store/manifest';
import { loadRegionGraph } from '../store/readRegion';

/** The graph of the part of `region` inside `areaBounds`, which must intersect it. */
export function clipRegion(region: Region, areaBounds: Bounds): MapArchive['graphs'][number] {
  const { name, extractTimestamp } = region;
  const bounds = getBoundsIntersection(region.bounds, areaBounds);
  return {
    clip: { name, bounds, extractTimestamp, graphFormatVersion: GRAPH_FORMAT_VERSION },
    bytes: clipGraph(loadRegionGraph(region), bounds),
  };
}
