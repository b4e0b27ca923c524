import { readPostalCodeFile } from '../places/postalCodeFile';
import { RegionError } from '../regionError';
import { COUNTRY_PATTERN, type Region } from '../store/manifest';
import { writeRegion } from '../store/writeRegion';
import { buildRegionContent } from './buildRegionContent';
import { getSourceFileName, withExtractFile } from './extractSource';

const NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]{0,63}$/u;

export interface ImportProgress {
  phase: 'download' | 'read' | 'build';
  /** Completed part of the phase, from 0 to 1. */
  fraction: number;
}

export interface ImportOptions {
  /** Path or HTTP(S) URL of an .osm.pbf file. */
  source: string;
  regionDirectory: string;
  /** ISO 3166-1 alpha-2 code, in either case. */
  country: string;
  /** Defaults to the source's file name without its extensions. */
  name?: string;
  postalCodesPath?: string;
  onProgress?: (progress: ImportProgress) => void;
}

/** A code that is unassigned or an alias, such as UK, would silently get the wrong access rules. */
function parseCountry(input: string): string {
  const country = input.trim().toUpperCase();
  const countryNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  if (!COUNTRY_PATTERN.test(country) || !countryNames.of(country)) {
    throw new RegionError(`--country ${input} is not an ISO 3166-1 code such as DE or GB.`);
  }
  return new Intl.Locale('en', { region: country }).region ?? country;
}

function getRegionName({ name, source }: ImportOptions): string {
  const regionName =
    name ??
    getSourceFileName(source)
      .replace(/(\.osm)?\.pbf$/i, '')
      .replace(/[^\p{L}\p{M}\p{N}._]+/gu, '-')
      .replace(/^-|-$/g, '');
  if (!NAME_PATTERN.test(regionName)) {
    throw new RegionError(
      `The region name "${regionName}" is invalid. Pass --name with 1 to 64 letters, digits, ` +
        '".", "_" or "-", starting with a letter or digit.',
    );
  }
  return regionName;
}

/** Builds a region from an extract. On failure, an existing region of that name is unchanged. */
export async function importRegion(options: ImportOptions): Promise<Region> {
  const { source, regionDirectory, postalCodesPath, onProgress = () => {} } = options;
  const country = parseCountry(options.country);
  const name = getRegionName(options);
  const postalCodeFile = postalCodesPath ? await readPostalCodeFile(postalCodesPath) : null;
  const content = await withExtractFile(
    source,
    (completedBytes, totalBytes) =>
      onProgress({ phase: 'download', fraction: completedBytes / totalBytes }),
    (filePath) => buildRegionContent({ filePath, source, country, postalCodeFile, onProgress }),
  );
  return writeRegion(regionDirectory, name, content);
}
