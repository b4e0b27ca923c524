import { AREA_RADIUS_M, METERS_PER_UNIT, type LatLon, type Units } from '@hoofway/core';
import { format } from 'date-fns/format';
import { getOldestExtractTimestamp, isCenteredOn } from '../../lib/offline/coverage';
import type { AreaRequest, OfflineArea } from '../../lib/offline/offlineMaps';

const BYTES_PER_MEGABYTE = 1e6;

export function formatSize(sizeBytes: number): string {
  return `${Math.max(1, Math.round(sizeBytes / BYTES_PER_MEGABYTE))}\u00a0MB`;
}

export function formatAreaRadius(units: Units): string {
  return `${Math.round(AREA_RADIUS_M / METERS_PER_UNIT[units])} ${units}`;
}

export function formatProgress(progress: number): string {
  return `${Math.floor(progress * 100)}%`;
}

export function formatDataDate(areas: OfflineArea[]): string {
  const timestamp = getOldestExtractTimestamp(areas);
  return timestamp ? `Map data from ${format(timestamp, 'd MMM yyyy')}` : 'Map data date unknown';
}

export function formatAreaTitle(
  area: Omit<AreaRequest, 'sizeBytes'>,
  stable: LatLon | null,
): string {
  if (area.name !== null) return `Around ${area.name}`;
  return stable && isCenteredOn(area, stable) ? 'Around your stable' : 'Around your old stable';
}
