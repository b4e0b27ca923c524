import { boundsSchema, timestampSchema, type RegionInfo } from '@hoofway/core';
import { GRAPH_FORMAT_VERSION } from '@hoofway/routing';
import { z } from 'zod';
import { MAP_FORMAT_VERSION } from '../map/mapData';
import { RegionError } from '../regionError';

/** Covers the manifest and the two place files. */
const LAYOUT_FORMAT_VERSION = 2;

export const FORMAT_VERSION = `${LAYOUT_FORMAT_VERSION}.${GRAPH_FORMAT_VERSION}.${MAP_FORMAT_VERSION}`;
export const MANIFEST_FILE_NAME = 'manifest.json';
export const REVISION_PATTERN = /^[0-9a-f]{16}$/;
export const COUNTRY_PATTERN = /^[A-Z]{2}$/;

export const REGION_FILE_NAMES = {
  graph: 'graph.bin',
  map: 'map.bin',
  places: 'places.json',
  settlements: 'settlements.json',
};
export type RegionFileType = keyof typeof REGION_FILE_NAMES;
export const REGION_FILE_TYPES = Object.keys(REGION_FILE_NAMES) as RegionFileType[];

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Hash of the content, and the name of the subdirectory that holds the files. */
  revision: z.string().regex(REVISION_PATTERN),
  country: z.string().regex(COUNTRY_PATTERN),
  bounds: boundsSchema,
  extractTimestamp: timestampSchema.nullable(),
  files: z.record(z.enum(REGION_FILE_TYPES), z.object({ sizeBytes: z.int(), crc32: z.int() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** One revision of an imported region. Structured-cloneable, so that workers can receive it. */
export interface Region extends RegionInfo, Pick<Manifest, 'revision' | 'files'> {
  /** Absolute path of the directory that holds this revision's files. */
  directory: string;
}

/** An error about region `name` that states `problem` and the command that repairs it. */
export function createReimportError(name: string, problem: string, country = 'CODE'): RegionError {
  return new RegionError(
    `Region "${name}" ${problem}. Import it again: ` +
      `npm run region:import -- <file or URL> --country ${country} --name ${name}`,
  );
}

const versionSchema = z.object({ formatVersion: z.string(), country: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function parseManifest(name: string, text: string): Manifest {
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data;
  if (version && version.formatVersion !== FORMAT_VERSION) {
    const problem = `has format version ${version.formatVersion}, expected ${FORMAT_VERSION}`;
    throw createReimportError(name, problem, version.country);
  }
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw createReimportError(name, `has a corrupt ${MANIFEST_FILE_NAME}`);
  return manifest;
}
