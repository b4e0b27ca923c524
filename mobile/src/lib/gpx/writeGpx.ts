import type { LatLon, TrackPoint } from '@hoofway/core';
import type { RouteDetails } from '../../types/models';

const COORDINATE_DECIMALS = 7;
/** Characters that XML 1.0 cannot represent, even escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u{20}-\u{d7ff}\u{e000}-\u{fffd}\u{10000}-\u{10ffff}]/gu;
const UNSAFE_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|#%.]+/g;

export interface GpxFile {
  name: string;
  mimeType: string;
  text: string;
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatPosition({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function createGpxFile(name: string, waypoints: LatLon[], pointElements: string[]): GpxFile {
  const title = name.replace(NON_XML_CHARACTERS, '');
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hoofway" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><name>${escapeXml(title)}</name></metadata>`,
    ...waypoints.map((waypoint) => `  <wpt ${formatPosition(waypoint)}/>`),
    '  <trk>',
    `    <name>${escapeXml(title)}</name>`,
    '    <trkseg>',
    pointElements.map((element) => `      ${element}`).join('\n'),
    '    </trkseg>',
    '  </trk>',
    '</gpx>',
    '',
  ];
  return {
    name: `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, ' ').trim() || 'Hoofway'}.gpx`,
    mimeType: 'application/gpx+xml',
    text: lines.join('\n'),
  };
}

/** Writes a `<trk>`, because other apps recalculate the way between the points of a `<rte>`. */
export function createRouteGpxFile(name: string, { points, waypoints }: RouteDetails): GpxFile {
  const pointElements = points.map((point) => `<trkpt ${formatPosition(point)}/>`);
  return createGpxFile(name, waypoints, pointElements);
}

export function createRideGpxFile(name: string, track: readonly TrackPoint[]): GpxFile {
  const pointElements = track.map(
    (point) => `<trkpt ${formatPosition(point)}><time>${point.t}</time></trkpt>`,
  );
  return createGpxFile(name, [], pointElements);
}
