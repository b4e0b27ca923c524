import { getBoundsCenter, unpackMapArchive, type MapArchive } from '@hoofway/core';
import type { BundledRegionAdapter } from '../../types/adapters';
import { getGraphPath, type AreaRecord, type MapStorage } from './mapStorage';

const BUNDLED_AREA_ID = 'bundled';

export type AreaIdentity = Omit<AreaRecord, 'clips' | 'sizeBytes' | 'tileKeys'>;

/**
 * Writes the files of an area, and last its record, which is the completion marker. Repeating an
 * interrupted installation completes it. `readArchives` are read one at a time to bound memory.
 */
export async function installArea(
  storage: MapStorage,
  identity: AreaIdentity,
  readArchives: (() => Promise<MapArchive>)[],
): Promise<void> {
  const record: AreaRecord = { ...identity, clips: [], tileKeys: [], sizeBytes: 0 };
  for (const readArchive of readArchives) {
    const { graphs, tiles } = await readArchive();
    await storage.writeTiles(tiles);
    for (const [key, image] of tiles) {
      record.tileKeys.push(key);
      record.sizeBytes += image.length;
    }
    for (const { clip, bytes } of graphs) {
      await storage.writeFile(getGraphPath(record.id, record.clips.length), bytes);
      record.clips.push(clip);
      record.sizeBytes += bytes.length;
    }
  }
  await storage.writeRecord('areas', record);
}

/** Unpacks the region that ships in the app, unless this archive is already installed. */
export async function installBundledRegion(
  storage: MapStorage,
  bundledRegion: BundledRegionAdapter,
): Promise<void> {
  const archiveHash = await bundledRegion.getArchiveHash();
  const installed = (await storage.listRecords('areas')).find(({ isBundled }) => isBundled);
  if (archiveHash === null || installed?.archiveHash === archiveHash) return;
  const bytes = await bundledRegion.readArchive();
  if (!bytes) return;

  const archive = unpackMapArchive(bytes);
  const { name, bounds } = archive.graphs[0].clip;
  const center = getBoundsCenter(bounds);
  const identity = { id: BUNDLED_AREA_ID, isBundled: true, name, center, archiveHash };
  await installArea(storage, identity, [async () => archive]);
  if (installed) await storage.removeUnusedTiles();
}
