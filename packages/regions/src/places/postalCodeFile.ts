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
  /** False for GeoNames' own download, where a quotation mark is an ordinary character. */
  isQuoted: boolean;
  firstLineNumber: number;
  /** Column indexes; `placeName` is -1 in a file without that column. */
  columns: Record<keyof typeof COLUMN_NAMES, number>;
}

/** GeoNames' download has no header. */
const GEONAMES_COLUMNS = { code: 1, placeName: 2, lat: 9, lon: 10 };
/** France's codes of companies and post boxes, such as "75008 CEDEX 08", are no locations. */
const BUSINESS_CODE_PATTERN = /^\d{5} [A-Z]{2}/;

export interface PostalCodeFile {
  filePath: string;
  entries: PostalCodeEntry[];
}

/** The columns that `cells` name, or null if they are no header. */
function findHeaderColumns(cells: string[]): Layout['columns'] | null {
  const keys = cells.map(getCompactKey);
  const findColumn = (names: string[]) => keys.findIndex((key) => names.includes(key));
  const columns = {
    code: findColumn(COLUMN_NAMES.code),
    placeName: findColumn(COLUMN_NAMES.placeName),
    lat: findColumn(COLUMN_NAMES.lat),
    lon: findColumn(COLUMN_NAMES.lon),
  };
  return columns.code >= 0 && columns.lat >= 0 && columns.lon >= 0 ? columns : null;
}

function isGeoNamesRow(cells: string[]): boolean {
  return cells.length > GEONAMES_COLUMNS.lon && /^[a-z]{2}$/.test(getCompactKey(cells[0]));
}

/** Finds the header or the first GeoNames row, below any title lines. */
function findLayout(lines: string[]): Layout {
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = line.split(delimiter);
      const columns = findHeaderColumns(cells);
      if (columns) return { delimiter, isQuoted: true, firstLineNumber: index + 2, columns };
      if (isGeoNamesRow(cells)) {
        const isQuoted = delimiter !== '\t' || line.startsWith('"');
        return { delimiter, isQuoted, firstLineNumber: index + 1, columns: GEONAMES_COLUMNS };
      }
    }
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

/** Returns null for a row that is empty or describes no location. */
function parseRow(cells: string[], { columns }: Layout, lineNumber: number) {
  const getCell = (index: number) => cells[index]?.trim() ?? '';
  if (getCell(columns.lat) === '' && getCell(columns.lon) === '') return null;
  const lat = parseDegrees(getCell(columns.lat), 90, `line ${lineNumber}: latitude`);
  const lon = parseDegrees(getCell(columns.lon), 180, `line ${lineNumber}: longitude`);
  const codeCell = getCell(columns.code);
  if (BUSINESS_CODE_PATTERN.test(codeCell)) return null;
  // A tool that read the column as floating-point numbers appends ".0".
  const code = parsePostalCode(codeCell.replace(/\.0$/, ''));
  if (!code)
    throw new Error(`line ${lineNumber}: ${JSON.stringify(codeCell)} is not a postal code`);
  const placeName = getCell(columns.placeName).replace(/\s+/g, ' ').normalize();
  return { code, placeName, lat, lon };
}

/** Spreadsheets drop the leading zeros of numeric codes, which have one length per country. */
function restoreLeadingZeros(entries: PostalCodeEntry[]): PostalCodeEntry[] {
  if (!entries.every(({ code }) => /^\d+$/.test(code))) return entries;
  const codeLength = entries.reduce((length, { code }) => Math.max(length, code.length), 0);
  return entries.map((entry) => ({ ...entry, code: entry.code.padStart(codeLength, '0') }));
}

function parsePostalCodeText(text: string): PostalCodeEntry[] {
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
  if (entries.length === 0) throw new Error('it has no row with a postal code and a position');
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
