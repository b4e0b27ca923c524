import { Parser } from 'htmlparser2';
import { decodeText, decodeTextChunks } from './decodeText';
import { createNotGpxError, GpxCollector, type GpxPoint } from './gpxCollector';
import { GpxError } from './gpxError';
import type { IncrementalTask } from '../incrementalTask';

const MAX_GPX_SIZE_MB = 20;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 2 ** 20;

const CHUNK_SIZE_BYTES = 32_768;
/** A whole `<trkpt>` of the usual form, with no comment, CDATA, line or other point inside. */
const PLAIN_TRACK_POINT_PATTERN =
  /<trkpt lat="([\d.-]+)" lon="([\d.-]+)"(?:\/>|>(?:[^<]*<(?![!?]|\/?(?:\w+:)?(?:trk|rte|rpt)))*[^<]*<\/trkpt>)\s*/gi;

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

/** `end()` is never called on it: that would close the open elements and hide a truncated file. */
function createParser(collector: GpxCollector): Parser {
  return new Parser(collector, {
    xmlMode: true,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
  });
}

function createDocument(collector: GpxCollector, isBlank: boolean): GpxDocument {
  const { lines, names, hasRoot, isComplete, hasWaypoints } = collector;
  if (isBlank) throw new GpxError('empty_file', 'This file is empty.');
  if (!hasRoot) throw createNotGpxError();
  if (!isComplete) {
    throw new GpxError('truncated', 'This GPX file is cut off. Download or export it again.');
  }
  for (const element of ['trk', 'rte'] as const) {
    const segments = lines[element].filter((line) => line.length > 0);
    const name = names.get(element) || names.get('metadata') || names.get('gpx') || null;
    if (segments.length > 0) return { name, segments };
  }
  throw hasWaypoints
    ? new GpxError('waypoints_only', 'This file holds only waypoints, with no route between them.')
    : new GpxError('no_points', 'This GPX file holds no route or track points.');
}

/** Reads GPX 1.0 and 1.1. Throws `GpxError` unless the file holds a track or route point. */
export function readGpx(bytes: Uint8Array): GpxDocument {
  assertGpxSize(bytes.length);
  const xml = decodeText(bytes);
  const collector = new GpxCollector();
  createParser(collector).write(xml);
  return createDocument(collector, xml.trim() === '');
}

/**
 * The parser is slow without a JIT compiler, so plain track points bypass it. The first of each run
 * goes through it, which proves that the run is not inside a comment or CDATA section.
 */
function parseSkippingPlainPoints(xml: string, parser: Parser, collector: GpxCollector): void {
  let offset = 0;
  let isAfterTrackPoint = false;
  for (const match of xml.matchAll(PLAIN_TRACK_POINT_PATTERN)) {
    if (isAfterTrackPoint && match.index === offset) {
      collector.addPoint(match[1], match[2]);
    } else {
      parser.write(xml.slice(offset, match.index));
      const previousCount = collector.closedTrackPointCount;
      parser.write(match[0]);
      isAfterTrackPoint = collector.closedTrackPointCount > previousCount;
    }
    offset = match.index + match[0].length;
  }
  parser.write(xml.slice(offset));
}

/** A faster, interruptible `readGpx`, whose points may lack `time` and `acc`. */
export function* readGpxPositions(
  bytes: Uint8Array,
  chunkSizeBytes = CHUNK_SIZE_BYTES,
): IncrementalTask<GpxDocument> {
  assertGpxSize(bytes.length);
  const collector = new GpxCollector();
  const parser = createParser(collector);
  let isBlank = true;
  for (const { text, endOffset } of decodeTextChunks(bytes, chunkSizeBytes)) {
    isBlank &&= text.trim() === '';
    parseSkippingPlainPoints(text, parser, collector);
    yield endOffset / bytes.length;
  }
  return createDocument(collector, isBlank);
}
