import { writeRegionBundle } from '@hoofway/regions/tiles';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../paths';
import { ensureSampleRegion } from '../sampleRegion/ensureSampleRegion';

const ARCHIVE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache', 'archives');

/** Returns the path of the sample region's offline archive, which is written once per revision. */
export async function ensureSampleArchive(): Promise<string> {
  const { region } = await ensureSampleRegion();
  const archivePath = path.join(ARCHIVE_DIRECTORY, `${region.name}-${region.revision}.zip`);
  if (!existsSync(archivePath)) {
    const temporaryPath = `${archivePath}.${process.pid}`;
    await mkdir(ARCHIVE_DIRECTORY, { recursive: true });
    await writeRegionBundle(region, temporaryPath);
    await rename(temporaryPath, archivePath);
  }
  return archivePath;
}
