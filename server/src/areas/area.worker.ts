import { getAreaBounds, intersectsBounds, packMapArchive, type LatLon } from '@hoofway/core';
import { clipRegion, type Region } from '@hoofway/regions';
import { Piscina } from 'piscina';

export interface AreaGraphs {
  archive: Uint8Array;
  /** Size of the graphs once unpacked. */
  sizeBytes: number;
}

const regions = Piscina.workerData as Region[];

/** Clips the graph of every region that the area around `center` touches. */
export default function packAreaGraphs(center: LatLon): AreaGraphs {
  const areaBounds = getAreaBounds(center);
  const graphs = regions
    .filter(({ bounds }) => intersectsBounds(bounds, areaBounds))
    .map((region) => clipRegion(region, areaBounds));
  return {
    archive: packMapArchive({ graphs, tiles: new Map() }),
    sizeBytes: graphs.reduce((sum, { bytes }) => sum + bytes.length, 0),
  };
}
