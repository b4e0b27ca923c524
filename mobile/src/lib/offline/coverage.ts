import {
  containsPoint,
  getDistanceM,
  getInsetM,
  type LatLon,
  type RegionClip,
} from '@hoofway/core';
import { GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import type { OfflineArea, OfflineMapsState } from './types';

/** An area counts as being around a point while its centre is this near. */
const MAX_CENTER_OFFSET_M = 2_000;

export function isCenteredOn({ center }: { center: LatLon }, point: LatLon): boolean {
  return getDistanceM(center, point) <= MAX_CENTER_OFFSET_M;
}

export function isInBundledRegion(areas: OfflineArea[], point: LatLon): boolean {
  return areas.some(({ isBundled, clips }) => isBundled && containsPoint(clips[0].bounds, point));
}

/** The stored area and the download around `point`; during an update there are both. */
export function findAreaAround({ areas, downloads }: OfflineMapsState, point: LatLon) {
  return {
    area: areas.find((area) => !area.isBundled && isCenteredOn(area, point)),
    download: downloads.find((download) => isCenteredOn(download, point)),
  };
}

function hasReadableGraph({ graphFormatVersion }: RegionClip): boolean {
  return graphFormatVersion === GRAPH_FORMAT_VERSION;
}

/** True when an app update has changed the graph format since the area was downloaded. */
export function isAreaOutdated(area: OfflineArea): boolean {
  return !area.clips.every(hasReadableGraph);
}

/** The time of the oldest OpenStreetMap data in `areas`, or null when none states one. */
export function getOldestExtractTimestamp(areas: OfflineArea[]): string | null {
  const clips = areas.flatMap((area) => area.clips);
  return clips.flatMap(({ extractTimestamp }) => extractTimestamp ?? []).sort()[0] ?? null;
}

/** The clip that contains all of `points` with the largest margin for detours around them. */
export function findBestClip(areas: OfflineArea[], points: readonly LatLon[]) {
  return areas
    .flatMap((area) => area.clips.map((clip, clipIndex) => ({ area, clip, clipIndex })))
    .map((candidate) => ({
      ...candidate,
      marginM: Math.min(...points.map((point) => getInsetM(candidate.clip.bounds, point))),
    }))
    .filter(({ clip, marginM }) => marginM >= 0 && hasReadableGraph(clip))
    .sort((first, second) => second.marginM - first.marginM)
    .at(0);
}
