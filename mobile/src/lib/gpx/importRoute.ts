import { getDistanceM, getPathLengthM, type LatLon } from '@hoofway/core';
import { MAX_ROUTE_NAME_LENGTH } from '../../store/routesSlice';
import type { PickedFile } from '../../types/adapters';
import type { RouteDetails } from '../../types/models';
import { normalizeRouteName } from '../planner/routeName';
import { buildDrawnRoute, MIN_DRAWN_ROUTE_M } from './drawnRoute';
import { GpxError } from './gpxError';
import { runTask, scaleProgress, type IncrementalTask, type TaskOptions } from '../incrementalTask';
import { assertGpxSize, readGpxPositions } from './readGpx';

/** A straight line across a wider gap between two segments would guide the rider off any way. */
const MAX_SEGMENT_GAP_M = 500;
/** The share of an import's time that reading the XML takes. */
const READ_PROGRESS_FRACTION = 0.3;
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

function findLongestLine(lines: LatLon[][]): LatLon[] {
  if (lines.length === 1) return lines[0];
  const lengthsM = lines.map(getPathLengthM);
  return lines[lengthsM.indexOf(lengthsM.reduce((first, second) => Math.max(first, second)))];
}

function* readRoute(bytes: Uint8Array, fileName: string): IncrementalTask<ImportedRoute> {
  const document = yield* scaleProgress(readGpxPositions(bytes), 0, READ_PROGRESS_FRACTION);
  const lines = joinSegments(document.segments);
  const longestLine = findLongestLine(lines);
  const route = yield* scaleProgress(buildDrawnRoute(longestLine), READ_PROGRESS_FRACTION, 1);
  if (!route) {
    throw new GpxError(
      'too_short',
      `The route in this file is shorter than ${MIN_DRAWN_ROUTE_M} metres.`,
    );
  }
  // The document's name is that of its first track, which may have been left out.
  const documentName = longestLine === lines[0] ? document.name : null;
  return {
    name:
      truncateRouteName(documentName ?? '') ||
      truncateRouteName(fileName.replace(/(\.gpx|\.xml)+$/i, '')) ||
      DEFAULT_ROUTE_NAME,
    route,
    notice:
      lines.length > 1
        ? `This file holds ${lines.length} tracks that do not join up. The longest was imported.`
        : null,
  };
}

/**
 * Reads the longest connected line in `file` as a route, without blocking the screen. Rejects with
 * `GpxError` for a fault in the file.
 */
export async function importGpxRoute(
  file: PickedFile,
  options: TaskOptions = {},
): Promise<ImportedRoute> {
  assertGpxSize(file.sizeBytes);
  return runTask(readRoute(await readFileBytes(file), file.name), options);
}
