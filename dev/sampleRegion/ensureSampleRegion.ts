import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@hoofway/core';
import { importRegion, openRegion, type Region } from '@hoofway/regions';
import { encodeOsmPbf } from './encodeOsmPbf';
import { generateSampleRegion } from './generateSampleRegion';
import { SAMPLE_REGION_NAME } from './landmarks';
import { COUNTRY } from './layout';

export { SAMPLE_REGION_NAME };

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const DEFAULT_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/sample-region');
/** Everything that decides the content or the format of the sample region. */
const SOURCE_DIRECTORIES = [
  'dev/sampleRegion',
  'packages/core/src',
  'packages/regions/src',
  'packages/routing/src',
];
/** A younger build of other sources may still be in use by another process. */
const STALE_BUILD_AGE_MS = 24 * HOUR_MS;

export interface SampleRegion {
  /** A REGION_DIRECTORY that holds only the sample region. Shared between callers: do not write. */
  regionDirectory: string;
  region: Region;
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(PROJECT_DIRECTORY, name))) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.ts') && !/\.test\.ts$|testing/.test(fileName))
      .sort();
    for (const fileName of fileNames) hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeStaleBuilds(cacheDirectory: string): Promise<void> {
  for (const name of await readdir(cacheDirectory)) {
    const directory = path.join(cacheDirectory, name);
    const stats = statSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > STALE_BUILD_AGE_MS) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/** Builds in a private directory and renames it, so no caller ever sees a partial build. */
async function buildSampleRegion(regionDirectory: string): Promise<void> {
  const stagingDirectory = await mkdtemp(`${regionDirectory}.`);
  try {
    const source = path.join(stagingDirectory, `${SAMPLE_REGION_NAME}.osm.pbf`);
    await writeFile(source, encodeOsmPbf(generateSampleRegion()));
    await importRegion({ source, regionDirectory: stagingDirectory, country: COUNTRY });
    await rename(stagingDirectory, regionDirectory).catch((error) => {
      const wasBuiltConcurrently = existsSync(regionDirectory);
      if (!wasBuiltConcurrently) throw error;
    });
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/** Returns the sample region, and builds it first unless the cache has it for these sources. */
export async function ensureSampleRegion(
  cacheDirectory = DEFAULT_CACHE_DIRECTORY,
): Promise<SampleRegion> {
  const regionDirectory = path.join(cacheDirectory, hashSources());
  if (!existsSync(regionDirectory)) {
    await mkdir(cacheDirectory, { recursive: true });
    await removeStaleBuilds(cacheDirectory);
    await buildSampleRegion(regionDirectory);
  }
  return { regionDirectory, region: await openRegion(regionDirectory, SAMPLE_REGION_NAME) };
}
