import { existsSync, readFileSync, statSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { loadGraph, type Graph } from '@hoofway/routing';
import { RegionError } from '../regionError';
import {
  createReimportError,
  MANIFEST_FILE_NAME,
  parseManifest,
  REGION_FILE_NAMES,
  REGION_FILE_TYPES,
  type Region,
  type RegionFileType,
} from './manifest';

function getFilePath(region: Region, fileType: RegionFileType): string {
  return path.join(region.directory, REGION_FILE_NAMES[fileType]);
}

function assertFileSizes(region: Region): void {
  for (const fileType of REGION_FILE_TYPES) {
    const sizeBytes = statSync(getFilePath(region, fileType), { throwIfNoEntry: false })?.size ?? 0;
    const expectedBytes = region.files[fileType].sizeBytes;
    if (sizeBytes !== expectedBytes) {
      const fileName = REGION_FILE_NAMES[fileType];
      const problem = `has ${sizeBytes} bytes in ${fileName}, expected ${expectedBytes}`;
      throw createReimportError(region.name, problem, region.country);
    }
  }
}

/** Reads the manifest of region `name` and checks its version and file sizes. Loads no data. */
export async function openRegion(regionDirectory: string, name: string): Promise<Region> {
  const manifestPath = path.join(regionDirectory, name, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    throw createReimportError(name, `does not exist in ${regionDirectory}`);
  }
  const manifest = parseManifest(name, await readFile(manifestPath, 'utf8'));
  const { country, bounds, extractTimestamp, revision, files } = manifest;
  const directory = path.resolve(regionDirectory, name, revision);
  const region = { name, country, bounds, extractTimestamp, revision, files, directory };
  assertFileSizes(region);
  return region;
}

/** Opens every region in `regionDirectory`, sorted by name. A missing directory has none. */
export async function listRegions(regionDirectory: string): Promise<Region[]> {
  const stats = statSync(regionDirectory, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) {
    throw new RegionError(`REGION_DIRECTORY=${regionDirectory} is not a directory.`);
  }
  const names = (await readdir(regionDirectory))
    .filter((name) => existsSync(path.join(regionDirectory, name, MANIFEST_FILE_NAME)))
    .sort();
  return Promise.all(names.map((name) => openRegion(regionDirectory, name)));
}

/** Returns the file's verified content in an ArrayBuffer of its own, so typed views are aligned. */
export function readRegionFile(region: Region, fileType: RegionFileType): Uint8Array {
  const filePath = getFilePath(region, fileType);
  if (!existsSync(filePath)) {
    throw new RegionError(
      `Revision ${region.revision} of region "${region.name}" was removed after this process ` +
        'opened it. Restart the process.',
    );
  }
  const bytes = readFileSync(filePath);
  if (crc32(bytes) !== region.files[fileType].crc32) {
    const problem = `has a checksum mismatch in ${REGION_FILE_NAMES[fileType]}`;
    throw createReimportError(region.name, problem, region.country);
  }
  const isPooled = bytes.byteLength !== bytes.buffer.byteLength;
  return isPooled ? new Uint8Array(bytes) : new Uint8Array(bytes.buffer);
}

export function loadRegionGraph(region: Region): Graph {
  return loadGraph(readRegionFile(region, 'graph'));
}
