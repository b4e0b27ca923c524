import { File, Paths } from 'expo-file-system';

/** A 256 px PNG: `mapGrid` lines every 64 px on `mapLand`. */
const GRID_TILE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEX08OLd18NWY12fAAAAQUlEQVR42u3WoQ0AMAwDQY+ezVtQHJVGypmY3ACf81kqb90DAAAAALAO6AcAAAAAAPQDAAAAAAD6AQAAAACAYeACgL53n6m5LDoAAAAASUVORK5CYII=';

/**
 * Returns the `file:` URL of the blank grid tile. An image asset would not do: a release build for
 * Android turns it into a drawable resource, which a tile overlay cannot load.
 */
export function prepareGridTile(): string {
  const file = new File(Paths.cache, 'map-grid.png');
  try {
    if (!file.exists) file.write(GRID_TILE_BASE64, { encoding: 'base64' });
  } catch {
    // With a full disk the map lacks its grid, but still shows tiles, route and track.
  }
  return file.uri;
}
