import { readFile, stat } from 'node:fs/promises';
import { containsPoint, type Bounds } from '@hoofway/core';
import { parse } from 'csv-parse/sync';
import { getErrorMessage, RegionError } from '../regionError';
import { getCompactKey } from './normalizeText';
import { parsePostalCode, type PostalCodeEntry } from './postalCodes';

export const MAX_POSTAL_FILE_BYTES = 200_000_000;

const MAX_HEADER_LINE_NUMBER = 20;
const DELIMITERS = [',', ';', '\t', '|'];
/** Accepted header cells, as compact keys. */
const COLUMN_NAMES = {
  code: ['postcode', 'postalcode', 'zipcode', 'zip', 'plz'],
  placeName: ['place', 'placename', 'city', 'town'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
};

interface Layout {
  delimiter: string;
  /** False for GeoNames, where a quotation mark is an ordinary character. */
  isQuoted: boolean;
  firstLineNumber: number;
  /** Column indexes; `placeName` is -1 in a file without that column. */
  columns: Record<keyof typeof COLUMN_NAMES, number>;
}

/** GeoNames' download has no header and starts each line with a country code. */
const GEONAMES_LINE = /^[A-Z]{2}(\t[^\t]*){10}/;
const GEONAMES_LAYOUT: Layout = {
  delimiter: '\t',
  isQuoted: false,
  firstLineNumber: 1,
  columns: { code: 1, placeName: 2, lat: 9, lon: 10 },
};

export interface PostalCodeFile {
  filePath: string;
  entries: PostalCodeEntry[];
}

function findHeaderLayout(line: string, lineNumber: number): Layout | undefined {
  return DELIMITERS.map((delimiter) => {
    const cells = line.split(delimiter).map(getCompactKey);
    const findColumn = (names: string[]) => cells.findIndex((cell) => names.includes(cell));
    const columns = {
      code: findColumn(COLUMN_NAMES.code),
      placeName: findColumn(COLUMN_NAMES.placeName),
      lat: findColumn(COLUMN_NAMES.lat),
      lon: findColumn(COLUMN_NAMES.lon),
    };
    return { delimiter, isQuoted: true, firstLineNumber: lineNumber + 1, columns };
  }).find(({ columns }) => columns.code >= 0 && columns.lat >= 0 && columns.lon >= 0);
}

function findLayout(lines: string[]): Layout {
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    if (GEONAMES_LINE.test(line)) return { ...GEONAMES_LAYOUT, firstLineNumber: index + 1 };
    const layout = findHeaderLayout(line, index + 1);
    if (layout) return layout;
  }
  throw new Error(
    'expected a GeoNames postal code file, or a header with the columns postcode, lat and lon',
  );
}

/** Accepts a decimal comma, which is unambiguous in a coordinate, and the Unicode minus sign. */
function parseDegrees(cell: string, maxDegrees: number, label: string): number {
  const degrees = cell === '' ? NaN : Number(cell.replace(',', '.').replace('−', '-'));
  if (Math.abs(degrees) <= maxDegrees) return degrees;
  throw new Error(`${label} "${cell}" is not a number from -${maxDegrees} to ${maxDegrees}`);
}

/** Returns null for a row without a position, which both GeoNames and Code-Point contain. */
function parseRow(cells: string[], { columns }: Layout, lineNumber: number) {
  const getCell = (index: number) => cells[index]?.trim() ?? '';
  if (getCell(columns.lat) === '' && getCell(columns.lon) === '') return null;
  const lat = parseDegrees(getCell(columns.lat), 90, `line ${lineNumber}: latitude`);
  const lon = parseDegrees(getCell(columns.lon), 180, `line ${lineNumber}: longitude`);
  // Files also list company and post-box codes, such as "75008 CEDEX 08", which are no locations.
  const code = parsePostalCode(getCell(columns.code));
  const placeName = getCell(columns.placeName).replace(/\s+/g, ' ').normalize();
  return code ? { code, placeName, lat, lon } : null;
}

/** Spreadsheets drop the leading zeros of numeric codes, which have one length per country. */
function restoreLeadingZeros(entries: PostalCodeEntry[]): PostalCodeEntry[] {
  if (!entries.every(({ code }) => /^\d+$/.test(code))) return entries;
  const codeLength = entries.reduce((length, { code }) => Math.max(length, code.length), 0);
  return entries.map((entry) => ({ ...entry, code: entry.code.padStart(codeLength, '0') }));
}

export function parsePostalCodeText(text: string): PostalCodeEntry[] {
  const lines = text.split(/\r\n?|\n/);
  const layout = findLayout(lines);
  const entries: PostalCodeEntry[] = [];
  // Blanking the title and header keeps the parser's line numbers and hides their quotes from it.
  parse(lines.fill('', 0, layout.firstLineNumber - 1).join('\n'), {
    delimiter: layout.delimiter,
    quote: layout.isQuoted,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    on_record: (cells, { lines: lineNumber }) => {
      const entry = parseRow(cells, layout, lineNumber);
      if (entry) entries.push(entry);
      return null;
    },
  });
  return restoreLeadingZeros(entries);
}

/** Reads GeoNames' tab-separated postal code download, or a CSV file with a header, in UTF-8. */
export async function readPostalCodeFile(filePath: string): Promise<PostalCodeFile> {
  try {
    if ((await stat(filePath)).size > MAX_POSTAL_FILE_BYTES) {
      throw new Error(`it exceeds the limit of ${MAX_POSTAL_FILE_BYTES / 1e6} MB`);
    }
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return { filePath, entries: parsePostalCodeText(text) };
  } catch (error) {
    throw new RegionError(`Cannot read --postal-codes ${filePath}: ${getErrorMessage(error)}.`);
  }
}

/** The entries inside `bounds`. Throws if there are none, which means the wrong file. */
export function clipPostalCodes({ filePath, entries }: PostalCodeFile, bounds: Bounds) {
  const clipped = entries.filter((entry) => containsPoint(bounds, entry));
  if (clipped.length > 0) return clipped;
  throw new RegionError(
    `None of the ${entries.length} postal codes in ${filePath} lies inside the extract ` +
      `(latitude ${bounds.minLat} to ${bounds.maxLat}, longitude ${bounds.minLon} to ` +
      `${bounds.maxLon}). Check the file's country and its latitude and longitude columns.`,
  );
}
