import { getDistanceM, getPathLengthM, type LatLon } from '@hoofway/core';
import { MAX_ROUTE_NAME_LENGTH } from '../../store/routesSlice';
import type { PickedFile } from '../../types/adapters';
import type { RouteDetails } from '../../types/models';
import { normalizeRouteName } from '../planner/routeName';
import { createDrawnRoute, MIN_DRAWN_ROUTE_M } from './drawnRoute';
import { GpxError } from './gpxError';
import { assertGpxSize, readGpx } from './readGpx';

/** A straight line across a wider gap between two segments would guide the rider off any way. */
const MAX_SEGMENT_GAP_M = 500;
const DEFAULT_ROUTE_NAME = 'Imported route';

export interface ImportedRoute {
  name: string;
  route: RouteDetails;
  /** Tells the rider what part of the file was left out. */
  notice: string | null;
}

function joinSegments(segments: LatLon[][]): LatLon[][] {
  const groups: LatLon[][][] = [];
  segments.forEach((segment, index) => {
    const previousEnd = segments[index - 1]?.at(-1);
    const isConnected = previousEnd && getDistanceM(previousEnd, segment[0]) <= MAX_SEGMENT_GAP_M;
    if (isConnected) groups[groups.length - 1].push(segment);
    else groups.push([segment]);
  });
  return groups.map((group) => group.flat());
}

function truncateRouteName(name: string): string {
  const shortened = normalizeRouteName(name).slice(0, MAX_ROUTE_NAME_LENGTH);
  // The cut may have split a surrogate pair.
  return shortened.replace(/[\ud800-\udbff]$/, '').trim();
}

async function readFileBytes(file: PickedFile): Promise<Uint8Array> {
  try {
    return await file.readBytes();
  } catch {
    throw new GpxError(
      'unreadable',
      'This file could not be opened. Save it to your phone and try again.',
    );
  }
}

/** Reads the longest connected line in `file` as a route. Rejects with `GpxError`. */
export async function importGpxRoute(file: PickedFile): Promise<ImportedRoute> {
  assertGpxSize(file.sizeBytes);
  const document = readGpx(await readFileBytes(file));
  const lines = joinSegments(document.segments);
  const longest = lines
    .map((points) => ({ points, lengthM: getPathLengthM(points) }))
    .reduce((first, second) => (second.lengthM > first.lengthM ? second : first));
  const route = createDrawnRoute(longest.points);
  if (!route) {
    throw new GpxError(
      'too_short',
      `The route in this file is shorter than ${MIN_DRAWN_ROUTE_M} metres.`,
    );
  }
  // The document's name is that of its first track, which may have been left out.
  const documentName = longest.points === lines[0] ? document.name : null;
  return {
    name:
      truncateRouteName(documentName ?? '') ||
      truncateRouteName(file.name.replace(/(\.gpx|\.xml)+$/i, '')) ||
      DEFAULT_ROUTE_NAME,
    route,
    notice:
      lines.length > 1
        ? `This file holds ${lines.length} tracks that do not join up. The longest was imported.`
        : null,
  };
}
