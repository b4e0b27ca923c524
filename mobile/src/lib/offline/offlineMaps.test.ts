import { getTileAt, offsetPoint } from '@hoofway/core';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { RETRY_INTERVAL_MS } from './downloadQueue';
import { createOfflineMaps } from './offlineMaps';
import {
  CENTER,
  createFakeMapServer,
  failWithNetworkError,
  interceptAfterBatches,
  neverRespond,
  OUTSIDE_COVERAGE,
} from './testing/fakeMapServer';

const AREA_REQUEST = { name: null, center: CENTER, sizeBytes: 1 };
const ROUTE_POINTS = [CENTER, offsetPoint(CENTER, 900, 0)];

let server, device, maps;

const flushPendingTasks = () => device.clock.advance(0);

async function launchApp() {
  maps = createOfflineMaps(device.relaunchApp());
  await flushPendingTasks();
}

async function launchWithBundle(bundledRegion) {
  const storedData = device.disk.exportStoredData();
  device = createFakeDevice({ http: server.http, bundledRegion, storedData });
  await launchApp();
}

async function downloadArea() {
  await maps.downloadArea(AREA_REQUEST);
  await flushPendingTasks();
}

async function updateArea() {
  server.dataVersion = 2;
  await maps.updateArea(maps.getState().areas[0]);
  await flushPendingTasks();
}

async function keepRouteTiles(routeId = 'route-1') {
  await maps.keepRouteTiles(routeId, ROUTE_POINTS);
  await flushPendingTasks();
}

const hasCenterTile = async (zoom) => (await maps.readTile(getTileAt(CENTER, zoom))) !== null;

/** The distinct data versions among the stored tiles. */
function getStoredTileVersions() {
  const tiles = [...device.disk.files].filter(([path]) => path.startsWith('maps/tiles/'));
  return [...new Set(tiles.map(([, bytes]) => bytes[0]))];
}

/** Kills the app before its `writeIndex`-th write from now. */
function killAtWrite(writeIndex) {
  let writeCount = 0;
  return device.disk.intercept(({ type }) => {
    if (type === 'write' && writeCount++ === writeIndex) device.killApp();
  });
}

beforeEach(async () => {
  server = createFakeMapServer();
  device = createFakeDevice({ http: server.http });
  await launchApp();
});

describe('estimateArea', () => {
  test('rejects a centre outside coverage', async () => {
    await expect(maps.estimateArea(OUTSIDE_COVERAGE)).rejects.toMatchObject({
      code: 'outsideCoverage',
    });
  });

  test('rejects while offline', async () => {
    device.network.setOnline(false);
    await expect(maps.estimateArea(CENTER)).rejects.toMatchObject({ code: 'serverUnreachable' });
  });
});

describe('area download', () => {
  test('stores tiles as z/x/y in the tile directory', async () => {
    await downloadArea();
    const { z, x, y } = getTileAt(CENTER, 15);
    const absolutePaths = [...device.disk.files.keys()].map(
      device.adapters.fileSystem.getAbsolutePath,
    );
    expect(absolutePaths).toContain(`${maps.getTileDirectory()}/${z}/${x}/${y}`);
  });

  test('lists the area with its measured size after a relaunch', async () => {
    await downloadArea();
    await launchApp();
    const sizeBytes = server.requestedTileKeys.length + server.graphBytes.length;
    expect(maps.getState()).toMatchObject({
      downloads: [],
      areas: [{ center: CENTER, sizeBytes, clips: [server.clip] }],
    });
  });

  test('reports progress per batch', async () => {
    interceptAfterBatches(server, 1, neverRespond);
    await downloadArea();
    expect(maps.getState().downloads).toMatchObject([{ progress: 1 / 3, errorCode: null }]);
  });

  test('resumes after a kill without requesting a tile twice', async () => {
    interceptAfterBatches(server, 1, neverRespond);
    await downloadArea();
    server.interceptBatch = () => undefined;
    await launchApp();
    expect(maps.getState().areas).toHaveLength(1);
    expect(new Set(server.requestedTileKeys).size).toBe(server.requestedTileKeys.length);
  });

  test('resumes when the network returns', async () => {
    device.network.setOnline(false);
    await downloadArea();
    expect(maps.getState().downloads).toMatchObject([{ errorCode: 'serverUnreachable' }]);
    device.network.setOnline(true);
    await flushPendingTasks();
    expect(maps.getState().areas).toHaveLength(1);
  });

  test('retries a failed request after the retry interval', async () => {
    server.interceptBatch = failWithNetworkError;
    await downloadArea();
    server.interceptBatch = () => undefined;
    await device.clock.advance(RETRY_INTERVAL_MS);
    expect(maps.getState().areas).toHaveLength(1);
  });

  test('stops with storageFailed when the disk is full', async () => {
    interceptAfterBatches(server, 1, () => void device.disk.failWrites());
    await downloadArea();
    expect(maps.getState().downloads).toMatchObject([{ errorCode: 'storageFailed' }]);
  });

  test('leaves no file when cancelled during a request', async () => {
    let respond;
    interceptAfterBatches(server, 1, () => new Promise((resolve) => (respond = resolve)));
    await downloadArea();
    await maps.cancelDownload(maps.getState().downloads[0].id);
    respond();
    await flushPendingTasks();
    expect([...device.disk.files.keys()]).toEqual([]);
  });
});

