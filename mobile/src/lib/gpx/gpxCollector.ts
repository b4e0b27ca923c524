import type { LatLon } from '@hoofway/core';
import type { Handler } from 'htmlparser2';
import { GpxError } from './gpxError';

const MAX_QUOTED_LENGTH = 20;
const DECIMAL_PATTERN = /^\s*[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?\s*$/i;
/** `rpt` is Garmin's extension for the geometry between two `rtept`. */
const POINT_ELEMENTS = new Set(['trkpt', 'rtept', 'rpt']);
/** The extensions in which RunnerUp and OpenTracks write the accuracy in metres. */
const ACCURACY_ELEMENTS = new Set(['accuracy', 'accuracy_horizontal']);
const OTHER_FORMATS = new Map([
  ['kml', 'a KML file'],
  ['trainingcenterdatabase', 'a TCX file'],
  ['html', 'a web page'],
]);

export interface GpxPoint extends LatLon {
  /** The text of `<time>`, not validated. */
  time?: string;
  acc?: number;
}

export function createNotGpxError(rootName = ''): GpxError {
  const format = OTHER_FORMATS.get(rootName);
  const cause = format ? `This is ${format}, not a GPX file.` : 'This is not a GPX file.';
  return new GpxError('not_gpx', `${cause} Export the route as GPX and try again.`);
}

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Collects points and names from the parser's events, without building a tree. */
export class GpxCollector implements Partial<Handler> {
  readonly lines = { trk: [] as GpxPoint[][], rte: [] as GpxPoint[][] };
  /** The first `<name>` under each kind of parent element. */
  readonly names = new Map<string, string>();
  hasRoot = false;
  isComplete = false;
  hasWaypoints = false;
  /** The number of `</trkpt>` tags so far. */
  closedTrackPointCount = 0;
  private readonly openElements: string[] = [];
  private line: GpxPoint[] = [];
  private point: GpxPoint | null = null;
  private pointCount = 0;
  private text = '';

  onopentag(qualifiedName: string, attributes: Record<string, string>): void {
    const name = getLocalName(qualifiedName);
    if (!this.hasRoot && name !== 'gpx') throw createNotGpxError(name);
    this.hasRoot = true;
    this.openElements.push(name);
    this.text = '';
    if (POINT_ELEMENTS.has(name)) {
      this.point = this.addPoint(attributes.lat, attributes.lon) ?? this.point;
    } else if (name === 'trk' || name === 'trkseg' || name === 'rte') {
      this.line = [];
      this.lines[name === 'rte' ? 'rte' : 'trk'].push(this.line);
    } else if (name === 'wpt') {
      this.hasWaypoints = true;
    }
  }

  ontext(text: string): void {
    this.text += text;
  }

  onclosetag(qualifiedName: string): void {
    const name = getLocalName(qualifiedName);
    this.openElements.pop();
    if (name === 'trkpt') this.closedTrackPointCount++;
    if (name === 'trkpt' || name === 'rtept') {
      this.point = null;
    } else if (this.point) {
      if (name === 'time') this.point.time = this.text.trim();
      if (ACCURACY_ELEMENTS.has(name) && Number(this.text) > 0) this.point.acc = Number(this.text);
    } else if (name === 'name') {
      const parent = this.openElements.at(-1) ?? '';
      if (!this.names.get(parent)) this.names.set(parent, this.text.trim());
    }
    this.isComplete = this.openElements.length === 0;
  }

  /** Recorders write a point without a position, or at (0, 0), when they have no fix. */
  addPoint(lat: string | undefined, lon: string | undefined): GpxPoint | null {
    this.pointCount++;
    if (!lat && !lon) return null;
    const point = {
      lat: this.parseCoordinate('latitude', lat, 90),
      lon: this.parseCoordinate('longitude', lon, 180),
    };
    if (point.lat === 0 && point.lon === 0) return null;
    this.line.push(point);
    return point;
  }

  private parseCoordinate(axis: string, text = '', limitDeg: number): number {
    const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (Math.abs(value) <= limitDeg) return value;
    throw new GpxError(
      'invalid_coordinate',
      `Point ${this.pointCount} in this file has an impossible ${axis}: "${text.slice(0, MAX_QUOTED_LENGTH)}".`,
    );
  }
}
