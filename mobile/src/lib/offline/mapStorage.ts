import { strFromU8, strToU8 } from 'fflate';
import { getTileKey, type TileAddress } from '@hoofway/core';
import type { FileSystemAdapter } from '../../types/adapters';
import type { AreaRequest, OfflineArea } from './types';

export const TILE_DIRECTORY = 'maps/tiles';
const TEMPORARY_FILE = 'maps/incoming';
const RECORD_FILE = 'record.json';

/**
 * An entry of a collection is the directory `maps/<collection>/<id>`, and exists only while that
 * directory has a record file.
 */
interface Records {
  areas: OfflineArea & { tileKeys: string[]; archiveHash?: string };
  downloads: AreaRequest & { id: string };
  routes: { id: string; tiles: TileAddress[]; isComplete: boolean };
}

export type Collection = keyof Records;
export type AreaRecord = Records['areas'];
export type DownloadRecord = Records['downloads'];
export type RouteRecord = Records['routes'];

export function getEntryPath(collection: Collection, id: string, fileName: string): string {
  return `maps/${collection}/${id}/${fileName}`;
}

export function getGraphPath(areaId: string, clipIndex: number): string {
  return getEntryPath('areas', areaId, `graph-${clipIndex}`);
}

export function getTilePath(tileKey: string): string {
  return `${TILE_DIRECTORY}/${tileKey}`;
}

export type MapStorage = ReturnType<typeof createMapStorage>;

/** The methods that write, list or remove must be called within `runExclusive`. */
export function createMapStorage(fileSystem: FileSystemAdapter) {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    // The caller receives the rejection; it must not fail the next operation too.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** A kill during the write leaves `path` as it was. */
  async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await fileSystem.writeBytes(TEMPORARY_FILE, bytes);
    await fileSystem.move(TEMPORARY_FILE, path);
  }

  async function writeTiles(tiles: Iterable<[string, Uint8Array]>): Promise<void> {
    for (const [key, image] of tiles) await writeFile(getTilePath(key), image);
  }

  function writeRecord<Name extends Collection>(collection: Name, record: Records[Name]) {
    const path = getEntryPath(collection, record.id, RECORD_FILE);
    return writeFile(path, strToU8(JSON.stringify(record)));
  }

  async function removeEntry(collection: Collection, id: string): Promise<void> {
    await fileSystem.remove(getEntryPath(collection, id, RECORD_FILE));
    await fileSystem.remove(`maps/${collection}/${id}`);
  }

  /** Also removes the directories whose record a kill left missing or a power loss left empty. */
  async function listRecords<Name extends Collection>(collection: Name): Promise<Records[Name][]> {
    const records: Records[Name][] = [];
    for (const id of await fileSystem.listDirectory(`maps/${collection}`)) {
      const bytes = await fileSystem.readBytes(getEntryPath(collection, id, RECORD_FILE));
      if (bytes?.length) records.push(JSON.parse(strFromU8(bytes)));
      else await removeEntry(collection, id);
    }
    return records;
  }

  /** Areas and routes share tiles, so a tile goes only when no record lists it. */
  async function removeUnusedTiles(): Promise<void> {
    const usedKeys = new Set([
      ...(await listRecords('areas')).flatMap(({ tileKeys }) => tileKeys),
      ...(await listRecords('routes')).flatMap(({ tiles }) => tiles.map(getTileKey)),
    ]);
    for (const z of await fileSystem.listDirectory(TILE_DIRECTORY)) {
      for (const x of await fileSystem.listDirectory(`${TILE_DIRECTORY}/${z}`)) {
        for (const y of await fileSystem.listDirectory(`${TILE_DIRECTORY}/${z}/${x}`)) {
          const key = `${z}/${x}/${y}`;
          if (!usedKeys.has(key)) await fileSystem.remove(getTilePath(key));
        }
      }
    }
  }

  return {
    runExclusive,
    readFile: (path: string) => fileSystem.readBytes(path),
    hasFile: (path: string) => fileSystem.exists(path),
    removeCollection: (collection: Collection) => fileSystem.remove(`maps/${collection}`),
    writeFile,
    writeTiles,
    writeRecord,
    listRecords,
    removeEntry,
    removeUnusedTiles,
  };
}
