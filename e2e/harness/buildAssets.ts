import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../../dev/cli/expoCommand';
import { CACHE_DIRECTORY, DEV_DIRECTORY } from '../../dev/paths';
import { ensureSampleArchive } from '../../dev/preview/sampleArchive';
import { ensureSampleRegion } from '../../dev/sampleRegion/ensureSampleRegion';
import { buildWatcher } from '../../dev/server/watcherBuild';

/** What one run builds once and all its environments share. */
export interface Assets {
  buildDirectory: string;
  previewDirectory: string;
  watcherDirectory: string;
  regionDirectory: string;
  /** Null: the app has no bundled region. */
  regionArchivePath: string | null;
}

/** Builds into a new directory, so that concurrent runs do not disturb each other. */
export async function buildAssets(): Promise<Assets> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'e2e-'));
  const previewDirectory = path.join(buildDirectory, 'preview');
  const watcherDirectory = path.join(buildDirectory, 'watcher');
  const exportArgs = ['export', '--no-minify', '--output-dir', previewDirectory];

  try {
    const [regionArchivePath] = await Promise.all([
      ensureSampleArchive(),
      runExpo(DEV_DIRECTORY, exportArgs),
      buildWatcher(watcherDirectory),
    ]);
    const { regionDirectory } = await ensureSampleRegion();
    return {
      buildDirectory,
      previewDirectory,
      watcherDirectory,
      regionDirectory,
      regionArchivePath,
    };
  } catch (error) {
    await removeAssets({ buildDirectory });
    throw error;
  }
}

export function removeAssets({ buildDirectory }: Pick<Assets, 'buildDirectory'>): Promise<void> {
  return rm(buildDirectory, { recursive: true, force: true });
}