describe('area update', () => {
  beforeEach(downloadArea);

  test('replaces every tile', async () => {
    await updateArea();
    expect(getStoredTileVersions()).toEqual([2]);
  });

  test.each([
    ['a network error', failWithNetworkError],
    ['a truncated response', (archive) => archive.slice(0, -30)],
  ])('keeps the stored data after %s', async (_failure, interceptBatch) => {
    interceptAfterBatches(server, 2, interceptBatch);
    await updateArea();
    expect(maps.getState().downloads).toMatchObject([{ errorCode: 'serverUnreachable' }]);
    expect(getStoredTileVersions()).toEqual([1]);
  });

  test('refuses a graph in another format version', async () => {
    server.clip = { ...server.clip, graphFormatVersion: server.clip.graphFormatVersion + 1 };
    await updateArea();
    expect(maps.getState().downloads).toMatchObject([{ errorCode: 'incompatibleFormat' }]);
    expect(getStoredTileVersions()).toEqual([1]);
  });

  test('completes offline after a kill during the installation', async () => {
    const removeFault = killAtWrite(60);
    await updateArea();
    removeFault();
    expect(getStoredTileVersions().sort()).toEqual([1, 2]);
    device.network.setOnline(false);
    await launchApp();
    expect(getStoredTileVersions()).toEqual([2]);
  });
});

describe('route tiles', () => {
  test('are stored at zoom 16', async () => {
    await keepRouteTiles();
    expect(await hasCenterTile(16)).toBe(true);
  });

  test('are downloaded at the next launch when the route was saved offline', async () => {
    device.network.setOnline(false);
    await keepRouteTiles();
    device.killApp();
    device.network.setOnline(true);
    await launchApp();
    expect(await hasCenterTile(16)).toBe(true);
  });

  test('are removed with the route, except those of an area', async () => {
    await downloadArea();
    await keepRouteTiles();
    await maps.releaseRouteTiles('route-1');
    expect([await hasCenterTile(15), await hasCenterTile(16)]).toEqual([true, false]);
  });

  test('stay while another route uses them', async () => {
    await keepRouteTiles('route-1');
    await keepRouteTiles('route-2');
    await maps.releaseRouteTiles('route-1');
    expect(await hasCenterTile(16)).toBe(true);
  });

  test('do not reject when the disk is full', async () => {
    device.disk.failWrites();
    await expect(maps.keepRouteTiles('route-1', ROUTE_POINTS)).resolves.toBeUndefined();
  });
});

describe('deletion', () => {
  test('deleteArea removes all of its files', async () => {
    await downloadArea();
    await maps.deleteArea(maps.getState().areas[0].id);
    expect([...device.disk.files.keys()]).toEqual([]);
  });

  test('deleteAll keeps only the bundled region', async () => {
    await launchWithBundle(server.createBundledRegion());
    const bundledPaths = [...device.disk.files.keys()].sort();
    await downloadArea();
    await keepRouteTiles();
    await maps.deleteAll();
    expect([...device.disk.files.keys()].sort()).toEqual(bundledPaths);
  });
});

describe('bundled region', () => {
  test('is unpacked on the first launch only', async () => {
    const bundledRegion = server.createBundledRegion();
    await launchWithBundle(bundledRegion);
    await launchApp();
    expect(await hasCenterTile(15)).toBe(true);
    expect(bundledRegion.readArchive).toHaveBeenCalledTimes(1);
  });

  test('is unpacked again after a kill before the completion marker', async () => {
    device = createFakeDevice({ bundledRegion: server.createBundledRegion() });
    killAtWrite(20);
    await launchApp();
    expect(device.isAppAlive()).toBe(false);
    await launchApp();
    expect(await hasCenterTile(15)).toBe(true);
  });

  test('is unpacked again when a power loss left its record empty', async () => {
    await launchWithBundle(server.createBundledRegion());
    device.disk.files.set('maps/areas/bundled/record.json', new Uint8Array());
    await launchApp();
    expect(maps.getState()).toMatchObject({ status: 'ready', areas: [{ isBundled: true }] });
  });

  test('is replaced when an app update brings another archive', async () => {
    await launchWithBundle(server.createBundledRegion());
    server.dataVersion = 2;
    await launchWithBundle(server.createBundledRegion());
    expect(getStoredTileVersions()).toEqual([2]);
  });

  test('is unpacked by retry after a failed write', async () => {
    device = createFakeDevice({ bundledRegion: server.createBundledRegion() });
    const removeFault = device.disk.failWrites();
    await launchApp();
    expect(maps.getState().status).toBe('failed');
    removeFault();
    await maps.retry();
    expect(maps.getState()).toMatchObject({ status: 'ready', areas: [{ isBundled: true }] });
  });
});
