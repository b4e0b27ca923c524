import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import { z } from 'zod';
import { boundsSchema } from '../schemas/common';

const MANIFEST_ENTRY = 'manifest.json';
const TILE_KEY_PATTERN = /^\d+\/\d+\/\d+$/;

/** The part of one region that an offline area contains. */
const regionClipSchema = z.object({
  name: z.string(),
  bounds: boundsSchema,
  extractTimestamp: z.string().nullable(),
  graphFormatVersion: z.number().int(),
});
export type RegionClip = z.infer<typeof regionClipSchema>;

/** The content of a tile batch, of an area's graphs, or of the bundled region, which has both. */
export interface MapArchive {
  graphs: { clip: RegionClip; bytes: Uint8Array }[];
  /** WebP images by tile key. */
  tiles: Map<string, Uint8Array>;
}

const manifestSchema = z.object({ clips: z.array(regionClipSchema) });

const getGraphEntry = (index: number) => `graphs/${index}`;

/** Returns a ZIP file. Tiles are stored without compression, as WebP gains nothing from it. */
export function packMapArchive({ graphs, tiles }: MapArchive): Uint8Array {
  const entries: Zippable = {
    [MANIFEST_ENTRY]: strToU8(JSON.stringify({ clips: graphs.map(({ clip }) => clip) })),
  };
  graphs.forEach(({ bytes }, index) => (entries[getGraphEntry(index)] = bytes));
  for (const [key, image] of tiles) entries[key] = [image, { level: 0 }];
  return zipSync(entries);
}

/** Throws if `archive` is truncated or is not a map archive. */
export function unpackMapArchive(archive: Uint8Array): MapArchive {
  const entries = unzipSync(archive);
  function readEntry(name: string): Uint8Array {
    if (!entries[name]) throw new Error(`The map archive has no entry ${name}.`);
    return entries[name];
  }
  const { clips } = manifestSchema.parse(JSON.parse(strFromU8(readEntry(MANIFEST_ENTRY))));
  return {
    graphs: clips.map((clip, index) => ({ clip, bytes: readEntry(getGraphEntry(index)) })),
    tiles: new Map(Object.entries(entries).filter(([name]) => TILE_KEY_PATTERN.test(name))),
  };
}
