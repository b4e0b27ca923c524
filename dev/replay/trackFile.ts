import { readFileSync, statSync } from 'node:fs';
import { CsvError, parse } from 'csv-parse/sync';
import { decodeText } from '../../mobile/src/lib/gpx/decodeText';
import { assertGpxSize, readGpx } from '../../mobile/src/lib/gpx/readGpx';
import type { Fix } from '../../mobile/src/types/models';

/** For GPX points that state no accuracy. */
const ASSUMED_ACCURACY_M = 10;
const CSV_COLUMNS = ['elapsedMs', 'lat', 'lon', 'acc'];
const CSV_DELIMITERS = [',', ';', '\t', '|'];
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?$/i;
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** A fault in the input file. */
export class TrackFileError extends Error {}

export interface TrackFile {
  fixes: Fix[];
  /** GPX points that were skipped because they have no `<time>`. */
  untimedPointCount: number;
}

/** GPX times without a zone are UTC. */
function parseGpxTime(text: string): number {
  const [, date, time, zone = 'Z'] = TIME_PATTERN.exec(text) ?? [];
  const timestampMs = Date.parse(`${date}T${time}${zone}`);
  if (!date || Number.isNaN(timestampMs)) {
    throw new TrackFileError(`<time> value "${text}" is not an ISO 8601 date and time.`);
  }
  return timestampMs;
}

function readGpxTrack(bytes: Uint8Array): TrackFile {
  const points = readGpx(bytes).segments.flat();
  const fixes = points.flatMap(({ lat, lon, time, acc = ASSUMED_ACCURACY_M }) =>
    time
      ? { lat, lon, timestampMs: parseGpxTime(time), acc, headingDeg: null, speedMps: null }
      : [],
  );
  if (fixes.length === 0) {
    throw new TrackFileError(
      `None of the ${points.length} points has a <time>; a replay needs a recorded track.`,
    );
  }
  return { fixes, untimedPointCount: points.length - fixes.length };
}

function getColumnIndexes(headerCells: string[]): number[] {
  const names = headerCells.map((cell) => cell.replace(/[^a-z]/gi, '').toLowerCase());
  return CSV_COLUMNS.map((column) => names.indexOf(column.toLowerCase()));
}

function findCsvHeader(text: string) {
  for (const [lineIndex, line] of text.split(/\r\n|\r|\n/).entries()) {
    for (const delimiter of CSV_DELIMITERS) {
      const columnIndexes = getColumnIndexes(line.split(delimiter));
      if (!columnIndexes.includes(-1))
        return { lineNumber: lineIndex + 1, delimiter, columnIndexes };
    }
  }
  throw new TrackFileError(
    `The file is neither GPX nor a CSV log with the columns ${CSV_COLUMNS.join(', ')}.`,
  );
}

function parseCsvFix(cells: string[], lineNumber: number): Fix {
  const parseCell = (index: number, limit: number) => {
    const text = cells[index];
    const value = NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (Math.abs(value) <= limit) return value;
    throw new TrackFileError(`Line ${lineNumber}: "${text}" is not a valid ${CSV_COLUMNS[index]}.`);
  };
  // "4,000" and "4.000" could mean 4 or 4000.
  if (/[.,]\d{3}$/.test(cells[0])) {
    throw new TrackFileError(
      `Line ${lineNumber}: elapsedMs "${cells[0]}" is ambiguous; write it without separators.`,
    );
  }
  return {
    timestampMs: parseCell(0, Number.MAX_SAFE_INTEGER),
    lat: parseCell(1, 90),
    lon: parseCell(2, 180),
    acc: cells[3] === '' ? null : parseCell(3, Number.MAX_VALUE),
    headingDeg: null,
    speedMps: null,
  };
}

function readCsvTrack(text: string): TrackFile {
  const { lineNumber, delimiter, columnIndexes } = findCsvHeader(text);
  const fixes: Fix[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\r', '\n'],
      from_line: lineNumber + 1,
      comment: '#',
      comment_no_infix: true,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (record: string[], { lines }) => {
        const cells = columnIndexes.map((index) => record[index] ?? '');
        fixes.push(parseCsvFix(cells, lines));
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new TrackFileError(error.message) : error;
  }
  if (fixes.length === 0) throw new TrackFileError('The CSV log has no rows below its header.');
  return { fixes, untimedPointCount: 0 };
}

/** Reads a GPX track or a CSV log, told apart by content. Throws `TrackFileError` or `GpxError`. */
export function readTrackFile(filePath: string): TrackFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new TrackFileError('No such file.');
  assertGpxSize(stats.size);
  const bytes = readFileSync(filePath);
  const text = decodeText(bytes);
  return /^\s*(<|$)/.test(text) ? readGpxTrack(bytes) : readCsvTrack(text);
}
