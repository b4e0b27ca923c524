import { importGpxRoute } from './importRoute';
import { MAX_GPX_SIZE_BYTES } from './readGpx';
import { createGpx, createPickedFile, createSegment } from './testing/gpxFixtures';

/** 0.001 degrees of latitude are 111 m. */
function createNorthwardSegment(fromLat: number, toLat: number): string {
  return createSegment([
    [fromLat, 8],
    [toLat, 8],
  ]);
}

function importTrack(body: string, fileName?: string) {
  return importGpxRoute(createPickedFile(createGpx(`<trk>${body}</trk>`), fileName));
}

describe('importGpxRoute', () => {
  it('joins segments across a gap of up to 500 m', async () => {
    const result = await importTrack(
      createNorthwardSegment(48, 48.003) + createNorthwardSegment(48.007, 48.01),
    );

    expect(result).toMatchObject({ route: { distanceM: 1_112, unpavedPct: null }, notice: null });
  });

  it('takes the longest of separate tracks and says so', async () => {
    const result = await importTrack(
      createNorthwardSegment(48, 48.003) + createNorthwardSegment(49, 49.01),
    );

    expect(result).toMatchObject({
      route: { distanceM: 1_112 },
      notice: 'This file holds 2 tracks that do not join up. The longest was imported.',
    });
  });

  it.each([
    ['<name> Forest\n loop </name>', 'a.gpx', 'Forest loop'],
    ['<name>Tom & Jerry</name>', 'a.gpx', 'Tom & Jerry'],
    ['<name/>', 'Sunday ride.GPX', 'Sunday ride'],
    ['', '.gpx', 'Imported route'],
    [`<name>${'a'.repeat(59)}🐎</name>`, 'a.gpx', 'a'.repeat(59)],
  ])('names the route from %j in %s', async (nameElement, fileName, expectedName) => {
    const { name } = await importTrack(nameElement + createNorthwardSegment(48, 48.01), fileName);

    expect(name).toBe(expectedName);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'a.gpx', sizeBytes: MAX_GPX_SIZE_BYTES + 1, readBytes: jest.fn() };

    await expect(importGpxRoute(file)).rejects.toThrow('larger than 20 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a file over 20 MB whose size the picker did not know', async () => {
    const readBytes = async () => new Uint8Array(MAX_GPX_SIZE_BYTES + 1);

    await expect(importGpxRoute({ name: 'a.gpx', sizeBytes: 0, readBytes })).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  it('explains a file that cannot be read', async () => {
    const readBytes = () => Promise.reject(new Error('EACCES'));

    await expect(importGpxRoute({ name: 'a.gpx', sizeBytes: 9, readBytes })).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('refuses a single point', async () => {
    await expect(importTrack(createSegment([[48, 8]]))).rejects.toMatchObject({
      code: 'too_short',
    });
  });
});
