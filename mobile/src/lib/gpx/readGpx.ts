import type { LatLon } from '@hoofway/core';
import { Parser, type Handler } from 'htmlparser2';
import { decodeText } from './decodeText';
import { GpxError } from './gpxError';

const MAX_GPX_SIZE_MB = 20;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 2 ** 20;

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

export interface GpxDocument {
  name: string | null;
  /** The segments of all tracks or, in a file without track points, its routes. None is empty. */
  segments: GpxPoint[][];
}

export function assertGpxSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_GPX_SIZE_BYTES) return;
  throw new GpxError(
    'too_large',
    `This file is larger than ${MAX_GPX_SIZE_MB} MB. Export a single route and try again.`,
  );
}

function createNotGpxError(rootName = ''): GpxError {
  const format = OTHER_FORMATS.get(rootName);
  const cause = format ? `This is ${format}, not a GPX file.` : 'This is not a GPX file.';
  return new GpxError('not_gpx', `${cause} Export the route as GPX and try again.`);
}

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Collects points and names from the parser's events, without building a tree. */
class GpxCollector implements Partial<Handler> {
  readonly lines = { trk: [] as GpxPoint[][], rte: [] as GpxPoint[][] };
  /** The first `<name>` under each kind of parent element. */
  readonly names = new Map<string, string>();
  hasRoot = false;
  isComplete = false;
  hasWaypoints = false;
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
      this.addPoint(attributes);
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
  private addPoint({ lat, lon }: Record<string, string | undefined>): void {
    this.pointCount++;
    if (!lat && !lon) return;
    const point = {
      lat: this.parseCoordinate('latitude', lat, 90),
      lon: this.parseCoordinate('longitude', lon, 180),
    };
    if (point.lat === 0 && point.lon === 0) return;
    this.point = point;
    this.line.push(point);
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

function collectElements(xml: string): GpxCollector {
  if (xml.trim() === '') throw new GpxError('empty_file', 'This file is empty.');
  const collector = new GpxCollector();
  // `end()` is not called: it would close the open elements and so hide a truncated file.
  new Parser(collector, {
    xmlMode: true,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
  }).write(xml);
  if (!collector.hasRoot) throw createNotGpxError();
  if (!collector.isComplete) {
    throw new GpxError('truncated', 'This GPX file is cut off. Download or export it again.');
  }
  return collector;
}

/** Reads GPX 1.0 and 1.1. Throws `GpxError` unless the file holds a track or route point. */
export function readGpx(bytes: Uint8Array): GpxDocument {
  assertGpxSize(bytes.length);
  const { lines, names, hasWaypoints } = collectElements(decodeText(bytes));
  for (const element of ['trk', 'rte'] as const) {
    const segments = lines[element].filter((line) => line.length > 0);
    const name = names.get(element) || names.get('metadata') || names.get('gpx') || null;
    if (segments.length > 0) return { name, segments };
  }
  throw hasWaypoints
    ? new GpxError('waypoints_only', 'This file holds only waypoints, with no route between them.')
    : new GpxError('no_points', 'This GPX file holds no route or track points.');
}
