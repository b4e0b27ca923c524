import { writeRegionBundle } from '@hoofway/regions/tiles';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../paths';
import { ensureSampleRegion } from '../sampleRegion/ensureSampleRegion';

/** Returns the path of the sample region's offline archive, and writes it unless it is cached. */
export async function ensureSampleArchive(): Promise<string> {
  const { region, regionDirectory } = await ensureSampleRegion();
  const sourceHash = path.basename(regionDirectory);
  const archivePath = path.join(CACHE_DIRECTORY, 'archives', `${sourceHash}.zip`);
  if (!existsSync(archivePath)) await writeRegionBundle(region, archivePath);
  return archivePath;
}
