import type { LatLon } from '@hoofway/core';
import { useMemo, useState } from 'react';
import { colors } from '../../constants/theme';
import { splitTrack } from '../../lib/map/trackChunks';
import type { MapLine } from '../../types/mapView';

const ROUTE_WIDTH = 6;
const TRACK_WIDTH = 4;
const CASING_WIDTH = 3;
const CONNECTOR_WIDTH = 3;
const CONNECTOR_DASH_PATTERN = [5, 4];

function createCasedLine(
  id: string,
  points: readonly LatLon[],
  color: string,
  width: number,
): MapLine[] {
  return [
    // A round cap on the casing would cover the end of the previous chunk.
    {
      id: `${id}-casing`,
      points,
      color: colors.lineCasing,
      width: width + CASING_WIDTH,
      cap: 'butt',
    },
    { id, points, color, width, cap: 'round' },
  ];
}

function createConnectorLines(points: readonly LatLon[], index: number): MapLine[] {
  const [casing, line] = createCasedLine(
    `connector-${index}`,
    points,
    colors.route,
    CONNECTOR_WIDTH,
  );
  return [casing, { ...line, cap: 'butt', dashPattern: CONNECTOR_DASH_PATTERN }];
}

/**
 * The route lies above the track, so that it shows on a way already ridden. A finished chunk of
 * the track keeps its `points` identity.
 */
export function useMapLines(
  route: readonly LatLon[],
  track: readonly LatLon[],
  connectors: readonly LatLon[][],
): MapLine[] {
  const [split, setSplit] = useState(() => ({ track, chunks: splitTrack(track, []) }));
  if (split.track !== track) setSplit({ track, chunks: splitTrack(track, split.chunks) });

  return useMemo(
    () => [
      ...split.chunks.flatMap((chunk, index) =>
        createCasedLine(`track-${index}`, chunk, colors.track, TRACK_WIDTH),
      ),
      ...connectors.flatMap(createConnectorLines),
      ...(route.length > 1 ? createCasedLine('route', route, colors.route, ROUTE_WIDTH) : []),
    ],
    [route, connectors, split.chunks],
  );
}
