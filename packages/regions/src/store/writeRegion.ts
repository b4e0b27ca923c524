import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import type { RegionInfo } from '@hoofway/core';
import {
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  REGION_FILE_NAMES,
  REGION_FILE_TYPES,
  REVISION_PATTERN,
  type Manifest,
  type Region,
  type RegionFileType,
} from './manifest';
import { openRegion } from './readRegion';

export interface RegionContent extends Omit<RegionInfo, 'name'> {
  files: Record<RegionFileType, Uint8Array>;
}

function createManifest({ files, ...info }: RegionContent): Manifest {
  const hash = createHash('sha256').update(FORMAT_VERSION).update(JSON.stringify(info));
  for (const fileType of REGION_FILE_TYPES) hash.update(files[fileType]);
  const fileEntries = REGION_FILE_TYPES.map((fileType) => [
    fileType,
    { sizeBytes: files[fileType].length, crc32: crc32(files[fileType]) },
  ]);
  return {
    formatVersion: FORMAT_VERSION,
    revision: hash.digest('hex').slice(0, 16),
    ...info,
    files: Object.fromEntries(fileEntries),
  };
}

async function writeFileAtomically(filePath: string, content: Uint8Array | string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function removeRevisions(directory: string, keptRevisions: unknown[]): Promise<void> {
  for (const entry of await readdir(directory)) {
    if (REVISION_PATTERN.test(entry) && !keptRevisions.includes(entry)) {
      await rm(path.join(directory, entry), { recursive: true, force: true });
    }
  }
}

/**
 * Creates or replaces region `name`. The files go into a new revision directory and the manifest is
 * renamed into place last, so a reader sees the old region or the new one, even after a crash. The
 * previous revision stays, because a running server loads its files on first use.
 */
export async function writeRegion(
  regionDirectory: string,
  name: string,
  content: RegionContent,
): Promise<Region> {
  const directory = path.join(regionDirectory, name);
  const manifest = createManifest(content);
  const revisionDirectory = path.join(directory, manifest.revision);
  await mkdir(revisionDirectory, { recursive: true });
  for (const fileType of REGION_FILE_TYPES) {
    const filePath = path.join(revisionDirectory, REGION_FILE_NAMES[fileType]);
    await writeFileAtomically(filePath, content.files[fileType]);
  }

  const previous = await openRegion(regionDirectory, name).catch(() => null);
  await writeFileAtomically(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
  if (previous?.revision !== manifest.revision) {
    await removeRevisions(directory, [manifest.revision, previous?.revision]);
  }
  return openRegion(regionDirectory, name);
}
